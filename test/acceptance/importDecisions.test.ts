import { screen, userEvent, within } from '@testing-library/react-native';
import { chooseFile, INVOICE_HEADER, renderImport } from '../support/imports';
import { pressControl } from '../support/renderApp';
import { callFactory } from '../support/testServer';

async function chooseSimilarInvoice(dueDate, overrides = {}) {
  const { id, externalId } = await callFactory('createBillingAccount');
  await callFactory('createInvoice', {
    billingAccountId: id,
    title: 'Fees',
    dueDate: '2099-03-24',
    ...overrides,
  });
  await chooseFile(
    await renderImport(),
    `${INVOICE_HEADER}\n${externalId};Fees;${dueDate};1250.50`,
  );
}

it('offers no commit for an invoice that was issued with another due date', async () => {
  await chooseSimilarInvoice('2099-03-31');

  expect(await screen.findByText(/^Issued: Fees · due 24 Mar 2099/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Issue/ })).not.toBeOnTheScreen();
});

it('offers a voided invoice for issue once the manager decides so', async () => {
  await chooseSimilarInvoice('2099-03-24', { status: 'void' });

  await pressControl('radio', 'Issue again');

  expect(await screen.findByRole('button', { name: 'Issue 1 invoice' })).toBeOnTheScreen();
});

it('updates every student whose ID lost its leading zero with one answer', async () => {
  await callFactory('createBillingAccount', { externalId: '0701', name: 'Zoë Adler' });
  await callFactory('createBillingAccount', { externalId: '0702', name: 'Max Adler' });
  const content = 'ID,Name,Class\n701,Zoë Adler,6B\n702,Max Adler,3A';
  await chooseFile(await renderImport('accounts'), content);
  const allDecisions = within(await screen.findByLabelText('For all 2'));

  await userEvent.press(allDecisions.getByRole('radio', { name: 'Update existing' }));

  expect(await screen.findByText('Joins 6B')).toBeOnTheScreen();
  expect(screen.getByText('Joins 3A')).toBeOnTheScreen();
});

it('lists the removal of an address once the manager chooses it', async () => {
  const contactEmails = ['father@example.org', 'mother@example.org'];
  const { externalId, name } = await callFactory('createBillingAccount', { contactEmails });
  const content = `ID,Name,Parent email\n${externalId},${name},father@example.org`;
  await chooseFile(await renderImport('accounts'), content);

  await pressControl('radio', 'Remove');

  expect(await screen.findByText(/^Removes mother@example.org/)).toBeOnTheScreen();
});
