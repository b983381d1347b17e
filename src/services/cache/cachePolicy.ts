import type { Query, QueryClient } from '@tanstack/react-query';
import { isAccessError } from '../../utils/apiError';
import { applyAccessChange } from './accessChanges';
import { eraseInaccessibleRecord, eraseOutdatedCopies, updateOlderCopies } from './recordSync';

/** Applies what each response reveals to the rest of the cache, so that no screen has to. */
export function enforceCachePolicy(queryClient: QueryClient): void {
  const fetchStartTimesMs = new WeakMap<Query, number>();
  const latestData = new WeakMap<Query, unknown>();

  queryClient.getQueryCache().subscribe(event => {
    if (event.type !== 'added' && event.type !== 'updated') {
      return;
    }
    const query: Query = event.query;
    const previousData = latestData.get(query);
    latestData.set(query, query.state.data);

    const action = event.type === 'updated' ? event.action : null;
    if (action?.type === 'fetch') {
      fetchStartTimesMs.set(query, Date.now());
    } else if (action?.type === 'success') {
      const requestedAtMs = action.manual ? Date.now() : (fetchStartTimesMs.get(query) ?? 0);
      const response = { query, previousData, requestedAtMs };
      updateOlderCopies(queryClient, response);
      eraseOutdatedCopies(queryClient, response);
      applyAccessChange(queryClient, response);
    } else if (action?.type === 'error' && isAccessError(action.error)) {
      eraseInaccessibleRecord(queryClient, query);
    }
  });
}
