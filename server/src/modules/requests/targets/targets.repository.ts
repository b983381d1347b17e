import { sql } from 'kysely';
import type { TimeRange } from '../../../common/dates.js';
import type { Section } from '../../../common/schemas.js';
import type { Database, Transaction } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import { requestStatusSchema } from '../records/requests.schemas.js';
import {
  DAY_MINUTES,
  type SectionTarget,
  type Target,
  type TypeStatistics,
} from './targets.schemas.js';

export type TargetMinutes = Record<Target['type'], number>;

const DEFAULT_TARGET_MINUTES: TargetMinutes = {
  taxi: 15,
  car_pass: 60,
  guest_pass: 60,
  problem: 2 * DAY_MINUTES,
  certificate: 3 * DAY_MINUTES,
  application: 5 * DAY_MINUTES,
  city_problem: 7 * DAY_MINUTES,
  benefit: 14 * DAY_MINUTES,
};

export async function getTargetMinutes(db: Database, section: Section): Promise<TargetMinutes> {
  const rows = await db
    .selectFrom('requestTargets')
    .select(['type', 'minutes'])
    .where('section', '=', section)
    .execute();
  return {
    ...DEFAULT_TARGET_MINUTES,
    ...Object.fromEntries(rows.map(({ type, minutes }) => [type, minutes])),
  };
}

export async function upsertTarget(transaction: Transaction, target: SectionTarget): Promise<void> {
  await transaction
    .insertInto('requestTargets')
    .values(target)
    .onConflict(conflict =>
      conflict.columns(['section', 'type']).doUpdateSet({ minutes: target.minutes }),
    )
    .execute();
}

/** Skips the requests that are fulfilled or have their own date. */
export async function applyTarget(
  transaction: Transaction,
  requestIds: string[],
  minutes: number,
): Promise<void> {
  await transaction
    .updateTable('requests')
    .set({ dueAt: sql`created_at + make_interval(mins => ${minutes})` })
    .where('id', '=', matchAny(requestIds))
    .where('hasOwnDueTime', 'is', false)
    .where('fulfilledAt', 'is', null)
    .execute();
}

export function countRequestsByType(
  db: Database,
  section: Section,
  { start, end }: TimeRange,
): Promise<TypeStatistics[]> {
  // The status precedes created_at in requests_section_index.
  const isReceived = sql<boolean>`(
    status = any(${requestStatusSchema.options}) and created_at >= ${start} and created_at < ${end}
  )`;
  const isFulfilled = sql<boolean>`(fulfilled_at >= ${start} and fulfilled_at < ${end})`;
  const isOnTime = sql<boolean>`${isFulfilled} and fulfilled_at <= due_at`;
  return db
    .selectFrom('requests')
    .select([
      'type',
      sql<number>`count(*) filter (where ${isReceived})::integer`.as('receivedCount'),
      sql<number>`count(*) filter (where ${isFulfilled})::integer`.as('fulfilledCount'),
      sql<number>`count(*) filter (where ${isOnTime})::integer`.as('onTimeCount'),
    ])
    .where('section', '=', section)
    .where(eb => eb.or([isReceived, isFulfilled]))
    .groupBy('type')
    .orderBy('type')
    .execute();
}
