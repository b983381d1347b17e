import type { MembershipRole } from '../database/schema.generated.js';
import { ForbiddenError } from './errors.js';
import type { Section } from './schemas.js';

export type ActiveMembership = {
  id: string;
  section: Section;
  role: MembershipRole;
  billingAccountId: string | null;
};

/** An approved membership with `canViewBilling`. Its account can be archived. */
export type PayerMembership = { id: string; section: Section; billingAccountId: string };

type AccountFilter = { section?: Section; billingAccountId?: string };

/** The caller of a request. It is loaded on every request, so a revocation applies at once. */
export type AuthenticatedUser = {
  id: string;
  isAdmin: boolean;
  /** True only behind `requireUserOrGuest`. A guest has no name and no memberships. */
  isGuest: boolean;
  /** These grant the services. Those of archived accounts are not among them. */
  memberships: ActiveMembership[];
  /** These grant invoices, payments, statements and contracts. */
  payerMemberships: PayerMembership[];
};

export function hasRole(user: AuthenticatedUser, section: Section, role: MembershipRole): boolean {
  return user.memberships.some(
    membership => membership.section === section && membership.role === role,
  );
}

/** True for an admin and for every role in `section`. `user` is null for a caller without a token. */
export function hasSectionAccess(user: AuthenticatedUser | null, section: Section): boolean {
  return (
    user !== null &&
    (user.isAdmin || user.memberships.some(membership => membership.section === section))
  );
}

export function isManager(user: AuthenticatedUser, section: Section): boolean {
  return user.isAdmin || hasRole(user, section, 'manager');
}

/** A manager can do whatever staff can. */
export function isStaff(user: AuthenticatedUser, section: Section): boolean {
  return isManager(user, section) || hasRole(user, section, 'staff');
}

/** A mentor is a school member without a billing account, and may have no class yet. */
export function isMentor(user: AuthenticatedUser): boolean {
  return user.memberships.some(
    ({ section, role, billingAccountId }) =>
      section === 'school' && role === 'member' && billingAccountId === null,
  );
}

export function assertManager(user: AuthenticatedUser, section: Section): void {
  if (!isManager(user, section)) {
    throw new ForbiddenError(`User ${user.id} is not a manager of section "${section}"`);
  }
}

export function assertStaff(user: AuthenticatedUser, section: Section): void {
  if (!isStaff(user, section)) {
    throw new ForbiddenError(`User ${user.id} is not staff of section "${section}"`);
  }
}

/** Decides who uses an account's services. For its money, use `findPayerMembership`. */
export function findAccountMembership(
  user: AuthenticatedUser,
  billingAccountId: string,
): ActiveMembership | undefined {
  return user.memberships.find(membership => membership.billingAccountId === billingAccountId);
}

export function findPayerMembership(
  user: AuthenticatedUser,
  billingAccountId: string,
): PayerMembership | undefined {
  return user.payerMemberships.find(membership => membership.billingAccountId === billingAccountId);
}

function listAccountIds(
  memberships: (ActiveMembership | PayerMembership)[],
  filter: AccountFilter,
): string[] {
  return memberships
    .filter(membership => !filter.section || membership.section === filter.section)
    .flatMap(membership => membership.billingAccountId ?? [])
    .filter(id => !filter.billingAccountId || id === filter.billingAccountId);
}

/** Returns the accounts whose services `user` can use, narrowed by `filter`. */
export function getMemberAccountIds(user: AuthenticatedUser, filter: AccountFilter): string[] {
  return listAccountIds(user.memberships, filter);
}

/** Returns the accounts whose money `user` can see as a member, narrowed by `filter`. */
export function getPayerAccountIds(user: AuthenticatedUser, filter: AccountFilter): string[] {
  return listAccountIds(user.payerMemberships, filter);
}

/** Unlike `hasSectionAccess`, it stays true after the user's last account is archived. */
export function isPayer(user: AuthenticatedUser, section: Section): boolean {
  return user.payerMemberships.some(membership => membership.section === section);
}
