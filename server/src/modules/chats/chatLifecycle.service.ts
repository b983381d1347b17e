import type { Section } from '../../common/schemas.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { FileServices } from '../files/files.module.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { ClassSuccession } from '../memberships/promotions/promotionRules.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import { deleteBlocks } from './blocks.repository.js';
import type { ChatNotifier } from './chatNotifier.js';
import {
  insertMissingClassThreads,
  listClassThreads,
  updateThreadClasses,
} from './classThreads.repository.js';
import {
  copyReadMarks,
  insertMergedThread,
  mergeMessages,
  updateMessageSender,
} from './guestMerge.repository.js';
import { listReportedMessageIds } from './messageReports.repository.js';
import { deleteMessages, listThreadIdsBySender } from './messages.repository.js';
import { deleteReadMarks } from './readMarks.repository.js';
import { isThreadOpen } from './threads.access.js';
import {
  deleteThreadRows,
  findThreadByKey,
  listInboxThreadIds,
  listListingThreadIds,
  listOrphanedThreadIds,
  listOwnedThreadIds,
  listParticipantThreadIds,
  listReceivedThreadIds,
  listThreadsById,
  lockThreads,
  refreshLastMessageTimes,
  updateThread,
  updateThreadTitles,
  type ThreadRow,
} from './threads.repository.js';
import { toThreadKey } from './threadTargets.js';
import { deleteEmailStates } from './unreadEmails.repository.js';

function findSupportThread(
  transaction: Transaction,
  ownerId: string,
): Promise<ThreadRow | undefined> {
  return findThreadByKey(transaction, toThreadKey(ownerId, { kind: 'support' }));
}

/** The steps that follow the end of a membership, a user, a guest or a class, or a listing's change. */
export class ChatLifecycleService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: FileServices & MembershipServices & NotificationServices,
    private readonly notifier: ChatNotifier,
  ) {}

  /**
   * Access is derived from active memberships, so no thread is updated. This deletes the quotes in
   * notifications, and publishes the closing of the user's private threads.
   */
  async applyRevocation(
    transaction: Transaction,
    { userId, section }: { userId: string; section: Section },
  ): Promise<void> {
    await this.services.notificationService.deleteScopeNotifications(
      transaction,
      { userId, section, category: 'messages' },
      await this.listReadableRefIds(transaction, userId, section),
    );

    const privateThreads = await listThreadsById(transaction, [
      ...(await listOwnedThreadIds(transaction, userId)),
      ...(await listReceivedThreadIds(transaction, userId)),
    ]);
    await this.notifier.publishThreadChanges(
      transaction,
      privateThreads.filter(thread => thread.section === section && !isThreadOpen(thread)),
    );
  }

  /** Erases the threads that the user owns, and the user's messages in all other threads. */
  async deleteUserData(transaction: Transaction, userId: string): Promise<void> {
    const ownedIds = await listOwnedThreadIds(transaction, userId);
    // The listings step changes received threads, and a second ordered lock could deadlock.
    const receivedIds = await listReceivedThreadIds(transaction, userId);
    const writtenIds = await listThreadIdsBySender(transaction, userId);
    const threadIds = [...new Set([...ownedIds, ...receivedIds, ...writtenIds])];
    await lockThreads(transaction, threadIds);
    const threads = await listThreadsById(transaction, threadIds);
    await this.notifier.publishThreadChanges(transaction, threads);
    await this.notifier.publishEnquiryCounts(transaction, threads);

    await this.deleteThreads(transaction, ownedIds);
    await this.eraseMessages(transaction, threadIds, { senderId: userId });
    await refreshLastMessageTimes(transaction, threadIds);
    await deleteReadMarks(transaction, userId);
    await deleteEmailStates(transaction, userId);
    await deleteBlocks(transaction, { blockerId: userId });
    await deleteBlocks(transaction, { blockedId: userId });
    for (const thread of await listThreadsById(transaction, writtenIds)) {
      await this.notifier.refreshNotifications(transaction, thread);
    }
  }

  /** Gives a guest's support thread to the user who signed in, or merges it into that user's own. */
  async transferUserData(transaction: Transaction, guestId: string, userId: string): Promise<void> {
    await lockThreads(transaction, [
      ...(await listOwnedThreadIds(transaction, guestId)),
      ...(await listOwnedThreadIds(transaction, userId)),
    ]);
    const guestThread = await findSupportThread(transaction, guestId);
    if (!guestThread) {
      return;
    }

    await updateMessageSender(transaction, guestId, userId);
    await copyReadMarks(transaction, guestId, userId);
    await deleteReadMarks(transaction, guestId);
    const userThread = await findSupportThread(transaction, userId);
    if (userThread) {
      await this.mergeThreads(transaction, guestThread, userThread);
    } else {
      await updateThread(transaction, guestThread.id, { ownerId: userId });
    }
    const thread = userThread ?? { ...guestThread, ownerId: userId, memberIds: [userId] };
    await this.notifier.refreshNotifications(transaction, thread);
    await this.notifier.publishThreadChanges(transaction, [thread]);
  }

  /** `title` is null when the listings are deleted. */
  async renameListingThreads(
    transaction: Transaction,
    listingIds: string[],
    title: string | null,
  ): Promise<void> {
    const threadIds = await listListingThreadIds(transaction, listingIds);
    await lockThreads(transaction, threadIds);
    await updateThreadTitles(transaction, threadIds, title);
    await this.notifier.publishThreadChanges(
      transaction,
      await listThreadsById(transaction, threadIds),
    );
  }

  /** Gives each class's thread to its successor. One without a successor is left to be deleted. */
  async applyPromotion(transaction: Transaction, successions: ClassSuccession[]): Promise<void> {
    const classIds = successions.map(({ classId }) => classId);
    const threads = await listClassThreads(transaction, classIds);
    const movedThreads = threads.map(thread => ({
      id: thread.id,
      classId: successions.find(({ classId }) => classId === thread.classId)?.successorId ?? null,
    }));
    const orphanedIds = movedThreads.filter(({ classId }) => !classId).map(({ id }) => id);

    await lockThreads(
      transaction,
      threads.map(({ id }) => id),
    );
    await updateThreadClasses(transaction, movedThreads);
    await insertMissingClassThreads(transaction, classIds);
    await this.notifier.deleteNotifications(transaction, orphanedIds);
  }

  deleteOrphanedThreads(): Promise<void> {
    return this.dependencies.db.transaction().execute(async transaction => {
      const threadIds = await listOrphanedThreadIds(transaction);
      await lockThreads(transaction, threadIds);
      await this.deleteThreads(transaction, threadIds);
    });
  }

  /** Lists the ids of the user's threads, and of the inbox threads and reports that they can read. */
  private async listReadableRefIds(
    transaction: Transaction,
    userId: string,
    section: Section,
  ): Promise<string[]> {
    const { membershipService } = this.services;
    const staffIds = await membershipService.listStaffIds(transaction, section);
    const managerIds = await membershipService.listSectionUserIds(transaction, section, [
      'manager',
    ]);
    return [
      ...(await listParticipantThreadIds(transaction, userId)),
      ...(staffIds.includes(userId) ? await listInboxThreadIds(transaction, section) : []),
      ...(managerIds.includes(userId) ? await listReportedMessageIds(transaction, section) : []),
    ];
  }

  private async mergeThreads(
    transaction: Transaction,
    source: ThreadRow,
    destination: ThreadRow,
  ): Promise<void> {
    await mergeMessages(transaction, source.id, destination.id);
    await updateThread(transaction, destination.id, {
      lastSequenceNumber: destination.lastSequenceNumber + source.lastSequenceNumber,
      inboxUnreadCount: destination.inboxUnreadCount + source.inboxUnreadCount,
    });
    await refreshLastMessageTimes(transaction, [destination.id]);
    await this.deleteThreads(transaction, [source.id]);
    await insertMergedThread(transaction, { id: source.id, threadId: destination.id });
  }

  private async deleteThreads(transaction: Transaction, threadIds: string[]): Promise<void> {
    await this.eraseMessages(transaction, threadIds);
    await deleteThreadRows(transaction, threadIds);
    await this.notifier.deleteNotifications(transaction, threadIds);
  }

  /** Deletes messages with their photos, and the notifications about their reports. */
  private async eraseMessages(
    transaction: Transaction,
    threadIds: string[],
    filter: { senderId?: string } = {},
  ): Promise<void> {
    const messages = await deleteMessages(transaction, threadIds, filter);
    const photoIds = messages.flatMap(message => message.photoId ?? []);
    const reportedIds = messages.filter(message => message.reportedAt).map(message => message.id);
    await this.services.fileService.deleteFiles(transaction, photoIds);
    await this.notifier.deleteNotifications(transaction, reportedIds);
  }
}
