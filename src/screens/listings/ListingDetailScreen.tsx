import Award from 'lucide-react-native/icons/award';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Card,
  ListRow,
  ReadingCard,
  RecordFallback,
  ScreenHeader,
  ScreenLayout,
  StaleDataBanner,
} from '../../components/common';
import { ContactExpertButton } from '../../components/listings/ContactExpertButton';
import { ListingStatusBanner } from '../../components/listings/ListingStatusBanner';
import { ModerateListingButton } from '../../components/listings/ModerateListingButton';
import { OwnListingActions } from '../../components/listings/OwnListingActions';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useListing } from '../../hooks/listings/useListings';
import type { ScreenProps } from '../../types/navigation';
import { closeScreen } from '../../utils/navigation';

export function ListingDetailScreen({
  route,
  navigation,
}: ScreenProps<'ListingDetail'>): React.JSX.Element {
  const { t } = useTranslation();
  const { listingId } = route.params;
  const user = useCurrentUser();
  const calendar = useCalendar();
  const listingQuery = useListing(listingId);
  const listing = listingQuery.data;

  if (!listing) {
    return (
      <RecordFallback
        title={t('listings.listing')}
        query={listingQuery}
        notFoundMessage={t('listings.notFound')}
      />
    );
  }

  const expertName = listing.expertName ?? t('sections.expert');
  const isOwn = listing.expertId === user.id;
  const footer = isOwn ? (
    <OwnListingActions
      listing={listing}
      onEdit={() => navigation.navigate('EditListing', { listingId })}
    />
  ) : (
    <ContactExpertButton
      listingId={listingId}
      // `pop` returns to the thread when the listing was opened from it.
      onThreadOpened={threadId => navigation.navigate('Thread', { threadId }, { pop: true })}
    />
  );
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('listings.listing')}
          action={
            !isOwn && (
              <ModerateListingButton
                listing={listing}
                onTakenDown={() => closeScreen(navigation)}
              />
            )
          }
        />
      }
      footer={footer}
      onRefresh={listingQuery.refetch}
    >
      <StaleDataBanner query={listingQuery} />
      {isOwn && <ListingStatusBanner listing={listing} />}
      <Card>
        <ListRow
          leading={<Avatar name={expertName} size="medium" />}
          title={expertName}
          subtitle={t('listings.expertRole')}
        />
      </Card>
      <ReadingCard
        icon={Award}
        overline={listing.field}
        title={listing.title}
        caption={t('listings.updated', { date: calendar.formatDate(listing.updatedAt) })}
        body={listing.description}
      />
    </ScreenLayout>
  );
}
