import type { Moment } from 'moment';
// The full time zone database would add 0.7 MB to the bundle.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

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

  /** Counts calendar days from today; the result is negative for a past date. */
  countDaysUntil(value: string): number {
    return this.parseDate(value).startOf('day').diff(this.getNow().startOf('day'), 'days');
  }

  /** "15 Jan 2027" */
  formatDate(value: string): string {
    return this.parseDate(value).format('D MMM YYYY');
  }

  /** "15 Jan", with the year when it is not the current one. */
  formatShortDate(value: string): string {
    const date = this.parseDate(value);
    return date.isSame(this.getNow(), 'year') ? date.format('D MMM') : this.formatDate(value);
  }

  /** "09:43" */
  formatTime(value: string): string {
    return this.parseDate(value).format('HH:mm');
  }

  /** "15 Jan, 09:43" */
  formatDateTime(value: string): string {
    return `${this.formatShortDate(value)}, ${this.formatTime(value)}`;
  }
}
