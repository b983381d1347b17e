import { createHourlyLimit } from '../../common/rateLimiter.js';

export const CONTRACT_LIMITS = {
  contractNumberMaxLength: 40,
  /** In square metres. */
  propertyMaxArea: 100_000,
  propertyDescriptionMaxLength: 2000,
  propertyLabelMaxLength: 120,
  propertyMaxRooms: 500,
} as const;

/** Writes to contracts and to properties share this counter. */
export const CONTRACT_WRITES_PER_USER = createHourlyLimit('contractWritesPerUser', 600);
