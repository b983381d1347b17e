import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { setUpApiProxy } from '../support/apiProxy';
import { chooseFile, INVOICE_HEADER, renderImport } from '../support/imports';
import { pressButton, pressControl, renderApp } from '../support/renderApp';
import { callApi, callFactory, listMessages } from '../support/testServer';

const proxy = setUpApiProxy();

async function createInvoiceFile(dueDate = '2099-03-04') {
  const student = await callFactory('createBillingAccount');
  return `${INVOICE_HEADER}\n${student.externalId};Spring term;${dueDate};1.250,50`;
}

/** Uploads a valid file from outside the app under test. */
async function createDraft(manager) {
  const body = new FormData();
  body.append('file', new Blob([await createInvoiceFile()]), 'fees.csv');
  const response = await fetch(`${process.env.TEST_API_URL}/imports?section=school&kind=invoices`, {
    method: 'POST',
    headers: { authorization: `Bearer ${manager.accessToken}` },
    body,
  });
  return response.json();
}

it('issues the invoices of a file, and shows their total', async () => {
  await chooseFile(await renderImport(), await createInvoiceFile());

  await pressButton('Issue 1 invoice');

  expect(await screen.findByText('Import complete')).toBeOnTheScreen();
  expect(screen.getByText('€1,250.50')).toBeOnTheScreen();
});

it("offers to void a completed import's invoices", async () => {
  await chooseFile(await renderImport(), await createInvoiceFile());
  await pressButton('Issue 1 invoice');

  await pressButton('Review or void these invoices');

  expect(await screen.findByRole('button', { name: 'Void 1 unpaid invoice' })).toBeOnTheScreen();
});

it('invites the parent of an imported student', async () => {
  const email = `${randomUUID()}@example.org`;
  await chooseFile(
    await renderImport('accounts'),
    `ID,Name,Parent email\n${randomUUID()},Mia,${email}`,
  );

  await pressButton('Import 1 student');

  expect(await screen.findByText('Import complete')).toBeOnTheScreen();
  await waitFor(async () => expect(await listMessages(email)).toHaveLength(1));
});

it('asks what an ambiguous date means, and previews the answer', async () => {
  await chooseFile(await renderImport(), await createInvoiceFile('04/03/2099'));

  await pressControl('radio', /3 Apr 2099/);

  expect(await screen.findByText('Spring term · due 3 Apr 2099')).toBeOnTheScreen();
});

it('shows an error by row and column, and offers no commit', async () => {
  await chooseFile(await renderImport(), await createInvoiceFile('31/02/2099'));

  expect(await screen.findByText('Row 2, column C')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Issue/ })).not.toBeOnTheScreen();
});

it('replaces a file that has errors with a corrected one', async () => {
  const platform = await renderImport();
  await chooseFile(platform, await createInvoiceFile('31/02/2099'));

  await chooseFile(platform, await createInvoiceFile(), 'Choose another file');

  expect(await screen.findByRole('button', { name: 'Issue 1 invoice' })).toBeOnTheScreen();
});

it.each([
  [/larger than 10 MB/, Buffer.alloc(10 * 1024 * 1024 + 1)],
  [/The file is empty/, ''],
])('rejects a file with the message %s', async (expectedMessage, content) => {
  await chooseFile(await renderImport(), content);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('shows the result when the response to the commit is lost', async () => {
  const manager = await callFactory('createManager');
  const { id } = await createDraft(manager);
  await renderApp({ user: manager, apiBaseUrl: proxy.url, initialUrl: `quadra://imports/${id}` });
  const heldRequest = proxy.holdRequest(`/imports/${id}/commit`);
  await pressButton('Issue 1 invoice');
  const sendResponse = await heldRequest;

  await callApi(manager, 'POST', `/imports/${id}/commit`);
  await sendResponse(504, {});

  expect(await screen.findByText('Import complete')).toBeOnTheScreen();
});

it('shares the template', async () => {
  const { fileStore } = await renderImport();

  await pressButton('Get the template');

  await waitFor(() => expect(fileStore.sharedFiles).toHaveLength(1));
  expect(String(fileStore.downloads.get(fileStore.sharedFiles[0].uri))).toContain(
    'Student ID,Title',
  );
});
