import type { Page, QueryParams } from '../../types/api';
import type { ReportedMessage, Thread, ThreadContact } from '../../types/chats';
import { apiClient } from '../apiClient';

export async function listThreads(params: QueryParams<'listThreads'>): Promise<Page<Thread>> {
  const { data } = await apiClient.get<Page<Thread>>('/threads', { params });
  return data;
}

export async function listThreadContacts(): Promise<ThreadContact[]> {
  const { data } = await apiClient.get<Page<ThreadContact>>('/threads/contacts');
  return data.items;
}

export async function listInbox(params: QueryParams<'listInbox'>): Promise<Page<Thread>> {
  const { data } = await apiClient.get<Page<Thread>>('/threads/inbox', { params });
  return data;
}

export async function listReportedMessages(
  params: QueryParams<'listReportedMessages'>,
): Promise<Page<ReportedMessage>> {
  const { data } = await apiClient.get<Page<ReportedMessage>>('/messages/reported', { params });
  return data;
}

export async function removeMessage(messageId: string): Promise<void> {
  await apiClient.post(`/messages/${messageId}/remove`);
}

export async function dismissMessageReport(messageId: string): Promise<void> {
  await apiClient.post(`/messages/${messageId}/dismiss`);
}
