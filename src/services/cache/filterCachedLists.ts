import { hashKey, type Query, type QueryClient, type QueryKey } from '@tanstack/react-query';
import type { Identified, ListFilter } from '../../types/cache';
import { readRecords } from './cachedRecords';

export type OfflineList<Item> = ListFilter<Item> & {
  /** Key prefixes of the queries to take records from. The default is the list's key without its filter. */
  sourceKeys?: QueryKey[];
  /** True when the sources are known to hold every matching record. */
  isFullyCached?: boolean;
};

export type CachedList<Item> = { data: Item[]; dataUpdatedAt: number };

/** A list's key ends with its filter. True when `source` has only conditions that `queryKey` has too. */
function hasWiderFilter({ queryKey: sourceKey }: Query, queryKey: QueryKey): boolean {
  const filter = queryKey.at(-1) as Record<string, unknown>;
  return (
    hashKey(sourceKey.slice(0, -1)) === hashKey(queryKey.slice(0, -1)) &&
    Object.entries(sourceKey.at(-1) as object).every(
      ([name, value]) => value === undefined || hashKey([value]) === hashKey([filter[name]]),
    )
  );
}

/**
 * Builds the list `queryKey` from cached records. Returns null when its own data is the best there
 * is, or when nothing matches and the server may have more.
 */
export function filterCachedLists<Item extends Identified>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  {
    isListed,
    compareItems,
    isFullyCached,
    sourceKeys = [queryKey.slice(0, -1)],
  }: OfflineList<Item>,
): CachedList<Item> | null {
  const cachedQueries = sourceKeys
    .flatMap(sourceKey => queryClient.getQueryCache().findAll({ queryKey: sourceKey }))
    .flatMap(query => {
      const cached = readRecords(query, query.state.data);
      return cached ? [{ ...cached, query, updatedAtMs: query.state.dataUpdatedAt }] : [];
    })
    .sort((left, right) => left.updatedAtMs - right.updatedAtMs);

  // Whatever an older query adds to a complete list has been removed since.
  const completeList = cachedQueries
    .filter(({ query, isComplete }) => isComplete && hasWiderFilter(query, queryKey))
    .at(-1);
  const sources = cachedQueries.slice(completeList ? cachedQueries.indexOf(completeList) : 0);
  if (sources.every(({ query }) => query.queryHash === hashKey(queryKey))) {
    return null;
  }

  const records = sources.flatMap(source => source.records as Item[]);
  const recordsById = new Map(records.map(record => [record.id, record]));
  const data = [...recordsById.values()].filter(isListed).sort(compareItems);
  if (data.length === 0 && !completeList && !isFullyCached) {
    return null;
  }
  return { data, dataUpdatedAt: (completeList ?? sources.at(-1))?.updatedAtMs ?? 0 };
}
