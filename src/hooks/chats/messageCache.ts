import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { Message, MessagePage } from '../../types/chats';
import { THREADS_TOPIC } from './useThreadLists';

export function getLatestMessagesKey(threadId: string | undefined): QueryKey {
  return [THREADS_TOPIC, 'latestMessages', threadId];
}

/** Keeps a sent message in its thread when the connection is lost before the next refetch. */
export function cacheSentMessage(queryClient: QueryClient, message: Message): void {
  queryClient.setQueryData<MessagePage>(
    getLatestMessagesKey(message.threadId),
    (page = { items: [], nextCursor: null, firstUnreadSequenceNumber: null }) =>
      page.items.some(({ id }) => id === message.id)
        ? page
        : { ...page, items: [message, ...page.items] },
  );
}
