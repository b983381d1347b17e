import type { Page, RequestBody, Section } from '../../types/api';
import type {
  Member,
  MemberFilter,
  MembershipAction,
  MemberTotals,
  ReviewAction,
} from '../../types/memberships';
import { apiClient } from '../apiClient';

export async function listMembers(params: MemberFilter): Promise<Page<Member>> {
  const { data } = await apiClient.get<Page<Member>>('/memberships', { params });
  return data;
}

export async function getMemberTotals(section: Section): Promise<MemberTotals> {
  const { data } = await apiClient.get<MemberTotals>('/memberships/totals', {
    params: { section },
  });
  return data;
}

export async function linkMembership(body: RequestBody<'linkMembership'>): Promise<void> {
  await apiClient.post('/memberships/link', body);
}

export async function reviewMemberships(
  action: ReviewAction,
  body: RequestBody<'approveMemberships'>,
): Promise<void> {
  await apiClient.post(`/memberships/${action}`, body);
}

export async function changeMembership(
  membershipId: string,
  action: MembershipAction,
): Promise<void> {
  await apiClient.post(`/memberships/${membershipId}/${action}`);
}

export async function setBillingAccess(
  membershipId: string,
  canViewBilling: boolean,
): Promise<void> {
  await apiClient.put(`/memberships/${membershipId}/billing-access`, { canViewBilling });
}
