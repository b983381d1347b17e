import { t } from 'i18next';
import type { User } from '../../types/api';
import type { NewsItem, NewsSection, PostType } from '../../types/news';
import type { DistrictCalendar } from '../dates';
import { getReadableSections, isMentor, isStaff } from '../memberships/memberships';
import { joinNames } from '../text';

const NEWS_SECTIONS: NewsSection[] = ['school', 'apartment', 'office', 'city'];

const NAMED_CLASS_MAX_COUNT = 3;

export function isNewsSection(section: string): section is NewsSection {
  return NEWS_SECTIONS.some(newsSection => newsSection === section);
}

export function getNewsSections(user: User | null): NewsSection[] {
  return getReadableSections(user).filter(isNewsSection);
}

/** An item that an earlier release cached has no `classNames`. */
export function getClassNames(item: Partial<NewsItem>): string[] {
  return item.classNames ?? [];
}

/** "School", "For 5B and 7C" or "For 6 classes" */
export function describeSource(item: NewsItem): string {
  const classNames = getClassNames(item);
  if (classNames.length === 0) {
    return t(`news.sections.${item.section}`);
  }
  return classNames.length > NAMED_CLASS_MAX_COUNT
    ? t('news.forClassCount', { total: classNames.length })
    : t('news.forClasses', { names: joinNames(classNames) });
}

/** Lists what `user` can publish in `section`, in display order. */
export function listPostTypes(user: User, section: NewsSection): PostType[] {
  const classTypes: PostType[] = section === 'school' ? ['classAnnouncement'] : [];
  if (isStaff(user, section)) {
    return ['news', 'announcement', ...classTypes];
  }
  return isMentor(user) ? classTypes : [];
}

/** Staff manage their section's items, and a mentor their own announcements to classes. */
export function canManageItem(user: User | null, item: NewsItem): boolean {
  return (
    isStaff(user, item.section) ||
    (item.isAuthor && getClassNames(item).length > 0 && isMentor(user))
  );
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
