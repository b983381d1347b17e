import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import type { InvoiceDetail } from '../../../types/billing';
import { formatAmount } from '../../../utils/money';
import { Banner } from '../../common';

type PaymentNoticeProps = { invoice: InvoiceDetail };

/** Explains an earlier payment whose outcome the invoice's status does not show, if there is one. */
export function PaymentNotice({ invoice }: PaymentNoticeProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { amount, currency, history, status } = invoice;
  const refundDueEvent = history.find(event => event.refundDue);

  if (invoice.hasUnconfirmedPayment) {
    return (
      <Banner
        icon={TriangleAlert}
        tone="warning"
        title={t('payments.unconfirmedTitle')}
        message={t('payments.unconfirmedMessage')}
      />
    );
  }
  if (refundDueEvent && invoice.membershipId !== null) {
    return (
      <Banner
        icon={Undo2}
        tone="warning"
        title={t('payments.refundDueTitle', { amount: formatAmount(amount, currency) })}
        message={t(`payments.refundDueMessage.${status === 'void' ? 'void' : 'paid'}`, {
          name: refundDueEvent.actorName ?? t('common.someoneElse'),
        })}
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
