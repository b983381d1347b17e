import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../../hooks/common/useCalendar';
import type { InvoiceDetail } from '../../../types/billing';
import { Amount, Card, DetailRow, StatusCard } from '../../common';
import { INVOICE_APPEARANCE } from './invoiceAppearance';
import { InvoiceDetailRows } from './InvoiceDetailRows';
import { InvoiceStatusBadge } from './InvoiceStatusBadge';

type ClosedInvoiceSummaryProps = { invoice: InvoiceDetail };

/** The summary of a paid or void invoice. */
export function ClosedInvoiceSummary({ invoice }: ClosedInvoiceSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { amount, currency, status, paidAt } = invoice;

  return (
    <>
      <StatusCard {...INVOICE_APPEARANCE[status]}>
        <Amount
          amount={amount}
          currency={currency}
          variant="display"
          color={status === 'void' ? 'mutedText' : 'text'}
        />
        <InvoiceStatusBadge status={status} />
      </StatusCard>
      <Card>
        <InvoiceDetailRows invoice={invoice} />
        <DetailRow label={t('invoices.paidBy')} value={invoice.paidBy} />
        <DetailRow
          label={t('invoices.paymentDate')}
          value={paidAt && calendar.formatDate(paidAt)}
        />
        <DetailRow label={t('invoices.reference')} value={invoice.paymentRef} />
        <DetailRow label={t('invoices.voidReason')} value={invoice.voidReason} />
      </Card>
    </>
  );
}
