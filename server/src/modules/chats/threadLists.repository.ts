import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Section } from '../../common/schemas.js';
import type { Database } from '../../database/connection.js';
import type { DB } from '../../database/schema.generated.js';
import { MESSAGE_PREVIEW_LENGTH, UNREAD_MAX_COUNT } from './chats.limits.js';
import {
  IS_FORMER_MENTOR,
  matchThreadId,
  MEMBER_IDS,
  type ThreadRow,
} from './threads.repository.js';
import type { SectionUnreadMessages, Thread, ThreadCursor } from './threads.schemas.js';

export type ThreadSummaryRow = ThreadRow &
  Pick<Thread, 'contactName' | 'ownerMemberships' | 'lastMessage' | 'unreadCount'> & {
    className: string | null;
    mergedThreadIds: string[] | null;
  };

type PageBounds = { cursor: ThreadCursor | undefined; limit: number };

/** Counts, for the `threads` row of the enclosing query, the messages after the user's read mark. */
function selectOwnUnreadCount(userId: string): RawBuilder<number> {
  return sql<number>`(
    select count(*)::integer from (
      select from messages
      where thread_id = threads.id and sender_id <> ${userId} and not is_removed
        and sequence_number > coalesce(
          (select sequence_number from read_marks where thread_id = threads.id and user_id = ${userId}),
          0
        )
      order by sequence_number
      limit ${sql.lit(UNREAD_MAX_COUNT)}
    ) as unread_messages
  )`;
}

const INBOX_UNREAD_COUNT = sql<number>`least(inbox_unread_count, ${sql.lit(UNREAD_MAX_COUNT)})`;

// A mentor sees only the owner's children in that mentor's classes.
const OWNER_MEMBERSHIPS = sql<Thread['ownerMemberships']>`(
  select coalesce(json_agg(json_build_object(
    'section', memberships.section,
    'role', role,
    'billingAccountName', billing_accounts.name,
    'className', classes.name
  ) order by memberships.created_at), '[]')
  from memberships
  left join billing_accounts on billing_accounts.id = billing_account_id
  left join classes on classes.id = billing_accounts.class_id
  where user_id = threads.owner_id and memberships.section = threads.section and status = 'active'
    and (threads.is_in_inbox or classes.mentor_id = threads.recipient_id)
)`;

function selectSummaries(
  db: Database,
  userId: string,
): SelectQueryBuilder<DB, 'threads', ThreadSummaryRow> {
  return db
    .selectFrom('threads')
    .selectAll()
    .select([
      MEMBER_IDS,
      IS_FORMER_MENTOR,
      sql<string[] | null>`
        (select array_agg(id) from merged_threads where thread_id = threads.id)
      `.as('mergedThreadIds'),
      OWNER_MEMBERSHIPS.as('ownerMemberships'),
      sql<string | null>`(select name from classes where id = threads.class_id)`.as('className'),
      sql<string | null>`(
        select display_name from users
        where id = case when owner_id = ${userId} then recipient_id else owner_id end
      )`.as('contactName'),
      sql<Thread['lastMessage']>`(
        select json_build_object(
          'senderName', (select display_name from users where id = sender_id),
          'isOwn', sender_id = ${userId},
          'text', left(text, ${sql.lit(MESSAGE_PREVIEW_LENGTH)}),
          'hasAttachment', photo_id is not null,
          'isRemoved', is_removed
        )
        from messages where thread_id = threads.id order by sequence_number desc limit 1
      )`.as('lastMessage'),
      sql<number>`
        case when is_in_inbox and owner_id <> ${userId} then ${INBOX_UNREAD_COUNT}
        else ${selectOwnUnreadCount(userId)} end
      `.as('unreadCount'),
    ]);
}

function matchParticipant(userId: string): RawBuilder<boolean> {
  // With an array the planner always reads `threads` by primary key.
  return sql<boolean>`
    threads.id = any(array(select thread_id from thread_participants where user_id = ${userId}))
  `;
}

export function findThreadSummary(
  db: Database,
  userId: string,
  threadId: string,
): Promise<ThreadSummaryRow | undefined> {
  return selectSummaries(db, userId).where(matchThreadId(threadId)).executeTakeFirst();
}

/** Class threads without a message come last. */
export function listOwnThreadPage(
  db: Database,
  userId: string,
  { section, cursor, limit }: PageBounds & { section?: Section },
): Promise<ThreadSummaryRow[]> {
  const sortKey = sql`coalesce(last_message_at, '-infinity')`;
  let query = selectSummaries(db, userId)
    .where(matchParticipant(userId))
    .where(eb => eb('lastMessageAt', 'is not', null).or('classId', 'is not', null));
  if (section) {
    query = query.where('section', '=', section);
  }
  if (cursor) {
    const cursorKey = cursor.lastMessageAt ?? '-infinity';
    query = query.where(sql<boolean>`(${sortKey}, id) < (${cursorKey}, ${cursor.id})`);
  }
  return query.orderBy(sortKey, 'desc').orderBy('id', 'desc').limit(limit).execute();
}

/** Omits the thread that `userId` opened, which is in that user's own list. */
export function listInboxPage(
  db: Database,
  userId: string,
  { section, status, cursor, limit }: PageBounds & { section: Section; status: 'all' | 'unread' },
): Promise<ThreadSummaryRow[]> {
  let query = selectSummaries(db, userId)
    .where(eb => eb.ref('isInInbox'))
    .where('section', '=', section)
    .where('lastMessageAt', 'is not', null)
    .where('ownerId', '<>', userId);
  if (status === 'unread') {
    query = query.where('inboxUnreadCount', '>', sql.lit(0));
  }
  if (cursor) {
    query = query.where(
      sql<boolean>`(last_message_at, id) < (${cursor.lastMessageAt}, ${cursor.id})`,
    );
  }
  return query.orderBy('lastMessageAt', 'desc').orderBy('id', 'desc').limit(limit).execute();
}

export async function countUnreadBySection(
  db: Database,
  userId: string,
  inboxSections: Section[],
): Promise<SectionUnreadMessages[]> {
  const { rows } = await sql<SectionUnreadMessages>`
    select section, sum(own_count)::integer as own_count, sum(inbox_count)::integer as inbox_count
    from (
      select section, ${selectOwnUnreadCount(userId)} as own_count, 0 as inbox_count
      from threads where ${matchParticipant(userId)}
      union all
      select section, 0, ${INBOX_UNREAD_COUNT} from threads
      where inbox_unread_count > 0 and section = any(${inboxSections}) and owner_id <> ${userId}
    ) as thread_counts
    group by section
    having sum(own_count) + sum(inbox_count) > 0
    order by section
  `.execute(db);
  return rows;
}
