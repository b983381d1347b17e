import { describe, expect, it } from 'vitest';
import { fetchAllPages } from '../support/pagination.js';
import { clock, db, factories, requestAs, services } from '../support/testServer.js';

async function createParentWithEveryStatus() {
  const parent = await factories.createParent();
  const { billingAccountId } = parent;
  await factories.createInvoice({ billingAccountId, title: 'paid', status: 'paid' });
  clock.advanceTime(1);
  await factories.createInvoice({ billingAccountId, title: 'void', status: 'void' });
  await factories.createInvoice({
    billingAccountId,
    title: 'pending',
    status: 'pending',
    dueInDays: 5,
    amount: '0.10',
  });
  await factories.createInvoice({
    billingAccountId,
    title: 'due today',
    dueInDays: 0,
    amount: '0.20',
  });
  await factories.createInvoice({
    billingAccountId,
    title: 'overdue',
    dueInDays: -1,
    amount: '85.00',
  });
  await factories.createInvoice({
    billingAccountId,
    title: 'failed',
    status: 'failed',
    dueInDays: -2,
    amount: '19.99',
  });
  return parent;
}

async function listTitles(user, query = {}) {
  const pages = await fetchAllPages(user, '/invoices', query);
  return pages.flat().map(invoice => invoice.title);
}

describe('GET /invoices', () => {
  it.each([1, 4, 5, 20])(
    'lists open invoices by due date, then closed ones newest first, in pages of %i',
    async limit => {
      const parent = await createParentWithEveryStatus();

      expect(await listTitles(parent, { limit })).toEqual([
        'failed',
        'overdue',
        'due today',
        'pending',
        'void',
        'paid',
      ]);
    },
  );

  it.each([
    ['unpaid', ['due today', 'pending']],
    ['overdue', ['failed', 'overdue']],
    ['paid', ['paid']],
  ])('filters by status %s', async (status, expectedTitles) => {
    const parent = await createParentWithEveryStatus();

    expect(await listTitles(parent, { status })).toEqual(expectedTitles);
  });

  it('pages 45 invoices with one due date without repeating any', async () => {
    const parent = await factories.createParent();
    const draft = {
      billingAccountId: parent.billingAccountId,
      title: 'Lunch',
      dueDate: '2027-02-01',
      lines: [{ title: 'Lunch', qty: 1, price: '4.30' }],
    };
    const batch = { section: 'school', issuerId: null, drafts: Array(45).fill(draft) };
    const invoiceIds = await db
      .transaction()
      .execute(transaction => services.invoiceCreationService.createInvoices(transaction, batch));

    const pages = await fetchAllPages(parent, '/invoices');

    expect(pages.map(page => page.length)).toEqual([20, 20, 5]);
    expect(pages.flat().map(invoice => invoice.id)).toEqual(invoiceIds.sort());
  });

  it("lists each child's invoice once for a parent of two", async () => {
    const { parent } = await factories.createParentWithInvoice({ title: 'Mia', dueInDays: 1 });
    const leo = await factories.addChild({ parentId: parent.id });
    await factories.createInvoice({ billingAccountId: leo.id, title: 'Leo', dueInDays: 2 });
    await factories.createParent({ billingAccountId: parent.billingAccountId });

    expect(await listTitles(parent)).toEqual(['Mia', 'Leo']);
  });

  it('filters by child', async () => {
    const { parent } = await factories.createParentWithInvoice({ title: 'Mia' });
    const leo = await factories.addChild({ parentId: parent.id });
    await factories.createInvoice({ billingAccountId: leo.id, title: 'Leo' });

    expect(await listTitles(parent, { billingAccountId: leo.id })).toEqual(['Leo']);
  });

  it('filters by section', async () => {
    const { parent } = await factories.createParentWithInvoice();

    expect(await listTitles(parent, { section: 'apartment' })).toEqual([]);
  });

  it("returns nothing for another family's billing account", async () => {
    const { invoice } = await factories.createParentWithInvoice();
    const otherParent = await factories.createParent();

    expect(await listTitles(otherParent, { billingAccountId: invoice.billingAccountId })).toEqual(
      [],
    );
  });

  it.each([
    ['cursor', 'not-a-cursor'],
    [
      'cursor',
      Buffer.from(
        '{"group":"open","dueDate":"0000-01-01","id":"00000000-0000-4000-8000-000000000000"}',
      ).toString('base64url'),
    ],
    ['limit', '101'],
    ['limit', '0'],
    ['status', 'late'],
    ['billingAccountId', '7'],
  ])('returns 422 for %s=%s', async (name, value) => {
    const parent = await factories.createParent();

    const response = await requestAs(parent)
      .get('/invoices')
      .query({ [name]: value });

    expect(response.status).toBe(422);
    expect(response.body.fieldErrors).toHaveProperty(name);
  });
});

describe('invoice totals', () => {
  const expectedTotals = {
    outstandingAmount: '105.29',
    outstandingCount: 4,
    overdueAmount: '104.99',
    overdueCount: 2,
    dueSoonAmount: '105.29',
    dueSoonCount: 4,
    dueLaterAmount: '0.00',
    dueLaterCount: 0,
    pendingCount: 1,
    nextDueDate: '2027-01-08',
  };

  it('sums the open invoices in GET /invoices/totals', async () => {
    const parent = await createParentWithEveryStatus();

    const response = await requestAs(parent).get('/invoices/totals');

    expect(response.body).toEqual(expectedTotals);
  });

  it('includes the totals in GET /home', async () => {
    const parent = await createParentWithEveryStatus();

    const response = await requestAs(parent).get('/home');

    expect(response.body.invoiceTotals).toEqual(expectedTotals);
  });

  it('separates the invoices that are due in more than 30 days', async () => {
    const { parent } = await factories.createParentWithInvoice({ amount: '85.00', dueInDays: 30 });
    const { billingAccountId } = parent;
    await factories.createInvoice({ billingAccountId, amount: '96.00', dueInDays: 31 });

    const response = await requestAs(parent).get('/invoices/totals');

    expect(response.body).toMatchObject({
      outstandingAmount: '181.00',
      dueSoonAmount: '85.00',
      dueSoonCount: 1,
      dueLaterAmount: '96.00',
      dueLaterCount: 1,
    });
  });

  it('returns 0.00 for a user without memberships', async () => {
    const user = await factories.createUser();

    const response = await requestAs(user).get('/invoices/totals');

    expect(response.body).toMatchObject({ outstandingAmount: '0.00', nextDueDate: null });
  });
});
