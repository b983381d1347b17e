import { createHourlyLimit } from '../../common/rateLimiter.js';

export const CONTRACT_LIMITS = {
  /** A contract ends soon from this many days before its last day. */
  contractEndNoticeDayCount: 60,
  contractNumberMaxLength: 40,
  /** In square metres. */
  propertyMaxArea: 100_000,
  propertyDescriptionMaxLength: 2000,
  propertyLabelMaxLength: 120,
  propertyMaxRooms: 500,
  rentChangeMaxCount: 50,
} as const;

/** Writes to contracts and to properties share this counter. */
export const CONTRACT_WRITES_PER_USER = createHourlyLimit('contractWritesPerUser', 600);
