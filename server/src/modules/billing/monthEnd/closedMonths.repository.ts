import { sql } from 'kysely';
import type { Database, Transaction } from '../../../database/connection.js';
import type { ReportPeriod } from './monthEnd.schemas.js';

/** A month is closed with any later one. */
export async function isMonthClosed(
  db: Database,
  { section, firstDate }: ReportPeriod,
): Promise<boolean> {
  const closedMonth = await db
    .selectFrom('closedMonths')
    .select('month')
    .where('section', '=', section)
    .where('month', '>=', firstDate)
    .executeTakeFirst();
  return closedMonth !== undefined;
}

export async function insertClosedMonth(
  transaction: Transaction,
  { section, firstDate }: ReportPeriod,
): Promise<void> {
  await transaction
    .insertInto('closedMonths')
    .values({ section, month: firstDate })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Opens a closed month and all later ones. The month before it stays closed. */
export async function reopenMonths(
  transaction: Transaction,
  { section, firstDate }: ReportPeriod,
): Promise<void> {
  await transaction.deleteFrom('closedMonths').where('section', '=', section).execute();
  await transaction
    .insertInto('closedMonths')
    .values({ section, month: sql`${firstDate}::date - interval '1 month'` })
    .execute();
}
