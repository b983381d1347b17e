import { createHourlyLimit } from '../../common/rateLimiter.js';

export const SCHEDULE_LIMITS = {
  /** For one account. */
  discountMaxCount: 20,
  scheduleDueDateMaxCount: 60,
  scheduleMaxLeadDayCount: 90,
  /** Applies to a schedule's classes, and separately to its accounts. */
  scheduleRecipientMaxCount: 1000,
} as const;

/** A new due date can be this many days in the past. An earlier one is most likely a mistyped year. */
export const DUE_DATE_MAX_AGE_DAY_COUNT = 366;

/** Bounds how long one step of a billing run occupies the event loop. */
export const INVOICES_PER_RUN_STEP = 200;

export const PREVIEW_MAX_INVOICE_COUNT = 20;

/** Writes to schedules and discounts, and previews of a save, share this counter. */
export const SCHEDULE_WRITES_PER_USER = createHourlyLimit('scheduleWritesPerUser', 600);
