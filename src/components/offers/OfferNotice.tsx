import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { Offer, OfferStudent } from '../../types/offers';
import { getOfferStatus, isGoing } from '../../utils/offers/offers';
import { getFirstName } from '../../utils/text';
import { Banner } from '../common';

type OfferNoticeProps = { offer: Offer; student: OfferStudent };

/** States the student's outcome. Renders nothing while the family can simply sign up. */
export function OfferNotice({ offer, student }: OfferNoticeProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const status = getOfferStatus(offer, useCalendar());
  const name = getFirstName(student.name);

  if (offer.cancellationReason !== null) {
    return (
      <Banner
        icon={Ban}
        tone="neutral"
        title={t('offers.notices.cancelled')}
        message={offer.cancellationReason}
      />
    );
  }
  if (isGoing(student.status)) {
    return (
      <Banner
        isAnnounced
        icon={CircleCheck}
        tone="success"
        message={t('offers.notices.going', { name })}
      />
    );
  }
  if (student.status !== 'unanswered') {
    return (
      <Banner
        isAnnounced
        icon={Info}
        tone="neutral"
        message={t('offers.notices.notGoing', { name })}
      />
    );
  }
  if (status === 'closed') {
    return <Banner icon={Clock} tone="neutral" message={t('errors.offer_closed')} />;
  }
  return offer.remainingCapacity === 0 ? (
    <Banner icon={Info} tone="warning" message={t('offers.notices.full')} />
  ) : null;
}
