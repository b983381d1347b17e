import type { Section } from '../../../common/schemas.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import type { FileServices } from '../../files/files.module.js';
import type { MembershipServices } from '../../memberships/memberships.module.js';
import type { NotificationServices } from '../../notifications/notifications.module.js';
import { ASSIGNABLE_ROLES, deletePositions } from '../assignees/assignees.repository.js';
import { isPending } from '../creation/requestRules.js';
import { listRequestEvents, updateEventActor } from '../history/requestEvents.repository.js';
import type { RequestEventService } from '../history/requestEvents.service.js';
import type { DuplicateService } from '../links/duplicates.service.js';
import { revokePasses } from '../passes/passes.repository.js';
import {
  deleteRequests,
  listRequestsById,
  lockRequests,
  updateRequestAuthor,
} from '../records/requests.repository.js';
import { OPEN_STATUSES } from '../records/requests.schemas.js';

type RevokedMembership = { id: string; userId: string; section: Section };

/** The steps that the lifecycle module runs inside its own transactions. */
export class RequestLifecycleService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: FileServices & MembershipServices & NotificationServices,
    private readonly eventService: RequestEventService,
    private readonly duplicateService: DuplicateService,
  ) {}

  /** Call it after `membership` is marked as revoked. */
  async applyRevocation(transaction: Transaction, membership: RevokedMembership): Promise<void> {
    const { userId, section } = membership;
    await this.withdrawRequests(transaction, { userId, membershipId: membership.id });

    const assignableIds = await this.services.membershipService.listSectionUserIds(
      transaction,
      section,
      ASSIGNABLE_ROLES,
    );
    if (!assignableIds.includes(userId)) {
      await this.unassignJobs(transaction, { assigneeId: userId, section });
    }
  }

  /** Erases the user's own requests with their passes and files, and unassigns the user's jobs. */
  async deleteUserData(transaction: Transaction, userId: string): Promise<void> {
    const requestIds = await lockRequests(transaction, { userId });
    const requests = await listRequestsById(transaction, requestIds);
    const events = await listRequestEvents(transaction, requestIds);

    await this.duplicateService.releaseDuplicates(transaction, requestIds);
    await deleteRequests(transaction, requestIds);
    await this.services.notificationService.deleteRecordNotifications(transaction, {
      refIds: requestIds,
      topic: 'requests',
    });
    await this.services.fileService.deleteFiles(transaction, [
      ...requests.flatMap(request => request.photoIds),
      ...events.flatMap(event => event.fileId ?? []),
    ]);
    await this.eventService.publishDeletion(transaction, requests);
    await this.unassignJobs(transaction, { assigneeId: userId });
  }

  /** Moves a guest's reports and comments to the user who signed in. */
  async transferUserData(
    transaction: Transaction,
    fromUserId: string,
    toUserId: string,
  ): Promise<void> {
    const requestIds = await lockRequests(transaction, { userId: fromUserId });
    await updateRequestAuthor(transaction, requestIds, toUserId);
    await updateEventActor(transaction, requestIds, { fromUserId, toUserId });
    const requests = await listRequestsById(transaction, requestIds);
    await this.eventService.publishChange(transaction, requests);
  }

  /** Rejects the pending requests, which frees their cleaning slots, and revokes the usable passes. */
  private async withdrawRequests(
    transaction: Transaction,
    key: { userId: string; membershipId: string },
  ): Promise<void> {
    const now = this.dependencies.clock.now();
    const requestIds = await lockRequests(transaction, key);
    const requests = await listRequestsById(transaction, requestIds);
    const pendingIds = requests.filter(request => isPending(request, now)).map(({ id }) => id);
    const revokedIds = await revokePasses(transaction, requestIds, { validAfter: now });

    await deletePositions(transaction, pendingIds);
    await this.eventService.recordEvent(
      transaction,
      pendingIds,
      { kind: 'rejected', actorId: null },
      { status: 'rejected' },
    );
    await this.duplicateService.releaseDuplicates(transaction, pendingIds);
    await this.eventService.recordEvent(
      transaction,
      revokedIds.filter(id => !pendingIds.includes(id)),
      { kind: 'pass_revoked', actorId: null },
    );
  }

  private async unassignJobs(
    transaction: Transaction,
    key: { assigneeId: string; section?: Section },
  ): Promise<void> {
    const requestIds = await lockRequests(transaction, key, OPEN_STATUSES);
    await deletePositions(transaction, requestIds);
    await this.eventService.recordEvent(
      transaction,
      requestIds,
      { kind: 'unassigned', actorId: null },
      { assigneeId: null },
    );
    if (requestIds.length > 0) {
      await this.services.pushService.publishChange(transaction, {
        userIds: [key.assigneeId],
        topic: 'requests',
      });
    }
  }
}
