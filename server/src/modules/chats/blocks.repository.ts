import { sql, type RawBuilder } from 'kysely';
import type { Database, Transaction } from '../../database/connection.js';
import type { BlockCursor } from './blocks.schemas.js';

export type BlockKey = { blockerId: string; blockedId: string };

type BlockedUserRow = { id: string; name: string | null; blockedAt: Date };

/** An array, which PostgreSQL reads once per statement when `blockerId` is a value. */
export function selectBlockedIds(blockerId: string | RawBuilder<string>): RawBuilder<string[]> {
  return sql<string[]>`array(select blocked_id from user_blocks where blocker_id = ${blockerId})`;
}

export async function listBlockerIds(db: Database, blockedId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('userBlocks')
    .select('blockerId')
    .where('blockedId', '=', blockedId)
    .execute();
  return rows.map(row => row.blockerId);
}

export function listBlockedUserPage(
  db: Database,
  blockerId: string,
  cursor: BlockCursor | undefined,
  limit: number,
): Promise<BlockedUserRow[]> {
  let query = db
    .selectFrom('userBlocks')
    .innerJoin('users', 'users.id', 'blockedId')
    .select(['id', 'displayName as name', 'userBlocks.createdAt as blockedAt'])
    .where('blockerId', '=', blockerId);
  if (cursor) {
    query = query.where(
      sql<boolean>`(user_blocks.created_at, id) < (${cursor.blockedAt}, ${cursor.id})`,
    );
  }
  return query.orderBy('blockedAt', 'desc').orderBy('id', 'desc').limit(limit).execute();
}

/** Lists the blocker's threads outside the inboxes, in which the other user is or has written. */
export async function listAffectedThreadIds(
  db: Database,
  { blockerId, blockedId }: BlockKey,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from threads
    where id = any(array(select thread_id from thread_participants where user_id = ${blockerId}))
      and not is_in_inbox
      and (
        id = any(array(select thread_id from thread_participants where user_id = ${blockedId}))
        or exists (select from messages where thread_id = threads.id and sender_id = ${blockedId})
      )
  `.execute(db);
  return rows.map(row => row.id);
}

export async function insertBlock(
  transaction: Transaction,
  key: BlockKey,
  createdAt: Date,
): Promise<void> {
  await transaction
    .insertInto('userBlocks')
    .values({ ...key, createdAt })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function deleteBlocks(
  transaction: Transaction,
  filter: Pick<BlockKey, 'blockerId'> | Pick<BlockKey, 'blockedId'>,
): Promise<void> {
  await transaction
    .deleteFrom('userBlocks')
    .where(eb => eb.and(filter))
    .execute();
}
