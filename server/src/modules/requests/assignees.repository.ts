import { sql, type Selectable } from 'kysely';
import type { Section } from '../../common/schemas.js';
import type { Database, Transaction } from '../../database/connection.js';
import { matchAny } from '../../database/expressions.js';
import type { AssigneePositions, MembershipRole } from '../../database/schema.generated.js';
import type { Assignee, AssigneeCursor } from './requestActions.schemas.js';
import { OPEN_STATUSES } from './requests.schemas.js';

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

export function findPosition(db: Database, requestId: string): Promise<PositionRow | undefined> {
  return db
    .selectFrom('assigneePositions')
    .select(['lat', 'lon', 'recordedAt'])
    .where('requestId', '=', requestId)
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
