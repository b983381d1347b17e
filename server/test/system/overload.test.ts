import express from 'express';
import { sql } from 'kysely';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { CONGESTION } from '../../src/database/pool.js';
import { createErrorHandler } from '../../src/middleware/errorHandler.js';
import { createLoadShedder, OVERLOAD_LIMITS } from '../../src/middleware/loadShedder.js';
import { api, db, dependencies, pool } from '../support/testServer.js';

const WAIT_OPTIONS = { timeout: 10_000 };

/** Takes every connection and queues queries. Returns the function that lets them run. */
async function overloadPool() {
  const queryCount = OVERLOAD_LIMITS.waitingQueryCount;
  const clients = await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));
  const queries = Array.from({ length: queryCount }, () => sql`select 1`.execute(db));
  await vi.waitUntil(() => pool.waitingCount === queryCount, WAIT_OPTIONS);
  return async () => {
    clients.forEach(client => client.release());
    await Promise.all(queries);
  };
}

/** An app whose pool is overloaded until `endOverload` is called. */
function createOverloadedApp(limits = {}) {
  const fakePool = { waitingCount: OVERLOAD_LIMITS.waitingQueryCount };
  const responsesByPath = new Map();
  const startedPaths = [];
  const app = express()
    .use((req, res, next) => {
      responsesByPath.set(req.path, res);
      next();
    })
    .use(createLoadShedder(fakePool, { ...OVERLOAD_LIMITS, ...limits }))
    .use((req, res) => res.json(startedPaths.push(req.path)))
    .use(createErrorHandler(dependencies.logger));

  function endOverload() {
    fakePool.waitingCount = 0;
  }

  /** Resolves once the request has arrived. */
  async function queueRequest(path) {
    const request = supertest(app).get(path);
    const response = request.catch(error => error);
    await vi.waitUntil(() => responsesByPath.has(path), WAIT_OPTIONS);
    return { response, abort: () => request.abort(), res: responsesByPath.get(path) };
  }

  onTestFinished(endOverload);
  return { client: supertest(app), startedPaths, endOverload, queueRequest };
}

describe('the queue of requests', () => {
  it('starts them in their order of arrival when the overload ends', async () => {
    const { startedPaths, endOverload, queueRequest } = createOverloadedApp();
    const requests = [await queueRequest('/first'), await queueRequest('/second')];

    endOverload();
    await Promise.all(requests.map(({ response }) => response));

    expect(startedPaths).toEqual(['/first', '/second']);
  });

  it('returns 503 with Retry-After for a request that has waited too long', async () => {
    const { client, startedPaths } = createOverloadedApp({ waitMs: 50 });

    const response = await client.post('/invoices');

    expect(response.body).toMatchObject({ status: 503, code: 'server_busy' });
    expect(response.headers['retry-after']).toBe('5');
    expect(startedPaths).toEqual([]);
  });

  it('returns 503 at once when it is full', async () => {
    const { client, queueRequest } = createOverloadedApp({ waitingRequestCount: 1 });
    await queueRequest('/first');

    const response = await client.get('/second');

    expect(response.body).toMatchObject({ status: 503, detail: '1 requests are waiting' });
  });

  it('rejects a long poll at a shorter length, and for longer', async () => {
    const { client, queueRequest } = createOverloadedApp({ waitingRequestCountForPolls: 1 });
    await queueRequest('/first');

    const response = await client.get('/push');

    expect(response.body).toMatchObject({ code: 'server_busy', retryAfterSeconds: 20 });
  });

  it('does not start a request whose client has disconnected', async () => {
    const { client, startedPaths, endOverload, queueRequest } = createOverloadedApp();
    const { abort, res } = await queueRequest('/abandoned');
    abort();
    await vi.waitUntil(() => res.destroyed, WAIT_OPTIONS);

    endOverload();
    await client.get('/later');

    expect(startedPaths).toEqual(['/later']);
  });
});

describe('while the pool is overloaded', () => {
  it('returns 503 after the wait, even for a route without a query', async () => {
    const waitingCount = vi.spyOn(pool, 'waitingCount', 'get');
    waitingCount.mockReturnValue(OVERLOAD_LIMITS.waitingQueryCount);
    onTestFinished(() => waitingCount.mockRestore());

    const response = await api.get('/config');

    expect(response.body).toMatchObject({ status: 503, code: 'server_busy' });
  });

  it('returns 200 for the liveness check', async () => {
    onTestFinished(await overloadPool());

    const response = await api.get('/health');

    expect(response.status).toBe(200);
  });
});

it('reports congestion after queries have waited for a connection', async () => {
  await vi.waitUntil(() => !pool.isCongested(), WAIT_OPTIONS);
  const endOverload = await overloadPool();
  const congestionTime = performance.now() + CONGESTION.minDelayMs;
  await vi.waitUntil(() => performance.now() > congestionTime, WAIT_OPTIONS);

  await endOverload();

  expect(pool.isCongested()).toBe(true);
});
