import type { Creation, Page, QueryParams } from '../../types/api';
import type {
  Assignee,
  CleaningDay,
  CreateRequestBody,
  JobFilter,
  RequestDetail,
  RequestFilter,
  RequestQueueFilter,
  RequestQueueScope,
  RequestQueueTotals,
  ServiceRequest,
} from '../../types/requests';
import { apiClient, postCreation } from '../apiClient';

export function getRequestPath(requestId: string): string {
  // requestId can come from a deep link.
  return `/requests/${encodeURIComponent(requestId)}`;
}

export function createRequest(body: CreateRequestBody): Promise<Creation<RequestDetail>> {
  return postCreation('/requests', body);
}

export async function getRequest(requestId: string): Promise<RequestDetail> {
  const { data } = await apiClient.get<RequestDetail>(getRequestPath(requestId));
  return data;
}

export async function listRequests(params: RequestFilter): Promise<Page<ServiceRequest>> {
  const { data } = await apiClient.get<Page<ServiceRequest>>('/requests', { params });
  return data;
}

export async function listJobs(params: JobFilter): Promise<Page<ServiceRequest>> {
  const { data } = await apiClient.get<Page<ServiceRequest>>('/requests/jobs', { params });
  return data;
}

export async function listRequestQueue(params: RequestQueueFilter): Promise<Page<ServiceRequest>> {
  const { data } = await apiClient.get<Page<ServiceRequest>>('/requests/queue', { params });
  return data;
}

export async function getRequestQueueTotals(
  params: RequestQueueScope,
): Promise<RequestQueueTotals> {
  const { data } = await apiClient.get<RequestQueueTotals>('/requests/queue/totals', { params });
  return data;
}

export async function listAssignees(params: QueryParams<'listAssignees'>): Promise<Page<Assignee>> {
  const { data } = await apiClient.get<Page<Assignee>>('/requests/assignees', { params });
  return data;
}

export async function getCleaningDay(date: string): Promise<CleaningDay> {
  const { data } = await apiClient.get<CleaningDay>('/requests/cleaning-slots', {
    params: { date },
  });
  return data;
}
