import type { UseMutationResult } from '@tanstack/react-query';
import { usePlatform } from '../../../platform/PlatformContext';
import {
  cancelPayment,
  continuePayment,
  markPaymentChecked,
  payInvoice,
  payInvoices,
} from '../../../services/billing/checkoutService';
import type { Section } from '../../../types/api';
import { getInvoiceListPath } from '../../../utils/billing/invoices';
import { useSaveMutation } from '../../common/useWriteMutations';
import { INVOICE_RELATED_TOPICS } from '../invoices/useRefreshInvoices';

export function usePayInvoice(): UseMutationResult<void, Error, string> {
  const { links } = usePlatform();

  async function openCheckout(invoiceId: string): Promise<void> {
    const returnUrl = `${links.prefix}invoices/${invoiceId}`;
    const { checkoutUrl } = await payInvoice(invoiceId, { returnUrl });
    await links.openUrl(checkoutUrl);
  }

  return useSaveMutation(INVOICE_RELATED_TOPICS, openCheckout, { showsErrorToast: true });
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
