import type { Creation, RequestBody } from '../../types/api';
import type {
  CreditNote,
  DueDateExtension,
  PaymentDetail,
  PaymentSettings,
  Receivables,
  RecordedPayment,
  Refund,
} from '../../types/collection';
import { apiClient, postCreation } from '../apiClient';

/** The ids in a path can come from a deep link. */
function getAccountPath(accountId: string, ...segments: string[]): string {
  return `/billing-accounts/${[accountId, ...segments].map(encodeURIComponent).join('/')}`;
}

export async function getReceivables(accountId: string): Promise<Receivables> {
  const { data } = await apiClient.get<Receivables>(getAccountPath(accountId, 'receivables'));
  return data;
}

export async function getPayment(accountId: string, paymentId: string): Promise<PaymentDetail> {
  const { data } = await apiClient.get<PaymentDetail>(
    getAccountPath(accountId, 'payments', paymentId),
  );
  return data;
}

export async function getRefund(accountId: string, refundId: string): Promise<Refund> {
  const { data } = await apiClient.get<Refund>(getAccountPath(accountId, 'refunds', refundId));
  return data;
}

export async function getPaymentSettings(accountId: string): Promise<PaymentSettings> {
  const { data } = await apiClient.get<PaymentSettings>(
    getAccountPath(accountId, 'payment-settings'),
  );
  return data;
}

export async function updatePaymentSettings(
  accountId: string,
  settings: PaymentSettings,
): Promise<PaymentSettings> {
  const { data } = await apiClient.put<PaymentSettings>(
    getAccountPath(accountId, 'payment-settings'),
    settings,
  );
  return data;
}

export function recordPayment(
  accountId: string,
  body: RequestBody<'recordAccountPayment'>,
): Promise<Creation<RecordedPayment>> {
  return postCreation(getAccountPath(accountId, 'record-payment'), body);
}

export async function reversePayment(
  accountId: string,
  body: RequestBody<'reverseAccountPayment'>,
): Promise<void> {
  await apiClient.post(getAccountPath(accountId, 'reverse-payment'), body);
}

export function recordRefund(
  accountId: string,
  body: RequestBody<'recordRefund'>,
): Promise<Creation<Refund>> {
  return postCreation(getAccountPath(accountId, 'refunds'), body);
}

export async function reverseRefund(
  accountId: string,
  body: RequestBody<'reverseRefund'>,
): Promise<void> {
  await apiClient.post(getAccountPath(accountId, 'reverse-refund'), body);
}

export async function keepAsCredit(
  accountId: string,
  body: RequestBody<'keepAsCredit'>,
): Promise<void> {
  await apiClient.post(getAccountPath(accountId, 'keep-as-credit'), body);
}

export function issueCreditNote(
  invoiceId: string,
  body: RequestBody<'issueCreditNote'>,
): Promise<Creation<CreditNote>> {
  return postCreation(`/invoices/${invoiceId}/credit-notes`, body);
}

export function extendDueDate(
  invoiceId: string,
  body: RequestBody<'extendDueDate'>,
): Promise<Creation<DueDateExtension>> {
  return postCreation(`/invoices/${invoiceId}/extensions`, body);
}
