import { SECTIONS } from '../../config/sections';
import type { Membership, Section, User } from '../../types/api';
import { getFirstName } from '../text';

export type OwnAccount = {
  id: string;
  section: Section;
  shortName: string;
  className: string | null;
};

/** In this module, `user` is null for a guest. */
function getApprovedMemberships(user: User | null): Membership[] {
  return user?.memberships.filter(membership => membership.status === 'active') ?? [];
}

/** Lists the memberships that grant services. */
export function getActiveMemberships(user: User | null): Membership[] {
  return getApprovedMemberships(user).filter(membership => !membership.isAccountArchived);
}

/** The session that version 0.1.0 stored has no `canViewBilling`. */
export function isBillingHidden({ canViewBilling }: { canViewBilling?: boolean }): boolean {
  return canViewBilling === false;
}

/** Lists the memberships that grant invoices, statements and contracts, also of archived accounts. */
export function getPayerMemberships(user: User | null): Membership[] {
  return getApprovedMemberships(user).filter(
    membership => membership.billingAccountId !== null && !isBillingHidden(membership),
  );
}

export function hasMembership(user: User | null, section: Section): boolean {
  return getActiveMemberships(user).some(membership => membership.section === section);
}

/** Returns what a billing account of `section` stands for. */
export function getAccountKind(section: Section): 'student' | 'household' | 'company' {
  if (section === 'school') {
    return 'student';
  }
  return section === 'apartment' ? 'household' : 'company';
}

/** A student is shortened to the first name. A household or a company keeps its full name. */
export function getAccountShortName(section: Section, accountName: string): string {
  return section === 'school' ? getFirstName(accountName) : accountName;
}

function toAccounts(memberships: Membership[], section: Section | undefined): OwnAccount[] {
  return memberships
    .filter(membership => !section || membership.section === section)
    .flatMap(({ billingAccountId: id, billingAccountName: name, className, ...membership }) =>
      id && name
        ? {
            id,
            section: membership.section,
            shortName: getAccountShortName(membership.section, name),
            className,
          }
        : [],
    );
}

/** Lists the accounts whose services `user` can use, in `section` or in any section. */
export function getOwnAccounts(user: User | null, section?: Section): OwnAccount[] {
  return toAccounts(getActiveMemberships(user), section);
}

/** Lists the accounts whose money `user` can see, in `section` or in any section. */
export function getPayerAccounts(user: User | null, section?: Section): OwnAccount[] {
  return toAccounts(getPayerMemberships(user), section);
}

export function getBillingSections(user: User | null): Section[] {
  return SECTIONS.filter(section => getPayerAccounts(user, section).length > 0);
}

export function hasRole(user: User | null, section: Section, role: Membership['role']): boolean {
  return getActiveMemberships(user).some(
    membership => membership.section === section && membership.role === role,
  );
}

/** A mentor is a school member without a billing account, and may have no class yet. */
export function isMentor(user: User | null): boolean {
  return getActiveMemberships(user).some(
    ({ section, role, billingAccountId }) =>
      section === 'school' && role === 'member' && billingAccountId === null,
  );
}

export function isManager(user: User | null, section: Section): boolean {
  return user?.roles.includes('admin') || hasRole(user, section, 'manager');
}

/** A manager can do whatever staff can. */
export function isStaff(user: User | null, section: Section): boolean {
  return isManager(user, section) || hasRole(user, section, 'staff');
}

/** City has only the roles that a manager grants. */
export function canInvite(user: User | null, section: Section): boolean {
  return section === 'city' ? isManager(user, section) : isStaff(user, section);
}

export function getStaffSections(user: User | null): Section[] {
  return SECTIONS.filter(section => isStaff(user, section));
}

/** Lists the sections whose news and events `user` can read. */
export function getReadableSections(user: User | null): Section[] {
  return SECTIONS.filter(
    section => section === 'city' || hasMembership(user, section) || isStaff(user, section),
  );
}
