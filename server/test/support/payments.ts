import { vi } from 'vitest';
import { getPaymentId, signWebhook } from '../../dev/simulator/checkoutSimulator.js';
import { api, clock, db, dependencies, requestAs, runJob, simulator } from './testServer.js';

/** Pays `invoice` as `payer`, and returns the checkout as the provider received it. */
export async function startPayment(payer, invoice, fields?) {
  const { body } = await requestAs(payer)
    .post(`/invoices/${invoice.id}/pay`)
    .send(fields)
    .expect(200);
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

export function listCheckoutItems(invoice) {
  return db.selectFrom('checkoutItems').selectAll().where('invoiceId', '=', invoice.id).execute();
}

/** Starts a payment and cancels it while the provider is unreachable. Returns its checkout. */
export async function cancelDuringOutage(payer, invoice) {
  const checkout = await startPayment(payer, invoice);
  const cancelCheckout = vi
    .spyOn(dependencies.paymentProvider, 'cancelCheckout')
    .mockRejectedValue(new Error('Connection refused'));
  await requestAs(payer).post(`/payments/${checkout.paymentId}/cancel`).expect(204);
  cancelCheckout.mockRestore();
  return checkout;
}

/** Replaces the provider's two calls that return a result, and returns the replacement as a spy. */
export function mockProviderResults(getResult) {
  const callProvider = vi.fn(getResult);
  vi.spyOn(dependencies.paymentProvider, 'getCheckoutStatus').mockImplementation(callProvider);
  vi.spyOn(dependencies.paymentProvider, 'cancelCheckout').mockImplementation(callProvider);
  return callProvider;
}

export async function runReconciliations(runCount, intervalMs) {
  for (let index = 0; index < runCount; index += 1) {
    await runJob('reconcile_checkouts');
    clock.advanceTime(intervalMs);
  }
}

/** Keeps the checkouts of earlier tests out of reconciliation. */
export async function excludeExistingCheckouts() {
  await db.updateTable('checkouts').set({ isReconciled: true }).execute();
}
