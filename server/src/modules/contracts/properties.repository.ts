import { sql, type SelectQueryBuilder } from 'kysely';
import type { Section } from '../../common/schemas.js';
import type { Database, Transaction } from '../../database/connection.js';
import type { DB } from '../../database/schema.generated.js';
import { matchSearch } from '../../database/textSearch.js';
import type {
  CreatePropertyBody,
  ListPropertiesQuery,
  Property,
  PropertyCursor,
  PropertyFields,
} from './properties.schemas.js';

type PropertyFilter = Omit<ListPropertiesQuery, 'cursor'> & {
  cursor: PropertyCursor | undefined;
  today: string;
};

function selectProperties(
  db: Database,
  today: string,
): SelectQueryBuilder<DB, 'properties', Property> {
  return db
    .selectFrom('properties')
    .select(['id', 'section', 'label', 'area', 'rooms', 'description', 'version'])
    .select(
      // PostgreSQL may plan EXISTS here as a scan of every contract; max() is one index lookup.
      sql<boolean>`coalesce((
        select max(last_active_date) from contracts where property_id = properties.id
      ) >= ${today}, false)`.as('hasActiveContract'),
    )
    .select(
      sql<string | null>`(
        select min(start_date) from contracts
        where property_id = properties.id and last_active_date >= ${today}
      )`.as('rentedFrom'),
    );
}

export function listPropertyPage(
  db: Database,
  { section, search, cursor, limit, today }: PropertyFilter,
): Promise<Property[]> {
  let query = selectProperties(db, today).where('section', '=', section);
  if (search) {
    query = query.where(matchSearch('labelVector', search));
  }
  if (cursor) {
    query = query.where(sql<boolean>`(label, id) > (${cursor.label}, ${cursor.id})`);
  }
  return query.orderBy('label').orderBy('id').limit(limit).execute();
}

export function findProperty(
  db: Database,
  id: string,
  today: string,
): Promise<Property | undefined> {
  return selectProperties(db, today).where('id', '=', id).executeTakeFirst();
}

export function lockProperty(
  transaction: Transaction,
  key: { id: string } | { authorId: string; section: Section; clientId: string },
  today: string,
): Promise<Property | undefined> {
  return selectProperties(transaction, today)
    .where(eb => eb.and(key))
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Lists the billing accounts that have the property, or a contract for it. */
export async function listPropertyAccountIds(db: Database, propertyId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('billingAccounts')
    .select('id')
    .where('propertyId', '=', propertyId)
    .union(
      db
        .selectFrom('contracts')
        .select('billingAccountId as id')
        .where('propertyId', '=', propertyId),
    )
    .execute();
  return rows.map(row => row.id);
}

/** Returns the property's id. */
export async function insertProperty(
  transaction: Transaction,
  columns: CreatePropertyBody & { authorId: string },
): Promise<string> {
  const { id } = await transaction
    .insertInto('properties')
    .values(columns)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updatePropertyRow(
  transaction: Transaction,
  id: string,
  fields: PropertyFields,
): Promise<void> {
  await transaction.updateTable('properties').set(fields).where('id', '=', id).execute();
}

export async function deletePropertyRow(transaction: Transaction, id: string): Promise<void> {
  await transaction.deleteFrom('properties').where('id', '=', id).execute();
}
