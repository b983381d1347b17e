import { useQueryClient } from '@tanstack/react-query';
import { useOnChange } from '../../common/useOnChange';
import { useRefresh } from '../../common/useRefresh';
import { HOME_TOPIC } from '../../home/useHome';

/** The first element of the key of every query that depends on an invoice's status. */
export const INVOICES_TOPIC = 'invoices';

export const INVOICE_RELATED_TOPICS = [INVOICES_TOPIC, HOME_TOPIC];

const FRESH_DATA_MAX_AGE_MS = 1000;

export function useRefreshInvoices(): () => Promise<unknown> {
  return useRefresh(INVOICE_RELATED_TOPICS);
}

/**
 * Refetches the other invoice queries when polling finds that `value` has changed. Usually a push
 * message or a mutation has just refetched them all, so those that are fresh are skipped.
 */
export function useRefreshInvoicesOnChange(value: string | number | undefined): void {
  const queryClient = useQueryClient();
  useOnChange(value, () =>
    queryClient.invalidateQueries({
      fetchStatus: 'idle',
      predicate: ({ queryKey: [topic], state }) =>
        INVOICE_RELATED_TOPICS.includes(String(topic)) &&
        Date.now() - state.dataUpdatedAt > FRESH_DATA_MAX_AGE_MS,
    }),
  );
}
