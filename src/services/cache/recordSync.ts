import { replaceEqualDeep, type Query, type QueryClient } from '@tanstack/react-query';
import type { Identified } from '../../types/cache';
import { listRecordQueries, readRecords, type CachedRecords } from './cachedRecords';

/** `requestedAtMs` is when the request started: data that arrived later may be newer than its response. */
export type QueryResponse = { query: Query; previousData: unknown; requestedAtMs: number };

/** Unlike `setQueryData`, this keeps the time at which the query was last fetched. */
function replaceData(query: Query, data: unknown): void {
  const sharedData = replaceEqualDeep(query.state.data, data);
  if (sharedData !== query.state.data) {
    query.setState({ data: sharedData });
  }
}

/** A list's row gains none of the fields that only a detail has. */
function mergeRecord(record: Identified, newerRecord: Identified | undefined): Identified {
  const newerFields = Object.entries(newerRecord ?? {}).filter(([name]) => name in record);
  return { ...record, ...Object.fromEntries(newerFields) };
}

/** Omits the records that newer ones have only pushed beyond the last loaded page. */
function listDroppedRecords(previous: CachedRecords, current: CachedRecords): Identified[] {
  const currentIds = new Set(current.records.map(({ id }) => id));
  const isMissing = ({ id }: Identified): boolean => !currentIds.has(id);
  if (current.isComplete) {
    return previous.records.filter(isMissing);
  }
  if (previous.records.every(isMissing)) {
    return [];
  }
  const lastIndex = previous.records.findIndex(({ id }) => id === current.records.at(-1)?.id);
  return previous.records.slice(0, lastIndex === -1 ? undefined : lastIndex).filter(isMissing);
}

function refetchIfActive(queryClient: QueryClient, { queryKey }: Query): void {
  void queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
}

/** Copies the records of a response over their older copies. */
export function updateOlderCopies(
  queryClient: QueryClient,
  { query: source, requestedAtMs }: QueryResponse,
): void {
  const current = readRecords(source, source.state.data);
  if (!current) {
    return;
  }
  const recordsById = new Map(current.records.map(record => [record.id, record]));
  const ids = new Set(recordsById.keys());
  const targets = listRecordQueries(queryClient.getQueryCache(), current.topic, ids);

  for (const { query, kind, mapRecords } of targets) {
    // An open detail is refetched instead: a row lacks the history and actions of its new status.
    const isMergeable = kind === 'list' || (!query.isActive() && query.meta?.isPersisted !== false);
    if (isMergeable && query !== source && query.state.dataUpdatedAt <= requestedAtMs) {
      replaceData(
        query,
        mapRecords(records =>
          records.map(record => mergeRecord(record, recordsById.get(record.id))),
        ),
      );
    }
  }
}

/**
 * A record that has left a list, although its cached copy matches the list's filter, was changed or
 * removed. Its older copies are erased, or refetched where they are on screen.
 */
export function eraseOutdatedCopies(
  queryClient: QueryClient,
  { query: source, previousData, requestedAtMs }: QueryResponse,
): void {
  const previous = readRecords(source, previousData);
  const current = readRecords(source, source.state.data);
  if (!previous || current?.kind !== 'list') {
    return;
  }
  const outdatedRecords = listDroppedRecords(previous, current).filter(
    record => source.meta?.isListed?.(record) ?? true,
  );
  const ids = new Set(outdatedRecords.map(({ id }) => id));
  const targets = listRecordQueries(queryClient.getQueryCache(), current.topic, ids).filter(
    ({ query }) => query.state.dataUpdatedAt <= requestedAtMs,
  );

  for (const { query, mapRecords } of targets) {
    if (query.isActive()) {
      refetchIfActive(queryClient, query);
    } else {
      replaceData(
        query,
        mapRecords(records => records.filter(({ id }) => !ids.has(id))),
      );
    }
  }
}

/** After a 403 or a 404: erases the query's data and, for a detail, every copy of its record. */
export function eraseInaccessibleRecord(queryClient: QueryClient, source: Query): void {
  const [topic] = source.queryKey;
  const recordId = source.queryKey.at(-1);
  const targets = listRecordQueries(queryClient.getQueryCache(), topic, new Set([recordId]));

  replaceData(source, undefined);
  for (const { query, mapRecords } of targets) {
    replaceData(
      query,
      mapRecords(records => records.filter(({ id }) => id !== recordId)),
    );
  }
}
