import type { Creation, Page, QueryParams } from '../../types/api';
import type {
  Message,
  MessagePage,
  SendMessageBody,
  Thread,
  ThreadAddress,
} from '../../types/chats';
import { MESSAGE_PAGE_SIZE } from '../../utils/chats/messageRange';
import { apiClient, postCreation } from '../apiClient';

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

export async function listMessages(
  threadId: string,
  params?: QueryParams<'listMessages'>,
): Promise<MessagePage> {
  const { data } = await apiClient.get<MessagePage>(`${getThreadPath(threadId)}/messages`, {
    params: { ...params, limit: MESSAGE_PAGE_SIZE },
  });
  return data;
}

export function sendMessage(threadId: string, body: SendMessageBody): Promise<Creation<Message>> {
  return postCreation(`${getThreadPath(threadId)}/messages`, body);
}

export async function findOwnMessage(clientId: string): Promise<Message | undefined> {
  const { data } = await apiClient.get<Page<Message>>('/messages', { params: { clientId } });
  return data.items[0];
}

export async function markReadThrough({ threadId, id }: Message): Promise<void> {
  await apiClient.post(`${getThreadPath(threadId)}/read`, { messageId: id });
}

export async function reportMessage(messageId: string): Promise<void> {
  await apiClient.post(`/messages/${messageId}/report`);
}
