import type { Page, Schemas } from '../../types/api';
import type { RejectedAddress, RejectedAddressFilter } from '../../types/unjoinedAccounts';
import { apiClient } from '../apiClient';

export async function listRejectedAddresses(
  params: RejectedAddressFilter,
): Promise<Page<RejectedAddress>> {
  const { data } = await apiClient.get<Page<Schemas['RejectedAddress']>>('/rejected-addresses', {
    params,
  });
  return { ...data, items: data.items.map(address => ({ ...address, id: address.email })) };
}
