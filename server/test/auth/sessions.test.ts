import { expect, it } from 'vitest';
import { DAY_MS } from '../../src/common/dates.js';
import { api, clock, db, factories, requestAs, runJob, services } from '../support/testServer.js';

it('returns 401 without an access token', async () => {
  const response = await api.get('/me');

  expect(response.body).toMatchObject({ status: 401, code: 'unauthorized' });
});

it('resolves each of several concurrent tokens to its own result', async () => {
  const firstUser = await factories.createUser();
  const secondUser = await factories.createUser();
  const tokens = [secondUser.accessToken, 'unknown', firstUser.accessToken];

  const results = await Promise.allSettled(
    tokens.map(token => services.sessionService.authenticateToken(token)),
  );

  expect(results).toMatchObject([
    { value: { id: secondUser.id } },
    { reason: { status: 401 } },
    { value: { id: firstUser.id } },
  ]);
});

it('returns 401 after sign-out', async () => {
  const user = await factories.createUser();
  await requestAs(user).post('/auth/sign-out').expect(204);

  const response = await requestAs(user).get('/me');

  expect(response.status).toBe(401);
});

it('returns 401 for a token that was unused for over 90 days', async () => {
  const user = await factories.createUser();
  clock.advanceTime(91 * DAY_MS);

  const response = await requestAs(user).get('/me');

  expect(response.status).toBe(401);
});

it('restarts the 90 days on each use', async () => {
  const user = await factories.createUser();
  clock.advanceTime(60 * DAY_MS);
  await requestAs(user).get('/me');
  clock.advanceTime(60 * DAY_MS);

  const response = await requestAs(user).get('/me');

  expect(response.status).toBe(200);
});

it('deletes only the expired tokens in the cleanup job', async () => {
  await factories.createUser();
  clock.advanceTime(365 * DAY_MS);
  const activeUser = await factories.createUser();

  await runJob('delete_expired_tokens');

  expect(await db.selectFrom('accessTokens').select('userId').execute()).toEqual([
    { userId: activeUser.id },
  ]);
});

it('authenticates each of several concurrent tokens separately', async () => {
  const [firstUser, secondUser] = [await factories.createUser(), await factories.createUser()];
  const accessTokens = [firstUser.accessToken, 'unknown', secondUser.accessToken];

  const results = await Promise.allSettled(
    accessTokens.map(accessToken => services.sessionService.authenticateToken(accessToken)),
  );

  expect(results).toMatchObject([
    { value: { id: firstUser.id } },
    { reason: { status: 401 } },
    { value: { id: secondUser.id } },
  ]);
});
