import type { Page, QueryParams } from '../../types/api';
import type { BillingSection } from '../../types/billing';
import type {
  Reinvitation,
  UndeliveredInvoiceTotals,
  UnjoinedAccount,
  UnjoinedTotals,
} from '../../types/unjoinedAccounts';
import { apiClient } from '../apiClient';

export async function listUnjoinedAccounts(
  params: QueryParams<'listUnjoinedAccounts'>,
): Promise<Page<UnjoinedAccount>> {
  const { data } = await apiClient.get<Page<UnjoinedAccount>>('/unjoined-accounts', { params });
  return data;
}

export async function getUnjoinedTotals(section: BillingSection): Promise<UnjoinedTotals> {
  const params = { section };
  const { data } = await apiClient.get<UnjoinedTotals>('/unjoined-accounts/totals', { params });
  return data;
}

export async function inviteUnjoinedAccounts(section: BillingSection): Promise<Reinvitation> {
  const { data } = await apiClient.post<Reinvitation>('/unjoined-accounts/invite', { section });
  return data;
}

export async function getUndeliveredInvoiceTotals(
  section: BillingSection,
): Promise<UndeliveredInvoiceTotals> {
  const path = '/billing/undelivered-invoices/totals';
  const { data } = await apiClient.get<UndeliveredInvoiceTotals>(path, { params: { section } });
  return data;
}

export function getUndeliveredInvoicesPath(
  params: QueryParams<'downloadUndeliveredInvoices'>,
): string {
  return apiClient.getUri({ baseURL: '', url: '/billing/undelivered-invoices/pdf', params });
}
