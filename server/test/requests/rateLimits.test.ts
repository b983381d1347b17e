import { afterEach, describe, expect, it } from 'vitest';
import { postRequestAction, putPosition, submitRequest, verifyPass } from '../support/requests.js';
import { db, factories } from '../support/testServer.js';

async function setUsage(key, requestCount) {
  const counter = { key, points: requestCount, expire: Date.now() + 3_600_000 };
  await db.insertInto('rateLimits').values(counter).execute();
}

afterEach(() => db.deleteFrom('rateLimits').execute());

describe.each([
  { position: 'one below', offset: -1, isLimited: false },
  { position: 'at', offset: 0, isLimited: true },
])('with usage $position the limit', ({ offset, isLimited }) => {
  const expectedResponse = isLimited ? { status: 429 } : { ok: true };

  it('counts 120 requests per user', async () => {
    const author = await factories.createTenant();
    await setUsage(`requestsPerUser:${author.id}`, 120 + offset);

    expect(await submitRequest({ author })).toMatchObject(expectedResponse);
  });

  it('counts 120 guest reports per IP address', async () => {
    const author = await factories.createGuest();
    await setUsage('guestReportsPerIp:127.0.0.1', 120 + offset);

    expect(await submitRequest({ author, type: 'city_problem' })).toMatchObject(expectedResponse);
  });

  it('counts 2,000 actions per user', async () => {
    const { executor, request } = await factories.createJob();
    await setUsage(`requestActionsPerUser:${executor.id}`, 2000 + offset);

    expect(await postRequestAction(executor, request, 'start')).toMatchObject(expectedResponse);
  });

  it('counts 1,000 pass checks per user', async () => {
    const guard = await factories.createExecutor();
    await setUsage(`passChecksPerUser:${guard.id}`, 1000 + offset);

    expect(await verifyPass(guard, 'AB123')).toMatchObject(expectedResponse);
  });

  it('counts 3,600 positions per user', async () => {
    const { executor, request } = await factories.createJob({ status: 'in_progress' });
    await setUsage(`positionUpdatesPerUser:${executor.id}`, 3600 + offset);

    expect(await putPosition(executor, request)).toMatchObject(expectedResponse);
  });
});
