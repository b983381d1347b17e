import { describe, expect, it, onTestFinished } from 'vitest';
import { createFamilyOfTwo, listNotificationKinds, postInvoiceAction } from '../support/billing.js';
import {
  allowPartPayments,
  createInvoicedAccount,
  getBalance,
  listEntries,
  postAccountAction,
  recordPayment,
  reversePayment,
} from '../support/ledger.js';
import { getInvoice, sendWebhook, startPayment } from '../support/payments.js';
import { db, factories } from '../support/testServer.js';

describe('a recorded payment', () => {
  it('pays the invoices that are due first', async () => {
    const {
      manager,
      accountId,
      invoice: first,
    } = await createInvoicedAccount('85.00', { dueInDays: 1 });
    const third = await factories.createInvoice({
      billingAccountId: accountId,
      amount: '96.00',
      dueInDays: 3,
    });
    const second = await factories.createInvoice({
      billingAccountId: accountId,
      amount: '625.25',
      dueInDays: 2,
    });

    await recordPayment(manager, accountId, '750.00').expect(201);

    expect(
      await Promise.all([first, second, third].map(invoice => getInvoice(manager, invoice))),
    ).toMatchObject([
      { status: 'paid', amountDue: '0.00' },
      { status: 'paid', amountDue: '0.00' },
      { status: 'unpaid', amountDue: '56.25' },
    ]);
  });

  it('leaves its surplus as credit', async () => {
    const { manager, accountId, invoice } = await createInvoicedAccount('85.00');

    await postInvoiceAction(manager, invoice, 'record-payment', {
      method: 'cash',
      amount: '100.00',
    }).expect(204);

    expect(await getBalance(manager, accountId)).toEqual({
      balance: '-15.00',
      amountDue: '0.00',
      creditAmount: '15.00',
      refundDueAmount: '0.00',
    });
  });

  it('pays a later invoice from that credit', async () => {
    const { manager, accountId } = await createInvoicedAccount('85.00');
    await recordPayment(manager, accountId, '100.00').expect(201);

    const invoice = await factories.createInvoice({ billingAccountId: accountId, amount: '40.00' });

    expect(invoice.amountDue).toBe('25.00');
  });

  it('is recorded once for a repeated clientId', async () => {
    const { manager, accountId } = await createInvoicedAccount('85.00');

    await Promise.all(
      [1, 2].map(() =>
        recordPayment(manager, accountId, '50.00', { clientId: 'first' }).expect(201),
      ),
    );

    expect((await getBalance(manager, accountId)).amountDue).toBe('35.00');
  });

  it.each(['0.00', '-5.00', '10000000000.00', '5.001'])('rejects the amount %s', async amount => {
    const { manager, accountId } = await createInvoicedAccount('85.00');

    const response = await recordPayment(manager, accountId, amount).expect(422);

    expect(Object.keys(response.body.fieldErrors)).toEqual(['amount']);
  });

  it("cancels the invoice's open checkout", async () => {
    const { manager, parent, accountId, invoice } = await createInvoicedAccount('85.00', {
      status: 'pending',
    });

    await recordPayment(manager, accountId, '50.00').expect(201);

    expect(await getInvoice(parent, invoice)).toMatchObject({
      status: 'unpaid',
      amountDue: '35.00',
    });
  });

  it('takes effect on the first day after a closed month', async () => {
    const { manager, accountId } = await createInvoicedAccount('85.00');
    await db
      .insertInto('closedMonths')
      .values({ section: 'school', month: '2026-12-01' })
      .execute();
    onTestFinished(() => db.deleteFrom('closedMonths').execute());

    await recordPayment(manager, accountId, '85.00', { paidOn: '2026-12-20' }).expect(201);

    expect(await listEntries(manager, accountId)).toMatchObject([
      { kind: 'invoice' },
      { kind: 'payment', effectiveOn: '2027-01-01' },
    ]);
  });

  it('is reversed on its own date', async () => {
    const { manager, accountId } = await createInvoicedAccount('85.00');
    const { body: payment } = await recordPayment(manager, accountId, '85.00', {
      paidOn: '2027-01-04',
    });

    await reversePayment(manager, accountId, payment.id).expect(204);

    expect(await listEntries(manager, accountId, { to: '2027-01-04' })).toMatchObject([
      { kind: 'payment_reversal', amount: '85.00' },
      { kind: 'payment', amount: '-85.00', isReversed: true },
    ]);
  });
});

describe('a payment for siblings', () => {
  async function recordFamilyPayment() {
    const family = await createFamilyOfTwo();
    const manager = await factories.createManager();
    const { body: payment } = await recordPayment(
      manager,
      family.miaInvoice.billingAccountId,
      '1400.00',
      {
        note: 'For Mia and Leo',
        allocations: [{ invoiceId: family.leoInvoice.id, amount: '85.00' }],
      },
    ).expect(201);
    return { ...family, manager, payment };
  }

  it('leaves the remainder on the account in the URL', async () => {
    const { manager, miaInvoice } = await recordFamilyPayment();

    expect((await getBalance(manager, miaInvoice.billingAccountId)).creditAmount).toBe('64.50');
  });

  it("shows a parent of one child only that child's share, without the note", async () => {
    const { secondParent, leoInvoice } = await recordFamilyPayment();

    const [entry] = await listEntries(secondParent, leoInvoice.billingAccountId);

    expect(entry).toMatchObject({ kind: 'payment', amount: '-85.00', note: null });
  });

  it('reopens both accounts when it is reversed', async () => {
    const { manager, invoices, leoInvoice, payment } = await recordFamilyPayment();

    await reversePayment(manager, leoInvoice.billingAccountId, payment.id).expect(204);

    expect(await Promise.all(invoices.map(invoice => getInvoice(manager, invoice)))).toMatchObject([
      { amountDue: '1250.50' },
      { amountDue: '85.00' },
    ]);
  });

  it("rejects another family's invoice", async () => {
    const { manager, accountId } = await createInvoicedAccount('85.00');
    const { invoice } = await factories.createParentWithInvoice();

    const response = await recordPayment(manager, accountId, '85.00', {
      allocations: [{ invoiceId: invoice.id, amount: '85.00' }],
    }).expect(422);

    expect(Object.keys(response.body.fieldErrors)).toEqual(['allocations.0.invoiceId']);
  });
});

describe('an online part payment', () => {
  it('is rejected unless the account allows it', async () => {
    const { parent, invoice } = await createInvoicedAccount('1250.50');

    const response = await postInvoiceAction(parent, invoice, 'pay', { amount: '625.25' }).expect(
      422,
    );

    expect(response.body.fieldErrors.amount.code).toBe('part_payment_not_allowed');
  });

  it('is rejected above the amount due', async () => {
    const { parent, accountId, invoice } = await createInvoicedAccount('1250.50');
    await allowPartPayments(accountId);

    const response = await postInvoiceAction(parent, invoice, 'pay', { amount: '1250.51' }).expect(
      422,
    );

    expect(response.body.fieldErrors.amount.code).toBe('exceeds_amount_due');
  });

  it("leaves the rest for the other parent's checkout", async () => {
    const { parent, accountId, invoice } = await createInvoicedAccount('1250.50');
    await allowPartPayments(accountId);
    await sendWebhook(await startPayment(parent, invoice, { amount: '625.25' }), 'succeeded');

    const checkout = await startPayment(
      await factories.createParent({ billingAccountId: accountId }),
      invoice,
    );
    await sendWebhook(checkout, 'succeeded');

    expect(checkout.amount).toBe('625.25');
    expect((await getInvoice(parent, invoice)).status).toBe('paid');
  });
});

describe('a checkout that succeeds after a cash payment', () => {
  async function payInCashAndOnline(cashAmount) {
    const records = await createInvoicedAccount('85.00');
    const checkout = await startPayment(records.parent, records.invoice);
    const { body: cashPayment } = await recordPayment(
      records.manager,
      records.accountId,
      cashAmount,
    );
    await sendWebhook(checkout, 'succeeded').expect(204);
    return { ...records, cashPayment };
  }

  it('leaves its surplus as refund due', async () => {
    const { manager, accountId } = await payInCashAndOnline('50.00');

    expect(await getBalance(manager, accountId)).toMatchObject({
      amountDue: '0.00',
      refundDueAmount: '50.00',
    });
  });

  it('notifies the payer and the managers', async () => {
    const { parent, manager } = await payInCashAndOnline('50.00');

    expect(await listNotificationKinds(parent)).toContain('invoice_overpaid');
    expect(await listNotificationKinds(manager)).toContain('invoice_refund_due');
  });

  it('does not pay another invoice with the refund due', async () => {
    const { accountId } = await payInCashAndOnline('50.00');

    const invoice = await factories.createInvoice({ billingAccountId: accountId, amount: '40.00' });

    expect(invoice.amountDue).toBe('40.00');
  });

  it('pays another invoice once the refund due is kept as credit', async () => {
    const { manager, accountId } = await payInCashAndOnline('50.00');
    await factories.createInvoice({ billingAccountId: accountId, amount: '40.00' });

    await postAccountAction(manager, accountId, 'keep-as-credit').expect(204);

    expect(await getBalance(manager, accountId)).toMatchObject({
      amountDue: '0.00',
      creditAmount: '10.00',
    });
  });

  it('pays the invoice when the cash payment is reversed', async () => {
    const { manager, accountId, cashPayment } = await payInCashAndOnline('85.00');

    await reversePayment(manager, accountId, cashPayment.id).expect(204);

    expect(await getBalance(manager, accountId)).toMatchObject({
      amountDue: '0.00',
      refundDueAmount: '0.00',
    });
  });
});

it('keeps an online payment reversed when its success webhook repeats', async () => {
  const { manager, parent, accountId, invoice } = await createInvoicedAccount('85.00');
  const checkout = await startPayment(parent, invoice);
  await sendWebhook(checkout, 'succeeded');
  await reversePayment(manager, accountId, checkout.paymentId).expect(204);

  await sendWebhook(checkout, 'succeeded').expect(204);

  expect(await getInvoice(parent, invoice)).toMatchObject({ status: 'unpaid', amountDue: '85.00' });
});

it.each(['accountEntries', 'allocations'])('rejects a change to %s in PostgreSQL', async table => {
  await expect(db.updateTable(table).set({ amount: '1.00' }).execute()).rejects.toThrow(
    'append-only',
  );
});
