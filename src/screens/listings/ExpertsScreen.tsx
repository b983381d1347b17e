import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChipGroup,
  EmptyState,
  ScreenHeader,
  ScreenLayout,
  SearchableList,
} from '../../components/common';
import { ListingCard } from '../../components/listings/ListingCard';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useSearchText } from '../../hooks/common/useSearchText';
import {
  useListingFields,
  usePublicListings,
  useRefreshListings,
} from '../../hooks/listings/useListings';
import type { ScreenProps } from '../../types/navigation';
import { hasRole } from '../../utils/memberships/memberships';

export function ExpertsScreen({ navigation }: ScreenProps<'Experts'>): React.JSX.Element {
  const { t } = useTranslation();
  const isExpert = hasRole(useCurrentUser(), 'expert', 'member');
  const searchText = useSearchText();
  const fields = useListingFields();
  const [requestedField, setRequestedField] = useState<string>();
  // A field ceases to exist with its last public listing.
  const selectedField = fields.find(field => field === requestedField);
  const listingsQuery = usePublicListings({ search: searchText.search, field: selectedField });
  const refreshListings = useRefreshListings();
  const fieldOptions = [undefined, ...fields].map(field => ({
    value: field,
    label: field ?? t('common.all'),
  }));
  const createAction = {
    label: t('listings.new'),
    onPress: () => navigation.navigate('NewListing'),
  };

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('listings.experts')} subtitle={t('listings.expertsHint')} />}
      isScrollable={false}
    >
      <SearchableList
        query={listingsQuery}
        onRefresh={refreshListings}
        searchText={searchText}
        searchPlaceholder={t('listings.search')}
        header={
          fields.length > 1 && (
            <ChipGroup
              label={t('listings.filterByField')}
              options={fieldOptions}
              value={selectedField}
              onChange={setRequestedField}
            />
          )
        }
        renderItem={listing => (
          <ListingCard
            listing={listing}
            onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon={UserSearch}
            title={t('listings.empty.public.title')}
            message={t('listings.empty.public.message')}
            action={isExpert ? createAction : undefined}
          />
        }
      />
    </ScreenLayout>
  );
}
