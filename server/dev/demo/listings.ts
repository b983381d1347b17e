import { addMilliseconds, DAY_MS } from '../../src/common/dates.js';
import type { Dependencies } from '../../src/dependencies.js';
import { insertListing } from '../../src/modules/listings/listings.repository.js';
import { seedConversations } from './chats.js';
import { createDemoId } from './ids.js';
import { DEMO_LISTINGS, LISTING_CONVERSATIONS, OTHER_EXPERT_NAMES } from './listingScenarios.js';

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
}
