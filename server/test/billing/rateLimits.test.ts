import { expect, it } from 'vitest';
import { db, factories, requestAs } from '../support/testServer.js';

async function createManagerWithUsage(limitName, requestCount) {
  const manager = await factories.createManager();
  const counter = {
    key: `${limitName}:${manager.id}`,
    points: requestCount,
    expire: Date.now() + 3_600_000,
  };
  await db.insertInto('rateLimits').values(counter).execute();
  return manager;
}

it.each([
  [4999, 200],
  [5000, 429],
])('after %i billing actions in an hour, answers %i', async (requestCount, expectedStatus) => {
  const manager = await createManagerWithUsage('billingActionsPerUser', requestCount);

  const response = await requestAs(manager)
    .post('/billing/remind-overdue')
    .send({ section: 'school' });

  expect(response.status).toBe(expectedStatus);
});

it.each([
  [119, 200],
  [120, 429],
])('after %i exports in an hour, answers %i', async (requestCount, expectedStatus) => {
  const manager = await createManagerWithUsage('exportsPerUser', requestCount);

  const response = await requestAs(manager).get('/billing/export?section=school');

  expect(response.status).toBe(expectedStatus);
});
