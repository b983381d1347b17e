import {
  skipToken,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { t } from 'i18next';
import {
  addComment,
  addNote,
  removeAttachment,
  sendRequestCommand,
  type RequestCommand,
} from '../../services/requests/requestActionService';
import { getRequest } from '../../services/requests/requestService';
import type { RequestDetail } from '../../types/requests';
import { listRequestEvents } from '../../utils/requests/requestDetails';
import { useCreateMutation } from '../common/useCreateMutation';
import { useSaveMutation } from '../common/useWriteMutations';
import { REQUEST_RELATED_TOPICS, REQUESTS_TOPIC } from './useRefreshRequests';

const POSITION_POLL_INTERVAL_MS = 10_000;

export function getRequestQueryOptions(requestId: string): {
  queryKey: QueryKey;
  queryFn: () => Promise<RequestDetail>;
} {
  return {
    queryKey: [REQUESTS_TOPIC, 'detail', requestId],
    queryFn: () => getRequest(requestId),
  };
}

/** Polls while a job is in progress, because a new position sends no push message. */
export function useRequestDetail(requestId: string): UseQueryResult<RequestDetail> {
  return useQuery({
    ...getRequestQueryOptions(requestId),
    refetchInterval: ({ state: { data: request } }) =>
      request?.status === 'in_progress' && request.assigneeId ? POSITION_POLL_INTERVAL_MS : false,
  });
}

/** Fetches nothing while `requestId` is undefined. */
export function useOptionalRequest(requestId: string | undefined): UseQueryResult<RequestDetail> {
  const { queryKey, queryFn } = getRequestQueryOptions(requestId ?? '');
  return useQuery({ queryKey, queryFn: requestId ? queryFn : skipToken });
}

export function useRequestCommand(
  requestId: string,
  { showsErrorToast = false } = {},
): UseMutationResult<RequestDetail, Error, RequestCommand> {
  return useSaveMutation(
    REQUEST_RELATED_TOPICS,
    command => sendRequestCommand(requestId, command),
    {
      getResultKey: () => getRequestQueryOptions(requestId).queryKey,
      showsErrorToast,
    },
  );
}

export function useAddComment(
  requestId: string,
): UseMutationResult<RequestDetail, Error, { text: string }> {
  return useCreateMutation(REQUEST_RELATED_TOPICS, body => addComment(requestId, body), {
    getResultKey: () => getRequestQueryOptions(requestId).queryKey,
    describeSaved(request) {
      const comment = listRequestEvents(request, 'commented')
        .filter(({ isOwn }) => isOwn)
        .at(-1);
      return {
        summary: t('requests.comment.savedSummary', { text: comment?.text }),
        path: `requests/${requestId}`,
      };
    },
  });
}

export function useAddNote(
  requestId: string,
): UseMutationResult<RequestDetail, Error, { text: string }> {
  return useCreateMutation(REQUEST_RELATED_TOPICS, body => addNote(requestId, body), {
    getResultKey: () => getRequestQueryOptions(requestId).queryKey,
    describeSaved: ({ notes }) => ({
      summary: t('requests.note.savedSummary', {
        text: notes.filter(({ isOwn }) => isOwn).at(-1)?.text,
      }),
      path: `requests/${requestId}`,
    }),
  });
}

/** The mutation's variable is the attachment's URL. */
export function useRemoveAttachment(
  requestId: string,
): UseMutationResult<RequestDetail, Error, string> {
  return useSaveMutation(REQUEST_RELATED_TOPICS, removeAttachment, {
    getResultKey: () => getRequestQueryOptions(requestId).queryKey,
  });
}
