import { sql, type Insertable, type SelectQueryBuilder, type Updateable } from 'kysely';
import type { Section } from '../../common/schemas.js';
import type { Database, Transaction } from '../../database/connection.js';
import { matchAny } from '../../database/expressions.js';
import type { Contracts, DB } from '../../database/schema.generated.js';
import { filterPageBySearch } from '../../database/textSearch.js';
import type { Contract, ContractCursor, ListContractsQuery } from './contracts.schemas.js';
import type { RentedProperty } from './properties.schemas.js';

export type ContractRow = Omit<
  Contract,
  'membershipId' | 'landlordName' | 'status' | 'lastRentDate' | 'pdfUrl' | 'pdfUploadUrl'
> & {
  fileId: string;
  lastActiveDate: string;
  lastRentDate: string;
};

export type ContractScope = { section?: Section; billingAccountIds?: string[] };

type ContractFilter = Pick<
  ListContractsQuery,
  'status' | 'propertyId' | 'from' | 'to' | 'endsBy' | 'search' | 'limit'
> & {
  cursor: ContractCursor | undefined;
  today: string;
};

/** Rent stops with the contract, or on the day when its tenant leaves. */
export const LAST_RENT_DATE = sql<string>`least(contracts.last_active_date, billing_accounts.leaving_on)`;

export function selectContracts(db: Database): SelectQueryBuilder<DB, 'contracts', ContractRow> {
  return db
    .selectFrom('contracts')
    .innerJoin('billingAccounts', 'billingAccounts.id', 'contracts.billingAccountId')
    .innerJoin('files', 'files.id', 'contracts.fileId')
    .select([
      'contracts.id',
      'contracts.section',
      'contracts.billingAccountId',
      'contracts.propertyId',
      'contracts.number',
      'contracts.startDate',
      'contracts.endDate',
      'contracts.terminationDate',
      'contracts.lastActiveDate',
      'contracts.fileId',
      'contracts.version',
      'billingAccounts.name as tenantName',
      'files.name as pdfName',
      'files.byteCount as pdfByteCount',
      LAST_RENT_DATE.as('lastRentDate'),
      sql<Contract['rent']>`contracts.rent`.as('rent'),
      sql<RentedProperty | null>`(
        select to_json(property) from (
          select id, section, label, area::text, rooms, description
          from properties where id = contracts.property_id
        ) as property
      )`.as('property'),
    ]);
}

/** Sorts by the last active day: ascending for status "active", and descending otherwise. */
export function listContractPage(
  db: Database,
  { section, billingAccountIds }: ContractScope,
  { status, propertyId, from, to, endsBy, search, cursor, limit, today }: ContractFilter,
): Promise<ContractRow[]> {
  const direction = status === 'active' ? 'asc' : 'desc';
  let query = selectContracts(db);
  if (section) {
    query = query.where('contracts.section', '=', section);
  }
  if (billingAccountIds) {
    query = query.where('contracts.billingAccountId', '=', matchAny(billingAccountIds));
  }
  if (propertyId) {
    query = query.where('contracts.propertyId', '=', propertyId);
  }
  if (from) {
    // A contract that was ended before its first day covers no date.
    query = query.where('lastActiveDate', '>=', from).whereRef('lastActiveDate', '>=', 'startDate');
  }
  if (to) {
    query = query.where('startDate', '<=', to);
  }
  if (endsBy) {
    query = query.where('lastActiveDate', '<=', endsBy);
  }
  if (status) {
    query = query.where('lastActiveDate', status === 'active' ? '>=' : '<', today);
  }
  if (cursor) {
    query = query.where(
      sql`(last_active_date, contracts.id)`,
      direction === 'asc' ? '>' : '<',
      sql`(${cursor.lastActiveDate}, ${cursor.id})`,
    );
  }
  query = query
    .orderBy('lastActiveDate', direction)
    .orderBy('contracts.id', direction)
    .limit(limit);
  if (search) {
    return filterPageBySearch(
      query.leftJoin('properties', 'properties.id', 'contracts.propertyId'),
      'contracts.id',
      ['numberVector', 'nameVector', 'externalIdVector', 'labelVector'],
      search,
    ).execute();
  }
  return query.execute();
}

export function findContract(db: Database, id: string): Promise<ContractRow | undefined> {
  return selectContracts(db).where('contracts.id', '=', id).executeTakeFirst();
}

/** Has no join, because a locking join loses a row whose foreign key changes while it waits. */
export async function lockContract(transaction: Transaction, id: string): Promise<void> {
  await transaction.selectFrom('contracts').select('id').where('id', '=', id).forUpdate().execute();
}

export async function findContractId(
  db: Database,
  key: { authorId: string; section: Section; clientId: string },
): Promise<string | undefined> {
  const row = await db
    .selectFrom('contracts')
    .select('id')
    .where(eb => eb.and(key))
    .executeTakeFirst();
  return row?.id;
}

export function getTenant(
  db: Database,
  billingAccountId: string,
): Promise<{ id: string; isArchived: boolean }> {
  return db
    .selectFrom('billingAccounts')
    .select(['id', 'isArchived'])
    .where('id', '=', billingAccountId)
    .executeTakeFirstOrThrow();
}

/** Returns the contract's id. */
export async function insertContract(
  transaction: Transaction,
  columns: Insertable<Contracts>,
): Promise<string> {
  const { id } = await transaction
    .insertInto('contracts')
    .values(columns)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateContractRow(
  transaction: Transaction,
  id: string,
  columns: Updateable<Contracts>,
): Promise<void> {
  await transaction.updateTable('contracts').set(columns).where('id', '=', id).execute();
}

export async function deleteContractRow(transaction: Transaction, id: string): Promise<void> {
  await transaction.deleteFrom('contracts').where('id', '=', id).execute();
}
