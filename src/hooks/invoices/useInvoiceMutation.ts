import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { showErrorToast } from '../../utils/toasts';
import { useRefreshInvoices } from './useRefreshInvoices';

/**
 * Refreshes invoices after a failure too, because a conflict means that the screen is out of date.
 * `showsErrorToast` is false for a form or a sheet, which shows the error itself.
 */
export function useInvoiceMutation<Result, Variables>(
  mutationFn: (variables: Variables) => Promise<Result>,
  { showsErrorToast = true } = {},
): UseMutationResult<Result, Error, Variables> {
  const refreshInvoices = useRefreshInvoices();
  return useMutation({
    mutationFn,
    onSuccess: refreshInvoices,
    onError(error) {
      if (showsErrorToast) {
        showErrorToast(error);
      }
      void refreshInvoices();
    },
  });
}
