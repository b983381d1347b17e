import type { Page, Versioned } from '../../types/api';
import type { SavePreview } from '../../types/billing';
import type { Contract, RentFields, RentPeriod, RentStatus } from '../../types/contracts';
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

export async function previewRentSave(contractId: string, body: RentFields): Promise<SavePreview> {
  const { data } = await apiClient.post<SavePreview>(
    `${getContractPath(contractId)}/rent/preview`,
    body,
    {
      isRepeatable: true,
    },
  );
  return data;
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
