import { describe, expect, it } from 'vitest';
import { postInvoiceAction } from '../support/billing.js';
import {
  createInvoicedAccount,
  getBalance,
  issueCreditNote,
  postAccountAction,
  recordPayment,
  recordRefund,
  reversePayment,
} from '../support/ledger.js';
import { getInvoice } from '../support/payments.js';
import { factories } from '../support/testServer.js';

async function createCreditedAccount() {
  const records = await createInvoicedAccount('500.00');
  const { body: payment } = await recordPayment(records.manager, records.accountId, '500.00');
  await issueCreditNote(records.manager, records.invoice, '300.00').expect(201);
  return { ...records, payment };
}

function voidInvoice(manager, invoice) {
  return postInvoiceAction(manager, invoice, 'void', { reason: 'Issued by mistake' });
}

describe('a credit note', () => {
  it('becomes credit on a paid invoice', async () => {
    const { manager, accountId } = await createCreditedAccount();

    expect(await getBalance(manager, accountId)).toMatchObject({
      balance: '-300.00',
      creditAmount: '300.00',
    });
  });

  it('reduces its invoice before anything is due for a refund', async () => {
    const { manager, accountId, invoice } = await createInvoicedAccount('300.00');

    await issueCreditNote(manager, invoice, '300.00', { isRefundDue: true }).expect(201);

    expect(await getInvoice(manager, invoice)).toMatchObject({
      status: 'paid',
      creditedAmount: '300.00',
      paymentRef: null,
    });
    expect((await getBalance(manager, accountId)).refundDueAmount).toBe('0.00');
  });

  it("rejects more than the rest of the invoice's amount", async () => {
    const { manager, invoice } = await createCreditedAccount();

    const response = await issueCreditNote(manager, invoice, '200.01').expect(422);

    expect(response.body.fieldErrors.amount).toMatchObject({
      code: 'exceeds_creditable_amount',
      limit: 200,
    });
  });

  it('leaves no gap in its number series after a rejection', async () => {
    const { manager, invoice } = await createInvoicedAccount('300.00');
    const { body: first } = await issueCreditNote(manager, invoice, '100.00');
    await issueCreditNote(manager, invoice, '900.00').expect(422);

    const { body: second } = await issueCreditNote(manager, invoice, '100.00');

    expect(Number(second.number.slice(-4))).toBe(Number(first.number.slice(-4)) + 1);
  });

  it('returns 409 for a void invoice', async () => {
    const { manager, invoice } = await createInvoicedAccount('300.00', { status: 'void' });

    const response = await issueCreditNote(manager, invoice, '100.00').expect(409);

    expect(response.body.code).toBe('invoice_void');
  });
});

describe('a refund', () => {
  it('returns the credit', async () => {
    const { manager, accountId } = await createCreditedAccount();

    await recordRefund(manager, accountId, '300.00').expect(201);

    expect((await getBalance(manager, accountId)).balance).toBe('0.00');
  });

  it('rejects more than the credit', async () => {
    const { manager, accountId } = await createCreditedAccount();

    const response = await recordRefund(manager, accountId, '300.01').expect(422);

    expect(response.body.fieldErrors.amount.code).toBe('exceeds_refundable_amount');
  });

  it('becomes refund due when it is reversed', async () => {
    const { manager, accountId } = await createCreditedAccount();
    const { body: refund } = await recordRefund(manager, accountId, '300.00');

    await postAccountAction(manager, accountId, 'reverse-refund', {
      refundId: refund.id,
      reason: 'Returned by the bank',
    }).expect(204);

    expect(await getBalance(manager, accountId)).toMatchObject({
      creditAmount: '0.00',
      refundDueAmount: '300.00',
    });
  });

  it('prevents the reversal of the payment that it depends on', async () => {
    const { manager, accountId, payment } = await createCreditedAccount();
    await recordRefund(manager, accountId, '300.00').expect(201);

    const response = await reversePayment(manager, accountId, payment.id).expect(409);

    expect(response.body.code).toBe('payment_refunded');
  });
});

describe('voiding', () => {
  it('returns a part payment to credit', async () => {
    const { manager, accountId, invoice } = await createInvoicedAccount('85.00');
    await recordPayment(manager, accountId, '50.00');

    await voidInvoice(manager, invoice).expect(204);

    expect(await getBalance(manager, accountId)).toMatchObject({
      amountDue: '0.00',
      creditAmount: '50.00',
    });
  });

  it('accepts an invoice that credit paid at its issue', async () => {
    const { manager, accountId } = await createCreditedAccount();
    const invoice = await factories.createInvoice({ billingAccountId: accountId, amount: '40.00' });

    await voidInvoice(manager, invoice).expect(204);

    expect((await getBalance(manager, accountId)).creditAmount).toBe('300.00');
  });

  it('returns 409 for an invoice with a credit note', async () => {
    const { manager, invoice } = await createInvoicedAccount('85.00');
    await issueCreditNote(manager, invoice, '5.00');

    const response = await voidInvoice(manager, invoice).expect(409);

    expect(response.body.code).toBe('invoice_has_credit_note');
  });
});
