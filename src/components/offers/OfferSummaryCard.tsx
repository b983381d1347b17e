import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { Offer, OfferStudent } from '../../types/offers';
import { describeDeadline, describeResponder } from '../../utils/offers/offers';
import { joinDetails } from '../../utils/text';
import { Amount, Card, DetailRow, Divider, Overline } from '../common';
import { OfferStatusBadge } from './OfferStatusBadge';

// The screen's header can truncate a longer title, so a row repeats it in full.
const HEADER_TITLE_MAX_LENGTH = 40;

type OfferSummaryCardProps = { offer: Offer; student: OfferStudent };

export function OfferSummaryCard({ offer, student }: OfferSummaryCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();

  return (
    <Card>
      <View>
        <View style={styles.heading}>
          <Overline>{t('offers.price')}</Overline>
          <OfferStatusBadge offer={offer} />
        </View>
        <Amount amount={offer.price} currency={currency} variant="display" color="link" />
      </View>
      <Divider />
      {offer.title.length > HEADER_TITLE_MAX_LENGTH && (
        <DetailRow label={t('invoices.titleLabel')} value={offer.title} />
      )}
      <DetailRow
        label={t('invoices.accountLabel.school')}
        value={joinDetails(student.name, student.className)}
      />
      {offer.status !== 'cancelled' && (
        <DetailRow
          label={t('offers.deadline')}
          value={describeDeadline(offer.deadline, calendar)}
        />
      )}
      <DetailRow label={t('offers.responder')} value={describeResponder(student, calendar)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
