import type { QueryParams, RequestBody, Section } from '../../types/api';
import type { RequestStatistics, RequestTarget } from '../../types/requests';
import { apiClient } from '../apiClient';

type TargetList = { targets: RequestTarget[] };

export async function listRequestTargets(section: Section): Promise<RequestTarget[]> {
  const { data } = await apiClient.get<TargetList>('/request-targets', { params: { section } });
  return data.targets;
}

export async function setRequestTarget(
  body: RequestBody<'setRequestTarget'>,
): Promise<RequestTarget[]> {
  const { data } = await apiClient.put<TargetList>('/request-targets', body);
  return data.targets;
}

export async function getRequestStatistics(
  params: QueryParams<'getRequestStatistics'>,
): Promise<RequestStatistics> {
  const { data } = await apiClient.get<RequestStatistics>('/request-statistics', { params });
  return data;
}
