import { sql, type SelectQueryBuilder } from 'kysely';
import type { Section } from '../../../common/schemas.js';
import type { Database, Transaction } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type { DB } from '../../../database/schema.generated.js';
import { filterPageBySearch } from '../../../database/textSearch.js';
import { getNameSortKey, matchAfterName, type NameCursor } from '../listExpressions.js';
import type {
  BillingAccount,
  BillingAccountDraft,
  BillingAccountFields,
  CreateBillingAccountBody,
  ListBillingAccountsQuery,
} from './billingAccounts.schemas.js';

function selectAccounts(db: Database): SelectQueryBuilder<DB, 'billingAccounts', BillingAccount> {
  return db
    .selectFrom('billingAccounts')
    .leftJoin('classes', 'classes.id', 'billingAccounts.classId')
    .leftJoin('properties', 'properties.id', 'billingAccounts.propertyId')
    .select([
      'billingAccounts.id',
      'billingAccounts.section',
      'billingAccounts.externalId',
      'billingAccounts.name',
      'billingAccounts.classId',
      'billingAccounts.contactEmails',
      'billingAccounts.billingAddress',
      'billingAccounts.taxId',
      'billingAccounts.leavingOn',
      'billingAccounts.isArchived',
      'billingAccounts.version',
      'classes.name as className',
      'billingAccounts.propertyId',
      'properties.label as propertyLabel',
      sql<number>`(
        select count(*) filter (where status = 'active')::integer
        from memberships where billing_account_id = billing_accounts.id
      )`.as('memberCount'),
    ]);
}

export function listBillingAccountPage(
  db: Database,
  filter: Omit<ListBillingAccountsQuery, 'cursor'> & { cursor: NameCursor | undefined },
): Promise<BillingAccount[]> {
  const { section, classId, status, search, cursor, limit } = filter;
  let query = selectAccounts(db)
    .where('billingAccounts.section', '=', section)
    .where(matchAfterName('billingAccounts', cursor));
  if (classId) {
    query = query.where('billingAccounts.classId', '=', classId);
  }
  if (status !== 'all') {
    query = query.where('billingAccounts.isArchived', '=', sql.lit(status === 'archived'));
  }
  query = query.orderBy(getNameSortKey('billingAccounts')).limit(limit);
  if (search) {
    const vectorColumns = ['billingAccounts.nameVector', 'externalIdVector', 'classes.nameVector'];
    query = filterPageBySearch(query, 'billingAccounts.id', vectorColumns, search);
  }
  return query.execute();
}

export function findBillingAccount(db: Database, id: string): Promise<BillingAccount | undefined> {
  return selectAccounts(db).where('billingAccounts.id', '=', id).executeTakeFirst();
}

export async function getAccountNumber(db: Database, id: string): Promise<number> {
  const { accountNumber } = await db
    .selectFrom('billingAccounts')
    .select('accountNumber')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return accountNumber;
}

export function lockBillingAccount(
  transaction: Transaction,
  id: string,
): Promise<BillingAccount | undefined> {
  return selectAccounts(transaction)
    .where('billingAccounts.id', '=', id)
    .forNoKeyUpdate('billingAccounts')
    .executeTakeFirst();
}

/** Rows are locked in id order, as the ledger locks them. */
export function lockClassAccounts(
  transaction: Transaction,
  classIds: string[],
): Promise<BillingAccount[]> {
  return selectAccounts(transaction)
    .where('billingAccounts.classId', '=', matchAny(classIds))
    .orderBy('billingAccounts.id')
    .forNoKeyUpdate('billingAccounts')
    .execute();
}

/** Locks one of the unarchived accounts whose last day was before `today`. */
export function lockNextLeaver(
  transaction: Transaction,
  today: string,
): Promise<BillingAccount | undefined> {
  return selectAccounts(transaction)
    .where('leavingOn', '<', today)
    .where(eb => eb.not(eb.ref('isArchived')))
    .limit(1)
    .forNoKeyUpdate('billingAccounts')
    .executeTakeFirst();
}

/** With `= any`, a prepared plan can compare each of the section's rows with each of `externalIds`. */
export function listAccountsByExternalId(
  db: Database,
  section: Section,
  externalIds: string[],
): Promise<BillingAccount[]> {
  return selectAccounts(db)
    .where('billingAccounts.section', '=', section)
    .where(sql<boolean>`external_id in (select unnest(${externalIds}::text[]))`)
    .execute();
}

export function listAccountsBySection(db: Database, section: Section): Promise<BillingAccount[]> {
  return selectAccounts(db).where('billingAccounts.section', '=', section).execute();
}

export function listAccountsByClass(db: Database, classId: string): Promise<BillingAccount[]> {
  return selectAccounts(db)
    .where('billingAccounts.classId', '=', classId)
    .orderBy(getNameSortKey('billingAccounts'))
    .execute();
}

export function getAccountByClientId(
  db: Database,
  authorId: string,
  clientId: string,
): Promise<BillingAccount> {
  return selectAccounts(db)
    .where('billingAccounts.authorId', '=', authorId)
    .where('billingAccounts.clientId', '=', clientId)
    .executeTakeFirstOrThrow();
}

/** Returns false when the author has used `clientId` before. */
export async function insertBillingAccount(
  transaction: Transaction,
  account: CreateBillingAccountBody & { authorId: string; clientId: string },
): Promise<boolean> {
  const row = await transaction
    .insertInto('billingAccounts')
    .values(account)
    .onConflict(conflict => conflict.columns(['authorId', 'clientId']).doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export async function updateBillingAccount(
  transaction: Transaction,
  id: string,
  fields: BillingAccountFields,
): Promise<void> {
  await transaction.updateTable('billingAccounts').set(fields).where('id', '=', id).execute();
}

/** To avoid deadlocks, stored rows are written in id order, as the ledger locks them, then new ones by externalId. */
export async function upsertBillingAccounts(
  transaction: Transaction,
  section: Section,
  drafts: BillingAccountDraft[],
): Promise<void> {
  await sql`
    insert into billing_accounts (section, external_id, name, contact_emails, class_id)
    select ${section}, draft."externalId", draft.name, draft."contactEmails", classes.id
    from json_to_recordset(${JSON.stringify(drafts)})
      as draft ("externalId" text, name text, "className" text, "contactEmails" text[])
    left join classes on lower(classes.name) = lower(draft."className")
    left join billing_accounts as stored on stored.section = ${section} and stored.external_id = draft."externalId"
    order by stored.id, draft."externalId"
    on conflict (section, external_id) do update
    set name = excluded.name, contact_emails = excluded.contact_emails, class_id = excluded.class_id
    where not billing_accounts.is_archived
  `.execute(transaction);
}
