import { t } from 'i18next';
import type { Contract, ContractPhase } from '../../types/contracts';
import type { DistrictCalendar } from '../dates';
import { clampValue } from '../numbers';

// Up to this many remaining days are shown as days, and more as months.
const DAY_COUNT_MAX = 90;

const PHASE_ORDER: ContractPhase[] = ['active', 'upcoming', 'ended'];

type Term = Pick<Contract, 'startDate' | 'endDate' | 'terminationDate' | 'status'>;

/** `status` alone can be a day old in a cached copy. */
export function getContractPhase(
  { status, startDate, endDate }: Term,
  calendar: DistrictCalendar,
): ContractPhase {
  const today = calendar.getToday();
  if (status === 'ended' || endDate < today) {
    return 'ended';
  }
  return startDate > today ? 'upcoming' : 'active';
}

/** Keeps the order within each phase. */
export function sortByPhase(contracts: Contract[], calendar: DistrictCalendar): Contract[] {
  return PHASE_ORDER.flatMap(phase =>
    contracts.filter(contract => getContractPhase(contract, calendar) === phase),
  );
}

/** Returns undefined unless the active contracts name exactly one property. */
export function findRentedAddress(
  contracts: Contract[],
  calendar: DistrictCalendar,
): string | undefined {
  const addresses = contracts
    .filter(contract => getContractPhase(contract, calendar) === 'active')
    .flatMap(({ property }) => property?.label ?? []);
  return new Set(addresses).size === 1 ? addresses[0] : undefined;
}

export function canReopen({ terminationDate, endDate }: Term, calendar: DistrictCalendar): boolean {
  return terminationDate !== null && endDate >= calendar.getToday();
}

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

export function getLastDate({ endDate, terminationDate }: Term): string {
  return terminationDate && terminationDate < endDate ? terminationDate : endDate;
}

/** "Starts 1 Feb 2027", "Until 31 Jan 2028" or "Ended 31 Dec 2026" */
export function describeTerm(term: Term, calendar: DistrictCalendar): string {
  switch (getContractPhase(term, calendar)) {
    case 'upcoming':
      return t('contracts.term.starts', { date: calendar.formatDate(term.startDate) });
    case 'active':
      return t('contracts.term.until', { date: calendar.formatDate(term.endDate) });
    case 'ended':
      return t('contracts.term.ended', { date: calendar.formatDate(getLastDate(term)) });
  }
}

/** "14 months left". Returns null unless the term is running today. */
export function describeRemainingTime(term: Term, calendar: DistrictCalendar): string | null {
  if (getContractPhase(term, calendar) !== 'active') {
    return null;
  }
  const { endDate } = term;
  const today = calendar.getToday();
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
