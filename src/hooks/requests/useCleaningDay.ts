import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getCleaningDay } from '../../services/requests/requestService';
import type { CleaningDay } from '../../types/requests';
import { CLEANING_SLOTS_TOPIC } from './useRefreshRequests';

export function useCleaningDay(date: string): UseQueryResult<CleaningDay> {
  return useQuery({
    queryKey: [CLEANING_SLOTS_TOPIC, date],
    queryFn: () => getCleaningDay(date),
    meta: { isPersisted: false },
  });
}
