import type { ListFilter } from '../../types/cache';
import type { Listing, ListingFilter, ListingStatus } from '../../types/listings';
import { compareDates, matchesValue } from '../listFilters/conditions';
import { matchesSearch } from '../listFilters/search';

export function createListingFilter({
  field,
  search,
  status,
}: ListingFilter & { status?: ListingStatus }): ListFilter<Listing> {
  return {
    isListed: listing =>
      matchesValue(listing.field, field) &&
      matchesValue(listing.status, status) &&
      matchesSearch(
        [listing.title, listing.field, listing.description, listing.expertName],
        search,
      ),
    compareItems: (left, right) => compareDates(right.createdAt, left.createdAt),
  };
}
