import { beforeAll, expect, it } from 'vitest';
import { createDemoId } from '../../dev/demo/ids.js';
import { seedDemoData } from '../../dev/demo/seed.js';
import { DEMO_USERS } from '../../dev/demo/users.js';
import { findBalance } from '../../src/modules/billing/ledger/balances.repository.js';
import { requestTypeSchema } from '../../src/modules/requests/creation/requestCatalog.js';
import { requestStatusSchema } from '../../src/modules/requests/records/requests.schemas.js';
import { deliverQueuedEmails } from '../support/notifications.js';
import { clock, db, dependencies, messageLog, services } from '../support/testServer.js';

const SEED_TIMEOUT_MS = 180_000;

beforeAll(async () => {
  // The last minute of a 25-hour Sunday that ends a month is the hardest time for relative dates.
  clock.setTime('2027-10-31T22:59:00Z');
  await seedDemoData(dependencies);
}, SEED_TIMEOUT_MS);

it.each([
  ['type', requestTypeSchema.options],
  ['status', requestStatusSchema.options],
])('seeds a request of every %s', async (column, expectedValues) => {
  const rows = await db.selectFrom('requests').select(column).execute();

  expect(new Set(rows.map(row => row[column]))).toEqual(new Set(expectedValues));
});

it('leaves no queued email', async () => {
  await deliverQueuedEmails();

  expect(messageLog.listMessages()).toEqual([]);
});

it('leaves the demo parent three unread billing notifications', async () => {
  const unreadCounts = await services.notificationService.countUnread(DEMO_USERS.parent.id);

  expect(unreadCounts).toContainEqual({ section: 'school', category: 'billing', count: 3 });
});

it("leaves the demo parent's 1,250.50 unpaid", async () => {
  const invoices = await db
    .selectFrom('invoices')
    .select(['status', 'amountDue'])
    .where('amount', '=', '1250.50')
    .execute();

  expect(invoices).toEqual([{ status: 'unpaid', amountDue: '1250.50' }]);
});

it('seeds an account with credit', async () => {
  const balance = await findBalance(db, createDemoId('S-2003'));

  expect(balance.creditAmount).toBe('41.00');
});

it('closes the month before last', async () => {
  const months = await db.selectFrom('closedMonths').select('month').distinct().execute();

  expect(months).toEqual([{ month: '2027-08-01' }]);
});

it('does not seed a database that already has users', async () => {
  const userQuery = db.selectFrom('users').select('id').orderBy('id');
  const existingUsers = await userQuery.execute();

  await seedDemoData(dependencies);

  expect(await userQuery.execute()).toEqual(existingUsers);
});
