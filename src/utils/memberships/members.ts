import { t } from 'i18next';
import type { Translations } from '../../locales/en';
import type { Membership, Section } from '../../types/api';
import type { InvitationRole, Member } from '../../types/memberships';
import { joinDetails } from '../text';

type RoleKey = keyof Translations['roles'];

/** The fields that a membership and an invitation share. */
type RoleAssignment = Pick<Membership, 'section' | 'role' | 'billingAccountName' | 'className'>;

/** The API's role "member" is a student, a mentor, a tenant or an expert to the app's users. */
export function getRoleKey(section: Section, { role, hasBillingAccount }: InvitationRole): RoleKey {
  if (role !== 'member') {
    return role;
  }
  if (section === 'school') {
    return hasBillingAccount ? 'student' : 'mentor';
  }
  return section === 'expert' ? 'expert' : 'tenant';
}

export function getRoleName({ section, role, billingAccountName }: RoleAssignment): string {
  const roleKey = getRoleKey(section, { role, hasBillingAccount: billingAccountName !== null });
  return t(`roles.${roleKey}.name`);
}

/** "Parent of Mia Novak · 5B", or "Tenant · Linden Court 14" */
export function describeRole(assignment: RoleAssignment): string {
  const { role, billingAccountName: name, className } = assignment;
  return role === 'parent'
    ? joinDetails(t('members.parentOf', { name }), className)
    : joinDetails(getRoleName(assignment), name, className);
}

/** Names what a role gives access to: "Mia Novak", or "School services". */
export function getScopeName({ section, billingAccountName }: RoleAssignment): string {
  return (
    billingAccountName ?? t('memberships.sectionServices', { section: t(`sections.${section}`) })
  );
}

export function getMemberName({ displayName, email, phone }: Member): string {
  return displayName ?? email ?? phone ?? '';
}

/** A name is self-declared, so only signing in with the invited address identifies a person. */
export function needsIdentityCheck({ status, email, invitedEmail }: Member): boolean {
  return status === 'pending' && (invitedEmail === null || invitedEmail !== email);
}
