import { ValidationError } from '../../../common/errors.js';
import type { Section } from '../../../common/schemas.js';
import type { MembershipRole } from '../../../database/schema.generated.js';
import type { CreateInvitationBody, InvitationRole } from './invitations.schemas.js';

const PARENT: InvitationRole = { role: 'parent', hasBillingAccount: true };
const ACCOUNT_MEMBER: InvitationRole = { role: 'member', hasBillingAccount: true };
const SECTION_MEMBER: InvitationRole = { role: 'member', hasBillingAccount: false };
const STAFF: InvitationRole = { role: 'staff', hasBillingAccount: false };
const EXECUTOR: InvitationRole = { role: 'executor', hasBillingAccount: false };
const MANAGER: InvitationRole = { role: 'manager', hasBillingAccount: false };

/** A school member is a student with a billing account, and a mentor without one. */
export const INVITATION_ROLES: Record<Section, InvitationRole[]> = {
  school: [PARENT, ACCOUNT_MEMBER, SECTION_MEMBER, STAFF, EXECUTOR, MANAGER],
  apartment: [ACCOUNT_MEMBER, STAFF, EXECUTOR, MANAGER],
  office: [ACCOUNT_MEMBER, STAFF, EXECUTOR, MANAGER],
  expert: [SECTION_MEMBER, STAFF, MANAGER],
  city: [STAFF, EXECUTOR, MANAGER],
};

/** Returns the role that a billing account's contact is invited to. */
export function getContactRole(section: Section): MembershipRole {
  return section === 'school' ? 'parent' : 'member';
}

export function assertRoleValid({ section, role, billingAccountId }: CreateInvitationBody): void {
  const options = INVITATION_ROLES[section].filter(option => option.role === role);
  if (options.length === 0) {
    throw new ValidationError({
      role: { code: 'invalid', message: `Section "${section}" has no role "${role}"` },
    });
  }
  if (!options.some(option => option.hasBillingAccount === Boolean(billingAccountId))) {
    throw new ValidationError({
      billingAccountId: billingAccountId
        ? { code: 'invalid', message: `Role "${role}" takes no billingAccountId` }
        : { code: 'choice_required', message: `Role "${role}" requires a billingAccountId` },
    });
  }
}
