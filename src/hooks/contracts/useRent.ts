import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getContract } from '../../services/contracts/contractService';
import {
  deleteRent,
  getRentStatus,
  listRentPeriods,
  previewContractTerm,
  previewLeavingDate,
  previewRentSave,
  setRent,
} from '../../services/contracts/rentService';
import type { SavePreview } from '../../types/billing';
import type {
  Contract,
  ContractTerm,
  RentFields,
  RentPeriod,
  RentStatus,
} from '../../types/contracts';
import { describeRentFields, getRentValues, toRentFields } from '../../utils/contracts/rent';
import { isManager } from '../../utils/memberships/memberships';
import { useCurrentUser } from '../auth/useCurrentUser';
import { INVOICES_TOPIC } from '../billing/invoices/useRefreshInvoices';
import { useCalendar } from '../common/useCalendar';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useRecordEditor, type RecordEditor } from '../common/useRecordEditor';
import { useServerConfig } from '../common/useServerConfig';
import { useSaveMutation } from '../common/useWriteMutations';
import { CONTRACTS_TOPIC, getContractQueryKey } from './useContracts';

/** It follows payments by its topic, and the contract by its version. Other staff cannot load it. */
export function useRentStatus(contract: Contract): UseQueryResult<RentStatus> {
  const { id, section, version, lastRentDate, membershipId, rent } = contract;
  const user = useCurrentUser();
  return useQuery({
    queryKey: [INVOICES_TOPIC, 'rentStatus', { id, version, lastRentDate }],
    queryFn: () => getRentStatus(id),
    enabled: isManager(user, section) || (membershipId !== null && Boolean(rent)),
  });
}

export function useRentPeriods(contractId: string): PagedQuery<RentPeriod & { id: string }> {
  return usePagedQuery({
    queryKey: [CONTRACTS_TOPIC, 'rentPeriods', contractId],
    async fetchPage(cursor) {
      const page = await listRentPeriods(contractId, cursor);
      return {
        ...page,
        items: page.items.map(period => ({ ...period, id: `${contractId} ${period.month}` })),
      };
    },
  });
}

export function useRentEditor(contractId: string): RecordEditor<Contract, RentFields> {
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  return useRecordEditor<Contract, RentFields>({
    id: contractId,
    topics: [CONTRACTS_TOPIC],
    fetchRecord: getContract,
    updateRecord: setRent,
    getFields: contract => toRentFields(getRentValues(contract, calendar)),
    describeFields: contract => describeRentFields(contract, currency, calendar),
    getResultKey: () => getContractQueryKey(contractId),
  });
}

export function useRentSavePreview(
  contractId: string,
): UseMutationResult<SavePreview, Error, RentFields> {
  return useMutation({ mutationFn: fields => previewRentSave(contractId, fields) });
}

export function useTermPreview(
  contractId: string,
): UseMutationResult<SavePreview, Error, ContractTerm> {
  return useMutation({ mutationFn: term => previewContractTerm(contractId, term) });
}

/** The mutation takes the account's new last day, or null to remove it. */
export function useLeavingDatePreview(
  accountId: string,
): UseMutationResult<SavePreview, Error, string | null> {
  return useMutation({ mutationFn: leavingOn => previewLeavingDate(accountId, leavingOn) });
}

export function useDeleteRent(contractId: string): UseMutationResult<void, Error, void> {
  return useSaveMutation([CONTRACTS_TOPIC], () => deleteRent(contractId));
}
