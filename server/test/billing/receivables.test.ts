import { describe, expect, it } from 'vitest';
import { createFamilyOfTwo, createInvoiceBatch } from '../support/billing.js';
import { createInvoicedAccount, recordPayment, recordRefund } from '../support/ledger.js';
import { fetchAllPages } from '../support/pagination.js';
import { getInvoice } from '../support/payments.js';
import { capturePushMessage } from '../support/push.js';
import { factories, requestAs } from '../support/testServer.js';

describe('GET /billing-accounts/:id/receivables', () => {
  it("returns what is still due on the account's and its sibling's invoices", async () => {
    const { parent, miaInvoice, leoInvoice } = await createFamilyOfTwo();
    const manager = await factories.createManager();
    await recordPayment(manager, parent.billingAccountId, '625.25');

    const response = await requestAs(manager).get(
      `/billing-accounts/${parent.billingAccountId}/receivables`,
    );

    expect(response.body).toMatchObject({
      siblings: [{ id: leoInvoice.billingAccountId }],
      invoices: [
        { id: miaInvoice.id, amountDue: '625.25' },
        { id: leoInvoice.id, amountDue: '85.00' },
      ],
    });
  });
});

describe('GET /billing-accounts/:id/payments/:paymentId', () => {
  it("returns each sibling's share", async () => {
    const { parent, leoInvoice } = await createFamilyOfTwo();
    const manager = await factories.createManager();
    const allocations = [{ invoiceId: leoInvoice.id, amount: '85.00' }];
    const { body: payment } = await recordPayment(manager, parent.billingAccountId, '100.00', {
      allocations,
    });

    const response = await requestAs(manager).get(
      `/billing-accounts/${parent.billingAccountId}/payments/${payment.id}`,
    );

    expect(response.body.shares).toMatchObject([
      { billingAccountId: leoInvoice.billingAccountId, amount: '85.00' },
      { billingAccountId: parent.billingAccountId, amount: '15.00' },
    ]);
  });
});

it.each([
  ['payments', recordPayment],
  ['refunds', recordRefund],
])('returns 404 for one of the %s of another account', async (resource, createRecord) => {
  const { manager, accountId } = await createInvoicedAccount('85.00');
  await recordPayment(manager, accountId, '100.00');
  const { body: record } = await createRecord(manager, accountId, '5.00').expect(201);
  const otherAccount = await factories.createBillingAccount();

  const response = await requestAs(manager).get(
    `/billing-accounts/${otherAccount.id}/${resource}/${record.id}`,
  );

  expect(response.status).toBe(404);
});

describe('PUT /billing-accounts/:id/payment-settings', () => {
  function allowPartPayments(manager, accountId) {
    return requestAs(manager)
      .put(`/billing-accounts/${accountId}/payment-settings`)
      .send({ allowsPartPayments: true });
  }

  it("allows part payments of the account's invoices", async () => {
    const { manager, parent, invoice, accountId } = await createInvoicedAccount('85.00');

    await allowPartPayments(manager, accountId);

    expect((await getInvoice(parent, invoice)).allowsPartPayments).toBe(true);
  });

  it("publishes the change to the account's members", async () => {
    const { manager, parent, accountId } = await createInvoicedAccount('85.00');

    const message = await capturePushMessage(parent, () => allowPartPayments(manager, accountId));

    expect(message.topics).toEqual(['invoices']);
  });
});

describe('GET /billing/invoices with billingAccountId', () => {
  async function createLessons() {
    const { id: accountId } = await factories.createBillingAccount();
    await createInvoiceBatch(accountId, 5);
    return { accountId, manager: await factories.createManager() };
  }

  async function listTitles(manager, billingAccountId) {
    const pages = await fetchAllPages(manager, '/billing/invoices', {
      section: 'school',
      billingAccountId,
      limit: 2,
    });
    return pages.flat().map(invoice => invoice.title);
  }

  it('returns open invoices with one due date by number', async () => {
    const { manager, accountId } = await createLessons();

    expect(await listTitles(manager, accountId)).toEqual([
      'Lesson 1',
      'Lesson 2',
      'Lesson 3',
      'Lesson 4',
      'Lesson 5',
    ]);
  });

  it('returns invoices that were paid together by descending number', async () => {
    const { manager, accountId } = await createLessons();

    await recordPayment(manager, accountId, '0.50');

    expect(await listTitles(manager, accountId)).toEqual([
      'Lesson 5',
      'Lesson 4',
      'Lesson 3',
      'Lesson 2',
      'Lesson 1',
    ]);
  });
});
