import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePayInvoice } from '../../../hooks/billing/payments/usePayment';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import type { InvoiceDetail } from '../../../types/billing';
import { getTransferRoute } from '../../../utils/billing/transfers';
import { OtherWaysSheet } from './OtherWaysSheet';
import { PaymentButtons } from './PaymentButtons';

type PayerActionsProps = { invoice: InvoiceDetail };

/** The ways to pay one invoice. */
export function PayerActions({ invoice }: PayerActionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const payInvoice = usePayInvoice(invoice.id, { showsErrorToast: true });
  const [isChoosing, setIsChoosing] = useState(false);
  const otherWaysAction = { label: t('payments.otherWays'), onPress: () => setIsChoosing(true) };

  function openTransfer(): void {
    setIsChoosing(false);
    navigation.navigate('BankTransfer', getTransferRoute(invoice.section, [invoice]));
  }

  return (
    <>
      <PaymentButtons
        section={invoice.section}
        amount={invoice.amountDue}
        currency={invoice.currency}
        isLoading={payInvoice.isPending}
        alternative={invoice.allowsPartPayments && isOnline ? otherWaysAction : undefined}
        onPress={() => payInvoice.mutate({})}
        onPayByTransfer={openTransfer}
      />
      {isChoosing && (
        <OtherWaysSheet
          invoice={invoice}
          onPayByTransfer={openTransfer}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
