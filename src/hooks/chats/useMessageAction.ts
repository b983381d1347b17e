import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { removeMessage } from '../../services/chats/chatService';
import { reportMessage } from '../../services/chats/messageService';
import type { MessageAction } from '../../types/chats';
import type { ThreadMessage } from '../../utils/chats/messages';
import { showToast } from '../../utils/toasts';
import { useQueue } from '../queue/useQueue';
import { useBlockUser } from './useBlocks';
import type { MessageHistory } from './useMessageHistory';
import { useRefreshThreads } from './useThreadLists';

export function useMessageAction(
  { id: messageId, senderId }: ThreadMessage,
  history: MessageHistory,
): UseMutationResult<void, Error, MessageAction> {
  const queue = useQueue();
  const blockUser = useBlockUser();
  const refreshThreads = useRefreshThreads();

  const actions: Record<MessageAction, () => Promise<void>> = {
    discard: () => queue.discardItem(messageId),
    async report() {
      await reportMessage(messageId);
      showToast(t('threads.reported'));
    },
    async block() {
      if (senderId !== null) {
        await blockUser.mutateAsync(senderId);
        // Older pages are not refetched, and a list whose visible rows are removed loses its position.
        history.showFirstUnread();
      }
    },
    async remove() {
      await removeMessage(messageId);
      await refreshThreads();
      history.markRemoved(messageId);
    },
  };
  return useMutation({ mutationFn: action => actions[action]() });
}
