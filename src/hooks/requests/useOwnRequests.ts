import { listRequests } from '../../services/requests/requestService';
import type { UnsentRequest } from '../../types/queue';
import type { RequestFilter, ServiceRequest } from '../../types/requests';
import { createOwnRequestFilter } from '../../utils/requests/listFilters';
import { useSessionUser } from '../auth/useSessionUser';
import { useOwnPagedQuery } from '../common/useOwnPagedQuery';
import type { PagedQuery, PagedQueryOptions } from '../common/usePagedQuery';
import { useQueueEntries } from '../queue/useQueue';
import { REQUESTS_TOPIC } from './useRefreshRequests';

export type OwnRequestFilter = Pick<RequestFilter, 'section'> & { status?: 'open' | 'closed' };

type OwnRequests = {
  query: PagedQuery<ServiceRequest>;
  /** The queued and failed requests that match the filter, newest first. They count as open. */
  unsentRequests: UnsentRequest[];
};

export function getOwnRequestsQueryOptions(
  filter: OwnRequestFilter,
): PagedQueryOptions<ServiceRequest> {
  return {
    queryKey: [REQUESTS_TOPIC, 'own', filter],
    fetchPage: cursor => listRequests({ ...filter, cursor }),
  };
}

export function useOwnRequests(filter: OwnRequestFilter): OwnRequests {
  const entries = useQueueEntries('request');
  const user = useSessionUser();
  const query = useOwnPagedQuery({
    ...getOwnRequestsQueryOptions(filter),
    offlineList: {
      ...createOwnRequestFilter(filter, user?.id),
      // A usable pass is cached as a detail, also when it is beyond the list's first page.
      sourceKeys: [
        [REQUESTS_TOPIC, 'own'],
        [REQUESTS_TOPIC, 'detail'],
      ],
    },
  });

  function isListed({ clientId, payload, error }: UnsentRequest): boolean {
    const isInSection = !filter.section || payload.section === filter.section;
    const isOnServer = query.data?.some(request => request.clientId === clientId);
    // A failed entry stays visible even beside the server's copy, because only Discard removes it.
    return isInSection && filter.status !== 'closed' && (error !== null || !isOnServer);
  }

  return { query, unsentRequests: entries.filter(isListed).reverse() };
}
