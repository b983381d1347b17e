import type { UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { blockUser, listBlockedUsers, unblockUser } from '../../services/chats/blockService';
import type { BlockedUser } from '../../types/chats';
import { showToast } from '../../utils/toasts';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useSaveMutation } from '../common/useWriteMutations';
import { THREAD_RELATED_TOPICS, THREADS_TOPIC } from './useThreadLists';

/** Its variable is the other user's id. */
type BlockMutation = UseMutationResult<void, Error, string>;

export function useBlockedUsers(): PagedQuery<BlockedUser> {
  return usePagedQuery({ queryKey: [THREADS_TOPIC, 'blockedUsers'], fetchPage: listBlockedUsers });
}

export function useBlockUser(): BlockMutation {
  return useSaveMutation(THREAD_RELATED_TOPICS, async (userId: string) => {
    await blockUser(userId);
    showToast(t('blocks.blocked'));
  });
}

export function useUnblockUser(): BlockMutation {
  async function unblockAndConfirm(userId: string): Promise<void> {
    await unblockUser(userId);
    showToast(t('blocks.unblocked'));
  }
  return useSaveMutation(THREAD_RELATED_TOPICS, unblockAndConfirm, { showsErrorToast: true });
}
