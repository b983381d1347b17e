import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { removeMessage } from '../../services/chats/chatService';
import { reportMessage } from '../../services/chats/messageService';
import type { MessageAction } from '../../types/chats';
import { useQueue } from '../queue/useQueue';
import { useRefreshThreads } from './useThreadLists';

/** `messageId` is the client id when the message is unsent. */
export function useMessageAction(messageId: string): UseMutationResult<void, Error, MessageAction> {
  const queue = useQueue();
  const refreshThreads = useRefreshThreads();

  const actions: Record<MessageAction, () => Promise<void>> = {
    discard: () => queue.discardItem(messageId),
    report: () => reportMessage(messageId),
    async remove() {
      await removeMessage(messageId);
      await refreshThreads();
    },
  };
  return useMutation({ mutationFn: action => actions[action]() });
}
