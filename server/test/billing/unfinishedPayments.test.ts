import { beforeEach, describe, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '../../src/common/dates.js';
import {
  createFamilyOfTwo,
  createManagedInvoice,
  listEmails,
  listNotificationKinds,
  postInvoiceAction,
} from '../support/billing.js';
import {
  cancelDuringOutage,
  excludeExistingCheckouts,
  getInvoice,
  getInvoiceStatus,
  sendWebhook,
  startCombinedPayment,
  startPayment,
} from '../support/payments.js';
import { capturePushMessage } from '../support/push.js';
import {
  clock,
  dependencies,
  factories,
  requestAs,
  runJob,
  simulator,
} from '../support/testServer.js';

beforeEach(excludeExistingCheckouts);

describe('an open payment', () => {
  it('returns its expiry and its other invoices to the payer', async () => {
    const { parent, invoices, miaInvoice, leoInvoice } = await createFamilyOfTwo();

    await startCombinedPayment(parent, invoices);

    expect((await getInvoice(parent, leoInvoice)).openPayment).toMatchObject({
      expiresAt: '2027-01-08T09:30:00.000Z',
      otherInvoices: [{ id: miaInvoice.id, title: 'Spring term', amount: '1250.50' }],
    });
  });

  it('hides its other invoices from the second parent', async () => {
    const { parent, secondParent, invoices, leoInvoice } = await createFamilyOfTwo();

    await startCombinedPayment(parent, invoices);

    expect((await getInvoice(secondParent, leoInvoice)).openPayment.otherInvoices).toEqual([]);
  });

  it('cannot be continued after its expiry', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();
    const { paymentId } = await startPayment(parent, invoice);
    clock.advanceTime(30 * MINUTE_MS);

    const response = await requestAs(parent).post(`/payments/${paymentId}/continue`);

    expect(response.body).toMatchObject({ status: 409, code: 'payment_not_open' });
  });
});

describe('the payer', () => {
  it('is told when the checkout expires', async () => {
    const { parent } = await factories.createParentWithInvoice({ status: 'pending' });
    clock.advanceTime(30 * MINUTE_MS);

    await runJob('reconcile_checkouts');

    expect(await listNotificationKinds(parent)).toEqual([
      'invoice_payment_expired',
      'invoice_issued',
    ]);
  });

  it('is told what is left to pay when a void invoice cancels the checkout', async () => {
    const { parent, invoices, miaInvoice } = await createFamilyOfTwo();
    await startCombinedPayment(parent, invoices);

    await postInvoiceAction(await factories.createManager(), miaInvoice, 'void', {
      reason: 'Duplicate',
    });

    expect(await listEmails(parent, 'Checkout cancelled')).toMatchObject([
      { text: expect.stringMatching(/€85.00\nDue /) },
    ]);
  });

  it('is not told about their own cancellation', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();
    const { paymentId } = await startPayment(parent, invoice);

    await requestAs(parent).post(`/payments/${paymentId}/cancel`).expect(204);

    expect(await listNotificationKinds(parent)).toEqual(['invoice_issued']);
  });

  it('is not warned about a checkout that never opened', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();
    vi.spyOn(dependencies.paymentProvider, 'createCheckout').mockRejectedValue(
      new Error('Connection refused'),
    );

    await requestAs(parent).post(`/invoices/${invoice.id}/pay`).expect(503);

    expect((await getInvoice(parent, invoice)).hasUnconfirmedPayment).toBe(false);
  });
});

describe('a payment that was cancelled during a provider outage', () => {
  it('is flagged on its invoice', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();

    await cancelDuringOutage(parent, invoice);

    expect(await getInvoice(parent, invoice)).toMatchObject({
      status: 'unpaid',
      hasUnconfirmedPayment: true,
    });
  });

  it('is flagged in the list of open invoices', async () => {
    const { parent, miaInvoice } = await createFamilyOfTwo();
    await cancelDuringOutage(parent, miaInvoice);

    const { body } = await requestAs(parent).get('/invoices?status=open');

    expect(body.items.filter(item => item.hasUnconfirmedPayment)).toMatchObject([
      { id: miaInvoice.id },
    ]);
  });

  it('loses its flag once the provider confirms the cancellation', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();
    await cancelDuringOutage(parent, invoice);

    await runJob('reconcile_checkouts');

    expect((await getInvoice(parent, invoice)).hasUnconfirmedPayment).toBe(false);
  });

  it.each(['parent', 'manager'])('publishes that confirmation to the %s', async name => {
    const records = await createManagedInvoice();
    await cancelDuringOutage(records.parent, records.invoice);

    const message = await capturePushMessage(records[name], () => runJob('reconcile_checkouts'));

    expect(message.topics).toEqual(['invoices']);
  });

  it('rejects a second payment when the provider had charged it', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();
    const { paymentId } = await cancelDuringOutage(parent, invoice);
    simulator.endCheckout(paymentId, 'succeeded');

    const response = await requestAs(parent).post(`/invoices/${invoice.id}/pay`);

    expect(response.body).toMatchObject({ status: 409, code: 'invoice_already_paid' });
  });

  it('is cancelled at the provider before a second checkout opens', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();
    const { paymentId } = await cancelDuringOutage(parent, invoice);

    await startPayment(parent, invoice);

    expect(simulator.findCheckout(paymentId).status).toBe('cancelled');
  });

  it('is reported to the payer when it turns out to be a second charge', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();
    const firstCheckout = await cancelDuringOutage(parent, invoice);
    await sendWebhook(await startPayment(parent, invoice), 'succeeded');

    await sendWebhook(firstCheckout, 'succeeded');

    expect(await listNotificationKinds(parent)).toEqual([
      'invoice_overpaid',
      'invoice_paid',
      'invoice_issued',
    ]);
    expect(await listEmails(parent, 'We owe you a refund')).toHaveLength(1);
  });
});

async function revokeMembership(parent) {
  const manager = await factories.createManager();
  await requestAs(manager).post(`/memberships/${parent.membershipId}/revoke`).expect(204);
}

async function deleteAccount(parent) {
  await requestAs(parent).delete('/me').expect(204);
}

async function revokeBeforeCrash({ membershipId }) {
  await factories.setMembershipStatus({ membershipId, status: 'revoked' });
  await runJob('reconcile_checkouts');
}

describe.each([
  ['is revoked', revokeMembership],
  ['deletes their account', deleteAccount],
  ['is revoked just before a server crash', revokeBeforeCrash],
])('when the payer %s during a checkout', (_description, removePayer) => {
  it('lets the other parent pay', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice({ status: 'pending' });
    const secondParent = await factories.createParent({
      billingAccountId: parent.billingAccountId,
    });

    await removePayer(parent);

    expect((await requestAs(secondParent).post(`/invoices/${invoice.id}/pay`)).status).toBe(200);
  });

  it('cancels the checkout at the provider', async () => {
    const { parent, invoice } = await factories.createParentWithInvoice();
    const { paymentId } = await startPayment(parent, invoice);

    await removePayer(parent);

    expect(simulator.findCheckout(paymentId).status).toBe('cancelled');
  });
});

it("keeps a revoked payer's checkout for their other child", async () => {
  const { parent, leoInvoice } = await createFamilyOfTwo();
  await startPayment(parent, leoInvoice);

  await revokeMembership(parent);

  expect(await getInvoiceStatus(parent, leoInvoice)).toBe('pending');
});
