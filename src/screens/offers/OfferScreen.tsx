import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordFallback, StaleDataBanner, UnavailableScreen } from '../../components/common';
import { OwnOffer } from '../../components/offers/OwnOffer';
import { useOffer } from '../../hooks/offers/useOffers';
import type { ScreenProps } from '../../types/navigation';

export function OfferScreen({ route }: ScreenProps<'Offer'>): React.JSX.Element {
  const { t } = useTranslation();
  const [accountId, setAccountId] = useState(route.params.accountId);
  const offerQuery = useOffer(route.params.offerId);
  const offer = offerQuery.data;

  if (!offer) {
    return (
      <RecordFallback
        title={t('offers.offer')}
        query={offerQuery}
        notFoundMessage={t('offers.notFound')}
      />
    );
  }

  const student =
    offer.ownStudents.find(({ billingAccountId }) => billingAccountId === accountId) ??
    offer.ownStudents.find(({ status }) => status === 'unanswered') ??
    offer.ownStudents[0];
  if (!student) {
    return <UnavailableScreen title={t('offers.offer')} />;
  }
  // A response would otherwise switch the screen to the next unanswered sibling.
  if (accountId !== student.billingAccountId) {
    setAccountId(student.billingAccountId);
  }

  return (
    <OwnOffer key={student.id} offer={offer} student={student} onSelectStudent={setAccountId}>
      <StaleDataBanner query={offerQuery} />
    </OwnOffer>
  );
}
