import { describe, expect, it } from 'vitest';
import { createFamilyOfTwo, listEmails, postInvoiceAction } from '../support/billing.js';
import {
  allowPartPayments,
  createInvoicedAccount,
  issueCreditNote,
  postAccountAction,
  recordPayment,
  recordRefund,
  reversePayment,
} from '../support/ledger.js';
import { listNotifications } from '../support/notifications.js';
import { sendWebhook, startPayment } from '../support/payments.js';
import { factories } from '../support/testServer.js';

async function getLatestNotification(user) {
  const [notification] = await listNotifications(user);
  return notification;
}

async function getEmailText(user, heading) {
  const emails = await listEmails(user, heading);
  return emails.map(({ subject, text }) => `${subject}\n${text}`).join('\n');
}

describe('after half of an invoice is paid online', () => {
  async function createHalfPaidInvoice() {
    const records = await createInvoicedAccount('1250.50');
    await allowPartPayments(records.accountId);
    await sendWebhook(
      await startPayment(records.parent, records.invoice, { amount: '625.25' }),
      'succeeded',
    );
    return records;
  }

  it('names what was paid and what remains in the receipt', async () => {
    const { parent } = await createHalfPaidInvoice();

    expect(await getEmailText(parent, 'Receipt')).toContain(
      'Paid now: €625.25\nStill to pay: €625.25, due 15 Jan',
    );
  });

  it('asks for the amount due in a reminder', async () => {
    const { manager, parent, invoice } = await createHalfPaidInvoice();

    await postInvoiceAction(manager, invoice, 'remind');

    expect(await getLatestNotification(parent)).toMatchObject({
      kind: 'invoice_due_soon',
      subject: 'Spring term for Mia Novak · €625.25 still to pay',
    });
  });

  it('names the credit that voiding leaves', async () => {
    const { manager, parent, invoice } = await createHalfPaidInvoice();

    await postInvoiceAction(manager, invoice, 'void', { reason: 'Left early' });

    expect(await getEmailText(parent, 'Invoice voided')).toContain(
      'Mia Novak now has €625.25 of credit',
    );
  });
});

describe('a recorded payment', () => {
  it('has a receipt with the method and the payer', async () => {
    const { manager, parent, accountId } = await createInvoicedAccount('85.00');

    await recordPayment(manager, accountId, '85.00', { payerName: 'Greta Novak' });

    expect(await getEmailText(parent, 'Receipt')).toMatch(
      /Method: Cash\nPaid on: 8 Jan.*\nPaid by: Greta Novak/,
    );
  });

  it('names the surplus as credit', async () => {
    const { manager, parent, accountId } = await createInvoicedAccount('85.00');

    await recordPayment(manager, accountId, '100.00');

    expect(await getEmailText(parent, 'Receipt')).toMatch(
      /received €100.00.*Paid now: €85.00.*€15.00 of credit/s,
    );
  });

  it('links to the account when it only becomes credit', async () => {
    const parent = await factories.createParent();

    await recordPayment(await factories.createManager(), parent.billingAccountId, '40.00');

    expect(await getLatestNotification(parent)).toMatchObject({
      kind: 'account_paid',
      refId: parent.billingAccountId,
      subject: 'Mia Novak · €40.00',
    });
  });

  it('names what is due again after its reversal', async () => {
    const { manager, parent, accountId } = await createInvoicedAccount('85.00');
    await recordPayment(manager, accountId, '35.00');
    const { body: payment } = await recordPayment(manager, accountId, '50.00');

    await reversePayment(manager, accountId, payment.id);

    expect(await getEmailText(parent, 'Payment reversed')).toMatch(
      /Note: Mistake.*No longer paid: €50.00\nStill to pay: €50.00/s,
    );
  });
});

it('mentions the credit that is applied to a new invoice', async () => {
  const parent = await factories.createParent();
  const { billingAccountId } = parent;
  await recordPayment(await factories.createManager(), billingAccountId, '15.00');

  await factories.createInvoice({ billingAccountId, amount: '40.00' });

  expect(await getEmailText(parent, 'New invoice')).toContain(
    '€40.00\nCredit applied: €15.00\nStill to pay: €25.00',
  );
});

it.each([
  ['parent', 'We owe you a refund'],
  ['manager', 'Refund due'],
])('tells the %s only the surplus of an overpayment', async (role, heading) => {
  const records = await createInvoicedAccount('85.00');
  const checkout = await startPayment(records.parent, records.invoice);
  await recordPayment(records.manager, records.accountId, '50.00');

  await sendWebhook(checkout, 'succeeded');

  expect(await getEmailText(records[role], heading)).toContain('To refund: €50.00');
});

it('names the reason of a credit note and what remains', async () => {
  const { manager, parent, invoice } = await createInvoicedAccount('1000.00');

  await issueCreditNote(manager, invoice, '300.00');

  expect(await getEmailText(parent, 'Credit note')).toMatch(
    /Note: Left early.*Credit applied: €300.00\nStill to pay: €700.00/s,
  );
});

describe('after a credit note with a refund due on a paid invoice', () => {
  async function createRefundDue() {
    const records = await createInvoicedAccount('1000.00', { status: 'recorded' });
    await issueCreditNote(records.manager, records.invoice, '300.00', { isRefundDue: true });
    return records;
  }

  it('promises the refund', async () => {
    const { parent } = await createRefundDue();

    expect(await getEmailText(parent, 'Credit note')).toContain('We owe a refund of €300.00');
  });

  it('names what a partial refund leaves', async () => {
    const { manager, parent, accountId } = await createRefundDue();

    await recordRefund(manager, accountId, '100.00');

    expect(await getEmailText(parent, 'Refund:')).toMatch(
      /We have refunded €100.00.*We owe a refund of €200.00/s,
    );
  });

  it('promises the refund again after its reversal', async () => {
    const { manager, parent, accountId } = await createRefundDue();
    const { body: refund } = await recordRefund(manager, accountId, '300.00');

    await postAccountAction(manager, accountId, 'reverse-refund', {
      refundId: refund.id,
      reason: 'Returned by the bank',
    });

    expect(await getEmailText(parent, 'Refund reversed')).toContain('We owe a refund of €300.00');
  });

  it('reports that the refund was kept as credit', async () => {
    const { manager, parent, accountId } = await createRefundDue();

    await postAccountAction(manager, accountId, 'keep-as-credit');

    expect(await getLatestNotification(parent)).toMatchObject({
      kind: 'invoice_kept_as_credit',
      subject: 'Spring term for Mia Novak · €300.00',
    });
  });
});

describe('a payment for two siblings', () => {
  async function recordAndReverseSharedPayment() {
    const family = await createFamilyOfTwo();
    const manager = await factories.createManager();
    const accountId = family.parent.billingAccountId;
    const { body: payment } = await recordPayment(manager, accountId, '1400.00', {
      note: 'For Mia and Leo',
      allocations: [{ invoiceId: family.leoInvoice.id, amount: '85.00' }],
    });
    await postAccountAction(manager, accountId, 'reverse-payment', {
      paymentId: payment.id,
      reason: 'Not for Mia',
    });
    return family;
  }

  it.each(['Receipt', 'Payment reversed'])(
    'has only one share in the email "%s" to a parent of one',
    async heading => {
      const { secondParent } = await recordAndReverseSharedPayment();

      const text = await getEmailText(secondParent, heading);

      expect(new Set(text.match(/€[\d,]+\.\d\d|Mia/g))).toEqual(new Set(['€85.00']));
    },
  );

  it('has the whole amount in one receipt to a parent of both', async () => {
    const { parent } = await recordAndReverseSharedPayment();

    expect(await listEmails(parent, 'Receipt')).toMatchObject([
      { text: expect.stringContaining('received €1,400.00') },
    ]);
  });
});
