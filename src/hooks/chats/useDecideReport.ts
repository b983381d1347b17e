import type { UseMutationResult } from '@tanstack/react-query';
import { dismissMessageReport, removeMessage } from '../../services/chats/chatService';
import { useSaveMutation } from '../common/useWriteMutations';
import { THREAD_RELATED_TOPICS } from './useThreadLists';

export type ReportDecision = 'dismiss' | 'remove';

export function useDecideReport(messageId: string): UseMutationResult<void, Error, ReportDecision> {
  return useSaveMutation(THREAD_RELATED_TOPICS, decision =>
    decision === 'remove' ? removeMessage(messageId) : dismissMessageReport(messageId),
  );
}
