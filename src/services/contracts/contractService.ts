import type { Creation, Page, Versioned } from '../../types/api';
import type {
  Contract,
  ContractAction,
  ContractFields,
  ContractFilter,
  NewContract,
} from '../../types/contracts';
import { apiClient, postCreation } from '../apiClient';

/** `contractId` can come from a deep link. */
export function getContractPath(contractId: string): string {
  return `/contracts/${encodeURIComponent(contractId)}`;
}

export async function listContracts(params: ContractFilter): Promise<Page<Contract>> {
  const { data } = await apiClient.get<Page<Contract>>('/contracts', { params });
  return data;
}

export async function getContract(contractId: string): Promise<Contract> {
  const { data } = await apiClient.get<Contract>(getContractPath(contractId));
  return data;
}

export function createContract(body: NewContract): Promise<Creation<Contract>> {
  return postCreation('/contracts', body);
}

export async function updateContract(
  contractId: string,
  body: Versioned<ContractFields>,
): Promise<Contract> {
  const { data } = await apiClient.put<Contract>(getContractPath(contractId), body);
  return data;
}

export async function sendContractAction(
  contractId: string,
  action: ContractAction,
): Promise<Contract> {
  const { data } = await apiClient.post<Contract>(`${getContractPath(contractId)}/${action}`);
  return data;
}

export async function deleteContract(contractId: string): Promise<void> {
  await apiClient.delete(getContractPath(contractId));
}
