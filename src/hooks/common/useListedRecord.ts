import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { listRecordQueries } from '../../services/cache/cachedRecords';
import type { Identified } from '../../types/cache';
import { isAccessError } from '../../utils/apiError';

export type CachedCopy<Item> = { data: Item | undefined; dataUpdatedAt: number };

export type ListedRecordQuery<Item> = CachedCopy<Item> &
  Pick<UseQueryResult, 'error' | 'isFetching' | 'isRefetchError' | 'refetch'> & {
    isNotFound: boolean;
  };

type ListedRecordOptions<Item> = {
  id: string;
  /** Starts with the topic of the record's lists, and ends with `id`. */
  queryKey: QueryKey;
  fetchRecord: (id: string) => Promise<Item>;
};

export function findNewestCopy<Item extends Identified>(
  queryClient: QueryClient,
  topic: unknown,
  id: string,
): CachedCopy<Item> {
  const [newest] = listRecordQueries(queryClient.getQueryCache(), topic, new Set([id])).sort(
    (left, right) => right.query.state.dataUpdatedAt - left.query.state.dataUpdatedAt,
  );
  return {
    data: newest?.records.find(record => record.id === id) as Item | undefined,
    dataUpdatedAt: newest?.query.state.dataUpdatedAt ?? 0,
  };
}

/** Loads a record that its lists hold in full, so that it opens at once, and offline. */
export function useListedRecord<Item extends Identified>({
  id,
  queryKey,
  fetchRecord,
}: ListedRecordOptions<Item>): ListedRecordQuery<Item> {
  const queryClient = useQueryClient();
  const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery({
    queryKey,
    queryFn: () => fetchRecord(id),
  });
  const isNotFound = isAccessError(error);
  const newestCopy = findNewestCopy<Item>(queryClient, queryKey[0], id);
  const isListNewer = !isNotFound && newestCopy.dataUpdatedAt > (data ? dataUpdatedAt : 0);

  return {
    ...(isListNewer ? newestCopy : { data, dataUpdatedAt }),
    error,
    isFetching,
    isNotFound,
    isRefetchError: error !== null,
    refetch,
  };
}
