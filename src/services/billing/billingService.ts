import type { Creation, Page, QueryParams, RequestBody } from '../../types/api';
import type {
  BillingPeriod,
  BillingSection,
  BillingTotals,
  Invoice,
  InvoiceBatch,
  InvoiceBatchFilter,
  ReminderRun,
  SentReminders,
  VoidedInvoices,
} from '../../types/billing';
import { apiClient, postCreation } from '../apiClient';

// An import can have 20,000 invoices.
const VOID_BATCH_TIMEOUT_MS = 120_000;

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

export function getExportPath(params: QueryParams<'exportInvoices'>): string {
  return apiClient.getUri({ baseURL: '', url: '/billing/export', params });
}

async function postIssue(
  path: string,
  body: { clientId: string },
): Promise<Creation<InvoiceBatch>> {
  const { record, isReplay } = await postCreation<{ batch: InvoiceBatch }>(path, body);
  return { record: record.batch, isReplay };
}

export function issueInvoice(body: RequestBody<'issueInvoice'>): Promise<Creation<InvoiceBatch>> {
  return postIssue('/invoices', body);
}

export function issueClassInvoices(
  classId: string,
  body: RequestBody<'issueClassInvoices'>,
): Promise<Creation<InvoiceBatch>> {
  return postIssue(`/classes/${classId}/invoices`, body);
}

export async function listInvoiceBatches(params: InvoiceBatchFilter): Promise<Page<InvoiceBatch>> {
  const { data } = await apiClient.get<Page<InvoiceBatch>>('/invoice-batches', { params });
  return data;
}

export async function getInvoiceBatch(batchId: string): Promise<InvoiceBatch> {
  // batchId can come from a deep link.
  const { data } = await apiClient.get<InvoiceBatch>(
    `/invoice-batches/${encodeURIComponent(batchId)}`,
  );
  return data;
}

export async function voidInvoiceBatch(batchId: string, reason: string): Promise<VoidedInvoices> {
  const { data } = await apiClient.post<VoidedInvoices>(
    `/invoice-batches/${batchId}/void`,
    { reason },
    { timeout: VOID_BATCH_TIMEOUT_MS },
  );
  return data;
}

export async function voidInvoice(invoiceId: string, reason: string): Promise<void> {
  await apiClient.post(`/invoices/${invoiceId}/void`, { reason });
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

export async function getReminderRun(section: BillingSection): Promise<ReminderRun> {
  const { data } = await apiClient.get<ReminderRun>('/billing/reminder-run', {
    params: { section },
  });
  return data;
}
