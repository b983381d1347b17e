import type { Invoice, InvoiceTotals } from '../../../types/billing';

const INVOICE_POLL_INTERVAL_MS = 2000;
const TOTALS_POLL_INTERVAL_MS = 5000;

export function getInvoicePollInterval(invoice: Invoice | undefined): number | false {
  return invoice?.status === 'pending' ? INVOICE_POLL_INTERVAL_MS : false;
}

export function getTotalsPollInterval(totals: InvoiceTotals | undefined): number | false {
  return totals?.pendingCount ? TOTALS_POLL_INTERVAL_MS : false;
}
