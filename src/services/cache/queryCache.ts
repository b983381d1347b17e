import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { version as appVersion } from '../../../app.json';
import { useSessionStore } from '../../stores/sessionStore';
import { storage } from '../../stores/storage';
import { ApiError } from '../../utils/apiError';
import { enforceCachePolicy } from './cachePolicy';
import { deserializeQueryCache } from './deserializeQueryCache';
import { serializeQueryCache } from './serializeQueryCache';

const CACHE_MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

function getStorageKey(userId: string | undefined): string {
  return `queries:${userId ?? 'anonymous'}`;
}

/** A query opts out with `meta: { isPersisted: false }`. Data is kept when its refetch has failed. */
function shouldPersistQuery({ state, meta }: Query): boolean {
  return (
    state.data !== undefined &&
    meta?.isPersisted !== false &&
    Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS
  );
}

/**
 * A timeout marks the app offline, and the next health check marks it online again. Refetching then
 * would replace the retry button with the skeleton for as long as the endpoint is slow.
 */
function shouldRefetchOnReconnect({ state: { data, error } }: Query): boolean {
  const hasTimedOut = error instanceof ApiError && error.code === 'timeout';
  return data !== undefined || !hasTimedOut;
}

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    // With networkMode "always", an offline request fails and is reported instead of being paused.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: shouldRefetchOnReconnect,
        // See startForegroundRefetches.
        refetchOnWindowFocus: false,
        retry: false,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  enforceCachePolicy(queryClient);
  return queryClient;
}

export function createPersistOptions(
  userId: string | undefined,
): PersistQueryClientProviderProps['persistOptions'] {
  const persister = createAsyncStoragePersister({
    key: getStorageKey(userId),
    serialize: serializeQueryCache,
    deserialize: deserializeQueryCache,
    storage: {
      getItem: key => storage.getItem(key),
      removeItem: key => storage.removeItem(key),
      async setItem(key, value) {
        // Writes are throttled, so one can arrive after sign-out has erased the cache.
        if (useSessionStore.getState().user?.id === userId) {
          await storage.setItem(key, value);
        }
      },
    },
  });

  return {
    persister,
    maxAge: CACHE_MAX_AGE_MS,
    // Another version's responses may lack fields, so its cache is erased unless it was migrated.
    buster: appVersion,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
}

export function eraseQueryCache(userId: string | undefined): Promise<void> {
  return storage.removeItem(getStorageKey(userId));
}
