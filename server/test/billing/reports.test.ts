import { beforeEach, describe, expect, it } from 'vitest';
import { createInvoiceBatch, exportRows } from '../support/billing.js';
import { deleteBillingData } from '../support/ledger.js';
import { fetchAllPages } from '../support/pagination.js';
import { clock, db, factories, requestAs } from '../support/testServer.js';

// A report covers a whole section, so each test starts without invoices.
beforeEach(deleteBillingData);

/** Creates one invoice in each state, with that state as its title, and returns a manager. */
async function createInvoiceInEachState() {
  const { billingAccountId } = await factories.createParent();
  const createInvoice = (title, amount, overrides) =>
    factories.createInvoice({ billingAccountId, title, amount, ...overrides });
  await createInvoice('overdue', '1.01', { dueInDays: -1 });
  await createInvoice('unpaid', '2.02', { dueInDays: 0 });
  await createInvoice('failed', '4.04', { status: 'failed' });
  await createInvoice('paid', '8.08', { status: 'paid' });
  clock.advanceTime(1000);
  await createInvoice('refund', '16.16', { status: 'refund_due' });
  clock.advanceTime(1000);
  await createInvoice('void', '32.32', { status: 'void' });
  const tenant = await factories.createTenant();
  await factories.createInvoice({
    billingAccountId: tenant.billingAccountId,
    section: 'apartment',
  });
  return factories.createManager();
}

async function getTotals(manager, month?) {
  const { body } = await requestAs(manager)
    .get('/billing/totals')
    .query({ section: 'school', month })
    .expect(200);
  return body;
}

async function listTitles(manager, query) {
  const pages = await fetchAllPages(manager, '/billing/invoices', {
    section: 'school',
    limit: 2,
    ...query,
  });
  return pages.flat().map(invoice => invoice.title);
}

describe('GET /billing/totals', () => {
  it('adds up what the section has invoiced, has received and is owed', async () => {
    const manager = await createInvoiceInEachState();

    expect(await getTotals(manager)).toEqual({
      invoicedAmount: '63.63',
      creditedAmount: '32.32',
      collectedAmount: '40.40',
      unpaidAmount: '6.06',
      unpaidCount: 2,
      overdueAmount: '1.01',
      overdueCount: 1,
      refundDueCount: 1,
    });
  });

  it.each([
    ['2027-01-31T23:59:59+01:00', '1250.50'],
    ['2027-02-01T00:00:00+01:00', '0.00'],
  ])('counts a payment at %s as %s in January', async (time, expectedAmount) => {
    clock.setTime(time);
    await factories.createParentWithInvoice({ status: 'recorded' });

    const totals = await getTotals(await factories.createManager(), '2027-01');

    expect(totals.collectedAmount).toBe(expectedAmount);
  });

  it.each([
    ['2026-12', 0],
    ['2027-01', 1],
    ['2027-02', 1],
  ])('in %s, counts an open invoice from January %i times', async (month, expectedCount) => {
    await factories.createParentWithInvoice();

    expect((await getTotals(await factories.createManager(), month)).unpaidCount).toBe(
      expectedCount,
    );
  });
});

describe('GET /billing/invoices', () => {
  it.each([
    [undefined, ['overdue', 'unpaid', 'failed', 'void', 'refund', 'paid']],
    ['overdue', ['overdue']],
    ['unpaid', ['unpaid', 'failed']],
    ['paid', ['refund', 'paid']],
    ['refund_due', ['refund']],
    ['void', ['void']],
  ])('pages through status %s', async (status, expectedTitles) => {
    const manager = await createInvoiceInEachState();

    expect(await listTitles(manager, { status, month: '2027-01' })).toEqual(expectedTitles);
  });

  it.each([
    ['haddad', ['Second']],
    ['sch-2027-0002', ['Second']],
    ['2027-2', ['Second']],
    ['0002', ['Second']],
    ['SCH-2026-0002', []],
    ['%', []],
    ['％', []],
  ])('searches for "%s"', async (search, expectedTitles) => {
    await factories.createParentWithInvoice({ title: 'First' });
    const account = await factories.createBillingAccount({ name: 'Omar Haddad' });
    await factories.createInvoice({ billingAccountId: account.id, title: 'Second' });

    expect(await listTitles(await factories.createManager(), { search })).toEqual(expectedTitles);
  });

  it('searches by class', async () => {
    await factories.createParentWithInvoice();
    const { id: classId } = await factories.createClass({ name: '7C' });
    const account = await factories.createBillingAccount({ classId });
    await factories.createInvoice({ billingAccountId: account.id, title: 'Lab kit' });

    expect(await listTitles(await factories.createManager(), { search: '7c' })).toEqual([
      'Lab kit',
    ]);
  });
});

describe('GET /billing/export', () => {
  it('splits each amount into collected, outstanding and refund due', async () => {
    const rows = await exportRows(await createInvoiceInEachState());

    expect(
      rows.map(row => [row.Status, row.Collected, row.Outstanding, row['Refund due']]),
    ).toEqual([
      ['overdue', '0.00', '1.01', '0.00'],
      ['unpaid', '0.00', '2.02', '0.00'],
      ['failed', '0.00', '4.04', '0.00'],
      ['paid', '8.08', '0.00', '0.00'],
      ['paid', '16.16', '0.00', '16.16'],
      ['void', '0.00', '0.00', '0.00'],
    ]);
  });

  it('applies the filters of the list', async () => {
    const rows = await exportRows(await createInvoiceInEachState(), {
      status: 'unpaid',
      month: '2027-01',
    });

    expect(rows.map(row => row.Title)).toEqual(['unpaid', 'failed']);
  });

  it('has every invoice once, in number order, across batches', async () => {
    await db
      .insertInto('invoiceCounters')
      .values({ section: 'school', year: 2027, lastNumber: 9000 })
      .execute();
    await createInvoiceBatch((await factories.createBillingAccount()).id, 2001);

    const rows = await exportRows(await factories.createManager());

    expect(rows.map(row => row.Number)).toEqual(
      Array.from({ length: 2001 }, (_, index) => `SCH-2027-${9001 + index}`),
    );
  });

  it.each([
    ['=SUM(A1:A9)', "'=SUM(A1:A9)"],
    ['<b>Ana</b>', '<b>Ana</b>'],
    ['Ярослава "Яся", Їжак', 'Ярослава "Яся", Їжак'],
  ])('writes the name %s as text', async (name, expectedCell) => {
    const account = await factories.createBillingAccount({ name });
    await factories.createInvoice({ billingAccountId: account.id });

    expect(await exportRows(await factories.createManager())).toMatchObject([
      { Student: expectedCell },
    ]);
  });
});

describe.each(['totals', 'invoices', 'export'])('GET /billing/%s', resource => {
  it.each([
    ['staff', 'school'],
    ['manager', 'office'],
  ])('returns 403 to role %s of section %s', async (role, section) => {
    const user = await factories.createMember({ role, section });

    expect((await requestAs(user).get(`/billing/${resource}?section=school`)).status).toBe(403);
  });

  it.each(['2027-13', '0000-01'])('returns 422 for month %s', async month => {
    const response = await requestAs(await factories.createManager())
      .get(`/billing/${resource}`)
      .query({ section: 'school', month });

    expect(response.status).toBe(422);
  });
});
