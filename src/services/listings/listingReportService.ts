import type { Page, QueryParams } from '../../types/api';
import type { ListingApproval, ListingReportReason, ReportedListing } from '../../types/listings';
import { apiClient } from '../apiClient';
import { getListingPath } from './listingService';

const APPROVAL_ACTIONS: Record<ListingApproval, string> = {
  dismiss: 'dismiss-reports',
  reinstate: 'reinstate',
};

export async function listReportedListings(
  params: QueryParams<'listReportedListings'>,
): Promise<Page<ReportedListing>> {
  const { data } = await apiClient.get<Page<ReportedListing>>('/reported-listings', { params });
  return data;
}

export async function reportListing(listingId: string, reason: ListingReportReason): Promise<void> {
  await apiClient.post(`${getListingPath(listingId)}/report`, { reason });
}

export async function takeDownListing(listingId: string, reason: string): Promise<void> {
  await apiClient.post(`${getListingPath(listingId)}/take-down`, { reason });
}

export async function approveListing(listingId: string, approval: ListingApproval): Promise<void> {
  await apiClient.post(`${getListingPath(listingId)}/${APPROVAL_ACTIONS[approval]}`);
}
