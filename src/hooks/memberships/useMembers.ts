import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  getMemberTotals,
  linkMembership,
  listMembers,
  reviewMemberships,
  revokeMembership,
} from '../../services/membershipService';
import type { RequestBody, Section } from '../../types/api';
import type { Member, MemberFilter, MemberTotals, ReviewAction } from '../../types/memberships';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { MEMBERSHIPS_QUERY_KEY, useMembershipMutation } from './useMembershipMutation';

export function useMembers(filter: MemberFilter): PagedQuery<Member> {
  return usePagedQuery({
    queryKey: [MEMBERSHIPS_QUERY_KEY, 'list', filter],
    fetchPage: cursor => listMembers({ ...filter, cursor }),
    isPersisted: !filter.search,
  });
}

export function useMemberTotals(section: Section): UseQueryResult<MemberTotals> {
  return useQuery({
    queryKey: [MEMBERSHIPS_QUERY_KEY, 'totals', section],
    queryFn: () => getMemberTotals(section),
  });
}

export function useLinkMembership(): UseMutationResult<void, Error, RequestBody<'linkMembership'>> {
  return useMembershipMutation(linkMembership);
}

export function useReviewMembers(action: ReviewAction): UseMutationResult<void, Error, Member[]> {
  return useMembershipMutation(members =>
    reviewMemberships(action, { membershipIds: members.map(member => member.id) }),
  );
}

export function useRevokeMembership(membershipId: string): UseMutationResult<void, Error, void> {
  return useMembershipMutation(() => revokeMembership(membershipId));
}
