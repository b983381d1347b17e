import type { UseMutationResult } from '@tanstack/react-query';
import { usePlatform } from '../../../platform/PlatformContext';
import {
  cancelPayment,
  continuePayment,
  markPaymentChecked,
  payInvoice,
  payInvoices,
} from '../../../services/billing/checkoutService';
import { useSaveMutation, type SaveOptions } from '../../common/useWriteMutations';
import { INVOICE_RELATED_TOPICS } from '../invoices/useRefreshInvoices';

/** Returns a function that starts one invoice's payment. Without an amount, that covers all that is due. */
export function useOpenCheckout(): (invoiceId: string, amount?: string) => Promise<void> {
  const { links } = usePlatform();

  return async (invoiceId, amount) => {
    const returnUrl = `${links.prefix}invoices/${invoiceId}`;
    const { checkoutUrl } = await payInvoice(invoiceId, { amount, returnUrl });
    await links.openUrl(checkoutUrl);
  };
}

export function usePayInvoice(
  invoiceId: string,
  options?: SaveOptions<void>,
): UseMutationResult<void, Error, { amount?: string }> {
  const openCheckout = useOpenCheckout();
  return useSaveMutation(
    INVOICE_RELATED_TOPICS,
    ({ amount }) => openCheckout(invoiceId, amount),
    options,
  );
}

/** The checkout returns to the link path `returnPath`. */
export function usePayInvoices(returnPath: string): UseMutationResult<void, Error, string[]> {
  const { links } = usePlatform();

  async function openCheckout(invoiceIds: string[]): Promise<void> {
    const returnUrl = links.prefix + returnPath;
    const { checkoutUrl } = await payInvoices({ invoiceIds, returnUrl });
    await links.openUrl(checkoutUrl);
  }

  return useSaveMutation(INVOICE_RELATED_TOPICS, openCheckout);
}

export function useContinuePayment(): UseMutationResult<void, Error, string> {
  const { links } = usePlatform();

  async function openCheckout(paymentId: string): Promise<void> {
    const { checkoutUrl } = await continuePayment(paymentId);
    await links.openUrl(checkoutUrl);
  }

  return useSaveMutation(INVOICE_RELATED_TOPICS, openCheckout, { showsErrorToast: true });
}

export function useCancelPayment(): UseMutationResult<void, Error, string> {
  return useSaveMutation(INVOICE_RELATED_TOPICS, cancelPayment, { showsErrorToast: true });
}

export function useMarkPaymentChecked(): UseMutationResult<void, Error, string> {
  return useSaveMutation(INVOICE_RELATED_TOPICS, markPaymentChecked);
}
