import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  contactExpert,
  createListing,
  setListingStatus,
  updateListing,
} from '../../services/api/listingService';
import type { ListingContent, ListingStatus } from '../../types/listings';
import { showErrorToast, showToast } from '../../utils/toasts';
import { useClientId } from '../common/useClientId';
import { useSaveMutation } from '../common/useWriteMutations';
import { LISTINGS_TOPIC, useRefreshListings } from './useListings';

type ListingMutation = UseMutationResult<void, Error, ListingContent>;

export function useCreateListing(): ListingMutation {
  const clientId = useClientId();
  return useSaveMutation([LISTINGS_TOPIC], content => createListing({ ...content, clientId }));
}

export function useUpdateListing(listingId: string): ListingMutation {
  return useSaveMutation([LISTINGS_TOPIC], content => updateListing(listingId, content));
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
