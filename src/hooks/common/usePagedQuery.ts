import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page } from '../../types/api';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

export type PagedQueryOptions<Item> = {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  /** False keeps the list out of the offline cache, as for search results. */
  isPersisted?: boolean;
  isEnabled?: boolean;
};

/** An item that moved between two page requests is in both pages; its later copy is kept. */
function mergePages<Item extends { id: string }>({ pages }: InfiniteData<Page<Item>>): Item[] {
  const itemsById = new Map(pages.flatMap(page => page.items).map(item => [item.id, item]));
  return [...itemsById.values()];
}

/** Loads a cursor-paged list. `data` holds the items of every loaded page. */
export function usePagedQuery<Item extends { id: string }>({
  queryKey,
  fetchPage,
  isPersisted,
  isEnabled = true,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: mergePages<Item>,
    enabled: isEnabled,
    meta: { isPersisted },
  });
}
