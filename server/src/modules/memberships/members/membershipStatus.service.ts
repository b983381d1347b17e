import { assertManager, type AuthenticatedUser } from '../../../common/access.js';
import { ConflictError, ForbiddenError } from '../../../common/errors.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import { clearClassMentor } from '../classes/classes.repository.js';
import { clearRedeemedInvitationEmails } from '../invitations/invitations.repository.js';
import type { MembershipNotifier } from '../membershipNotifier.js';
import { assertMemberVisible, canReviewMember, canRevokeMember } from './memberships.access.js';
import {
  listUserMembershipIds,
  lockMembers,
  lockMentorMembership,
  markApproved,
  updateMemberships,
  type MemberRow,
} from './memberships.repository.js';

function assertStatus(member: MemberRow, expectedStatus: 'pending' | 'active'): void {
  if (member.status !== expectedStatus) {
    throw new ConflictError(
      `membership_not_${expectedStatus}`,
      `Membership ${member.id} has status "${member.status}"`,
    );
  }
}

/** Throws unless `user` can approve or reject every membership in `membershipIds`. */
async function lockReviewableMembers(
  transaction: Transaction,
  user: AuthenticatedUser,
  membershipIds: string[],
): Promise<MemberRow[]> {
  const members = await lockMembers(transaction, membershipIds);
  const membersById = new Map(members.map(member => [member.id, member]));
  for (const membershipId of membershipIds) {
    const member = membersById.get(membershipId);
    assertMemberVisible(user, membershipId, member);
    if (!canReviewMember(user, member)) {
      throw new ForbiddenError(`User ${user.id} cannot review membership ${membershipId}`);
    }
    assertStatus(member, 'pending');
  }
  return members;
}

/** Approves, rejects and revokes memberships, and changes what they grant. */
export class MembershipStatusService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly notifier: MembershipNotifier,
  ) {}

  async approveMemberships(user: AuthenticatedUser, membershipIds: string[]): Promise<void> {
    const { db, clock } = this.dependencies;
    await db.transaction().execute(async transaction => {
      const members = await lockReviewableMembers(transaction, user, membershipIds);
      await markApproved(transaction, members, { approvedBy: user.id, approvedAt: clock.now() });
      await this.notifier.notifyApproved(transaction, members);
      await this.publishStatusChange(transaction, members);
    });
  }

  async rejectMemberships(user: AuthenticatedUser, membershipIds: string[]): Promise<void> {
    await this.dependencies.db.transaction().execute(async transaction => {
      const members = await lockReviewableMembers(transaction, user, membershipIds);
      await this.markRevoked(transaction, members, { revokedBy: user.id, isRejected: true });
      await this.notifier.notifyRejected(transaction, members);
    });
  }

  /** One step of a revocation, which the lifecycle module runs. Returns the membership. */
  async revokeMembership(
    transaction: Transaction,
    user: AuthenticatedUser,
    membershipId: string,
  ): Promise<MemberRow> {
    const [member] = await lockMembers(transaction, [membershipId]);
    assertMemberVisible(user, membershipId, member);
    if (!canRevokeMember(user, member)) {
      throw new ForbiddenError(`User ${user.id} cannot revoke membership ${membershipId}`);
    }
    assertStatus(member, 'active');

    await this.markRevoked(transaction, [member], { revokedBy: user.id });
    const isStillMentor = await lockMentorMembership(transaction, member.userId);
    if (!isStillMentor) {
      await this.removeFromClasses(transaction, member.userId);
    }
    await this.notifier.notifyRevoked(transaction, member);
    return member;
  }

  /** One step of a change of `canViewBilling`, which the lifecycle module runs. */
  async setBillingAccess(
    transaction: Transaction,
    user: AuthenticatedUser,
    membershipId: string,
    canViewBilling: boolean,
  ): Promise<MemberRow> {
    const [member] = await lockMembers(transaction, [membershipId]);
    assertMemberVisible(user, membershipId, member);
    assertManager(user, member.section);
    if (member.status !== 'pending') {
      assertStatus(member, 'active');
    }
    if (!member.billingAccountId) {
      const message = `Membership ${membershipId} has no billing account`;
      throw new ConflictError('membership_has_no_account', message);
    }

    await updateMemberships(transaction, [member], { canViewBilling });
    await this.notifier.publishBillingAccessChange(transaction, member);
    return member;
  }

  /** One step of an account deletion: revokes every membership of the user. */
  async deleteUserData(transaction: Transaction, userId: string): Promise<void> {
    const membershipIds = await listUserMembershipIds(transaction, userId);
    const members = await lockMembers(transaction, membershipIds);
    const currentMembers = members.filter(member => member.status !== 'revoked');
    await this.markRevoked(transaction, currentMembers, { revokedBy: userId });
    await this.removeFromClasses(transaction, userId);
    await clearRedeemedInvitationEmails(transaction, userId);
  }

  private async removeFromClasses(transaction: Transaction, mentorId: string): Promise<void> {
    const classes = await clearClassMentor(transaction, mentorId);
    await this.notifier.publishClassChange(
      transaction,
      classes.map(({ id }) => id),
    );
  }

  private async markRevoked(
    transaction: Transaction,
    members: MemberRow[],
    details: { revokedBy: string; isRejected?: boolean },
  ): Promise<void> {
    const revokedAt = this.dependencies.clock.now();
    await updateMemberships(transaction, members, { ...details, status: 'revoked', revokedAt });
    await this.publishStatusChange(transaction, members);
  }

  private async publishStatusChange(transaction: Transaction, members: MemberRow[]): Promise<void> {
    for (const section of new Set(members.map(member => member.section))) {
      await this.notifier.publishDirectoryChange(transaction, section);
    }
  }
}
