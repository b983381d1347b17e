import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  getRequestQueueTotals,
  listAssignees,
  listJobs,
  listRequestQueue,
} from '../../services/requests/requestService';
import type { Section } from '../../types/api';
import type {
  Assignee,
  JobFilter,
  RequestQueueFilter,
  RequestQueueScope,
  RequestQueueTotals,
  ServiceRequest,
} from '../../types/requests';
import { MINUTE_MS } from '../../utils/dates';
import { createWorkFilter } from '../../utils/requests/listFilters';
import { useSessionUser } from '../auth/useSessionUser';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { REQUESTS_TOPIC } from './useRefreshRequests';

export function useRequestQueue(filter: RequestQueueFilter): PagedQuery<ServiceRequest> {
  const user = useSessionUser();
  return usePagedQuery({
    queryKey: [REQUESTS_TOPIC, 'queue', filter],
    fetchPage: cursor => listRequestQueue({ ...filter, order: 'priority', cursor }),
    offlineList: createWorkFilter(filter, user?.id),
    isPersisted: !filter.search,
    refetchIntervalMs: filter.due === 'late' ? MINUTE_MS : undefined,
  });
}

export function useRequestQueueTotals(
  scope: RequestQueueScope,
): UseQueryResult<RequestQueueTotals> {
  return useQuery({
    queryKey: [REQUESTS_TOPIC, 'totals', scope],
    queryFn: () => getRequestQueueTotals(scope),
    // A request becomes late without a push message.
    refetchInterval: MINUTE_MS,
  });
}

export function useJobs(filter: JobFilter, { isEnabled = true } = {}): PagedQuery<ServiceRequest> {
  return usePagedQuery({
    queryKey: [REQUESTS_TOPIC, 'jobs', filter],
    fetchPage: cursor => listJobs({ ...filter, order: 'priority', cursor }),
    offlineList: createWorkFilter(filter),
    isPersisted: !filter.search,
    isEnabled,
    refetchIntervalMs: filter.due === 'late' ? MINUTE_MS : undefined,
  });
}

export function useAssignees(section: Section): PagedQuery<Assignee> {
  return usePagedQuery({
    queryKey: [REQUESTS_TOPIC, 'assignees', section],
    fetchPage: cursor => listAssignees({ section, cursor }),
    isPersisted: false,
  });
}
