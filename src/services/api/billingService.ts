import type { Page, QueryParams, RequestBody } from '../../types/api';
import type {
  BillingFilter,
  BillingPeriod,
  BillingSection,
  BillingTotals,
  IssuedInvoices,
  SentReminders,
} from '../../types/billing';
import type { Invoice, InvoiceDetail } from '../../types/invoices';
import { apiClient } from '../apiClient';

export async function getBillingTotals(params: BillingPeriod): Promise<BillingTotals> {
  const { data } = await apiClient.get<BillingTotals>('/billing/totals', { params });
  return data;
}

export async function listSectionInvoices(
  params: QueryParams<'listSectionInvoices'>,
): Promise<Page<Invoice>> {
  const { data } = await apiClient.get<Page<Invoice>>('/billing/invoices', { params });
  return data;
}

export function getExportPath(params: BillingFilter): string {
  return apiClient.getUri({ baseURL: '', url: '/billing/export', params });
}

export async function issueInvoice(body: RequestBody<'issueInvoice'>): Promise<InvoiceDetail> {
  const { data } = await apiClient.post<InvoiceDetail>('/invoices', body);
  return data;
}

export async function issueClassInvoices(
  classId: string,
  body: RequestBody<'issueClassInvoices'>,
): Promise<IssuedInvoices> {
  const { data } = await apiClient.post<IssuedInvoices>(`/classes/${classId}/invoices`, body);
  return data;
}

export async function voidInvoice(invoiceId: string, reason: string): Promise<void> {
  await apiClient.post(`/invoices/${invoiceId}/void`, { reason });
}

export async function recordPayment(
  invoiceId: string,
  body: RequestBody<'recordPayment'>,
): Promise<void> {
  await apiClient.post(`/invoices/${invoiceId}/record-payment`, body);
}

export async function reversePayment(
  invoiceId: string,
  body: RequestBody<'reversePayment'>,
): Promise<void> {
  await apiClient.post(`/invoices/${invoiceId}/reverse-payment`, body);
}

export async function markRefunded(invoiceId: string, paymentId: string): Promise<void> {
  await apiClient.post(`/invoices/${invoiceId}/mark-refunded`, { paymentId });
}

export async function sendReminder(invoiceId: string): Promise<void> {
  await apiClient.post(`/invoices/${invoiceId}/remind`);
}

export async function sendOverdueReminders(section: BillingSection): Promise<SentReminders> {
  const { data } = await apiClient.post<SentReminders>('/billing/remind-overdue', { section });
  return data;
}
