import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { GUEST_TOKENS_PER_IP } from '../../src/modules/auth/auth.limits.js';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { api, createAppWith, factories, requestAs } from '../support/testServer.js';

describe('POST /auth/guest', () => {
  it('issues a token that the push poll accepts', async () => {
    const { body: guest } = await api.post('/auth/guest').expect(201);

    const response = await requestAs(guest).get('/push');

    expect(response.status).toBe(200);
  });

  it('returns 429 past the limit for one IP address', async () => {
    const app = createAppWith({ config: { TRUSTED_PROXY_COUNT: 1 } });
    const { requestCount } = GUEST_TOKENS_PER_IP;

    const responses = await runConcurrently(requestCount + 1, () =>
      supertest(app).post('/auth/guest').set('X-Forwarded-For', '203.0.113.7'),
    );

    expect(countStatuses(responses)).toEqual({ 201: requestCount, 429: 1 });
  });
});

it.each([
  ['get', '/me'],
  ['patch', '/me'],
  ['get', '/home'],
  ['get', '/invoices'],
  ['get', '/notification-preferences'],
  ['post', '/memberships/link'],
])('returns 403 to a guest for %s %s', async (method, path) => {
  const guest = await factories.createGuest();

  const response = await requestAs(guest)[method](path);

  expect(response.body).toMatchObject({ status: 403, code: 'forbidden' });
});
