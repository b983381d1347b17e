import type { Database, Transaction } from '../../database/connection.js';
import { UNREAD_MAX_COUNT } from './chats.limits.js';

type ReadMarkKey = { threadId: string; userId: string };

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

export async function deleteReadMarks(transaction: Transaction, userId: string): Promise<void> {
  await transaction.deleteFrom('readMarks').where('userId', '=', userId).execute();
}
