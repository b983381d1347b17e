import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { getContract, getContractPdfPath, listContracts } from '../../services/api/contractService';
import { eraseOfflineCopy } from '../../services/offlineFiles';
import type { Contract, ContractFilter } from '../../types/contracts';
import { useEditedRecord } from '../common/useEditedRecord';
import { useListedRecord, type ListedRecordQuery } from '../common/useListedRecord';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useRefresh } from '../common/useRefresh';
import { BILLING_ACCOUNTS_TOPIC } from '../memberships/useRefreshMemberships';

/** The push topic of contracts and of properties. */
export const CONTRACTS_TOPIC = 'contracts';

const LIST_QUERY_KEY = [CONTRACTS_TOPIC, 'list'];

export function getContractQueryKey(contractId: string): QueryKey {
  return [CONTRACTS_TOPIC, 'detail', contractId];
}

/** A billing account shows its property. */
export const CONTRACT_RELATED_TOPICS = [CONTRACTS_TOPIC, BILLING_ACCOUNTS_TOPIC];

export function useRefreshContracts(): () => Promise<unknown> {
  return useRefresh(CONTRACT_RELATED_TOPICS);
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
    queryKey: getContractQueryKey(contractId),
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

export function useEditedContract(contractId: string): UseQueryResult<Contract> {
  return useEditedRecord(contractId, getContract);
}
