import { groupBy } from '../../../common/collections.js';
import type { Section } from '../../../common/schemas.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import type { MembershipServices } from '../../memberships/memberships.module.js';
import type { NotificationServices } from '../../notifications/notifications.module.js';
import { isPending } from '../creation/requestRules.js';
import {
  listRequestsById,
  updateRequests,
  type RequestChange,
  type RequestRow,
} from '../records/requests.repository.js';
import { insertRequestEvents, type NewRequestEvent } from './requestEvents.repository.js';
import {
  composeDeletionNotifications,
  composeNotification,
  getNotificationKind,
  isClosedByRevocation,
} from './requestMessages.js';

type SectionTeam = { staffIds: string[]; executorIds: string[] };

/** These take or free the slot of a cleaning. */
const SLOT_EVENT_KINDS: NewRequestEvent['kind'][] = ['submitted', 'rejected', 'cancelled'];

/** These make a request wait for staff again, which is no news for its author. */
const REQUEUE_EVENT_KINDS: NewRequestEvent['kind'][] = ['unassigned', 'unmarked_duplicate'];

function isRelevantToStaff(event: NewRequestEvent, staffIds: string[]): boolean {
  const { kind, actorId } = event;
  const isStaffAction = actorId !== null && staffIds.includes(actorId);
  const isWorkForOthers =
    !isStaffAction && (kind === 'commented' || REQUEUE_EVENT_KINDS.includes(kind));
  return (
    kind === 'submitted' || kind === 'cancelled' || isWorkForOthers || isClosedByRevocation(event)
  );
}

function listRecipientIds(
  request: RequestRow,
  event: NewRequestEvent,
  { staffIds, executorIds }: SectionTeam,
): string[] {
  // The assignee of a closed request may have left the section.
  const assigneeIds = [...staffIds, ...executorIds].filter(userId => userId === request.assigneeId);
  const recipientIds = new Set([
    ...(REQUEUE_EVENT_KINDS.includes(event.kind) ? [] : [request.userId]),
    ...(event.kind === 'checked_in' ? [] : assigneeIds),
    ...(isRelevantToStaff(event, staffIds) ? staffIds : []),
  ]);
  return [...recipientIds].filter(userId => userId !== event.actorId);
}

/** Call it inside the transaction that holds the requests' locks. */
export class RequestEventService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: MembershipServices & NotificationServices,
  ) {}

  /** Applies `change` to each request, adds `event` to it, and notifies the people concerned. */
  async recordEvent(
    transaction: Transaction,
    requestIds: string[],
    event: NewRequestEvent,
    change: RequestChange = {},
  ): Promise<void> {
    if (requestIds.length === 0) {
      return;
    }
    await this.appendEvent(transaction, requestIds, event, change);

    const requests = await listRequestsById(transaction, requestIds);
    for (const [section, sectionRequests] of groupBy(requests, request => request.section)) {
      const team = await this.getTeam(transaction, section);
      const notifications = sectionRequests.flatMap(request =>
        listRecipientIds(request, event, team).map(userId =>
          composeNotification(userId, request, getNotificationKind(userId, request, event)),
        ),
      );
      await this.services.notificationService.createNotifications(transaction, notifications);
    }
    await this.publishChange(transaction, requests);
    if (SLOT_EVENT_KINDS.includes(event.kind)) {
      await this.publishSlotChange(transaction, requests);
    }
  }

  /** As `recordEvent`, without notifications or a push message. */
  async appendEvent(
    transaction: Transaction,
    requestIds: string[],
    event: NewRequestEvent,
    change: RequestChange,
  ): Promise<void> {
    const now = this.dependencies.clock.now();
    await updateRequests(transaction, requestIds, { ...change, updatedAt: now });
    await insertRequestEvents(transaction, requestIds, event, now);
  }

  /** Appends the steps that the open `requests` lack before they can be completed. */
  async advanceToInProgress(
    transaction: Transaction,
    requests: RequestRow[],
    actorId: string | null,
  ): Promise<void> {
    const newIds = requests.filter(({ status }) => status === 'new').map(({ id }) => id);
    const unstartedIds = requests
      .filter(({ status }) => status !== 'in_progress')
      .map(({ id }) => id);
    const acceptance = { kind: 'accepted', actorId } as const;
    const start = { kind: 'started', actorId } as const;
    await this.appendEvent(transaction, newIds, acceptance, { status: 'accepted' });
    await this.appendEvent(transaction, unstartedIds, start, { status: 'in_progress' });
  }

  notifyAuthor(
    transaction: Transaction,
    request: RequestRow,
    kind: 'request_expired',
  ): Promise<void> {
    return this.services.notificationService.createNotifications(transaction, [
      composeNotification(request.userId, request, kind),
    ]);
  }

  /** Notifies the assignee in `request`, unless that is `actorId`. */
  async notifyAssignee(
    transaction: Transaction,
    request: RequestRow,
    kind: 'job_unassigned' | 'job_urgent',
    actorId: string,
  ): Promise<void> {
    if (request.assigneeId && request.assigneeId !== actorId) {
      await this.services.notificationService.createNotifications(transaction, [
        composeNotification(request.assigneeId, request, kind),
      ]);
    }
  }

  /** Notifies staff and assignees about those of the erased `requests` that were pending. */
  async publishDeletion(transaction: Transaction, requests: RequestRow[]): Promise<void> {
    const now = this.dependencies.clock.now();
    const pendingRequests = requests.filter(request => isPending(request, now));
    for (const [section, sectionRequests] of groupBy(pendingRequests, request => request.section)) {
      const staffIds = await this.services.membershipService.listStaffIds(transaction, section);
      await this.services.notificationService.createNotifications(
        transaction,
        sectionRequests.flatMap(request => composeDeletionNotifications(request, staffIds)),
      );
    }
    await this.publishChange(transaction, requests);
    await this.publishSlotChange(transaction, pendingRequests);
  }

  /** Makes the open apps of everyone who can see `requests`, or check their passes, refetch. */
  async publishChange(transaction: Transaction, requests: RequestRow[]): Promise<void> {
    const { pushService } = this.services;
    const userIds = requests.flatMap(({ userId, assigneeId }) =>
      assigneeId ? [userId, assigneeId] : [userId],
    );
    for (const [section, sectionRequests] of groupBy(requests, request => request.section)) {
      const audience = `staff:${section}` as const;
      await pushService.broadcastChange(transaction, { audience, topic: 'requests' });
      if (sectionRequests.some(request => request.pass)) {
        userIds.push(...(await this.listExecutorIds(transaction, section)));
      }
    }
    await pushService.publishChange(transaction, { userIds, topic: 'requests' });
  }

  /** Makes the open apps of the section's staff and executors refetch. */
  async publishTeamChange(transaction: Transaction, section: Section): Promise<void> {
    const { pushService } = this.services;
    const audience = `staff:${section}` as const;
    const userIds = await this.listExecutorIds(transaction, section);
    await pushService.broadcastChange(transaction, { audience, topic: 'requests' });
    await pushService.publishChange(transaction, { userIds, topic: 'requests' });
  }

  private async publishSlotChange(transaction: Transaction, requests: RequestRow[]): Promise<void> {
    if (requests.some(request => request.content.type === 'cleaning')) {
      await this.services.pushService.broadcastChange(transaction, {
        audience: 'section:apartment',
        topic: 'cleaningSlots',
      });
    }
  }

  private listExecutorIds(transaction: Transaction, section: Section): Promise<string[]> {
    return this.services.membershipService.listSectionUserIds(transaction, section, ['executor']);
  }

  private async getTeam(transaction: Transaction, section: Section): Promise<SectionTeam> {
    return {
      staffIds: await this.services.membershipService.listStaffIds(transaction, section),
      executorIds: await this.listExecutorIds(transaction, section),
    };
  }
}
