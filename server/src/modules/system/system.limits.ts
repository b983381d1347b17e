import { createHourlyLimit } from '../../common/rateLimiter.js';

export const ERROR_REPORT_LIMITS = { frameMaxCount: 30, identifierMaxLength: 80 } as const;

export const ERROR_REPORTS_PER_IP = createHourlyLimit('errorReportsPerIp', 100);

/** Bounds the log's growth, however many addresses send reports. */
export const ERROR_REPORTS_IN_TOTAL = createHourlyLimit('errorReportsInTotal', 2000);
