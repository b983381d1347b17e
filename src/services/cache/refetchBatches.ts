import {
  focusManager,
  type Query,
  type QueryClient,
  type QueryFilters,
} from '@tanstack/react-query';
import type { Unsubscribe } from '../../types/subscriptions';

/** Covers the time between a write's response and its push message. */
export const BATCH_DELAY_MS = 100;
/** A change that was made meanwhile arrives as a push message, which ends this wait early. */
export const FOREGROUND_DELAY_MS = 1000;

type Batch = {
  queries: Set<Query>;
  timers: ReturnType<typeof setTimeout>[];
  resolvers: (() => void)[];
};

const openBatches = new WeakMap<QueryClient, Batch>();

async function runBatch(queryClient: QueryClient, batch: Batch): Promise<void> {
  openBatches.delete(queryClient);
  batch.timers.forEach(timer => clearTimeout(timer));
  await queryClient.invalidateQueries({ predicate: query => batch.queries.has(query) });
  batch.resolvers.forEach(resolve => resolve());
}

/**
 * Refetches the queries that match `filters` within `maxDelayMs`, once for all the calls until then.
 * In the background, the refetch and the returned promise wait for the return to the foreground.
 */
export function scheduleRefetch(
  queryClient: QueryClient,
  filters: QueryFilters,
  maxDelayMs = BATCH_DELAY_MS,
): Promise<void> {
  const batch = openBatches.get(queryClient) ?? { queries: new Set(), timers: [], resolvers: [] };
  openBatches.set(queryClient, batch);
  for (const query of queryClient.getQueryCache().findAll(filters)) {
    batch.queries.add(query);
  }
  if (focusManager.isFocused()) {
    batch.timers.push(setTimeout(() => void runBatch(queryClient, batch), maxDelayMs));
  }
  return new Promise(resolve => batch.resolvers.push(resolve));
}

/** For a return to the app, by the app switcher or by a link. */
export function scheduleStaleRefetch(queryClient: QueryClient): void {
  void scheduleRefetch(queryClient, { stale: true }, FOREGROUND_DELAY_MS);
}

/** Replaces `refetchOnWindowFocus`, whose requests would not be part of a batch. */
export function startForegroundRefetches(queryClient: QueryClient): Unsubscribe {
  return focusManager.subscribe(isFocused => {
    if (isFocused) {
      scheduleStaleRefetch(queryClient);
    } else {
      openBatches.get(queryClient)?.timers.forEach(timer => clearTimeout(timer));
    }
  });
}
