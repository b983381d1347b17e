import { sql, type Insertable, type SelectQueryBuilder } from 'kysely';
import type { Database, Transaction } from '../../../database/connection.js';
import type { DB, Discounts } from '../../../database/schema.generated.js';
import type { Discount, DiscountFields } from './discounts.schemas.js';

type DiscountKey = { billingAccountId: string; authorId: string; clientId: string };

function selectDiscounts(db: Database): SelectQueryBuilder<DB, 'discounts', Discount> {
  return db
    .selectFrom('discounts')
    .select(['id', 'billingAccountId', 'title', 'amount', 'startDate', 'endDate', 'version'])
    .select([
      sql<string | null>`trim_scale(percent)`.as('percent'),
      sql<Discount['section']>`(
        select section from billing_accounts where id = billing_account_id
      )`.as('section'),
    ]);
}

/** In the order in which they apply. */
export function listAccountDiscounts(db: Database, billingAccountId: string): Promise<Discount[]> {
  return selectDiscounts(db)
    .where('billingAccountId', '=', billingAccountId)
    .orderBy('sequenceNumber')
    .execute();
}

export function findDiscount(db: Database, id: string): Promise<Discount | undefined> {
  return selectDiscounts(db).where('id', '=', id).executeTakeFirst();
}

export async function lockDiscount(transaction: Transaction, id: string): Promise<void> {
  await selectDiscounts(transaction).where('id', '=', id).forUpdate().execute();
}

export function getDiscountByClientId(db: Database, key: DiscountKey): Promise<Discount> {
  return selectDiscounts(db)
    .where(eb => eb.and(key))
    .executeTakeFirstOrThrow();
}

/** Returns false when the author has already used `clientId` for the account. */
export async function insertDiscount(
  transaction: Transaction,
  columns: Insertable<Discounts>,
): Promise<boolean> {
  const row = await transaction
    .insertInto('discounts')
    .values(columns)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export async function updateDiscountRow(
  transaction: Transaction,
  id: string,
  fields: DiscountFields,
): Promise<void> {
  await transaction.updateTable('discounts').set(fields).where('id', '=', id).execute();
}

export async function deleteDiscountRow(transaction: Transaction, id: string): Promise<void> {
  await transaction.deleteFrom('discounts').where('id', '=', id).execute();
}
