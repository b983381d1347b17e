import { useRefresh } from '../common/useRefresh';
import { HOME_TOPIC } from '../home/useHome';

/** The first element of the key of every query that depends on a request. */
export const REQUESTS_TOPIC = 'requests';

/** Separate, because every tenant reads the slots that any tenant's request takes or frees. */
export const CLEANING_SLOTS_TOPIC = 'cleaningSlots';

export const REQUEST_RELATED_TOPICS = [REQUESTS_TOPIC, CLEANING_SLOTS_TOPIC, HOME_TOPIC];

export function useRefreshRequests(): () => Promise<unknown> {
  return useRefresh(REQUEST_RELATED_TOPICS);
}
