import type { Transaction } from '../../../database/connection.js';
import { divideCreditNote } from './taxes.js';
import type { Tax } from './taxes.schemas.js';

/** Call it after the ledger has accepted the credit note, while its account is locked. */
export async function storeCreditNoteTaxes(
  transaction: Transaction,
  { id, invoiceId, amount }: { id: string; invoiceId: string; amount: string },
): Promise<void> {
  const invoice = await transaction
    .selectFrom('invoices')
    .select(['amount', 'taxes'])
    .where('id', '=', invoiceId)
    .where('taxes', 'is not', null)
    .$narrowType<{ taxes: Tax[] }>()
    .executeTakeFirst();
  if (!invoice) {
    return;
  }
  const earlierNotes = await transaction
    .selectFrom('creditNotes')
    .select(['amount', 'taxes'])
    .where('invoiceId', '=', invoiceId)
    .where('id', '<>', id)
    .$narrowType<{ taxes: Tax[] }>()
    .execute();
  await transaction
    .updateTable('creditNotes')
    .set({ taxes: JSON.stringify(divideCreditNote(amount, invoice, earlierNotes)) })
    .where('id', '=', id)
    .execute();
}
