import { afterEach, describe, expect, it } from 'vitest';
import { setRateLimitUsage } from '../support/rateLimitUsage.js';
import { postRequestAction, putPosition, submitRequest, verifyPass } from '../support/requests.js';
import { db, factories, requestAs } from '../support/testServer.js';

afterEach(() => db.deleteFrom('rateLimits').execute());

describe.each([
  { position: 'one below', offset: -1, isLimited: false },
  { position: 'at', offset: 0, isLimited: true },
])('with usage $position the limit', ({ offset, isLimited }) => {
  const expectedResponse = isLimited ? { status: 429 } : { ok: true };

  it('counts 120 requests per user', async () => {
    const author = await factories.createTenant();
    await setRateLimitUsage(`requestsPerUser:${author.id}`, 120 + offset);

    expect(await submitRequest({ author })).toMatchObject(expectedResponse);
  });

  it('counts 120 guest reports per IP address', async () => {
    const author = await factories.createGuest();
    await setRateLimitUsage('guestReportsPerIp:127.0.0.1', 120 + offset);

    expect(await submitRequest({ author, type: 'city_problem' })).toMatchObject(expectedResponse);
  });

  it('counts 2,000 actions per user', async () => {
    const { executor, request } = await factories.createJob();
    await setRateLimitUsage(`requestActionsPerUser:${executor.id}`, 2000 + offset);

    expect(await postRequestAction(executor, request, 'start')).toMatchObject(expectedResponse);
  });

  it('counts 1,000 pass checks per user', async () => {
    const guard = await factories.createExecutor();
    await setRateLimitUsage(`passChecksPerUser:${guard.id}`, 1000 + offset);

    expect(await verifyPass(guard, 'AB123')).toMatchObject(expectedResponse);
  });

  it('counts 3,600 searches at the gate per user', async () => {
    const guard = await factories.createExecutor();
    await setRateLimitUsage(`passSearchesPerUser:${guard.id}`, 3600 + offset);

    const response = await requestAs(guard).post('/passes/search').send({ search: 'Priya' });

    expect(response).toMatchObject(expectedResponse);
  });

  it('counts 3,600 positions per user', async () => {
    const { executor, request } = await factories.createJob({ status: 'in_progress' });
    await setRateLimitUsage(`positionUpdatesPerUser:${executor.id}`, 3600 + offset);

    expect(await putPosition(executor, request)).toMatchObject(expectedResponse);
  });
});
