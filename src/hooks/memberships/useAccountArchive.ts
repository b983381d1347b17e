import type { UseMutationResult } from '@tanstack/react-query';
import {
  archiveBillingAccount,
  deleteBillingAccount,
  restoreBillingAccount,
} from '../../services/memberships/billingAccountService';
import type { BillingAccount } from '../../types/memberships';
import {
  useDeleteMutation,
  useSaveMutation,
  type DeleteMutation,
} from '../common/useWriteMutations';
import { MEMBERSHIP_RELATED_TOPICS } from './useRefreshMemberships';

/** The mutation takes the account's last day. */
export function useArchiveAccount(
  accountId: string,
): UseMutationResult<BillingAccount, Error, string> {
  return useSaveMutation(MEMBERSHIP_RELATED_TOPICS, leavingOn =>
    archiveBillingAccount(accountId, leavingOn),
  );
}

export function useRestoreAccount(accountId: string): UseMutationResult<void, Error, void> {
  return useSaveMutation(MEMBERSHIP_RELATED_TOPICS, () => restoreBillingAccount(accountId));
}

export function useDeleteBillingAccount(accountId: string): DeleteMutation {
  return useDeleteMutation(MEMBERSHIP_RELATED_TOPICS, () => deleteBillingAccount(accountId));
}
