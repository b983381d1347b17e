import { HOUR_SECONDS, type RateLimit } from '../../common/rateLimiter.js';

export const MEMBERSHIP_LIMITS = {
  accountNameMaxLength: 120,
  classNameMaxLength: 40,
  contactEmailMaxCount: 5,
  externalIdMaxLength: 64,
  invitationLifetimeDays: 30,
  membershipReviewMaxCount: 500,
} as const;

export const LINK_ATTEMPTS_PER_USER: RateLimit = {
  name: 'linkAttemptsPerUser',
  requestCount: 20,
  windowSeconds: HOUR_SECONDS,
};

// Allows for a whole school behind one address.
export const LINK_ATTEMPTS_PER_IP: RateLimit = {
  name: 'linkAttemptsPerIp',
  requestCount: 10_000,
  windowSeconds: HOUR_SECONDS,
};

export const INVITATIONS_PER_USER: RateLimit = {
  name: 'invitationsPerUser',
  requestCount: 300,
  windowSeconds: HOUR_SECONDS,
};

/** Approvals, rejections and revocations share this limit. A bulk review counts once. */
export const MEMBERSHIP_CHANGES_PER_USER: RateLimit = {
  name: 'membershipChangesPerUser',
  requestCount: 2000,
  windowSeconds: HOUR_SECONDS,
};

export const ACCOUNT_WRITES_PER_USER: RateLimit = {
  name: 'accountWritesPerUser',
  requestCount: 600,
  windowSeconds: HOUR_SECONDS,
};

export const CLASS_WRITES_PER_USER: RateLimit = {
  name: 'classWritesPerUser',
  requestCount: 600,
  windowSeconds: HOUR_SECONDS,
};
