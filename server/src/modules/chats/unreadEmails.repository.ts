import { sql, type RawBuilder } from 'kysely';
import type { Database, Transaction } from '../../database/connection.js';
import { matchAny } from '../../database/expressions.js';
import { UNREAD_EMAIL_LIMITS } from './chats.limits.js';
import { matchUnreadMessage, selectCappedCount } from './messageConditions.js';
import type { MessageRow } from './messages.repository.js';
import type { ThreadRow } from './threads.repository.js';

type EmailStateKey = { userId: string; threadId: string };

/** Selects the states that have been pending since `cutoff` or earlier. */
export type PendingFilter = { isSummarized: boolean; cutoff: Date };

export type EmailedMessage = Pick<MessageRow, 'senderName' | 'text'> & {
  hasPhoto: boolean;
  sentAt: string;
};

/** One user's view of a thread. A message is new when it is unread and no email has covered it. */
export type PendingThread = EmailStateKey &
  Pick<ThreadRow, 'section' | 'isInInbox' | 'lastSequenceNumber'> & {
    /** The class's name or the listing's title. */
    title: string | null;
    isParticipant: boolean;
    emailedAt: Date | null;
    /** True while a message that an earlier email covered is unread. */
    hasEarlierUnread: boolean;
    newMessageCount: number;
    /** The oldest new messages. Empty for a summary, which quotes none. */
    quotedMessages: EmailedMessage[];
  };

const IS_UNREAD = matchUnreadMessage(sql.ref('states.user_id'));
const IS_NEW = sql<boolean>`${IS_UNREAD} and sequence_number > emailed_sequence_number`;

const QUOTED_MESSAGES = sql`to_json(array(
  select json_build_object(
    'senderName', (select display_name from users where id = sender_id),
    'text', text,
    'hasPhoto', photo_id is not null,
    'sentAt', sent_at
  )
  from messages where ${IS_NEW} and not is_summarized
  order by sequence_number
  limit ${sql.lit(UNREAD_EMAIL_LIMITS.quotedMessageMaxCount)}
))`;

function matchKeys(keys: EmailStateKey[]): RawBuilder<boolean> {
  return sql<boolean>`(user_id, thread_id) in (
    select * from unnest(${keys.map(key => key.userId)}::uuid[], ${keys.map(key => key.threadId)}::uuid[])
  )`;
}

/** Locks the rows in the order of `lockPendingStates`, so that the two cannot deadlock. */
export async function markEmailsPending(
  transaction: Transaction,
  { threadId, sequenceNumber, sentAt }: MessageRow,
  { userIds, isSummarized }: { userIds: string[]; isSummarized: boolean },
): Promise<void> {
  await sql`
    insert into thread_email_states (user_id, thread_id, is_summarized, pending_since, emailed_sequence_number)
    select id, ${threadId}, ${isSummarized}, ${sentAt}, ${sequenceNumber - 1}
    from users where id = any(${userIds}) and email is not null
    order by id
    on conflict (user_id, thread_id) do update set pending_since = excluded.pending_since
    where thread_email_states.pending_since is null
  `.execute(transaction);
}

export async function listPendingUserIds(
  db: Database,
  { isSummarized, cutoff }: PendingFilter,
): Promise<string[]> {
  const rows = await db
    .selectFrom('threadEmailStates')
    .select('userId')
    .distinct()
    .where('isSummarized', '=', isSummarized)
    .where('pendingSince', '<=', cutoff)
    .execute();
  return rows.map(row => row.userId);
}

/** A concurrent message either commits before the locks are granted, or sets its state pending again. */
export function lockPendingStates(
  transaction: Transaction,
  userIds: string[],
  { isSummarized, cutoff }: PendingFilter,
): Promise<EmailStateKey[]> {
  return transaction
    .selectFrom('threadEmailStates')
    .select(['userId', 'threadId'])
    .where('userId', '=', matchAny(userIds))
    .where('isSummarized', '=', isSummarized)
    .where('pendingSince', '<=', cutoff)
    .orderBy('userId')
    .orderBy('threadId')
    .forUpdate()
    .execute();
}

export async function listPendingThreads(
  db: Database,
  keys: EmailStateKey[],
): Promise<PendingThread[]> {
  const { rows } = await sql<PendingThread>`
    select user_id, thread_id, emailed_at, section, is_in_inbox, last_sequence_number,
      coalesce((select name from classes where id = threads.class_id), title) as title,
      exists (
        select from thread_participants where thread_id = threads.id and user_id = states.user_id
      ) as is_participant,
      exists (
        select from messages where ${IS_UNREAD} and sequence_number <= emailed_sequence_number
      ) as has_earlier_unread,
      ${selectCappedCount(IS_NEW)} as new_message_count,
      ${QUOTED_MESSAGES} as quoted_messages
    from thread_email_states as states
    join threads on threads.id = thread_id
    where ${matchKeys(keys)}
    order by is_in_inbox, section, title
  `.execute(db);
  return rows;
}

export async function clearPendingStates(
  transaction: Transaction,
  keys: EmailStateKey[],
): Promise<void> {
  await transaction
    .updateTable('threadEmailStates')
    .set({ pendingSince: null })
    .where(matchKeys(keys))
    .execute();
}

export async function markEmailed(
  transaction: Transaction,
  threads: PendingThread[],
  emailedAt: Date,
): Promise<void> {
  await sql`
    update thread_email_states as states
    set pending_since = null, emailed_at = ${emailedAt}, emailed_sequence_number = emailed.sequence_number
    from unnest(
      ${threads.map(thread => thread.userId)}::uuid[],
      ${threads.map(thread => thread.threadId)}::uuid[],
      ${threads.map(thread => thread.lastSequenceNumber)}::integer[]
    ) as emailed (user_id, thread_id, sequence_number)
    where states.user_id = emailed.user_id and states.thread_id = emailed.thread_id
  `.execute(transaction);
}

export async function deleteEmailStates(transaction: Transaction, userId: string): Promise<void> {
  await transaction.deleteFrom('threadEmailStates').where('userId', '=', userId).execute();
}
