import type { Transaction } from '../../database/connection.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { NotificationDraft } from '../notifications/notifications.schemas.js';
import { MESSAGE_PREVIEW_LENGTH } from './chats.limits.js';
import type { MessageRow } from './messages.repository.js';
import { isSentToInbox } from './threads.access.js';
import type { ThreadRow } from './threads.repository.js';

function getSenderName(message: MessageRow): string {
  return message.senderName ?? 'Guest';
}

function formatPreview(message: MessageRow): string {
  // Slicing by code point cannot split a surrogate pair.
  const text = Array.from(message.text.replace(/\s+/g, ' '))
    .slice(0, MESSAGE_PREVIEW_LENGTH)
    .join('');
  return `${getSenderName(message)}: ${text || 'Photo'}`;
}

export class ChatNotifier {
  constructor(private readonly services: MembershipServices & NotificationServices) {}

  /** Replaces the thread's notifications, so that they always describe its last message. */
  async notifyMessage(
    transaction: Transaction,
    thread: ThreadRow,
    message: MessageRow,
  ): Promise<void> {
    const staffIds = thread.isInInbox
      ? await this.services.membershipService.listStaffIds(transaction, thread.section)
      : [];
    const recipientIds = isSentToInbox(thread, message) ? staffIds : thread.memberIds;

    await this.deleteNotifications(transaction, [thread.id]);
    await this.notifyUsers(
      transaction,
      recipientIds.filter(userId => userId !== message.senderId),
      {
        kind: thread.kind === 'class' ? 'class_message_received' : 'message_received',
        section: thread.section,
        refId: thread.id,
        subject: formatPreview(message),
      },
    );
    await this.publishToUsers(transaction, [message.senderId, ...staffIds]);
  }

  async notifyReport(
    transaction: Transaction,
    { section }: ThreadRow,
    message: MessageRow,
  ): Promise<void> {
    const { membershipService } = this.services;
    const managerIds = await membershipService.listSectionUserIds(transaction, section, [
      'manager',
    ]);
    await this.notifyUsers(
      transaction,
      managerIds.filter(userId => userId !== message.senderId),
      {
        kind: 'message_reported',
        section,
        refId: message.id,
        subject: `Sent by ${getSenderName(message)}`,
      },
    );
  }

  /** `refIds` are the ids of threads or of reported messages. */
  deleteNotifications(transaction: Transaction, refIds: string[]): Promise<void> {
    const { notificationService } = this.services;
    return notificationService.deleteRecordNotifications(transaction, { refIds, topic: 'threads' });
  }

  /** Publishes to the participants and to the sections' staff, who see the inboxes and the reports. */
  async publishThreadChanges(transaction: Transaction, threads: ThreadRow[]): Promise<void> {
    const userIds = threads.flatMap(thread => thread.memberIds);
    for (const section of new Set(threads.map(thread => thread.section))) {
      userIds.push(...(await this.services.membershipService.listStaffIds(transaction, section)));
    }
    await this.publishToUsers(transaction, userIds);
  }

  publishToUsers(transaction: Transaction, userIds: string[]): Promise<void> {
    return this.services.pushService.publishChange(transaction, { userIds, topic: 'threads' });
  }

  private notifyUsers(
    transaction: Transaction,
    userIds: string[],
    content: Pick<NotificationDraft, 'kind' | 'section' | 'refId' | 'subject'>,
  ): Promise<void> {
    return this.services.notificationService.createNotifications(
      transaction,
      [...new Set(userIds)].map(userId => ({
        ...content,
        userId,
        category: 'messages',
        topic: 'threads',
      })),
    );
  }
}
