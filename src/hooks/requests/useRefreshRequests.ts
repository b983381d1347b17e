import { useRefresh } from '../common/useRefresh';
import { HOME_TOPIC } from '../home/useHome';

/** The first element of the key of every query that depends on a request. */
export const REQUESTS_TOPIC = 'requests';

export const REQUEST_RELATED_TOPICS = [REQUESTS_TOPIC, HOME_TOPIC];

export function useRefreshRequests(): () => Promise<unknown> {
  return useRefresh(REQUEST_RELATED_TOPICS);
}
