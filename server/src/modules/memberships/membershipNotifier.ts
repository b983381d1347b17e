import type { Section } from '../../common/schemas.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { NotificationDraft, PushTopic } from '../notifications/notifications.schemas.js';
import { GRANTOR_ROLES } from './members/memberships.access.js';
import {
  listActiveAccountMembers,
  listUserIdsByRole,
  type MemberRow,
} from './members/memberships.repository.js';
import {
  composeApprovalEmail,
  composeMemberJoinedEmail,
  getMemberName,
  getScopeName,
} from './membershipEmails.js';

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

/** A section's directory. Its lists show each other's names and counts. */
const DIRECTORY_TOPICS: PushTopic[] = ['billing-accounts', 'classes', 'invitations', 'memberships'];

/** The topics whose records show the name or the class of a billing account. */
const ACCOUNT_NAME_TOPICS: PushTopic[] = ['contracts', 'invoices', 'requests', 'threads'];

/** The topics whose lists depend on the caller's classes. */
const CLASS_TOPICS: PushTopic[] = ['news', 'threads'];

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
    await this.publishDirectoryChange(transaction, member.section);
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
    await this.publishToMembers(transaction, members, ACCESS_TOPICS);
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
    if (member.classId) {
      await this.services.notificationService.deleteFormerClassNotifications(transaction, [
        member.classId,
      ]);
    }
    await this.publishToMembers(transaction, [member], ACCESS_TOPICS);
  }

  notifyArchiveChange(
    transaction: Transaction,
    kind: 'membership_archived' | 'membership_restored',
    members: MemberRow[],
  ): Promise<void> {
    return this.services.notificationService.createNotifications(
      transaction,
      members.map(member => composeNotification(member.userId, kind, member)),
    );
  }

  /** Call it when accounts leave or return, with the `members` who lose or regain their services. */
  async publishArchiveChange(
    transaction: Transaction,
    section: Section,
    members: MemberRow[],
  ): Promise<void> {
    await this.publishToMembers(transaction, members, ACCESS_TOPICS);
    await this.publishClassChange(
      transaction,
      members.flatMap(member => member.classId ?? []),
    );
    await this.broadcastToStaff(transaction, section, [
      ...DIRECTORY_TOPICS,
      ...ACCOUNT_NAME_TOPICS,
    ]);
  }

  async publishBillingAccessChange(transaction: Transaction, member: MemberRow): Promise<void> {
    await this.publishToMembers(transaction, [member], [...ACCESS_TOPICS, 'notifications']);
    // Billing shows which accounts have no payer.
    await this.broadcastToStaff(transaction, member.section, [...DIRECTORY_TOPICS, 'invoices']);
  }

  /** Call it after any write to a section's accounts, classes, invitations or memberships. */
  publishDirectoryChange(transaction: Transaction, section: Section): Promise<void> {
    return this.broadcastToStaff(transaction, section, DIRECTORY_TOPICS);
  }

  /** Call it with the accounts whose name or class name has changed. */
  async publishNameChange(
    transaction: Transaction,
    section: Section,
    accounts: { id: string }[],
  ): Promise<void> {
    if (accounts.length > 0) {
      const accountIds = accounts.map(account => account.id);
      const members = await listActiveAccountMembers(transaction, accountIds);
      await this.publishToMembers(transaction, members, ACCOUNT_NAME_TOPICS);
      await this.broadcastToStaff(transaction, section, ACCOUNT_NAME_TOPICS);
    }
  }

  /** Call it when a class gains or loses a mentor, or is renamed. */
  publishMentorChange(transaction: Transaction, mentorIds: (string | null)[]): Promise<void> {
    const mentors = mentorIds.filter(mentorId => mentorId !== null).map(userId => ({ userId }));
    return this.publishToMembers(transaction, mentors, [...CLASS_TOPICS, 'classes']);
  }

  /** Call it with the class that each student or mentor has left. Null stands for no class. */
  async publishClassChange(
    transaction: Transaction,
    formerClassIds: (string | null)[],
  ): Promise<void> {
    if (formerClassIds.length > 0) {
      const { notificationService, pushService } = this.services;
      const classIds = formerClassIds.filter(classId => classId !== null);
      await notificationService.deleteFormerClassNotifications(transaction, classIds);
      for (const topic of CLASS_TOPICS) {
        await pushService.broadcastChange(transaction, { audience: 'section:school', topic });
      }
    }
  }

  private async broadcastToStaff(
    transaction: Transaction,
    section: Section,
    topics: PushTopic[],
  ): Promise<void> {
    const { pushService } = this.services;
    for (const topic of topics) {
      await pushService.broadcastChange(transaction, { audience: `staff:${section}`, topic });
    }
  }

  private publishToMembers(
    transaction: Transaction,
    members: { userId: string }[],
    topics: PushTopic[],
  ): Promise<void> {
    const events = members.flatMap(({ userId }) =>
      topics.map(topic => ({ userId, topic, notificationId: null })),
    );
    return this.services.pushService.publishEvents(transaction, events);
  }
}
