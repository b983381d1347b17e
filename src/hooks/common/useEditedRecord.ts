import { useQuery, type UseQueryResult } from '@tanstack/react-query';

/**
 * Loads a record once, bypassing the cache, as a form's initial values. It is never refetched,
 * because a 404 would replace the form and discard the typed text.
 */
export function useEditedRecord<Item>(
  id: string,
  fetchRecord: (id: string) => Promise<Item>,
): UseQueryResult<Item> {
  return useQuery({
    queryKey: ['edited-record', id],
    queryFn: () => fetchRecord(id),
    staleTime: 'static',
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
