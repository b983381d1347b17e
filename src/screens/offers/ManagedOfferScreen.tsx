import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { ExportButton } from '../../components/billing/reports/ExportButton';
import {
  RecordFallback,
  ScreenHeader,
  ScreenLayout,
  UnavailableScreen,
  type MenuItem,
} from '../../components/common';
import { OfferRemindersButton } from '../../components/offers/OfferRemindersButton';
import { OfferStudentList } from '../../components/offers/OfferStudentList';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useOffer, useOfferExport } from '../../hooks/offers/useOffers';
import type { ScreenProps } from '../../types/navigation';
import { getOfferStatus } from '../../utils/offers/offers';
import { joinDetails } from '../../utils/text';

export function ManagedOfferScreen({
  route,
  navigation,
}: ScreenProps<'ManagedOffer'>): React.JSX.Element {
  const { t } = useTranslation();
  const { offerId } = route.params;
  const calendar = useCalendar();
  const offerQuery = useOffer(offerId);
  const offer = offerQuery.data;
  const studentExport = useOfferExport(offerId, offer?.title ?? '');

  if (!offer) {
    return (
      <RecordFallback
        title={t('offers.offer')}
        query={offerQuery}
        notFoundMessage={t('offers.notFound')}
      />
    );
  }
  if (!offer.totals) {
    return <UnavailableScreen title={t('offers.offer')} />;
  }

  const { unansweredCount } = offer.totals;
  const status = getOfferStatus(offer, calendar);
  const canRemind = status === 'open' && unansweredCount > 0 && offer.remainingCapacity !== 0;
  const actions: MenuItem[] = [
    {
      icon: Pencil,
      title: t('offers.edit'),
      onPress: () => navigation.navigate('EditOffer', { offerId }),
    },
    {
      icon: Ban,
      tone: 'neutral',
      title: t('offers.cancellation.title'),
      onPress: () => navigation.navigate('CancelOffer', { offerId }),
    },
  ];

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={offer.title}
          subtitle={joinDetails(t('offers.offer'), t(`offers.statuses.${status}`))}
          action={
            <ExportButton
              label={t('offers.export')}
              otherActions={status === 'cancelled' ? undefined : actions}
              {...studentExport}
            />
          }
        />
      }
      footer={canRemind && <OfferRemindersButton offer={offer} unansweredCount={unansweredCount} />}
      isScrollable={false}
    >
      <OfferStudentList offer={offer} totals={offer.totals} />
    </ScreenLayout>
  );
}
