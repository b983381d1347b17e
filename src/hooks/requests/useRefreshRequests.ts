import { useRefreshTopics } from '../notifications/useRefreshTopics';

/** The first element of the key of every query that depends on a request. */
export const REQUESTS_QUERY_KEY = 'requests';

/** Returns a function that refetches request lists, details, totals and Home. */
export function useRefreshRequests(): () => Promise<unknown> {
  const refreshTopics = useRefreshTopics();
  return () => refreshTopics([REQUESTS_QUERY_KEY]);
}
