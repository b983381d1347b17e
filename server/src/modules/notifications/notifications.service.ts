import { randomUUID } from 'node:crypto';
import type { Email } from '../../adapters/mailer.js';
import { addMilliseconds, DAY_MS } from '../../common/dates.js';
import { NotFoundError } from '../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../common/pagination.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { EmailService } from './emails.service.js';
import {
  NOTIFICATION_DELETION_BATCH_SIZE,
  NOTIFICATION_RETENTION_DAYS,
} from './notifications.limits.js';
import { toNotification } from './notifications.mapper.js';
import {
  countUnreadByCategory,
  deleteByRefIds,
  deleteByScope,
  deleteCreatedBefore,
  deleteFormerClassRows,
  deleteInaccessibleRows,
  deleteUserRows,
  findNotification,
  insertNotifications,
  listNotificationPage,
  markNotificationsRead,
  markReadByRefId,
  updateSubjectByRefId,
  upsertMessageNotifications,
  type NotificationFilter,
  type NotificationScope,
} from './notifications.repository.js';
import {
  notificationCursorSchema,
  type CategoryUnreadCount,
  type ListNotificationsQuery,
  type MarkReadBody,
  type Notification,
  type NotificationDraft,
  type PushTopic,
} from './notifications.schemas.js';
import { listEmailRecipients } from './preferences.repository.js';
import type { PushService } from './push.service.js';

export class NotificationService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly pushService: PushService,
    private readonly emailService: EmailService,
  ) {}

  /** Stores `drafts`, publishes their topics and queues their emails, all on commit. */
  async createNotifications(transaction: Transaction, drafts: NotificationDraft[]): Promise<void> {
    if (drafts.length === 0) {
      return;
    }
    const rows = drafts.map(draft => ({ ...draft, id: randomUUID() }));
    await insertNotifications(transaction, rows, this.dependencies.clock.now());
    await this.pushService.publishEvents(
      transaction,
      rows.map(({ id, userId, topic }) => ({ userId, topic, notificationId: id })),
    );
    await this.enqueueDraftEmails(transaction, drafts);
  }

  /** Sets the subject of every notification about the record `refId`, without a new alert. */
  async renameRecordNotifications(
    transaction: Transaction,
    { refId, topic, subject }: Pick<NotificationDraft, 'refId' | 'topic' | 'subject'>,
  ): Promise<void> {
    const userIds = await updateSubjectByRefId(transaction, refId, subject);
    await this.publishRecordChange(transaction, userIds, topic);
  }

  /** Deletes every notification about the records `refIds`, except those of `retainedUserIds`. */
  async deleteRecordNotifications(
    transaction: Transaction,
    {
      refIds,
      topic,
      retainedUserIds,
    }: { refIds: string[]; topic: PushTopic; retainedUserIds?: string[] },
  ): Promise<void> {
    const userIds = await deleteByRefIds(transaction, refIds, retainedUserIds);
    await this.publishRecordChange(transaction, userIds, topic);
  }

  /** Replaces the notifications about `threadId`, except those of `retainedUserIds`, without an alert. */
  async replaceThreadNotifications(
    transaction: Transaction,
    threadId: string,
    drafts: NotificationDraft[],
    retainedUserIds: string[],
  ): Promise<void> {
    const userIds = drafts.map(draft => draft.userId);
    const otherUserIds = await deleteByRefIds(
      transaction,
      [threadId],
      [...userIds, ...retainedUserIds],
    );
    await upsertMessageNotifications(transaction, drafts, this.dependencies.clock.now());
    await this.publishRecordChange(transaction, [...userIds, ...otherUserIds], 'threads');
  }

  /** Deletes the notifications that quote the thread or an announcement of a class which their user has left. */
  async deleteFormerClassNotifications(
    transaction: Transaction,
    classIds: string[],
  ): Promise<void> {
    await this.publishRecordChange(
      transaction,
      await deleteFormerClassRows(transaction, classIds),
      'threads',
    );
  }

  /** Deletes the notifications in `scope`, except those about the records `retainedRefIds`. */
  deleteScopeNotifications(
    transaction: Transaction,
    scope: NotificationScope,
    retainedRefIds: string[],
  ): Promise<void> {
    return deleteByScope(transaction, scope, retainedRefIds);
  }

  async listNotifications(
    userId: string,
    query: ListNotificationsQuery,
  ): Promise<Page<Notification>> {
    const cursor = decodeCursor(query.cursor, notificationCursorSchema);
    const rows = await listNotificationPage(this.dependencies.db, userId, cursor, query.limit + 1);
    const page = createPage(rows, query.limit, ({ sequenceNumber }) => ({ sequenceNumber }));
    return { ...page, items: page.items.map(toNotification) };
  }

  /** Counts by section and category, and omits counts of zero. */
  countUnread(userId: string): Promise<CategoryUnreadCount[]> {
    return countUnreadByCategory(this.dependencies.db, userId);
  }

  async markRead(userId: string, id: string): Promise<void> {
    if (!(await findNotification(this.dependencies.db, { userId, id }))) {
      throw new NotFoundError('Notification', id);
    }
    await this.markMatchingRead({ userId, id });
  }

  async markAllRead(userId: string, body: MarkReadBody): Promise<void> {
    await this.markMatchingRead({ ...body, userId });
  }

  /** For another module's action that has its own rate limit, such as reading a thread. */
  async markRecordNotificationsRead(
    transaction: Transaction,
    { refId, userIds }: { refId: string; userIds: string[] },
  ): Promise<void> {
    await this.pushService.publishChange(transaction, {
      userIds: await markReadByRefId(transaction, refId, userIds),
      topic: 'notifications',
    });
  }

  /** Each batch is its own transaction, so that no lock is held for long. */
  async deleteExpiredNotifications(): Promise<void> {
    const { db, clock } = this.dependencies;
    const cutoff = addMilliseconds(clock.now(), -NOTIFICATION_RETENTION_DAYS * DAY_MS);
    let deletedCount: number;
    do {
      deletedCount = await deleteCreatedBefore(db, cutoff, NOTIFICATION_DELETION_BATCH_SIZE);
    } while (deletedCount === NOTIFICATION_DELETION_BATCH_SIZE);
  }

  /** Deletes the notifications about the records that only the revoked membership gave access to. */
  applyRevocation(
    transaction: Transaction,
    membership: Omit<NotificationScope, 'category'>,
  ): Promise<void> {
    return deleteInaccessibleRows(transaction, membership);
  }

  async deleteUserData(transaction: Transaction, userId: string): Promise<void> {
    await deleteUserRows(transaction, userId);
    await this.emailService.deleteUserData(transaction, userId);
  }

  private async publishRecordChange(
    transaction: Transaction,
    userIds: string[],
    topic: PushTopic,
  ): Promise<void> {
    await this.pushService.publishChange(transaction, { userIds, topic });
    await this.pushService.publishChange(transaction, { userIds, topic: 'notifications' });
  }

  private markMatchingRead(filter: NotificationFilter): Promise<void> {
    return this.dependencies.db.transaction().execute(async transaction => {
      const markedCount = await markNotificationsRead(transaction, filter);
      if (markedCount > 0) {
        await this.pushService.publishChange(transaction, {
          userIds: [filter.userId],
          topic: 'notifications',
        });
      }
    });
  }

  /** Ignores the users' notification preferences. */
  async sendSecurityEmail(
    transaction: Transaction,
    userIds: string[],
    email: Omit<Email, 'to'>,
  ): Promise<void> {
    const recipients = await listEmailRecipients(transaction, userIds);
    const emails = recipients.map(recipient => ({ ...email, to: recipient.email }));
    await this.emailService.enqueueEmails(transaction, emails);
  }

  /**
   * Queues the emails that their users' preferences allow, and stores no notification. Returns the
   * ids of the users for whom it queued one.
   */
  async enqueueDraftEmails(
    transaction: Transaction,
    drafts: Pick<NotificationDraft, 'userId' | 'category' | 'email'>[],
  ): Promise<string[]> {
    const userIds = new Set(drafts.filter(draft => draft.email).map(draft => draft.userId));
    if (userIds.size === 0) {
      return [];
    }
    const recipients = await listEmailRecipients(transaction, [...userIds]);
    const recipientsById = new Map(recipients.map(recipient => [recipient.id, recipient]));

    const emails = drafts.flatMap(({ userId, category, email }) => {
      const recipient = recipientsById.get(userId);
      if (!email || !recipient || recipient.disabledCategories.includes(category)) {
        return [];
      }
      return [{ ...email, to: recipient.email, userId }];
    });
    await this.emailService.enqueueEmails(transaction, emails);
    return emails.map(email => email.userId);
  }
}
