import { sql } from 'kysely';
import type { Database, Transaction } from '../../database/connection.js';
import type { NewsRow } from './news.repository.js';

/** Inserts nothing when the item has been deleted, or the user has read it before. */
export async function insertRead(db: Database, newsItemId: string, userId: string): Promise<void> {
  await sql`
    insert into announcement_reads (news_item_id, user_id)
    select id, ${userId} from news_items where id = ${newsItemId} for key share
    on conflict do nothing
  `.execute(db);
}

export async function listReadUserIds(db: Database, newsItemId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('announcementReads')
    .select('userId')
    .where('newsItemId', '=', newsItemId)
    .execute();
  return rows.map(row => row.userId);
}

export async function deleteUserReads(transaction: Transaction, userId: string): Promise<void> {
  await transaction.deleteFrom('announcementReads').where('userId', '=', userId).execute();
}

/** Counts the students of a school announcement's audience whose account has no active member. */
export async function countUnreachedStudents(
  db: Database,
  { id, classNames }: NewsRow,
): Promise<number> {
  const isInAudience =
    classNames.length > 0
      ? sql<boolean>`class_id in (select class_id from announcement_classes where news_item_id = ${id})`
      : sql<boolean>`section = 'school' and not is_archived`;
  const { studentCount } = await db
    .selectFrom('billingAccounts')
    .select(sql<number>`count(*)::integer`.as('studentCount'))
    .where(isInAudience)
    .where(
      sql<boolean>`not exists (
        select from memberships where billing_account_id = billing_accounts.id and status = 'active'
      )`,
    )
    .executeTakeFirstOrThrow();
  return studentCount;
}

export async function findLastReminderDate(
  db: Database,
  newsItemId: string,
): Promise<string | null> {
  const reminder = await db
    .selectFrom('announcementReminders')
    .select('sentOn')
    .where('newsItemId', '=', newsItemId)
    .orderBy('sentOn', 'desc')
    .limit(1)
    .executeTakeFirst();
  return reminder?.sentOn ?? null;
}

export async function insertReminder(
  transaction: Transaction,
  newsItemId: string,
  sentOn: string,
): Promise<void> {
  await transaction.insertInto('announcementReminders').values({ newsItemId, sentOn }).execute();
}
