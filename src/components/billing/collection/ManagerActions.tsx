import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendReminder } from '../../../hooks/billing/collection/useCollection';
import type { InvoiceDetail } from '../../../types/billing';
import { isInvoiceOpen } from '../../../utils/billing/invoices';
import { showToast } from '../../../utils/toasts';
import { Button, ButtonRow } from '../../common';
import { InvoiceActionsSheet } from './InvoiceActionsSheet';

type ManagerActionsProps = { invoice: InvoiceDetail };

export function ManagerActions({ invoice }: ManagerActionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendReminder = useSendReminder();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const invoiceId = invoice.id;
  const isOpen = isInvoiceOpen(invoice);

  return (
    <>
      {isOpen && (
        <Button
          icon={Banknote}
          label={t('collection.payment.title')}
          onPress={() => navigation.navigate('RecordPayment', { invoiceId })}
        />
      )}
      <ButtonRow>
        {isOpen && (
          <Button
            variant="secondary"
            label={t('billing.remind.action')}
            isDisabled={invoice.status === 'pending'}
            isLoading={sendReminder.isPending}
            onPress={() =>
              sendReminder.mutate(invoiceId, {
                onSuccess: () => showToast(t('billing.remind.done')),
              })
            }
          />
        )}
        <Button
          variant="secondary"
          label={t('collection.moreActions')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ButtonRow>
      {isSheetOpen && (
        <InvoiceActionsSheet invoice={invoice} onDismiss={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
