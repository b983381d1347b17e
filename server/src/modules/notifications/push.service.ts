import type { AuthenticatedUser } from '../../common/access.js';
import { addMilliseconds, HOUR_MS } from '../../common/dates.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import { PUSH_LIMITS } from './notifications.limits.js';
import { toNotification } from './notifications.mapper.js';
import { listAlerts } from './notifications.repository.js';
import type { PushTopic } from './notifications.schemas.js';
import type { PollRegistry } from './pollRegistry.js';
import {
  deleteEventsBefore,
  getCurrentSnapshot,
  insertAudienceEvents,
  insertPushEvents,
  summarizeEventsSince,
  type EventSummary,
} from './push.repository.js';
import type {
  PollQuery,
  PollResult,
  PushEvent,
  PushMessage,
  PushRecipient,
} from './push.schemas.js';
import { listAudiences, type PushAudience } from './pushAudiences.js';

const EVENT_RETENTION_MS = HOUR_MS;

export class PushService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly pollRegistry: PollRegistry,
  ) {}

  /** On commit, the apps of `userIds` refetch Home and the queries whose key starts with `topic`. */
  publishChange(
    transaction: Transaction,
    { userIds, topic }: { userIds: string[]; topic: PushTopic },
  ): Promise<void> {
    const events = [...new Set(userIds)].map(userId => ({ userId, topic, notificationId: null }));
    return this.publishEvents(transaction, events);
  }

  /** As `publishChange`, for everyone in `audience`, with one row whatever their number. */
  broadcastChange(
    transaction: Transaction,
    { audience, topic }: { audience: PushAudience; topic: PushTopic },
  ): Promise<void> {
    return this.broadcastChanges(transaction, { audiences: [audience], topic });
  }

  /** As `broadcastChange`, for several audiences in one statement. */
  broadcastChanges(
    transaction: Transaction,
    { audiences, topic }: { audiences: PushAudience[]; topic: PushTopic },
  ): Promise<void> {
    const change = { audiences: [...new Set(audiences)], topic };
    return insertAudienceEvents(transaction, change, this.dependencies.clock.now());
  }

  async publishEvents(transaction: Transaction, events: PushEvent[]): Promise<void> {
    if (events.length > 0) {
      await insertPushEvents(transaction, events, this.dependencies.clock.now());
    }
  }

  /** Resolves when the user has events after `cursor`, after `waitSeconds`, or when `signal` aborts. */
  async waitForMessage(
    user: AuthenticatedUser,
    { cursor, waitSeconds }: PollQuery,
    signal: AbortSignal,
  ): Promise<PollResult> {
    if (cursor === undefined) {
      return { cursor: await getCurrentSnapshot(this.dependencies.db) };
    }

    const recipient = { userId: user.id, audiences: listAudiences(user) };
    // The poll is opened before the first read, so that a commit during that read wakes it.
    const poll = this.pollRegistry.openPoll(recipient, waitSeconds * 1000);
    signal.addEventListener('abort', () => poll.finish('closed'));
    try {
      const result = await this.readMessage(recipient, cursor);
      if (result.message || (await poll.outcome) === 'closed') {
        return result;
      }
      return await this.readMessage(recipient, result.cursor);
    } finally {
      poll.finish('closed');
    }
  }

  deleteExpiredEvents(): Promise<void> {
    const { db, clock } = this.dependencies;
    return deleteEventsBefore(db, addMilliseconds(clock.now(), -EVENT_RETENTION_MS));
  }

  private async readMessage(recipient: PushRecipient, cursor: string): Promise<PollResult> {
    const summary = await summarizeEventsSince(this.dependencies.db, recipient, cursor);
    if (summary.topics.length === 0) {
      return { cursor: summary.snapshot };
    }
    return { cursor: summary.snapshot, message: await this.createMessage(summary) };
  }

  private async createMessage({ topics, notificationIds }: EventSummary): Promise<PushMessage> {
    if (notificationIds.length === 0) {
      return { topics, alerts: [] };
    }
    const { db } = this.dependencies;
    const alerts = await listAlerts(db, notificationIds, PUSH_LIMITS.alertsPerMessageMaxCount);
    return {
      topics: [...new Set([...topics, 'notifications'])],
      alerts: alerts.reverse().map(toNotification),
    };
  }
}
