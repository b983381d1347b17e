import { describe, expect, it } from 'vitest';
import { createFamilyOfTwo } from '../support/billing.js';
import {
  allowPartPayments,
  createInvoicedAccount,
  issueCreditNote,
  recordPayment,
  reversePayment,
} from '../support/ledger.js';
import {
  getInvoice,
  sendWebhook,
  startCombinedPayment,
  startPayment,
} from '../support/payments.js';
import { factories, requestAs } from '../support/testServer.js';

describe("an invoice's payments", () => {
  it('returns each one, oldest first', async () => {
    const { manager, parent, accountId, invoice } = await createInvoicedAccount('85.00');
    await recordPayment(manager, accountId, '50.00', { payerName: 'Daniel Weber' }).expect(201);
    await sendWebhook(await startPayment(parent, invoice), 'succeeded');

    expect((await getInvoice(parent, invoice)).payments).toMatchObject([
      { amount: '50.00', method: 'cash', paidOn: '2027-01-08', payerName: 'Daniel Weber' },
      { amount: '35.00', method: 'online', paidOn: '2027-01-08', payerName: 'Elena Novak' },
    ]);
  });

  it("returns only this invoice's share of a payment for two children", async () => {
    const { parent, secondParent, leoInvoice, invoices } = await createFamilyOfTwo();
    await sendWebhook(await startCombinedPayment(parent, invoices), 'succeeded');

    expect((await getInvoice(secondParent, leoInvoice)).payments).toMatchObject([
      { amount: '85.00' },
    ]);
  });

  it('omits a reversed one', async () => {
    const { manager, parent, accountId, invoice } = await createInvoicedAccount('85.00');
    const { body: payment } = await recordPayment(manager, accountId, '50.00').expect(201);
    await reversePayment(manager, accountId, payment.id).expect(204);

    expect((await getInvoice(parent, invoice)).payments).toEqual([]);
  });

  it('keeps paidBy when the payer changes their name', async () => {
    const { parent, invoice } = await createInvoicedAccount('85.00', { status: 'paid' });

    await requestAs(parent).patch('/me').send({ displayName: 'Elena Weber' }).expect(200);

    expect((await getInvoice(parent, invoice)).paidBy).toBe('Elena Novak');
  });

  it('returns the amount of a pending part payment to the other parent', async () => {
    const { parent, accountId, invoice } = await createInvoicedAccount('1250.50');
    const otherParent = await factories.createParent({ billingAccountId: accountId });
    await allowPartPayments(accountId);
    await startPayment(parent, invoice, { amount: '625.25' });

    expect((await getInvoice(otherParent, invoice)).openPayment.amount).toBe('625.25');
  });
});

describe("an invoice's credit notes", () => {
  it('returns the part that reduced the invoice, and the rest as refund due', async () => {
    const { manager, parent, accountId, invoice } = await createInvoicedAccount('85.00');
    await recordPayment(manager, accountId, '70.00').expect(201);
    await issueCreditNote(manager, invoice, '40.00', { isRefundDue: true }).expect(201);

    expect(await getInvoice(parent, invoice)).toMatchObject({
      creditNotes: [{ amount: '40.00', appliedAmount: '15.00', reason: 'Left early' }],
      refundDueAmount: '25.00',
    });
  });

  it('returns one that was issued after the invoice was paid', async () => {
    const { manager, parent, invoice } = await createInvoicedAccount('85.00', { status: 'paid' });
    await issueCreditNote(manager, invoice, '40.00').expect(201);

    expect((await getInvoice(parent, invoice)).creditNotes).toMatchObject([
      { amount: '40.00', appliedAmount: '0.00' },
    ]);
  });

  it("returns another invoice's note whose credit reduced this one", async () => {
    const { manager, parent, accountId, invoice } = await createInvoicedAccount('85.00', {
      status: 'paid',
    });
    await issueCreditNote(manager, invoice, '40.00').expect(201);

    const nextInvoice = await factories.createInvoice({
      billingAccountId: accountId,
      amount: '25.00',
    });

    expect((await getInvoice(parent, nextInvoice)).creditNotes).toMatchObject([
      { invoiceId: invoice.id, appliedAmount: '25.00' },
    ]);
  });
});
