import { beforeEach, describe, expect, it, vi } from 'vitest';
import { addDays, getToday } from '../../src/common/dates.js';
import {
  createAccountReference,
  createInvoiceReference,
} from '../../src/modules/billing/transfers/transferReferences.js';
import { IMPORT_STALL_TIMEOUT_MS } from '../../src/modules/imports/imports.limits.js';
import {
  commitStatement,
  deleteStatements,
  getStatement,
  importEntries,
  PAYER_IBAN,
  postStatementAction,
  uploadEntries,
} from '../support/bankStatements.js';
import { listNotificationKinds } from '../support/billing.js';
import { getBalance, listEntries } from '../support/ledger.js';
import {
  clock,
  db,
  dependencies,
  factories,
  requestAs,
  runJob,
  services,
} from '../support/testServer.js';

let manager;
let parent;
let invoice;

beforeEach(async () => {
  await deleteStatements();
  manager = await factories.createManager();
  ({ parent, invoice } = await factories.createParentWithInvoice({ amount: '85.00' }));
});

async function getAmountDue({ id }) {
  return (await requestAs(manager).get(`/invoices/${id}`)).body.amountDue;
}

async function getPaymentEntry() {
  const entries = await listEntries(parent, parent.billingAccountId);
  return entries.find(entry => entry.kind === 'payment');
}

it('records the matched transfers, and leaves the others in review', async () => {
  const statement = await importEntries(manager, [{ invoice }, { text: 'Donation' }]);

  expect(statement).toMatchObject({ status: 'completed', recordedCount: 1, reviewCount: 1 });
});

it.each([
  ['85.00', { amountDue: '0.00', creditAmount: '0.00' }],
  ['50.00', { amountDue: '35.00', creditAmount: '0.00' }],
  ['100.00', { amountDue: '0.00', creditAmount: '15.00' }],
])('records %s against 85.00 as %j', async (amount, expectedBalance) => {
  await importEntries(manager, [{ invoice, amount }]);

  expect(await getBalance(parent, parent.billingAccountId)).toMatchObject(expectedBalance);
});

it('pays the named invoice before one that is due earlier', async () => {
  const { billingAccountId } = parent;
  const laterInvoice = await factories.createInvoice({ billingAccountId, dueInDays: 20 });

  await importEntries(manager, [{ invoice: laterInvoice }]);

  expect(await getAmountDue(laterInvoice)).toBe('0.00');
});

it("pays several named accounts' invoices, earliest due first", async () => {
  const accounts = [await factories.createBillingAccount(), await factories.createBillingAccount()];
  const laterInvoice = await factories.createInvoice({
    billingAccountId: accounts[0].id,
    amount: '100.00',
    dueInDays: 20,
  });
  await factories.createInvoice({ billingAccountId: accounts[1].id, amount: '100.00' });
  const text = accounts.map(account => createAccountReference(account.accountNumber)).join(' ');

  await importEntries(manager, [{ text, amount: '130.00' }]);

  expect(await getAmountDue(laterInvoice)).toBe('70.00');
});

it("pays the next invoice when a standing order repeats a paid invoice's reference", async () => {
  const { billingAccountId } = parent;
  const paidInvoice = await factories.createInvoice({ billingAccountId, status: 'paid' });

  await importEntries(manager, [{ text: createInvoiceReference(paidInvoice.number) }]);

  expect(await getAmountDue(invoice)).toBe('0.00');
});

it('tells the family', async () => {
  await importEntries(manager, [{ invoice }]);

  expect(await listNotificationKinds(parent)).toContain('invoice_paid');
});

it.each([
  ['the booking date', -3, -3],
  ['today when the booking date is later', 2, 0],
])('dates the payment with %s', async (_description, bookingOffset, expectedOffset) => {
  const today = getToday(dependencies);

  await importEntries(manager, [{ invoice, bookedOn: addDays(today, bookingOffset) }]);

  expect((await getPaymentEntry()).effectiveOn).toBe(addDays(today, expectedOffset));
});

it("shows a member the payer's name, and neither their IBAN nor the bank's text", async () => {
  const payerName = `Ida Novak ${PAYER_IBAN}`;

  await importEntries(manager, [{ invoice, payerName, payerIban: PAYER_IBAN }]);

  expect(await getPaymentEntry()).toMatchObject({ payerName: 'Ida Novak', note: null });
});

it('sends a transfer to review when its account was deleted after the upload', async () => {
  const account = await factories.createBillingAccount();
  const text = createAccountReference(account.accountNumber);
  const statement = await uploadEntries(manager, [{ text }]);
  await db.deleteFrom('billingAccounts').where('id', '=', account.id).execute();

  const result = await commitStatement(manager, statement);

  expect(result).toMatchObject({ status: 'completed', reviewCount: 1 });
});

it('reports a commit whose job was lost as failed', async () => {
  const statement = await uploadEntries(manager, [{ invoice }]);
  await postStatementAction(manager, statement, 'commit');
  clock.advanceTime(IMPORT_STALL_TIMEOUT_MS + 1);

  await runJob('expire_bank_statements');

  expect((await getStatement(manager, statement)).status).toBe('failed');
});

describe('a commit that fails after its payments', () => {
  let statement;

  beforeEach(async () => {
    const { paymentRecorder } = services;
    const recordPayments = paymentRecorder.recordPayments.bind(paymentRecorder);
    const spy = vi.spyOn(paymentRecorder, 'recordPayments').mockImplementation(async (...args) => {
      await recordPayments(...args);
      throw new Error('Connection lost');
    });
    statement = await importEntries(manager, [{ invoice }]);
    spy.mockRestore();
  });

  it('records nothing', async () => {
    expect(statement).toMatchObject({ status: 'failed', matchedCount: 1 });
    expect(await getAmountDue(invoice)).toBe('85.00');
  });

  it('can be repeated', async () => {
    const result = await commitStatement(manager, statement);

    expect(result).toMatchObject({ status: 'completed', recordedCount: 1 });
  });
});
