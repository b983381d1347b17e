import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { listNotificationKinds } from '../support/billing.js';
import { createInvoicedAccount, getBalance, listEntries } from '../support/ledger.js';
import { getInvoice } from '../support/payments.js';
import { factories, services } from '../support/testServer.js';

function recordPayments(manager, payments) {
  return services.managerActionRunner.runAction('school', async transaction => ({
    invoiceIds: await services.paymentRecorder.recordPayments(transaction, {
      actorId: manager.id,
      payments: payments.map(payment => ({
        id: randomUUID(),
        method: 'bank_transfer',
        paidOn: '2027-01-08',
        targets: [],
        ...payment,
      })),
    }),
  }));
}

describe('two payments for one invoice', () => {
  async function recordTwoPayments() {
    const records = await createInvoicedAccount('85.00');
    const billingAccountId = records.accountId;
    const targets = [{ billingAccountId, invoiceId: records.invoice.id }];
    await recordPayments(records.manager, [
      { billingAccountId, targets, amount: '60.00' },
      { billingAccountId, targets, amount: '50.00', paidOn: '2027-01-05' },
    ]);
    return records;
  }

  it('leave the surplus as credit', async () => {
    const { manager, accountId } = await recordTwoPayments();

    expect(await getBalance(manager, accountId)).toMatchObject({
      amountDue: '0.00',
      creditAmount: '25.00',
      refundDueAmount: '0.00',
    });
  });

  it('each take effect on their own date', async () => {
    const { manager, accountId } = await recordTwoPayments();

    const entries = await listEntries(manager, accountId);

    expect(entries.filter(entry => entry.kind === 'payment')).toMatchObject([
      { amount: '-60.00', effectiveOn: '2027-01-08' },
      { amount: '-50.00', effectiveOn: '2027-01-05' },
    ]);
  });

  it('each send a receipt', async () => {
    const { parent } = await recordTwoPayments();

    const kinds = await listNotificationKinds(parent);

    expect(kinds.filter(kind => kind === 'invoice_paid')).toHaveLength(2);
  });
});

it('pays a target invoice before one that is due earlier', async () => {
  const { manager, accountId } = await createInvoicedAccount('85.00', { dueInDays: 1 });
  const account = { billingAccountId: accountId };
  const invoice = await factories.createInvoice({ ...account, amount: '40.00', dueInDays: 9 });

  await recordPayments(manager, [
    { ...account, amount: '40.00', targets: [{ ...account, invoiceId: invoice.id }] },
  ]);

  expect(await getInvoice(manager, invoice)).toMatchObject({ status: 'paid' });
});

it('pays an invoice only once when two targets name it', async () => {
  const { manager, accountId, invoice } = await createInvoicedAccount('85.00');
  const target = { billingAccountId: accountId, invoiceId: invoice.id };

  await recordPayments(manager, [
    { billingAccountId: accountId, amount: '100.00', targets: [target, target] },
  ]);

  expect(await getBalance(manager, accountId)).toMatchObject({ creditAmount: '15.00' });
});

it('gives a target account what it owes, and the next target the rest', async () => {
  const first = await createInvoicedAccount('85.00');
  const second = await createInvoicedAccount('40.00');
  const targets = [{ billingAccountId: first.accountId }, { billingAccountId: second.accountId }];

  await recordPayments(first.manager, [{ ...targets[0], amount: '100.00', targets }]);

  expect(await getBalance(first.manager, second.accountId)).toMatchObject({ amountDue: '25.00' });
});
