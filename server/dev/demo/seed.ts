import type { Dependencies } from '../../src/dependencies.js';
import { seedAccounts } from './accounts.js';
import { seedArticles } from './articles.js';
import { seedBankStatements } from './bankStatements.js';
import { seedChats } from './chats.js';
import { seedContracts } from './contracts.js';
import { seedDocuments } from './documents.js';
import { seedEvents } from './events.js';
import { seedInvoices } from './invoices.js';
import { seedLeavers } from './leavers.js';
import { seedListings } from './listings.js';
import { seedMemberships } from './memberships.js';
import { seedNews } from './news.js';
import { discardQueuedJobs, markOldNotificationsRead, sortNotifications } from './notifications.js';
import { seedOffers } from './offers.js';
import { seedRent } from './rent.js';
import { seedRequests } from './requests.js';
import { seedRooms } from './rooms.js';
import { seedSchedules } from './schedules.js';
import { seedSessions } from './sessions.js';
import { seedUnjoinedFamilies } from './unjoinedFamilies.js';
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
  await seedSessions(dependencies);
  await seedInvoices(dependencies);
  await seedMemberships(dependencies);
  await seedBankStatements(dependencies);
  await seedUnjoinedFamilies(dependencies);
  await seedRequests(dependencies);
  await seedChats(dependencies);
  await seedNews(dependencies);
  await seedArticles(dependencies);
  await seedEvents(dependencies);
  await seedContracts(dependencies);
  await seedRent(dependencies);
  await seedSchedules(dependencies);
  await seedRooms(dependencies);
  await seedOffers(dependencies);
  await seedDocuments(dependencies);
  await seedListings(dependencies);
  await seedLeavers(dependencies);
  await discardQueuedJobs(dependencies);
  await sortNotifications(dependencies);
  await markOldNotificationsRead(dependencies);
}
