import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../../hooks/common/useCalendar';
import type { InvoiceDetail } from '../../../types/billing';
import { describeSettledAmount, hasPartPayments } from '../../../utils/billing/invoiceAmounts';
import { getDisplayStatus } from '../../../utils/billing/invoices';
import { isPositiveAmount } from '../../../utils/money';
import { Amount, AppText, Card, DetailRow, StatusCard } from '../../common';
import { INVOICE_APPEARANCE } from './invoiceAppearance';
import { InvoiceDetailRows } from './InvoiceDetailRows';
import { InvoiceStatusBadges } from './InvoiceStatusBadges';

type ClosedInvoiceSummaryProps = { invoice: InvoiceDetail };

/** The summary of a paid, credited or void invoice. */
export function ClosedInvoiceSummary({ invoice }: ClosedInvoiceSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { amount, creditedAmount, currency, paidAt, payments } = invoice;
  const status = getDisplayStatus(invoice, calendar);

  return (
    <>
      <StatusCard {...INVOICE_APPEARANCE[status]}>
        <Amount
          amount={amount}
          currency={currency}
          variant="display"
          color={status === 'paid' ? 'text' : 'mutedText'}
        />
        <InvoiceStatusBadges invoice={invoice} />
        {status === 'paid' && isPositiveAmount(creditedAmount) && (
          <AppText variant="caption" color="mutedText" align="center">
            {describeSettledAmount(invoice)}
          </AppText>
        )}
      </StatusCard>
      <Card>
        <InvoiceDetailRows invoice={invoice} />
        {status === 'paid' && !hasPartPayments(invoice) && (
          <>
            <DetailRow label={t('invoices.paidBy')} value={payments[0]?.payerName ?? null} />
            <DetailRow
              label={t('invoices.paymentDate')}
              value={paidAt && calendar.formatDate(paidAt)}
            />
            <DetailRow label={t('invoices.reference')} value={invoice.paymentRef} />
          </>
        )}
        <DetailRow label={t('invoices.voidReason')} value={invoice.voidReason} />
      </Card>
    </>
  );
}
