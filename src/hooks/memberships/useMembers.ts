import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  changeMembership,
  getMemberTotals,
  linkMembership,
  listMembers,
  reviewMemberships,
  setBillingAccess,
} from '../../services/memberships/membershipService';
import type { RequestBody, Section } from '../../types/api';
import type {
  Member,
  MemberFilter,
  MembershipAction,
  MemberTotals,
  ReviewAction,
} from '../../types/memberships';
import { createMemberFilter } from '../../utils/memberships/listFilters';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useSaveMutation } from '../common/useWriteMutations';
import { MEMBERSHIP_RELATED_TOPICS, MEMBERSHIPS_TOPIC } from './useRefreshMemberships';

export function useMembers(filter: MemberFilter): PagedQuery<Member> {
  return usePagedQuery({
    queryKey: [MEMBERSHIPS_TOPIC, 'list', filter],
    fetchPage: cursor => listMembers({ ...filter, cursor }),
    offlineList: createMemberFilter(filter),
    isPersisted: !filter.search,
  });
}

/** Each item's `id` is its user id, because a class refers to its mentor by that id. */
export function useMentors(search: string | undefined): PagedQuery<Member> {
  const filter: MemberFilter = { section: 'school', status: 'active', group: 'mentors', search };
  return usePagedQuery({
    queryKey: [MEMBERSHIPS_TOPIC, 'mentors', filter],
    async fetchPage(cursor) {
      const page = await listMembers({ ...filter, cursor });
      return { ...page, items: page.items.map(member => ({ ...member, id: member.userId })) };
    },
    isPersisted: false,
  });
}

export function useMemberTotals(section: Section): UseQueryResult<MemberTotals> {
  return useQuery({
    queryKey: [MEMBERSHIPS_TOPIC, 'totals', section],
    queryFn: () => getMemberTotals(section),
  });
}

export function useLinkMembership(): UseMutationResult<void, Error, RequestBody<'linkMembership'>> {
  return useSaveMutation(MEMBERSHIP_RELATED_TOPICS, linkMembership);
}

export function useReviewMembers(action: ReviewAction): UseMutationResult<void, Error, Member[]> {
  return useSaveMutation(MEMBERSHIP_RELATED_TOPICS, members =>
    reviewMemberships(action, { membershipIds: members.map(member => member.id) }),
  );
}

export function useChangeMembership(
  membershipId: string,
): UseMutationResult<void, Error, MembershipAction> {
  return useSaveMutation(MEMBERSHIP_RELATED_TOPICS, action =>
    changeMembership(membershipId, action),
  );
}

export function useSetBillingAccess(membershipId: string): UseMutationResult<void, Error, boolean> {
  return useSaveMutation(MEMBERSHIP_RELATED_TOPICS, canViewBilling =>
    setBillingAccess(membershipId, canViewBilling),
  );
}
