import { assertStaff, type AuthenticatedUser } from '../../../common/access.js';
import { createPage, decodeCursor, type Page } from '../../../common/pagination.js';
import type { Dependencies } from '../../../dependencies.js';
import {
  countOpenRequests,
  listRequestPage,
  type RequestPageFilter,
  type RequestSort,
} from './requestLists.repository.js';
import { getWorkSections } from './requests.access.js';
import { toRequest } from './requests.mapper.js';
import type { RequestRow } from './requests.repository.js';
import {
  CLOSED_STATUSES,
  OPEN_STATUSES,
  priorityCursorSchema,
  requestCursorSchema,
  requestStatusSchema,
  type ListRequestsQuery,
  type QueueQuery,
  type QueueScope,
  type QueueTotals,
  type RequestStatus,
  type ServiceRequest,
  type WorkQuery,
} from './requests.schemas.js';

type ListQuery = WorkQuery & Pick<QueueQuery, 'assignee'>;

type ListScope = Pick<RequestPageFilter, 'visibleSections'> & {
  userId?: string;
  assigneeId?: string;
  order: RequestSort['order'];
};

function expandStatus(status: ListQuery['status']): RequestStatus[] {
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

function isOpen(status: RequestStatus): boolean {
  return OPEN_STATUSES.includes(status);
}

function getStatuses({ status, due, assignee }: ListQuery): RequestStatus[] {
  const statuses = expandStatus(status);
  return due === 'late' || assignee === 'none' ? statuses.filter(isOpen) : statuses;
}

/** Work that is waiting is listed oldest first or by priority, and history newest first. */
function getWorkOrder(query: ListQuery): RequestSort['order'] {
  return getStatuses(query).every(isOpen) ? (query.order ?? 'oldest') : 'newest';
}

function decodeSort(order: RequestSort['order'], cursor: string | undefined): RequestSort {
  return order === 'priority'
    ? { order, cursor: decodeCursor(cursor, priorityCursorSchema) }
    : { order, cursor: decodeCursor(cursor, requestCursorSchema) };
}

function getCursor(row: RequestRow, order: RequestSort['order']): object {
  const { priorityRank, dueAt, createdAt, number } = row;
  return order === 'priority' ? { priorityRank, dueAt, number } : { createdAt, number };
}

export class RequestListService {
  constructor(private readonly dependencies: Dependencies) {}

  listOwnRequests(
    user: AuthenticatedUser,
    query: ListRequestsQuery,
  ): Promise<Page<ServiceRequest>> {
    return this.listRequests(query, { userId: user.id, order: 'newest' });
  }

  listJobs(user: AuthenticatedUser, query: WorkQuery): Promise<Page<ServiceRequest>> {
    return this.listRequests(query, {
      assigneeId: user.id,
      visibleSections: getWorkSections(user),
      order: getWorkOrder(query),
    });
  }

  listQueue(user: AuthenticatedUser, query: QueueQuery): Promise<Page<ServiceRequest>> {
    assertStaff(user, query.section);
    return this.listRequests(query, {
      assigneeId: query.assignee === 'me' ? user.id : undefined,
      order: getWorkOrder(query),
    });
  }

  getQueueTotals(user: AuthenticatedUser, scope: QueueScope): Promise<QueueTotals> {
    const { db, clock } = this.dependencies;
    assertStaff(user, scope.section);
    return countOpenRequests(db, scope, clock.now());
  }

  private async listRequests(
    query: ListQuery,
    { order, visibleSections, ...userColumns }: ListScope,
  ): Promise<Page<ServiceRequest>> {
    const { db, clock } = this.dependencies;
    const { section, type, clientId, search, limit } = query;
    const rows = await listRequestPage(db, {
      columns: { ...userColumns, section, type, clientId },
      visibleSections,
      statuses: getStatuses(query),
      lateAt: query.due === 'late' ? clock.now() : undefined,
      isUnassigned: query.assignee === 'none',
      search,
      sort: decodeSort(order, query.cursor),
      limit: limit + 1,
    });
    const page = createPage(rows, limit, row => getCursor(row, order));
    return { ...page, items: page.items.map(toRequest) };
  }
}
