import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useSendReminder } from '../../../hooks/billing/collection/useCollection';
import type { InvoiceDetail } from '../../../types/billing';
import { findRecordedPaymentId } from '../../../utils/billing/invoices';
import { showToast } from '../../../utils/toasts';
import { Button, ButtonRow } from '../../common';

type ManagerActionsProps = { invoice: InvoiceDetail };

/** The buttons for an invoice that is open, or paid by a recorded payment. */
export function ManagerActions({ invoice }: ManagerActionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendReminder = useSendReminder();
  const invoiceId = invoice.id;
  const paymentId = findRecordedPaymentId(invoice);

  if (paymentId) {
    return (
      <Button
        variant="text"
        icon={Undo2}
        label={t('billing.reverse.title')}
        onPress={() => navigation.navigate('ReversePayment', { invoiceId, paymentId })}
      />
    );
  }
  return (
    <>
      <Button
        icon={Banknote}
        label={t('billing.record.title')}
        onPress={() => navigation.navigate('RecordPayment', { invoiceId })}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          icon={BellRing}
          label={t('billing.remind.action')}
          isDisabled={invoice.status === 'pending'}
          isLoading={sendReminder.isPending}
          onPress={() =>
            sendReminder.mutate(invoiceId, { onSuccess: () => showToast(t('billing.remind.done')) })
          }
        />
        <Button
          variant="secondary"
          icon={Ban}
          label={t('billing.void.action')}
          onPress={() => navigation.navigate('VoidInvoice', { invoiceId })}
        />
      </ButtonRow>
    </>
  );
}
