import type { InfiniteData, Query, QueryCache } from '@tanstack/react-query';
import type { Home, Page } from '../../types/api';
import type { Identified } from '../../types/cache';

/** The records in a query's data, whether that is a paged list, one record or Home. */
export type CachedRecords = {
  kind: 'list' | 'detail';
  topic: unknown;
  records: Identified[];
  /** False when the server has more records than these. */
  isComplete: boolean;
  /** Returns the query's data with `transform` applied to its records. */
  mapRecords: (transform: (records: Identified[]) => Identified[]) => unknown;
};

export function readRecords({ queryKey: [topic] }: Query, data: unknown): CachedRecords | null {
  if (typeof data !== 'object' || data === null) {
    return null;
  }
  if (topic === 'home') {
    const { latestNews } = data as Home;
    return {
      kind: 'list',
      topic: 'news',
      records: latestNews,
      isComplete: false,
      mapRecords: transform => ({ ...data, latestNews: transform(latestNews) }),
    };
  }
  if ('pages' in data) {
    const { pages } = data as InfiniteData<Page<Identified>>;
    return {
      kind: 'list',
      topic,
      records: pages.flatMap(page => page.items),
      isComplete: pages.at(-1)?.nextCursor === null,
      mapRecords: transform => ({
        ...data,
        pages: pages.map(page => ({ ...page, items: transform(page.items) })),
      }),
    };
  }
  if ('id' in data) {
    const records = [data as Identified];
    return {
      kind: 'detail',
      topic,
      records,
      isComplete: true,
      mapRecords: transform => transform(records)[0],
    };
  }
  return null;
}

/** Lists the queries that hold a copy of any of the records `ids` of `topic`. */
export function listRecordQueries(
  queryCache: QueryCache,
  topic: unknown,
  ids: Set<unknown>,
): (CachedRecords & { query: Query })[] {
  return queryCache.getAll().flatMap(query => {
    const cached = readRecords(query, query.state.data);
    return cached && cached.topic === topic && cached.records.some(({ id }) => ids.has(id))
      ? [{ ...cached, query }]
      : [];
  });
}
