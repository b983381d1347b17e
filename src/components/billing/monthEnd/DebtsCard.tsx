import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../config/theme';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { MonthReport } from '../../../types/monthEnd';
import { calculatePercent, formatAmount, sumAmounts, toCents } from '../../../utils/money';
import { AppText, Card, DetailRow, Overline, ProgressBar, Touchable } from '../../common';
import { ChangeRow } from './ChangeRow';
import { DEBT_AGES } from './debtAges';

type DebtsCardProps = { report: MonthReport; onDebtorsPress: () => void };

export function DebtsCard({ report, onDebtorsPress }: DebtsCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { currency } = useServerConfig();
  const { debts, creditAmount, refundDueAmount } = report;
  const totalAmount = sumAmounts(Object.values(debts));

  return (
    <Card>
      <View style={styles.heading}>
        <Overline>{t('monthEnd.debts')}</Overline>
        <Touchable onPress={() => onDebtorsPress()} style={styles.link}>
          <AppText variant="label" color="link">
            {t('monthEnd.whoOwes')}
          </AppText>
        </Touchable>
      </View>
      {DEBT_AGES.map(({ age, color }) => (
        <View key={age} style={styles.age}>
          <DetailRow label={t(`monthEnd.ages.${age}`)} value={formatAmount(debts[age], currency)} />
          <ProgressBar
            label={t(`monthEnd.ages.${age}`)}
            percent={calculatePercent(debts[age], totalAmount)}
            color={color}
          />
        </View>
      ))}
      {/* Credit is negative while a refund counts and its payment has been reversed with an earlier date. */}
      {toCents(creditAmount) !== 0n && (
        <ChangeRow label={t('monthEnd.credit')} amount={creditAmount} isDeducted />
      )}
      {toCents(refundDueAmount) > 0n && (
        <ChangeRow label={t('monthEnd.refundDue')} amount={refundDueAmount} isDeducted />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.md,
  },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  age: { gap: spacing.xs },
});
