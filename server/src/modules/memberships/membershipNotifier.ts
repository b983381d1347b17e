import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { NotificationDraft } from '../notifications/notifications.schemas.js';
import {
  createApprovalEmail,
  createMemberJoinedEmail,
  getMemberName,
  getScopeName,
} from './membershipEmails.js';
import { GRANTOR_ROLES } from './memberships.access.js';
import {
  listActiveAccountMembers,
  listUserIdsByRole,
  type MemberRow,
} from './memberships.repository.js';

function createNotification(userId: string, kind: string, member: MemberRow): NotificationDraft {
  const scopeName = getScopeName(member);
  return {
    userId,
    kind,
    category: 'memberships',
    topic: 'memberships',
    section: member.section,
    refId: member.id,
    subject: userId === member.userId ? scopeName : `${getMemberName(member)} · ${scopeName}`,
  };
}

export class MembershipNotifier {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: NotificationServices,
  ) {}

  /** Notifies those who can approve `member`. */
  async notifyRequested(transaction: Transaction, member: MemberRow): Promise<void> {
    const reviewerIds = await listUserIdsByRole(transaction, {
      section: member.section,
      roles: GRANTOR_ROLES[member.role],
      includesAdmins: true,
    });
    await this.services.notificationService.createNotifications(
      transaction,
      reviewerIds
        .filter(userId => userId !== member.userId)
        .map(userId => createNotification(userId, 'membership_requested', member)),
    );
    await this.services.pushService.publishChange(transaction, {
      userIds: reviewerIds,
      topic: 'invitations',
    });
  }

  /** Notifies each member, and the other members of that member's billing account. */
  async notifyApproved(transaction: Transaction, members: MemberRow[]): Promise<void> {
    const { config } = this.dependencies;
    const accountMembers = await listActiveAccountMembers(
      transaction,
      members.flatMap(member => member.billingAccountId ?? []),
    );
    const approvalNotifications = members.map(member => ({
      ...createNotification(member.userId, 'membership_approved', member),
      email: createApprovalEmail(member, config),
    }));
    const joinNotifications = members.flatMap(member =>
      accountMembers
        .filter(({ billingAccountId }) => billingAccountId === member.billingAccountId)
        .filter(({ userId }) => userId !== member.userId)
        .map(({ userId }) => ({
          ...createNotification(userId, 'member_joined', member),
          email: createMemberJoinedEmail(member, config),
        })),
    );
    await this.services.notificationService.createNotifications(transaction, [
      ...approvalNotifications,
      ...joinNotifications,
    ]);
    await this.services.pushService.publishChange(transaction, {
      userIds: members.map(member => member.userId),
      topic: 'threads',
    });
  }

  notifyEnded(
    transaction: Transaction,
    members: MemberRow[],
    kind: 'membership_rejected' | 'membership_revoked',
  ): Promise<void> {
    return this.services.notificationService.createNotifications(
      transaction,
      members.map(member => createNotification(member.userId, kind, member)),
    );
  }
}
