import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { filterCachedLists, type OfflineList } from '../../services/cache/filterCachedLists';
import type { Page } from '../../types/api';
import type { Identified } from '../../types/cache';
import { isAccessError } from '../../utils/apiError';
import { useIsOnline } from './useIsOnline';

export type PagedQuery<Item> = Omit<UseInfiniteQueryResult<Item[]>, 'promise'>;

export type PagedQueryOptions<Item> = {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  /** Offline, builds the list from the cached records. `queryKey` must end with the list's filter. */
  offlineList?: OfflineList<Item>;
  /** False keeps the list out of the offline cache, as for search results. */
  isPersisted?: boolean;
  /** True keeps the list when the offline cache is full. */
  isEssential?: boolean;
  isEnabled?: boolean;
  /** False postpones refetches until it is true again. */
  isSubscribed?: boolean;
  /** For a list that changes with time alone, and therefore without a push message. */
  refetchIntervalMs?: number;
};

/** An item that moved between two page requests is in both pages; its later copy is kept. */
function mergePages<Item extends Identified>({ pages }: InfiniteData<Page<Item>>): Item[] {
  const itemsById = new Map(pages.flatMap(page => page.items).map(item => [item.id, item]));
  return [...itemsById.values()];
}

/** Loads a cursor-paged list. `data` holds the items of every loaded page. */
export function usePagedQuery<Item extends Identified>({
  queryKey,
  fetchPage,
  offlineList,
  isPersisted,
  isEssential,
  isEnabled = true,
  isSubscribed = true,
  refetchIntervalMs,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: mergePages<Item>,
    enabled: isEnabled,
    subscribed: isSubscribed,
    refetchInterval: refetchIntervalMs,
    meta: { isPersisted, isEssential, isListed: offlineList?.isListed },
  });

  if (isOnline || !offlineList || isAccessError(query.error)) {
    return query;
  }
  return { ...query, ...filterCachedLists(queryClient, queryKey, offlineList) };
}
