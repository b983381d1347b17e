import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { MINUTE_MS } from '../../src/common/dates.js';
import { capturePushMessage, pollPush } from '../support/push.js';
import {
  apiUrl,
  clock,
  db,
  factories,
  pool,
  requestAs,
  runJob,
  services,
} from '../support/testServer.js';

const { pollRegistry, pushListener, pushService } = services;

beforeAll(() => pushListener.start());
afterAll(() => pushListener.stop());

function publishChange(userIds, topic = 'invoices') {
  return db
    .transaction()
    .execute(transaction => pushService.publishChange(transaction, { userIds, topic }));
}

async function waitUntilPollCount(user, expectedCount) {
  const getState = () => ({
    pollCount: pollRegistry.countPolls(user.id),
    busyConnectionCount: pool.totalCount - pool.idleCount,
  });
  await expect
    .poll(getState, { timeout: 10_000 })
    .toEqual({ pollCount: expectedCount, busyConnectionCount: 0 });
}

/** Returns once the polls have done their first read and are waiting. */
async function openPolls(user, pollCount = 1) {
  const { cursor } = await pollPush(user);
  const results = Promise.all(
    Array.from({ length: pollCount }, () => pollPush(user, { cursor, waitSeconds: 25 })),
  );
  onTestFinished(async () => {
    pollRegistry.wakePolls([user.id]);
    await results;
  });
  await waitUntilPollCount(user, pollCount);
  return { cursor, results };
}

describe('a waiting poll', () => {
  it("returns on each of the user's devices when a change commits", async () => {
    const user = await factories.createUser();
    const { results } = await openPolls(user, 2);

    await publishChange([user.id]);

    const expectedResult = { message: { topics: ['invoices'], alerts: [] } };
    expect(await results).toMatchObject([expectedResult, expectedResult]);
  });

  it('returns when the user ids exceed one NOTIFY payload', async () => {
    const user = await factories.createUser();
    const { results } = await openPolls(user);

    await publishChange([...Array.from({ length: 1000 }, () => randomUUID()), user.id]);

    expect(await results).toMatchObject([{ message: { topics: ['invoices'] } }]);
  });

  it('receives a change that commits while the listener is disconnected', async () => {
    const user = await factories.createUser();
    const { results } = await openPolls(user);
    await pool.query(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity
       where datname = current_database() and application_name = 'quadra_push_listener'`,
    );

    await publishChange([user.id]);

    expect(await results).toMatchObject([{ message: { topics: ['invoices'] } }]);
  });

  it('holds no database connection', async () => {
    const user = await factories.createUser();
    await openPolls(user, pool.options.max);

    const response = await requestAs(user).get('/home');

    expect(response.status).toBe(200);
  });

  it('ends without a message after waitSeconds', async () => {
    const user = await factories.createUser();
    const { cursor } = await pollPush(user);

    const result = await pollPush(user, { cursor, waitSeconds: 1 });

    expect(result).toEqual({ cursor: expect.any(String) });
  });

  it('is released when the client disconnects', async () => {
    const user = await factories.createUser();
    const abortController = new AbortController();
    const response = fetch(`${apiUrl}/push?cursor=1:1:`, {
      headers: { authorization: `Bearer ${user.accessToken}` },
      signal: abortController.signal,
    });
    await waitUntilPollCount(user, 1);

    abortController.abort();

    await expect(response).rejects.toThrow('aborted');
    await waitUntilPollCount(user, 0);
  });
});

describe('the cursor', () => {
  it('merges the changes that commit between two polls', async () => {
    const user = await factories.createUser();

    const message = await capturePushMessage(user, async () => {
      await publishChange([user.id], 'invoices');
      await publishChange([user.id], 'memberships');
      await publishChange([user.id], 'invoices');
    });

    expect(message.topics).toEqual(['invoices', 'memberships']);
  });

  it('delivers a change once', async () => {
    const user = await factories.createUser();
    const firstResult = await pollPush(user);
    await publishChange([user.id]);
    const secondResult = await pollPush(user, { cursor: firstResult.cursor });

    const thirdResult = await pollPush(user, { cursor: secondResult.cursor });

    expect(thirdResult.message).toBeUndefined();
  });

  it('does not skip an earlier transaction that commits later', async () => {
    const user = await factories.createUser();
    const slowTransaction = await db.startTransaction().execute();
    await pushService.publishChange(slowTransaction, { userIds: [user.id], topic: 'memberships' });
    await publishChange([user.id], 'invoices');

    const message = await capturePushMessage(user, () => slowTransaction.commit().execute());

    expect(message.topics).toEqual(['memberships']);
  });

  it("omits another user's changes", async () => {
    const user = await factories.createUser();

    const message = await capturePushMessage(user, () => publishChange([randomUUID()]));

    expect(message).toBeUndefined();
  });

  it.each([
    [60, { topics: ['invoices'], alerts: [] }],
    [61, undefined],
  ])('after %i minutes and the cleanup job yields %j', async (minuteCount, expectedMessage) => {
    const user = await factories.createUser();

    const message = await capturePushMessage(user, async () => {
      await publishChange([user.id]);
      clock.advanceTime(minuteCount * MINUTE_MS);
      await runJob('delete_expired_push_events');
    });

    expect(message).toEqual(expectedMessage);
  });
});

describe('a notification', () => {
  it('is delivered as an alert, with its topic', async () => {
    const user = await factories.createUser();

    const message = await capturePushMessage(user, () =>
      factories.createNotification({ userId: user.id }),
    );

    expect(message).toMatchObject({
      topics: ['invoices', 'notifications'],
      alerts: [{ kind: 'invoice_issued', subject: 'Spring term · Mia Novak' }],
    });
  });

  it('is among the alerts only if it is one of the newest five', async () => {
    const user = await factories.createUser();

    const { alerts } = await capturePushMessage(user, () =>
      factories.createNotificationSeries({ userId: user.id, count: 6 }),
    );

    expect(alerts.map(alert => alert.subject.at(-1))).toEqual(['2', '3', '4', '5', '6']);
  });

  it("updates the user's other devices when it is read", async () => {
    const user = await factories.createUser();
    await factories.createNotification({ userId: user.id });

    const message = await capturePushMessage(user, () =>
      requestAs(user).post('/notifications/read'),
    );

    expect(message).toEqual({ topics: ['notifications'], alerts: [] });
  });
});

describe('limits', () => {
  it.each([
    [9, 200],
    [10, 429],
  ])('with %i open polls, another one returns %i', async (pollCount, expectedStatus) => {
    const user = await factories.createUser();
    const { cursor } = await openPolls(user, pollCount);

    const response = await requestAs(user).get('/push').query({ cursor, waitSeconds: 0 });

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    [{ waitSeconds: 25 }, 200],
    [{ waitSeconds: 26 }, 422],
    [{ waitSeconds: 0, cursor: `9:${'9'.repeat(18)}:7,3` }, 200],
    [{ waitSeconds: 0, cursor: `9:${'9'.repeat(19)}:` }, 422],
    [{ waitSeconds: 0, cursor: '1:2:,' }, 422],
    [{ waitSeconds: 0, cursor: '1:2:\0' }, 422],
  ])('the query %j returns %i', async (query, expectedStatus) => {
    const user = await factories.createUser();

    const response = await requestAs(user).get('/push').query(query);

    expect(response.status).toBe(expectedStatus);
  });
});
