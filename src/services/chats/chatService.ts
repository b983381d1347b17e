import type { Page, QueryParams } from '../../types/api';
import type {
  RecipientFilter,
  ReportedMessage,
  StartThreadBody,
  Thread,
  ThreadContact,
  ThreadRecipient,
} from '../../types/chats';
import { apiClient } from '../apiClient';

export async function listThreads(params: QueryParams<'listThreads'>): Promise<Page<Thread>> {
  const { data } = await apiClient.get<Page<Thread>>('/threads', { params });
  return data;
}

export async function listThreadContacts(): Promise<ThreadContact[]> {
  const { data } = await apiClient.get<Page<ThreadContact>>('/threads/contacts');
  return data.items;
}

export async function listThreadRecipients(
  params: RecipientFilter,
): Promise<Page<ThreadRecipient>> {
  const { data } = await apiClient.get<Page<ThreadRecipient>>('/threads/recipients', { params });
  return data;
}

export async function startThread(body: StartThreadBody): Promise<Thread> {
  const { data } = await apiClient.post<Thread>('/threads/start', body);
  return data;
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
