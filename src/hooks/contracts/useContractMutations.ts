import type { UseMutationResult } from '@tanstack/react-query';
import {
  createContract,
  deleteContract,
  sendContractAction,
  updateContract,
} from '../../services/api/contractService';
import type { Section } from '../../types/api';
import type { Contract, ContractAction, ContractFields } from '../../types/contracts';
import { useClientId } from '../common/useClientId';
import {
  useDeleteMutation,
  useSaveMutation,
  type DeleteMutation,
} from '../common/useWriteMutations';
import { CONTRACT_RELATED_TOPICS, getContractQueryKey } from './useContracts';

type ContractMutation<Variables> = UseMutationResult<Contract, Error, Variables>;

function useSaveContract<Variables>(
  mutationFn: (variables: Variables) => Promise<Contract>,
): ContractMutation<Variables> {
  return useSaveMutation(CONTRACT_RELATED_TOPICS, mutationFn, {
    getResultKey: ({ id }) => getContractQueryKey(id),
  });
}

export function useCreateContract(section: Section): ContractMutation<Required<ContractFields>> {
  const clientId = useClientId();
  return useSaveContract(fields => createContract({ ...fields, section, clientId }));
}

export function useUpdateContract(contractId: string): ContractMutation<ContractFields> {
  return useSaveContract(fields => updateContract(contractId, fields));
}

export function useContractAction(contractId: string): ContractMutation<ContractAction> {
  return useSaveContract(action => sendContractAction(contractId, action));
}

export function useDeleteContract(contractId: string): DeleteMutation {
  return useDeleteMutation(CONTRACT_RELATED_TOPICS, () => deleteContract(contractId));
}
