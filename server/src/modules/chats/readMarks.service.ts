import type { AuthenticatedUser } from '../../common/access.js';
import { NotFoundError } from '../../common/errors.js';
import type { RateLimiter } from '../../common/rateLimiter.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { NotificationService } from '../notifications/notifications.service.js';
import type { ChatNotifier } from './chatNotifier.js';
import { findMessage } from './messages.repository.js';
import {
  getReadSequenceNumber,
  listSenderIdsAfter,
  upsertReadMark,
} from './readMarks.repository.js';
import { isInboxReader, lockVisibleThread } from './threads.access.js';
import { updateThread, type ThreadRow } from './threads.repository.js';

async function getSequenceNumber(
  transaction: Transaction,
  thread: ThreadRow,
  messageId: string | undefined,
): Promise<number> {
  if (messageId === undefined) {
    return thread.lastSequenceNumber;
  }
  const message = await findMessage(transaction, { id: messageId, threadId: thread.id });
  if (!message) {
    throw new NotFoundError('Message', messageId);
  }
  return message.sequenceNumber;
}

export class ReadMarkService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly notificationService: NotificationService,
    private readonly notifier: ChatNotifier,
    private readonly actionLimiter: RateLimiter,
  ) {}

  /** Marks the messages up to `messageId`, or all of them. A read mark never moves backwards. */
  async markThreadRead(
    user: AuthenticatedUser,
    threadId: string,
    messageId?: string,
  ): Promise<void> {
    await this.actionLimiter.countRequest(user.id);
    const isFullyRead = await this.dependencies.db.transaction().execute(async transaction => {
      const thread = await lockVisibleThread(transaction, user, threadId);
      const sequenceNumber = await getSequenceNumber(transaction, thread, messageId);
      await this.advanceReadMark(transaction, { threadId, userId: user.id }, sequenceNumber);

      const laterSenderIds = await listSenderIdsAfter(transaction, threadId, sequenceNumber);
      if (isInboxReader(user, thread)) {
        const unreadCount = laterSenderIds.filter(senderId => senderId === thread.ownerId).length;
        await this.reduceInboxUnreadCount(transaction, thread, unreadCount);
      }
      return laterSenderIds.length === 0;
    });
    if (isFullyRead) {
      await this.notificationService.markRecordNotificationsRead(user.id, threadId);
    }
  }

  private async advanceReadMark(
    transaction: Transaction,
    key: { threadId: string; userId: string },
    sequenceNumber: number,
  ): Promise<void> {
    const previousNumber = await getReadSequenceNumber(transaction, key);
    if (sequenceNumber <= previousNumber) {
      return;
    }
    await upsertReadMark(transaction, key, sequenceNumber);
    // Only senders see read marks. Publishing to a whole class would cost n² refetches a message.
    const senderIds = await listSenderIdsAfter(transaction, key.threadId, previousNumber);
    await this.notifier.publishToUsers(transaction, [key.userId, ...senderIds]);
  }

  private async reduceInboxUnreadCount(
    transaction: Transaction,
    thread: ThreadRow,
    inboxUnreadCount: number,
  ): Promise<void> {
    if (inboxUnreadCount < thread.inboxUnreadCount) {
      await updateThread(transaction, thread.id, { inboxUnreadCount });
      await this.notifier.publishThreadChanges(transaction, [thread]);
    }
  }
}
