import { listRejectedAddresses } from '../../services/memberships/rejectedAddressService';
import type { RejectedAddress, RejectedAddressFilter } from '../../types/unjoinedAccounts';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { INVITATIONS_TOPIC } from './useRefreshMemberships';

export function useRejectedAddresses(filter: RejectedAddressFilter): PagedQuery<RejectedAddress> {
  return usePagedQuery({
    queryKey: [INVITATIONS_TOPIC, 'rejected-addresses', filter],
    fetchPage: cursor => listRejectedAddresses({ ...filter, cursor }),
  });
}
