import type { Transaction } from '../../database/connection.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { NotificationDraft } from '../notifications/notifications.schemas.js';
import type { PushAudience } from '../notifications/pushAudiences.js';
import { listBlockerIds } from './blocks.repository.js';
import { MESSAGE_PREVIEW_LENGTH } from './chats.limits.js';
import type { MessageRow } from './messages.repository.js';
import { listLastUnreadMessages } from './readMarks.repository.js';
import { isSentToInbox } from './threads.access.js';
import type { ThreadRow } from './threads.repository.js';
import { markEmailsPending } from './unreadEmails.repository.js';

type QuotedMessage = Pick<MessageRow, 'senderName' | 'text'>;

function getSenderName(thread: ThreadRow, message: QuotedMessage): string {
  return message.senderName ?? `Guest ${thread.serialNumber}`;
}

function formatPreview(thread: ThreadRow, message: QuotedMessage): string {
  // Slicing by code point cannot split a surrogate pair.
  const text = Array.from(message.text.replace(/\s+/g, ' '))
    .slice(0, MESSAGE_PREVIEW_LENGTH)
    .join('');
  return `${getSenderName(thread, message)}: ${text || 'Photo'}`;
}

function composeMessageNotification(
  userId: string,
  thread: ThreadRow,
  message: QuotedMessage,
): NotificationDraft {
  return {
    userId,
    kind: thread.kind === 'class' ? 'class_message_received' : 'message_received',
    category: 'messages',
    topic: 'threads',
    section: thread.section,
    refId: thread.id,
    subject: formatPreview(thread, message),
  };
}

export class ChatNotifier {
  constructor(private readonly services: MembershipServices & NotificationServices) {}

  /**
   * Replaces the thread's notifications, so that they describe its last message, and schedules its
   * emails. Nothing changes for a user who has blocked the sender.
   */
  async notifyMessage(
    transaction: Transaction,
    thread: ThreadRow,
    message: MessageRow,
  ): Promise<void> {
    const { notificationService } = this.services;
    const blockerIds = thread.isInInbox ? [] : await listBlockerIds(transaction, message.senderId);
    const recipientIds = isSentToInbox(thread, message)
      ? await this.listInboxReaderIds(transaction, thread)
      : thread.memberIds.filter(id => id !== message.senderId && !blockerIds.includes(id));

    await notificationService.deleteRecordNotifications(transaction, {
      refIds: [thread.id],
      topic: 'threads',
      retainedUserIds: blockerIds,
    });
    await notificationService.createNotifications(
      transaction,
      recipientIds.map(userId => composeMessageNotification(userId, thread, message)),
    );
    await markEmailsPending(transaction, message, {
      userIds: recipientIds,
      isSummarized: thread.kind === 'class' || isSentToInbox(thread, message),
    });
    await this.publishToUsers(transaction, [message.senderId]);
    if (thread.isInInbox) {
      await this.publishToAudience(transaction, `staff:${thread.section}`);
    }
    if (thread.lastMessageAt === null) {
      await this.publishEnquiryCounts(transaction, [thread]);
    }
  }

  async notifyReport(
    transaction: Transaction,
    thread: ThreadRow,
    message: MessageRow,
  ): Promise<void> {
    const { section } = thread;
    const { membershipService, notificationService } = this.services;
    const managerIds = await membershipService.listSectionUserIds(transaction, section, [
      'manager',
    ]);
    await notificationService.createNotifications(
      transaction,
      managerIds
        .filter(userId => userId !== message.senderId)
        .map(userId => ({
          userId,
          kind: 'message_reported',
          category: 'messages',
          topic: 'threads',
          section,
          refId: message.id,
          subject: `Sent by ${getSenderName(thread, message)}`,
        })),
    );
    await this.publishToAudience(transaction, `managers:${section}`);
  }

  /**
   * Call it after messages were removed or moved. Each reader who has an unread message is left with a
   * notification that quotes the newest, and nobody else has one. `skippedUserIds` keep what they have.
   */
  async refreshNotifications(
    transaction: Transaction,
    thread: ThreadRow,
    skippedUserIds: string[] = [],
  ): Promise<void> {
    const staffIds = await this.listInboxReaderIds(transaction, thread);
    const readerIds = [...thread.memberIds, ...staffIds].filter(id => !skippedUserIds.includes(id));
    const messages = await listLastUnreadMessages(transaction, thread.id, readerIds);
    await this.services.notificationService.replaceThreadNotifications(
      transaction,
      thread.id,
      messages.map(message => composeMessageNotification(message.readerId, thread, message)),
      skippedUserIds,
    );
  }

  /** Updates the blocker's notifications and phones. No other user receives a push message. */
  async notifyBlockChange(
    transaction: Transaction,
    threads: ThreadRow[],
    blockerId: string,
  ): Promise<void> {
    for (const thread of threads) {
      const otherUserIds = thread.memberIds.filter(userId => userId !== blockerId);
      await this.refreshNotifications(transaction, thread, otherUserIds);
    }
    await this.publishToUsers(transaction, [blockerId]);
  }

  markNotificationsRead(
    transaction: Transaction,
    thread: ThreadRow,
    userIds: string[],
  ): Promise<void> {
    const { notificationService } = this.services;
    return notificationService.markRecordNotificationsRead(transaction, {
      refId: thread.id,
      userIds,
    });
  }

  /** `refIds` are the ids of threads or of reported messages. */
  deleteNotifications(transaction: Transaction, refIds: string[]): Promise<void> {
    const { notificationService } = this.services;
    return notificationService.deleteRecordNotifications(transaction, { refIds, topic: 'threads' });
  }

  async listInboxReaderIds(transaction: Transaction, thread: ThreadRow): Promise<string[]> {
    const staffIds = thread.isInInbox
      ? await this.services.membershipService.listStaffIds(transaction, thread.section)
      : [];
    return staffIds.filter(userId => userId !== thread.ownerId);
  }

  /** Publishes to the participants and to the sections' staff, who see the inboxes and the reports. */
  async publishThreadChanges(transaction: Transaction, threads: ThreadRow[]): Promise<void> {
    const memberIds = threads.flatMap(thread => thread.memberIds);
    await this.publishToUsers(transaction, memberIds);
    for (const section of new Set(threads.map(thread => thread.section))) {
      await this.publishToAudience(transaction, `staff:${section}`);
    }
  }

  /** An expert's listings show the number of their threads that have a message. */
  publishEnquiryCounts(transaction: Transaction, threads: ThreadRow[]): Promise<void> {
    const userIds = threads
      .filter(thread => thread.kind === 'expert')
      .flatMap(thread => thread.recipientId ?? []);
    return this.services.pushService.publishChange(transaction, { userIds, topic: 'listings' });
  }

  publishToUsers(transaction: Transaction, userIds: string[]): Promise<void> {
    return this.services.pushService.publishChange(transaction, { userIds, topic: 'threads' });
  }

  publishToAudience(transaction: Transaction, audience: PushAudience): Promise<void> {
    return this.services.pushService.broadcastChange(transaction, { audience, topic: 'threads' });
  }
}
