import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, BottomSheet, ChipGroup, EmptyState, PagedList } from '../../components/common';
import { ListingTotalsCard } from '../../components/listings/ListingTotalsCard';
import { OwnListingActions } from '../../components/listings/OwnListingActions';
import { OwnListingCard } from '../../components/listings/OwnListingCard';
import {
  useListingTotals,
  useOwnListings,
  useRefreshListings,
} from '../../hooks/listings/useListings';
import type { Listing } from '../../types/listings';
import { getDisplayStatus } from '../../utils/listings/listings';

const STATUS_FILTERS = ['all', 'active', 'archived'] as const;

/** The expert's own listings. */
export function ListingsTab(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<(typeof STATUS_FILTERS)[number]>('all');
  // The listing stays selected while its sheet closes.
  const [selectedListing, setSelectedListing] = useState<Listing>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const listingsQuery = useOwnListings(filter === 'all' ? undefined : filter);
  const totals = useListingTotals();
  const refreshListings = useRefreshListings();
  const hasListings = totals !== undefined && totals.activeCount + totals.archivedCount > 0;

  function openNewListing(): void {
    navigation.navigate('NewListing');
  }

  function openSheet(listing: Listing): void {
    setSelectedListing(listing);
    setIsSheetVisible(true);
  }

  function closeSheet(): void {
    setIsSheetVisible(false);
  }

  function openEditor(listingId: string): void {
    closeSheet();
    navigation.navigate('EditListing', { listingId });
  }

  return (
    <>
      <PagedList
        query={listingsQuery}
        onRefresh={refreshListings}
        header={
          hasListings && (
            <>
              <ListingTotalsCard totals={totals} onCreate={openNewListing} />
              <ChipGroup
                label={t('listings.filterByStatus')}
                options={STATUS_FILTERS.map(value => ({
                  value,
                  label: t(`listings.status.${value}`),
                }))}
                value={filter}
                onChange={setFilter}
              />
            </>
          )
        }
        renderItem={listing => (
          <OwnListingCard
            listing={listing}
            onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
            onOptionsPress={() => openSheet(listing)}
          />
        )}
        emptyState={
          <EmptyState
            icon={Award}
            tone="warning"
            title={t(`listings.empty.${filter}.title`)}
            message={t(`listings.empty.${filter}.message`)}
            action={hasListings ? undefined : { label: t('listings.new'), onPress: openNewListing }}
          />
        }
      />
      {selectedListing && (
        <BottomSheet
          isVisible={isSheetVisible}
          title={selectedListing.title}
          footer={
            <OwnListingActions
              listing={selectedListing}
              onEdit={() => openEditor(selectedListing.id)}
              onStatusSettled={closeSheet}
            />
          }
          onDismiss={closeSheet}
        >
          <AppText color="mutedText">
            {t(`listings.statusHint.${getDisplayStatus(selectedListing)}`)}
          </AppText>
        </BottomSheet>
      )}
    </>
  );
}
