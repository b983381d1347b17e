import type { Creation, Page, RequestBody } from '../../types/api';
import type { BillingAccount, BillingAccountFilter } from '../../types/memberships';
import { apiClient, postCreation } from '../apiClient';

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

export function createBillingAccount(
  body: RequestBody<'createBillingAccount'>,
): Promise<Creation<BillingAccount>> {
  return postCreation('/billing-accounts', body);
}

export async function updateBillingAccount(
  accountId: string,
  body: RequestBody<'updateBillingAccount'>,
): Promise<BillingAccount> {
  const { data } = await apiClient.put<BillingAccount>(`/billing-accounts/${accountId}`, body);
  return data;
}

export async function archiveBillingAccount(
  accountId: string,
  leavingOn: string,
): Promise<BillingAccount> {
  const path = `/billing-accounts/${accountId}/archive`;
  const { data } = await apiClient.post<BillingAccount>(path, { leavingOn });
  return data;
}

export async function restoreBillingAccount(accountId: string): Promise<void> {
  await apiClient.post(`/billing-accounts/${accountId}/restore`);
}

export async function deleteBillingAccount(accountId: string): Promise<void> {
  await apiClient.delete(`/billing-accounts/${accountId}`);
}
