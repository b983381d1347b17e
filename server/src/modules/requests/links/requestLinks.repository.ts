import { sql } from 'kysely';
import type { Database, Transaction } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import { FOLLOW_UP_TYPES } from '../creation/requestCatalog.js';
import type { RequestRow } from '../records/requests.repository.js';
import { OPEN_STATUSES, type RequestLink } from '../records/requests.schemas.js';

export type RequestLinkRow = RequestLink & Pick<RequestRow, 'userId' | 'assigneeId' | 'section'>;

/** Lists the linked requests by number, whoever can read them. */
export async function listRequestLinks(
  db: Database,
  request: RequestRow,
): Promise<RequestLinkRow[]> {
  // These types include those that can be duplicates.
  if (!(request.content.type in FOLLOW_UP_TYPES)) {
    return [];
  }
  const { rows } = await sql<RequestLinkRow>`
    select linked.id, linked.number, linked.status, linked.user_id, linked.assignee_id, linked.section,
      case
        when linked.id = source.duplicate_of_id then 'original'
        when linked.id = source.follow_up_of_id then 'previous'
        when linked.duplicate_of_id = source.id then 'duplicate'
        else 'follow_up'
      end as relation
    from requests as source
    join requests as linked on linked.id = source.duplicate_of_id or linked.id = source.follow_up_of_id
      or linked.duplicate_of_id = source.id or linked.follow_up_of_id = source.id
    where source.id = ${request.id}
    order by linked.number
  `.execute(db);
  return rows;
}

/** One statement locks in id order, so changes to an original and to its duplicate cannot deadlock. */
export async function lockWithDuplicates(
  transaction: Transaction,
  requestIds: string[],
): Promise<void> {
  const anyRequestId = matchAny(requestIds);
  await transaction
    .selectFrom('requests')
    .select('id')
    .where(eb => eb('id', '=', anyRequestId).or('duplicateOfId', '=', anyRequestId))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Returns the ids of the open duplicates of `originalIds`. */
export async function lockOpenDuplicates(
  transaction: Transaction,
  originalIds: string[],
): Promise<string[]> {
  const rows = await transaction
    .selectFrom('requests')
    .select('id')
    .where('duplicateOfId', '=', matchAny(originalIds))
    .where('status', '=', matchAny(OPEN_STATUSES))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return rows.map(row => row.id);
}
