import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getHome } from '../../services/homeService';
import { updateSessionUser } from '../../stores/sessionStore';
import type { Home } from '../../types/api';
import { getTotalsPollInterval } from '../invoices/polling';

export const HOME_QUERY_KEY = ['home'];

/** Also refreshes the session's user, so that a new or revoked membership applies everywhere. */
export function useHome(): UseQueryResult<Home> {
  return useQuery({
    queryKey: HOME_QUERY_KEY,
    async queryFn() {
      const home = await getHome();
      updateSessionUser(home.user);
      return home;
    },
    refetchInterval: query => getTotalsPollInterval(query.state.data?.invoiceTotals),
  });
}
