import type { Page, RequestBody } from '../../types/api';
import type { Pass, PassVerification } from '../../types/requests';
import { apiClient } from '../apiClient';

export async function listUsablePasses(): Promise<Page<Pass>> {
  const { data } = await apiClient.get<Page<Pass>>('/passes');
  return data;
}

export async function verifyPass(body: RequestBody<'verifyPass'>): Promise<PassVerification> {
  const { data } = await apiClient.post<PassVerification>('/passes/verify', body);
  return data;
}
