import { describe, expect, it } from 'vitest';
import { listEmails, listNotificationKinds, postInvoiceAction } from '../support/billing.js';
import { runConcurrently } from '../support/concurrency.js';
import {
  createClassWithParents,
  createLargeBatch,
  failSecondNotificationCall,
  issueToAccount,
  issueToClass,
  listOwnInvoices,
} from '../support/invoiceBatches.js';
import { fetchAllPages } from '../support/pagination.js';
import { getHistoryKinds, getInvoice, startPayment } from '../support/payments.js';
import { clock, requestAs } from '../support/testServer.js';

function voidBatch(manager, batch) {
  return requestAs(manager)
    .post(`/invoice-batches/${batch.id}/void`)
    .send({ reason: 'Wrong class' });
}

/** The batch has one paid, one void, one pending and one unpaid invoice of 20.00, in that order. */
async function createMixedBatch() {
  const { manager, schoolClass, parents } = await createClassWithParents(4);
  const { batch } = (await issueToClass(manager, schoolClass)).body;
  const invoices = (await Promise.all(parents.map(listOwnInvoices))).flat();
  await postInvoiceAction(manager, invoices[0], 'record-payment', { method: 'cash' });
  await postInvoiceAction(manager, invoices[1], 'void', { reason: 'Fee waived' });
  await startPayment(parents[2], invoices[2]);
  return { manager, schoolClass, batch, invoices };
}

describe('GET /invoice-batches', () => {
  it('returns class issues newest first, without single invoices', async () => {
    const { manager, schoolClass, parents } = await createClassWithParents(1);
    clock.advanceTime(1000);
    await issueToClass(manager, schoolClass, { title: 'Older' });
    clock.advanceTime(1000);
    await issueToClass(manager, schoolClass, { title: 'Newer' });
    await issueToAccount(manager, parents[0], { title: 'Single' });

    const pages = await fetchAllPages(manager, '/invoice-batches', { section: 'school', limit: 1 });

    expect(pages.slice(0, 2).map(([batch]) => batch.firstInvoice.title)).toEqual([
      'Newer',
      'Older',
    ]);
  });

  it('returns the batch of one invoice', async () => {
    const { manager, schoolClass, batch, invoices } = await createMixedBatch();
    await issueToClass(manager, schoolClass);

    const response = await requestAs(manager)
      .get('/invoice-batches')
      .query({ section: 'school', invoiceId: invoices[3].id });

    expect(response.body.items).toMatchObject([{ id: batch.id }]);
  });
});

describe('GET /invoice-batches/:id', () => {
  it('returns the counts and amounts by status', async () => {
    const { manager, batch } = await createMixedBatch();

    const response = await requestAs(manager).get(`/invoice-batches/${batch.id}`);

    expect(response.body).toMatchObject({
      invoiceCount: 4,
      totalAmount: '80.00',
      unpaidCount: 2,
      unpaidAmount: '40.00',
      pendingCount: 1,
      paidCount: 1,
      paidAmount: '20.00',
      voidCount: 1,
      voidAmount: '20.00',
    });
  });
});

describe('POST /invoice-batches/:id/void', () => {
  it('returns the count and the total of the unpaid invoices', async () => {
    const { manager, batch } = await createMixedBatch();

    const response = await voidBatch(manager, batch);

    expect(response.body).toEqual({ invoiceCount: 2, totalAmount: '40.00' });
  });

  it('leaves paid and void invoices unchanged', async () => {
    const { manager, batch, invoices } = await createMixedBatch();

    await voidBatch(manager, batch);

    expect(await Promise.all(invoices.map(invoice => getInvoice(manager, invoice)))).toMatchObject([
      { status: 'paid', voidReason: null },
      { status: 'void', voidReason: 'Fee waived' },
      { status: 'void', voidReason: 'Wrong class' },
      { status: 'void', voidReason: 'Wrong class' },
    ]);
  });

  it('records the manager and the reason in the history', async () => {
    const { manager, batch, invoices } = await createMixedBatch();

    await voidBatch(manager, batch);

    expect((await getInvoice(manager, invoices[3])).history[0]).toMatchObject({
      kind: 'voided',
      actorName: 'Hanna Berg',
      note: 'Wrong class',
    });
  });

  it('cancels an open payment', async () => {
    const { manager, batch, invoices } = await createMixedBatch();

    await voidBatch(manager, batch);

    expect(await getHistoryKinds(manager, invoices[2])).toContain('payment_cancelled');
  });

  it('sends a family one email for concurrent requests', async () => {
    const { manager, parents, batch } = await createLargeBatch();

    await runConcurrently(2, () => voidBatch(manager, batch).expect(200));

    expect(await listEmails(parents[0], 'Invoice voided')).toMatchObject([
      { subject: 'Invoice voided: 600 invoices' },
    ]);
  });

  it('notifies each family once when a failed request is repeated', async () => {
    const { manager, parents, batch } = await createLargeBatch();
    failSecondNotificationCall();
    await voidBatch(manager, batch).expect(500);

    await voidBatch(manager, batch).expect(200);

    expect(await Promise.all(parents.map(listNotificationKinds))).toEqual([
      ['invoices_voided', 'invoices_issued'],
      ['invoices_voided', 'invoices_issued'],
    ]);
  });
});
