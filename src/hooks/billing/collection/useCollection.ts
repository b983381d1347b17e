import { useQuery, type UseMutationResult } from '@tanstack/react-query';
import {
  getReminderRun,
  markRefunded,
  sendOverdueReminders,
  sendReminder,
  voidInvoice,
} from '../../../services/billing/billingService';
import type { BillingSection, ReminderRun, SentReminders } from '../../../types/billing';
import { useSaveMutation } from '../../common/useWriteMutations';
import { INVOICE_RELATED_TOPICS, INVOICES_TOPIC } from '../invoices/useRefreshInvoices';

const REMINDER_POLL_INTERVAL_MS = 2000;

type InvoiceAction<Variables> = UseMutationResult<void, Error, Variables>;

export function useVoidInvoice(invoiceId: string): InvoiceAction<string> {
  return useSaveMutation(INVOICE_RELATED_TOPICS, reason => voidInvoice(invoiceId, reason));
}

export function useMarkRefunded(invoiceId: string): InvoiceAction<string> {
  return useSaveMutation(INVOICE_RELATED_TOPICS, paymentId => markRefunded(invoiceId, paymentId));
}

export function useSendReminder(): InvoiceAction<string> {
  return useSaveMutation(INVOICE_RELATED_TOPICS, sendReminder, { showsErrorToast: true });
}

export function useSendOverdueReminders(): UseMutationResult<SentReminders, Error, BillingSection> {
  return useSaveMutation(INVOICE_RELATED_TOPICS, sendOverdueReminders, { showsErrorToast: true });
}

export function useReminderRun(section: BillingSection): ReminderRun | undefined {
  const { data: run } = useQuery({
    queryKey: [INVOICES_TOPIC, 'reminderRun', section],
    queryFn: () => getReminderRun(section),
    refetchInterval: query => (query.state.data?.isRunning ? REMINDER_POLL_INTERVAL_MS : false),
    meta: { isPersisted: false },
  });
  return run;
}
