import { describe, expect, it } from 'vitest';
import { createInvoicedAccount, recordPayment, reversePayment } from '../support/ledger.js';
import { getInvoice, sendWebhook, startPayment } from '../support/payments.js';

describe("an invoice's paidAt", () => {
  it('is the date of its latest part payment, in any order of recording', async () => {
    const { manager, accountId, invoice } = await createInvoicedAccount('100.00');
    await recordPayment(manager, accountId, '50.00', { paidOn: '2027-01-06' }).expect(201);

    await recordPayment(manager, accountId, '50.00', { paidOn: '2026-12-20' }).expect(201);

    expect((await getInvoice(manager, invoice)).paidAt).toBe('2027-01-06T11:00:00.000Z');
  });

  it('ignores a reversed payment with a later date', async () => {
    const { manager, accountId, invoice } = await createInvoicedAccount('100.00');
    const { body: misdatedPayment } = await recordPayment(manager, accountId, '100.00');
    await reversePayment(manager, accountId, misdatedPayment.id).expect(204);

    await recordPayment(manager, accountId, '100.00', { paidOn: '2027-01-04' }).expect(201);

    expect((await getInvoice(manager, invoice)).paidAt).toBe('2027-01-04T11:00:00.000Z');
  });

  it('is the date of the overpayment that replaces a reversed payment', async () => {
    const { manager, parent, accountId, invoice } = await createInvoicedAccount('100.00');
    const checkout = await startPayment(parent, invoice);
    const { body: cashPayment } = await recordPayment(manager, accountId, '100.00', {
      paidOn: '2026-12-20',
    });
    await sendWebhook(checkout, 'succeeded').expect(204);

    await reversePayment(manager, accountId, cashPayment.id).expect(204);

    expect((await getInvoice(manager, invoice)).paidAt).toBe('2027-01-08T09:00:00.000Z');
  });
});
