import { assertManager, type AuthenticatedUser } from '../../common/access.js';
import { ForbiddenError, NotFoundError } from '../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../common/pagination.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { FileService } from '../files/files.service.js';
import type { ChatNotifier } from './chatNotifier.js';
import { toReportedMessage } from './chats.mapper.js';
import { insertReport, listReportedMessagePage } from './messageReports.repository.js';
import { findMessage, updateMessage, type MessageRow } from './messages.repository.js';
import {
  reportCursorSchema,
  type ReportedMessage,
  type ReportedMessagesQuery,
} from './messages.schemas.js';
import { countInboxMessagesAfter } from './readMarks.repository.js';
import {
  canRemoveMessage,
  canReviewMessage,
  isSentToInbox,
  isThreadVisible,
} from './threads.access.js';
import { findThread, lockThreads, updateThread, type ThreadRow } from './threads.repository.js';

type Decision = 'remove' | 'dismiss';
type LockedMessage = { thread: ThreadRow; message: MessageRow };

/** Locks the message's thread, and then reads the message again to see a concurrent change. */
async function lockMessage(transaction: Transaction, id: string): Promise<LockedMessage> {
  const threadId = (await findMessage(transaction, { id }))?.threadId;
  if (threadId) {
    await lockThreads(transaction, [threadId]);
    const thread = await findThread(transaction, threadId);
    const message = await findMessage(transaction, { id, threadId });
    if (thread && message) {
      return { thread, message };
    }
  }
  throw new NotFoundError('Message', id);
}

function assertDecisionAllowed(
  user: AuthenticatedUser,
  { thread, message }: LockedMessage,
  decision: Decision,
): void {
  const canDecide = decision === 'remove' ? canRemoveMessage : canReviewMessage;
  if (canDecide(user, thread, message)) {
    return;
  }
  if (isThreadVisible(user, thread)) {
    throw new ForbiddenError(`User ${user.id} cannot apply "${decision}" to message ${message.id}`);
  }
  throw new NotFoundError('Message', message.id);
}

function assertNotSender(user: AuthenticatedUser, message: MessageRow): void {
  if (message.senderId === user.id) {
    throw new ForbiddenError(`User ${user.id} is the sender of message ${message.id}`);
  }
}

/** The unread messages of an inbox are the owner's last `inboxUnreadCount`. */
async function isUnreadInInbox(
  transaction: Transaction,
  { thread, message }: LockedMessage,
): Promise<boolean> {
  const laterCount = await countInboxMessagesAfter(transaction, thread.id, message.sequenceNumber);
  return isSentToInbox(thread, message) && laterCount < thread.inboxUnreadCount;
}

export class MessageReportService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly fileService: FileService,
    private readonly notifier: ChatNotifier,
  ) {}

  async listReportedMessages(
    user: AuthenticatedUser,
    { section, cursor, limit }: ReportedMessagesQuery,
  ): Promise<Page<ReportedMessage>> {
    assertManager(user, section);
    const reportCursor = decodeCursor(cursor, reportCursorSchema);
    const rows = await listReportedMessagePage(
      this.dependencies.db,
      section,
      reportCursor,
      limit + 1,
    );
    const messages = rows.map(row => toReportedMessage(row, user.id));
    return createPage(messages, limit, ({ reportedAt, id }) => ({ reportedAt, id }));
  }

  /** After a dismissal, only another user's report opens the review again. */
  async reportMessage(user: AuthenticatedUser, messageId: string): Promise<void> {
    const { db, clock } = this.dependencies;
    await db.transaction().execute(async transaction => {
      const { thread, message } = await lockMessage(transaction, messageId);
      if (!isThreadVisible(user, thread)) {
        throw new NotFoundError('Message', messageId);
      }
      assertNotSender(user, message);

      const isNewReport = await insertReport(transaction, { messageId, reporterId: user.id });
      if (isNewReport && !message.isRemoved && message.reportedAt === null) {
        await updateMessage(transaction, messageId, { reportedAt: clock.now(), moderatedBy: null });
        await this.notifier.notifyReport(transaction, thread, message);
      }
    });
  }

  /** A manager who repeats a decision gets the same response. */
  async moderateMessage(
    user: AuthenticatedUser,
    messageId: string,
    decision: Decision,
  ): Promise<void> {
    await this.dependencies.db.transaction().execute(async transaction => {
      const { thread, message } = await lockMessage(transaction, messageId);
      const previousDecision = message.isRemoved ? 'remove' : 'dismiss';
      if (message.moderatedBy === user.id && decision === previousDecision) {
        return;
      }
      assertDecisionAllowed(user, { thread, message }, decision);

      if (decision === 'remove') {
        await this.eraseContent(transaction, { thread, message });
      } else {
        assertNotSender(user, message);
      }
      await updateMessage(transaction, messageId, { reportedAt: null, moderatedBy: user.id });
      await this.notifier.deleteNotifications(transaction, [messageId]);
      await this.notifier.publishThreadChanges(transaction, [thread]);
    });
  }

  private async eraseContent(
    transaction: Transaction,
    { thread, message }: LockedMessage,
  ): Promise<void> {
    await updateMessage(transaction, message.id, { text: '', photoId: null, isRemoved: true });
    await this.fileService.deleteFiles(transaction, message.photoId ? [message.photoId] : []);
    if (await isUnreadInInbox(transaction, { thread, message })) {
      await updateThread(transaction, thread.id, { inboxUnreadCount: thread.inboxUnreadCount - 1 });
    }
    await this.notifier.refreshNotifications(transaction, thread);
  }
}
