import { describe, expect, it, vi } from 'vitest';
import { runConcurrently } from '../support/concurrency.js';
import {
  getInvoice,
  getInvoiceStatus,
  listCheckoutItems,
  sendWebhook,
  startCombinedPayment,
  startPayment,
} from '../support/payments.js';
import {
  createAppWith,
  db,
  dependencies,
  factories,
  requestAs,
  simulator,
} from '../support/testServer.js';

const { paymentProvider } = dependencies;

describe('POST /invoices/:id/pay', () => {
  it('sets the invoice to pending on the new payment', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();

    const { paymentId } = await startPayment(parent, invoice);

    expect(await getInvoice(parent, invoice)).toMatchObject({
      status: 'pending',
      openPayment: { id: paymentId, isOwn: true },
    });
  });

  it.each([
    [['19.99'], '19.99'],
    [['1024.10'], '1024.10'],
    [['0.10', '0.10', '0.10'], '0.30'],
    [['1400.00', '-149.50'], '1250.50'],
  ])('sends lines %j to the provider as exactly %s', async (prices, expectedAmount) => {
    const lines = prices.map(price => ({ title: 'Item', qty: 1, price }));
    const { parent, invoice } = await factories.createParentWithInvoice({ lines });

    expect(await startPayment(parent, invoice)).toMatchObject({
      amount: expectedAmount,
      currency: 'EUR',
    });
  });

  it("returns to the invoice's deep link by default", async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();

    expect((await startPayment(parent, invoice)).returnUrl).toBe(`quadra://invoices/${invoice.id}`);
  });

  it('rejects a return URL that has no configured prefix', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();

    const response = await requestAs(parent)
      .post(`/invoices/${invoice.id}/pay`)
      .send({ returnUrl: 'https://other.example/' });

    expect(response.body).toMatchObject({
      status: 422,
      fieldErrors: { returnUrl: { code: 'invalid' } },
    });
  });

  it('creates one payment and one checkout URL for 50 concurrent calls', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();

    const checkouts = await runConcurrently(50, () => startPayment(parent, invoice));

    expect(new Set(checkouts.map(checkout => checkout.checkoutUrl)).size).toBe(1);
    expect(await listCheckoutItems(invoice)).toHaveLength(1);
  });

  it('returns the payer to the second parent', async () => {
    const { invoice } = await factories.createParentWithInvoice({ status: 'pending' });
    const secondParent = await factories.createParent({
      billingAccountId: invoice.billingAccountId,
      displayName: 'Daniel Weber',
    });

    const response = await requestAs(secondParent).post(`/invoices/${invoice.id}/pay`);

    expect(response.body).toMatchObject({
      status: 409,
      code: 'payment_in_progress',
      payerName: 'Elena Novak',
    });
  });

  it('returns 409 when the open payment covers a different set of invoices', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();
    const secondInvoice = await factories.createInvoice({
      billingAccountId: parent.billingAccountId,
    });
    await startCombinedPayment(parent, [invoice, secondInvoice]);

    const response = await requestAs(parent).post(`/invoices/${invoice.id}/pay`);

    expect(response.body).toMatchObject({ status: 409, code: 'payment_in_progress' });
  });

  it.each([
    ['paid', 'invoice_already_paid'],
    ['void', 'invoice_void'],
  ])('returns 409 when the invoice is %s', async (status, expectedCode) => {
    const { parent, invoice } = await factories.createParentWithInvoice({ status });

    const response = await requestAs(parent).post(`/invoices/${invoice.id}/pay`);

    expect(response.body).toMatchObject({ status: 409, code: expectedCode });
  });

  it.each([
    ['createParent', 404],
    ['createManager', 403],
  ])(
    'rejects a user from %s, who is not a member of the account, with %i',
    async (factoryName, expectedStatus) => {
      const { invoice } = await factories.createParentWithInvoice();

      const response = await requestAs(await factories[factoryName]()).post(
        `/invoices/${invoice.id}/pay`,
      );

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('returns 409 when no provider is configured', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();

    const response = await requestAs(parent, createAppWith({ paymentProvider: null })).post(
      `/invoices/${invoice.id}/pay`,
    );

    expect(response.body).toMatchObject({ status: 409, code: 'online_payment_disabled' });
  });

  it('lets the other parent pay at once after createCheckout timed out', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();
    const secondParent = await factories.createParent({
      billingAccountId: parent.billingAccountId,
    });
    vi.spyOn(paymentProvider, 'createCheckout').mockRejectedValueOnce(
      new DOMException('Timed out', 'TimeoutError'),
    );
    await requestAs(parent).post(`/invoices/${invoice.id}/pay`).expect(503);

    const response = await requestAs(secondParent).post(`/invoices/${invoice.id}/pay`);

    expect(response.status).toBe(200);
  });

  it('is paid when the webhook arrives before createCheckout returns', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();
    vi.spyOn(paymentProvider, 'createCheckout').mockImplementation(async checkout => {
      await sendWebhook(checkout, 'succeeded');
      return { checkoutUrl: 'https://provider.example/checkout' };
    });

    await startPayment(parent, invoice);

    expect(await getInvoiceStatus(parent, invoice)).toBe('paid');
  });

  it("shows a student's name as text on the checkout page", async () => {
    const parent = await factories.createParent({ childName: '<b>Ana</b>' });
    const invoice = await factories.createInvoice({ billingAccountId: parent.billingAccountId });
    const { checkoutUrl } = await startPayment(parent, invoice);

    const response = await fetch(checkoutUrl);

    expect(await response.text()).toContain('&lt;b&gt;Ana&lt;/b&gt;');
  });
});

describe('POST /payments/:id/continue', () => {
  it('returns the same checkout URL', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();
    const { paymentId, checkoutUrl } = await startPayment(parent, invoice);

    const response = await requestAs(parent).post(`/payments/${paymentId}/continue`);

    expect(response.body).toEqual({ checkoutUrl });
  });

  it('repeats createCheckout with the same key when the URL was never stored', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();
    const { paymentId, checkoutUrl } = await startPayment(parent, invoice);
    await db
      .updateTable('checkouts')
      .set({ checkoutUrl: null })
      .where('paymentId', '=', paymentId)
      .execute();

    const response = await requestAs(parent).post(`/payments/${paymentId}/continue`);

    expect(response.body).toEqual({ checkoutUrl });
  });

  it('returns 409 after the payment has ended', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();
    const checkout = await startPayment(parent, invoice);
    await sendWebhook(checkout, 'declined');

    const response = await requestAs(parent).post(`/payments/${checkout.paymentId}/continue`);

    expect(response.body).toMatchObject({ status: 409, code: 'payment_not_open' });
  });

  it('returns 404 to a payer whose membership was revoked', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();
    const { paymentId } = await startPayment(parent, invoice);
    await factories.setMembershipStatus({ membershipId: parent.membershipId, status: 'revoked' });

    const response = await requestAs(parent).post(`/payments/${paymentId}/continue`);

    expect(response.status).toBe(404);
  });
});

describe('POST /payments/:id/cancel', () => {
  it('returns the invoice to unpaid', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();
    const { paymentId } = await startPayment(parent, invoice);

    await requestAs(parent).post(`/payments/${paymentId}/cancel`);

    expect(await getInvoiceStatus(parent, invoice)).toBe('unpaid');
  });

  it('cancels the checkout at the provider', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();
    const { paymentId } = await startPayment(parent, invoice);

    await requestAs(parent).post(`/payments/${paymentId}/cancel`);

    expect(simulator.findCheckout(paymentId).status).toBe('cancelled');
  });

  it('marks the invoice paid when the provider has already charged it', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();
    const { paymentId } = await startPayment(parent, invoice);
    simulator.endCheckout(paymentId, 'succeeded');

    await requestAs(parent).post(`/payments/${paymentId}/cancel`);

    expect(await getInvoiceStatus(parent, invoice)).toBe('paid');
  });

  it('returns 403 to the other parent', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();
    const secondParent = await factories.createParent({
      billingAccountId: parent.billingAccountId,
    });
    const { paymentId } = await startPayment(parent, invoice);

    const response = await requestAs(secondParent).post(`/payments/${paymentId}/cancel`);

    expect(response.status).toBe(403);
  });
});
