import type { UseMutationResult } from '@tanstack/react-query';
import { usePlatform } from '../../platform/PlatformContext';
import { cancelPayment, continuePayment, payInvoice } from '../../services/checkoutService';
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
