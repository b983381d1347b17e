import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { BankStatement } from '../../types/bankStatements';
import { joinDetails } from '../../utils/text';
import { Amount, ProgressBar, SummaryCard } from '../common';

type StatementSummaryCardProps = { statement: BankStatement };

export function StatementSummaryCard({ statement }: StatementSummaryCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { currency } = useServerConfig();
  const { transferCount, transferTotal, matchedCount, recordedCount } = statement;
  const caption = joinDetails(
    matchedCount > 0 ? t('bankStatements.matchedCount', { count: matchedCount }) : null,
    recordedCount > 0 ? t('bankStatements.recordedCount', { count: recordedCount }) : null,
  );

  return (
    <SummaryCard
      title={t('bankStatements.transferCount', { count: transferCount })}
      caption={caption || t('bankStatements.noneMatched')}
    >
      <Amount amount={transferTotal} currency={currency} variant="display" color="onPrimary" />
      <View style={styles.progress}>
        <ProgressBar
          label={t('bankStatements.progress')}
          percent={(100 * (matchedCount + recordedCount)) / transferCount}
          color="gold"
          trackColor="trackOnPrimary"
        />
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.xs, marginBottom: spacing.sm },
});
