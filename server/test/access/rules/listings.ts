import { randomUUID } from 'node:crypto';
import { factories, requestAs } from '../../support/testServer.js';
import { createSectionUsers } from '../callers.js';
import { ALLOWED, ANY_USER, FILTERED, createOutsiderOutcomes } from '../outcomes.js';
import { targetRecord } from '../requestBuilders.js';

const LISTING_CONTENT = { title: 'Patent advice', field: 'Law', description: 'A first search.' };

async function createListingScenario(status = 'active') {
  const users = await createSectionUsers('expert');
  const record = await factories.createListing({ expertId: users.member.id, status });
  return { ...users, parent: await factories.createParent(), record };
}

async function createReportScenario() {
  const scenario = await createListingScenario();
  await requestAs(scenario.parent).post(`/listings/${scenario.record.id}/report`).expect(204);
  return scenario;
}

async function createTakedownScenario() {
  const scenario = await createListingScenario();
  await requestAs(scenario.manager).post(`/listings/${scenario.record.id}/take-down`).expect(204);
  return scenario;
}

const READ_LISTINGS = {
  createScenario: createListingScenario,
  permitted: 'parent',
  expected: ANY_USER,
};
const READ_OWN_LISTINGS = {
  ...READ_LISTINGS,
  permitted: 'member',
  expected: createOutsiderOutcomes(403, { otherFamily: FILTERED }),
};
const WRITE_LISTING = {
  ...READ_OWN_LISTINGS,
  createRequest: targetRecord(),
  expected: createOutsiderOutcomes(403, { manager: 403 }),
};
const REVIEW_LISTING = {
  createScenario: createReportScenario,
  permitted: 'manager',
  expected: createOutsiderOutcomes(403, { member: 403, parent: 403, staff: 403 }),
};

export const LISTING_RULES = {
  listListings: READ_LISTINGS,
  listListingFields: READ_LISTINGS,
  getListing: { ...READ_LISTINGS, createRequest: targetRecord() },
  contactExpert: { ...READ_LISTINGS, createRequest: targetRecord() },
  reportListing: {
    ...READ_LISTINGS,
    createRequest: targetRecord({ body: { reason: 'spam' } }),
    expected: { ...ANY_USER, member: 403 },
  },

  listReportedListings: REVIEW_LISTING,
  dismissListingReports: { ...REVIEW_LISTING, createRequest: targetRecord() },
  takeDownListing: { ...REVIEW_LISTING, createRequest: targetRecord({ body: { reason: 'Spam' } }) },
  reinstateListing: {
    createScenario: createTakedownScenario,
    permitted: 'manager',
    createRequest: targetRecord(),
    expected: createOutsiderOutcomes(404, { member: 403, staff: 404 }),
  },

  listOwnListings: READ_OWN_LISTINGS,
  getListingTotals: { ...READ_OWN_LISTINGS, containsRecord: ({ body }) => body.activeCount > 0 },
  createListing: {
    ...WRITE_LISTING,
    createRequest: () => ({ body: { ...LISTING_CONTENT, clientId: randomUUID() } }),
    expected: createOutsiderOutcomes(403, { otherFamily: ALLOWED, manager: 403 }),
  },
  updateListing: { ...WRITE_LISTING, createRequest: targetRecord({ body: LISTING_CONTENT }) },
  archiveListing: WRITE_LISTING,
  // Only its expert sees an archived listing.
  restoreListing: {
    ...WRITE_LISTING,
    createScenario: () => createListingScenario('archived'),
    expected: createOutsiderOutcomes(404, { manager: 404, revoked: 403 }),
  },
};
