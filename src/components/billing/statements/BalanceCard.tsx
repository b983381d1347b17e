import { useTranslation } from 'react-i18next';
import { usePaymentHorizon } from '../../../hooks/billing/invoices/usePaymentHorizon';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { StatementSummary } from '../../../types/statements';
import { formatAmount, isPositiveAmount } from '../../../utils/money';
import { Amount, SummaryCard } from '../../common';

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

  function listNotes(): string[] {
    const notes: string[] = [];
    if (totals.dueLaterCount > 0) {
      const amount = formatAmount(totals.dueLaterAmount, currency);
      notes.push(t('statement.dueLater', { amount, dayCount }));
    }
    if (isPositiveAmount(refundDueAmount) && [amountDue, creditAmount].some(isPositiveAmount)) {
      notes.push(t('statement.alsoRefundDue', { amount: formatAmount(refundDueAmount, currency) }));
    }
    return notes;
  }

  const figure = getMainFigure();
  return (
    <SummaryCard title={figure.title} caption={figure.caption} notes={listNotes()} action={action}>
      <Amount amount={figure.amount} currency={currency} variant="display" color="onPrimary" />
    </SummaryCard>
  );
}
