import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Section } from '../../common/schemas.js';
import type { Database } from '../../database/connection.js';
import type { DB } from '../../database/schema.generated.js';
import { selectBlockedIds } from './blocks.repository.js';
import { MESSAGE_PREVIEW_LENGTH, UNREAD_MAX_COUNT } from './chats.limits.js';
import { matchUnreadMessage, matchVisibleMessage, selectCappedCount } from './messageConditions.js';
import { matchPerson, selectMembershipSummaries } from './recipients.repository.js';
import {
  IS_FORMER_MENTOR,
  matchThreadId,
  MEMBER_IDS,
  type ThreadRow,
} from './threads.repository.js';
import type { InboxQuery, SectionUnreadMessages, Thread, ThreadCursor } from './threads.schemas.js';

export type ThreadSummaryRow = ThreadRow &
  Pick<Thread, 'contactName' | 'ownerMemberships' | 'lastMessage' | 'unreadCount'> & {
    className: string | null;
    isContactBlocked: boolean;
    mergedThreadIds: string[] | null;
  };

type PageBounds = { cursor: ThreadCursor | undefined; limit: number };

/** Counts, for the `threads` row of the enclosing query, the messages after the user's read mark. */
function selectOwnUnreadCount(userId: string): RawBuilder<number> {
  return selectCappedCount(matchUnreadMessage(userId));
}

const INBOX_UNREAD_COUNT = sql<number>`least(inbox_unread_count, ${sql.lit(UNREAD_MAX_COUNT)})`;

// A mentor sees only the owner's children in that mentor's classes.
const OWNER_MEMBERSHIPS = selectMembershipSummaries(sql`
  user_id = threads.owner_id and memberships.section = threads.section
    and (threads.is_in_inbox or classes.mentor_id = threads.recipient_id)
`);

function matchBlockedContact(userId: string): RawBuilder<boolean> {
  return sql<boolean>`
    (recipient_id is not null and array[owner_id, recipient_id] && ${selectBlockedIds(userId)})
  `;
}

function matchGuestName(search: string): RawBuilder<boolean> {
  return sql<boolean>`(
    kind = 'support'
    and to_tsvector('simple', 'guest ' || serial_number) @@ create_search_query(${search})
    and (select display_name is null from users where id = owner_id)
  )`;
}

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
      matchBlockedContact(userId).as('isContactBlocked'),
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
        from messages where thread_id = threads.id and ${matchVisibleMessage(userId)}
        order by sequence_number desc limit 1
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

/** Class threads without a message come last. A private thread with a blocked user is omitted. */
export function listOwnThreadPage(
  db: Database,
  userId: string,
  { section, cursor, limit }: PageBounds & { section?: Section },
): Promise<ThreadSummaryRow[]> {
  const sortKey = sql`coalesce(last_message_at, '-infinity')`;
  let query = selectSummaries(db, userId)
    .where(matchParticipant(userId))
    .where(eb => eb.not(matchBlockedContact(userId)))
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

/** Omits the thread that `userId` owns, which is in that user's own list. */
export function listInboxPage(
  db: Database,
  userId: string,
  { section, status, search, cursor, limit }: PageBounds & Omit<InboxQuery, 'cursor'>,
): Promise<ThreadSummaryRow[]> {
  let query = selectSummaries(db, userId)
    .where(eb => eb.ref('isInInbox'))
    .where('section', '=', section)
    .where('lastMessageAt', 'is not', null)
    .where('ownerId', '<>', userId);
  if (status === 'unread') {
    query = query.where('inboxUnreadCount', '>', sql.lit(0));
  }
  if (search) {
    const ownerCondition = matchPerson(db, 'threads.ownerId', { section, search });
    query = query.where(eb => eb.or([ownerCondition, matchGuestName(search)]));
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
