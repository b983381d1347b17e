import { groupBy } from '../../common/collections.js';
import type { Section } from '../../common/schemas.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import { insertRequestEvents, type NewRequestEvent } from './requestEvents.repository.js';
import { composeNotification } from './requestMessages.js';
import { listRequestsById, updateRequests, type RequestRow } from './requests.repository.js';

type SectionTeam = { staffIds: string[]; executorIds: string[] };

type RequestChange = Partial<Pick<RequestRow, 'status' | 'assigneeId'>>;

function isRelevantToStaff({ kind, actorId }: NewRequestEvent, staffIds: string[]): boolean {
  const isStaffAction = actorId !== null && staffIds.includes(actorId);
  const isWorkForOthers = !isStaffAction && (kind === 'commented' || kind === 'unassigned');
  return kind === 'submitted' || kind === 'cancelled' || isWorkForOthers;
}

function listRecipientIds(
  request: RequestRow,
  event: NewRequestEvent,
  { staffIds, executorIds }: SectionTeam,
): string[] {
  const recipientIds = new Set([
    ...(event.kind === 'unassigned' ? [] : [request.userId]),
    // The assignee of a closed request may have left the section.
    ...[...staffIds, ...executorIds].filter(userId => userId === request.assigneeId),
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
    const now = this.dependencies.clock.now();
    await updateRequests(transaction, requestIds, { ...change, updatedAt: now });
    await insertRequestEvents(transaction, requestIds, event, now);

    const requests = await listRequestsById(transaction, requestIds);
    for (const [section, sectionRequests] of groupBy(requests, request => request.section)) {
      const team = await this.getTeam(transaction, section);
      const notifications = sectionRequests.flatMap(request =>
        listRecipientIds(request, event, team).map(userId =>
          composeNotification(userId, request, event.kind),
        ),
      );
      await this.services.notificationService.createNotifications(transaction, notifications);
    }
    await this.publishChange(transaction, requests);
  }

  notifyFormerAssignee(
    transaction: Transaction,
    request: RequestRow,
    userId: string,
  ): Promise<void> {
    return this.services.notificationService.createNotifications(transaction, [
      { ...composeNotification(userId, request, 'unassigned'), kind: 'job_unassigned' },
    ]);
  }

  /** Makes the open apps of everyone who can see `requests` refetch. */
  async publishChange(transaction: Transaction, requests: RequestRow[]): Promise<void> {
    const userIds = requests.flatMap(({ userId, assigneeId }) =>
      assigneeId ? [userId, assigneeId] : [userId],
    );
    for (const section of new Set(requests.map(request => request.section))) {
      userIds.push(...(await this.services.membershipService.listStaffIds(transaction, section)));
    }
    await this.services.pushService.publishChange(transaction, { userIds, topic: 'requests' });
  }

  private async getTeam(transaction: Transaction, section: Section): Promise<SectionTeam> {
    const { membershipService } = this.services;
    return {
      staffIds: await membershipService.listStaffIds(transaction, section),
      executorIds: await membershipService.listSectionUserIds(transaction, section, ['executor']),
    };
  }
}
