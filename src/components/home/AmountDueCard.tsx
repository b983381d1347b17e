import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { InvoiceTotals } from '../../types/billing';
import { Amount, SummaryCard } from '../common';

type AmountDueCardProps = {
  totals: InvoiceTotals;
  onViewInvoices: () => void;
};

export function AmountDueCard({ totals, onViewInvoices }: AmountDueCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  const { outstandingAmount, outstandingCount, overdueCount, nextDueDate } = totals;

  function getCaption(): string {
    if (!nextDueDate) {
      return overdueCount > 0 ? t('home.overdue', { overdueCount }) : t('invoices.allPaid');
    }
    const date = calendar.formatShortDate(nextDueDate);
    return overdueCount > 0
      ? t('home.overdueAndNextDue', { overdueCount, date })
      : t('home.nextDue', { date });
  }

  return (
    <SummaryCard
      title={
        outstandingCount > 0 ? t('home.toPay', { count: outstandingCount }) : t('home.nothingToPay')
      }
      caption={getCaption()}
      action={{ label: t('home.viewInvoices'), onPress: onViewInvoices }}
    >
      <Amount amount={outstandingAmount} currency={currency} variant="display" color="onPrimary" />
    </SummaryCard>
  );
}
