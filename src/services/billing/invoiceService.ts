import type { Page } from '../../types/api';
import type {
  Invoice,
  InvoiceDetail,
  InvoiceListParams,
  InvoiceScope,
  InvoiceTotals,
} from '../../types/billing';
import { apiClient } from '../apiClient';

export async function listInvoices(params: InvoiceListParams): Promise<Page<Invoice>> {
  const { data } = await apiClient.get<Page<Invoice>>('/invoices', { params });
  return data;
}

export async function getInvoiceTotals(params: InvoiceScope): Promise<InvoiceTotals> {
  const { data } = await apiClient.get<InvoiceTotals>('/invoices/totals', { params });
  return data;
}

export async function getInvoice(invoiceId: string): Promise<InvoiceDetail> {
  // invoiceId can come from a deep link.
  const { data } = await apiClient.get<InvoiceDetail>(`/invoices/${encodeURIComponent(invoiceId)}`);
  return data;
}
