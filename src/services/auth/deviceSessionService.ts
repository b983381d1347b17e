import type { DeviceSession, Page, QueryParams } from '../../types/api';
import { ignoreErrorCode } from '../../utils/apiError';
import { apiClient } from '../apiClient';

export async function listSessions(
  params: QueryParams<'listSessions'>,
): Promise<Page<DeviceSession>> {
  const { data } = await apiClient.get<Page<DeviceSession>>('/auth/sessions', { params });
  return data;
}

/** Succeeds for a session that has already ended. */
export async function signOutSession(sessionId: string): Promise<void> {
  await apiClient.post(`/auth/sessions/${sessionId}/sign-out`).catch(ignoreErrorCode('not_found'));
}

export async function signOutOtherSessions(): Promise<void> {
  await apiClient.post('/auth/sign-out-others');
}
