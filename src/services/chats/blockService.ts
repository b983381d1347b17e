import type { Page } from '../../types/api';
import type { BlockedUser } from '../../types/chats';
import { apiClient } from '../apiClient';

export async function listBlockedUsers(cursor?: string): Promise<Page<BlockedUser>> {
  const { data } = await apiClient.get<Page<BlockedUser>>('/blocked-users', { params: { cursor } });
  return data;
}

export async function blockUser(userId: string): Promise<void> {
  await apiClient.post('/blocked-users', { userId });
}

export async function unblockUser(userId: string): Promise<void> {
  await apiClient.delete(`/blocked-users/${userId}`);
}
