import { t } from 'i18next';
import type { DistrictCalendar } from './dates';

/** "Today", "Yesterday" or "Fri 15 Jan" */
export function getDayTitle(calendar: DistrictCalendar, timestamp: string): string {
  switch (calendar.countDaysUntil(timestamp)) {
    case 0:
      return t('notifications.today');
    case -1:
      return t('notifications.yesterday');
    default:
      return calendar.formatDay(timestamp);
  }
}
