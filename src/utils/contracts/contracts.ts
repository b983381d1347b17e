import { t } from 'i18next';
import type { Contract } from '../../types/contracts';
import type { DistrictCalendar } from '../dates';
import { clampValue } from '../numbers';

// Up to this many remaining days are shown as days, and more as months.
const DAY_COUNT_MAX = 90;

type Term = Pick<Contract, 'startDate' | 'endDate' | 'terminationDate' | 'status'>;

/** Returns the last day of a term of `yearCount` years. */
export function getTermEndDate(
  startDate: string,
  yearCount: number,
  calendar: DistrictCalendar,
): string {
  const start = calendar.parseDate(startDate);
  const anniversary = start.clone().add(yearCount, 'years');
  // The anniversary of 29 February has already been moved back to the 28th.
  const dayOffset = anniversary.date() === start.date() ? -1 : 0;
  return calendar.addDays(anniversary.toISOString(), dayOffset);
}

/** Returns the share of the term's days that have passed, from 0 to 100. */
export function getElapsedPercent(
  { startDate, endDate }: Term,
  calendar: DistrictCalendar,
): number {
  const elapsedDayCount = -calendar.countDaysUntil(startDate);
  const totalDayCount = elapsedDayCount + calendar.countDaysUntil(endDate) + 1;
  return clampValue(elapsedDayCount / totalDayCount, 0, 1) * 100;
}

function getLastDate({ endDate, terminationDate }: Term): string {
  return terminationDate && terminationDate < endDate ? terminationDate : endDate;
}

/** "Starts 1 Feb 2027", "Until 31 Jan 2028" or "Ended 31 Dec 2026" */
export function describeTerm(term: Term, calendar: DistrictCalendar): string {
  const { status, startDate, endDate } = term;
  if (status === 'ended') {
    return t('contracts.term.ended', { date: calendar.formatDate(getLastDate(term)) });
  }
  return startDate > calendar.getToday()
    ? t('contracts.term.starts', { date: calendar.formatDate(startDate) })
    : t('contracts.term.until', { date: calendar.formatDate(endDate) });
}

/** "14 months left". Returns null unless the term is running today. */
export function describeRemainingTime(
  { status, startDate, endDate }: Term,
  calendar: DistrictCalendar,
): string | null {
  const today = calendar.getToday();
  if (status === 'ended' || today < startDate || today > endDate) {
    return null;
  }
  const dayCount = calendar.countDaysUntil(endDate);
  if (dayCount <= DAY_COUNT_MAX) {
    return t('contracts.term.daysLeft', { count: dayCount });
  }
  const monthCount = calendar.parseDate(endDate).diff(calendar.parseDate(today), 'months');
  return t('contracts.term.monthsLeft', { monthCount });
}

export function describeOverlap(otherContract: Contract, calendar: DistrictCalendar): string {
  return t('contracts.overlap.message', {
    tenant: otherContract.tenantName,
    number: otherContract.number,
    startDate: calendar.formatDate(otherContract.startDate),
    endDate: calendar.formatDate(getLastDate(otherContract)),
  });
}
