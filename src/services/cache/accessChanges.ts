import type { Query, QueryClient } from '@tanstack/react-query';
import type { Home } from '../../types/api';
import { getAccessKey, hasLostAccess } from '../../utils/memberships/accessKey';
import type { QueryResponse } from './recordSync';

/** These hold nothing that a membership grants, or, for an edit form, the user's unsaved input. */
const RETAINED_TOPICS: unknown[] = [
  'articles',
  'config',
  'edited-record',
  'home',
  'localFiles',
  'locationPermission',
  'notificationPermission',
  'notificationPreferences',
];

function dependsOnAccess({ queryKey: [topic] }: Query): boolean {
  return !RETAINED_TOPICS.includes(topic);
}

/**
 * Home's response reports the user's memberships. Losing one erases the cache, and the queries in
 * use then load what the user may still read. Gaining one refetches them.
 */
export function applyAccessChange(
  queryClient: QueryClient,
  { query, previousData }: QueryResponse,
): void {
  if (query.queryKey[0] !== 'home' || !previousData) {
    return;
  }
  const previousKey = getAccessKey((previousData as Home).user);
  const currentKey = getAccessKey((query.state.data as Home).user);
  if (hasLostAccess(previousKey, currentKey)) {
    // A reset would restore the state that a query had when it was loaded from storage.
    for (const erasedQuery of queryClient.getQueryCache().findAll({ predicate: dependsOnAccess })) {
      void erasedQuery.cancel({ silent: true });
      erasedQuery.setState({
        data: undefined,
        dataUpdatedAt: 0,
        error: null,
        status: 'pending',
        fetchStatus: 'idle',
      });
    }
  }
  if (previousKey !== currentKey) {
    void queryClient.invalidateQueries({ predicate: dependsOnAccess });
  }
}
