import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { NotificationDraft, PushTopic } from '../notifications/notifications.schemas.js';
import {
  composeApprovalEmail,
  composeMemberJoinedEmail,
  getMemberName,
  getScopeName,
} from './membershipEmails.js';
import { GRANTOR_ROLES } from './memberships.access.js';
import {
  listActiveAccountMembers,
  listUserIdsByRole,
  type MemberRow,
} from './memberships.repository.js';

/** The topics whose lists depend on the caller's memberships. */
const ACCESS_TOPICS: PushTopic[] = [
  'contracts',
  'documents',
  'events',
  'invoices',
  'news',
  'requests',
  'rooms',
  'threads',
];

function composeNotification(userId: string, kind: string, member: MemberRow): NotificationDraft {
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
        .map(userId => composeNotification(userId, 'membership_requested', member)),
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
      ...composeNotification(member.userId, 'membership_approved', member),
      email: composeApprovalEmail(member, config),
    }));
    const joinNotifications = members.flatMap(member =>
      accountMembers
        .filter(({ billingAccountId }) => billingAccountId === member.billingAccountId)
        .filter(({ userId }) => userId !== member.userId)
        .map(({ userId }) => ({
          ...composeNotification(userId, 'member_joined', member),
          email: composeMemberJoinedEmail(member, config),
        })),
    );
    await this.services.notificationService.createNotifications(transaction, [
      ...approvalNotifications,
      ...joinNotifications,
    ]);
    await this.publishAccessChange(transaction, members);
  }

  notifyRejected(transaction: Transaction, members: MemberRow[]): Promise<void> {
    return this.services.notificationService.createNotifications(
      transaction,
      members.map(member => composeNotification(member.userId, 'membership_rejected', member)),
    );
  }

  async notifyRevoked(transaction: Transaction, member: MemberRow): Promise<void> {
    await this.services.notificationService.createNotifications(transaction, [
      composeNotification(member.userId, 'membership_revoked', member),
    ]);
    await this.publishAccessChange(transaction, [member]);
  }

  /** Call it when a class gains or loses a mentor, who thereby joins or leaves its thread. */
  publishMentorChange(transaction: Transaction, mentorIds: (string | null)[]): Promise<void> {
    const userIds = mentorIds.filter(mentorId => mentorId !== null);
    return this.services.pushService.publishChange(transaction, { userIds, topic: 'threads' });
  }

  /** Call it with the students or classes that have another class or mentor, and so other chats. */
  async publishClassChange(transaction: Transaction, records: { id: string }[]): Promise<void> {
    if (records.length > 0) {
      const { pushService } = this.services;
      await pushService.broadcastChange(transaction, {
        audience: 'section:school',
        topic: 'threads',
      });
    }
  }

  private publishAccessChange(transaction: Transaction, members: MemberRow[]): Promise<void> {
    const events = members.flatMap(({ userId }) =>
      ACCESS_TOPICS.map(topic => ({ userId, topic, notificationId: null })),
    );
    return this.services.pushService.publishEvents(transaction, events);
  }
}
