import { HOUR_SECONDS, type RateLimit } from '../../common/rateLimiter.js';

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

export const REQUESTS_PER_USER: RateLimit = {
  name: 'requestsPerUser',
  requestCount: 120,
  windowSeconds: HOUR_SECONDS,
};

// Anyone can obtain another guest token, so the limit per user does not bound guests.
export const GUEST_REPORTS_PER_IP: RateLimit = {
  name: 'guestReportsPerIp',
  requestCount: 120,
  windowSeconds: HOUR_SECONDS,
};

/** Status changes, assignments, comments, attachments and pass revocations share this limit. */
export const REQUEST_ACTIONS_PER_USER: RateLimit = {
  name: 'requestActionsPerUser',
  requestCount: 2000,
  windowSeconds: HOUR_SECONDS,
};

export const PASS_CHECKS_PER_USER: RateLimit = {
  name: 'passChecksPerUser',
  requestCount: 1000,
  windowSeconds: HOUR_SECONDS,
};

export const POSITION_UPDATES_PER_USER: RateLimit = {
  name: 'positionUpdatesPerUser',
  requestCount: 3600,
  windowSeconds: HOUR_SECONDS,
};
