import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import {
  createContract,
  deleteContract,
  getContract,
  sendContractAction,
  updateContract,
} from '../../services/api/contractService';
import type { Section } from '../../types/api';
import type { Contract, ContractAction, ContractFields } from '../../types/contracts';
import { createClientId } from '../../utils/clientId';
import { useEditedRecord } from '../common/useEditedRecord';
import { useDeleteRecord, useSaveRecord, type DeleteMutation } from './useRecordMutations';

type ContractMutation<Variables> = UseMutationResult<Contract, Error, Variables>;

export function useEditedContract(contractId: string): UseQueryResult<Contract> {
  return useEditedRecord(contractId, getContract);
}

/** Every attempt has the same client id, so a retry after a lost response creates no second contract. */
export function useCreateContract(section: Section): ContractMutation<Required<ContractFields>> {
  const [clientId] = useState(createClientId);
  return useSaveRecord('contract', fields => createContract({ ...fields, section, clientId }));
}

export function useUpdateContract(contractId: string): ContractMutation<ContractFields> {
  return useSaveRecord('contract', fields => updateContract(contractId, fields));
}

export function useContractAction(contractId: string): ContractMutation<ContractAction> {
  return useSaveRecord('contract', action => sendContractAction(contractId, action));
}

export function useDeleteContract(contractId: string): DeleteMutation {
  return useDeleteRecord(() => deleteContract(contractId));
}
