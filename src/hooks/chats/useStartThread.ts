import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { listThreadRecipients, startThread } from '../../services/chats/chatService';
import { appendDraft } from '../../stores/draftStore';
import type { RecipientFilter, StartThreadBody, Thread, ThreadRecipient } from '../../types/chats';
import { isAccessError } from '../../utils/apiError';
import { showErrorToast, showToast } from '../../utils/toasts';
import { useCurrentUser } from '../auth/useCurrentUser';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { MEMBERSHIPS_TOPIC } from '../memberships/useRefreshMemberships';
import { getThreadQueryKey } from './useThread';
import { THREADS_TOPIC } from './useThreadLists';

export function useThreadRecipients(filter: RecipientFilter): PagedQuery<ThreadRecipient> {
  // Only staff receive the changes of other users' memberships.
  const topic = filter.senderRole === 'mentor' ? THREADS_TOPIC : MEMBERSHIPS_TOPIC;
  return usePagedQuery({
    queryKey: [topic, 'recipients', filter],
    fetchPage: cursor => listThreadRecipients({ ...filter, cursor }),
    isPersisted: false,
  });
}

/** Opens a member's thread for staff or a mentor, and adds `draftText` to its composer. */
export function useStartThread(draftText = ''): UseMutationResult<Thread, Error, StartThreadBody> {
  const queryClient = useQueryClient();
  const user = useCurrentUser();

  return useMutation({
    mutationFn: startThread,
    async onSuccess(thread) {
      queryClient.setQueryData(getThreadQueryKey({ threadId: thread.id }), thread);
      await appendDraft(user.id, thread.id, draftText);
    },
    onError(error) {
      if (isAccessError(error)) {
        showToast(t('newChat.unreachable'), 'danger');
      } else {
        showErrorToast(error);
      }
    },
  });
}
