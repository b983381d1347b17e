import { sql, type Insertable, type SelectQueryBuilder, type Updateable } from 'kysely';
import type { BillingSection } from '../../common/schemas.js';
import type { Database, Transaction } from '../../database/connection.js';
import { matchAny } from '../../database/expressions.js';
import type {
  BillingSchedules,
  BillingScheduleStatus,
  DB,
} from '../../database/schema.generated.js';
import type { PeriodRow } from './periods.repository.js';
import type { BillingSchedule, ScheduleCursor } from './schedules.schemas.js';

type DerivedField = 'amount' | 'dueDates' | 'periods' | 'status' | 'createdAt';

/** `classIds` and `billingAccountIds` can include deleted records, which the named lists omit. */
export type ScheduleRow = Omit<BillingSchedule, DerivedField> & {
  periods: PeriodRow[];
  status: BillingScheduleStatus;
  createdAt: Date;
  lastFailureDate: string | null;
};

type ScheduleKey = { authorId: string; section: BillingSection; clientId: string };

function selectSchedules(db: Database): SelectQueryBuilder<DB, 'billingSchedules', ScheduleRow> {
  return db
    .selectFrom('billingSchedules')
    .select(['id', 'title', 'isTotalDivided', 'isDiscountable', 'isSectionWide', 'classIds'])
    .select(['billingAccountIds', 'leadDayCount', 'status', 'createdAt', 'version'])
    .select([
      sql<BillingSection>`section`.as('section'),
      sql<ScheduleRow['lines']>`lines`.as('lines'),
      sql<ScheduleRow['classes']>`to_json(array(
        select json_build_object('id', id, 'name', name) from classes
        where id = any(class_ids) order by name collate natural_order
      ))`.as('classes'),
      sql<ScheduleRow['billingAccounts']>`to_json(array(
        select json_build_object('id', id, 'name', name) from billing_accounts
        where id = any(billing_account_ids) order by name collate natural_order, id
      ))`.as('billingAccounts'),
      sql<PeriodRow[]>`to_json(array(
        select json_build_object('id', id, 'dueDate', due_date, 'amount', amount::text, 'status', status)
        from schedule_periods where schedule_id = billing_schedules.id order by due_date
      ))`.as('periods'),
      sql<string | null>`(
        select max(sent_on) from billing_run_notices
        where source_key = billing_schedules.id::text and kind = 'failed'
      )`.as('lastFailureDate'),
    ]);
}

export function findSchedule(db: Database, id: string): Promise<ScheduleRow | undefined> {
  return selectSchedules(db).where('id', '=', id).executeTakeFirst();
}

/** Newest first. */
export function listSchedulePage(
  db: Database,
  section: BillingSection,
  { cursor, limit }: { cursor: ScheduleCursor | undefined; limit: number },
): Promise<ScheduleRow[]> {
  let query = selectSchedules(db).where('section', '=', section);
  if (cursor) {
    query = query.where(sql<boolean>`(created_at, id) < (${cursor.createdAt}, ${cursor.id})`);
  }
  return query.orderBy('createdAt', 'desc').orderBy('id', 'desc').limit(limit).execute();
}

/** Lists the active schedules of every section that have a period to issue by `issueDate`. */
export function listDueSchedules(db: Database, issueDate: string): Promise<ScheduleRow[]> {
  return selectSchedules(db)
    .where('status', '=', 'active')
    .where(
      sql<boolean>`exists (
        select from schedule_periods
        where schedule_id = billing_schedules.id and schedule_periods.status = 'planned'
          and due_date - lead_day_count <= ${issueDate}
      )`,
    )
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

/** A schedule's lock also covers its periods. Read them in a later statement, which has a new snapshot. */
export async function lockSchedules(transaction: Transaction, ids: string[]): Promise<void> {
  await transaction
    .selectFrom('billingSchedules')
    .select('id')
    .where('id', '=', matchAny(ids))
    .orderBy('id')
    .forUpdate()
    .execute();
}

/** Returns undefined when the author has already used `clientId` in the section. */
export async function insertSchedule(
  transaction: Transaction,
  columns: Insertable<BillingSchedules>,
): Promise<string | undefined> {
  const row = await transaction
    .insertInto('billingSchedules')
    .values(columns)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row?.id;
}

export async function getScheduleIdByClientId(db: Database, key: ScheduleKey): Promise<string> {
  const { id } = await db
    .selectFrom('billingSchedules')
    .select('id')
    .where(eb => eb.and(key))
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateScheduleRow(
  transaction: Transaction,
  id: string,
  columns: Updateable<BillingSchedules>,
): Promise<void> {
  await transaction.updateTable('billingSchedules').set(columns).where('id', '=', id).execute();
}
