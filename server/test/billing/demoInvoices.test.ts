import { beforeAll, expect, it } from 'vitest';
import { seedAccounts } from '../../dev/demo/accounts.js';
import { seedInvoices } from '../../dev/demo/invoices.js';
import { DEMO_USERS, seedUsers } from '../../dev/demo/users.js';
import { deliverQueuedEmails } from '../support/notifications.js';
import { db, dependencies, messageLog, services } from '../support/testServer.js';

beforeAll(async () => {
  await seedAccounts(db);
  await seedUsers(db);
  await seedInvoices(dependencies);
});

it('leaves no queued email', async () => {
  await deliverQueuedEmails();

  expect(messageLog.listMessages()).toEqual([]);
});

it('leaves the demo parent three unread notifications', async () => {
  const unreadCounts = await services.notificationService.countUnread(DEMO_USERS.parent.id);

  expect(unreadCounts).toEqual([{ section: 'school', category: 'billing', count: 3 }]);
});
