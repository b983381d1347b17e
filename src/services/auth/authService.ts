import type { RequestBody, Schemas, Session } from '../../types/api';
import { ApiError } from '../../utils/apiError';
import { apiClient } from '../apiClient';

/** The server keeps the codes that earlier app versions handle, and marks a lock in a separate field. */
function rethrowSignInError(error: unknown): never {
  throw error instanceof ApiError && error.problem.isUnlockKeySent
    ? new ApiError({ ...error.problem, code: 'sign_in_locked' })
    : error;
}

export async function requestCode(body: RequestBody<'requestCode'>): Promise<void> {
  await apiClient
    .post('/auth/code/request', body, { isRepeatable: true })
    .catch(rethrowSignInError);
}

export async function verifyCode(body: RequestBody<'verifyCode'>): Promise<Session> {
  const { data } = await apiClient
    .post<Session>('/auth/code/verify', body, { isRepeatable: true })
    .catch(rethrowSignInError);
  return data;
}

export async function createGuestToken(): Promise<string> {
  const { data } = await apiClient.post<Schemas['GuestSession']>('/auth/guest', undefined, {
    isRepeatable: true,
  });
  return data.accessToken;
}

export async function revokeAccessToken(accessToken: string): Promise<void> {
  await apiClient.post('/auth/sign-out', undefined, {
    headers: { Authorization: `Bearer ${accessToken}` },
  });
}
