import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  extendDueDate,
  issueCreditNote,
  keepAsCredit,
  recordPayment,
  recordRefund,
  reversePayment,
  reverseRefund,
} from '../../../services/billing/postingService';
import type {
  CreditNote,
  CreditNoteFields,
  DueDateExtension,
  ExtensionFields,
  PaymentFields,
  RecordedPayment,
  Refund,
  RefundFields,
} from '../../../types/collection';
import { formatAmount } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { useCalendar } from '../../common/useCalendar';
import { useCreateMutation } from '../../common/useCreateMutation';
import { useServerConfig } from '../../common/useServerConfig';
import { useSaveMutation } from '../../common/useWriteMutations';
import { INVOICE_RELATED_TOPICS } from '../invoices/useRefreshInvoices';

/** Its variable is the reason. */
type Reversal = UseMutationResult<void, Error, string>;

export function useRecordPayment(
  accountId: string,
): UseMutationResult<RecordedPayment, Error, PaymentFields> {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  return useCreateMutation<RecordedPayment, PaymentFields>(
    INVOICE_RELATED_TOPICS,
    body => recordPayment(accountId, body),
    {
      describeSaved: ({ amount, method, paidOn }) => ({
        summary: joinDetails(
          formatAmount(amount, currency),
          t(`collection.methods.${method}`),
          calendar.formatShortDate(paidOn),
        ),
        path: `statements/${accountId}`,
      }),
    },
  );
}

export function useRecordRefund(accountId: string): UseMutationResult<Refund, Error, RefundFields> {
  const { t } = useTranslation();
  const { currency } = useServerConfig();
  return useCreateMutation<Refund, RefundFields>(
    INVOICE_RELATED_TOPICS,
    body => recordRefund(accountId, body),
    {
      describeSaved: ({ amount, method }) => ({
        summary: joinDetails(formatAmount(amount, currency), t(`collection.methods.${method}`)),
        path: `statements/${accountId}`,
      }),
    },
  );
}

export function useIssueCreditNote(
  invoiceId: string,
): UseMutationResult<CreditNote, Error, CreditNoteFields> {
  const { currency } = useServerConfig();
  return useCreateMutation<CreditNote, CreditNoteFields>(
    INVOICE_RELATED_TOPICS,
    body => issueCreditNote(invoiceId, body),
    {
      describeSaved: ({ number, amount }) => ({
        summary: joinDetails(number, formatAmount(amount, currency)),
        path: `invoices/${invoiceId}`,
      }),
    },
  );
}

export function useExtendDueDate(
  invoiceId: string,
): UseMutationResult<DueDateExtension, Error, ExtensionFields> {
  const calendar = useCalendar();
  return useCreateMutation<DueDateExtension, ExtensionFields>(
    INVOICE_RELATED_TOPICS,
    body => extendDueDate(invoiceId, body),
    {
      describeSaved: ({ dueDate, note }) => ({
        summary: joinDetails(calendar.formatDate(dueDate), note),
        path: `invoices/${invoiceId}`,
      }),
    },
  );
}

export function useReversePayment(accountId: string, paymentId: string): Reversal {
  return useSaveMutation(INVOICE_RELATED_TOPICS, reason =>
    reversePayment(accountId, { paymentId, reason }),
  );
}

export function useReverseRefund(accountId: string, refundId: string): Reversal {
  return useSaveMutation(INVOICE_RELATED_TOPICS, reason =>
    reverseRefund(accountId, { refundId, reason }),
  );
}

export function useKeepAsCredit(
  accountId: string,
  invoiceId: string | undefined,
): UseMutationResult<void, Error, void> {
  return useSaveMutation(INVOICE_RELATED_TOPICS, () => keepAsCredit(accountId, { invoiceId }));
}
