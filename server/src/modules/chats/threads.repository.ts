import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Section } from '../../common/schemas.js';
import type { Database, Transaction } from '../../database/connection.js';
import { matchAny } from '../../database/expressions.js';
import type { DB, Threads } from '../../database/schema.generated.js';

export type ThreadRow = Selectable<Threads> & { memberIds: string[]; isFormerMentor: boolean };

/** The columns that identify a thread which a user opens. */
export type ThreadKey = Pick<ThreadRow, 'kind' | 'section'> & {
  ownerId: string;
  recipientId?: string;
  listingId?: string;
};

export const MEMBER_IDS = sql<string[]>`
  array(select user_id from thread_participants where thread_id = threads.id order by user_id)
`.as('memberIds');

/** True for a mentor thread whose recipient mentors none of the owner's students. */
export const IS_FORMER_MENTOR =
  sql<boolean>`threads.kind = 'mentor' and threads.recipient_id not in (
  select mentor_id from memberships
  join billing_accounts on billing_accounts.id = billing_account_id
  join classes on classes.id = billing_accounts.class_id
  where user_id = threads.owner_id and memberships.status = 'active' and mentor_id is not null
)`.as('isFormerMentor');

/** Matches the thread `threadId`, or the thread that it was merged into. */
export function matchThreadId(threadId: string): RawBuilder<boolean> {
  return sql<boolean>`
    threads.id = coalesce((select thread_id from merged_threads where id = ${threadId}), ${threadId})
  `;
}

function selectThreads(db: Database): SelectQueryBuilder<DB, 'threads', ThreadRow> {
  return db.selectFrom('threads').selectAll().select([MEMBER_IDS, IS_FORMER_MENTOR]);
}

export function findThread(db: Database, threadId: string): Promise<ThreadRow | undefined> {
  return selectThreads(db).where(matchThreadId(threadId)).executeTakeFirst();
}

export function findThreadByKey(db: Database, key: ThreadKey): Promise<ThreadRow | undefined> {
  return selectThreads(db)
    .where(eb => eb.and(key))
    .executeTakeFirst();
}

export function listThreadsById(db: Database, threadIds: string[]): Promise<ThreadRow[]> {
  return selectThreads(db).where('id', '=', matchAny(threadIds)).execute();
}

/** Concurrent calls with one `key` return the same id. */
export async function findOrInsertThread(
  db: Database,
  key: ThreadKey,
  title?: string,
): Promise<string> {
  await db
    .insertInto('threads')
    .values({ ...key, title })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const { id } = await db
    .selectFrom('threads')
    .select('id')
    .where(eb => eb.and(key))
    .executeTakeFirstOrThrow();
  return id;
}

/** Rows are locked in id order, so that concurrent calls cannot deadlock. */
export async function lockThreads(transaction: Transaction, threadIds: string[]): Promise<void> {
  await transaction
    .selectFrom('threads')
    .select('id')
    .where('id', '=', matchAny(threadIds))
    .orderBy('id')
    .forUpdate()
    .execute();
}

export async function updateThread(
  transaction: Transaction,
  threadId: string,
  changes: Partial<
    Pick<ThreadRow, 'ownerId' | 'lastSequenceNumber' | 'lastMessageAt' | 'inboxUnreadCount'>
  >,
): Promise<void> {
  await transaction.updateTable('threads').set(changes).where('id', '=', threadId).execute();
}

/** Call it after messages were deleted from, or moved to, the threads. */
export async function refreshLastMessageTimes(
  transaction: Transaction,
  threadIds: string[],
): Promise<void> {
  await sql`
    update threads set last_message_at = (
      select sent_at from messages where thread_id = threads.id order by sequence_number desc limit 1
    )
    where id = any(${threadIds})
  `.execute(transaction);
}

export async function deleteThreadRows(
  transaction: Transaction,
  threadIds: string[],
): Promise<void> {
  await transaction.deleteFrom('threads').where('id', '=', matchAny(threadIds)).execute();
}

export async function listOwnedThreadIds(db: Database, ownerId: string): Promise<string[]> {
  const rows = await db.selectFrom('threads').select('id').where('ownerId', '=', ownerId).execute();
  return rows.map(row => row.id);
}

export async function listReceivedThreadIds(db: Database, recipientId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('threads')
    .select('id')
    .where('recipientId', '=', recipientId)
    .execute();
  return rows.map(row => row.id);
}

export async function listParticipantThreadIds(db: Database, userId: string): Promise<string[]> {
  const { rows } = await sql<{ threadId: string }>`
    select thread_id from thread_participants where user_id = ${userId}
  `.execute(db);
  return rows.map(row => row.threadId);
}

export async function listInboxThreadIds(db: Database, section: Section): Promise<string[]> {
  const rows = await db
    .selectFrom('threads')
    .select('id')
    .where('section', '=', section)
    .where('isInInbox', '=', true)
    .execute();
  return rows.map(row => row.id);
}

export async function listListingThreadIds(db: Database, listingIds: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('threads')
    .select('id')
    .where('listingId', '=', matchAny(listingIds))
    .execute();
  return rows.map(row => row.id);
}

export async function updateThreadTitles(
  transaction: Transaction,
  threadIds: string[],
  title: string | null,
): Promise<void> {
  await transaction
    .updateTable('threads')
    .set({ title })
    .where('id', '=', matchAny(threadIds))
    .execute();
}

/** Lists the threads whose class was deleted. */
export async function listOrphanedThreadIds(db: Database): Promise<string[]> {
  const rows = await db
    .selectFrom('threads')
    .select('id')
    .where('kind', '=', 'class')
    .where('classId', 'is', null)
    .execute();
  return rows.map(row => row.id);
}

/** Lists the mentors of the classes of `billingAccountIds`, each once. */
export function listMentors(
  db: Database,
  billingAccountIds: string[],
): Promise<{ id: string; displayName: string | null; studentNames: string[] }[]> {
  return db
    .selectFrom('billingAccounts')
    .innerJoin('classes', 'classes.id', 'billingAccounts.classId')
    .innerJoin('users', 'users.id', 'classes.mentorId')
    .select([
      'users.id',
      'users.displayName',
      sql<string[]>`array_agg(billing_accounts.name order by billing_accounts.name)`.as(
        'studentNames',
      ),
    ])
    .where('billingAccounts.id', '=', matchAny(billingAccountIds))
    .groupBy('users.id')
    .orderBy('users.displayName')
    .execute();
}

export function listStartedThreads(
  db: Database,
  ownerId: string,
): Promise<Pick<ThreadRow, 'id' | 'kind' | 'section' | 'recipientId'>[]> {
  return db
    .selectFrom('threads')
    .select(['id', 'kind', 'section', 'recipientId'])
    .where('ownerId', '=', ownerId)
    .where('lastMessageAt', 'is not', null)
    .execute();
}

export async function countExpertThreads(db: Database, expertId: string): Promise<number> {
  const { threadCount } = await db
    .selectFrom('threads')
    .select(sql<number>`count(*)::integer`.as('threadCount'))
    .where('recipientId', '=', expertId)
    .where('kind', '=', sql.lit('expert'))
    .where('lastMessageAt', 'is not', null)
    .executeTakeFirstOrThrow();
  return threadCount;
}
