import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';
import {
  contactExpert,
  createListing,
  getListing,
  setListingStatus,
  updateListing,
} from '../../services/listings/listingService';
import type { Listing, ListingContent, ListingStatus } from '../../types/listings';
import { showErrorToast, showToast } from '../../utils/toasts';
import { useCreateMutation } from '../common/useCreateMutation';
import { useRecordEditor, type RecordEditor } from '../common/useRecordEditor';
import { LISTINGS_TOPIC, useRefreshListings } from './useListings';

export function useCreateListing(): UseMutationResult<Listing, Error, ListingContent> {
  return useCreateMutation([LISTINGS_TOPIC], draft => createListing(draft), {
    describeSaved: ({ id, title }) => ({ summary: title, path: `listings/${id}` }),
    correctSaved: ({ id, version }, content) => updateListing(id, { ...content, version }),
  });
}

export function useListingEditor(listingId: string): RecordEditor<Listing, ListingContent> {
  return useRecordEditor<Listing, ListingContent>({
    id: listingId,
    topics: [LISTINGS_TOPIC],
    fetchRecord: getListing,
    updateRecord: updateListing,
    getFields: listing => listing,
    describeFields: ({ title, field, description }) => [
      { label: t('listings.form.title'), value: title },
      { label: t('listings.field'), value: field },
      { label: t('listings.form.description'), value: description },
    ],
  });
}

export function useSetListingStatus(
  listingId: string,
): UseMutationResult<void, Error, ListingStatus> {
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
