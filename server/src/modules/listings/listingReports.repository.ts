import { sql } from 'kysely';
import type { Database, Transaction } from '../../database/connection.js';
import type { ReportedListing, ReportReason, ReviewStatus } from './listingReports.schemas.js';
import { LISTING_COLUMNS, type ListingRow } from './listings.repository.js';
import type { ListingCursor } from './listings.schemas.js';

type ReportedListingRow = ListingRow & Pick<ReportedListing, 'reportReasons' | 'reportCount'>;

const REVIEW_CONDITIONS = {
  open: sql<boolean>`id in (select listing_id from listing_reports where is_open)`,
  taken_down: sql<boolean>`taken_down_at is not null`,
};

/**
 * Returns whether the report was stored. It replaces its reporter's earlier one only if that is
 * older than `listingUpdatedAt`.
 */
export async function upsertReport(
  transaction: Transaction,
  report: { listingId: string; reporterId: string; reason: ReportReason; createdAt: Date },
  listingUpdatedAt: Date,
): Promise<boolean> {
  const row = await transaction
    .insertInto('listingReports')
    .values(report)
    .onConflict(conflict =>
      conflict
        .columns(['listingId', 'reporterId'])
        .doUpdateSet({ ...report, isOpen: true })
        .where('listingReports.createdAt', '<', listingUpdatedAt),
    )
    .returning('listingId')
    .executeTakeFirst();
  return row !== undefined;
}

export async function hasOpenReport(db: Database, listingId: string): Promise<boolean> {
  const row = await db
    .selectFrom('listingReports')
    .select('listingId')
    .where('listingId', '=', listingId)
    .where('isOpen', 'is', true)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

export async function closeReports(transaction: Transaction, listingId: string): Promise<void> {
  await transaction
    .updateTable('listingReports')
    .set({ isOpen: false })
    .where('listingId', '=', listingId)
    .where('isOpen', 'is', true)
    .execute();
}

export function listReportedListingPage(
  db: Database,
  status: ReviewStatus,
  cursor: ListingCursor | undefined,
  limit: number,
): Promise<ReportedListingRow[]> {
  const openReports = sql`listing_reports where listing_id = listings.id and is_open`;
  let query = db
    .selectFrom('listings')
    .select(LISTING_COLUMNS)
    .select([
      sql<ReportReason[]>`
        to_json(array(select distinct reason from ${openReports} order by reason))
      `.as('reportReasons'),
      sql<number>`(select count(*)::integer from ${openReports})`.as('reportCount'),
    ])
    .where(REVIEW_CONDITIONS[status]);
  if (cursor) {
    query = query.where(sql<boolean>`(created_at, id) < (${cursor.createdAt}, ${cursor.id})`);
  }
  return query.orderBy('createdAt', 'desc').orderBy('id', 'desc').limit(limit).execute();
}
