import { sql, type Selectable } from 'kysely';
import { addMilliseconds, MINUTE_MS } from '../../../common/dates.js';
import type { Section } from '../../../common/schemas.js';
import type { Database, Transaction } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type { AssigneePositions, MembershipRole } from '../../../database/schema.generated.js';
import type { Assignee, AssigneeCursor } from '../actions/requestActions.schemas.js';
import { OPEN_STATUSES } from '../records/requests.schemas.js';
import { POSITION_LIFETIME_MINUTES } from '../requests.limits.js';

export type PositionRow = Omit<Selectable<AssigneePositions>, 'requestId'>;

export const ASSIGNABLE_ROLES: MembershipRole[] = ['executor', 'staff', 'manager'];

export async function listAssigneePage(
  db: Database,
  section: Section,
  cursor: AssigneeCursor | undefined,
  limit: number,
): Promise<Assignee[]> {
  const { rows } = await sql<Assignee>`
    select assignees.*, (
      select count(*)::integer from requests
      where assignee_id = assignees.id and status = any(${OPEN_STATUSES})
    ) as open_job_count
    from (
      select users.id, coalesce(display_name, '') collate natural_order as name,
        bool_or(role = 'executor') as is_executor
      from memberships join users on users.id = memberships.user_id
      where section = ${section} and role = any(${ASSIGNABLE_ROLES}) and status = 'active'
      group by users.id
    ) as assignees
    where ${cursor ? sql`(name, id) > (${cursor.name}, ${cursor.id})` : sql`true`}
    order by name, id
    limit ${limit}
  `.execute(db);
  return rows;
}

/** A position that was recorded at or before this time has expired. */
function getPositionCutoff(now: Date): Date {
  return addMilliseconds(now, -POSITION_LIFETIME_MINUTES * MINUTE_MS);
}

export function findPosition(
  db: Database,
  requestId: string,
  now: Date,
): Promise<PositionRow | undefined> {
  return db
    .selectFrom('assigneePositions')
    .select(['lat', 'lon', 'recordedAt'])
    .where('requestId', '=', requestId)
    .where('recordedAt', '>', getPositionCutoff(now))
    .executeTakeFirst();
}

export async function upsertPosition(
  transaction: Transaction,
  requestId: string,
  position: PositionRow,
): Promise<void> {
  await transaction
    .insertInto('assigneePositions')
    .values({ requestId, ...position })
    .onConflict(conflict => conflict.column('requestId').doUpdateSet(position))
    .execute();
}

export async function deletePositions(
  transaction: Transaction,
  requestIds: string[],
): Promise<void> {
  await transaction
    .deleteFrom('assigneePositions')
    .where('requestId', '=', matchAny(requestIds))
    .execute();
}

export async function deleteExpiredPositionRows(db: Database, now: Date): Promise<void> {
  await db
    .deleteFrom('assigneePositions')
    .where('recordedAt', '<=', getPositionCutoff(now))
    .execute();
}
