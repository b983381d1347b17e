import type { AuthenticatedUser } from '../../common/access.js';
import type { Creation } from '../../common/creation.js';
import { ConflictError, NotFoundError } from '../../common/errors.js';
import { createPage, decodeCursor } from '../../common/pagination.js';
import { RateLimiter } from '../../common/rateLimiter.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { FileServices } from '../files/files.module.js';
import type { FileVariant } from '../files/files.schemas.js';
import type { FileDownload } from '../files/files.service.js';
import type { UserServices } from '../users/users.module.js';
import { listBlockerIds } from './blocks.repository.js';
import type { ChatNotifier } from './chatNotifier.js';
import { GUEST_MESSAGES_PER_IP, MESSAGES_PER_USER } from './chats.limits.js';
import { toMessage } from './chats.mapper.js';
import {
  findMessage,
  insertMessage,
  listMessagePage,
  type MessageRow,
} from './messages.repository.js';
import {
  messageCursorSchema,
  type ListMessagesQuery,
  type Message,
  type MessageDraft,
  type MessagePage,
} from './messages.schemas.js';
import { findFirstInboxUnreadNumber, findFirstUnreadNumber } from './readMarks.repository.js';
import {
  canRemoveMessage,
  canReviewMessage,
  getContactId,
  getVisibleThread,
  isInboxReader,
  isSentToInbox,
  isThreadOpen,
  isThreadVisible,
  lockVisibleThread,
} from './threads.access.js';
import { findThread, updateThread, type ThreadRow } from './threads.repository.js';

async function assertCanSend(
  transaction: Transaction,
  senderId: string,
  thread: ThreadRow,
): Promise<void> {
  if (!isThreadOpen(thread)) {
    throw new ConflictError('thread_closed', `Thread ${thread.id} has canSend false`);
  }
  const contactId = getContactId(thread, senderId);
  if (contactId && (await listBlockerIds(transaction, contactId)).includes(senderId)) {
    throw new ConflictError('contact_blocked', `User ${senderId} has blocked user ${contactId}`);
  }
}

export class MessageService {
  // These limits are not route middleware, because a replay is not counted.
  private readonly userLimiter: RateLimiter;
  private readonly guestLimiter: RateLimiter;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: FileServices & UserServices,
    private readonly notifier: ChatNotifier,
  ) {
    this.userLimiter = new RateLimiter(dependencies.pool, MESSAGES_PER_USER);
    this.guestLimiter = new RateLimiter(dependencies.pool, GUEST_MESSAGES_PER_IP);
  }

  async listMessages(
    user: AuthenticatedUser,
    threadId: string,
    query: ListMessagesQuery,
  ): Promise<MessagePage> {
    const { db } = this.dependencies;
    const cursor = decodeCursor(query.cursor, messageCursorSchema);
    const thread = await getVisibleThread(db, user, threadId);
    const rows = await listMessagePage(
      db,
      { threadId: thread.id, readerId: user.id },
      { before: cursor?.sequenceNumber ?? query.before, limit: query.limit + 1 },
    );
    // This read is the later one, so that it covers every message of the page.
    const firstUnreadSequenceNumber = isInboxReader(user, thread)
      ? await findFirstInboxUnreadNumber(db, thread.id)
      : await findFirstUnreadNumber(db, { threadId: thread.id, userId: user.id });
    const page = createPage(rows, query.limit, ({ sequenceNumber }) => ({ sequenceNumber }));
    const items = page.items.map(row =>
      toMessage(row, user.id, canRemoveMessage(user, thread, row)),
    );
    return { ...page, items, firstUnreadSequenceNumber };
  }

  async findOwnMessage(user: AuthenticatedUser, clientId: string): Promise<Message | undefined> {
    const row = await findMessage(this.dependencies.db, { senderId: user.id, clientId });
    return row && toMessage(row, user.id);
  }

  async sendMessage(
    user: AuthenticatedUser,
    threadId: string,
    draft: MessageDraft,
    ipAddress: string,
  ): Promise<Creation<Message>> {
    await this.userLimiter.countRequest(user.id);
    if (user.isGuest) {
      await this.guestLimiter.countRequest(ipAddress);
    }

    return this.dependencies.db.transaction().execute(async transaction => {
      // A concurrent replay waits for this lock, and then finds the original.
      await this.services.userService.lockUser(transaction, user.id);
      const key = { senderId: user.id, clientId: draft.clientId };
      const original = await findMessage(transaction, key);
      const row = original ?? (await this.appendMessage(transaction, user, threadId, draft));
      return { record: toMessage(row, user.id), isReplay: original !== undefined };
    });
  }

  async openPhoto(
    user: AuthenticatedUser,
    threadId: string,
    photoId: string,
    variant: FileVariant,
  ): Promise<FileDownload> {
    const { db } = this.dependencies;
    const [thread, message] = await Promise.all([
      findThread(db, threadId),
      findMessage(db, { photoId }),
    ]);
    const isVisible =
      thread &&
      message?.threadId === thread.id &&
      (isThreadVisible(user, thread) || canReviewMessage(user, thread, message));
    if (!isVisible) {
      throw new NotFoundError('Photo', photoId);
    }
    return this.services.fileService.openFile(photoId, variant);
  }

  private async appendMessage(
    transaction: Transaction,
    user: AuthenticatedUser,
    threadId: string,
    draft: MessageDraft,
  ): Promise<MessageRow> {
    const thread = await lockVisibleThread(transaction, user, threadId);
    await assertCanSend(transaction, user.id, thread);
    await this.services.fileService.attachFiles(transaction, {
      userId: user.id,
      fileIds: draft.photoId ? [draft.photoId] : [],
      kind: 'photo',
    });

    const message = await insertMessage(transaction, {
      ...draft,
      threadId: thread.id,
      sequenceNumber: thread.lastSequenceNumber + 1,
      senderId: user.id,
      sentAt: this.dependencies.clock.now(),
    });
    await updateThread(transaction, thread.id, {
      lastSequenceNumber: message.sequenceNumber,
      lastMessageAt: message.sentAt,
      inboxUnreadCount: thread.inboxUnreadCount + (isSentToInbox(thread, message) ? 1 : 0),
    });
    await this.notifier.notifyMessage(transaction, thread, message);
    return message;
  }
}
