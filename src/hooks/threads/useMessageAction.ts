import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { removeMessage } from '../../services/api/chatService';
import { reportMessage } from '../../services/api/messageService';
import type { MessageAction } from '../../types/threads';
import { useRefreshThreads } from '../chats/useThreadLists';
import { useQueue } from '../queue/useQueue';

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
