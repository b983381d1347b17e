import type { QueryKey, UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';
import {
  createContract,
  deleteContract,
  getContract,
  sendContractAction,
  updateContract,
} from '../../services/contracts/contractService';
import type { Section } from '../../types/api';
import type { Contract, ContractAction, ContractFields } from '../../types/contracts';
import { describeContractFields, getContractFields } from '../../utils/contracts/contractFields';
import { useCalendar } from '../common/useCalendar';
import { useCreateMutation } from '../common/useCreateMutation';
import { useRecordEditor, type RecordEditor } from '../common/useRecordEditor';
import {
  useDeleteMutation,
  useSaveMutation,
  type DeleteMutation,
} from '../common/useWriteMutations';
import { CONTRACT_RELATED_TOPICS, getContractQueryKey } from './useContracts';

type ContractMutation<Variables> = UseMutationResult<Contract, Error, Variables>;

function getResultKey({ id }: Contract): QueryKey {
  return getContractQueryKey(id);
}

export function useCreateContract(section: Section): ContractMutation<Required<ContractFields>> {
  return useCreateMutation(CONTRACT_RELATED_TOPICS, body => createContract({ ...body, section }), {
    getResultKey,
    describeSaved: ({ id, number, tenantName }) => ({
      summary: t('contracts.savedSummary', { number, tenant: tenantName }),
      path: `contracts/${id}`,
    }),
  });
}

export function useContractEditor(contractId: string): RecordEditor<Contract, ContractFields> {
  const calendar = useCalendar();
  return useRecordEditor<Contract, ContractFields>({
    id: contractId,
    topics: CONTRACT_RELATED_TOPICS,
    fetchRecord: getContract,
    updateRecord: updateContract,
    getFields: getContractFields,
    describeFields: contract => describeContractFields(contract, calendar),
    getResultKey,
  });
}

export function useContractAction(contractId: string): ContractMutation<ContractAction> {
  return useSaveMutation(
    CONTRACT_RELATED_TOPICS,
    action => sendContractAction(contractId, action),
    { getResultKey },
  );
}

export function useDeleteContract(contractId: string): DeleteMutation {
  return useDeleteMutation(CONTRACT_RELATED_TOPICS, () => deleteContract(contractId));
}
