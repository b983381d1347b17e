import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { Offer } from '../../types/offers';
import { formatClassNames, getOfferStatus } from '../../utils/offers/offers';
import { joinDetails } from '../../utils/text';
import { Amount, AppText, Card, Divider, ListRow } from '../common';
import { OfferStatusBadge } from './OfferStatusBadge';

type ManagedOfferCardProps = { offer: Offer; onPress?: () => void };

export function ManagedOfferCard({ offer, onPress }: ManagedOfferCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  const status = getOfferStatus(offer, calendar);

  return (
    <Card onPress={onPress}>
      <ListRow
        isClamped
        title={offer.title}
        subtitle={joinDetails(
          t('offers.until', { date: calendar.formatShortDate(offer.deadline) }),
          formatClassNames(offer),
        )}
        trailing={
          <>
            <Amount amount={offer.price} currency={currency} variant="button" color="link" />
            <OfferStatusBadge offer={offer} />
          </>
        }
      />
      {offer.totals && status !== 'cancelled' && (
        <>
          <Divider />
          <AppText variant="caption" color="mutedText">
            {t('offers.totals.summary', offer.totals)}
          </AppText>
        </>
      )}
    </Card>
  );
}
