import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { sendRequestCommand, type RequestCommand } from '../../services/api/requestActionService';
import { getRequest } from '../../services/api/requestService';
import type { RequestDetail } from '../../types/requests';
import { showErrorToast } from '../../utils/toasts';
import { REQUESTS_QUERY_KEY, useRefreshRequests } from './useRefreshRequests';

const POSITION_POLL_INTERVAL_MS = 10_000;

export function getRequestQueryOptions(requestId: string): {
  queryKey: QueryKey;
  queryFn: () => Promise<RequestDetail>;
} {
  return {
    queryKey: [REQUESTS_QUERY_KEY, 'detail', requestId],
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

/**
 * Refreshes requests after a failure too, because a conflict means that the screen is out of date.
 * `showsErrorToast` is false for a form or a dialog, which shows the error itself.
 */
export function useRequestCommand(
  requestId: string,
  { showsErrorToast = true } = {},
): UseMutationResult<RequestDetail, Error, RequestCommand> {
  const queryClient = useQueryClient();
  const refreshRequests = useRefreshRequests();
  const { queryKey } = getRequestQueryOptions(requestId);
  return useMutation({
    mutationFn: (command: RequestCommand) => sendRequestCommand(requestId, command),
    onSuccess: request => queryClient.setQueryData(queryKey, request),
    onError: error => showsErrorToast && showErrorToast(error),
    onSettled: () => void refreshRequests(),
  });
}
