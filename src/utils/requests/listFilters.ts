import type { ListFilter } from '../../types/cache';
import type {
  GateFilter,
  GatePass,
  RequestFilter,
  RequestQueueFilter,
  ServiceRequest,
} from '../../types/requests';
import { compareDates, compareNames, matchesValue } from '../listFilters/conditions';
import { matchesSearch } from '../listFilters/search';
import { compareByPriority, isLate, isOpenStatus, needsWork } from './priorities';
import { getVisitorLabel, isPassUsable } from './requests';

type WorkFilter = Partial<RequestQueueFilter>;

function matchesStatus({ status }: ServiceRequest, expected: RequestFilter['status']): boolean {
  const group = isOpenStatus(status) ? 'open' : 'closed';
  return expected === undefined || expected === status || expected === group;
}

function matchesFilter(request: ServiceRequest, { section, type, status }: RequestFilter): boolean {
  return (
    matchesValue(request.section, section) &&
    matchesValue(request.type, type) &&
    matchesStatus(request, status)
  );
}

function listSearchTexts(request: ServiceRequest): (string | null | undefined)[] {
  const { number, authorName, billingAccountName, fields } = request;
  return [
    String(number),
    authorName,
    billingAccountName,
    'plate' in fields ? fields.plate : null,
    'guestName' in fields ? fields.guestName : null,
    'place' in fields ? fields.place : null,
  ];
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

/** Work that is waiting is listed by priority, and history newest first. */
export function createWorkFilter(filter: WorkFilter, userId?: string): ListFilter<ServiceRequest> {
  const { status, assignee, due, search } = filter;
  return {
    isListed: request =>
      matchesFilter(request, filter) &&
      (assignee !== 'me' || request.assigneeId === userId) &&
      (assignee !== 'none' || (request.assigneeId === null && needsWork(request))) &&
      (due !== 'late' || isLate(request, Date.now())) &&
      matchesSearch(listSearchTexts(request), search),
    compareItems: isOpenStatus(status)
      ? compareByPriority
      : (left, right) => right.number - left.number,
  };
}

export function createGateFilter({ section, search }: GateFilter): ListFilter<GatePass> {
  function isListed(pass: GatePass): boolean {
    const texts = [getVisitorLabel(pass), pass.code, pass.authorName, pass.billingAccountName];
    const isExpected = pass.checkedInAt !== null || isPassUsable(pass);
    return (
      matchesValue(pass.section, section) && (search ? matchesSearch(texts, search) : isExpected)
    );
  }

  return {
    isListed,
    compareItems: (left, right) =>
      Number(left.checkedInAt !== null) - Number(right.checkedInAt !== null) ||
      compareDates(left.validFrom, right.validFrom) ||
      compareNames(getVisitorLabel(left), getVisitorLabel(right)),
  };
}
