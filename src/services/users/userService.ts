import type { RequestBody, User } from '../../types/api';
import { apiClient } from '../apiClient';

export async function updateProfile(body: RequestBody<'updateProfile'>): Promise<User> {
  const { data } = await apiClient.patch<User>('/me', body);
  return data;
}

export async function requestEmailChange(body: RequestBody<'requestEmailChange'>): Promise<void> {
  await apiClient.post('/me/email/code', body, { isRepeatable: true });
}

export async function changeEmail(body: RequestBody<'changeEmail'>): Promise<User> {
  const { data } = await apiClient.post<User>('/me/email', body);
  return data;
}

export async function deleteAccount(): Promise<void> {
  await apiClient.delete('/me');
}
