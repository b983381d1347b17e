import { HOUR_SECONDS, type RateLimit } from '../../common/rateLimiter.js';

export const ERROR_REPORT_LIMITS = { frameMaxCount: 30, identifierMaxLength: 80 } as const;

export const ERROR_REPORTS_PER_IP: RateLimit = {
  name: 'errorReportsPerIp',
  requestCount: 100,
  windowSeconds: HOUR_SECONDS,
};

/** Bounds the log's growth, however many addresses send reports. */
export const ERROR_REPORTS_IN_TOTAL: RateLimit = {
  name: 'errorReportsInTotal',
  requestCount: 2000,
  windowSeconds: HOUR_SECONDS,
};
