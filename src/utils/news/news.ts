import { t } from 'i18next';
import type { User } from '../../types/api';
import type { NewsSection } from '../../types/news';
import type { DistrictCalendar } from '../dates';
import { getReadableSections } from '../memberships/memberships';

const NEWS_SECTIONS: NewsSection[] = ['school', 'apartment', 'office', 'city'];

export function isNewsSection(section: string): section is NewsSection {
  return NEWS_SECTIONS.some(newsSection => newsSection === section);
}

export function getNewsSections(user: User | null): NewsSection[] {
  return getReadableSections(user).filter(isNewsSection);
}

/** "Just now", "5 minutes ago", "2 hours ago", "Yesterday" or "15 Jan" */
export function formatAge(timestamp: string, calendar: DistrictCalendar): string {
  const minuteCount = calendar.getNow().diff(timestamp, 'minutes');
  if (minuteCount < 1) {
    return t('news.age.now');
  }
  if (minuteCount < 60) {
    return t('news.age.minutes', { count: minuteCount });
  }
  switch (calendar.countDaysUntil(timestamp)) {
    case 0:
      return t('news.age.hours', { count: Math.floor(minuteCount / 60) });
    case -1:
      return t('news.age.yesterday');
    default:
      return calendar.formatShortDate(timestamp);
  }
}
