import { useQuery } from '@tanstack/react-query';
import { getBillingAccount } from '../../services/memberships/billingAccountService';
import { getActiveMemberships } from '../../utils/memberships/memberships';
import { useSessionUser } from '../auth/useSessionUser';
import { BILLING_ACCOUNTS_TOPIC } from '../memberships/useRefreshMemberships';

/** Returns the address of the user's account. It is empty while loading, and without a property. */
export function useOwnAddress(accountId: string): string {
  const hasProperty = getActiveMemberships(useSessionUser()).some(
    ({ billingAccountId, unitId }) => billingAccountId === accountId && unitId !== null,
  );
  const { data: account } = useQuery({
    queryKey: [BILLING_ACCOUNTS_TOPIC, 'detail', accountId],
    queryFn: () => getBillingAccount(accountId),
    enabled: hasProperty,
  });
  return hasProperty ? (account?.propertyLabel ?? '') : '';
}
