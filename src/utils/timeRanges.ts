import { t } from 'i18next';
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
