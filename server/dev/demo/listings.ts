import { addMilliseconds, DAY_MS } from '../../src/common/dates.js';
import type { Dependencies } from '../../src/dependencies.js';
import { createModules } from '../../src/modules/index.js';
import { insertListing } from '../../src/modules/listings/listings.repository.js';
import { loadCaller } from '../callers.js';
import { seedConversations } from './chats.js';
import { createDemoId } from './ids.js';
import {
  DEMO_LISTINGS,
  LISTING_CONVERSATIONS,
  OTHER_EXPERT_NAMES,
  REPORTED_TITLE,
} from './listingScenarios.js';
import { DEMO_USERS } from './users.js';

const REPORTS = [
  { reporter: DEMO_USERS.tenant, reason: 'misleading' },
  { reporter: DEMO_USERS.parent2, reason: 'spam' },
] as const;

async function seedReports(dependencies: Dependencies): Promise<void> {
  const { listingReportService } = createModules(dependencies).services;
  for (const { reporter, reason } of REPORTS) {
    const user = await loadCaller(dependencies.db, reporter.id);
    await listingReportService.reportListing(user, createDemoId(REPORTED_TITLE), reason);
  }
}

export async function seedListings(dependencies: Dependencies): Promise<void> {
  const { db, clock } = dependencies;
  for (const [email, displayName] of Object.entries(OTHER_EXPERT_NAMES)) {
    const userId = createDemoId(email);
    await db.insertInto('users').values({ id: userId, email, displayName }).execute();
    await db
      .insertInto('memberships')
      .values({ userId, section: 'expert', role: 'member', status: 'active' })
      .execute();
  }

  for (const { expert, daysAgo, ...listing } of DEMO_LISTINGS) {
    const id = createDemoId(listing.title);
    const createdAt = addMilliseconds(clock.now(), -daysAgo * DAY_MS);
    await insertListing(db, {
      ...listing,
      id,
      expertId: createDemoId(expert),
      clientId: id,
      createdAt,
      updatedAt: createdAt,
    });
  }

  await seedConversations(dependencies, LISTING_CONVERSATIONS);
  await seedReports(dependencies);
}
