import type { Moment } from 'moment';
// The full time zone database would add 0.7 MB to the bundle.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

export const MINUTE_MS = 60_000;
export const HOUR_MINUTES = 60;
export const DAY_MINUTES = 24 * HOUR_MINUTES;

const ISO_DATE_FORMAT = 'YYYY-MM-DD';
export const DAYS_PER_WEEK = 7;

/** Returns the YYYY-MM month of a YYYY-MM-DD date. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

/**
 * Reads and formats dates in the district's time zone, whatever the phone's zone is.
 * Each `value` is an ISO 8601 timestamp or a YYYY-MM-DD date.
 */
export class DistrictCalendar {
  private readonly timeZone: string;

  constructor(timeZone: string) {
    this.timeZone = timeZone;
  }

  getNow(): Moment {
    return moment.tz(this.timeZone);
  }

  parseDate(value: string): Moment {
    return moment.tz(value, this.timeZone);
  }

  getToday(): string {
    return this.getNow().format(ISO_DATE_FORMAT);
  }

  /** Returns the YYYY-MM-DD date of `value`. */
  getDate(value: string): string {
    return this.parseDate(value).format(ISO_DATE_FORMAT);
  }

  /** Returns the ISO 8601 timestamp `hourCount` hours after the start of the current hour. */
  getFullHour(hourCount: number): string {
    return this.getNow().startOf('hour').add(hourCount, 'hours').toISOString();
  }

  /** Returns the ISO 8601 timestamp of an HH:mm `time` on a YYYY-MM-DD `date`. */
  toTimestamp(date: string, time: string): string {
    return this.parseDate(`${date}T${time}`).toISOString();
  }

  /** Returns a YYYY-MM-DD date. */
  addDays(value: string, dayCount: number): string {
    return this.parseDate(value).add(dayCount, 'days').format(ISO_DATE_FORMAT);
  }

  addMonths(month: string, monthCount: number): string {
    return this.parseDate(month).add(monthCount, 'months').format('YYYY-MM');
  }

  /** Returns the first and the last YYYY-MM-DD date of a YYYY-MM `month`. */
  getMonthRange(month: string): { from: string; to: string } {
    return {
      from: `${month}-01`,
      to: this.parseDate(month).endOf('month').format(ISO_DATE_FORMAT),
    };
  }

  /** Lists the dates of every Monday-to-Sunday week that overlaps `month`. */
  listWeeks(month: string): string[][] {
    const weeks: string[][] = [];
    let monday = this.parseDate(month).startOf('isoWeek').format(ISO_DATE_FORMAT);
    while (getMonth(monday) <= month) {
      weeks.push(
        Array.from({ length: DAYS_PER_WEEK }, (_, offset) => this.addDays(monday, offset)),
      );
      monday = this.addDays(monday, DAYS_PER_WEEK);
    }
    return weeks;
  }

  /** Counts calendar days from today; the result is negative for a past date. */
  countDaysUntil(value: string): number {
    return this.parseDate(value).startOf('day').diff(this.getNow().startOf('day'), 'days');
  }

  /** "15 Jan 2027" */
  formatDate(value: string): string {
    return this.parseDate(value).format('D MMM YYYY');
  }

  /** "15 Jan" */
  formatDayAndMonth(value: string): string {
    return this.parseDate(value).format('D MMM');
  }

  /** "15 Jan", with the year when it is not the current one. */
  formatShortDate(value: string): string {
    const date = this.parseDate(value);
    return date.isSame(this.getNow(), 'year') ? date.format('D MMM') : this.formatDate(value);
  }

  /** "Fri" */
  formatWeekday(value: string): string {
    return this.parseDate(value).format('ddd');
  }

  /** "Fri 15 Jan" */
  formatDay(value: string): string {
    return `${this.formatWeekday(value)} ${this.formatShortDate(value)}`;
  }

  /** "January 2027" */
  formatMonth(value: string): string {
    return this.parseDate(value).format('MMMM YYYY');
  }

  /** "January", with the year when it is not the current one. */
  formatMonthName(value: string): string {
    const date = this.parseDate(value);
    return date.isSame(this.getNow(), 'year') ? date.format('MMMM') : this.formatMonth(value);
  }

  /** "Jan 2027" */
  formatShortMonthAndYear(value: string): string {
    return this.parseDate(value).format('MMM YYYY');
  }

  /** "Jan" */
  formatShortMonth(value: string): string {
    return this.parseDate(value).format('MMM');
  }

  /** "09:43" */
  formatTime(value: string): string {
    return this.parseDate(value).format('HH:mm');
  }

  /** "15 Jan, 09:43" */
  formatDateTime(value: string): string {
    return `${this.formatShortDate(value)}, ${this.formatTime(value)}`;
  }

  /** "Fri 15 Jan, 09:43" */
  formatDayAndTime(value: string): string {
    return `${this.formatWeekday(value)} ${this.formatDateTime(value)}`;
  }
}
