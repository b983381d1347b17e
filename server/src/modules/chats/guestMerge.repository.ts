import { sql } from 'kysely';
import type { Transaction } from '../../database/connection.js';

/** A client id that `toUserId` has already used is replaced, because it must be unique per sender. */
export async function updateMessageSender(
  transaction: Transaction,
  fromUserId: string,
  toUserId: string,
): Promise<void> {
  await sql`
    update messages set
      sender_id = ${toUserId},
      client_id = case
        when client_id in (select client_id from messages where sender_id = ${toUserId}) then id::text
        else client_id
      end
    where sender_id = ${fromUserId}
  `.execute(transaction);
}

export async function copyReadMarks(
  transaction: Transaction,
  fromUserId: string,
  toUserId: string,
): Promise<void> {
  await sql`
    insert into read_marks (thread_id, user_id, sequence_number)
    select thread_id, ${toUserId}, sequence_number from read_marks where user_id = ${fromUserId}
    on conflict do nothing
  `.execute(transaction);
}

/**
 * Moves the messages of `fromThreadId` to `toThreadId`, and renumbers all of them by time. Each
 * reader's mark is set before the first message that this reader had not read in either thread.
 */
export async function mergeMessages(
  transaction: Transaction,
  fromThreadId: string,
  toThreadId: string,
): Promise<void> {
  const threadIds = [fromThreadId, toThreadId];
  await sql`
    with merged as (
      select id, thread_id, sender_id, sequence_number,
        row_number() over (order by sent_at, thread_id = ${fromThreadId}, sequence_number) as new_number
      from messages where thread_id = any(${threadIds})
    ),
    moved as (
      update messages set thread_id = ${toThreadId}, sequence_number = new_number
      from merged where merged.id = messages.id
    )
    insert into read_marks (thread_id, user_id, sequence_number)
    select ${toThreadId}, readers.user_id, coalesce(
      (
        select min(new_number) - 1 from merged
        left join read_marks
          on read_marks.thread_id = merged.thread_id and read_marks.user_id = readers.user_id
        where sender_id <> readers.user_id
          and merged.sequence_number > coalesce(read_marks.sequence_number, 0)
      ),
      (select count(*) from merged)
    )
    from (select distinct user_id from read_marks where thread_id = any(${threadIds})) as readers
    on conflict (thread_id, user_id) do update set sequence_number = excluded.sequence_number
  `.execute(transaction);
}

export async function insertMergedThread(
  transaction: Transaction,
  merge: { id: string; threadId: string },
): Promise<void> {
  await transaction.insertInto('mergedThreads').values(merge).execute();
}
