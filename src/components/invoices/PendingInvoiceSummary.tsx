import { useTranslation } from 'react-i18next';
import type { InvoiceDetail } from '../../types/invoices';
import { formatAmount } from '../../utils/money';
import { AppText, StatusCard } from '../common';
import { INVOICE_APPEARANCE } from './invoiceAppearance';

type PendingInvoiceSummaryProps = { invoice: InvoiceDetail };

export function PendingInvoiceSummary({ invoice }: PendingInvoiceSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const amount = formatAmount(invoice.amount, invoice.currency);
  const name = invoice.openPayment?.payerName ?? t('common.someoneElse');

  return (
    <StatusCard {...INVOICE_APPEARANCE.pending}>
      <AppText role="heading" variant="title" align="center">
        {t('payments.pendingTitle')}
      </AppText>
      <AppText variant="caption" color="mutedText" align="center">
        {invoice.openPayment?.isOwn
          ? t('payments.pendingMessage', { amount })
          : t('payments.pendingByOtherMessage', { amount, name })}
      </AppText>
    </StatusCard>
  );
}
