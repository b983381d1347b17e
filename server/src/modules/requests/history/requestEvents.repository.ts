import { sql, type Selectable } from 'kysely';
import type { Database, Transaction } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type { RequestEventKind, RequestEvents } from '../../../database/schema.generated.js';

export type RequestEventRow = Selectable<RequestEvents> & { actorName: string | null };

export type NewRequestEvent = {
  kind: RequestEventKind;
  actorId: string | null;
  text?: string;
  clientId?: string;
  fileId?: string;
};

export async function insertRequestEvents(
  transaction: Transaction,
  requestIds: string[],
  { kind, actorId, text, clientId, fileId }: NewRequestEvent,
  createdAt: Date,
): Promise<void> {
  await sql`
    insert into request_events (request_id, kind, actor_id, text, client_id, file_id, created_at)
    select unnest(${requestIds}::uuid[]), ${kind}, ${actorId}, ${text ?? null}, ${clientId ?? null},
      ${fileId ?? null}, ${createdAt}
  `.execute(transaction);
}

/** Lists the events of `requestIds`, oldest first. */
export function listRequestEvents(db: Database, requestIds: string[]): Promise<RequestEventRow[]> {
  return db
    .selectFrom('requestEvents')
    .leftJoin('users', 'users.id', 'requestEvents.actorId')
    .selectAll('requestEvents')
    .select('users.displayName as actorName')
    .where('requestId', '=', matchAny(requestIds))
    .orderBy('requestEvents.id')
    .execute();
}

/** Returns false when the request has no such attachment. */
export async function deleteAttachmentEvent(
  transaction: Transaction,
  key: { requestId: string; fileId: string },
): Promise<boolean> {
  const { numDeletedRows } = await transaction
    .deleteFrom('requestEvents')
    .where(eb => eb.and(key))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function updateEventActor(
  transaction: Transaction,
  requestIds: string[],
  { fromUserId, toUserId }: { fromUserId: string; toUserId: string },
): Promise<void> {
  await transaction
    .updateTable('requestEvents')
    .set({ actorId: toUserId })
    .where('requestId', '=', matchAny(requestIds))
    .where('actorId', '=', fromUserId)
    .execute();
}
