import type { AuthenticatedUser } from '../../common/access.js';
import { NotFoundError } from '../../common/errors.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { ChatNotifier } from './chatNotifier.js';
import { findMessage } from './messages.repository.js';
import {
  countInboxMessagesAfter,
  getReadSequenceNumber,
  listLastUnreadMessages,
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
    private readonly notifier: ChatNotifier,
  ) {}

  /** Marks the messages up to `messageId`, or all of them. A read mark never moves backwards. */
  async markThreadRead(
    user: AuthenticatedUser,
    threadId: string,
    messageId?: string,
  ): Promise<void> {
    await this.dependencies.db.transaction().execute(async transaction => {
      const thread = await lockVisibleThread(transaction, user, threadId);
      const sequenceNumber = await getSequenceNumber(transaction, thread, messageId);
      const key = { threadId: thread.id, userId: user.id };
      await this.advanceReadMark(transaction, key, sequenceNumber);

      if (isInboxReader(user, thread)) {
        await this.updateInbox(transaction, thread, sequenceNumber);
        return;
      }
      const unreadMessages = await listLastUnreadMessages(transaction, thread.id, [user.id]);
      if (unreadMessages.length === 0) {
        await this.notifier.markNotificationsRead(transaction, thread, [user.id]);
      }
    });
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

  /** What one of the staff has read is read for all of them, under the bell too. */
  private async updateInbox(
    transaction: Transaction,
    thread: ThreadRow,
    readSequenceNumber: number,
  ): Promise<void> {
    const inboxUnreadCount = await countInboxMessagesAfter(
      transaction,
      thread.id,
      readSequenceNumber,
    );
    if (inboxUnreadCount < thread.inboxUnreadCount) {
      await updateThread(transaction, thread.id, { inboxUnreadCount });
      await this.notifier.publishThreadChanges(transaction, [thread]);
    }
    if (inboxUnreadCount === 0) {
      const staffIds = await this.notifier.listInboxReaderIds(transaction, thread);
      await this.notifier.markNotificationsRead(transaction, thread, staffIds);
    }
  }
}
