import { getPaymentId, signWebhook } from '../../dev/simulator/checkoutSimulator.js';
import { api, db, requestAs, simulator } from './testServer.js';

/** Pays `invoice` as `payer`, and returns the checkout as the provider received it. */
export async function startPayment(payer, invoice) {
  const { body } = await requestAs(payer).post(`/invoices/${invoice.id}/pay`).expect(200);
  return {
    ...simulator.findCheckout(getPaymentId(body.checkoutUrl)),
    checkoutUrl: body.checkoutUrl,
  };
}

/** Pays `invoices` in one checkout, and returns it as the provider received it. */
export async function startCombinedPayment(payer, invoices) {
  const invoiceIds = invoices.map(invoice => invoice.id);
  const { body } = await requestAs(payer).post('/payments').send({ invoiceIds }).expect(200);
  return simulator.findCheckout(getPaymentId(body.checkoutUrl));
}

export function sendWebhook(checkout, status, signatureOptions?) {
  const { body, headers } = signWebhook({ ...checkout, status }, signatureOptions);
  return api.post('/webhooks/payments').set(headers).send(body);
}

export async function getInvoice(user, invoice) {
  const { body } = await requestAs(user).get(`/invoices/${invoice.id}`).expect(200);
  return body;
}

export async function getInvoiceStatus(user, invoice) {
  return (await getInvoice(user, invoice)).status;
}

export async function getHistoryKinds(user, invoice) {
  return (await getInvoice(user, invoice)).history.map(event => event.kind);
}

export function listAllocations(invoice) {
  return db
    .selectFrom('paymentAllocations')
    .selectAll()
    .where('invoiceId', '=', invoice.id)
    .execute();
}
