import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getPaymentId } from '../../dev/simulator/checkoutSimulator.js';
import {
  getInvoice,
  getInvoiceStatus,
  listCheckoutItems,
  sendWebhook,
  startPayment,
} from '../support/payments.js';
import { factories, requestAs, simulator } from '../support/testServer.js';

const providerEventArbitrary = fc.record({
  checkoutIndex: fc.nat(3),
  status: fc.constantFrom('open', 'succeeded', 'declined', 'cancelled', 'expired'),
});

// The events of one batch are delivered concurrently, and the payer pays again after each batch.
const eventBatchesArbitrary = fc.array(
  fc.array(providerEventArbitrary, { minLength: 1, maxLength: 3 }),
  { minLength: 1, maxLength: 6 },
);

/** Returns the ids of the payments for which a success was delivered. */
async function deliverEvents(parent, invoice, eventBatches) {
  const checkouts = [await startPayment(parent, invoice)];
  const chargedPaymentIds = new Set();

  for (const batch of eventBatches) {
    const events = batch.map(({ checkoutIndex, status }) => ({
      ...checkouts[checkoutIndex % checkouts.length],
      status,
    }));
    await Promise.all(events.map(event => sendWebhook(event, event.status).expect(204)));
    events
      .filter(event => event.status === 'succeeded')
      .forEach(event => chargedPaymentIds.add(event.paymentId));

    const { body } = await requestAs(parent).post(`/invoices/${invoice.id}/pay`);
    if (body.checkoutUrl) {
      checkouts.push(simulator.findCheckout(getPaymentId(body.checkoutUrl)));
    }
  }
  return chargedPaymentIds;
}

it('never loses a success or pays an invoice twice, for any order and repetition of events', async () => {
  const property = fc.asyncProperty(eventBatchesArbitrary, async eventBatches => {
    const { parent, invoice } = await factories.createParentWithInvoice();

    const chargedPaymentIds = await deliverEvents(parent, invoice, eventBatches);

    const successes = (await listCheckoutItems(invoice)).filter(
      allocation => allocation.paymentStatus === 'succeeded',
    );
    expect(new Set(successes.map(allocation => allocation.paymentId))).toEqual(chargedPaymentIds);
    const { history } = await getInvoice(parent, invoice);
    expect(
      history.filter(event => event.kind === 'payment_succeeded' && !event.refundDue),
    ).toHaveLength(Math.min(chargedPaymentIds.size, 1));
    expect((await getInvoiceStatus(parent, invoice)) === 'paid').toBe(chargedPaymentIds.size > 0);
  });

  await fc.assert(property, { seed: 20270108, numRuns: 60 });
}, 180_000);
