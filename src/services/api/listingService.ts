import type { Page } from '../../types/api';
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
import { apiClient } from '../apiClient';
import { isSavedAs } from './savedFields';

const STATUS_ACTIONS: Record<ListingStatus, string> = { active: 'restore', archived: 'archive' };

// listingId can come from a deep link.
function getListingPath(listingId: string): string {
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

export async function createListing({ clientId, ...content }: ListingDraft): Promise<void> {
  const { data: listing } = await apiClient.post<Listing>('/listings', { clientId, ...content });
  if (!isSavedAs(listing, content)) {
    await updateListing(listing.id, content);
  }
}

export async function updateListing(listingId: string, content: ListingContent): Promise<void> {
  await apiClient.put(getListingPath(listingId), content);
}

export async function setListingStatus(listingId: string, status: ListingStatus): Promise<void> {
  await apiClient.post(`${getListingPath(listingId)}/${STATUS_ACTIONS[status]}`);
}

/** Returns the id of the user's thread about the listing. */
export async function contactExpert(listingId: string): Promise<string> {
  const { data } = await apiClient.post<ListingContact>(`${getListingPath(listingId)}/contact`);
  return data.threadId;
}
