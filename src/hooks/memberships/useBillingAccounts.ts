import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  createBillingAccount,
  getBillingAccount,
  listBillingAccounts,
  updateBillingAccount,
} from '../../services/api/billingAccountService';
import type { Section } from '../../types/api';
import type {
  BillingAccount,
  BillingAccountFields,
  BillingAccountFilter,
} from '../../types/memberships';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { BILLING_ACCOUNTS_QUERY_KEY, useMembershipMutation } from './useMembershipMutation';

type AccountMutation = UseMutationResult<BillingAccount, Error, BillingAccountFields>;

export function useBillingAccounts(filter: BillingAccountFilter): PagedQuery<BillingAccount> {
  return usePagedQuery({
    queryKey: [BILLING_ACCOUNTS_QUERY_KEY, 'list', filter],
    fetchPage: cursor => listBillingAccounts({ ...filter, cursor }),
    isPersisted: !filter.search,
  });
}

export function useBillingAccount(accountId: string): UseQueryResult<BillingAccount> {
  return useQuery({
    queryKey: [BILLING_ACCOUNTS_QUERY_KEY, 'detail', accountId],
    queryFn: () => getBillingAccount(accountId),
  });
}

export function useCreateBillingAccount(section: Section): AccountMutation {
  return useMembershipMutation(fields => createBillingAccount({ ...fields, section }));
}

export function useUpdateBillingAccount(accountId: string): AccountMutation {
  return useMembershipMutation(fields => updateBillingAccount(accountId, fields));
}
