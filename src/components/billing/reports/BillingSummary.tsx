import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../../config/theme';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { BillingTotals } from '../../../types/billing';
import { describeCollectedShare } from '../../../utils/billing/collectedShare';
import { joinDetails } from '../../../utils/text';
import { Amount, AppText, Card, ProgressBar, SummaryCard } from '../../common';

const OPEN_STATUSES = ['unpaid', 'overdue'] as const;
// On a narrower screen, two five-digit amounts fit side by side only in smaller type.
const LARGE_AMOUNT_MIN_SCREEN_WIDTH = 360;

type BillingSummaryProps = {
  totals: BillingTotals;
  onReportPress: () => void;
  onStatusPress: (status: (typeof OPEN_STATUSES)[number]) => void;
};

export function BillingSummary({
  totals,
  onReportPress,
  onStatusPress,
}: BillingSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const { currency } = useServerConfig();
  const { width } = useWindowDimensions();
  const { percent, caption } = describeCollectedShare(totals, currency);

  return (
    <>
      <SummaryCard
        title={t('billing.collected')}
        caption={caption}
        action={{ label: t('monthEnd.open'), onPress: onReportPress }}
      >
        <Amount
          amount={totals.collectedAmount}
          currency={currency}
          variant="display"
          color="onPrimary"
        />
        <View style={styles.progress}>
          <ProgressBar
            label={t('billing.collected')}
            percent={percent}
            color="gold"
            trackColor="trackOnPrimary"
          />
        </View>
      </SummaryCard>
      <View style={styles.cards}>
        {OPEN_STATUSES.map(status => (
          <Card key={status} onPress={() => onStatusPress(status)} style={styles.card}>
            <AppText variant="caption" color="mutedText">
              {joinDetails(t(`billing.filters.${status}`), String(totals[`${status}Count`]))}
            </AppText>
            <Amount
              amount={totals[`${status}Amount`]}
              currency={currency}
              variant={width < LARGE_AMOUNT_MIN_SCREEN_WIDTH ? 'heading' : 'title'}
              color={status === 'overdue' && totals.overdueCount > 0 ? 'danger' : 'link'}
            />
          </Card>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.xs, marginBottom: spacing.sm },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: {
    flexGrow: 1,
    minWidth: '47.8%',
    maxWidth: '100%',
    gap: 0,
    paddingVertical: spacing.md,
    paddingRight: spacing.xs,
  },
});
