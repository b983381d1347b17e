import { useQueryClient } from '@tanstack/react-query';
import { HOME_QUERY_KEY } from '../home/useHome';

/** The first element of the key of every query that depends on an invoice's status. */
export const INVOICES_QUERY_KEY = 'invoices';

/** Returns a function that refetches invoice lists, details, totals and Home. */
export function useRefreshInvoices(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: [INVOICES_QUERY_KEY] }),
      queryClient.invalidateQueries({ queryKey: HOME_QUERY_KEY }),
    ]);
}
