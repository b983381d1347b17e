import { useState } from 'react';
import { usePayInvoice } from '../../../hooks/billing/payments/usePayment';
import type { InvoiceDetail } from '../../../types/billing';
import { PartPaymentSheet } from './PartPaymentSheet';
import { PayButton } from './PayButton';

type PayerActionsProps = { invoice: InvoiceDetail };

/** The ways to start an online payment of one invoice. */
export function PayerActions({ invoice }: PayerActionsProps): React.JSX.Element {
  const payInvoice = usePayInvoice(invoice.id, { showsErrorToast: true });
  const [isPayingPart, setIsPayingPart] = useState(false);

  return (
    <>
      <PayButton
        amount={invoice.amountDue}
        currency={invoice.currency}
        isLoading={payInvoice.isPending}
        onPress={() => payInvoice.mutate({})}
        onOpenOtherWays={invoice.allowsPartPayments ? () => setIsPayingPart(true) : undefined}
      />
      {isPayingPart && (
        <PartPaymentSheet invoice={invoice} onDismiss={() => setIsPayingPart(false)} />
      )}
    </>
  );
}
