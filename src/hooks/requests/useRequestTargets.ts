import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  getRequestStatistics,
  listRequestTargets,
  setRequestTarget,
} from '../../services/requests/requestTargetService';
import type { Section } from '../../types/api';
import type { RequestStatistics, RequestTarget } from '../../types/requests';
import { useSaveMutation } from '../common/useWriteMutations';
import { REQUESTS_TOPIC } from './useRefreshRequests';

export function useRequestTargets(section: Section): UseQueryResult<RequestTarget[]> {
  return useQuery({
    queryKey: [REQUESTS_TOPIC, 'targets', section],
    queryFn: () => listRequestTargets(section),
  });
}

export function useSetRequestTarget(
  section: Section,
): UseMutationResult<RequestTarget[], Error, RequestTarget> {
  return useSaveMutation([REQUESTS_TOPIC], target => setRequestTarget({ ...target, section }), {
    showsErrorToast: true,
  });
}

export function useRequestStatistics(
  section: Section,
  month: string,
): UseQueryResult<RequestStatistics> {
  return useQuery({
    queryKey: [REQUESTS_TOPIC, 'statistics', { section, month }],
    queryFn: () => getRequestStatistics({ section, month }),
  });
}
