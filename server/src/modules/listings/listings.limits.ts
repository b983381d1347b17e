import { createHourlyLimit } from '../../common/rateLimiter.js';

export const LISTING_LIMITS = {
  listingDescriptionMaxLength: 2000,
  listingFieldMaxLength: 40,
  listingTakedownReasonMaxLength: 500,
  listingTitleMaxLength: 100,
  listingTitleMinLength: 5,
} as const;

export const ACTIVE_LISTINGS_MAX_COUNT = 20;

export const LISTED_FIELDS_MAX_COUNT = 100;

export const LISTING_WRITES_PER_USER = createHourlyLimit('listingWritesPerUser', 120);

export const LISTING_REPORTS_PER_USER = createHourlyLimit('listingReportsPerUser', 60);

export const LISTING_DECISIONS_PER_USER = createHourlyLimit('listingDecisionsPerUser', 600);
