import { isManager, isStaff, type AuthenticatedUser } from '../../common/access.js';
import { NotFoundError } from '../../common/errors.js';
import type { Database, Transaction } from '../../database/connection.js';
import type { MessageRow } from './messages.repository.js';
import { findThread, lockThreads, type ThreadRow } from './threads.repository.js';

/** A staff member who owns the thread does not read it for the inbox. */
export function isInboxReader(user: AuthenticatedUser, thread: ThreadRow): boolean {
  return thread.isInInbox && thread.ownerId !== user.id && isStaff(user, thread.section);
}

export function isThreadVisible(user: AuthenticatedUser, thread: ThreadRow): boolean {
  return thread.memberIds.includes(user.id) || isInboxReader(user, thread);
}

/** False when the owner or the recipient has lost access, or is no longer the other's mentor. */
export function isThreadOpen(thread: ThreadRow): boolean {
  const { ownerId, recipientId, memberIds, isFormerMentor } = thread;
  return (
    !isFormerMentor &&
    [ownerId, recipientId].every(userId => userId === null || memberIds.includes(userId))
  );
}

/** Returns the other user of a mentor or an expert thread. */
export function getContactId(thread: ThreadRow, userId: string): string | undefined {
  const { ownerId, recipientId } = thread;
  if (ownerId === null || recipientId === null) {
    return undefined;
  }
  return ownerId === userId ? recipientId : ownerId;
}

export function isSentToInbox(thread: ThreadRow, message: MessageRow): boolean {
  return thread.isInInbox && message.senderId === thread.ownerId;
}

/** A manager sees a message of any thread in the section while its report is open. */
export function canReviewMessage(
  user: AuthenticatedUser,
  thread: ThreadRow,
  message: MessageRow,
): boolean {
  return message.reportedAt !== null && isManager(user, thread.section);
}

/** Outside the shared inbox, a manager can remove only a reported message. */
export function canRemoveMessage(
  user: AuthenticatedUser,
  thread: ThreadRow,
  message: MessageRow,
): boolean {
  const isInboxManager = isInboxReader(user, thread) && isManager(user, thread.section);
  return !message.isRemoved && (isInboxManager || canReviewMessage(user, thread, message));
}

export function assertThreadVisible(
  user: AuthenticatedUser,
  threadId: string,
  thread: ThreadRow | undefined,
): asserts thread is ThreadRow {
  if (!thread || !isThreadVisible(user, thread)) {
    throw new NotFoundError('Thread', threadId);
  }
}

export async function getVisibleThread(
  db: Database,
  user: AuthenticatedUser,
  threadId: string,
): Promise<ThreadRow> {
  const thread = await findThread(db, threadId);
  assertThreadVisible(user, threadId, thread);
  return thread;
}

/** Reads the thread after its lock is granted, so that its counters are current. */
export async function lockVisibleThread(
  transaction: Transaction,
  user: AuthenticatedUser,
  threadId: string,
): Promise<ThreadRow> {
  await lockThreads(transaction, [threadId]);
  const thread = await getVisibleThread(transaction, user, threadId);
  // The ids differ when `threadId` was merged into `thread`, which is not locked yet.
  return thread.id === threadId ? thread : lockVisibleThread(transaction, user, thread.id);
}
