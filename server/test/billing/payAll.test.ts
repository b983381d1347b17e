import { expect, it } from 'vitest';
import {
  createFamilyOfTwo,
  createInvoiceBatch,
  listEmails,
  listNotificationKinds,
} from '../support/billing.js';
import {
  getInvoice,
  getInvoiceStatus,
  sendWebhook,
  startCombinedPayment,
  startPayment,
} from '../support/payments.js';
import { extractPdfText } from '../support/pdf.js';
import { factories, requestAs } from '../support/testServer.js';

const SIBLING_DETAILS = /Mia|1,?250\.50|1,?335\.50/;

function postPayment(payer, invoiceIds) {
  return requestAs(payer).post('/payments').send({ invoiceIds });
}

async function payForBothChildren() {
  const family = await createFamilyOfTwo();
  await sendWebhook(await startCombinedPayment(family.parent, family.invoices), 'succeeded');
  return family;
}

it('opens one checkout for the sum, which returns to the list', async () => {
  const { parent, invoices } = await createFamilyOfTwo();

  const checkout = await startCombinedPayment(parent, invoices);

  expect(checkout).toMatchObject({ amount: '1335.50', returnUrl: 'quadra://invoices' });
});

it('shows the payer the total of the open payment', async () => {
  const { parent, invoices, leoInvoice } = await createFamilyOfTwo();
  await startCombinedPayment(parent, invoices);

  const { openPayment } = await getInvoice(parent, leoInvoice);

  expect(openPayment.total).toEqual({ amount: '1335.50', invoiceCount: 2 });
});

it('hides the total of the open payment from the other parent', async () => {
  const { parent, secondParent, invoices, leoInvoice } = await createFamilyOfTwo();
  await startCombinedPayment(parent, invoices);

  const { openPayment } = await getInvoice(secondParent, leoInvoice);

  expect(openPayment.total).toBeNull();
});

it('pays every invoice of the checkout', async () => {
  const { parent, miaInvoice, leoInvoice } = await payForBothChildren();

  expect(await getInvoiceStatus(parent, miaInvoice)).toBe('paid');
  expect(await getInvoiceStatus(parent, leoInvoice)).toBe('paid');
});

it('sends the payer one receipt for both children', async () => {
  const { parent } = await payForBothChildren();

  expect(await listEmails(parent, 'Receipt')).toMatchObject([
    { text: expect.stringContaining('Total: €1,335.50') },
  ]);
  expect(await listNotificationKinds(parent)).toEqual([
    'invoices_paid',
    'invoice_issued',
    'invoice_issued',
  ]);
});

it("shows only the shared child in the other parent's history", async () => {
  const { secondParent, leoInvoice } = await payForBothChildren();

  const invoice = await getInvoice(secondParent, leoInvoice);

  expect(invoice.history[0].kind).toBe('payment_succeeded');
  expect(JSON.stringify(invoice)).not.toMatch(SIBLING_DETAILS);
});

it("shows only the shared child on the other parent's receipt", async () => {
  const { secondParent, leoInvoice } = await payForBothChildren();

  const response = await requestAs(secondParent).get(`/invoices/${leoInvoice.id}/receipt`);

  const text = await extractPdfText(response.body);
  expect(text).toContain('Total paid €85.00');
  expect(text).not.toMatch(SIBLING_DETAILS);
});

it("shows only the shared child in the other parent's email", async () => {
  const { secondParent } = await payForBothChildren();

  const [email] = await listEmails(secondParent, 'Receipt');

  expect(email.text).toContain('€85.00');
  expect(email.subject + email.text).not.toMatch(SIBLING_DETAILS);
});

it.each([
  [0, 422],
  [50, 200],
  [51, 422],
])('given %i invoices, returns %i', async (count, expectedStatus) => {
  const parent = await factories.createParent();
  const invoiceIds = await createInvoiceBatch(parent.billingAccountId, count);

  expect((await postPayment(parent, invoiceIds)).status).toBe(expectedStatus);
});

it('rejects an invoice that is listed twice, in any letter case', async () => {
  const { parent, invoice } = await factories.createParentWithInvoice();

  expect((await postPayment(parent, [invoice.id, invoice.id.toUpperCase()])).status).toBe(422);
});

it('rejects invoices of two sections', async () => {
  const { parent, invoice } = await factories.createParentWithInvoice();
  const { billingAccountId } = await factories.createTenant();
  await factories.createMembership({
    userId: parent.id,
    section: 'apartment',
    role: 'member',
    billingAccountId,
  });
  const rent = await factories.createInvoice({ billingAccountId, section: 'apartment' });

  const response = await postPayment(parent, [invoice.id, rent.id]);

  expect(response.body.fieldErrors.invoiceIds.code).toBe('mixed_sections');
});

it("starts nothing when one invoice is outside the payer's scope", async () => {
  const { secondParent, miaInvoice, leoInvoice } = await createFamilyOfTwo();

  await postPayment(secondParent, [leoInvoice.id, miaInvoice.id]).expect(404);

  expect(await getInvoiceStatus(secondParent, leoInvoice)).toBe('unpaid');
});

it('returns 409 when the other parent is paying one of the invoices', async () => {
  const { parent, secondParent, miaInvoice, leoInvoice } = await createFamilyOfTwo();
  await startPayment(secondParent, leoInvoice);

  const response = await postPayment(parent, [miaInvoice.id, leoInvoice.id]);

  expect(response.body.code).toBe('payment_in_progress');
});
