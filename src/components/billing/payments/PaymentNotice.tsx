import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import type { InvoiceDetail } from '../../../types/billing';
import { isInvoiceOpen } from '../../../utils/billing/invoices';
import { describeRefundDue } from '../../../utils/billing/payments';
import { formatAmount, isPositiveAmount } from '../../../utils/money';
import { Banner } from '../../common';

type PaymentNoticeProps = { invoice: InvoiceDetail };

/** Explains an earlier payment whose outcome the invoice's status does not show, if there is one. */
export function PaymentNotice({ invoice }: PaymentNoticeProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { currency, history, refundDueAmount, status } = invoice;

  // Offline, the status can come from a newer list row than the flag does.
  if (invoice.hasUnconfirmedPayment && isInvoiceOpen(invoice)) {
    return (
      <Banner
        icon={TriangleAlert}
        tone="warning"
        title={t('payments.unconfirmedTitle')}
        message={t('payments.unconfirmedMessage')}
      />
    );
  }
  if (isPositiveAmount(refundDueAmount) && invoice.membershipId !== null) {
    return (
      <Banner
        icon={Undo2}
        tone="warning"
        title={t('payments.refundDueTitle', { amount: formatAmount(refundDueAmount, currency) })}
        message={describeRefundDue(invoice)}
      />
    );
  }
  if (history[0]?.kind === 'payment_expired' && (status === 'unpaid' || status === 'overdue')) {
    return (
      <Banner icon={Clock} tone="neutral" message={t('payments.expiredMessage')} isAnnounced />
    );
  }
  return null;
}
