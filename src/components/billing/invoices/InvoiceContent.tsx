import type { InvoiceDetail } from '../../../types/billing';
import { isInvoiceOpen } from '../../../utils/billing/invoices';
import { ClosedInvoiceSummary } from './ClosedInvoiceSummary';
import { InvoiceCreditNoteList } from './InvoiceCreditNoteList';
import { InvoiceHistory } from './InvoiceHistory';
import { InvoiceLineList } from './InvoiceLineList';
import { InvoicePaymentList } from './InvoicePaymentList';
import { PayableInvoiceSummary } from './PayableInvoiceSummary';
import { PendingInvoiceSummary } from './PendingInvoiceSummary';

type InvoiceContentProps = { invoice: InvoiceDetail };

export function InvoiceContent({ invoice }: InvoiceContentProps): React.JSX.Element {
  if (!isInvoiceOpen(invoice)) {
    return (
      <>
        <ClosedInvoiceSummary invoice={invoice} />
        <InvoicePaymentList invoice={invoice} />
        <InvoiceCreditNoteList invoice={invoice} />
        <InvoiceHistory invoice={invoice} />
        <InvoiceLineList invoice={invoice} />
      </>
    );
  }

  return (
    <>
      {invoice.status === 'pending' ? (
        <PendingInvoiceSummary invoice={invoice} />
      ) : (
        <PayableInvoiceSummary invoice={invoice} />
      )}
      <InvoicePaymentList invoice={invoice} />
      <InvoiceCreditNoteList invoice={invoice} />
      <InvoiceLineList invoice={invoice} />
      <InvoiceHistory invoice={invoice} />
    </>
  );
}
