import { useQuery } from '@tanstack/react-query';
import { getBillingAccount } from '../../services/memberships/billingAccountService';
import { findRentedAddress } from '../../utils/contracts/contracts';
import { getActiveMemberships } from '../../utils/memberships/memberships';
import { useSessionUser } from '../auth/useSessionUser';
import { useCalendar } from '../common/useCalendar';
import { useOwnContracts } from '../contracts/useContracts';
import { BILLING_ACCOUNTS_TOPIC } from '../memberships/useRefreshMemberships';

/** Returns the address of the account's property, or else of its contracts. It is empty while unknown. */
export function useOwnAddress(accountId: string): string {
  const calendar = useCalendar();
  const { data: contracts = [] } = useOwnContracts();
  const hasProperty = getActiveMemberships(useSessionUser()).some(
    ({ billingAccountId, unitId }) => billingAccountId === accountId && unitId !== null,
  );
  const { data: account } = useQuery({
    queryKey: [BILLING_ACCOUNTS_TOPIC, 'detail', accountId],
    queryFn: () => getBillingAccount(accountId),
    enabled: hasProperty,
  });
  const accountContracts = contracts.filter(contract => contract.billingAccountId === accountId);
  const address = hasProperty
    ? account?.propertyLabel
    : findRentedAddress(accountContracts, calendar);
  return address ?? '';
}
