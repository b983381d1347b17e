import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { Page } from '../../types/api';
import { isAccessError } from '../../utils/apiError';

export type CachedCopy<Item> = { data: Item | undefined; dataUpdatedAt: number };

export type ListedRecordQuery<Item> = CachedCopy<Item> &
  Pick<UseQueryResult, 'error' | 'isFetching' | 'isRefetchError' | 'refetch'> & {
    isNotFound: boolean;
  };

type ListedRecordOptions<Item> = {
  id: string;
  queryKey: QueryKey;
  fetchRecord: (id: string) => Promise<Item>;
  /** The common prefix of the paged lists that may hold the record. */
  listQueryKey: QueryKey;
  /** A copy from a query that is not a paged list. */
  otherCopy?: CachedCopy<Item>;
};

export function findListedCopies<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  id: string,
): CachedCopy<Item>[] {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey })
    .map(([listKey, list]) => ({
      data: list?.pages.flatMap(page => page.items).find(item => item.id === id),
      dataUpdatedAt: queryClient.getQueryState(listKey)?.dataUpdatedAt ?? 0,
    }));
}

export function findNewestCopy<Item>(copies: CachedCopy<Item>[]): CachedCopy<Item> {
  const [newestCopy] = copies
    .filter(copy => copy.data !== undefined)
    .sort((left, right) => right.dataUpdatedAt - left.dataUpdatedAt);
  return newestCopy ?? { data: undefined, dataUpdatedAt: 0 };
}

/**
 * Loads a record that its lists hold in full. `data` is the newest cached copy, so the record opens
 * at once, and offline. A 404 hides every copy and refetches the lists.
 */
export function useListedRecord<Item extends { id: string }>({
  id,
  queryKey,
  fetchRecord,
  listQueryKey,
  otherCopy,
}: ListedRecordOptions<Item>): ListedRecordQuery<Item> {
  const queryClient = useQueryClient();
  const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery({
    queryKey,
    queryFn: () => fetchRecord(id),
  });
  const isNotFound = isAccessError(error);

  const refreshLists = useEffectEvent(() =>
    queryClient.invalidateQueries({ queryKey: listQueryKey }),
  );
  useEffect(() => {
    if (isNotFound) {
      void refreshLists();
    }
  }, [isNotFound]);

  const copies = [
    { data, dataUpdatedAt },
    ...findListedCopies<Item>(queryClient, listQueryKey, id),
  ];
  const newestCopy = findNewestCopy(copies.concat(otherCopy ?? []));

  return {
    data: isNotFound ? undefined : newestCopy.data,
    dataUpdatedAt: newestCopy.dataUpdatedAt,
    error,
    isFetching,
    isNotFound,
    isRefetchError: error !== null,
    refetch,
  };
}
