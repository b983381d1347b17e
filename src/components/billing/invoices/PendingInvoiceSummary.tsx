import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../../hooks/common/useCalendar';
import { useCurrentTime } from '../../../hooks/common/useCurrentTime';
import type { InvoiceDetail } from '../../../types/billing';
import { describePendingPayment } from '../../../utils/billing/payments';
import { AppText, Card, StatusCard } from '../../common';
import { INVOICE_APPEARANCE } from './invoiceAppearance';
import { InvoiceDetailRows } from './InvoiceDetailRows';
import { SettlementProgress } from './SettlementProgress';

type PendingInvoiceSummaryProps = { invoice: InvoiceDetail };

export function PendingInvoiceSummary({ invoice }: PendingInvoiceSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const nowMs = useCurrentTime();

  return (
    <>
      <StatusCard {...INVOICE_APPEARANCE.pending}>
        <AppText role="heading" variant="title" align="center">
          {t('payments.pendingTitle')}
        </AppText>
        <AppText variant="caption" color="mutedText" align="center">
          {describePendingPayment(invoice, calendar, nowMs)}
        </AppText>
      </StatusCard>
      <Card>
        <SettlementProgress invoice={invoice} />
        <InvoiceDetailRows invoice={invoice} />
      </Card>
    </>
  );
}
