import type { RequestBody, User } from '../../types/api';
import { apiClient } from '../apiClient';

export async function updateProfile(body: RequestBody<'updateProfile'>): Promise<User> {
  const { data } = await apiClient.patch<User>('/me', body);
  return data;
}

export async function deleteAccount(): Promise<void> {
  await apiClient.delete('/me');
}
