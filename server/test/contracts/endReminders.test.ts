import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { listNotificationKinds } from '../support/billing.js';
import { runConcurrently } from '../support/concurrency.js';
import { listNotifications } from '../support/notifications.js';
import { setDate, updateAccount } from '../support/schedules.js';
import { db, factories, requestAs, runJob } from '../support/testServer.js';

function sendRemindersOn(date) {
  setDate(date);
  return runJob('send_contract_reminders');
}

function createManager() {
  return factories.createManager({ section: 'apartment' });
}

// A manager hears of every contract of the section.
beforeEach(() => db.deleteFrom('contracts').execute());

describe('a contract that ends on 31 March', () => {
  const endDate = '2027-03-31';

  it.each([
    ['2027-01-29', []],
    ['2027-01-30', ['contract_ending']],
    ['2027-02-03', ['contract_ending']],
  ])('on %s gives its tenant the notifications %j', async (date, expectedKinds) => {
    const { tenant } = await factories.createTenantWithContract({ endDate });

    await runConcurrently(2, () => sendRemindersOn(date));

    expect(await listNotificationKinds(tenant)).toEqual(expectedKinds);
  });

  it('reminds the managers', async () => {
    const manager = await createManager();
    const { contract } = await factories.createTenantWithContract({ endDate });

    await sendRemindersOn('2027-01-30');

    expect(await listNotifications(manager)).toMatchObject([
      { kind: 'contract_ending', refId: contract.id },
    ]);
  });

  it('shares one reminder for the managers with another contract', async () => {
    const manager = await createManager();
    await runConcurrently(2, () => factories.createTenantWithContract({ endDate }));

    await sendRemindersOn('2027-01-30');

    expect(await listNotifications(manager)).toMatchObject([
      { kind: 'contracts_ending', subject: '2 contracts' },
    ]);
  });

  it('reminds again before the end of an extension', async () => {
    const { tenant, contract } = await factories.createTenantWithContract({ endDate });
    await sendRemindersOn('2027-01-30');
    await db
      .updateTable('contracts')
      .set({ endDate: '2027-04-30' })
      .where('id', '=', contract.id)
      .execute();

    await sendRemindersOn('2027-03-01');

    expect(await listNotificationKinds(tenant)).toEqual(['contract_ending', 'contract_ending']);
  });

  it('is listed by endsBy, without one that ends a day later', async () => {
    const { contract } = await factories.createTenantWithContract({ endDate });
    await factories.createTenantWithContract({ endDate: '2027-04-01' });

    const { body } = await requestAs(await createManager())
      .get('/contracts')
      .query({ scope: 'section', section: 'apartment', status: 'active', endsBy: endDate });

    expect(body.items).toMatchObject([{ id: contract.id }]);
  });
});

describe('a contract that ended yesterday', () => {
  const endDate = '2027-01-07';

  it("is reported to the managers when it was the account's last", async () => {
    const manager = await createManager();
    await factories.createTenantWithContract({ endDate });

    await sendRemindersOn('2027-01-08');

    expect(await listNotificationKinds(manager)).toEqual(['last_contract_ended']);
  });

  it('is not reported when the account has a later contract', async () => {
    const manager = await createManager();
    const { tenant } = await factories.createTenantWithContract({ endDate });
    await factories.createContract({ billingAccountId: tenant.billingAccountId });

    await sendRemindersOn('2027-01-08');

    expect(await listNotificationKinds(manager)).toEqual([]);
  });
});

it('returns 409 for a new contract with an archived account', async () => {
  const manager = await createManager();
  const { billingAccountId } = await factories.createTenant();
  await updateAccount(billingAccountId, { leavingOn: '2026-12-31', isArchived: true });
  const upload = await factories.createPdfUpload({ userId: manager.id });

  const { body } = await requestAs(manager).post('/contracts').send({
    clientId: randomUUID(),
    section: 'apartment',
    billingAccountId,
    number: randomUUID(),
    startDate: '2027-02-01',
    endDate: '2028-01-31',
    pdfUrl: upload.url,
  });

  expect(body).toMatchObject({ status: 409, code: 'account_archived' });
});
