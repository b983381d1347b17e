import { DAY_MS, MINUTE_MS } from '../../common/dates.js';
import { MEGABYTE } from '../../common/limits.js';
import { HOUR_SECONDS, type RateLimit } from '../../common/rateLimiter.js';

export const IMPORT_LIMITS = {
  importFileMaxBytes: 10 * MEGABYTE,
  importMaxRowCount: 20_000,
} as const;

/** The header is searched for in this many rows from the top of a sheet. */
export const HEADER_SEARCH_ROW_COUNT = 50;

export const CSV_MAX_COLUMN_COUNT = 256;
export const CSV_ROW_MAX_LENGTH = 100_000;
/** Includes empty rows, which `importMaxRowCount` does not. */
export const CSV_MAX_RECORD_COUNT = 50_000;

export const WORKBOOK_MAX_INFLATED_BYTES = 40 * MEGABYTE;
/** Includes the empty cells above and to the left of each sheet's last value. */
export const WORKBOOK_MAX_CELL_COUNT = 3_000_000;

export const PREVIEW_MAX_ERROR_COUNT = 500;
export const PREVIEW_MAX_RECORD_COUNT = 100;

/** A running import that reports no progress for this long has lost its server process. */
export const IMPORT_STALL_TIMEOUT_MS = 5 * MINUTE_MS;
export const UNFINISHED_IMPORT_LIFETIME_MS = DAY_MS;

export const IMPORT_REQUESTS_PER_USER: RateLimit = {
  name: 'importRequestsPerUser',
  requestCount: 300,
  windowSeconds: HOUR_SECONDS,
};
