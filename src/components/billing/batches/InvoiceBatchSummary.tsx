import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../../hooks/common/useCalendar';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { InvoiceBatch } from '../../../types/billing';
import { formatInvoiceCount } from '../../../utils/billing/invoiceBatches';
import { formatAmount, isPositiveAmount } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { Amount, Card, DetailRow, SummaryCard } from '../../common';

type InvoiceBatchSummaryProps = { batch: InvoiceBatch };

export function InvoiceBatchSummary({ batch }: InvoiceBatchSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  const { unpaidCount, partPaidCount, invoiceCount } = batch;

  function formatShare(count: number, amount: string): string | null {
    return count > 0
      ? joinDetails(formatInvoiceCount(count), formatAmount(amount, currency))
      : null;
  }

  /** `amount` also includes invoices that are only partly settled, which `count` does not. */
  function formatSettledShare(count: number, amount: string): string | null {
    const countText = count > 0 ? t('billing.batches.inFullCount', { count }) : null;
    return isPositiveAmount(amount) ? joinDetails(formatAmount(amount, currency), countText) : null;
  }

  return (
    <>
      <SummaryCard
        title={t('billing.filters.unpaid')}
        caption={joinDetails(
          t('billing.batches.unpaidShare', { unpaidCount, count: invoiceCount }),
          partPaidCount > 0 ? t('billing.batches.partPaidCount', { count: partPaidCount }) : null,
        )}
      >
        <Amount
          amount={batch.unpaidAmount}
          currency={currency}
          variant="display"
          color="onPrimary"
        />
      </SummaryCard>
      <Card>
        <DetailRow
          label={t('billing.batches.issued')}
          value={calendar.formatDateTime(batch.createdAt)}
        />
        <DetailRow label={t('billing.batches.issuer')} value={batch.issuerName} />
        {batch.kind !== 'import' && (
          <DetailRow
            label={t('billing.issue.dueDate')}
            value={calendar.formatDate(batch.firstInvoice.dueDate)}
          />
        )}
        <DetailRow
          label={t('billing.filters.paid')}
          value={formatSettledShare(batch.paidCount, batch.paidAmount)}
        />
        <DetailRow
          label={t('invoices.status.credited')}
          value={formatSettledShare(batch.creditedCount, batch.creditedAmount)}
        />
        <DetailRow
          label={t('billing.filters.void')}
          value={formatShare(batch.voidCount, batch.voidAmount)}
        />
      </Card>
    </>
  );
}
