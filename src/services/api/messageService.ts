import type { Page } from '../../types/api';
import type { Message, SendMessageBody, Thread } from '../../types/chats';
import type { ThreadAddress } from '../../types/threads';
import { apiClient } from '../apiClient';

const MESSAGE_PAGE_SIZE = 50;

function getThreadPath(threadId: string): string {
  // threadId can come from a deep link.
  return `/threads/${encodeURIComponent(threadId)}`;
}

/** The server creates a target's thread on the first call, and lists it once it has a message. */
export async function openThread(address: ThreadAddress): Promise<Thread> {
  const { data } =
    'threadId' in address
      ? await apiClient.get<Thread>(getThreadPath(address.threadId))
      : await apiClient.post<Thread>('/threads', address);
  return data;
}

export async function listMessages(threadId: string, cursor?: string): Promise<Page<Message>> {
  const { data } = await apiClient.get<Page<Message>>(`${getThreadPath(threadId)}/messages`, {
    params: { cursor, limit: MESSAGE_PAGE_SIZE },
  });
  return data;
}

export async function sendMessage(threadId: string, body: SendMessageBody): Promise<Message> {
  const { data } = await apiClient.post<Message>(`${getThreadPath(threadId)}/messages`, body);
  return data;
}

export async function markReadThrough({ threadId, id }: Message): Promise<void> {
  await apiClient.post(`${getThreadPath(threadId)}/read`, { messageId: id });
}

export async function reportMessage(messageId: string): Promise<void> {
  await apiClient.post(`/messages/${messageId}/report`);
}
