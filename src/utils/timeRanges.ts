import { t } from 'i18next';
import type { Moment } from 'moment';
import { HOUR_MINUTES, MINUTE_MS, type DistrictCalendar } from './dates';

/** ISO 8601 timestamps. */
type Period = { start: string; end: string };

export function getDurationMinutes({ start, end }: Period): number {
  return Math.ceil((Date.parse(end) - Date.parse(start)) / MINUTE_MS);
}

/** "30 min", "4 h" or "1 h 30 min" */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / HOUR_MINUTES);
  const minutes = totalMinutes % HOUR_MINUTES;
  if (hours === 0) {
    return t('common.duration.minutes', { minutes });
  }
  return minutes === 0
    ? t('common.duration.hours', { hours })
    : t('common.duration.hoursAndMinutes', { hours, minutes });
}

/** "11:00–12:30" */
export function formatTimeRange({ start, end }: Period, calendar: DistrictCalendar): string {
  return `${calendar.formatTime(start)}–${calendar.formatTime(end)}`;
}

/** Moves the end by as much local time as the start, so that a clock change does not shift it. */
export function getMovedEnd(
  { start, end }: Period,
  newStart: string,
  calendar: DistrictCalendar,
): string {
  // utc(true) keeps the local date and time, in a zone that has no clock changes.
  const parseLocalTime = (timestamp: string): Moment => calendar.parseDate(timestamp).utc(true);
  const movedEnd = parseLocalTime(end).add(parseLocalTime(newStart).diff(parseLocalTime(start)));
  return calendar.toTimestamp(movedEnd.format('YYYY-MM-DD'), movedEnd.format('HH:mm'));
}
