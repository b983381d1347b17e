import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  contactExpert,
  createListing,
  setListingStatus,
  updateListing,
} from '../../services/api/listingService';
import type { ListingContent, ListingDraft, ListingStatus } from '../../types/listings';
import { showErrorToast, showToast } from '../../utils/toasts';
import { useRefreshListings } from './useListings';

type ListingEditor = {
  publishListing: (draft: ListingDraft) => Promise<void>;
  saveListing: (listingId: string, content: ListingContent) => Promise<void>;
};

export function useListingEditor(): ListingEditor {
  const refreshListings = useRefreshListings();
  return {
    publishListing: draft => createListing(draft).then(refreshListings),
    saveListing: (listingId, content) => updateListing(listingId, content).then(refreshListings),
  };
}

export function useSetListingStatus(
  listingId: string,
): UseMutationResult<void, Error, ListingStatus> {
  const { t } = useTranslation();
  const refreshListings = useRefreshListings();
  return useMutation({
    mutationFn: status => setListingStatus(listingId, status),
    onSuccess: async (_result, status) => {
      await refreshListings();
      showToast(t(`listings.statusChanged.${status}`));
    },
    onError: error => showErrorToast(error),
  });
}

/** Resolves with the thread's id. A failure refetches the listing, which may have been archived. */
export function useContactExpert(listingId: string): UseMutationResult<string, Error, void> {
  const refreshListings = useRefreshListings();
  return useMutation({
    mutationFn: () => contactExpert(listingId),
    onError: error => {
      showErrorToast(error);
      void refreshListings();
    },
  });
}
