import { sql } from 'kysely';
import type { Database, Transaction } from '../../database/connection.js';

export const DELIVER_ANNOUNCEMENTS_JOB = 'deliver_announcements';

export async function insertDelivery(transaction: Transaction, newsItemId: string): Promise<void> {
  await transaction.insertInto('announcementDeliveries').values({ newsItemId }).execute();
  await sql`
    select from graphile_worker.add_job(${DELIVER_ANNOUNCEMENTS_JOB}, max_attempts => 1)
  `.execute(transaction);
}

/** Lists the ids of the announcements that have recipients left, oldest first. */
export async function listUndeliveredIds(db: Database): Promise<string[]> {
  const rows = await db
    .selectFrom('announcementDeliveries')
    .innerJoin('newsItems', 'newsItems.id', 'newsItemId')
    .select('id')
    .orderBy('publishedAt')
    .execute();
  return rows.map(row => row.id);
}

export function findDelivery(
  db: Database,
  newsItemId: string,
): Promise<{ lastUserId: string | null } | undefined> {
  return db
    .selectFrom('announcementDeliveries')
    .select('lastUserId')
    .where('newsItemId', '=', newsItemId)
    .executeTakeFirst();
}

export async function advanceDelivery(
  transaction: Transaction,
  newsItemId: string,
  lastUserId: string,
): Promise<void> {
  await transaction
    .updateTable('announcementDeliveries')
    .set({ lastUserId })
    .where('newsItemId', '=', newsItemId)
    .execute();
}

export async function deleteDelivery(transaction: Transaction, newsItemId: string): Promise<void> {
  await transaction
    .deleteFrom('announcementDeliveries')
    .where('newsItemId', '=', newsItemId)
    .execute();
}
