import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChipGroup,
  EmptyState,
  PagedList,
  ScreenHeader,
  ScreenLayout,
} from '../../components/common';
import { ReportedListingCard } from '../../components/listings/ReportedListingCard';
import { TakeDownListingSheet } from '../../components/listings/TakeDownListingSheet';
import { useReportedListings } from '../../hooks/listings/useListingReports';
import type { Listing, ListingReviewStatus } from '../../types/listings';

const REVIEW_STATUSES: ListingReviewStatus[] = ['open', 'taken_down'];

export function ReportedListingsScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ListingReviewStatus>('open');
  const [selectedListing, setSelectedListing] = useState<Listing | null>(null);
  const listingsQuery = useReportedListings(status);
  const closeSheet = (): void => setSelectedListing(null);

  return (
    <ScreenLayout
      isScrollable={false}
      header={<ScreenHeader title={t('listingReports.title')} subtitle={t('sections.expert')} />}
    >
      <PagedList
        query={listingsQuery}
        header={
          <ChipGroup
            label={t('listings.filterByStatus')}
            options={REVIEW_STATUSES.map(value => ({
              value,
              label: t(`listingReports.statuses.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        }
        renderItem={listing => (
          // Without the key, a recycled row would keep an open dialog for another listing.
          <ReportedListingCard
            key={listing.id}
            listing={listing}
            onTakeDown={() => setSelectedListing(listing)}
          />
        )}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title={t(`listingReports.empty.${status}.title`)}
            message={t(`listingReports.empty.${status}.message`)}
          />
        }
      />
      {selectedListing && (
        <TakeDownListingSheet
          listing={selectedListing}
          onTakenDown={closeSheet}
          onDismiss={closeSheet}
        />
      )}
    </ScreenLayout>
  );
}
