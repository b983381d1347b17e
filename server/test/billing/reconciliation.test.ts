import { expect, it, vi } from 'vitest';
import { MINUTE_MS } from '../../src/common/dates.js';
import {
  getHistoryKinds,
  getInvoiceStatus,
  sendWebhook,
  startPayment,
} from '../support/payments.js';
import {
  clock,
  dependencies,
  factories,
  requestAs,
  runJob,
  services,
  simulator,
} from '../support/testServer.js';

const { paymentProvider } = dependencies;

it('marks the invoice paid when its webhook was lost', async () => {
  const { parent, invoice } = await factories.createParentWithInvoice();
  const { checkoutUrl } = await startPayment(parent, invoice);
  await fetch(`${checkoutUrl}/confirm-without-webhook`, { method: 'POST' });

  await runJob('reconcile_checkouts');

  expect(await getInvoiceStatus(parent, invoice)).toBe('paid');
});

it.each([
  [29, 'pending'],
  [30, 'unpaid'],
])(
  'leaves an invoice whose checkout was abandoned %i minutes ago %s',
  async (minuteCount, expectedStatus) => {
    const { parent, invoice } = await factories.createParentWithInvoice({ status: 'pending' });
    clock.advanceTime(minuteCount * MINUTE_MS);

    await runJob('reconcile_checkouts');

    expect(await getInvoiceStatus(parent, invoice)).toBe(expectedStatus);
  },
);

it('expires a checkout while the provider is unreachable', async () => {
  const { parent, invoice } = await factories.createParentWithInvoice({ status: 'pending' });
  vi.spyOn(paymentProvider, 'getCheckoutStatus').mockRejectedValue(new Error('Connection refused'));
  clock.advanceTime(30 * MINUTE_MS);

  await runJob('reconcile_checkouts');

  expect(await getHistoryKinds(parent, invoice)).toEqual(['payment_expired', 'issued']);
});

it('finds the charge of a payment that was cancelled while the provider was unreachable', async () => {
  const { parent, invoice } = await factories.createParentWithInvoice();
  const { paymentId } = await startPayment(parent, invoice);
  simulator.endCheckout(paymentId, 'succeeded');
  vi.spyOn(paymentProvider, 'cancelCheckout').mockRejectedValueOnce(
    new Error('Connection refused'),
  );
  await requestAs(parent).post(`/payments/${paymentId}/cancel`).expect(204);

  await runJob('reconcile_checkouts');

  expect(await getInvoiceStatus(parent, invoice)).toBe('paid');
});

it('cancels a checkout that a crash left open on a paid invoice', async () => {
  const { parent, invoice } = await factories.createParentWithInvoice();
  const firstCheckout = await startPayment(parent, invoice);
  await sendWebhook(firstCheckout, 'declined');
  const secondCheckout = await startPayment(parent, invoice);
  await services.settlementService.settlePayment(firstCheckout.paymentId, 'succeeded');

  await runJob('reconcile_checkouts');

  expect(simulator.findCheckout(secondCheckout.paymentId).status).toBe('cancelled');
});

it('stops querying a checkout once the provider has reported a final state', async () => {
  const { parent, invoice } = await factories.createParentWithInvoice();
  const checkout = await startPayment(parent, invoice);
  await sendWebhook(checkout, 'declined');
  const findCheckout = vi.spyOn(simulator, 'findCheckout');

  await runJob('reconcile_checkouts');

  expect(findCheckout).not.toHaveBeenCalledWith(checkout.paymentId);
});
