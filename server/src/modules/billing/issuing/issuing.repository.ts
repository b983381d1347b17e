import type { Transaction } from '../../../database/connection.js';

type BatchKey = { issuerId: string; clientId: string };

/**
 * Creates the batch unless it exists, and locks it, so that a concurrent repeat waits for the commit.
 * Returns the ids of its invoices, which are empty for a new batch.
 */
export async function lockInvoiceBatch(transaction: Transaction, key: BatchKey): Promise<string[]> {
  const { invoiceIds } = await transaction
    .insertInto('invoiceBatches')
    .values(key)
    .onConflict(conflict => conflict.columns(['issuerId', 'clientId']).doUpdateSet(key))
    .returning('invoiceIds')
    .executeTakeFirstOrThrow();
  return invoiceIds;
}

export async function updateInvoiceBatch(
  transaction: Transaction,
  { issuerId, clientId }: BatchKey,
  invoiceIds: string[],
): Promise<void> {
  await transaction
    .updateTable('invoiceBatches')
    .set({ invoiceIds })
    .where('issuerId', '=', issuerId)
    .where('clientId', '=', clientId)
    .execute();
}
