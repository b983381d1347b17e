import { addDays, addMonths, getMonth, getMonthDays } from '../../../common/dates.js';
import { divideRounded, fromCents, toCents } from '../../../common/money.js';
import { BILLING_LIMITS } from '../../billing/billing.limits.js';
import type { RentInvoiceRow } from './rent.repository.js';
import type { Rent, RentPeriod } from './rent.schemas.js';

/** The days for which rent is owed. `lastRentDate` can be before `startDate`. */
export type RentTerm = { startDate: string; lastRentDate: string };

export type RentDays = { dayCount: number; monthDayCount: number };

function getDayOfMonth(date: string): number {
  return Number(date.slice(-2));
}

export function countRentDays({ startDate, lastRentDate }: RentTerm, month: string): RentDays {
  const { firstDate, lastDate } = getMonthDays(month);
  const fromDate = startDate > firstDate ? startDate : firstDate;
  const toDate = lastRentDate < lastDate ? lastRentDate : lastDate;
  return {
    dayCount: fromDate <= toDate ? getDayOfMonth(toDate) - getDayOfMonth(fromDate) + 1 : 0,
    monthDayCount: getDayOfMonth(lastDate),
  };
}

function prorateAmount(monthlyAmount: string, { dayCount, monthDayCount }: RentDays): string {
  return fromCents(divideRounded(toCents(monthlyAmount) * BigInt(dayCount), BigInt(monthDayCount)));
}

/** Returns what `invoice` still charges beyond the rent for its month's days of `term`. It can be negative. */
export function getExcessCents(term: RentTerm, invoice: RentInvoiceRow): bigint {
  const { month, monthlyAmount, amount, creditedAmount, isVoid } = invoice;
  const chargedCents = isVoid ? 0n : toCents(amount) - toCents(creditedAmount);
  return chargedCents - toCents(prorateAmount(monthlyAmount, countRentDays(term, month)));
}

export function getMonthlyAmount({ amount, changes }: Rent, month: string): string {
  return changes.findLast(change => change.month <= month)?.amount ?? amount;
}

/** Lists the months from `firstMonth` that have a day of the term, earliest first. */
export function listRentMonths(
  { startDate, lastRentDate }: RentTerm,
  { firstMonth }: Rent,
): string[] {
  if (lastRentDate < startDate) {
    return [];
  }
  const months: string[] = [];
  let month = firstMonth > getMonth(startDate) ? firstMonth : getMonth(startDate);
  while (month <= getMonth(lastRentDate)) {
    months.push(month);
    month = addMonths(month, 1);
  }
  return months;
}

export function listMonthsToIssue(
  term: RentTerm,
  rent: Rent,
  invoices: RentInvoiceRow[],
): string[] {
  const issuedMonths = new Set(invoices.map(invoice => invoice.month));
  return listRentMonths(term, rent).filter(month => !issuedMonths.has(month));
}

export function getRentPeriod(term: RentTerm, rent: Rent, month: string): RentPeriod {
  const days = countRentDays(term, month);
  const dueDate = addDays(`${month}-01`, Math.min(rent.dueDay, days.monthDayCount) - 1);
  return {
    month,
    dueDate: dueDate < term.startDate ? term.startDate : dueDate,
    amount: prorateAmount(getMonthlyAmount(rent, month), days),
  };
}

/** Returns the latest due date whose rent is issued by `issueDate`. */
export function getLastIssuableDueDate(issueDate: string): string {
  return addDays(issueDate, BILLING_LIMITS.defaultLeadDayCount);
}
