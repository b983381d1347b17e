import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { setUpApiProxy } from '../support/apiProxy';
import { setOnline } from '../support/device';
import { chooseFile } from '../support/imports';
import { pressAndLoseResponse } from '../support/lostResponse';
import { waitUntilPushRegistered } from '../support/push';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { callApi, callFactory } from '../support/testServer';

const proxy = setUpApiProxy();

let manager;

beforeEach(async () => {
  manager = await callFactory('createManager');
});

/** The surname is random, so that no other test's student fits a transfer. */
async function createStudent(amount = '85.00') {
  const surname = randomUUID()
    .slice(-12)
    .replace(/\d/g, digit => 'ghjkmnpqrs'[digit]);
  const account = await callFactory('createBillingAccount', { name: `Mia ${surname}` });
  const invoice = await callFactory('createInvoice', { billingAccountId: account.id, amount });
  return { ...account, surname, invoice };
}

function renderAt(path) {
  return renderApp({ user: manager, apiBaseUrl: proxy.url, initialUrl: `quadra://${path}` });
}

function createStatement(entries) {
  return callFactory('createBankStatement', { managerId: manager.id, entries });
}

async function renderStatement(entries) {
  return renderAt(`bank-statements/${(await createStatement(entries)).id}`);
}

async function importFile(content) {
  await chooseFile(await renderAt('staff/school/bank-statements'), content, 'Import a statement');
}

async function chooseStudent({ surname }) {
  await fillField('Name, class or student ID', surname);
  await pressButton(new RegExp(surname));
}

async function getInvoiceStatus({ invoice }) {
  return (await callApi(manager, 'GET', `/invoices/${invoice.id}`)).body.status;
}

it('records the matched transfers of a file', async () => {
  const student = await createStudent();
  await importFile(
    await callFactory('createStatementFile', { entries: [{ invoice: student.invoice }] }),
  );

  await pressButton('Record 1 payment');

  expect(await screen.findByText('1 recorded')).toBeOnTheScreen();
  expect(await getInvoiceStatus(student)).toBe('paid');
});

it('accepts a suggestion in one tap', async () => {
  const student = await createStudent();
  await renderStatement([{ payerName: `Elena ${student.surname}` }]);

  await pressButton(/^Accept/);

  expect(await screen.findByText('1 recorded')).toBeOnTheScreen();
  expect(await getInvoiceStatus(student)).toBe('paid');
});

it('divides a transfer between two unrelated students', async () => {
  const students = [await createStudent('60.00'), await createStudent('25.00')];
  await renderStatement([{ amount: '85.00' }]);
  await pressButton(/^Choose/);
  await chooseStudent(students[0]);
  await pressButton('Add another student');
  await chooseStudent(students[1]);

  await pressButton('Record €85.00');

  expect(await screen.findByText('1 recorded')).toBeOnTheScreen();
  expect(await Promise.all(students.map(getInvoiceStatus))).toEqual(['paid', 'paid']);
});

it('says who a transfer was recorded for when the response was lost', async () => {
  const student = await createStudent();
  const statement = await createStatement([{ amount: '85.00' }]);
  const path = `/bank-transfers?section=school&statementId=${statement.id}`;
  const [{ id }] = (await callApi(manager, 'GET', path)).body.items;
  const platform = await renderAt(`bank-transfers/${id}/assign`);
  await chooseStudent(student);

  await pressAndLoseResponse(proxy, 'Record €85.00', `/bank-transfers/${id}/record`);
  await setOnline(platform, proxy, false);
  await setOnline(platform, proxy, true);

  expect(await screen.findByText(`€85.00 is recorded for ${student.name}.`)).toBeOnTheScreen();
});

it('returns a transfer to review when its payment is reversed', async () => {
  const { invoice } = await createStudent();
  await renderStatement([{ invoice }]);
  await pressButton('Record 1 payment');
  await screen.findByText('1 recorded');
  await pressButton(/Brightline Robotics/);
  await pressButton(/^Reverse payment/);
  await fillField('Reason', 'Wrong family');

  await pressButton(/^Reverse/);

  expect(await screen.findByText('Its payment was reversed')).toBeOnTheScreen();
});

it("follows another manager's commit", async () => {
  const { invoice } = await createStudent();
  const { id } = await createStatement([{ invoice }]);
  await waitUntilPushRegistered(await renderAt(`bank-statements/${id}`));
  await screen.findByText('1 matched by its reference');

  await callApi(await callFactory('createManager'), 'POST', `/bank-statements/${id}/commit`);

  expect(await screen.findByText('1 recorded')).toBeOnTheScreen();
});

it('disables recording while offline', async () => {
  const { invoice } = await createStudent();
  const platform = await renderStatement([{ invoice }]);
  await screen.findByText('Brightline Robotics');

  await setOnline(platform, proxy, false);

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Record 1 payment' })).toBeDisabled(),
  );
});

it('asks for the encoding of a file that is not UTF-8', async () => {
  await importFile(Buffer.from('Date;Name;Amount\n2026-12-14;Søstrene Bäck;85,00', 'latin1'));

  await pressButton(/^Western European/);

  expect(await screen.findByText('Søstrene Bäck')).toBeOnTheScreen();
});

it("asks about a CSV file's doubtful column and ambiguous date", async () => {
  await importFile('Date;Payee;Amount\n03/04/2020;Linden Bakery;85,00');
  await pressButton('Use these columns');

  await pressControl('radio', /3 Apr 2020/);

  expect(await screen.findByText('3 Apr 2020 · no reference')).toBeOnTheScreen();
});

it('names the cause when a file is truncated', async () => {
  await importFile('<Document><BkToCstmrStmt>');

  expect(await screen.findByText(/The file is incomplete or damaged/)).toBeOnTheScreen();
});

it('shows on Billing that transfers are waiting', async () => {
  await createStatement([{}]);

  await renderAt('staff/school/billing');

  expect(await screen.findByText(/^\d+ transfers? waiting$/)).toBeOnTheScreen();
});

it('warns of waiting transfers before reminding everyone', async () => {
  await createStatement([{}]);
  await callFactory('createParentWithInvoice', { dueInDays: -1 });
  await renderAt('staff/school/billing');
  await pressControl('radio', 'Overdue');

  await pressButton('Remind all overdue');

  expect(await screen.findByText(/waiting to be recorded/)).toBeOnTheScreen();
});
