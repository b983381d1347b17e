import { useTranslation } from 'react-i18next';
import { usePaymentHorizon } from '../../../hooks/billing/invoices/usePaymentHorizon';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { InvoiceTotals } from '../../../types/billing';
import { listDueLaterNotes } from '../../../utils/billing/invoiceTotals';
import { formatAmount } from '../../../utils/money';
import { Amount, SummaryCard } from '../../common';

type OutstandingCardProps = {
  totals: InvoiceTotals;
  /** Set when `totals` covers only one of the member's accounts. */
  accountName: string | undefined;
  onPayAll: () => void;
  /** Undefined for a user without an account. */
  onOpenStatement: (() => void) | undefined;
};

export function OutstandingCard({
  totals,
  accountName,
  onPayAll,
  onOpenStatement,
}: OutstandingCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { currency } = useServerConfig();
  const { dayCount } = usePaymentHorizon();
  const payableCount = totals.outstandingCount - totals.pendingCount;
  const canPayAll = payableCount > 1;

  function getCaption(): string {
    if (totals.overdueCount > 0) {
      return t('invoices.overdueAmount', { amount: formatAmount(totals.overdueAmount, currency) });
    }
    if (totals.outstandingCount > 0) {
      return t('invoices.nothingOverdue');
    }
    return accountName ? t('invoices.accountPaid', { name: accountName }) : t('invoices.allPaid');
  }

  return (
    <SummaryCard
      title={
        totals.dueLaterCount > 0 ? t('dueDates.soon', { dayCount }) : t('invoices.outstanding')
      }
      caption={getCaption()}
      notes={listDueLaterNotes(totals, currency)}
      action={canPayAll ? { label: t('payments.payAll.action'), onPress: onPayAll } : undefined}
      link={onOpenStatement && { label: t('statement.title'), onPress: onOpenStatement }}
    >
      <Amount
        amount={totals.dueSoonAmount}
        currency={currency}
        variant="display"
        color="onPrimary"
      />
    </SummaryCard>
  );
}
