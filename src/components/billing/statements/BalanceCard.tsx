import { useTranslation } from 'react-i18next';
import { usePaymentHorizon } from '../../../hooks/billing/invoices/usePaymentHorizon';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { StatementSummary } from '../../../types/statements';
import { formatAmount, isPositiveAmount } from '../../../utils/money';
import { Amount, AppText, SummaryCard } from '../../common';

type BalanceCardProps = {
  summary: StatementSummary;
  action?: { label: string; onPress: () => void };
};

/** Names the balance by what it means to the family, so that it never needs a minus sign. */
export function BalanceCard({ summary, action }: BalanceCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { currency } = useServerConfig();
  const { dayCount } = usePaymentHorizon();
  const { amountDue, balance, creditAmount, refundDueAmount, invoiceTotals: totals } = summary;
  const hasSeparateRefund =
    isPositiveAmount(refundDueAmount) && [amountDue, creditAmount].some(isPositiveAmount);

  function getMainFigure(): { title: string; amount: string; caption: string } {
    if (isPositiveAmount(amountDue)) {
      const caption =
        totals.overdueCount > 0
          ? t('invoices.overdueAmount', { amount: formatAmount(totals.overdueAmount, currency) })
          : t('invoices.nothingOverdue');
      return { title: t('statement.toPay'), amount: amountDue, caption };
    }
    if (isPositiveAmount(creditAmount)) {
      const caption = t('statement.creditHint');
      return { title: t('statement.credit'), amount: creditAmount, caption };
    }
    if (isPositiveAmount(refundDueAmount)) {
      const caption = t('statement.refundDueHint');
      return { title: t('statement.refundDue'), amount: refundDueAmount, caption };
    }
    return { title: t('statement.balance'), amount: balance, caption: t('statement.settled') };
  }

  const { title, amount, caption } = getMainFigure();
  return (
    <SummaryCard title={title} caption={caption} action={action}>
      <Amount amount={amount} currency={currency} variant="display" color="onPrimary" />
      {totals.dueLaterCount > 0 && (
        <AppText variant="caption" color="mutedOnPrimary">
          {t('statement.dueLater', {
            amount: formatAmount(totals.dueLaterAmount, currency),
            dayCount,
          })}
        </AppText>
      )}
      {hasSeparateRefund && (
        <AppText variant="caption" color="mutedOnPrimary">
          {t('statement.alsoRefundDue', { amount: formatAmount(refundDueAmount, currency) })}
        </AppText>
      )}
    </SummaryCard>
  );
}
