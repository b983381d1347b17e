import { useTranslation } from 'react-i18next';
import type { InvoiceDetail } from '../../types/invoices';
import { describePendingPayment } from '../../utils/invoices/invoices';
import { AppText, Card, StatusCard } from '../common';
import { INVOICE_APPEARANCE } from './invoiceAppearance';
import { InvoiceDetailRows } from './InvoiceDetailRows';

type PendingInvoiceSummaryProps = { invoice: InvoiceDetail };

export function PendingInvoiceSummary({ invoice }: PendingInvoiceSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <>
      <StatusCard {...INVOICE_APPEARANCE.pending}>
        <AppText role="heading" variant="title" align="center">
          {t('payments.pendingTitle')}
        </AppText>
        <AppText variant="caption" color="mutedText" align="center">
          {describePendingPayment(invoice)}
        </AppText>
      </StatusCard>
      <Card>
        <InvoiceDetailRows invoice={invoice} />
      </Card>
    </>
  );
}
