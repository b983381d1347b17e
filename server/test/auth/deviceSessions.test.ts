import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../src/common/dates.js';
import { hashAccessToken } from '../../src/modules/auth/sessions.service.js';
import { fetchAllPages } from '../support/pagination.js';
import { capturePushMessage } from '../support/push.js';
import { setRateLimitUsage } from '../support/rateLimitUsage.js';
import { receiveCode, verifyCode } from '../support/signIn.js';
import { clock, factories, requestAs } from '../support/testServer.js';

async function listSessions(session, query = {}) {
  return (await fetchAllPages(session, '/auth/sessions', query)).flat();
}

async function getProfileStatus(session) {
  return (await requestAs(session).get('/me')).status;
}

async function createUserWithPhones() {
  const user = await factories.createUser();
  const lostPhone = await factories.createSession({ userId: user.id });
  const tablet = await factories.createSession({ userId: user.id });
  return { user, lostPhone, tablet };
}

function exhaustSignOutLimit({ accessToken }) {
  return setRateLimitUsage(
    `remoteSignOutsPerSession:${hashAccessToken(accessToken).toString('hex')}`,
    120,
  );
}

describe('GET /auth/sessions', () => {
  it('returns the device name and the time of a sign-in', async () => {
    const { body: session } = await verifyCode({ ...(await receiveCode()), deviceName: 'Pixel 8' });

    expect(await listSessions(session)).toEqual([
      {
        id: expect.any(String),
        deviceName: 'Pixel 8',
        isCurrent: true,
        createdAt: '2027-01-08T09:00:00.000Z',
        lastUsedAt: '2027-01-08T09:00:00.000Z',
      },
    ]);
  });

  it('pages from the current session through the others by last use', async () => {
    const user = await factories.createUser();
    clock.advanceTime(1000);
    await factories.createSession({ userId: user.id, deviceName: 'Older' });
    clock.advanceTime(1000);
    await factories.createSession({ userId: user.id, deviceName: 'Newer' });

    const sessions = await listSessions(user, { limit: 1 });

    expect(sessions.map(session => session.deviceName)).toEqual([null, 'Newer', 'Older']);
  });

  it("returns the time of another phone's later request", async () => {
    const { user, tablet } = await createUserWithPhones();
    clock.advanceTime(2 * HOUR_MS);

    await getProfileStatus(tablet);

    expect(await listSessions(user)).toContainEqual(
      expect.objectContaining({ id: tablet.id, lastUsedAt: '2027-01-08T11:00:00.000Z' }),
    );
  });

  it('omits an expired session', async () => {
    const user = await factories.createUser();
    clock.advanceTime(91 * DAY_MS);
    const newPhone = await factories.createSession({ userId: user.id });

    expect(await listSessions(newPhone)).toMatchObject([{ id: newPhone.id }]);
  });
});

describe('POST /auth/sessions/:id/sign-out', () => {
  it('revokes only that session', async () => {
    const { user, lostPhone, tablet } = await createUserWithPhones();

    await requestAs(user).post(`/auth/sessions/${lostPhone.id}/sign-out`).expect(204);

    expect(await Promise.all([user, lostPhone, tablet].map(getProfileStatus))).toEqual([
      200, 401, 200,
    ]);
  });

  it('returns 404 for the current session', async () => {
    const { tablet } = await createUserWithPhones();

    const response = await requestAs(tablet).post(`/auth/sessions/${tablet.id}/sign-out`);

    expect(response.status).toBe(404);
  });
});

describe('POST /auth/sign-out-others', () => {
  it('revokes every session but the current one', async () => {
    const { user, lostPhone, tablet } = await createUserWithPhones();

    await requestAs(user).post('/auth/sign-out-others').expect(204);

    expect(await Promise.all([user, lostPhone, tablet].map(getProfileStatus))).toEqual([
      200, 401, 401,
    ]);
  });

  it("keeps another user's session", async () => {
    const otherUser = await factories.createUser();

    await requestAs(await factories.createUser())
      .post('/auth/sign-out-others')
      .expect(204);

    expect(await getProfileStatus(otherUser)).toBe(200);
  });

  it('publishes the change', async () => {
    const { user } = await createUserWithPhones();

    const message = await capturePushMessage(user, () =>
      requestAs(user).post('/auth/sign-out-others'),
    );

    expect(message.topics).toEqual(['sessions']);
  });

  it('returns 429 after 120 calls in an hour', async () => {
    const user = await factories.createUser();
    await exhaustSignOutLimit(user);

    const response = await requestAs(user).post('/auth/sign-out-others');

    expect(response.status).toBe(429);
  });

  it('succeeds after another session has used up its own limit', async () => {
    const { user, lostPhone } = await createUserWithPhones();
    await exhaustSignOutLimit(lostPhone);

    const response = await requestAs(user).post('/auth/sign-out-others');

    expect(response.status).toBe(204);
  });
});

it("publishes a further sign-in to the user's other phones", async () => {
  const user = await factories.createUser();
  const credentials = await receiveCode(user.email);

  const message = await capturePushMessage(user, () => verifyCode(credentials));

  expect(message.topics).toEqual(['sessions']);
});

it('rejects a device name with a line break', async () => {
  const deviceName = 'Pixel\r\nBcc: other@example.org';

  const response = await verifyCode({ ...(await receiveCode()), deviceName });

  expect(response.body.fieldErrors).toMatchObject({ deviceName: { code: 'invalid' } });
});
