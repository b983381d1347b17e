import { beforeEach, describe, expect, it } from 'vitest';
import {
  commitStatement,
  deleteStatements,
  listTransfers,
  PAYER_IBAN,
  postTransferAction,
  uploadEntries,
  uploadTransfer,
} from '../support/bankStatements.js';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { getBalance, reversePayment } from '../support/ledger.js';
import { factories, requestAs } from '../support/testServer.js';

let manager;
let invoice;
let billingAccountId;

beforeEach(async () => {
  await deleteStatements();
  manager = await factories.createManager();
  ({ invoice } = await factories.createParentWithInvoice({ amount: '85.00' }));
  ({ billingAccountId } = invoice);
});

function recordTransfer(transfer, body = {}) {
  return postTransferAction(manager, transfer, 'record', { billingAccountId, ...body });
}

async function getTransfer({ id }) {
  return (await requestAs(manager).get(`/bank-transfers/${id}`)).body;
}

it("suggests an invoice by a parent's name and its amount", async () => {
  const parent = await factories.createParent({
    displayName: 'Samir Haddad',
    childName: 'Omar Aziz',
  });
  await factories.createInvoice({ billingAccountId: parent.billingAccountId, amount: '540.00' });

  const transfer = await uploadTransfer(manager, { payerName: 'S. HADDAD', amount: '540.00' });

  expect(transfer).toMatchObject({
    status: 'review',
    suggestionReason: 'name_and_amount',
    targets: [{ billingAccountName: 'Omar Aziz', invoiceTitle: 'Spring term' }],
  });
});

it('divides a transfer between unrelated accounts', async () => {
  const otherAccount = await factories.createBillingAccount();
  const transfer = await uploadTransfer(manager, { amount: '100.00' });

  await recordTransfer(transfer, {
    targets: [{ billingAccountId: otherAccount.id, amount: '30.00' }],
  });

  expect((await getBalance(manager, otherAccount.id)).creditAmount).toBe('30.00');
  expect((await getBalance(manager, billingAccountId)).amountDue).toBe('15.00');
});

it('records a transfer once when it is accepted twice at the same time', async () => {
  const transfer = await uploadTransfer(manager, {});

  const responses = await runConcurrently(2, () => recordTransfer(transfer));

  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
});

describe('recording', () => {
  it("rejects another section's account", async () => {
    const tenant = await factories.createTenant();
    const targets = [{ billingAccountId: tenant.billingAccountId }];

    const { body } = await recordTransfer(await uploadTransfer(manager, {}), { targets });

    expect(Object.keys(body.fieldErrors)).toEqual(['targets.0.billingAccountId']);
  });

  it("rejects another account's invoice", async () => {
    const otherAccount = await factories.createBillingAccount();
    const targets = [{ billingAccountId: otherAccount.id, invoiceId: invoice.id }];

    const { body } = await recordTransfer(await uploadTransfer(manager, {}), { targets });

    expect(Object.keys(body.fieldErrors)).toEqual(['targets.0.invoiceId']);
  });

  it('rejects parts that exceed the transfer', async () => {
    const targets = [{ billingAccountId, amount: '85.01' }];

    const { body } = await recordTransfer(await uploadTransfer(manager, {}), { targets });

    expect(body.fieldErrors.targets.code).toBe('exceeds_transfer');
  });

  it('rejects a part that exceeds what is due on its invoice', async () => {
    const transfer = await uploadTransfer(manager, { amount: '100.00' });
    const targets = [{ billingAccountId, invoiceId: invoice.id, amount: '90.00' }];

    const { body } = await recordTransfer(transfer, { targets });

    expect(body).toMatchObject({ status: 409, code: 'bank_transfer_exceeds_due' });
  });
});

describe('a reversal by the bank', () => {
  it.each(['-85.00', '85.00'])('of %s goes to review, despite its reference', async amount => {
    const transfer = await uploadTransfer(manager, { invoice, amount, isReversal: true });

    expect(transfer).toMatchObject({ status: 'review', flag: 'reversal', amount });
  });

  it('cannot be recorded when the money left the account', async () => {
    const transfer = await uploadTransfer(manager, { amount: '-85.00', isReversal: true });

    const { body } = await recordTransfer(transfer);

    expect(body).toMatchObject({ status: 409, code: 'bank_transfer_outgoing' });
  });
});

describe('a skipped transfer', () => {
  it('is left out of the commit', async () => {
    const statement = await uploadEntries(manager, [{ invoice }]);
    const [transfer] = await listTransfers(manager, statement);
    await postTransferAction(manager, transfer, 'skip');

    const result = await commitStatement(manager, statement);

    expect(result).toMatchObject({ recordedCount: 0, skippedCount: 1 });
  });

  it('stays skipped when its file is uploaded again', async () => {
    await postTransferAction(manager, await uploadTransfer(manager, { bankId: 'B1' }), 'skip');

    expect((await uploadTransfer(manager, { bankId: 'B1' })).status).toBe('skipped');
  });

  it('can return to review', async () => {
    const transfer = await uploadTransfer(manager, {});
    await postTransferAction(manager, transfer, 'skip');

    const { body } = await postTransferAction(manager, transfer, 'reopen');

    expect(body.status).toBe('review');
  });
});

describe('an accepted transfer', () => {
  let transfer;
  let otherTransfer;

  beforeEach(async () => {
    otherTransfer = await uploadTransfer(manager, { payerIban: PAYER_IBAN, amount: '10.00' });
    transfer = (await recordTransfer(await uploadTransfer(manager, { payerIban: PAYER_IBAN })))
      .body;
  });

  it("suggests its account for the payer's other transfers", async () => {
    expect(await getTransfer(otherTransfer)).toMatchObject({
      suggestionReason: 'known_iban',
      targets: [{ billingAccountId }],
    });
  });

  it('cannot be skipped', async () => {
    const { body } = await postTransferAction(manager, transfer, 'skip');

    expect(body).toMatchObject({ status: 409, code: 'bank_transfer_recorded' });
  });

  it('returns to review when its payment is reversed', async () => {
    await reversePayment(manager, billingAccountId, transfer.paymentId);

    expect(await getTransfer(transfer)).toMatchObject({
      status: 'review',
      flag: 'payment_reversed',
      targets: [],
    });
  });

  it('has its IBAN forgotten when its payment is reversed', async () => {
    await reversePayment(manager, billingAccountId, transfer.paymentId);

    expect((await getTransfer(otherTransfer)).suggestionReason).toBeNull();
  });

  it('can be recorded for another account after the reversal', async () => {
    const otherAccount = await factories.createBillingAccount();
    await reversePayment(manager, billingAccountId, transfer.paymentId);

    await recordTransfer(transfer, { billingAccountId: otherAccount.id });

    expect((await getBalance(manager, otherAccount.id)).creditAmount).toBe('85.00');
  });
});
