import { groupBy, splitIntoBatches } from '../../common/collections.js';
import { addMilliseconds, getLocalInstant, getToday } from '../../common/dates.js';
import type { Section } from '../../common/schemas.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import { UNREAD_EMAIL_LIMITS } from './chats.limits.js';
import { composeSummaryEmail, composeThreadEmail } from './unreadEmailMessages.js';
import {
  clearPendingStates,
  listPendingThreads,
  listPendingUserIds,
  lockPendingStates,
  markEmailed,
  type PendingFilter,
  type PendingThread,
} from './unreadEmails.repository.js';

// A message to any of a batch's users waits for its transaction.
const USERS_PER_TRANSACTION = 200;

function isEmailDue(thread: PendingThread, now: Date): boolean {
  const { delayMs, intervalMs } = UNREAD_EMAIL_LIMITS;
  const { quotedMessages, hasEarlierUnread, emailedAt } = thread;
  const hasOverdueMessage = quotedMessages.some(
    ({ sentAt }) => addMilliseconds(new Date(sentAt), delayMs) <= now,
  );
  const isThrottled =
    hasEarlierUnread && emailedAt !== null && now < addMilliseconds(emailedAt, intervalMs);
  return hasOverdueMessage && !isThrottled;
}

/** Emails unread messages. It reads only the threads that a new message has marked as pending. */
export class UnreadEmailService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: MembershipServices & NotificationServices,
  ) {}

  /** Sends one email for each private thread that is due. The others stay pending. */
  async sendThreadEmails(): Promise<void> {
    const { clock, config } = this.dependencies;
    const now = clock.now();
    const cutoff = addMilliseconds(now, -UNREAD_EMAIL_LIMITS.delayMs);

    await this.processBatches({ isSummarized: false, cutoff }, async (transaction, threads) => {
      const dueThreads = threads.filter(thread => isEmailDue(thread, now));
      const emailedUserIds = await this.services.notificationService.enqueueDraftEmails(
        transaction,
        dueThreads.map(thread => ({
          userId: thread.userId,
          category: 'messages',
          email: composeThreadEmail(thread, config.TIME_ZONE),
        })),
      );
      // An email that a user's preferences suppressed must not throttle the next one.
      const emailedThreads = dueThreads.filter(thread => emailedUserIds.includes(thread.userId));
      const suppressedThreads = dueThreads.filter(thread => !emailedThreads.includes(thread));
      await markEmailed(transaction, emailedThreads, now);
      await clearPendingStates(transaction, suppressedThreads);
    });
  }

  /** The cutoff is the same for every run of a day, so a user gets at most one summary on it. */
  async sendDailySummaries(): Promise<void> {
    const { clock, config } = this.dependencies;
    const { summaryTime, delayMs } = UNREAD_EMAIL_LIMITS;
    const now = clock.now();
    const dueAt = getLocalInstant(getToday(this.dependencies), summaryTime, config.TIME_ZONE);
    if (now < dueAt) {
      return;
    }
    const cutoff = addMilliseconds(dueAt, -delayMs);

    await this.processBatches({ isSummarized: true, cutoff }, async (transaction, threads) => {
      await this.services.notificationService.enqueueDraftEmails(
        transaction,
        [...groupBy(threads, thread => thread.userId)].map(([userId, userThreads]) => ({
          userId,
          category: 'messages',
          email: composeSummaryEmail(userThreads),
        })),
      );
      await markEmailed(transaction, threads, now);
    });
  }

  /** Passes on the pending threads that their user can read and has a new message in. Clears the rest. */
  private async processBatches(
    filter: PendingFilter,
    processThreads: (transaction: Transaction, threads: PendingThread[]) => Promise<void>,
  ): Promise<void> {
    const { db } = this.dependencies;
    const pendingUserIds = await listPendingUserIds(db, filter);
    for (const userIds of splitIntoBatches(pendingUserIds, USERS_PER_TRANSACTION)) {
      await db.transaction().execute(async transaction => {
        const keys = await lockPendingStates(transaction, userIds, filter);
        const threads = await listPendingThreads(transaction, keys);
        const unreadThreads = new Set(await this.filterUnreadThreads(transaction, threads));
        const settledThreads = threads.filter(thread => !unreadThreads.has(thread));
        await clearPendingStates(transaction, settledThreads);
        await processThreads(transaction, [...unreadThreads]);
      });
    }
  }

  private async filterUnreadThreads(
    transaction: Transaction,
    threads: PendingThread[],
  ): Promise<PendingThread[]> {
    const { membershipService } = this.services;
    const staffIdsBySection = new Map<Section, string[]>();
    for (const section of new Set(threads.map(thread => thread.section))) {
      staffIdsBySection.set(section, await membershipService.listStaffIds(transaction, section));
    }
    return threads.filter(({ userId, section, isInInbox, isParticipant, newMessageCount }) => {
      const isInboxReader = isInInbox && staffIdsBySection.get(section)?.includes(userId);
      return newMessageCount > 0 && (isParticipant || isInboxReader);
    });
  }
}
