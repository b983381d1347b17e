import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getCleaningDay } from '../../services/requestService';
import type { CleaningDay } from '../../types/requests';

export function useCleaningDay(date: string): UseQueryResult<CleaningDay> {
  return useQuery({
    queryKey: ['requests', 'cleaningDay', date],
    queryFn: () => getCleaningDay(date),
    meta: { isPersisted: false },
  });
}
