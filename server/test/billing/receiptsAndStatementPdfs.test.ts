import { describe, expect, it } from 'vitest';
import { STATEMENT_MAX_ENTRY_COUNT } from '../../src/modules/billing/billing.limits.js';
import { createFamilyOfTwo, createInvoiceBatch } from '../support/billing.js';
import { downloadText, getReceiptPath, getStatementPath } from '../support/billingDocuments.js';
import {
  createInvoicedAccount,
  issueCreditNote,
  recordPayment,
  recordRefund,
  reversePayment,
} from '../support/ledger.js';
import { factories, requestAs } from '../support/testServer.js';

describe("a payment's receipt", () => {
  it('states the date, the payer and the method', async () => {
    const { manager, parent, accountId } = await createInvoicedAccount('85.00');
    const fields = { payerName: 'Daniel Weber', paidOn: '2027-01-06' };

    const { body: payment } = await recordPayment(manager, accountId, '50.00', fields);

    expect(await downloadText(parent, getReceiptPath(accountId, payment))).toMatch(
      /Paid on 6 January 2027\sPaid by Daniel Weber\sMethod Cash/,
    );
  });

  it('divides the amount between the invoice and credit', async () => {
    const { manager, parent, accountId } = await createInvoicedAccount('85.00');

    const { body: payment } = await recordPayment(manager, accountId, '100.00');

    expect(await downloadText(parent, getReceiptPath(accountId, payment))).toMatch(
      /Spring term.+€85.00\sCredit for later invoices €15.00\sTotal paid €100.00/s,
    );
  });

  it('returns 409 after the payment is reversed', async () => {
    const { manager, parent, accountId } = await createInvoicedAccount('85.00');
    const { body: payment } = await recordPayment(manager, accountId, '85.00');
    await reversePayment(manager, accountId, payment.id);

    const { body } = await requestAs(parent).get(getReceiptPath(accountId, payment));

    expect(body).toMatchObject({ status: 409, code: 'payment_reversed' });
  });

  it("returns 404 for another account's payment", async () => {
    const { manager, accountId } = await createInvoicedAccount('85.00');
    const { body: payment } = await recordPayment(manager, accountId, '85.00');
    const parent = await factories.createParent();

    const response = await requestAs(parent).get(getReceiptPath(parent.billingAccountId, payment));

    expect(response.status).toBe(404);
  });
});

describe("an invoice's receipt", () => {
  it('lists each of several payments', async () => {
    const { manager, parent, accountId, invoice } = await createInvoicedAccount('85.00');
    await recordPayment(manager, accountId, '50.00');
    await recordPayment(manager, accountId, '35.00', { method: 'bank_transfer' });

    expect(await downloadText(parent, `/invoices/${invoice.id}/receipt`)).toMatch(
      /Cash.+€50.00.+Bank transfer.+€35.00\sTotal paid €85.00/s,
    );
  });

  it('does not count a credit note as paid', async () => {
    const { manager, parent, accountId, invoice } = await createInvoicedAccount('85.00');
    await issueCreditNote(manager, invoice, '35.00');
    await recordPayment(manager, accountId, '50.00');

    expect(await downloadText(parent, `/invoices/${invoice.id}/receipt`)).toMatch(
      /Total paid €50.00\sSettled by credit notes €35.00/,
    );
  });

  it('returns 409 for a credited invoice', async () => {
    const { manager, parent, invoice } = await createInvoicedAccount('85.00');
    await issueCreditNote(manager, invoice, '85.00');

    const { body } = await requestAs(parent).get(`/invoices/${invoice.id}/receipt`);

    expect(body).toMatchObject({ status: 409, code: 'invoice_credited' });
  });

  it('exists for an invoice of 0.00', async () => {
    const { parent, invoice } = await createInvoicedAccount('0.00');

    expect(await downloadText(parent, `/invoices/${invoice.id}/receipt`)).toContain(
      'Total paid €0.00',
    );
  });
});

describe("a year's statement", () => {
  it('states what was paid, without reversed and refunded money', async () => {
    const { manager, parent, accountId } = await createInvoicedAccount('85.00');
    const { body: reversedPayment } = await recordPayment(manager, accountId, '20.00');
    await reversePayment(manager, accountId, reversedPayment.id);
    await recordPayment(manager, accountId, '100.00');
    await recordRefund(manager, accountId, '10.00');

    expect(await downloadText(parent, getStatementPath(accountId))).toContain(
      'Total paid in 2027, after refunds: €90.00',
    );
  });

  it.each([
    [2026, /Opening balance €0.00\sInvoiced €0.00.+Closing balance €0.00/s],
    [2027, /Opening balance €0.00\sInvoiced €85.00.+Closing balance €85.00/s],
    [2028, /Opening balance €85.00\sInvoiced €0.00.+Closing balance €85.00/s],
  ])('has the balances of %i for an invoice of 2027', async (year, expectedPattern) => {
    const { parent, accountId } = await createInvoicedAccount('85.00');

    expect(await downloadText(parent, getStatementPath(accountId, year))).toMatch(expectedPattern);
  });

  it('returns 409 for more entries than the limit', async () => {
    const parent = await factories.createParent();
    await createInvoiceBatch(parent.billingAccountId, STATEMENT_MAX_ENTRY_COUNT + 1);

    const { body } = await requestAs(parent).get(getStatementPath(parent.billingAccountId));

    expect(body).toMatchObject({ status: 409, code: 'statement_too_long' });
  });
});

it.each([
  ['receipt', getReceiptPath],
  ['statement', accountId => getStatementPath(accountId)],
])("omits a sibling's share of a payment from the %s", async (_kind, getPath) => {
  const { secondParent, miaInvoice, leoInvoice } = await createFamilyOfTwo();
  const manager = await factories.createManager();
  const { body: payment } = await recordPayment(manager, miaInvoice.billingAccountId, '1335.50', {
    note: 'For Mia and Leo',
    allocations: [{ invoiceId: leoInvoice.id, amount: '85.00' }],
  });

  const text = await downloadText(secondParent, getPath(leoInvoice.billingAccountId, payment));

  expect(text).toContain(payment.reference);
  expect(text).not.toMatch(/Mia|Spring term|1,250.50|1,335.50/);
});
