// SQL fragments for a query in which `threads` is the thread of `messages`.
import { sql, type RawBuilder } from 'kysely';
import { selectBlockedIds } from './blocks.repository.js';
import { UNREAD_MAX_COUNT } from './chats.limits.js';

/** A user id, or a column that holds one. */
type ReaderId = string | RawBuilder<string>;

/** A block does not apply in a shared inbox, where staff write for their team. */
export function matchVisibleMessage(readerId: ReaderId): RawBuilder<boolean> {
  return sql<boolean>`(threads.is_in_inbox or sender_id <> all(${selectBlockedIds(readerId)}))`;
}

/**
 * For the staff of an inbox, who share one unread count, only the last `inbox_unread_count` matches
 * are unread.
 */
export function matchUnreadMessage(readerId: ReaderId): RawBuilder<boolean> {
  return sql<boolean>`(
    messages.thread_id = threads.id
    and messages.sequence_number > coalesce(
      (select sequence_number from read_marks where thread_id = threads.id and user_id = ${readerId}),
      0
    )
    and not is_removed
    and case
      when threads.is_in_inbox and threads.owner_id <> ${readerId}
      then sender_id = threads.owner_id and threads.inbox_unread_count > 0
      else sender_id <> ${readerId} and ${matchVisibleMessage(readerId)}
    end
  )`;
}

/** Counts the messages of one thread that match `condition`, up to UNREAD_MAX_COUNT. */
export function selectCappedCount(condition: RawBuilder<boolean>): RawBuilder<number> {
  return sql<number>`(
    select count(*)::integer from (
      select from messages where ${condition}
      order by sequence_number
      limit ${sql.lit(UNREAD_MAX_COUNT)}
    ) as counted_messages
  )`;
}
