import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  getRequestQueueTotals,
  listAssignees,
  listJobs,
  listRequestQueue,
} from '../../services/api/requestService';
import type { Section } from '../../types/api';
import type {
  Assignee,
  RequestFilter,
  RequestQueueFilter,
  RequestQueueScope,
  RequestQueueTotals,
  ServiceRequest,
} from '../../types/requests';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { REQUESTS_TOPIC } from './useRefreshRequests';

export function useRequestQueue(filter: RequestQueueFilter): PagedQuery<ServiceRequest> {
  return usePagedQuery({
    queryKey: [REQUESTS_TOPIC, 'queue', filter],
    fetchPage: cursor => listRequestQueue({ ...filter, cursor }),
  });
}

export function useRequestQueueTotals(
  scope: RequestQueueScope,
): UseQueryResult<RequestQueueTotals> {
  return useQuery({
    queryKey: [REQUESTS_TOPIC, 'totals', scope],
    queryFn: () => getRequestQueueTotals(scope),
    placeholderData: keepPreviousData,
  });
}

export function useJobs(filter: RequestFilter): PagedQuery<ServiceRequest> {
  return usePagedQuery({
    queryKey: [REQUESTS_TOPIC, 'jobs', filter],
    fetchPage: cursor => listJobs({ ...filter, cursor }),
  });
}

export function useAssignees(section: Section): PagedQuery<Assignee> {
  return usePagedQuery({
    queryKey: [REQUESTS_TOPIC, 'assignees', section],
    fetchPage: cursor => listAssignees({ section, cursor }),
    isPersisted: false,
  });
}
