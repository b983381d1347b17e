import { createHourlyLimit } from '../../common/rateLimiter.js';

export const MEMBERSHIP_LIMITS = {
  accountNameMaxLength: 120,
  billingAddressMaxLength: 300,
  classNameMaxLength: 40,
  classPromotionMaxCount: 1000,
  contactEmailMaxCount: 5,
  externalIdMaxLength: 64,
  invitationLifetimeDays: 30,
  membershipReviewMaxCount: 500,
  taxIdMaxLength: 40,
} as const;

export const LINK_ATTEMPTS_PER_USER = createHourlyLimit('linkAttemptsPerUser', 20);

// Allows for a whole school behind one address.
export const LINK_ATTEMPTS_PER_IP = createHourlyLimit('linkAttemptsPerIp', 10_000);

export const INVITATIONS_PER_USER = createHourlyLimit('invitationsPerUser', 300);

/** Approvals, rejections and revocations share this limit. A bulk review counts once. */
export const MEMBERSHIP_CHANGES_PER_USER = createHourlyLimit('membershipChangesPerUser', 2000);

export const ACCOUNT_WRITES_PER_USER = createHourlyLimit('accountWritesPerUser', 600);

export const CLASS_WRITES_PER_USER = createHourlyLimit('classWritesPerUser', 600);
