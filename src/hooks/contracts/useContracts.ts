import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { getContract, getContractPdfPath, listContracts } from '../../services/api/contractService';
import { eraseOfflineCopy } from '../../services/offlineFiles';
import type { Contract, ContractFilter } from '../../types/contracts';
import { useListedRecord, type ListedRecordQuery } from '../common/useListedRecord';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { BILLING_ACCOUNTS_QUERY_KEY } from '../memberships/useMembershipMutation';

/** The push topic of contracts and of properties. */
export const CONTRACTS_QUERY_KEY = 'contracts';

const LIST_QUERY_KEY = [CONTRACTS_QUERY_KEY, 'list'];

export type RecordKind = 'contract' | 'property';

export function getRecordQueryKey(kind: RecordKind, recordId: string): QueryKey {
  return [CONTRACTS_QUERY_KEY, kind, recordId];
}

/** Returns a function that refetches contracts, properties and the accounts that show them. */
export function useRefreshContracts(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: [CONTRACTS_QUERY_KEY] }),
      queryClient.invalidateQueries({ queryKey: [BILLING_ACCOUNTS_QUERY_KEY] }),
    ]);
}

export function useContracts(filter: ContractFilter): PagedQuery<Contract> {
  return usePagedQuery({
    queryKey: [...LIST_QUERY_KEY, filter],
    fetchPage: cursor => listContracts({ ...filter, cursor }),
    isPersisted: !filter.search,
  });
}

/** A 404 also erases the offline copy of the contract's PDF. */
export function useContract(contractId: string): ListedRecordQuery<Contract> {
  const { fileStore } = usePlatform();
  const query = useListedRecord({
    id: contractId,
    queryKey: getRecordQueryKey('contract', contractId),
    fetchRecord: getContract,
    listQueryKey: LIST_QUERY_KEY,
  });

  useEffect(() => {
    if (query.isNotFound) {
      void eraseOfflineCopy(fileStore, getContractPdfPath(contractId));
    }
  }, [fileStore, contractId, query.isNotFound]);
  return query;
}
