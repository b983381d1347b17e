import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { Page } from '../../types/api';
import type { Message } from '../../types/chats';
import { THREADS_TOPIC } from './useThreadLists';

export function getLatestMessagesKey(threadId: string | undefined): QueryKey {
  return [THREADS_TOPIC, 'latestMessages', threadId];
}

/** Keeps a sent message in its thread when the connection is lost before the next refetch. */
export function cacheSentMessage(queryClient: QueryClient, message: Message): void {
  queryClient.setQueryData<Page<Message>>(
    getLatestMessagesKey(message.threadId),
    (page = { items: [], nextCursor: null }) =>
      page.items.some(({ id }) => id === message.id)
        ? page
        : { ...page, items: [message, ...page.items] },
  );
}
