import {
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { sendRequestCommand, type RequestCommand } from '../../services/api/requestActionService';
import { getRequest } from '../../services/api/requestService';
import type { RequestDetail } from '../../types/requests';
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
