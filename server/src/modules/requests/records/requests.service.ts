import { assertStaff, hasSectionAccess, type AuthenticatedUser } from '../../../common/access.js';
import { addDays, getToday } from '../../../common/dates.js';
import { ForbiddenError } from '../../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../../common/pagination.js';
import type { Section } from '../../../common/schemas.js';
import type { Dependencies } from '../../../dependencies.js';
import { findPosition } from '../assignees/assignees.repository.js';
import { REQUEST_CATALOG } from '../creation/requestCatalog.js';
import { listRequestEvents } from '../history/requestEvents.repository.js';
import { REQUEST_LIMITS } from '../requests.limits.js';
import {
  countOpenRequests,
  listBookedCleaningSlots,
  listRequestPage,
} from './requestLists.repository.js';
import { assertRequestVisible, getWorkSections } from './requests.access.js';
import { toRequest, toRequestDetail } from './requests.mapper.js';
import { findRequest } from './requests.repository.js';
import {
  CLOSED_STATUSES,
  OPEN_STATUSES,
  requestCursorSchema,
  requestStatusSchema,
  type CleaningDay,
  type ListRequestsQuery,
  type QueueQuery,
  type QueueScope,
  type QueueTotals,
  type RequestDetail,
  type RequestStatus,
  type ServiceRequest,
} from './requests.schemas.js';

type ListScope = {
  userId?: string;
  assigneeId?: string;
  visibleSections?: Section[];
  direction: 'asc' | 'desc';
};

function getStatuses({ status }: ListRequestsQuery): RequestStatus[] {
  switch (status) {
    case undefined:
      return requestStatusSchema.options;
    case 'open':
      return OPEN_STATUSES;
    case 'closed':
      return CLOSED_STATUSES;
    default:
      return [status];
  }
}

/** Work that is waiting is listed oldest first, and history newest first. */
function getWorkDirection(query: ListRequestsQuery): ListScope['direction'] {
  return getStatuses(query).every(status => OPEN_STATUSES.includes(status)) ? 'asc' : 'desc';
}

export class RequestService {
  constructor(private readonly dependencies: Dependencies) {}

  listOwnRequests(
    user: AuthenticatedUser,
    query: ListRequestsQuery,
  ): Promise<Page<ServiceRequest>> {
    return this.listRequests(query, { userId: user.id, direction: 'desc' });
  }

  listJobs(user: AuthenticatedUser, query: ListRequestsQuery): Promise<Page<ServiceRequest>> {
    return this.listRequests(query, {
      assigneeId: user.id,
      visibleSections: getWorkSections(user),
      direction: getWorkDirection(query),
    });
  }

  listQueue(user: AuthenticatedUser, query: QueueQuery): Promise<Page<ServiceRequest>> {
    assertStaff(user, query.section);
    return this.listRequests(query, { direction: getWorkDirection(query) });
  }

  getQueueTotals(user: AuthenticatedUser, scope: QueueScope): Promise<QueueTotals> {
    assertStaff(user, scope.section);
    return countOpenRequests(this.dependencies.db, scope);
  }

  /** Reads one snapshot, so that the status, the pass and the events agree. */
  getRequest(user: AuthenticatedUser, requestId: string): Promise<RequestDetail> {
    const snapshot = this.dependencies.db.transaction().setIsolationLevel('repeatable read');
    return snapshot.execute(async transaction => {
      const row = await findRequest(transaction, requestId);
      assertRequestVisible(user, requestId, row);

      const events = await listRequestEvents(transaction, [requestId]);
      const position = await findPosition(transaction, requestId, this.dependencies.clock.now());
      return toRequestDetail(user, row, events, position);
    });
  }

  async getCleaningDay(user: AuthenticatedUser, date: string): Promise<CleaningDay> {
    if (!hasSectionAccess(user, 'apartment')) {
      throw new ForbiddenError(`User ${user.id} has no membership in section "apartment"`);
    }
    const earliestDate = addDays(getToday(this.dependencies), REQUEST_LIMITS.cleaningMinDaysAhead);
    const bookedSlots = await listBookedCleaningSlots(this.dependencies.db, date);
    const slots = REQUEST_CATALOG.cleaningSlots.map(slot => ({
      slot,
      isFree: date >= earliestDate && !bookedSlots.includes(slot),
    }));
    return { date, slots };
  }

  private async listRequests(
    query: ListRequestsQuery,
    { direction, visibleSections, ...userColumns }: ListScope,
  ): Promise<Page<ServiceRequest>> {
    const rows = await listRequestPage(this.dependencies.db, {
      columns: {
        ...userColumns,
        section: query.section,
        type: query.type,
        clientId: query.clientId,
      },
      visibleSections,
      statuses: getStatuses(query),
      direction,
      cursor: decodeCursor(query.cursor, requestCursorSchema),
      limit: query.limit + 1,
    });
    const requests = rows.map(toRequest);
    return createPage(requests, query.limit, ({ createdAt, number }) => ({ createdAt, number }));
  }
}
