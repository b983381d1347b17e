import { sql } from 'kysely';
import { expect, it, onTestFinished, vi } from 'vitest';
import { CONGESTION } from '../../src/database/pool.js';
import { QUEUE_LIMITS, WRITE_LIMIT_FACTOR } from '../../src/middleware/loadShedder.js';
import { api, db, factories, pool, requestAs } from '../support/testServer.js';

const WAIT_OPTIONS = { timeout: 10_000 };

/** Takes every connection and queues `queryCount` queries. Returns the function that lets them run. */
async function overloadPool(queryCount = QUEUE_LIMITS.maxLength) {
  const clients = await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));
  const queries = Array.from({ length: queryCount }, () => sql`select 1`.execute(db));
  await vi.waitUntil(() => pool.waitingCount === queryCount, WAIT_OPTIONS);
  return async () => {
    clients.forEach(client => client.release());
    await Promise.all(queries);
  };
}

it('returns 503 with Retry-After, without queueing, while the pool is overloaded', async () => {
  const user = await factories.createUser();
  onTestFinished(await overloadPool());

  const response = await requestAs(user).get('/home');

  expect(response.body).toMatchObject({ status: 503, code: 'server_busy' });
  expect(response.headers['retry-after']).toBe('5');
  expect(pool.waitingCount).toBe(QUEUE_LIMITS.maxLength);
});

it.each([
  [200, QUEUE_LIMITS.minLengthForDelay - 1],
  [503, QUEUE_LIMITS.minLengthForDelay],
])('returns %i when %i queries have exceeded the maximum delay', async (status, queryCount) => {
  onTestFinished(await overloadPool(queryCount));
  await vi.waitUntil(() => pool.getQueueDelayMs() > QUEUE_LIMITS.maxDelayMs, WAIT_OPTIONS);

  const response = await api.get('/config');

  expect(response.status).toBe(status);
});

it.each([
  [401, QUEUE_LIMITS.maxLength],
  [503, QUEUE_LIMITS.maxLength * WRITE_LIMIT_FACTOR],
])('returns %i for a write without a token while %i queries wait', async (status, queryCount) => {
  onTestFinished(await overloadPool(queryCount));
  const getQueueDelayMs = vi.spyOn(pool, 'getQueueDelayMs').mockReturnValue(0);
  onTestFinished(() => getQueueDelayMs.mockRestore());

  const response = await api.post('/notifications/read').send({});

  expect(response.status).toBe(status);
});

it('rejects a long poll at a shorter queue, and for longer', async () => {
  onTestFinished(await overloadPool(QUEUE_LIMITS.maxLengthForPolls));

  const response = await api.get('/push');

  expect(response.body).toMatchObject({ code: 'server_busy', retryAfterSeconds: 20 });
});

it('reports congestion after queries have waited for a connection', async () => {
  await vi.waitUntil(() => !pool.isCongested(), WAIT_OPTIONS);
  const endOverload = await overloadPool(20);
  await vi.waitUntil(() => pool.getQueueDelayMs() > CONGESTION.minDelayMs, WAIT_OPTIONS);

  await endOverload();

  expect(pool.isCongested()).toBe(true);
});

it('returns 200 for the liveness check while the pool is overloaded', async () => {
  onTestFinished(await overloadPool());

  const response = await api.get('/health');

  expect(response.status).toBe(200);
});

it('returns 200 again once the queue has drained', async () => {
  const user = await factories.createUser();
  const endOverload = await overloadPool();

  await endOverload();

  expect((await requestAs(user).get('/home')).status).toBe(200);
});
