import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/PlatformContext';
import { listUsablePasses } from '../../services/requests/passService';
import type { Pass, RequestDetail } from '../../types/requests';
import { MINUTE_MS } from '../../utils/dates';
import { formatPassValidity, isPassUsable } from '../../utils/requests/requests';
import { showErrorToast } from '../../utils/toasts';
import { useSessionUser } from '../auth/useSessionUser';
import { useCalendar } from '../common/useCalendar';
import { usePagedQuery } from '../common/usePagedQuery';
import { getOwnRequestsQueryOptions } from './useOwnRequests';
import { REQUESTS_TOPIC } from './useRefreshRequests';
import { getRequestQueryOptions } from './useRequestDetail';

/** A new pass arrives with a push message, so a user without one needs few refetches. */
const EMPTY_LIST_STALE_TIME_MS = 15 * MINUTE_MS;

/** Lists the requests whose pass is usable only on the server, or only in the cache, as after a revocation. */
function listChangedRequestIds(
  queryClient: QueryClient,
  usablePasses: Pass[],
  userId: string | undefined,
): string[] {
  const usableIds = usablePasses.map(pass => pass.requestId);
  const cachedIds = queryClient
    .getQueriesData<RequestDetail>({ queryKey: [REQUESTS_TOPIC, 'detail'] })
    .flatMap(([, request]) =>
      request?.pass && request.userId === userId && isPassUsable(request.pass) ? request.id : [],
    );
  return [
    ...usableIds.filter(id => !cachedIds.includes(id)),
    ...cachedIds.filter(id => !usableIds.includes(id)),
  ];
}

/** Caches the request of each usable pass, so that one that was never opened is readable offline. */
export function usePassPrefetch(): void {
  const queryClient = useQueryClient();
  const userId = useSessionUser()?.id;
  const { data: passes, dataUpdatedAt } = useQuery({
    queryKey: [REQUESTS_TOPIC, 'passes'],
    queryFn: listUsablePasses,
    staleTime: ({ state }) => (state.data?.length === 0 ? EMPTY_LIST_STALE_TIME_MS : 0),
    meta: { isPersisted: false },
  });

  // The Requests tab leads to the passes, so its unfiltered list is cached with them.
  usePagedQuery({ ...getOwnRequestsQueryOptions({}), isEnabled: Boolean(passes?.length) });

  // dataUpdatedAt is a dependency so that a failed prefetch is repeated after the next refetch.
  useEffect(() => {
    for (const requestId of passes ? listChangedRequestIds(queryClient, passes, userId) : []) {
      void queryClient.prefetchQuery(getRequestQueryOptions(requestId));
    }
  }, [passes, dataUpdatedAt, queryClient, userId]);
}

export function useSharePass(): UseMutationResult<void, Error, Pass> {
  const { t } = useTranslation();
  const { textSharing } = usePlatform();
  const calendar = useCalendar();

  function sharePass(pass: Pass): Promise<void> {
    const { kind, plate, guestName, code } = pass;
    const validity = formatPassValidity(pass, calendar);
    return textSharing.shareText(
      t(`passes.shareText.${kind}`, { plate, guestName, code, validity }),
    );
  }

  return useMutation({ mutationFn: sharePass, onError: error => showErrorToast(error) });
}
