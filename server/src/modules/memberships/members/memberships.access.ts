import { isManager, isStaff, type AuthenticatedUser } from '../../../common/access.js';
import { ForbiddenError, NotFoundError } from '../../../common/errors.js';
import type { Section } from '../../../common/schemas.js';
import type { MembershipRole } from '../../../database/schema.generated.js';
import { membershipRoleSchema } from '../../users/users.schemas.js';
import type { MemberRow } from './memberships.repository.js';

/** For each role, the roles that can invite and approve it. An admin can grant every role. */
export const GRANTOR_ROLES: Record<MembershipRole, MembershipRole[]> = {
  member: ['staff', 'manager'],
  parent: ['staff', 'manager'],
  staff: ['manager'],
  executor: ['manager'],
  manager: [],
};

type SectionRole = { section: Section; role: MembershipRole };

export function canGrantRole(user: AuthenticatedUser, { section, role }: SectionRole): boolean {
  return (
    user.isAdmin ||
    user.memberships.some(own => own.section === section && GRANTOR_ROLES[role].includes(own.role))
  );
}

export function assertCanGrantRole(user: AuthenticatedUser, { section, role }: SectionRole): void {
  if (!canGrantRole(user, { section, role })) {
    throw new ForbiddenError(`User ${user.id} cannot grant role "${role}" in section "${section}"`);
  }
}

export function getGrantableRoles(user: AuthenticatedUser, section: Section): MembershipRole[] {
  return membershipRoleSchema.options.filter(role => canGrantRole(user, { section, role }));
}

export function canReviewMember(user: AuthenticatedUser, member: MemberRow): boolean {
  return canGrantRole(user, member) && member.userId !== user.id;
}

export function canRevokeMember(user: AuthenticatedUser, member: MemberRow): boolean {
  return canGrantRole(user, member) && isManager(user, member.section);
}

export function assertMemberVisible(
  user: AuthenticatedUser,
  membershipId: string,
  member: MemberRow | undefined,
): asserts member is MemberRow {
  if (!member || (member.userId !== user.id && !isStaff(user, member.section))) {
    throw new NotFoundError('Membership', membershipId);
  }
}
