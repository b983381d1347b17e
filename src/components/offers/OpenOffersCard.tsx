import { useNavigation } from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useOpenOffers } from '../../hooks/offers/useOffers';
import type { OpenOffer } from '../../types/offers';
import { getFirstName, joinDetails } from '../../utils/text';
import { Amount, Badge, Button, Card, Divider, IconTile, ListRow, Touchable } from '../common';
import { STUDENT_STATUS_TONES } from './offerAppearance';

const COLLAPSED_ROW_COUNT = 2;

type OpenOffersCardProps = {
  /** Adds the offers that have a response, which show once the card is expanded. */
  includesAnswered?: boolean;
};

/** The open offers for the user's students. Renders nothing when there is none. */
export function OpenOffersCard({
  includesAnswered = false,
}: OpenOffersCardProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const openOffers = useOpenOffers();
  const unansweredOffers = openOffers.filter(({ status }) => status === 'unanswered');
  const offers = [
    ...unansweredOffers,
    ...openOffers.filter(({ status }) => includesAnswered && status !== 'unanswered'),
  ];
  const visibleOffers = isExpanded ? offers : unansweredOffers.slice(0, COLLAPSED_ROW_COUNT);

  if (offers.length === 0) {
    return null;
  }

  return (
    <Card style={styles.card}>
      {visibleOffers.map((offer, index) => (
        <Fragment key={`${offer.offerId} ${offer.billingAccountId}`}>
          {index > 0 && <Divider />}
          <OpenOfferRow offer={offer} />
        </Fragment>
      ))}
      {visibleOffers.length < offers.length && (
        <Button
          variant="text"
          label={t(unansweredOffers.length > 0 ? 'offers.showAll' : 'offers.showAnswered', {
            count: offers.length,
          })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

function OpenOfferRow({ offer }: { offer: OpenOffer }): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  const { offerId, billingAccountId: accountId, status } = offer;
  const deadlineText = t('offers.answerBy', { date: calendar.formatShortDate(offer.deadline) });

  return (
    <Touchable
      onPress={() => navigation.navigate('Offer', { offerId, accountId })}
      style={styles.row}
    >
      <ListRow
        isClamped
        leading={<IconTile icon={Ticket} tone="warning" />}
        title={offer.title}
        subtitle={joinDetails(
          getFirstName(offer.billingAccountName),
          status === 'unanswered' ? deadlineText : null,
        )}
        trailing={
          <>
            <Amount amount={offer.price} currency={currency} variant="button" color="link" />
            <Badge label={t(`offers.ownStatuses.${status}`)} tone={STUDENT_STATUS_TONES[status]} />
          </>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  row: { paddingVertical: spacing.md },
});
