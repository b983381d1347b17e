import type { Page, Versioned } from '../../types/api';
import type { SavePreview } from '../../types/billing';
import type {
  Contract,
  ContractTerm,
  RentFields,
  RentPeriod,
  RentStatus,
} from '../../types/contracts';
import { apiClient } from '../apiClient';
import { getContract, getContractPath } from './contractService';

/** Returns the contract with its new rent and version. */
export async function setRent(contractId: string, body: Versioned<RentFields>): Promise<Contract> {
  await apiClient.put(`${getContractPath(contractId)}/rent`, body);
  return getContract(contractId);
}

export async function deleteRent(contractId: string): Promise<void> {
  await apiClient.delete(`${getContractPath(contractId)}/rent`);
}

async function fetchPreview(path: string, body: object): Promise<SavePreview> {
  const { data } = await apiClient.post<SavePreview>(path, body, { isRepeatable: true });
  return data;
}

export function previewRentSave(contractId: string, body: RentFields): Promise<SavePreview> {
  return fetchPreview(`${getContractPath(contractId)}/rent/preview`, body);
}

export function previewContractTerm(contractId: string, body: ContractTerm): Promise<SavePreview> {
  return fetchPreview(`${getContractPath(contractId)}/term/preview`, body);
}

export function previewLeavingDate(
  accountId: string,
  leavingOn: string | null,
): Promise<SavePreview> {
  const path = `/billing-accounts/${encodeURIComponent(accountId)}/leaving-date/preview`;
  return fetchPreview(path, { leavingOn });
}

export async function listRentPeriods(
  contractId: string,
  cursor: string | undefined,
): Promise<Page<RentPeriod>> {
  const { data } = await apiClient.get<Page<RentPeriod>>(
    `${getContractPath(contractId)}/rent-periods`,
    {
      params: { cursor },
    },
  );
  return data;
}

export async function getRentStatus(contractId: string): Promise<RentStatus> {
  const { data } = await apiClient.get<RentStatus>(`${getContractPath(contractId)}/rent-status`);
  return data;
}
