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
import { createBillingAccountFilter } from '../../utils/listFilters/memberships';
import { useEditedRecord } from '../common/useEditedRecord';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useSaveMutation } from '../common/useWriteMutations';
import { BILLING_ACCOUNTS_TOPIC, MEMBERSHIP_RELATED_TOPICS } from './useRefreshMemberships';

type AccountMutation = UseMutationResult<BillingAccount, Error, BillingAccountFields>;

export function useBillingAccounts(filter: BillingAccountFilter): PagedQuery<BillingAccount> {
  return usePagedQuery({
    queryKey: [BILLING_ACCOUNTS_TOPIC, 'list', filter],
    fetchPage: cursor => listBillingAccounts({ ...filter, cursor }),
    offlineList: createBillingAccountFilter(filter),
    isPersisted: !filter.search,
  });
}

export function useBillingAccount(accountId: string): UseQueryResult<BillingAccount> {
  return useQuery({
    queryKey: [BILLING_ACCOUNTS_TOPIC, 'detail', accountId],
    queryFn: () => getBillingAccount(accountId),
  });
}

export function useCreateBillingAccount(section: Section): AccountMutation {
  return useSaveMutation(MEMBERSHIP_RELATED_TOPICS, fields =>
    createBillingAccount({ ...fields, section }),
  );
}

export function useUpdateBillingAccount(accountId: string): AccountMutation {
  return useSaveMutation(MEMBERSHIP_RELATED_TOPICS, fields =>
    updateBillingAccount(accountId, fields),
  );
}

export function useEditedBillingAccount(accountId: string): UseQueryResult<BillingAccount> {
  return useEditedRecord(accountId, getBillingAccount);
}
