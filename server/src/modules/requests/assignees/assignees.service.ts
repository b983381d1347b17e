import { assertStaff, type AuthenticatedUser } from '../../../common/access.js';
import { ValidationError } from '../../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../../common/pagination.js';
import type { Dependencies } from '../../../dependencies.js';
import type { MembershipService } from '../../memberships/members/memberships.service.js';
import {
  assigneeCursorSchema,
  type Assignee,
  type ListAssigneesQuery,
} from '../actions/requestActions.schemas.js';
import { lockRequestForAction } from '../actions/requestLock.js';
import type { Coordinates } from '../creation/requestFields.schemas.js';
import type { RequestEventService } from '../history/requestEvents.service.js';
import { lockRequests } from '../records/requests.repository.js';
import {
  ASSIGNABLE_ROLES,
  deleteExpiredPositionRows,
  deletePositions,
  listAssigneePage,
  upsertPosition,
} from './assignees.repository.js';

export class AssigneeService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly membershipService: MembershipService,
    private readonly eventService: RequestEventService,
  ) {}

  async listAssignees(user: AuthenticatedUser, query: ListAssigneesQuery): Promise<Page<Assignee>> {
    const { section, limit } = query;
    assertStaff(user, section);
    const cursor = decodeCursor(query.cursor, assigneeCursorSchema);
    const assignees = await listAssigneePage(this.dependencies.db, section, cursor, limit + 1);
    return createPage(assignees, limit, ({ name, id }) => ({ name, id }));
  }

  async assignRequest(
    user: AuthenticatedUser,
    requestId: string,
    assigneeId: string | null,
  ): Promise<void> {
    await this.dependencies.db.transaction().execute(async transaction => {
      // A revocation locks the membership and then the requests, so the same order cannot deadlock.
      const memberships = assigneeId
        ? await this.membershipService.lockActiveMemberships(transaction, assigneeId)
        : [];
      const request = await lockRequestForAction(transaction, user, requestId, 'assign');
      const isAssignable = memberships.some(
        ({ section, role }) => section === request.section && ASSIGNABLE_ROLES.includes(role),
      );
      if (assigneeId && !isAssignable) {
        const message = `User ${assigneeId} does not work in section "${request.section}"`;
        throw new ValidationError({ assigneeId: { code: 'not_assignable', message } });
      }
      if (assigneeId === request.assigneeId) {
        return;
      }

      await deletePositions(transaction, [requestId]);
      await this.eventService.recordEvent(
        transaction,
        [requestId],
        { kind: assigneeId ? 'assigned' : 'unassigned', actorId: user.id },
        { assigneeId },
      );
      await this.eventService.notifyAssignee(transaction, request, 'job_unassigned', user.id);
    });
  }

  /** Replaces the stored position, or deletes it when `position` is null. */
  async setPosition(
    user: AuthenticatedUser,
    requestId: string,
    position: Coordinates | null,
  ): Promise<void> {
    const { db, clock } = this.dependencies;
    await db.transaction().execute(async transaction => {
      await lockRequestForAction(transaction, user, requestId, 'share_position');
      if (position) {
        await upsertPosition(transaction, requestId, { ...position, recordedAt: clock.now() });
      } else {
        await deletePositions(transaction, [requestId]);
      }
    });
  }

  deleteUserPositions(userId: string): Promise<void> {
    return this.dependencies.db.transaction().execute(async transaction => {
      const requestIds = await lockRequests(transaction, { assigneeId: userId }, ['in_progress']);
      await deletePositions(transaction, requestIds);
    });
  }

  deleteExpiredPositions(): Promise<void> {
    return deleteExpiredPositionRows(this.dependencies.db, this.dependencies.clock.now());
  }
}
