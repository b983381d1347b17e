import type { Page, RequestBody } from '../../types/api';
import type {
  BillingAccount,
  BillingAccountFields,
  BillingAccountFilter,
} from '../../types/memberships';
import { apiClient } from '../apiClient';

export async function listBillingAccounts(
  params: BillingAccountFilter,
): Promise<Page<BillingAccount>> {
  const { data } = await apiClient.get<Page<BillingAccount>>('/billing-accounts', { params });
  return data;
}

export async function getBillingAccount(accountId: string): Promise<BillingAccount> {
  // accountId can come from a deep link.
  const path = `/billing-accounts/${encodeURIComponent(accountId)}`;
  const { data } = await apiClient.get<BillingAccount>(path);
  return data;
}

export async function createBillingAccount(
  body: RequestBody<'createBillingAccount'>,
): Promise<BillingAccount> {
  const { data } = await apiClient.post<BillingAccount>('/billing-accounts', body);
  return data;
}

export async function updateBillingAccount(
  accountId: string,
  fields: BillingAccountFields,
): Promise<BillingAccount> {
  const { data } = await apiClient.put<BillingAccount>(`/billing-accounts/${accountId}`, fields);
  return data;
}
