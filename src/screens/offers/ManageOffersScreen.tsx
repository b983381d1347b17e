import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  PagedList,
  ScreenHeader,
  ScreenLayout,
  UnavailableScreen,
} from '../../components/common';
import { ManagedOfferCard } from '../../components/offers/ManagedOfferCard';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useOffers } from '../../hooks/offers/useOffers';
import type { ScreenProps } from '../../types/navigation';
import { isManager } from '../../utils/memberships/memberships';

export function ManageOffersScreen({ navigation }: ScreenProps<'ManageOffers'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const offersQuery = useOffers();

  if (!isManager(user, 'school')) {
    return <UnavailableScreen title={t('offers.title')} />;
  }

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('offers.title')} subtitle={t('sections.school')} />}
      footer={
        <Button
          icon={Plus}
          label={t('offers.new')}
          onPress={() => navigation.navigate('NewOffer')}
        />
      }
      isScrollable={false}
    >
      <PagedList
        query={offersQuery}
        renderItem={offer => (
          <ManagedOfferCard
            offer={offer}
            onPress={() => navigation.navigate('ManagedOffer', { offerId: offer.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon={Ticket}
            tone="warning"
            title={t('offers.emptyTitle')}
            message={t('offers.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}
