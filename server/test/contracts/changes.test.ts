import { describe, expect, it } from 'vitest';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { archiveAccount } from '../support/memberships.js';
import { deliverQueuedEmails, listNotifications } from '../support/notifications.js';
import { capturePushMessage } from '../support/push.js';
import { factories, messageLog, requestAs } from '../support/testServer.js';

async function createTenancy(overrides?) {
  const { tenant, contract } = await factories.createTenantWithContract(overrides);
  const manager = await factories.createManager({ section: 'apartment' });
  const path = `/contracts/${contract.id}`;
  return {
    tenant,
    path,
    putContract: changes =>
      requestAs(manager)
        .put(path)
        .send({ ...contract, ...changes }),
    postAction: action => requestAs(manager).post(`${path}/${action}`),
  };
}

describe('PUT /contracts/:id with a version', () => {
  it('returns 409 for an old version', async () => {
    const { putContract } = await createTenancy();
    await putContract({ endDate: '2029-12-31', version: 1 }).expect(200);

    const { body } = await putContract({ version: 1 });

    expect(body).toMatchObject({ status: 409, code: 'version_conflict' });
  });

  it('does not return the PDF to the tenant that another manager replaced', async () => {
    const { tenant, path, putContract } = await createTenancy();
    const { billingAccountId } = await factories.createTenant();
    await putContract({ billingAccountId, version: 1 }).expect(200);

    await putContract({ endDate: '2029-12-31', version: 1 });

    expect((await requestAs(tenant).get(`${path}/pdf`)).status).toBe(404);
  });

  it('accepts one of concurrent requests', async () => {
    const { putContract } = await createTenancy();

    const responses = await runConcurrently(4, () => putContract({ version: 1 }));

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 3 });
  });
});

describe('the tenant', () => {
  it.each([
    ['startDate', '2026-01-01'],
    ['endDate', '2029-12-31'],
  ])('is notified of a new %s', async (name, date) => {
    const { tenant, putContract } = await createTenancy();

    await putContract({ [name]: date });

    expect(await listNotifications(tenant)).toMatchObject([{ kind: 'contract_dates_changed' }]);
  });

  it('is not notified of a corrected number', async () => {
    const { tenant, putContract } = await createTenancy();

    await putContract({ number: 'TA-2027-9' }).expect(200);

    expect(await listNotifications(tenant)).toEqual([]);
  });

  it.each([
    ['end', null, 'contract_ended'],
    ['reopen', '2027-01-05', 'contract_reopened'],
  ])('is notified of action "%s"', async (action, terminationDate, expectedKind) => {
    const { tenant, postAction } = await createTenancy({ terminationDate });

    await postAction(action);

    expect(await listNotifications(tenant)).toMatchObject([{ kind: expectedKind }]);
  });

  it('is emailed the day of an early end', async () => {
    const { tenant, postAction } = await createTenancy();

    await postAction('end');
    await deliverQueuedEmails();

    expect(messageLog.listMessages(tenant.email)[0].text).toContain(
      'Ended early on 8 January 2027',
    );
  });
});

it('publishes a change to the staff of the section', async () => {
  const { postAction } = await createTenancy();
  const staff = await factories.createMember({ section: 'apartment', role: 'staff' });

  const message = await capturePushMessage(staff, () => postAction('end'));

  expect(message.topics).toEqual(['contracts']);
});

it('returns 409 when a contract is reopened after its last day', async () => {
  const { postAction } = await createTenancy({
    terminationDate: '2027-01-05',
    endDate: '2027-01-07',
  });

  const { body } = await postAction('reopen');

  expect(body).toMatchObject({ status: 409, code: 'contract_expired' });
});

it('returns 409 for an edit that gives a contract to an archived account', async () => {
  const { putContract } = await createTenancy();
  const leaver = await factories.createTenant();
  await archiveAccount(leaver);

  const { body } = await putContract({ billingAccountId: leaver.billingAccountId });

  expect(body).toMatchObject({ status: 409, code: 'account_archived' });
});

it("accepts an edit of an archived account's contract", async () => {
  const { tenant, putContract } = await createTenancy();
  await archiveAccount(tenant);

  const response = await putContract({ endDate: '2029-12-31' });

  expect(response.status).toBe(200);
});
