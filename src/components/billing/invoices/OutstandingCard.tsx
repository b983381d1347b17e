import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { InvoiceTotals } from '../../../types/billing';
import { formatAmount } from '../../../utils/money';
import { Amount, SummaryCard } from '../../common';

type OutstandingCardProps = {
  totals: InvoiceTotals;
  /** Set when `totals` covers only one of the member's accounts. */
  accountName: string | undefined;
  onPayAll: () => void;
};

export function OutstandingCard({
  totals,
  accountName,
  onPayAll,
}: OutstandingCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { currency, isOnlinePaymentEnabled } = useServerConfig();
  const isOnline = useIsOnline();
  const payableCount = totals.outstandingCount - totals.pendingCount;
  const canPayAll = isOnline && isOnlinePaymentEnabled && payableCount > 1;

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
      title={t('invoices.outstanding')}
      caption={getCaption()}
      action={canPayAll ? { label: t('payments.payAll.action'), onPress: onPayAll } : undefined}
    >
      <Amount
        amount={totals.outstandingAmount}
        currency={currency}
        variant="display"
        color="onPrimary"
      />
    </SummaryCard>
  );
}
