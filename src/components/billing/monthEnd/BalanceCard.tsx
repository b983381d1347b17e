import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../config/theme';
import { useCalendar } from '../../../hooks/common/useCalendar';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { MonthReport } from '../../../types/monthEnd';
import { formatAmount } from '../../../utils/money';
import { Amount, AppText, Card, DetailRow, Divider } from '../../common';
import { ChangeRow } from './ChangeRow';

const MOVEMENTS = [
  { name: 'invoicedAmount', isDeducted: false },
  { name: 'creditedAmount', isDeducted: true },
  { name: 'receivedAmount', isDeducted: true },
  { name: 'refundedAmount', isDeducted: false },
] as const;

type BalanceCardProps = { month: string; report: MonthReport };

export function BalanceCard({ month, report }: BalanceCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { currency } = useServerConfig();
  const calendar = useCalendar();
  const getBalanceLabel = (date: string): string =>
    t('monthEnd.owedOn', { date: calendar.formatShortDate(date) });

  return (
    <Card>
      <DetailRow
        label={getBalanceLabel(`${month}-01`)}
        value={formatAmount(report.openingBalance, currency)}
      />
      {MOVEMENTS.map(({ name, isDeducted }) => (
        <ChangeRow
          key={name}
          label={t(`monthEnd.movements.${name}`)}
          amount={report[name]}
          isDeducted={isDeducted}
        />
      ))}
      <Divider />
      <View style={styles.total}>
        <AppText variant="cardTitle">{getBalanceLabel(report.asOfDate)}</AppText>
        <Amount amount={report.closingBalance} currency={currency} variant="heading" color="link" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
