import { expect, it } from 'vitest';
import { runConcurrently } from '../support/concurrency.js';
import {
  getHistoryKinds,
  getInvoice,
  getInvoiceStatus,
  sendWebhook,
  startPayment,
} from '../support/payments.js';
import { factories, logEntries, requestAs, simulator } from '../support/testServer.js';

it('marks the invoice paid when the checkout page confirms', async () => {
  const { parent, invoice } = await factories.createParentWithInvoice();
  const { checkoutUrl } = await startPayment(parent, invoice);

  await fetch(`${checkoutUrl}/confirm`, { method: 'POST' });

  expect(await getInvoice(parent, invoice)).toMatchObject({
    status: 'paid',
    paidAt: '2027-01-08T09:00:00.000Z',
    paidBy: 'Elena Novak',
    paymentRef: expect.stringMatching(/^PAY-\w{8}$/),
  });
});

it('marks the invoice failed when the checkout page declines', async () => {
  const { parent, invoice } = await factories.createParentWithInvoice();
  const { checkoutUrl } = await startPayment(parent, invoice);

  await fetch(`${checkoutUrl}/decline`, { method: 'POST' });

  expect(await getInvoiceStatus(parent, invoice)).toBe('failed');
});

it.each([
  ['declined', 'succeeded'],
  ['succeeded', 'declined'],
])(
  'records one success when %s and then %s each arrive three times',
  async (firstStatus, secondStatus) => {
    const { parent, invoice } = await factories.createParentWithInvoice();
    const checkout = await startPayment(parent, invoice);

    await runConcurrently(3, () => sendWebhook(checkout, firstStatus));
    await runConcurrently(3, () => sendWebhook(checkout, secondStatus));

    const { status, history } = await getInvoice(parent, invoice);
    expect(status).toBe('paid');
    expect(history.filter(event => event.kind === 'payment_succeeded')).toHaveLength(1);
  },
);

async function createSecondPayment(firstStatus) {
  const { parent, invoice } = await factories.createParentWithInvoice();
  const firstCheckout = await startPayment(parent, invoice);
  await sendWebhook(firstCheckout, firstStatus);
  return { parent, invoice, firstCheckout, secondCheckout: await startPayment(parent, invoice) };
}

it('stays pending on the second payment when the first one expires late', async () => {
  const { parent, invoice, firstCheckout, secondCheckout } = await createSecondPayment('cancelled');

  await sendWebhook(firstCheckout, 'expired');

  expect(await getInvoice(parent, invoice)).toMatchObject({
    status: 'pending',
    openPayment: { id: secondCheckout.paymentId },
  });
});

it('is paid by the second payment after the first one expired late', async () => {
  const { parent, invoice, firstCheckout, secondCheckout } = await createSecondPayment('cancelled');
  await sendWebhook(firstCheckout, 'expired');

  await sendWebhook(secondCheckout, 'succeeded');

  expect(await getInvoiceStatus(parent, invoice)).toBe('paid');
});

it('flags a late success for refund when another payment has paid the invoice', async () => {
  const { parent, invoice, firstCheckout, secondCheckout } = await createSecondPayment('declined');
  await sendWebhook(secondCheckout, 'succeeded');

  await sendWebhook(firstCheckout, 'succeeded');

  const { paymentRef, history } = await getInvoice(parent, invoice);
  expect(history.slice(0, 2)).toMatchObject([
    { paymentId: firstCheckout.paymentId, refundDue: true },
    { paymentId: secondCheckout.paymentId, refundDue: false, paymentRef },
  ]);
});

it('cancels the open payment at the provider when a late success pays the invoice', async () => {
  const { parent, invoice, firstCheckout, secondCheckout } = await createSecondPayment('declined');

  await sendWebhook(firstCheckout, 'succeeded');

  expect(await getInvoiceStatus(parent, invoice)).toBe('paid');
  expect(simulator.findCheckout(secondCheckout.paymentId).status).toBe('cancelled');
});

it('records a success that follows a cancellation', async () => {
  const { parent, invoice } = await factories.createParentWithInvoice();
  const checkout = await startPayment(parent, invoice);
  await requestAs(parent).post(`/payments/${checkout.paymentId}/cancel`);

  await sendWebhook(checkout, 'succeeded');

  expect(await getHistoryKinds(parent, invoice)).toEqual([
    'payment_succeeded',
    'payment_cancelled',
    'issued',
  ]);
});

it.each([
  ['a wrong signature', {}, { secret: `whsec_${Buffer.alloc(32, 1).toString('base64')}` }],
  ['an old timestamp', {}, { sentAt: new Date(Date.now() - 3_600_000) }],
  ['a different amount', { amount: '1250.49' }, {}],
  ['a different currency', { currency: 'USD' }, {}],
])(
  'logs and ignores a webhook with %s',
  async (_description, payloadOverrides, signatureOptions) => {
    const { parent, invoice } = await factories.createParentWithInvoice();
    const checkout = await startPayment(parent, invoice);

    await sendWebhook({ ...checkout, ...payloadOverrides }, 'succeeded', signatureOptions).expect(
      400,
    );

    expect(await getInvoiceStatus(parent, invoice)).toBe('pending');
    expect(logEntries).toContainEqual(
      expect.objectContaining({ msg: 'Payment webhook was rejected' }),
    );
  },
);
