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
import { useInvoiceMutation } from '../invoices/useInvoiceMutation';

type InvoiceAction<Variables> = UseMutationResult<void, Error, Variables>;

const FORM_OPTIONS = { showsErrorToast: false };

export function useRecordPayment(invoiceId: string): InvoiceAction<RequestBody<'recordPayment'>> {
  return useInvoiceMutation(payment => recordPayment(invoiceId, payment), FORM_OPTIONS);
}

export function useReversePayment(invoiceId: string): InvoiceAction<RequestBody<'reversePayment'>> {
  return useInvoiceMutation(reversal => reversePayment(invoiceId, reversal), FORM_OPTIONS);
}

export function useVoidInvoice(invoiceId: string): InvoiceAction<string> {
  return useInvoiceMutation(reason => voidInvoice(invoiceId, reason), FORM_OPTIONS);
}

export function useMarkRefunded(invoiceId: string): InvoiceAction<string> {
  return useInvoiceMutation(paymentId => markRefunded(invoiceId, paymentId));
}

export function useSendReminder(): InvoiceAction<string> {
  return useInvoiceMutation(sendReminder);
}

export function useSendOverdueReminders(): UseMutationResult<SentReminders, Error, BillingSection> {
  return useInvoiceMutation(sendOverdueReminders);
}
