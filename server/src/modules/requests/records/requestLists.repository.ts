import { sql } from 'kysely';
import type { Section } from '../../../common/schemas.js';
import type { Database } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type { RequestType } from '../creation/requestCatalog.js';
import { selectRequests, type RequestRow } from './requests.repository.js';
import {
  OPEN_STATUSES,
  type QueueScope,
  type QueueTotals,
  type RequestCursor,
  type RequestStatus,
} from './requests.schemas.js';

type RequestPageFilter = {
  /** The values of the leading columns of an index. */
  columns: {
    userId?: string;
    assigneeId?: string;
    section?: Section;
    type?: RequestType;
    clientId?: string;
  };
  visibleSections: Section[] | undefined;
  statuses: RequestStatus[];
  direction: 'asc' | 'desc';
  cursor: RequestCursor | undefined;
  limit: number;
};

/**
 * Reads at most `limit` index entries for each status and merges them, so the cost of a page does
 * not depend on the number of requests.
 */
export function listRequestPage(
  db: Database,
  { columns, visibleSections, statuses, direction, cursor, limit }: RequestPageFilter,
): Promise<RequestRow[]> {
  let statusPage = db
    .selectFrom('requests')
    .select(['id', 'createdAt', 'number'])
    .where(eb => eb.and(columns))
    .where('status', '=', sql<RequestStatus>`listed_status`)
    .orderBy('createdAt', direction)
    .orderBy('number', direction)
    .limit(limit);
  if (visibleSections) {
    statusPage = statusPage.where('section', '=', matchAny(visibleSections));
  }
  if (cursor) {
    statusPage = statusPage.where(
      sql`(created_at, number)`,
      direction === 'asc' ? '>' : '<',
      sql`(${new Date(cursor.createdAt)}, ${cursor.number})`,
    );
  }

  const pageIds = sql<string>`any(array(
    select id from unnest(${statuses}::request_status[]) as listed_status, lateral ${statusPage} as page
    order by (created_at, number) ${sql.raw(direction)}
    limit ${limit}
  ))`;
  return selectRequests(db)
    .where('requests.id', '=', pageIds)
    .orderBy('requests.createdAt', direction)
    .orderBy('requests.number', direction)
    .execute();
}

export function countOpenRequests(db: Database, scope: QueueScope): Promise<QueueTotals> {
  return db
    .selectFrom('requests')
    .select([
      sql<number>`count(*) filter (where status = 'new')::integer`.as('newCount'),
      sql<number>`count(*) filter (where status = 'accepted')::integer`.as('acceptedCount'),
      sql<number>`count(*) filter (where status = 'in_progress')::integer`.as('inProgressCount'),
    ])
    .where(eb => eb.and(scope))
    .where('status', '=', matchAny(OPEN_STATUSES))
    .executeTakeFirstOrThrow();
}

export async function listBookedCleaningSlots(db: Database, date: string): Promise<string[]> {
  // The literals match the predicate of requests_cleaning_slot_key; parameters would not.
  const { rows } = await sql<{ slot: string }>`
    select fields ->> 'slot' as slot from requests
    where type = 'cleaning' and status not in ('rejected', 'cancelled') and fields ->> 'date' = ${date}
  `.execute(db);
  return rows.map(row => row.slot);
}
