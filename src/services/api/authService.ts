import type { RequestBody, Schemas, Session } from '../../types/api';
import { apiClient } from '../apiClient';

export async function requestCode(body: RequestBody<'requestCode'>): Promise<void> {
  await apiClient.post('/auth/code/request', body);
}

export async function verifyCode(body: RequestBody<'verifyCode'>): Promise<Session> {
  const { data } = await apiClient.post<Session>('/auth/code/verify', body);
  return data;
}

export async function createGuestToken(): Promise<string> {
  const { data } = await apiClient.post<Schemas['GuestSession']>('/auth/guest');
  return data.accessToken;
}

export async function revokeAccessToken(): Promise<void> {
  await apiClient.post('/auth/sign-out');
}
