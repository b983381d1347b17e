import type { Transaction } from '../../database/connection.js';
import type { SchedulePeriodStatus } from '../../database/schema.generated.js';

/** `amount` is one invoice before standing discounts. */
export type PlannedPeriod = { dueDate: string; amount: string };
export type PeriodRow = PlannedPeriod & { id: string; status: SchedulePeriodStatus };

// Each of these needs the schedule's lock.

export async function replacePlannedPeriods(
  transaction: Transaction,
  scheduleId: string,
  periods: PlannedPeriod[],
): Promise<void> {
  await transaction
    .deleteFrom('schedulePeriods')
    .where('scheduleId', '=', scheduleId)
    .where('status', '=', 'planned')
    .execute();
  if (periods.length > 0) {
    await transaction
      .insertInto('schedulePeriods')
      .values(periods.map(period => ({ ...period, scheduleId })))
      .execute();
  }
}

export async function skipPeriodsDueBefore(
  transaction: Transaction,
  scheduleId: string,
  date: string,
): Promise<void> {
  await transaction
    .updateTable('schedulePeriods')
    .set({ status: 'skipped' })
    .where('scheduleId', '=', scheduleId)
    .where('status', '=', 'planned')
    .where('dueDate', '<', date)
    .execute();
}

export async function setPeriodStatus(
  transaction: Transaction,
  periodId: string,
  status: SchedulePeriodStatus,
): Promise<void> {
  await transaction
    .updateTable('schedulePeriods')
    .set({ status })
    .where('id', '=', periodId)
    .execute();
}
