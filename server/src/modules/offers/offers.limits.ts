import { createHourlyLimit } from '../../common/rateLimiter.js';

export const OFFER_LIMITS = {
  offerClassMaxCount: 100,
  offerDescriptionMaxLength: 2000,
  offerMaxDaysAhead: 365,
  /** Publishing and cancelling are one transaction each, which this bounds. */
  offerStudentMaxCount: 2000,
} as const;

/** The most rows in Home's `openOffers`. */
export const OPEN_OFFER_MAX_COUNT = 50;

/** Publishing, editing, reminding and cancelling share this limit. */
export const OFFER_WRITES_PER_USER = createHourlyLimit('offerWritesPerUser', 120);
/** Accepting, declining and removing a student share this limit. */
export const OFFER_RESPONSES_PER_USER = createHourlyLimit('offerResponsesPerUser', 600);
/** Each withdrawal uses up an invoice number, and sends the family two emails. */
export const OFFER_WITHDRAWALS_PER_USER = createHourlyLimit('offerWithdrawalsPerUser', 20);
