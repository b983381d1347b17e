import { DateTime } from 'luxon';
import type { Clock } from '../adapters/clock.js';
import type { Config } from '../config.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export type TimeRange = { start: Date; end: Date };

// Constructing an Intl.DateTimeFormat is far slower than using one.
const isoDateFormats = new Map<string, Intl.DateTimeFormat>();
const longDateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
const monthFormat = new Intl.DateTimeFormat('en-GB', {
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});

/** Returns the calendar date of `instant` in `timeZone`, as YYYY-MM-DD. */
export function getLocalDate(instant: Date, timeZone: string): string {
  // The Swedish locale formats dates as ISO 8601.
  const format = isoDateFormats.get(timeZone) ?? new Intl.DateTimeFormat('sv-SE', { timeZone });
  isoDateFormats.set(timeZone, format);
  return format.format(instant);
}

/** Returns the current date in the configured time zone, as YYYY-MM-DD. */
export function getToday({ clock, config }: { clock: Clock; config: Config }): string {
  return getLocalDate(clock.now(), config.TIME_ZONE);
}

/** Returns the hour of `instant` in `timeZone`, from 0 to 23. */
export function getLocalHour(instant: Date, timeZone: string): number {
  return DateTime.fromJSDate(instant, { zone: timeZone }).hour;
}

/** Returns the instant of an HH:mm `time` on a YYYY-MM-DD `date` in `timeZone`. */
export function getLocalInstant(date: string, time: string, timeZone: string): Date {
  return DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).toJSDate();
}

/** Returns the midnights that bound a YYYY-MM-DD `date` in `timeZone`. `end` is exclusive. */
export function getLocalDayRange(date: string, timeZone: string): TimeRange {
  return {
    start: getLocalInstant(date, '00:00', timeZone),
    end: getLocalInstant(date, '24:00', timeZone),
  };
}

/** Returns the first and the last day of a YYYY-MM `month`. */
export function getMonthDays(month: string): { firstDate: string; lastDate: string } {
  const lastDate = DateTime.fromISO(month, { zone: 'UTC' }).endOf('month').toFormat('yyyy-MM-dd');
  return { firstDate: `${month}-01`, lastDate };
}

export function addMilliseconds(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}

/** Adds `dayCount` days to a YYYY-MM-DD date. */
export function addDays(date: string, dayCount: number): string {
  return getLocalDate(addMilliseconds(new Date(date), dayCount * DAY_MS), 'UTC');
}

/** Returns the YYYY-MM month of a YYYY-MM-DD date. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

/** Adds `monthCount` months to a YYYY-MM `month`. */
export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(month);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

/** Formats a YYYY-MM `month` as "January 2027". */
export function formatMonth(month: string): string {
  return monthFormat.format(new Date(month));
}

/** Formats a YYYY-MM-DD date as "15 January 2027". */
export function formatDate(date: string): string {
  return longDateFormat.format(new Date(date));
}

/** Formats the time of `instant` in `timeZone` as "09:30". */
export function formatLocalTime(instant: Date, timeZone: string): string {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toFormat('HH:mm');
}
