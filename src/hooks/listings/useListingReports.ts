import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';
import {
  approveListing,
  listReportedListings,
  reportListing,
  takeDownListing,
} from '../../services/listings/listingReportService';
import type {
  ListingApproval,
  ListingReportReason,
  ListingReviewStatus,
  ReportedListing,
} from '../../types/listings';
import { showToast } from '../../utils/toasts';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useSaveMutation } from '../common/useWriteMutations';
import { LISTINGS_TOPIC, useRefreshListings } from './useListings';

export function useReportedListings(status: ListingReviewStatus): PagedQuery<ReportedListing> {
  return usePagedQuery({
    queryKey: [LISTINGS_TOPIC, 'reported', { status }],
    fetchPage: cursor => listReportedListings({ status, cursor }),
  });
}

export function useReportListing(
  listingId: string,
): UseMutationResult<void, Error, ListingReportReason> {
  return useSaveMutation([LISTINGS_TOPIC], reason => reportListing(listingId, reason));
}

/** Calls `onTakenDown` even if the takedown's push message has already unmounted the caller. */
export function useTakeDownListing(
  listingId: string,
  onTakenDown: () => void,
): UseMutationResult<void, Error, string> {
  const refreshListings = useRefreshListings();
  return useMutation({
    mutationFn: reason => takeDownListing(listingId, reason),
    onSuccess() {
      onTakenDown();
      showToast(t('listingReports.takeDown.done'));
    },
    onSettled: () => void refreshListings(),
  });
}

export function useApproveListing(
  listingId: string,
): UseMutationResult<void, Error, ListingApproval> {
  return useSaveMutation([LISTINGS_TOPIC], approval => approveListing(listingId, approval));
}
