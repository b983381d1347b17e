import {
  sql,
  type Insertable,
  type Selectable,
  type SelectQueryBuilder,
  type Updateable,
} from 'kysely';
import type { Database, Transaction } from '../../database/connection.js';
import { matchAny } from '../../database/expressions.js';
import type { DB, Messages } from '../../database/schema.generated.js';
import { matchVisibleMessage } from './messageConditions.js';

export type MessageContentRow = Selectable<Messages> & { senderName: string | null };
export type MessageRow = MessageContentRow & { readBy: string[] };

type MessageKey =
  { id: string; threadId?: string } | { senderId: string; clientId: string } | { photoId: string };

export const SENDER_NAME = sql<string | null>`
  (select display_name from users where id = messages.sender_id)
`.as('senderName');

const READER_IDS = sql<string[]>`array(
  select user_id from read_marks
  where thread_id = messages.thread_id and sequence_number >= messages.sequence_number
    and user_id <> messages.sender_id
)`.as('readBy');

function selectMessages(db: Database): SelectQueryBuilder<DB, 'messages', MessageRow> {
  return db.selectFrom('messages').selectAll('messages').select([SENDER_NAME, READER_IDS]);
}

export function findMessage(db: Database, key: MessageKey): Promise<MessageRow | undefined> {
  return selectMessages(db)
    .where(eb => eb.and(key))
    .executeTakeFirst();
}

/** Omits the messages that a block hides from `readerId`. `before` is a sequence number. */
export function listMessagePage(
  db: Database,
  { threadId, readerId }: { threadId: string; readerId: string },
  { before, limit }: { before: number | undefined; limit: number },
): Promise<MessageRow[]> {
  let query = selectMessages(db)
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .where('threadId', '=', threadId)
    .where(matchVisibleMessage(readerId));
  if (before !== undefined) {
    query = query.where('sequenceNumber', '<', before);
  }
  return query.orderBy('sequenceNumber', 'desc').limit(limit).execute();
}

export function insertMessage(
  transaction: Transaction,
  values: Insertable<Messages>,
): Promise<MessageRow> {
  return transaction
    .insertInto('messages')
    .values(values)
    .returningAll()
    .returning([SENDER_NAME, READER_IDS])
    .executeTakeFirstOrThrow();
}

export async function updateMessage(
  transaction: Transaction,
  messageId: string,
  changes: Updateable<Messages>,
): Promise<void> {
  await transaction.updateTable('messages').set(changes).where('id', '=', messageId).execute();
}

export async function listThreadIdsBySender(db: Database, senderId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('messages')
    .select('threadId')
    .distinct()
    .where('senderId', '=', senderId)
    .execute();
  return rows.map(row => row.threadId);
}

export function deleteMessages(
  transaction: Transaction,
  threadIds: string[],
  filter: { senderId?: string },
): Promise<Pick<MessageRow, 'id' | 'photoId' | 'reportedAt'>[]> {
  return transaction
    .deleteFrom('messages')
    .where('threadId', '=', matchAny(threadIds))
    .where(eb => eb.and(filter))
    .returning(['id', 'photoId', 'reportedAt'])
    .execute();
}
