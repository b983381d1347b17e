import { addDays, DAY_MS, getMonth } from '../../common/dates.js';
import { ValidationError } from '../../common/errors.js';
import { fromCents, sumAmounts, toCents } from '../../common/money.js';
import type { Database } from '../../database/connection.js';
import { calculateInvoice } from '../billing/issuing/invoiceLines.js';
import { toDraftLines } from '../billing/issuing/measuredLines.js';
import { getEqualShare } from './amountShares.js';
import type { PlannedPeriod } from './periods.repository.js';
import { countKnownRecipients, type RecipientSelection } from './recipients.repository.js';
import { DUE_DATE_MAX_AGE_DAY_COUNT } from './schedules.limits.js';
import type { ScheduleFields, SchedulePeriod } from './schedules.schemas.js';

/** A due date that moves this far into another month still stands for the same period. */
const SAME_PERIOD_MAX_DAY_COUNT = 14;

export async function assertValidRecipients(
  db: Database,
  selection: RecipientSelection,
): Promise<void> {
  const { section, isSectionWide, classIds, billingAccountIds } = selection;
  if (!isSectionWide && classIds.length + billingAccountIds.length === 0) {
    throw new ValidationError({
      [section === 'school' ? 'classIds' : 'billingAccountIds']: {
        code: 'choice_required',
        message: 'Expected classIds, billingAccountIds or isSectionWide',
      },
    });
  }

  const { classCount, accountCount } = await countKnownRecipients(db, selection);
  if (classCount < classIds.length) {
    throw new ValidationError({
      classIds: { code: 'class_unknown', message: `Expected classes of section "${section}"` },
    });
  }
  if (accountCount < billingAccountIds.length) {
    throw new ValidationError({
      billingAccountIds: {
        code: 'recipient_unknown',
        message: `Expected billing accounts of section "${section}"`,
      },
    });
  }
}

function countDaysBetween(leftDate: string, rightDate: string): number {
  return Math.abs(Date.parse(leftDate) - Date.parse(rightDate)) / DAY_MS;
}

/** Returns the one of `newDates` to which an edit has moved the period due on `issuedDate`, if any. */
function findMovedDate(issuedDate: string, newDates: string[]): string | undefined {
  return (
    newDates.find(date => getMonth(date) === getMonth(issuedDate)) ??
    newDates.find(date => countDaysBetween(date, issuedDate) <= SAME_PERIOD_MAX_DAY_COUNT)
  );
}

/** Omits the dates of issued and skipped periods, also when `dueDates` has moved them. */
function listPlannedDates(dueDates: string[], periods: SchedulePeriod[]): string[] {
  const storedDates = periods.map(period => period.dueDate);
  let plannedDates = dueDates.toSorted();
  for (const { dueDate } of periods.filter(isPeriodClosed)) {
    const newDates = plannedDates.filter(date => !storedDates.includes(date));
    const closedDate = dueDates.includes(dueDate) ? dueDate : findMovedDate(dueDate, newDates);
    plannedDates = plannedDates.filter(date => date !== closedDate);
  }
  return plannedDates;
}

export function isPeriodClosed({ status }: SchedulePeriod): boolean {
  return status === 'issued' || status === 'skipped';
}

function assertRecentDates(dueDates: string[], today: string): void {
  const earliestDate = addDays(today, -DUE_DATE_MAX_AGE_DAY_COUNT);
  if (dueDates.some(date => date < earliestDate)) {
    throw new ValidationError({
      dueDates: { code: 'due_date_too_early', message: `Expected ${earliestDate} or later` },
    });
  }
}

/** Returns what the closed `periods` have left of `totalAmount`. */
function getUndividedCents(totalAmount: string, periods: SchedulePeriod[]): bigint {
  const closedAmount = sumAmounts(periods.filter(isPeriodClosed).map(period => period.amount));
  const cents = toCents(totalAmount) - toCents(closedAmount);
  if (cents <= 0n) {
    throw new ValidationError({
      lines: {
        code: 'total_already_issued',
        message: `Expected a total above the ${closedAmount} of the issued and skipped periods`,
        limit: Number(closedAmount),
      },
    });
  }
  return cents;
}

/** Returns the periods that `fields` leave to issue, given the schedule's current `periods`. */
export function planPeriods(
  { lines, dueDates, isTotalDivided }: ScheduleFields,
  periods: SchedulePeriod[],
  today: string,
): PlannedPeriod[] {
  const { amount } = calculateInvoice(toDraftLines(lines));
  if (toCents(amount) === 0n) {
    throw new ValidationError({
      lines: { code: 'amount_not_positive', message: 'Expected a total above 0.00' },
    });
  }
  const plannedDates = listPlannedDates(dueDates, periods);
  assertRecentDates(plannedDates, today);
  if (!isTotalDivided || plannedDates.length === 0) {
    return plannedDates.map(dueDate => ({ dueDate, amount }));
  }

  const cents = getUndividedCents(amount, periods);
  return plannedDates.map((dueDate, index) => ({
    dueDate,
    amount: fromCents(getEqualShare(cents, plannedDates.length, index)),
  }));
}
