export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

// Constructing an Intl.DateTimeFormat is far slower than using one.
const isoDateFormats = new Map<string, Intl.DateTimeFormat>();
const longDateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

/** Returns the calendar date of `instant` in `timeZone`, as YYYY-MM-DD. */
export function getLocalDate(instant: Date, timeZone: string): string {
  // The Swedish locale formats dates as ISO 8601.
  const format = isoDateFormats.get(timeZone) ?? new Intl.DateTimeFormat('sv-SE', { timeZone });
  isoDateFormats.set(timeZone, format);
  return format.format(instant);
}

export function addMilliseconds(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}

/** Adds `dayCount` days to a YYYY-MM-DD date. */
export function addDays(date: string, dayCount: number): string {
  return getLocalDate(addMilliseconds(new Date(date), dayCount * DAY_MS), 'UTC');
}

/** Formats a YYYY-MM-DD date as "15 January 2027". */
export function formatDate(date: string): string {
  return longDateFormat.format(new Date(date));
}
