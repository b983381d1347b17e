import { useTranslation } from 'react-i18next';
import { usePaymentHorizon } from '../../hooks/billing/invoices/usePaymentHorizon';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { InvoiceTotals } from '../../types/billing';
import { listDueLaterNotes } from '../../utils/billing/invoiceTotals';
import { Amount, SummaryCard } from '../common';

type AmountDueCardProps = {
  totals: InvoiceTotals;
  onViewInvoices: () => void;
};

export function AmountDueCard({ totals, onViewInvoices }: AmountDueCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  const { dayCount } = usePaymentHorizon();
  const { dueSoonAmount, dueSoonCount, dueLaterCount, overdueCount, nextDueDate } = totals;

  function getTitle(): string {
    if (dueSoonCount > 0) {
      return t('home.toPay', { count: dueSoonCount });
    }
    return dueLaterCount > 0 ? t('dueDates.nothingSoon', { dayCount }) : t('home.nothingToPay');
  }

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
      title={getTitle()}
      caption={getCaption()}
      notes={listDueLaterNotes(totals, currency)}
      action={{ label: t('home.viewInvoices'), onPress: onViewInvoices }}
    >
      <Amount amount={dueSoonAmount} currency={currency} variant="display" color="onPrimary" />
    </SummaryCard>
  );
}
