import type { Creation, Page, Versioned } from '../../types/api';
import type {
  Listing,
  ListingContact,
  ListingContent,
  ListingDraft,
  ListingFields,
  ListingFilter,
  ListingStatus,
  ListingTotals,
  OwnListingFilter,
} from '../../types/listings';
import { apiClient, postCreation } from '../apiClient';

const STATUS_ACTIONS: Record<ListingStatus, string> = { active: 'restore', archived: 'archive' };

// listingId can come from a deep link.
export function getListingPath(listingId: string): string {
  return `/listings/${encodeURIComponent(listingId)}`;
}

export async function listListings(params: ListingFilter): Promise<Page<Listing>> {
  const { data } = await apiClient.get<Page<Listing>>('/listings', { params });
  return data;
}

export async function listOwnListings(params: OwnListingFilter): Promise<Page<Listing>> {
  const { data } = await apiClient.get<Page<Listing>>('/listings/own', { params });
  return data;
}

export async function listListingFields(): Promise<string[]> {
  const { data } = await apiClient.get<ListingFields>('/listings/fields');
  return data.fields;
}

export async function getListingTotals(): Promise<ListingTotals> {
  const { data } = await apiClient.get<ListingTotals>('/listings/own/totals');
  return data;
}

export async function getListing(listingId: string): Promise<Listing> {
  const { data } = await apiClient.get<Listing>(getListingPath(listingId));
  return data;
}

export function createListing(draft: ListingDraft): Promise<Creation<Listing>> {
  return postCreation('/listings', draft);
}

export async function updateListing(
  listingId: string,
  body: Versioned<ListingContent>,
): Promise<Listing> {
  const { data } = await apiClient.put<Listing>(getListingPath(listingId), body);
  return data;
}

export async function setListingStatus(listingId: string, status: ListingStatus): Promise<void> {
  await apiClient.post(`${getListingPath(listingId)}/${STATUS_ACTIONS[status]}`);
}

/** Returns the id of the user's thread about the listing. */
export async function contactExpert(listingId: string): Promise<string> {
  const { data } = await apiClient.post<ListingContact>(
    `${getListingPath(listingId)}/contact`,
    undefined,
    { isRepeatable: true },
  );
  return data.threadId;
}
