import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../../hooks/common/useCalendar';
import type { InvoiceDetail } from '../../../types/billing';
import { hasPartPayments } from '../../../utils/billing/invoiceAmounts';
import { getReceiptRoute } from '../../../utils/billing/pdfRoutes';
import { joinDetails } from '../../../utils/text';
import { AppText, Card } from '../../common';
import { EntryRow } from '../statements/EntryRow';

type InvoicePaymentListProps = { invoice: InvoiceDetail };

/** Omitted when one payment paid the whole invoice, because the summary describes that one. */
export function InvoicePaymentList({ invoice }: InvoicePaymentListProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendar = useCalendar();

  if (!hasPartPayments(invoice)) {
    return null;
  }
  return (
    <Card title={t('invoices.payments')}>
      {invoice.payments.map(payment => (
        <EntryRow
          key={payment.id}
          kind="payment"
          title={payment.payerName ?? t('statement.kinds.payment')}
          subtitle={joinDetails(
            calendar.formatShortDate(payment.paidOn),
            t(`statement.methods.${payment.method}`),
          )}
          amount={payment.amount}
          linkHint={t('invoices.receiptHint')}
          onPress={() =>
            navigation.navigate('PdfViewer', getReceiptRoute(invoice.billingAccountId, payment))
          }
        />
      ))}
      {invoice.status === 'paid' && (
        <AppText variant="caption" color="mutedText">
          {t('invoices.receiptsHint')}
        </AppText>
      )}
    </Card>
  );
}
