import { ValidationError } from '../../../common/errors.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import { membershipSchema, type Membership } from '../../users/users.schemas.js';
import type { UserService } from '../../users/users.service.js';
import { normalizeInvitationCode } from '../invitations/invitationCodes.js';
import { getInvitationStatus } from '../invitations/invitations.mapper.js';
import {
  lockInvitation,
  updateInvitation,
  type InvitationRow,
} from '../invitations/invitations.repository.js';
import type { MembershipNotifier } from '../membershipNotifier.js';
import { findInvitedMember, insertMembership, type MemberRow } from './memberships.repository.js';

function createCodeError(code: string, message: string): ValidationError {
  return new ValidationError({ code: { code, message } });
}

export class MembershipLinkService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly userService: UserService,
    private readonly notifier: MembershipNotifier,
  ) {}

  /** Exchanges `code` for a pending membership. A replay by the same user returns that membership. */
  async linkMembership(userId: string, code: string): Promise<Membership> {
    const member = await this.dependencies.db.transaction().execute(async transaction => {
      await this.userService.lockUser(transaction, userId);
      const invitation = await lockInvitation(transaction, 'code', normalizeInvitationCode(code));
      if (!invitation) {
        throw createCodeError('invitation_unknown', 'No invitation has this code');
      }
      const invitedMember = await findInvitedMember(transaction, invitation.id);
      if (invitedMember?.userId === userId && invitedMember.status !== 'revoked') {
        return invitedMember;
      }
      return this.redeemInvitation(transaction, userId, invitation);
    });
    // Parsing drops the fields that only staff may see.
    return membershipSchema.parse(member);
  }

  private async redeemInvitation(
    transaction: Transaction,
    userId: string,
    invitation: InvitationRow,
  ): Promise<MemberRow> {
    const { id: invitationId, section, role, billingAccountId, canViewBilling } = invitation;
    const now = this.dependencies.clock.now();
    const status = getInvitationStatus(invitation, now);
    if (status !== 'open') {
      throw createCodeError(`invitation_${status}`, `The invitation has status "${status}"`);
    }

    await insertMembership(transaction, {
      userId,
      invitationId,
      section,
      role,
      billingAccountId,
      canViewBilling,
      status: 'pending',
      createdAt: now,
    });
    const member = await findInvitedMember(transaction, invitationId);
    if (!member) {
      throw createCodeError('membership_exists', `User ${userId} already has this membership`);
    }
    await updateInvitation(transaction, invitationId, { status: 'used' });
    await this.notifier.notifyRequested(transaction, member);
    return member;
  }
}
