import type { UseMutationResult } from '@tanstack/react-query';
import { usePlatform } from '../../platform/PlatformContext';
import {
  cancelPayment,
  continuePayment,
  payInvoice,
  payInvoices,
} from '../../services/api/checkoutService';
import type { Section } from '../../types/api';
import { getInvoiceListPath } from '../../utils/invoices/invoices';
import { useInvoiceMutation } from './useInvoiceMutation';

export function usePayInvoice(): UseMutationResult<void, Error, string> {
  const { links } = usePlatform();
  return useInvoiceMutation(async (invoiceId: string) => {
    const { checkoutUrl } = await payInvoice(invoiceId, {
      returnUrl: `${links.prefix}invoices/${invoiceId}`,
    });
    await links.openUrl(checkoutUrl);
  });
}

/** The checkout returns to the invoice list of `section`. */
export function usePayInvoices(
  section: Section | undefined,
): UseMutationResult<void, Error, string[]> {
  const { links } = usePlatform();

  async function openCheckout(invoiceIds: string[]): Promise<void> {
    const returnUrl = links.prefix + getInvoiceListPath(section);
    const { checkoutUrl } = await payInvoices({ invoiceIds, returnUrl });
    await links.openUrl(checkoutUrl);
  }

  return useInvoiceMutation(openCheckout, { showsErrorToast: false });
}

export function useContinuePayment(): UseMutationResult<void, Error, string> {
  const { links } = usePlatform();
  return useInvoiceMutation(async (paymentId: string) => {
    const { checkoutUrl } = await continuePayment(paymentId);
    await links.openUrl(checkoutUrl);
  });
}

export function useCancelPayment(): UseMutationResult<void, Error, string> {
  return useInvoiceMutation(cancelPayment);
}
