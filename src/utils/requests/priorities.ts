import { t } from 'i18next';
import type { RequestFilter, ServiceRequest } from '../../types/requests';
import { DAY_MINUTES, HOUR_MINUTES, MINUTE_MS, type DistrictCalendar } from '../dates';
import { compareDates } from '../listFilters/conditions';
import { formatDuration } from '../timeRanges';

const OPEN_STATUSES: RequestFilter['status'][] = ['open', 'new', 'accepted', 'in_progress'];

export function isOpenStatus(status: RequestFilter['status']): boolean {
  return OPEN_STATUSES.includes(status);
}

/** False for an issued pass and a duplicate, which close by themselves. */
export function needsWork({ status, pass, isDuplicate }: ServiceRequest): boolean {
  return isOpenStatus(status) && !pass && !isDuplicate;
}

/** True while the request's due time applies. A taxi that has started has met or missed it. */
export function isAwaitingFulfilment(request: ServiceRequest): boolean {
  return needsWork(request) && request.fulfilledAt === null;
}

export function isLate(request: ServiceRequest, nowMs: number): boolean {
  return isAwaitingFulfilment(request) && Date.parse(request.dueAt) < nowMs;
}

function getPriorityRank(request: ServiceRequest): number {
  if (!needsWork(request)) {
    return 3;
  }
  if (request.isUrgent) {
    return 0;
  }
  return isAwaitingFulfilment(request) ? 1 : 2;
}

/** Repeats the server's order "priority". */
export function compareByPriority(left: ServiceRequest, right: ServiceRequest): number {
  return (
    getPriorityRank(left) - getPriorityRank(right) ||
    compareDates(left.dueAt, right.dueAt) ||
    left.number - right.number
  );
}

/** "15 min", "4 h" or "3 days" */
export function formatLongDuration(minutes: number): string {
  return minutes % DAY_MINUTES === 0
    ? t('requests.due.days', { count: minutes / DAY_MINUTES })
    : formatDuration(minutes);
}

/** "3 h late". The delay is rounded down to its largest unit, and is at least a minute. */
export function describeDelay(dueAt: string, nowMs: number): string {
  const minutes = Math.max(Math.floor((nowMs - Date.parse(dueAt)) / MINUTE_MS), 1);
  const unitMinutes = [DAY_MINUTES, HOUR_MINUTES].find(unit => minutes >= unit) ?? 1;
  return t('requests.due.late', { delay: formatLongDuration(minutes - (minutes % unitMinutes)) });
}

/** "Due 14:00" for today, or "Due 12 Jan". A due time at midnight belongs to the day that it ends. */
export function describeDueTime(dueAt: string, calendar: DistrictCalendar): string {
  const lastInstant = new Date(Date.parse(dueAt) - 1).toISOString();
  if (calendar.countDaysUntil(dueAt) === 0) {
    return t('requests.due.at', { time: calendar.formatTime(dueAt) });
  }
  return calendar.countDaysUntil(lastInstant) === 0
    ? t('requests.due.today')
    : t('requests.due.at', { time: calendar.formatShortDate(lastInstant) });
}
