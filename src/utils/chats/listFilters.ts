import type { ListFilter } from '../../types/cache';
import type { InboxFilter, Thread } from '../../types/chats';
import { compareDates, matchesValue } from '../listFilters/conditions';

export function createThreadFilter({ section, status }: Partial<InboxFilter>): ListFilter<Thread> {
  return {
    isListed: thread =>
      matchesValue(thread.section, section) && (status !== 'unread' || thread.unreadCount > 0),
    compareItems: (left, right) =>
      compareDates(right.lastMessageAt ?? '', left.lastMessageAt ?? ''),
  };
}
