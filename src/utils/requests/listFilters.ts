import type { ListFilter } from '../../types/cache';
import type { RequestFilter, ServiceRequest } from '../../types/requests';
import { matchesValue } from '../listFilters/conditions';

const OPEN_STATUSES: RequestFilter['status'][] = ['open', 'new', 'accepted', 'in_progress'];

function matchesStatus({ status }: ServiceRequest, expected: RequestFilter['status']): boolean {
  const group = OPEN_STATUSES.includes(status) ? 'open' : 'closed';
  return expected === undefined || expected === status || expected === group;
}

function matchesFilter(request: ServiceRequest, { section, type, status }: RequestFilter): boolean {
  return (
    matchesValue(request.section, section) &&
    matchesValue(request.type, type) &&
    matchesStatus(request, status)
  );
}

/** `userId` is undefined for a guest, who can read no other author's request. */
export function createOwnRequestFilter(
  filter: RequestFilter,
  userId: string | undefined,
): ListFilter<ServiceRequest> {
  return {
    isListed: request => matchesValue(request.userId, userId) && matchesFilter(request, filter),
    compareItems: (left, right) => right.number - left.number,
  };
}

/** Work that is waiting is listed oldest first, and history newest first. */
export function createWorkFilter(filter: RequestFilter): ListFilter<ServiceRequest> {
  const direction = OPEN_STATUSES.includes(filter.status) ? 1 : -1;
  return {
    isListed: request => matchesFilter(request, filter),
    compareItems: (left, right) => direction * (left.number - right.number),
  };
}
