import { addDays } from '../../common/dates.js';
import { calculateInvoice } from '../billing/issuing/invoiceLines.js';
import type { PeriodRow } from './periods.repository.js';
import { isPeriodClosed } from './scheduleRules.js';
import type { ScheduleRow } from './schedules.repository.js';
import type { BillingSchedule, SchedulePeriod } from './schedules.schemas.js';

type ScheduleState = Pick<ScheduleRow, 'status' | 'lastFailureDate'>;

function getPeriodStatus(
  { status, lastFailureDate }: ScheduleState,
  period: PeriodRow & { issueDate: string },
  today: string,
): SchedulePeriod['status'] {
  if (period.status !== 'planned') {
    return period.status;
  }
  if (status === 'paused') {
    return period.dueDate < today ? 'skipped' : 'planned';
  }
  if (period.issueDate > today) {
    return 'planned';
  }
  return lastFailureDate === today ? 'failed' : 'issuing';
}

export function toSchedule(
  { lastFailureDate, ...row }: ScheduleRow,
  today: string,
): BillingSchedule {
  const periods = row.periods
    .map(period => ({ ...period, issueDate: addDays(period.dueDate, -row.leadDayCount) }))
    .map(period => ({
      ...period,
      status: getPeriodStatus({ status: row.status, lastFailureDate }, period, today),
    }));

  return {
    ...row,
    amount: calculateInvoice(row.lines).amount,
    classIds: row.classes.map(({ id }) => id),
    billingAccountIds: row.billingAccounts.map(({ id }) => id),
    dueDates: periods.map(period => period.dueDate),
    periods,
    status: row.status !== 'ended' && periods.every(isPeriodClosed) ? 'completed' : row.status,
    createdAt: row.createdAt.toISOString(),
  };
}
