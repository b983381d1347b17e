import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { listEmails, listNotificationKinds, postInvoiceAction } from '../support/billing.js';
import { runConcurrently } from '../support/concurrency.js';
import { listNotifications } from '../support/notifications.js';
import { fetchAllPages } from '../support/pagination.js';
import {
  listAccountInvoices,
  listAmounts,
  listDueDates,
  rejectInvoices,
  runBillingOn,
  setDate,
  updateAccount,
} from '../support/schedules.js';
import { factories, requestAs } from '../support/testServer.js';

/** February's rent is issued on 20 January, and March's on 17 February. */
const RENT = { amount: '1180.50', dueDay: 3 };

async function createTenancy(overrides = {}) {
  const { tenant, contract } = await factories.createTenantWithContract({
    startDate: '2026-10-01',
    endDate: '2028-09-30',
    ...overrides,
  });
  const manager = await factories.createManager({ section: contract.section });
  const path = `/contracts/${contract.id}`;
  return {
    tenant,
    manager,
    contract,
    path,
    accountId: tenant.billingAccountId,
    putRent: (changes?) =>
      requestAs(manager)
        .put(`${path}/rent`)
        .send({ ...RENT, ...changes }),
    listPeriods: async () =>
      (await fetchAllPages(tenant, `${path}/rent-periods`, { limit: 5 })).flat(),
    getStatus: async user => (await requestAs(user).get(`${path}/rent-status`).expect(200)).body,
  };
}

async function createIssuedRent() {
  const tenancy = await createTenancy();
  await tenancy.putRent();
  await runBillingOn('2027-01-20');
  const [invoice] = await listAccountInvoices(tenancy.accountId);
  return { ...tenancy, invoice };
}

describe('PUT /contracts/:id/rent', () => {
  it('shows the rent to the tenant, from next month by default', async () => {
    const { tenant, path, putRent } = await createTenancy();

    await putRent().expect(200);

    const { body } = await requestAs(tenant).get(path);
    expect(body.rent).toEqual({ ...RENT, firstMonth: '2027-02', changes: [] });
  });

  it('keeps the stored firstMonth when a later request omits it', async () => {
    const { putRent } = await createTenancy();
    await putRent({ dueDay: 28 });
    setDate('2027-02-02');

    expect((await putRent()).body.firstMonth).toBe('2027-02');
  });

  it.each([
    [{ amount: '0.00' }, 'amount', 'amount_not_positive'],
    [{ amount: '1180.5' }, 'amount', 'invalid'],
    [{ dueDay: 0 }, 'dueDay', 'too_small'],
    [{ dueDay: 32 }, 'dueDay', 'too_large'],
    [{ taxRate: '100' }, 'taxRate', 'invalid'],
    [{ firstMonth: '2027-13' }, 'firstMonth', 'invalid'],
    [{ firstMonth: '2028-10' }, 'firstMonth', 'month_outside_term'],
    [{ changes: [{ month: '2028-10', amount: '1.00' }] }, 'changes.0.month', 'month_outside_term'],
    [
      { changes: Array(2).fill({ month: '2027-07', amount: '1.00' }) },
      'changes.1.month',
      'month_repeated',
    ],
  ])('rejects %j at %s with %s', async (changes, path, code) => {
    const { putRent } = await createTenancy();

    const { body } = await putRent(changes).expect(422);

    expect(body.fieldErrors).toMatchObject({ [path]: { code } });
  });

  it('returns 409 for an old version of the contract', async () => {
    const { putRent } = await createTenancy();
    await putRent({ version: 1 }).expect(200);

    expect((await putRent({ version: 1 })).body.code).toBe('version_conflict');
  });

  it('emails the tenant a change with its month', async () => {
    const { tenant, putRent } = await createTenancy();
    await putRent();

    await putRent({ changes: [{ month: '2027-07', amount: '1225.00' }] });

    expect(await listEmails(tenant, 'Rent change')).toMatchObject([
      { text: expect.stringContaining('From July 2027: €1,225.00 a month') },
    ]);
  });

  it('does not notify the tenant of an unchanged rent', async () => {
    const { tenant, putRent } = await createTenancy();
    await putRent();

    await putRent();

    expect(await listNotificationKinds(tenant)).toEqual(['contract_rent_added']);
  });
});

describe('GET /contracts/:id/rent-periods', () => {
  it('prorates the first and the last month, and is not due before the start', async () => {
    const { putRent, listPeriods } = await createTenancy({
      startDate: '2027-03-20',
      endDate: '2027-05-10',
    });

    await putRent();

    expect(await listPeriods()).toEqual([
      { month: '2027-03', dueDate: '2027-03-20', amount: '456.97' },
      { month: '2027-04', dueDate: '2027-04-03', amount: '1180.50' },
      { month: '2027-05', dueDate: '2027-05-03', amount: '380.81' },
    ]);
  });

  it.each(['2027-02-28', '2027-03-31', '2027-04-30', '2028-02-29'])(
    'has %s for due day 31',
    async dueDate => {
      const { putRent, listPeriods } = await createTenancy();

      await putRent({ dueDay: 31 });

      expect(await listPeriods()).toContainEqual(expect.objectContaining({ dueDate }));
    },
  );

  it('applies each change from its month, in whatever order they are sent', async () => {
    const { putRent, listPeriods } = await createTenancy({ endDate: '2027-05-31' });

    await putRent({
      changes: [
        { month: '2027-05', amount: '1300.00' },
        { month: '2027-03', amount: '1200.00' },
      ],
    });

    expect((await listPeriods()).map(period => period.amount)).toEqual([
      '1180.50',
      '1200.00',
      '1200.00',
      '1300.00',
    ]);
  });

  it('keeps the values of an issued month after an edit', async () => {
    const { putRent, listPeriods } = await createIssuedRent();

    await putRent({ amount: '1300.00', dueDay: 10 });

    expect((await listPeriods())[0]).toEqual({
      month: '2027-02',
      dueDate: '2027-02-03',
      amount: '1180.50',
    });
  });
});

describe('a run', () => {
  it.each([
    [3, '2027-01-19', []],
    [3, '2027-01-20', ['2027-02-03']],
    [31, '2027-02-14', ['2027-02-28']],
    [31, '2027-03-16', ['2027-02-28']],
    [31, '2027-03-17', ['2027-02-28', '2027-03-31']],
  ])('with due day %i on %s has issued %j', async (dueDay, date, expectedDates) => {
    const { accountId, putRent } = await createTenancy();
    await putRent({ dueDay });

    await runBillingOn(date);

    expect(await listDueDates(accountId)).toEqual(expectedDates);
  });

  it('names the month, and includes the tax', async () => {
    const { accountId, putRent } = await createTenancy();
    await putRent({ amount: '3470.00', taxRate: '19' });

    await runBillingOn('2027-01-20');

    expect(await listAccountInvoices(accountId)).toMatchObject([
      { title: 'Rent, February 2027', taxes: [{ rate: '19', taxAmount: '554.03' }] },
    ]);
  });

  it('issues a month once when it runs concurrently', async () => {
    const { accountId, putRent } = await createTenancy();
    await putRent();

    await runConcurrently(4, () => runBillingOn('2027-01-20'));

    expect(await listAmounts(accountId)).toEqual(['1180.50']);
  });

  it('does not issue a month again after the rent is deleted and set again', async () => {
    const { manager, path, accountId, putRent } = await createIssuedRent();
    await requestAs(manager).delete(`${path}/rent`).expect(204);
    await putRent({ amount: '1300.00', dueDay: 10 });

    await runBillingOn('2027-01-31');

    expect(await listAmounts(accountId)).toEqual(['1180.50']);
  });

  it('does not issue a voided month again', async () => {
    const { manager, accountId, invoice } = await createIssuedRent();
    await postInvoiceAction(manager, invoice, 'void', { reason: 'Rent-free month' });

    await runBillingOn('2027-01-21');

    expect(await listAccountInvoices(accountId)).toMatchObject([{ status: 'void' }]);
  });

  it('issues nothing after the rent is deleted', async () => {
    const { manager, path, accountId, putRent } = await createTenancy();
    await putRent();
    await requestAs(manager).delete(`${path}/rent`);

    await runBillingOn('2027-01-20');

    expect(await listAmounts(accountId)).toEqual([]);
  });

  it("stops at the tenant's leaving date", async () => {
    const { accountId, putRent } = await createTenancy();
    await putRent();
    await updateAccount(accountId, { leavingOn: '2027-02-14' });

    await runBillingOn('2027-02-17');

    expect(await listAmounts(accountId)).toEqual(['590.25']);
  });

  it('is announced to the managers with its count and total', async () => {
    const first = await createTenancy({ section: 'office' });
    const second = await createTenancy({ section: 'office' });
    await Promise.all([first.putRent(), second.putRent()]);

    await runBillingOn('2027-01-19');

    expect(await listNotifications(first.manager)).toMatchObject([
      { kind: 'rent_run_upcoming', subject: 'Rent · 2 invoices · €2,361.00' },
    ]);
  });

  it('is reported to the managers when it fails', async () => {
    const { manager, accountId, putRent } = await createTenancy();
    await putRent();
    await rejectInvoices(accountId);

    await runBillingOn('2027-01-20');

    expect(await listNotificationKinds(manager)).toContain('rent_run_failed');
  });
});

describe('the next payment', () => {
  it('is the open invoice of an issued month', async () => {
    const { tenant, invoice, getStatus } = await createIssuedRent();

    expect((await getStatus(tenant)).nextPayment).toMatchObject({
      month: '2027-02',
      invoiceId: invoice.id,
    });
  });

  it('is the following month once that is paid', async () => {
    const { tenant, manager, invoice, getStatus } = await createIssuedRent();

    await postInvoiceAction(manager, invoice, 'record-payment', { method: 'cash' });

    expect((await getStatus(tenant)).nextPayment).toEqual({
      month: '2027-03',
      dueDate: '2027-03-03',
      amount: '1180.50',
      invoiceId: null,
    });
  });

  it("is not the invoice of the contract's former tenant", async () => {
    const { manager, path, contract, getStatus } = await createIssuedRent();
    const newTenant = await factories.createTenant();
    const { billingAccountId } = newTenant;

    await requestAs(manager)
      .put(path)
      .send({ ...contract, billingAccountId, version: undefined });

    expect((await getStatus(newTenant)).nextPayment.invoiceId).toBeNull();
  });
});

describe('an early end on 22 February, after March has been issued', () => {
  async function endEarly() {
    const tenancy = await createIssuedRent();
    await runBillingOn('2027-02-22');
    await requestAs(tenancy.manager).post(`${tenancy.path}/end`).expect(200);
    return tenancy;
  }

  it('stops the rent', async () => {
    const { accountId } = await endEarly();

    await runBillingOn('2027-03-31');

    expect(await listDueDates(accountId)).toEqual(['2027-02-03', '2027-03-03']);
  });

  it('offers to credit 7 of the 28 days of February, and all of March', async () => {
    const { manager, getStatus } = await endEarly();

    expect((await getStatus(manager)).overbilledMonths).toMatchObject([
      { month: '2027-02', amount: '295.12' },
      { month: '2027-03', amount: '1180.50' },
    ]);
  });

  it('no longer offers a month that has been credited', async () => {
    const { manager, invoice, getStatus } = await endEarly();
    const creditNote = { clientId: randomUUID(), amount: '295.12', reason: 'Ended early' };

    await postInvoiceAction(manager, invoice, 'credit-notes', creditNote).expect(201);

    expect((await getStatus(manager)).overbilledMonths).toMatchObject([{ month: '2027-03' }]);
  });

  it('offers the tenant nothing', async () => {
    const { tenant, getStatus } = await endEarly();

    expect((await getStatus(tenant)).overbilledMonths).toEqual([]);
  });
});

it('issues nothing for a contract that is ended before its first day', async () => {
  const { manager, path, accountId, putRent } = await createTenancy({ startDate: '2027-01-25' });
  await putRent({ firstMonth: '2027-01' });
  await requestAs(manager).post(`${path}/end`).expect(200);

  await runBillingOn('2027-01-31');

  expect(await listAmounts(accountId)).toEqual([]);
});
