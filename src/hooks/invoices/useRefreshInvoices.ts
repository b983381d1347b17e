import { useRefresh } from '../common/useRefresh';
import { HOME_TOPIC } from '../home/useHome';

/** The first element of the key of every query that depends on an invoice's status. */
export const INVOICES_TOPIC = 'invoices';

export const INVOICE_RELATED_TOPICS = [INVOICES_TOPIC, HOME_TOPIC];

export function useRefreshInvoices(): () => Promise<unknown> {
  return useRefresh(INVOICE_RELATED_TOPICS);
}
