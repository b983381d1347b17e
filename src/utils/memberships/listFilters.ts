import type { ListFilter } from '../../types/cache';
import type {
  BillingAccount,
  BillingAccountFilter,
  ClassFilter,
  Member,
  MemberFilter,
  SchoolClass,
} from '../../types/memberships';
import { compareDates, compareNames, matchesValue } from '../listFilters/conditions';
import { matchesSearch } from '../listFilters/search';

export function createMemberFilter(filter: MemberFilter): ListFilter<Member> {
  return {
    isListed: member =>
      member.section === filter.section &&
      matchesValue<string>(member.isAccountArchived ? 'archived' : member.status, filter.status) &&
      matchesValue(member.billingAccountId, filter.billingAccountId) &&
      matchesSearch([member.displayName, member.email, member.billingAccountName], filter.search),
    compareItems: (left, right) => compareDates(right.createdAt, left.createdAt),
  };
}

export function createBillingAccountFilter(
  filter: BillingAccountFilter,
): ListFilter<BillingAccount> {
  return {
    isListed: account =>
      account.section === filter.section &&
      (filter.status === 'all' || Boolean(account.isArchived) === (filter.status === 'archived')) &&
      matchesValue(account.classId, filter.classId) &&
      matchesSearch([account.name, account.externalId, account.className], filter.search),
    compareItems: (left, right) => compareNames(left.name, right.name),
  };
}

export function createClassFilter({ search }: ClassFilter): ListFilter<SchoolClass> {
  return {
    isListed: schoolClass => matchesSearch([schoolClass.name], search),
    compareItems: (left, right) => compareNames(left.name, right.name),
  };
}
