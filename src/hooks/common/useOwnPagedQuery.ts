import { useHasAccessToken } from '../auth/useSessionUser';
import { usePagedQuery, type PagedQuery, type PagedQueryOptions } from './usePagedQuery';

/** Loads a list of the caller's records. For a guest without a token it is empty, with no request. */
export function useOwnPagedQuery<Item extends { id: string }>(
  options: PagedQueryOptions<Item>,
): PagedQuery<Item> {
  const emptyListOptions: PagedQueryOptions<Item> = {
    queryKey: ['emptyList'],
    fetchPage: async () => ({ items: [], nextCursor: null }),
  };
  return usePagedQuery(useHasAccessToken() ? options : emptyListOptions);
}
