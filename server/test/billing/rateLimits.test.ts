import { expect, it } from 'vitest';
import { setRateLimitUsage } from '../support/rateLimitUsage.js';
import { factories, requestAs } from '../support/testServer.js';

async function createManagerWithUsage(limitName, requestCount) {
  const manager = await factories.createManager();
  await setRateLimitUsage(`${limitName}:${manager.id}`, requestCount);
  return manager;
}

it.each([
  [4999, 200],
  [5000, 429],
])('after %i billing actions in an hour, returns %i', async (requestCount, expectedStatus) => {
  const manager = await createManagerWithUsage('billingActionsPerUser', requestCount);

  const response = await requestAs(manager)
    .post('/billing/remind-overdue')
    .send({ section: 'school' });

  expect(response.status).toBe(expectedStatus);
});

it.each([
  [119, 200],
  [120, 429],
])('after %i exports in an hour, returns %i', async (requestCount, expectedStatus) => {
  const manager = await createManagerWithUsage('exportsPerUser', requestCount);

  const response = await requestAs(manager).get('/billing/export?section=school');

  expect(response.status).toBe(expectedStatus);
});
