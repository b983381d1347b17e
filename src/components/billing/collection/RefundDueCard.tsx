import type { InvoiceDetail, InvoiceEvent } from '../../../types/billing';
import { joinDetails } from '../../../utils/text';
import { MarkRefundedButton } from './MarkRefundedButton';
import { RefundActionsCard } from './RefundActionsCard';

type RefundDueCardProps = { invoice: InvoiceDetail };

/** Returns undefined when the refund due can have a second source. */
function findOnlyOverpayment({
  id,
  history,
  creditNotes,
}: InvoiceDetail): InvoiceEvent | undefined {
  const overpayments = history.filter(event => event.refundDue);
  const hasCreditNote = creditNotes.some(({ invoiceId }) => invoiceId === id);
  return overpayments.length === 1 && !hasCreditNote ? overpayments[0] : undefined;
}

/** Shows a manager the invoice's refund due, or nothing. */
export function RefundDueCard({ invoice }: RefundDueCardProps): React.JSX.Element {
  const { paymentId, actorName, paymentRef } = findOnlyOverpayment(invoice) ?? {};
  const amount = invoice.refundDueAmount;
  return (
    <RefundActionsCard
      accountId={invoice.billingAccountId}
      invoiceId={invoice.id}
      amount={amount}
      subtitle={joinDetails(actorName, paymentRef)}
      refundButton={
        paymentId && (
          <MarkRefundedButton
            key={`${paymentId} ${amount}`}
            invoice={invoice}
            paymentId={paymentId}
          />
        )
      }
    />
  );
}
