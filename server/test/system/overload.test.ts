import { expect, it, onTestFinished } from 'vitest';
import { MAX_WAITING_QUERY_COUNT } from '../../src/middleware/loadShedder.js';
import { api, factories, pool, requestAs } from '../support/testServer.js';

/** Takes every connection and fills the pool's queue. Returns the function that ends the overload. */
async function overloadPool() {
  const clients = await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));
  const queries = Array.from({ length: MAX_WAITING_QUERY_COUNT }, () => pool.query('select 1'));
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
  expect(pool.waitingCount).toBe(MAX_WAITING_QUERY_COUNT);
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
