import { sql, type Insertable, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database, Transaction } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type { DB } from '../../../database/schema.generated.js';
import { IS_VOIDABLE } from '../collection/voiding.repository.js';
import type { BatchCursor, InvoiceBatch, ListInvoiceBatchesQuery } from './batches.schemas.js';

export type BatchRow = Omit<InvoiceBatch, 'createdAt'> & { createdAt: Date };

type BatchFilter = Omit<ListInvoiceBatchesQuery, 'cursor'> & { cursor: BatchCursor | undefined };

const IS_OPEN = sql<boolean>`closed_at is null`;
const IS_VOID = sql<boolean>`status = 'void'`;
const IS_CREDITED = sql<boolean>`(amount > 0 and credited_amount = amount)`;
const IS_PAID = sql<boolean>`status = 'paid' and not ${IS_CREDITED}`;
const PAID_AMOUNT = sql`amount - amount_due - credited_amount`;

function countWhere(condition: RawBuilder<boolean>): RawBuilder<number> {
  return sql`count(*) filter (where ${condition})::integer`;
}

function sumWhere(amount: RawBuilder<unknown>, condition: RawBuilder<boolean>): RawBuilder<string> {
  return sql`coalesce(sum(${amount}) filter (where ${condition}), 0.00)`;
}

function selectBatches(db: Database): SelectQueryBuilder<DB, 'invoiceBatches', BatchRow> {
  const firstInvoice = sql<BatchRow['firstInvoice']>`(
    select json_build_object('id', id, 'number', number, 'title', title,
      'dueDate', coalesce(original_due_date, due_date))
    from invoices where number = totals.first_number
  )`;

  return db
    .selectFrom('invoiceBatches')
    .crossJoinLateral(eb =>
      eb
        .selectFrom('invoices')
        .whereRef('batchId', '=', 'invoiceBatches.id')
        .select([
          sql<string>`min(number)`.as('firstNumber'),
          sql<number>`count(*)::integer`.as('invoiceCount'),
          sql<string>`sum(amount)`.as('totalAmount'),
          countWhere(IS_OPEN).as('unpaidCount'),
          sql<string>`sum(amount_due)`.as('unpaidAmount'),
          countWhere(sql`${IS_OPEN} and ${PAID_AMOUNT} > 0`).as('partPaidCount'),
          countWhere(sql`status = 'pending'`).as('pendingCount'),
          countWhere(IS_PAID).as('paidCount'),
          sumWhere(PAID_AMOUNT, sql`not ${IS_VOID}`).as('paidAmount'),
          countWhere(IS_CREDITED).as('creditedCount'),
          sql<string>`sum(credited_amount)`.as('creditedAmount'),
          countWhere(IS_VOIDABLE).as('voidableCount'),
          countWhere(IS_VOID).as('voidCount'),
          sumWhere(sql`amount`, IS_VOID).as('voidAmount'),
        ])
        .as('totals'),
    )
    .select(['id', 'section', 'kind', 'name', 'createdAt', 'invoiceCount', 'totalAmount'])
    .select(['unpaidCount', 'unpaidAmount', 'partPaidCount', 'pendingCount'])
    .select(['creditedCount', 'creditedAmount', 'voidableCount'])
    .select(['paidCount', 'paidAmount', 'voidCount', 'voidAmount'])
    .select([
      firstInvoice.as('firstInvoice'),
      sql<string | null>`(select display_name from users where id = issuer_id)`.as('issuerName'),
    ]);
}

export function findBatch(db: Database, batchId: string): Promise<BatchRow | undefined> {
  return selectBatches(db).where('id', '=', batchId).executeTakeFirst();
}

export function listBatchesById(db: Database, batchIds: string[]): Promise<BatchRow[]> {
  return selectBatches(db).where('id', '=', matchAny(batchIds)).orderBy('createdAt').execute();
}

/** Lists the batches of classes, imports and schedules, newest first. */
export function listBatchPage(
  db: Database,
  { section, invoiceId, cursor, limit }: BatchFilter,
): Promise<BatchRow[]> {
  let idQuery = db
    .selectFrom('invoiceBatches')
    .select('id')
    .where('section', '=', section)
    .where('kind', '<>', sql.lit('account'));
  if (invoiceId) {
    const batchId = db.selectFrom('invoices').select('batchId').where('id', '=', invoiceId);
    idQuery = idQuery.where('id', '=', batchId);
  }
  if (cursor) {
    idQuery = idQuery.where(sql<boolean>`(created_at, id) < (${cursor.createdAt}, ${cursor.id})`);
  }
  // The page is selected first, so that only its invoices are summed.
  return selectBatches(db)
    .where('id', 'in', idQuery.orderBy('createdAt', 'desc').orderBy('id', 'desc').limit(limit))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
}

export function listVoidableInvoices(
  db: Database,
  batchId: string,
): Promise<{ id: string; billingAccountId: string }[]> {
  return db
    .selectFrom('invoices')
    .select(['id', 'billingAccountId'])
    .where('batchId', '=', batchId)
    .where(IS_VOIDABLE)
    .execute();
}

/** Returns false when the batch exists. A concurrent insert of the same batch waits for the commit. */
export async function insertBatch(
  transaction: Transaction,
  batch: Insertable<DB['invoiceBatches']>,
): Promise<boolean> {
  const row = await transaction
    .insertInto('invoiceBatches')
    .values(batch)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export async function getBatchIdByClientId(
  db: Database,
  issuerId: string,
  clientId: string,
): Promise<string> {
  const { id } = await db
    .selectFrom('invoiceBatches')
    .select('id')
    .where('issuerId', '=', issuerId)
    .where('clientId', '=', clientId)
    .executeTakeFirstOrThrow();
  return id;
}
