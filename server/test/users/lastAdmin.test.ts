import { beforeEach, expect, it } from 'vitest';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { db, factories, requestAs } from '../support/testServer.js';

beforeEach(() => db.updateTable('users').set({ roles: [] }).execute());

function createAdmins(adminCount) {
  return runConcurrently(adminCount, () => factories.createUser({ roles: ['admin'] }));
}

it("rejects the deletion of the only admin's account", async () => {
  const [admin] = await createAdmins(1);

  const response = await requestAs(admin).delete('/me');

  expect(response.body).toMatchObject({ status: 409, code: 'last_admin' });
});

it.each([2, 6])('keeps one of %i admins who delete their accounts at once', async adminCount => {
  const admins = await createAdmins(adminCount);

  const responses = await Promise.all(admins.map(admin => requestAs(admin).delete('/me')));

  expect(countStatuses(responses)).toEqual({ 204: adminCount - 1, 409: 1 });
});
