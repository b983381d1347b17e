import Archive from 'lucide-react-native/icons/archive';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import type { Listing } from '../../types/listings';
import { AppText, Banner, Card } from '../common';

type ListingStatusBannerProps = { listing: Listing };

/** Tells the expert why their listing is not public. */
export function ListingStatusBanner({
  listing,
}: ListingStatusBannerProps): React.JSX.Element | null {
  const { t } = useTranslation();

  if (listing.status === 'active') {
    return null;
  }
  if (!listing.takenDownAt) {
    return <Banner icon={Archive} tone="neutral" message={t('listings.statusHint.archived')} />;
  }
  return (
    <>
      <Banner icon={Ban} tone="danger" message={t('listings.statusHint.takenDown')} />
      {listing.takedownReason !== null && (
        <Card title={t('listingReports.reason')}>
          <AppText>{listing.takedownReason}</AppText>
        </Card>
      )}
    </>
  );
}
