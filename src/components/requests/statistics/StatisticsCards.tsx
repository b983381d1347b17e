import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../config/theme';
import type { RequestStatistics } from '../../../types/requests';
import { AppText, Card, ListRow, ProgressBar, SummaryCard } from '../../common';

type Counts = Omit<RequestStatistics, 'types'>;

/** Rounds down, so that 100 means every request. */
function getOnTimePercent({ onTimeCount, fulfilledCount }: Counts): number {
  return fulfilledCount === 0 ? 0 : Math.floor((100 * onTimeCount) / fulfilledCount);
}

type StatisticsCardsProps = { statistics: RequestStatistics };

export function StatisticsCards({ statistics }: StatisticsCardsProps): React.JSX.Element {
  const { t } = useTranslation();

  function formatShare(counts: Counts): string {
    return counts.fulfilledCount === 0
      ? '–'
      : t('requestStatistics.percent', { percent: getOnTimePercent(counts) });
  }

  function describeCounts({ receivedCount, fulfilledCount, onTimeCount }: Counts): string {
    return t('requestStatistics.counts', { receivedCount, fulfilledCount, onTimeCount });
  }

  return (
    <>
      <SummaryCard title={t('requestStatistics.onTime')} caption={describeCounts(statistics)}>
        <AppText variant="display" color="onPrimary">
          {formatShare(statistics)}
        </AppText>
        <View style={styles.progress}>
          <ProgressBar
            label={t('requestStatistics.onTime')}
            percent={getOnTimePercent(statistics)}
            color="gold"
            trackColor="trackOnPrimary"
          />
        </View>
      </SummaryCard>
      {statistics.types.length > 1 && (
        <Card title={t('requestStatistics.byType')}>
          {statistics.types.map(({ type, ...counts }) => (
            <View key={type} style={styles.type}>
              <ListRow
                title={t(`requests.types.${type}`)}
                titleVariant="label"
                subtitle={describeCounts(counts)}
                trailing={<AppText variant="cardTitle">{formatShare(counts)}</AppText>}
              />
              <ProgressBar label={t(`requests.types.${type}`)} percent={getOnTimePercent(counts)} />
            </View>
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: spacing.xs },
  type: { gap: spacing.xs },
});
