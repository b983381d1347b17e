import { sql } from 'kysely';
import type { Database, Transaction } from '../../database/connection.js';
import { UNREAD_MAX_COUNT } from './chats.limits.js';
import { matchUnreadMessage } from './messageConditions.js';
import type { MessageRow } from './messages.repository.js';

type ReadMarkKey = { threadId: string; userId: string };

export type UnreadMessageRow = Pick<MessageRow, 'senderName' | 'text'> & { readerId: string };

/** Returns 0 when the user has read nothing. */
export async function getReadSequenceNumber(db: Database, key: ReadMarkKey): Promise<number> {
  const row = await db
    .selectFrom('readMarks')
    .select('sequenceNumber')
    .where(eb => eb.and(key))
    .executeTakeFirst();
  return row?.sequenceNumber ?? 0;
}

export async function upsertReadMark(
  transaction: Transaction,
  key: ReadMarkKey,
  sequenceNumber: number,
): Promise<void> {
  await transaction
    .insertInto('readMarks')
    .values({ ...key, sequenceNumber })
    .onConflict(conflict =>
      conflict.columns(['threadId', 'userId']).doUpdateSet({ sequenceNumber }),
    )
    .execute();
}

/** Lists the sender of each message after `sequenceNumber`, for the last UNREAD_MAX_COUNT of them. */
export async function listSenderIdsAfter(
  db: Database,
  threadId: string,
  sequenceNumber: number,
): Promise<string[]> {
  const rows = await db
    .selectFrom('messages')
    .select('senderId')
    .where('threadId', '=', threadId)
    .where('sequenceNumber', '>', sequenceNumber)
    .orderBy('sequenceNumber', 'desc')
    .limit(UNREAD_MAX_COUNT)
    .execute();
  return rows.map(row => row.senderId);
}

/** Counts the owner's messages after `sequenceNumber`, except removed ones. */
export async function countInboxMessagesAfter(
  db: Database,
  threadId: string,
  sequenceNumber: number,
): Promise<number> {
  const { messageCount } = await db
    .selectFrom('messages')
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .select(sql<number>`count(*)::integer`.as('messageCount'))
    .where('threadId', '=', threadId)
    .where('sequenceNumber', '>', sequenceNumber)
    .whereRef('senderId', '=', 'ownerId')
    .where('isRemoved', '=', false)
    .executeTakeFirstOrThrow();
  return messageCount;
}

export async function findFirstUnreadNumber(
  db: Database,
  { threadId, userId }: ReadMarkKey,
): Promise<number | null> {
  const { rows } = await sql<{ sequenceNumber: number | null }>`
    select (select min(sequence_number) from messages where ${matchUnreadMessage(userId)}) as sequence_number
    from threads where id = ${threadId}
  `.execute(db);
  return rows[0]?.sequenceNumber ?? null;
}

/** The unread messages of an inbox are the owner's last `inbox_unread_count`. */
export async function findFirstInboxUnreadNumber(
  db: Database,
  threadId: string,
): Promise<number | null> {
  const { rows } = await sql<{ sequenceNumber: number | null }>`
    select min(sequence_number) as sequence_number
    from threads cross join lateral (
      select sequence_number from messages
      where thread_id = threads.id and sender_id = owner_id and not is_removed
      order by sequence_number desc
      limit inbox_unread_count
    ) as unread_messages
    where threads.id = ${threadId}
  `.execute(db);
  return rows[0]?.sequenceNumber ?? null;
}

/** Lists the newest unread message of each of `readerIds` who has one. */
export async function listLastUnreadMessages(
  db: Database,
  threadId: string,
  readerIds: string[],
): Promise<UnreadMessageRow[]> {
  const { rows } = await sql<UnreadMessageRow>`
    select reader_id, text, (select display_name from users where id = sender_id) as sender_name
    from threads
    cross join unnest(${readerIds}::uuid[]) as reader_id
    cross join lateral (
      select text, sender_id from messages where ${matchUnreadMessage(sql.ref('reader_id'))}
      order by sequence_number desc
      limit 1
    ) as last_message
    where threads.id = ${threadId}
  `.execute(db);
  return rows;
}

export async function deleteReadMarks(transaction: Transaction, userId: string): Promise<void> {
  await transaction.deleteFrom('readMarks').where('userId', '=', userId).execute();
}
