import { useQuery } from '@tanstack/react-query';
import {
  getListing,
  getListingTotals,
  listListingFields,
  listListings,
  listOwnListings,
} from '../../services/listings/listingService';
import type { Listing, ListingFilter, ListingStatus, ListingTotals } from '../../types/listings';
import { createListingFilter } from '../../utils/listings/listFilters';
import { useListedRecord, type ListedRecordQuery } from '../common/useListedRecord';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useRefresh } from '../common/useRefresh';

export const LISTINGS_TOPIC = 'listings';
const LIST_QUERY_KEY = [LISTINGS_TOPIC, 'list'];

export function usePublicListings(filter: ListingFilter): PagedQuery<Listing> {
  return usePagedQuery({
    queryKey: [...LIST_QUERY_KEY, 'public', filter],
    fetchPage: cursor => listListings({ ...filter, cursor }),
    offlineList: createListingFilter({ ...filter, status: 'active' }),
    isPersisted: !filter.search,
  });
}

export function useOwnListings(status: ListingStatus | undefined): PagedQuery<Listing> {
  return usePagedQuery({
    queryKey: [...LIST_QUERY_KEY, 'own', { status }],
    fetchPage: cursor => listOwnListings({ status, cursor }),
    offlineList: createListingFilter({ status }),
  });
}

export function useListingTotals(): ListingTotals | undefined {
  return useQuery({ queryKey: [LISTINGS_TOPIC, 'totals'], queryFn: getListingTotals }).data;
}

/** Returns no fields until they have loaded. */
export function useListingFields(): string[] {
  const { data } = useQuery({
    queryKey: [LISTINGS_TOPIC, 'fields'],
    queryFn: listListingFields,
  });
  return data ?? [];
}

export function useListing(listingId: string): ListedRecordQuery<Listing> {
  return useListedRecord({
    id: listingId,
    queryKey: [LISTINGS_TOPIC, 'detail', listingId],
    fetchRecord: getListing,
  });
}

export function useRefreshListings(): () => Promise<unknown> {
  return useRefresh([LISTINGS_TOPIC]);
}
