import type { ListFilter } from '../../types/cache';
import type { DocumentFilter, SignDocument } from '../../types/documents';
import type { Listing, ListingFilter, ListingStatus } from '../../types/listings';
import { compareDates, matchesValue } from './conditions';
import { matchesSearch } from './search';

export function createDocumentFilter(
  { scope, status }: DocumentFilter,
  userId: string | undefined,
): ListFilter<SignDocument> {
  return {
    isListed: document =>
      (scope === 'all' || document.expertId === userId) && matchesValue(document.status, status),
    compareItems: (left, right) =>
      Number(right.status === 'awaiting') - Number(left.status === 'awaiting') ||
      compareDates(right.createdAt, left.createdAt),
  };
}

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
