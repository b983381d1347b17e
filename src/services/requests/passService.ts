import type { Page, RequestBody } from '../../types/api';
import type { Pass, PassVerification } from '../../types/requests';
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
