import { beforeAll, expect, it } from 'vitest';
import { seedAccounts } from '../../dev/demo/accounts.js';
import { seedRequests } from '../../dev/demo/requests.js';
import { seedUsers } from '../../dev/demo/users.js';
import { requestTypeSchema } from '../../src/modules/requests/requestCatalog.js';
import { requestStatusSchema } from '../../src/modules/requests/requests.schemas.js';
import { clock, db, dependencies } from '../support/testServer.js';

beforeAll(async () => {
  // The last minute of a 25-hour day is the hardest time for the scenarios' relative dates.
  clock.setTime('2027-10-31T22:59:00Z');
  await seedAccounts(db);
  await seedUsers(db);
  await seedRequests(dependencies);
});

it.each([
  ['type', requestTypeSchema.options],
  ['status', requestStatusSchema.options],
])('seeds a request of every %s', async (column, expectedValues) => {
  const rows = await db.selectFrom('requests').select(column).execute();

  expect(new Set(rows.map(row => row[column]))).toEqual(new Set(expectedValues));
});
