import type { Dependencies } from '../../src/dependencies.js';
import { seedAccounts } from './accounts.js';
import { seedInvoices } from './invoices.js';
import { seedMemberships } from './memberships.js';
import { markOldNotificationsRead } from './notifications.js';
import { seedRequests } from './requests.js';
import { seedUsers } from './users.js';

/** Does nothing when the database already has users. */
export async function seedDemoData(dependencies: Dependencies): Promise<void> {
  const { db } = dependencies;
  const existingUser = await db.selectFrom('users').select('id').limit(1).executeTakeFirst();
  if (existingUser) {
    return;
  }

  await seedAccounts(db);
  await seedUsers(db);
  await seedInvoices(dependencies);
  await seedMemberships(dependencies);
  await seedRequests(dependencies);
  await markOldNotificationsRead(dependencies);
}
