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
  RequestFilter,
  RequestQueueFilter,
  RequestQueueScope,
  RequestQueueTotals,
  ServiceRequest,
} from '../../types/requests';
import { createWorkFilter } from '../../utils/requests/listFilters';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { REQUESTS_TOPIC } from './useRefreshRequests';

export function useRequestQueue(filter: RequestQueueFilter): PagedQuery<ServiceRequest> {
  return usePagedQuery({
    queryKey: [REQUESTS_TOPIC, 'queue', filter],
    fetchPage: cursor => listRequestQueue({ ...filter, cursor }),
    offlineList: createWorkFilter(filter),
  });
}

export function useRequestQueueTotals(
  scope: RequestQueueScope,
): UseQueryResult<RequestQueueTotals> {
  return useQuery({
    queryKey: [REQUESTS_TOPIC, 'totals', scope],
    queryFn: () => getRequestQueueTotals(scope),
  });
}

export function useJobs(filter: RequestFilter): PagedQuery<ServiceRequest> {
  return usePagedQuery({
    queryKey: [REQUESTS_TOPIC, 'jobs', filter],
    fetchPage: cursor => listJobs({ ...filter, cursor }),
    offlineList: createWorkFilter(filter),
  });
}

export function useAssignees(section: Section): PagedQuery<Assignee> {
  return usePagedQuery({
    queryKey: [REQUESTS_TOPIC, 'assignees', section],
    fetchPage: cursor => listAssignees({ section, cursor }),
    isPersisted: false,
  });
}
