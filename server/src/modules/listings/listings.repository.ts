import { sql, type Insertable, type Updateable } from 'kysely';
import type { Database, Transaction } from '../../database/connection.js';
import type { Listings, ListingStatus } from '../../database/schema.generated.js';
import { matchSearch } from '../../database/textSearch.js';
import type { Listing, ListingCursor, ListingTotals } from './listings.schemas.js';

export type ListingRow = Omit<Listing, 'takenDownAt' | 'createdAt' | 'updatedAt'> & {
  takenDownAt: Date | null;
  createdAt: Date;
  updatedAt: Date;
};

/** Without `expertId`, only public listings match. */
export type ListingFilter = {
  expertId?: string;
  status?: ListingStatus;
  field?: string;
  search?: string;
};

export const LISTING_COLUMNS = [
  'id',
  'expertId',
  'expertName',
  'title',
  'field',
  'description',
  'status',
  'takenDownAt',
  'takedownReason',
  'createdAt',
  'updatedAt',
  'version',
] as const;

// The membership check also hides a listing that was published while its expert was being revoked.
const IS_PUBLIC = sql<boolean>`(
  listings.status = 'active' and exists (
    select from memberships
    where user_id = listings.expert_id and section = 'expert' and role = 'member'
      and memberships.status = 'active'
  )
)`;

export function listListingPage(
  db: Database,
  { expertId, status, field, search }: ListingFilter,
  cursor: ListingCursor | undefined,
  limit: number,
): Promise<ListingRow[]> {
  let query = db.selectFrom('listings').select(LISTING_COLUMNS);
  query = expertId ? query.where('expertId', '=', expertId) : query.where(IS_PUBLIC);
  if (status) {
    query = query.where('status', '=', status);
  }
  if (field) {
    query = query.where('field', '=', field);
  }
  if (search) {
    query = query.where(matchSearch('searchVector', search));
  }
  if (cursor) {
    query = query.where(sql<boolean>`(created_at, id) < (${cursor.createdAt}, ${cursor.id})`);
  }
  return query.orderBy('createdAt', 'desc').orderBy('id', 'desc').limit(limit).execute();
}

/** Skips from each field to the next in the index, because DISTINCT would read every listing. */
export async function listPublicFields(db: Database, limit: number): Promise<string[]> {
  const { rows } = await sql<{ field: string }>`
    with recursive fields as (
      (select field from listings where ${IS_PUBLIC} order by field limit 1)
      union all
      select next_field.field from fields, lateral (
        select field from listings where ${IS_PUBLIC} and field > fields.field order by field limit 1
      ) as next_field
    )
    select field from fields limit ${limit}
  `.execute(db);
  return rows.map(row => row.field);
}

/** Finds the field that equals `field` ignoring case, among active listings other than `excludedId`. */
export async function findEqualField(
  db: Database,
  field: string,
  excludedId: string | null,
): Promise<string | undefined> {
  const row = await db
    .selectFrom('listings')
    .select('field')
    .where(sql<boolean>`status = 'active' and lower(field) = lower(${field} collate natural_order)`)
    .where('id', 'is distinct from', excludedId)
    .limit(1)
    .executeTakeFirst();
  return row?.field;
}

export function findListing(db: Database, id: string): Promise<ListingRow | undefined> {
  return db.selectFrom('listings').select(LISTING_COLUMNS).where('id', '=', id).executeTakeFirst();
}

/** Finds a listing that is public or that belongs to `userId`. */
export function findVisibleListing(
  db: Database,
  userId: string,
  id: string,
): Promise<ListingRow | undefined> {
  return db
    .selectFrom('listings')
    .select(LISTING_COLUMNS)
    .where('id', '=', id)
    .where(eb => eb.or([eb('expertId', '=', userId), IS_PUBLIC]))
    .executeTakeFirst();
}

/** Serializes a change of status with the listing's reports and a manager's decision. */
export async function lockListing(transaction: Transaction, id: string): Promise<void> {
  await transaction.selectFrom('listings').select('id').where('id', '=', id).forUpdate().execute();
}

export function countListings(
  db: Database,
  expertId: string,
): Promise<Omit<ListingTotals, 'threadCount'>> {
  return db
    .selectFrom('listings')
    .select([
      sql<number>`count(*) filter (where status = 'active')::integer`.as('activeCount'),
      sql<number>`count(*) filter (where status = 'archived')::integer`.as('archivedCount'),
    ])
    .where('expertId', '=', expertId)
    .executeTakeFirstOrThrow();
}

export function findCreatedListing(
  db: Database,
  key: { expertId: string; clientId: string },
): Promise<ListingRow | undefined> {
  return db
    .selectFrom('listings')
    .select(LISTING_COLUMNS)
    .where(eb => eb.and(key))
    .executeTakeFirst();
}

export function insertListing(db: Database, values: Insertable<Listings>): Promise<ListingRow> {
  const expertName = db.selectFrom('users').select('displayName').where('id', '=', values.expertId);
  return db
    .insertInto('listings')
    .values({ ...values, expertName })
    .returning(LISTING_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function updateListingRow(
  transaction: Transaction,
  id: string,
  changes: Updateable<Listings>,
): Promise<ListingRow> {
  return transaction
    .updateTable('listings')
    .set(changes)
    .where('id', '=', id)
    .returning(LISTING_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function archiveExpertListings(
  transaction: Transaction,
  expertId: string,
): Promise<void> {
  await transaction
    .updateTable('listings')
    .set({ status: 'archived' })
    .where('expertId', '=', expertId)
    .where('status', '=', 'active')
    .execute();
}

/** Returns the ids of the deleted listings. */
export async function deleteExpertListings(
  transaction: Transaction,
  expertId: string,
): Promise<string[]> {
  const rows = await transaction
    .deleteFrom('listings')
    .where('expertId', '=', expertId)
    .returning('id')
    .execute();
  return rows.map(row => row.id);
}
