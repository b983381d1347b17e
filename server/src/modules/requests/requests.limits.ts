import { createHourlyLimit } from '../../common/rateLimiter.js';

export const REQUEST_LIMITS = {
  addressMaxLength: 200,
  carPassMaxDaysAhead: 30,
  carPassMaxHours: 24,
  cleaningMinDaysAhead: 1,
  guestNameMaxLength: 80,
  guestNameMinLength: 2,
  plateMaxLength: 12,
  problemTextMaxLength: 2000,
  problemTextMinLength: 10,
  requestAttachmentMaxCount: 10,
  requestCommentMaxCount: 200,
  requestCommentMaxLength: 2000,
  requestMaxDaysAhead: 365,
} as const;

export const POSITION_LIFETIME_MINUTES = 15;

export const NOTE_MAX_COUNT = 200;

export const TARGET_MAX_DAYS = 90;

export const REQUESTS_PER_USER = createHourlyLimit('requestsPerUser', 120);

// Anyone can obtain another guest token, so the limit per user does not bound guests.
export const GUEST_REPORTS_PER_IP = createHourlyLimit('guestReportsPerIp', 120);

/** Every change to a request, a pass or a target shares this limit, except a position. */
export const REQUEST_ACTIONS_PER_USER = createHourlyLimit('requestActionsPerUser', 2000);

export const PASS_CHECKS_PER_USER = createHourlyLimit('passChecksPerUser', 1000);

// The app searches while the guard types.
export const PASS_SEARCHES_PER_USER = createHourlyLimit('passSearchesPerUser', 3600);

export const POSITION_UPDATES_PER_USER = createHourlyLimit('positionUpdatesPerUser', 3600);
