import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { Offer } from '../../types/offers';
import { getOfferStatus } from '../../utils/offers/offers';
import { Badge } from '../common';

type OfferStatusBadgeProps = { offer: Offer };

export function OfferStatusBadge({ offer }: OfferStatusBadgeProps): React.JSX.Element {
  const { t } = useTranslation();
  const status = getOfferStatus(offer, useCalendar());
  const count = offer.remainingCapacity;

  if (status === 'open' && count !== null) {
    return (
      <Badge
        label={t('offers.remainingCapacity', { count })}
        tone={count > 0 ? 'warning' : 'neutral'}
      />
    );
  }
  return (
    <Badge
      label={t(`offers.statuses.${status}`)}
      tone={status === 'open' ? 'success' : 'neutral'}
    />
  );
}
