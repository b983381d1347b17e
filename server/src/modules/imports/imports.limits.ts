import { DAY_MS, MINUTE_MS } from '../../common/dates.js';
import { MEGABYTE } from '../../common/limits.js';
import { createHourlyLimit } from '../../common/rateLimiter.js';

export const IMPORT_LIMITS = {
  importFileMaxBytes: 10 * MEGABYTE,
  importMaxRowCount: 20_000,
} as const;

/** The header is searched for in this many rows from the top of a sheet. */
export const HEADER_SEARCH_ROW_COUNT = 50;
/** Includes skipped rows, which `importMaxRowCount` does not. */
export const SHEET_MAX_ROW_COUNT = 50_000;

export const CSV_MAX_COLUMN_COUNT = 256;
export const CSV_ROW_MAX_LENGTH = 100_000;

export const WORKBOOK_MAX_INFLATED_BYTES = 40 * MEGABYTE;
/** Includes the empty cells above and to the left of each sheet's last value. */
export const WORKBOOK_MAX_CELL_COUNT = 3_000_000;

export const PREVIEW_MAX_ERROR_COUNT = 500;
export const PREVIEW_MAX_RECORD_COUNT = 100;
/** Applies to the changed accounts, and to each kind of decision. */
export const PREVIEW_MAX_CHANGE_COUNT = 500;
export const CELL_EXCERPT_LENGTH = 80;
/** Rows can be filtered by a column that has at most this many distinct values. */
export const ROW_FILTER_MAX_VALUE_COUNT = 30;

/** A committed import that reports no progress for this long has lost its job. */
export const IMPORT_STALL_TIMEOUT_MS = 5 * MINUTE_MS;
export const UNFINISHED_IMPORT_LIFETIME_MS = DAY_MS;

export const IMPORT_REQUESTS_PER_USER = createHourlyLimit('importRequestsPerUser', 300);
