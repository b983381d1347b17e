import { setImmediate } from 'node:timers/promises';
import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/common/dates.js';
import {
  createInvoiceBatch,
  createManagedInvoice,
  listEmails,
  listNotificationKinds,
} from '../support/billing.js';
import {
  excludeExistingCheckouts,
  getInvoice,
  getInvoiceStatus,
  mockProviderResults,
  runReconciliations,
  sendWebhook,
  startPayment,
} from '../support/payments.js';
import { clock, factories, requestAs, runJob } from '../support/testServer.js';

beforeEach(excludeExistingCheckouts);

async function createOpenCheckout() {
  const records = await createManagedInvoice();
  return { ...records, checkout: await startPayment(records.parent, records.invoice) };
}

async function returnOtherAmount(paymentId) {
  return { paymentId, status: 'succeeded', amount: '1250.49', currency: 'EUR' };
}

async function returnUnknownCheckout() {
  return null;
}

async function rejectCall() {
  throw new Error('Connection refused');
}

describe.each([
  [
    'reports another amount',
    returnOtherAmount,
    { reason: 'amount_mismatch', reportedAmount: '1250.49' },
  ],
  ['returns 404', returnUnknownCheckout, { reason: 'unknown_checkout' }],
  ['stays unreachable', rejectCall, { reason: 'no_result' }],
])('when the provider %s', (_description, getResult, expectedReview) => {
  async function createReviewedPayment() {
    const records = await createOpenCheckout();
    const callProvider = mockProviderResults(getResult);
    await runReconciliations(4, DAY_MS);
    return { ...records, callProvider };
  }

  it('notifies the manager once', async () => {
    const { manager } = await createReviewedPayment();

    expect(await listNotificationKinds(manager)).toEqual(['invoice_payment_review']);
  });

  it('shows the manager what to look up', async () => {
    const { manager, invoice, checkout } = await createReviewedPayment();

    expect((await getInvoice(manager, invoice)).paymentReviews).toMatchObject([
      { ...expectedReview, paymentId: checkout.paymentId, amount: '1250.50' },
    ]);
  });

  it('warns the payer that the payment is unconfirmed', async () => {
    const { parent, invoice } = await createReviewedPayment();

    expect(await getInvoice(parent, invoice)).toMatchObject({
      status: 'unpaid',
      hasUnconfirmedPayment: true,
    });
  });

  it('doubles the delay between its calls', async () => {
    await createOpenCheckout();
    const callProvider = mockProviderResults(getResult);

    await runReconciliations(16, MINUTE_MS);

    // After 0, 1, 3, 7 and 15 minutes.
    expect(callProvider).toHaveBeenCalledTimes(5);
  });

  it('stops calling two days after the checkout expired', async () => {
    const { callProvider } = await createReviewedPayment();
    callProvider.mockClear();

    await runReconciliations(2, DAY_MS);

    expect(callProvider).not.toHaveBeenCalled();
  });
});

describe('a payment review', () => {
  async function createUnknownPayment() {
    const records = await createOpenCheckout();
    mockProviderResults(returnUnknownCheckout);
    await runReconciliations(2, HOUR_MS);
    return records;
  }

  it('is emailed to the manager after a webhook with another amount', async () => {
    const { manager, checkout } = await createOpenCheckout();

    await sendWebhook({ ...checkout, amount: '1250.49' }, 'succeeded').expect(400);

    expect(await listEmails(manager, 'Payment to check')).toHaveLength(1);
  });

  it('is hidden from the payer', async () => {
    const { parent, invoice } = await createUnknownPayment();

    expect(await getInvoice(parent, invoice)).not.toHaveProperty('paymentReviews');
  });

  it('closes when the provider reports a result after all', async () => {
    const { manager, invoice, checkout } = await createUnknownPayment();

    await sendWebhook(checkout, 'succeeded');

    expect(await getInvoice(manager, invoice)).toMatchObject({
      status: 'paid',
      paymentReviews: [],
    });
  });

  it("closes, with the payer's warning, when a manager marks it as checked", async () => {
    const { manager, invoice, checkout } = await createUnknownPayment();

    await requestAs(manager).post(`/payments/${checkout.paymentId}/mark-checked`).expect(204);

    expect(await getInvoice(manager, invoice)).toMatchObject({
      hasUnconfirmedPayment: false,
      paymentReviews: [],
    });
  });
});

it('expires a checkout on time while its next call is delayed', async () => {
  const { parent, invoice } = await createOpenCheckout();
  mockProviderResults(rejectCall);

  await runReconciliations(31, MINUTE_MS);

  expect(await getInvoiceStatus(parent, invoice)).toBe('unpaid');
});

describe('when the provider hangs with 30 open checkouts', () => {
  /** Each round of concurrent calls uses up the time budget of a run. */
  async function createHangingCheckouts() {
    const parent = await factories.createParent();
    const invoiceIds = await createInvoiceBatch(parent.billingAccountId, 30);
    await Promise.all(invoiceIds.map(id => startPayment(parent, { id })));
    const callProvider = mockProviderResults(async () => {
      await setImmediate();
      clock.advanceTime(2000);
      throw new DOMException('Timed out', 'TimeoutError');
    });
    return { parent, callProvider };
  }

  it('makes 20 calls at a time, and starts none after the time budget', async () => {
    const { callProvider } = await createHangingCheckouts();

    await runJob('reconcile_checkouts');

    expect(callProvider).toHaveBeenCalledTimes(20);
  });

  it('reaches the remaining checkouts in the next run', async () => {
    const { callProvider } = await createHangingCheckouts();

    await runReconciliations(2, 2 * MINUTE_MS);

    expect(new Set(callProvider.mock.calls.flat()).size).toBe(30);
  });

  it('expires all of them in one run', async () => {
    const { parent } = await createHangingCheckouts();
    clock.advanceTime(30 * MINUTE_MS);

    await runJob('reconcile_checkouts');

    expect((await requestAs(parent).get('/invoices/totals')).body.pendingCount).toBe(0);
  });
});
