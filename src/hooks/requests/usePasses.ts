import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/PlatformContext';
import { listUsablePasses, verifyPass } from '../../services/api/passService';
import type { Section } from '../../types/api';
import type { Pass, PassVerification, RequestDetail } from '../../types/requests';
import { formatPassValidity } from '../../utils/requests/requests';
import { showErrorToast } from '../../utils/toasts';
import { useCalendar } from '../common/useCalendar';
import { usePagedQuery } from '../common/usePagedQuery';
import { getOwnRequestsQueryOptions } from '../requestForms/useOwnRequests';
import { REQUESTS_TOPIC } from './useRefreshRequests';
import { getRequestQueryOptions } from './useRequestDetail';

/** Caches the request of each usable pass, so that one that was never opened is readable offline. */
export function usePassPrefetch(): void {
  const queryClient = useQueryClient();
  const { data: page, dataUpdatedAt } = useQuery({
    queryKey: [REQUESTS_TOPIC, 'passes'],
    queryFn: listUsablePasses,
    meta: { isPersisted: false },
  });

  // The Requests tab leads to the passes, so its unfiltered list is cached with them.
  usePagedQuery({ ...getOwnRequestsQueryOptions({}), isEnabled: Boolean(page?.items.length) });

  // dataUpdatedAt is a dependency so that a failed prefetch is repeated after the next refetch.
  useEffect(() => {
    for (const { requestId } of page?.items ?? []) {
      const options = getRequestQueryOptions(requestId);
      if (!queryClient.getQueryData<RequestDetail>(options.queryKey)?.pass) {
        void queryClient.prefetchQuery(options);
      }
    }
  }, [page, dataUpdatedAt, queryClient]);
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

export function useVerifyPass(
  section: Section | undefined,
): UseMutationResult<PassVerification, Error, string> {
  return useMutation({ mutationFn: codeOrPlate => verifyPass({ codeOrPlate, section }) });
}
