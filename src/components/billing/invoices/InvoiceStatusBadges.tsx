import { useCalendar } from '../../../hooks/common/useCalendar';
import type { Invoice } from '../../../types/billing';
import { isPartPaid } from '../../../utils/billing/invoiceAmounts';
import { getDisplayStatus } from '../../../utils/billing/invoices';
import { InvoiceStatusBadge } from './InvoiceStatusBadge';

type InvoiceStatusBadgesProps = { invoice: Invoice };

/** The invoice's status, followed by "Part paid" when another status takes precedence over that. */
export function InvoiceStatusBadges({ invoice }: InvoiceStatusBadgesProps): React.JSX.Element {
  const status = getDisplayStatus(invoice, useCalendar());
  return (
    <>
      <InvoiceStatusBadge status={status} />
      {status !== 'part_paid' && isPartPaid(invoice) && <InvoiceStatusBadge status="part_paid" />}
    </>
  );
}
