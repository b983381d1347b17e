import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database, Transaction } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type {
  Passes,
  RequestEventKind,
  RequestStatus,
} from '../../../database/schema.generated.js';
import { PASS_TYPES } from '../creation/requestCatalog.js';
import { contentObject, type RequestRow } from '../records/requests.repository.js';
import type { PassCursor } from './passes.schemas.js';

export type PassRow = Selectable<Passes>;

/** A status change that a pass's request makes when the time in `timeColumn` is reached. */
export type PassStep = {
  timeColumn: 'validFrom' | 'validTo';
  fromStatus: RequestStatus;
  toStatus: RequestStatus;
  eventKind: RequestEventKind;
};

/** The predicate of the partial index of open requests. */
const isOpen = sql<boolean>`priority_rank is not null`;

/** Returns false, and inserts nothing, when another pass has the same code. */
export async function insertPass(
  transaction: Transaction,
  pass: Insertable<Passes>,
): Promise<boolean> {
  const insertedPass = await transaction
    .insertInto('passes')
    .values(pass)
    .onConflict(conflict => conflict.column('code').doNothing())
    .returning('id')
    .executeTakeFirst();
  return insertedPass !== undefined;
}

/** Returns those of `requestIds` that had a pass to revoke. */
export async function revokePasses(
  transaction: Transaction,
  requestIds: string[],
  { validAfter = new Date(0) } = {},
): Promise<string[]> {
  const passes = await transaction
    .updateTable('passes')
    .set({ isRevoked: true })
    .where('requestId', '=', matchAny(requestIds))
    .where('isRevoked', 'is', false)
    .where('validTo', '>', validAfter)
    .returning('requestId')
    .execute();
  return passes.map(pass => pass.requestId);
}

export function listUsablePassPage(
  db: Database,
  filter: { userId: string; now: Date; cursor: PassCursor | undefined; limit: number },
): Promise<PassRow[]> {
  const { userId, now, cursor, limit } = filter;
  let query = db
    .selectFrom('passes')
    .selectAll()
    .where('requestId', 'in', db.selectFrom('requests').select('id').where('userId', '=', userId))
    .where('isRevoked', 'is', false)
    .where('validTo', '>', now);
  if (cursor) {
    query = query.where(sql<boolean>`(valid_to, id) > (${new Date(cursor.validTo)}, ${cursor.id})`);
  }
  return query.orderBy('validTo').orderBy('id').limit(limit).execute();
}

export function listNewPassRequests(db: Database): Promise<Pick<RequestRow, 'id' | 'content'>[]> {
  return db
    .selectFrom('requests')
    .select(['id', contentObject.as('content')])
    .where(isOpen)
    .where('status', '=', 'new')
    .where('type', '=', matchAny(PASS_TYPES))
    .execute();
}

/** Returns the ids of the requests for which `step` is due. Those that are locked wait for a later call. */
export async function lockDueRequests(
  transaction: Transaction,
  step: PassStep,
  { now, limit }: { now: Date; limit: number },
): Promise<string[]> {
  const rows = await transaction
    .selectFrom('requests')
    .innerJoin('passes', 'passes.requestId', 'requests.id')
    .select('requests.id')
    .where(isOpen)
    .where('status', '=', step.fromStatus)
    .where(step.timeColumn, '<=', now)
    .limit(limit)
    .forNoKeyUpdate('requests')
    .skipLocked()
    .execute();
  return rows.map(row => row.id);
}

/** Dates each event by its pass, but never before the request's previous step. */
export async function insertStepEvents(
  transaction: Transaction,
  requestIds: string[],
  step: PassStep,
): Promise<void> {
  await sql`
    insert into request_events (request_id, kind, created_at)
    select request_id, ${step.eventKind}, greatest(${sql.ref(step.timeColumn)}, (
      select max(created_at) from request_events
      where request_id = passes.request_id and request_events.kind in ('accepted', 'started')
    ))
    from passes where request_id = any(${requestIds})
  `.execute(transaction);
}
