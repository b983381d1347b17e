import { describe, expect, it } from 'vitest';
import {
  createInvoiceBatch,
  createManagedInvoice,
  listEmails,
  listNotificationKinds,
  postInvoiceAction,
} from '../support/billing.js';
import { runConcurrently } from '../support/concurrency.js';
import { listNotifications } from '../support/notifications.js';
import { getInvoice, sendWebhook, startPayment } from '../support/payments.js';
import { capturePushMessage } from '../support/push.js';
import { factories } from '../support/testServer.js';

async function createInvoiceOfTwoParents() {
  const records = await createManagedInvoice();
  const { billingAccountId } = records.parent;
  return { ...records, secondParent: await factories.createParent({ billingAccountId }) };
}

it('notifies a parent of a new invoice', async () => {
  const { parent, invoice } = await factories.createParentWithInvoice();

  expect(await listNotifications(parent)).toMatchObject([
    { kind: 'invoice_issued', refId: invoice.id, subject: 'Spring term for Mia Novak · €1,250.50' },
  ]);
});

it('sends one email for all the invoices of a batch', async () => {
  const parent = await factories.createParent();

  await createInvoiceBatch(parent.billingAccountId, 52);

  expect(await listEmails(parent, 'New invoice')).toMatchObject([
    { text: expect.stringContaining('And 2 more.\n\nTotal: €5.20') },
  ]);
});

it.each(['pending', 'revoked'])('sends nothing to a %s member', async status => {
  const parent = await factories.createParent();
  await factories.setMembershipStatus({ membershipId: parent.membershipId, status });

  await factories.createInvoice({ billingAccountId: parent.billingAccountId });

  expect(await listNotifications(parent)).toEqual([]);
});

it.each(['=SUM(A1:A9)', '<b>Ana</b>'])(
  'writes the name %s as plain text in an email',
  async childName => {
    const parent = await factories.createParent({ childName });

    await factories.createInvoice({ billingAccountId: parent.billingAccountId });

    expect(await listEmails(parent, 'New invoice')).toEqual([
      {
        to: parent.email,
        subject: `New invoice: Spring term for ${childName}`,
        text: expect.stringContaining(childName),
      },
    ]);
  },
);

it.each(['parent', 'secondParent'])(
  'sends the %s one receipt for a success delivered three times',
  async name => {
    const records = await createInvoiceOfTwoParents();
    const checkout = await startPayment(records.parent, records.invoice);

    await runConcurrently(3, () => sendWebhook(checkout, 'succeeded'));

    const kinds = await listNotificationKinds(records[name]);
    expect(kinds.filter(kind => kind === 'invoice_paid')).toHaveLength(1);
    expect(await listEmails(records[name], 'Receipt')).toHaveLength(1);
  },
);

it('notifies only the payer about a decline', async () => {
  const { parent, secondParent, invoice } = await createInvoiceOfTwoParents();

  await sendWebhook(await startPayment(secondParent, invoice), 'declined');

  expect(await listNotificationKinds(secondParent)).toEqual(['invoice_declined']);
  expect(await listNotificationKinds(parent)).toEqual(['invoice_issued']);
});

it('emails the reason of a void invoice', async () => {
  const { parent } = await factories.createParentWithInvoice({ status: 'void' });

  const [email] = await listEmails(parent, 'Invoice voided');

  expect(email.text).toContain('Issued by mistake');
});

it('notifies the manager about a refund due', async () => {
  const { manager } = await createManagedInvoice({ status: 'refund_due' });

  expect(await listNotificationKinds(manager)).toEqual(['invoice_refund_due']);
});

it('omits the reference of the retained payment from a refund email', async () => {
  const { manager, invoice } = await createManagedInvoice({ status: 'refund_due' });
  const { paymentRef } = await getInvoice(manager, invoice);

  const [email] = await listEmails(manager, 'Refund due');

  expect(email.text).not.toContain(paymentRef);
});

it.each([
  ['reverse-payment', 'recorded', ['invoice_reversed']],
  [
    'mark-refunded',
    'refund_due',
    ['invoice_refunded', 'invoice_overpaid', 'invoice_payment_cancelled'],
  ],
])('notifies the parent about %s', async (action, status, expectedKinds) => {
  const { manager, parent, invoice } = await createManagedInvoice({ status });
  const [{ paymentId }] = (await getInvoice(manager, invoice)).history;

  await postInvoiceAction(manager, invoice, action, { paymentId, reason: 'Wrong student' });

  expect(await listNotificationKinds(parent)).toEqual([
    ...expectedKinds,
    'invoice_paid',
    'invoice_issued',
  ]);
});

describe.each(['secondParent', 'manager'])('push messages to the %s', name => {
  it('report that the invoice became pending', async () => {
    const records = await createInvoiceOfTwoParents();

    const message = await capturePushMessage(records[name], () =>
      startPayment(records.parent, records.invoice),
    );

    expect(message.topics).toEqual(['invoices']);
  });

  it.each(['succeeded', 'declined', 'expired'])('report that its payment %s', async status => {
    const records = await createInvoiceOfTwoParents();
    const checkout = await startPayment(records.parent, records.invoice);

    const message = await capturePushMessage(records[name], () => sendWebhook(checkout, status));

    expect(message.topics).toContain('invoices');
  });
});

it('publishes no payment to another family', async () => {
  const { parent, invoice } = await factories.createParentWithInvoice();
  const otherParent = await factories.createParent();

  const message = await capturePushMessage(otherParent, () => startPayment(parent, invoice));

  expect(message).toBeUndefined();
});
