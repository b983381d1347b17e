import type { QueryKey } from '@tanstack/react-query';
import { getContract, listContracts } from '../../services/contracts/contractService';
import type { Contract, ContractFilter } from '../../types/contracts';
import { createContractFilter } from '../../utils/contracts/listFilters';
import { getPayerAccounts } from '../../utils/memberships/memberships';
import { useSessionUser } from '../auth/useSessionUser';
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
    queryKey: [...LIST_QUERY_KEY, filter.scope ?? 'own', filter],
    fetchPage: cursor => listContracts({ ...filter, cursor }),
    offlineList: createContractFilter(filter),
    isPersisted: !filter.search,
  });
}

/** A tenant's contracts in every section, which stay cached. */
export function useOwnContracts(): PagedQuery<Contract> {
  const accounts = getPayerAccounts(useSessionUser());
  return usePagedQuery({
    queryKey: [...LIST_QUERY_KEY, 'own', {}],
    fetchPage: cursor => listContracts({ cursor }),
    isEssential: true,
    isEnabled: accounts.some(({ section }) => section !== 'school'),
  });
}

export function useContract(contractId: string): ListedRecordQuery<Contract> {
  return useListedRecord({
    id: contractId,
    queryKey: getContractQueryKey(contractId),
    fetchRecord: getContract,
  });
}
