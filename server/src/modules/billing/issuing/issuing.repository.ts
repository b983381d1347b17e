import type { Insertable, Selectable } from 'kysely';
import type { Database, Transaction } from '../../../database/connection.js';
import type { InvoiceBatches } from '../../../database/schema.generated.js';

/** Returns false when the batch exists. A concurrent insert of the same batch waits for the commit. */
export async function insertInvoiceBatch(
  transaction: Transaction,
  batch: Insertable<InvoiceBatches>,
): Promise<boolean> {
  const row = await transaction
    .insertInto('invoiceBatches')
    .values(batch)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export function getRequestBatch(
  db: Database,
  issuerId: string,
  clientId: string,
): Promise<Selectable<InvoiceBatches>> {
  return db
    .selectFrom('invoiceBatches')
    .selectAll()
    .where('issuerId', '=', issuerId)
    .where('clientId', '=', clientId)
    .executeTakeFirstOrThrow();
}

export function listBatchInvoices(
  db: Database,
  batchId: string,
): Promise<{ id: string; amount: string }[]> {
  return db
    .selectFrom('invoices')
    .select(['id', 'amount'])
    .where('batchId', '=', batchId)
    .orderBy('number')
    .execute();
}
