import supertest from 'supertest';
import { expect, it, vi } from 'vitest';
import {
  api,
  createAppWith,
  factories,
  logEntries,
  requestAs,
  services,
} from '../support/testServer.js';

it.each(['/health', '/health/ready'])('returns %s without a token', async path => {
  const response = await api.get(path);

  expect(response.body).toEqual({ status: 'ok' });
});

it('reports missing adapters in GET /config', async () => {
  const app = createAppWith({ smsSender: null, paymentProvider: null });

  const response = await supertest(app).get('/config');

  expect(response.body).toMatchObject({
    isPhoneSignInEnabled: false,
    isOnlinePaymentEnabled: false,
  });
});

it('returns problem details for an unknown route', async () => {
  const response = await api.get('/unknown');

  expect(response.type).toBe('application/problem+json');
  expect(response.body).toMatchObject({ status: 404, code: 'not_found' });
});

it('returns 422 for malformed JSON', async () => {
  const response = await api.post('/auth/code/request').type('json').send('{"email":');

  expect(response.body).toMatchObject({
    status: 422,
    fieldErrors: { request: { code: 'invalid' } },
  });
});

it('returns 413, naming the limit, for an oversized body', async () => {
  const response = await api.post('/auth/code/request').send({ email: 'a'.repeat(200_000) });

  expect(response.body).toMatchObject({
    status: 413,
    detail: 'The request body exceeds 102400 bytes',
  });
});

it('hides the message of an unexpected error', async () => {
  const user = await factories.createUser();
  vi.spyOn(services.userService, 'getUser').mockRejectedValue(new Error('Internal detail'));

  const response = await requestAs(user).get('/me');

  expect(response.body).toMatchObject({ status: 500, detail: 'An unexpected error occurred' });
});

it("logs a write with its user's id", async () => {
  const user = await factories.createUser();

  await requestAs(user).delete('/me');

  expect(logEntries.at(-1)).toMatchObject({ method: 'DELETE', path: '/me', userId: user.id });
});
