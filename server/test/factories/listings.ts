import { randomUUID } from 'node:crypto';
import { insertListing } from '../../src/modules/listings/listings.repository.js';
import { createUserFactories } from './users.js';

export function createListingFactories(dependencies) {
  const { db, clock } = dependencies;
  const { createMember } = createUserFactories(dependencies);

  function createListing(overrides) {
    return insertListing(db, {
      title: 'Patent advice',
      field: 'Law',
      description: 'A first search for your invention.',
      clientId: randomUUID(),
      createdAt: clock.now(),
      updatedAt: clock.now(),
      ...overrides,
    });
  }

  async function createExpertWithListing({ displayName = 'Amara Okafor', ...overrides } = {}) {
    const expert = await createMember({ section: 'expert', displayName });
    return { expert, listing: await createListing({ expertId: expert.id, ...overrides }) };
  }

  /** Creates "Course 1" to "Course {count}". */
  async function createListingSeries({ count, ...overrides }) {
    for (let number = 1; number <= count; number += 1) {
      await createListing({ title: `Course ${number}`, ...overrides });
    }
  }

  return { createListing, createExpertWithListing, createListingSeries };
}
