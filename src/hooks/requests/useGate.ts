import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { checkInVisitor, listTodaysPasses, verifyPass } from '../../services/requests/passService';
import type { Section } from '../../types/api';
import type { GateFilter, GatePass, PassVerification } from '../../types/requests';
import { MINUTE_MS } from '../../utils/dates';
import { createGateFilter } from '../../utils/requests/listFilters';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useSaveMutation } from '../common/useWriteMutations';
import { REQUESTS_TOPIC } from './useRefreshRequests';

export function useTodaysPasses(filter: GateFilter): PagedQuery<GatePass> {
  return usePagedQuery({
    queryKey: [REQUESTS_TOPIC, 'gate', filter],
    fetchPage: cursor => listTodaysPasses({ ...filter, cursor }),
    offlineList: createGateFilter(filter),
    isPersisted: !filter.search,
    refetchIntervalMs: MINUTE_MS,
  });
}

/** A verdict follows its pass while it is shown, and is discarded when `codeOrPlate` changes. */
export function usePassVerification(
  codeOrPlate: string,
  section: Section | undefined,
): UseQueryResult<PassVerification> {
  return useQuery({
    queryKey: [REQUESTS_TOPIC, 'verification', { codeOrPlate, section }],
    queryFn: () => verifyPass({ codeOrPlate, section }),
    // The pass of a closed request starts and expires without a push message.
    refetchInterval: MINUTE_MS,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useCheckIn(passId: string): UseMutationResult<GatePass, Error, void> {
  return useSaveMutation([REQUESTS_TOPIC], () => checkInVisitor(passId));
}
