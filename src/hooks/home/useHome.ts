import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getHome } from '../../services/home/homeService';
import { updateSessionUser } from '../../stores/sessionStore';
import type { Home } from '../../types/api';
import { countUnread } from '../../utils/notifications/notifications';
import { getTotalsPollInterval } from '../billing/invoices/polling';

export const HOME_TOPIC = 'home';
export const HOME_QUERY_KEY = [HOME_TOPIC];

/** Also refreshes the session's user, so that a new or revoked membership applies everywhere. */
async function fetchHome(): Promise<Home> {
  const home = await getHome();
  updateSessionUser(home.user);
  return home;
}

export function useHome(): UseQueryResult<Home> {
  return useQuery({
    queryKey: HOME_QUERY_KEY,
    queryFn: fetchHome,
    refetchInterval: query => getTotalsPollInterval(query.state.data?.invoiceTotals),
  });
}

function useCachedHomeQuery(): UseQueryResult<Home> {
  return useQuery({ queryKey: HOME_QUERY_KEY, queryFn: fetchHome, enabled: false });
}

/** Reads Home's latest response, without a request of its own. */
export function useCachedHome(): Home | undefined {
  return useCachedHomeQuery().data;
}

/** Returns true once a request for Home has succeeded or failed since the caller was mounted. */
export function useIsHomeFetched(): boolean {
  return useCachedHomeQuery().isFetchedAfterMount;
}

/** Returns the number of unread notifications. */
export function useUnreadCount(): number {
  return countUnread(useCachedHome()?.unreadCounts ?? []);
}
