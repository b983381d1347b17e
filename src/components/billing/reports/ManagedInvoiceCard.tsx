import type { Invoice } from '../../../types/billing';
import { joinDetails } from '../../../utils/text';
import { InvoiceCard } from '../invoices/InvoiceCard';
import { InvoiceCardFooter } from '../invoices/InvoiceCardFooter';

type ManagedInvoiceCardProps = { invoice: Invoice; onPress?: () => void };

/** A manager looks for the account first, and a member for the title. */
export function ManagedInvoiceCard({
  invoice,
  onPress,
}: ManagedInvoiceCardProps): React.JSX.Element {
  return (
    <InvoiceCard
      invoice={invoice}
      title={invoice.billingAccountName}
      subtitle={joinDetails(invoice.className, invoice.title)}
      footer={<InvoiceCardFooter invoice={invoice} />}
      onPress={onPress}
    />
  );
}
