import { sql } from 'kysely';
import type { Database, Transaction } from '../../database/connection.js';

export const DELIVER_ANNOUNCEMENTS_JOB = 'deliver_announcements';

export type Delivery = { newsItemId: string; isReminder: boolean };

export async function insertDelivery(transaction: Transaction, delivery: Delivery): Promise<void> {
  await transaction.insertInto('announcementDeliveries').values(delivery).execute();
  await sql`
    select from graphile_worker.add_job(${DELIVER_ANNOUNCEMENTS_JOB}, max_attempts => 1)
  `.execute(transaction);
}

/** Lists the deliveries that have recipients left, oldest announcement first. */
export function listDeliveries(db: Database): Promise<Delivery[]> {
  return db
    .selectFrom('announcementDeliveries')
    .innerJoin('newsItems', 'newsItems.id', 'newsItemId')
    .select(['newsItemId', 'isReminder'])
    .orderBy('publishedAt')
    .execute();
}

export function findDelivery(
  db: Database,
  delivery: Delivery,
): Promise<{ lastUserId: string | null } | undefined> {
  return db
    .selectFrom('announcementDeliveries')
    .select('lastUserId')
    .where(eb => eb.and(delivery))
    .executeTakeFirst();
}

export async function hasDelivery(db: Database, newsItemId: string): Promise<boolean> {
  const row = await db
    .selectFrom('announcementDeliveries')
    .select('newsItemId')
    .where('newsItemId', '=', newsItemId)
    .executeTakeFirst();
  return row !== undefined;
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
