import type { UseMutationResult } from '@tanstack/react-query';
import {
  markRefunded,
  recordPayment,
  reversePayment,
  sendOverdueReminders,
  sendReminder,
  voidInvoice,
} from '../../services/api/billingService';
import type { RequestBody } from '../../types/api';
import type { BillingSection, SentReminders } from '../../types/billing';
import { useSaveMutation } from '../common/useWriteMutations';
import { INVOICE_RELATED_TOPICS } from '../invoices/useRefreshInvoices';

type InvoiceAction<Variables> = UseMutationResult<void, Error, Variables>;

export function useRecordPayment(invoiceId: string): InvoiceAction<RequestBody<'recordPayment'>> {
  return useSaveMutation(INVOICE_RELATED_TOPICS, payment => recordPayment(invoiceId, payment));
}

export function useReversePayment(invoiceId: string): InvoiceAction<RequestBody<'reversePayment'>> {
  return useSaveMutation(INVOICE_RELATED_TOPICS, reversal => reversePayment(invoiceId, reversal));
}

export function useVoidInvoice(invoiceId: string): InvoiceAction<string> {
  return useSaveMutation(INVOICE_RELATED_TOPICS, reason => voidInvoice(invoiceId, reason));
}

export function useMarkRefunded(invoiceId: string): InvoiceAction<string> {
  return useSaveMutation(INVOICE_RELATED_TOPICS, paymentId => markRefunded(invoiceId, paymentId), {
    showsErrorToast: true,
  });
}

export function useSendReminder(): InvoiceAction<string> {
  return useSaveMutation(INVOICE_RELATED_TOPICS, sendReminder, { showsErrorToast: true });
}

export function useSendOverdueReminders(): UseMutationResult<SentReminders, Error, BillingSection> {
  return useSaveMutation(INVOICE_RELATED_TOPICS, sendOverdueReminders, { showsErrorToast: true });
}
