import type { ListFilter } from '../../types/cache';
import type { InboxFilter, Thread } from '../../types/chats';
import { compareDates, matchesValue } from '../listFilters/conditions';
import { matchesSearch } from '../listFilters/search';
import { describeThread } from './threads';

function listSearchedNames(thread: Thread): (string | null)[] {
  const accountNames = thread.ownerMemberships.flatMap(({ billingAccountName, className }) => [
    billingAccountName,
    className,
  ]);
  return [describeThread(thread).title, ...accountNames];
}

export function createThreadFilter({
  section,
  status,
  search,
}: Partial<InboxFilter>): ListFilter<Thread> {
  return {
    isListed: thread =>
      matchesValue(thread.section, section) &&
      (status !== 'unread' || thread.unreadCount > 0) &&
      matchesSearch(listSearchedNames(thread), search),
    compareItems: (left, right) =>
      compareDates(right.lastMessageAt ?? '', left.lastMessageAt ?? ''),
  };
}
