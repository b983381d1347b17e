import type { Page, RequestBody } from '../../types/api';
import type { GateFilter, GatePass, Pass, PassVerification } from '../../types/requests';
import { apiClient } from '../apiClient';
import { listAllItems } from '../pagination';

export function listUsablePasses(): Promise<Pass[]> {
  return listAllItems(async cursor => {
    const { data } = await apiClient.get<Page<Pass>>('/passes', { params: { cursor } });
    return data;
  });
}

export async function verifyPass(body: RequestBody<'verifyPass'>): Promise<PassVerification> {
  const { data } = await apiClient.post<PassVerification>('/passes/verify', body, {
    isRepeatable: true,
  });
  return data;
}

export async function listTodaysPasses({
  section,
  search,
  cursor,
}: GateFilter): Promise<Page<GatePass>> {
  const { data } = search
    ? await apiClient.post<Page<GatePass>>(
        '/passes/search',
        { section, search },
        { params: { cursor }, isRepeatable: true },
      )
    : await apiClient.get<Page<GatePass>>('/passes/expected', { params: { section, cursor } });
  return data;
}

export async function checkInVisitor(passId: string): Promise<GatePass> {
  const { data } = await apiClient.post<GatePass>(`/passes/${passId}/check-in`, undefined, {
    isRepeatable: true,
  });
  return data;
}
