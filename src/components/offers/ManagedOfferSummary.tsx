import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { Offer, OfferTotals } from '../../types/offers';
import { formatAmount, isPositiveAmount } from '../../utils/money';
import { describeDeadline, formatClassNames } from '../../utils/offers/offers';
import { joinDetails } from '../../utils/text';
import { AppText, Banner, Card, DetailRow, ProgressBar, SummaryCard } from '../common';

type ManagedOfferSummaryProps = { offer: Offer; totals: OfferTotals };

export function ManagedOfferSummary({
  offer,
  totals,
}: ManagedOfferSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  const { capacity, cancellationReason } = offer;
  const { goingCount, declinedCount, unansweredCount, paidCount, amountDue } = totals;
  const studentCount = goingCount + declinedCount + unansweredCount;
  const caption = joinDetails(
    t('offers.totals.paid', { paidCount }),
    isPositiveAmount(amountDue)
      ? t('offers.totals.due', { amount: formatAmount(amountDue, currency) })
      : null,
  );

  return (
    <>
      {cancellationReason === null ? (
        <SummaryCard title={t('offers.filters.going')} caption={caption}>
          <AppText variant="display" color="onPrimary">
            {capacity === null
              ? t('offers.totals.ofStudents', { goingCount, count: studentCount })
              : t('offers.totals.ofCapacity', { goingCount, count: capacity })}
          </AppText>
          {capacity !== null && (
            <View style={styles.progress}>
              <ProgressBar
                label={t('offers.filters.going')}
                percent={(100 * goingCount) / capacity}
                color="gold"
                trackColor="trackOnPrimary"
              />
            </View>
          )}
        </SummaryCard>
      ) : (
        <Banner
          icon={Ban}
          tone="neutral"
          title={t('offers.notices.cancelled')}
          message={cancellationReason}
        />
      )}
      <Card>
        <DetailRow label={t('offers.price')} value={formatAmount(offer.price, currency)} />
        <DetailRow label={t('offers.classes')} value={formatClassNames(offer) || null} />
        {cancellationReason === null && (
          <DetailRow
            label={t('offers.deadline')}
            value={describeDeadline(offer.deadline, calendar)}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.xs, marginBottom: spacing.sm },
});
