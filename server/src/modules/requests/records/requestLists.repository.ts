import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Section } from '../../../common/schemas.js';
import type { Database } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type { DB } from '../../../database/schema.generated.js';
import type { RequestType } from '../creation/requestCatalog.js';
import { selectRequests, type RequestRow } from './requests.repository.js';
import type {
  PriorityCursor,
  QueueScope,
  QueueTotals,
  RequestCursor,
  RequestStatus,
} from './requests.schemas.js';
import { matchRequestFields, selectMatchingAuthors } from './requestSearch.repository.js';

export type RequestSort =
  | { order: 'oldest' | 'newest'; cursor: RequestCursor | undefined }
  | { order: 'priority'; cursor: PriorityCursor | undefined };

export type RequestPageFilter = {
  /** The values of the leading columns of an index. */
  columns: {
    userId?: string;
    assigneeId?: string;
    section?: Section;
    type?: RequestType;
    clientId?: string;
  };
  visibleSections?: Section[];
  statuses: RequestStatus[];
  /** Selects the requests that are late at this time. */
  lateAt?: Date;
  isUnassigned?: boolean;
  search?: string;
  sort: RequestSort;
  limit: number;
};

type RequestQuery = SelectQueryBuilder<DB, 'requests', object>;

/** False for an issued pass and a duplicate, which close by themselves. */
const needsWork = sql<boolean>`priority_rank < 3`;

function matchLate(now: Date): RawBuilder<boolean> {
  return sql`(${needsWork} and fulfilled_at is null and due_at < ${now})`;
}

function getSortColumns({ order }: RequestSort): RawBuilder<unknown> {
  return order === 'priority' ? sql`priority_rank, due_at, number` : sql`created_at, number`;
}

function getOrdering(sort: RequestSort): RawBuilder<unknown> {
  return sort.order === 'newest' ? sql`created_at desc, number desc` : getSortColumns(sort);
}

function getCursorValues({ order, cursor }: RequestSort): unknown[] | undefined {
  return order === 'priority'
    ? cursor && [cursor.priorityRank, new Date(cursor.dueAt), cursor.number]
    : cursor && [new Date(cursor.createdAt), cursor.number];
}

/** Selects one page of ids and sort columns, by every condition except the status and the search. */
function selectSortKeys(db: Database, filter: RequestPageFilter): RequestQuery {
  const { columns, visibleSections, lateAt, isUnassigned, sort, limit } = filter;
  const cursorValues = getCursorValues(sort);
  const baseQuery = db
    .selectFrom('requests')
    .where(eb => eb.and(columns))
    .orderBy(getOrdering(sort))
    .limit(limit);
  // The condition selects the partial indexes of open requests.
  let query: RequestQuery =
    sort.order === 'priority'
      ? baseQuery
          .select(['id', 'priorityRank', 'dueAt', 'number'])
          .where('priorityRank', 'is not', null)
      : baseQuery.select(['id', 'createdAt', 'number']);

  if (visibleSections) {
    query = query.where('section', '=', matchAny(visibleSections));
  }
  if (lateAt) {
    query = query.where(matchLate(lateAt));
  }
  if (isUnassigned) {
    query = query.where('assigneeId', 'is', null).where(needsWork);
  }
  if (cursorValues) {
    const operator = sort.order === 'newest' ? '<' : '>';
    query = query.where(sql`(${getSortColumns(sort)})`, operator, sql`(${sql.join(cursorValues)})`);
  }
  return query;
}

/**
 * Reads one page of index entries for each status, so that the cost does not depend on the length
 * of the history. A search does so for each author too, but reads every match of `matchRequestFields`.
 */
function selectCandidates(db: Database, filter: RequestPageFilter): RawBuilder<unknown> {
  const { statuses, search, sort, limit } = filter;
  const page = selectSortKeys(db, filter);
  const listedStatuses = sql`unnest(${statuses}::request_status[]) as listed_status`;
  const statusPage = page.where('status', '=', sql<RequestStatus>`listed_status`);
  if (!search) {
    return sql`select page.* from ${listedStatuses}, lateral ${statusPage} as page`;
  }

  // With OR instead of coalesce, the planner expects one row, and sorts the author's whole history.
  const authorPage = statusPage.where(sql<boolean>`
    user_id = authors.user_id
    and coalesce(membership_id = authors.membership_id, authors.membership_id is null)
  `);
  // An author and status can contribute to the page only if their first request does.
  const leadingAuthors = sql`
    select authors.*, listed_status
    from (${selectMatchingAuthors(search)}) as authors, ${listedStatuses},
      lateral ${authorPage.limit(1)} as first_request
    order by ${getOrdering(sort)}
    limit ${limit}
  `;
  return sql`
    select page.* from (${leadingAuthors}) as authors, lateral ${authorPage} as page
    union ${page.where('status', '=', matchAny(statuses)).where(matchRequestFields(search))}
  `;
}

export function listRequestPage(db: Database, filter: RequestPageFilter): Promise<RequestRow[]> {
  const ordering = getOrdering(filter.sort);
  const pageIds = sql<string>`any(array(
    select id from (${selectCandidates(db, filter)}) as candidates
    order by ${ordering}
    limit ${filter.limit}
  ))`;
  return selectRequests(db).where('requests.id', '=', pageIds).orderBy(ordering).execute();
}

export function countOpenRequests(
  db: Database,
  scope: QueueScope,
  now: Date,
): Promise<QueueTotals> {
  return db
    .selectFrom('requests')
    .select([
      sql<number>`count(*) filter (where status = 'new')::integer`.as('newCount'),
      sql<number>`count(*) filter (where status = 'accepted')::integer`.as('acceptedCount'),
      sql<number>`count(*) filter (where status = 'in_progress')::integer`.as('inProgressCount'),
      sql<number>`count(*) filter (where ${matchLate(now)})::integer`.as('lateCount'),
    ])
    .where(eb => eb.and(scope))
    .where('priorityRank', 'is not', null)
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
