import { expect, it } from 'vitest';
import {
  createClassWithParents,
  issueToClass,
  listOwnInvoices,
} from '../support/invoiceBatches.js';
import { getBalance, issueCreditNote, recordPayment } from '../support/ledger.js';
import { getInvoiceStatus } from '../support/payments.js';
import { requestAs } from '../support/testServer.js';

/** Its invoices of 20.00 are paid by credit at issue, part paid, part credited and credited, in that order. */
async function createSettledBatch() {
  const { manager, schoolClass, parents } = await createClassWithParents(4);
  await recordPayment(manager, parents[0].billingAccountId, '20.00');
  const { batch } = (await issueToClass(manager, schoolClass)).body;
  const invoices = (await Promise.all(parents.map(listOwnInvoices))).flat();
  await recordPayment(manager, parents[1].billingAccountId, '5.00');
  await issueCreditNote(manager, invoices[2], '8.00');
  await issueCreditNote(manager, invoices[3], '20.00');
  return { manager, batch, invoices };
}

function voidBatch(manager, batch) {
  return requestAs(manager)
    .post(`/invoice-batches/${batch.id}/void`)
    .send({ reason: 'Wrong class' });
}

it("divides a batch's total into what is due, paid and credited", async () => {
  const { manager, batch } = await createSettledBatch();

  const response = await requestAs(manager).get(`/invoice-batches/${batch.id}`);

  expect(response.body).toMatchObject({
    totalAmount: '80.00',
    unpaidCount: 2,
    unpaidAmount: '27.00',
    partPaidCount: 1,
    paidCount: 1,
    paidAmount: '25.00',
    creditedCount: 1,
    creditedAmount: '28.00',
    voidableCount: 2,
  });
});

it('voids only the invoices of a batch that have no credit note', async () => {
  const { manager, batch, invoices } = await createSettledBatch();

  await voidBatch(manager, batch);

  expect(await Promise.all(invoices.map(invoice => getInvoiceStatus(manager, invoice)))).toEqual([
    'void',
    'void',
    'unpaid',
    'paid',
  ]);
});

it('returns the credit that a voided batch had used', async () => {
  const { manager, batch, invoices } = await createSettledBatch();

  await voidBatch(manager, batch);

  expect((await getBalance(manager, invoices[0].billingAccountId)).creditAmount).toBe('20.00');
});
