import type { Insertable } from 'kysely';
import type { Section } from '../../common/schemas.js';
import type { Transaction } from '../../database/connection.js';
import type { Invoices } from '../../database/schema.generated.js';

/** Reserves `count` numbers and returns the first. The counter stays locked until the commit. */
export async function reserveInvoiceNumbers(
  transaction: Transaction,
  section: Section,
  year: number,
  count: number,
): Promise<number> {
  const { lastNumber } = await transaction
    .insertInto('invoiceCounters')
    .values({ section, year, lastNumber: count })
    .onConflict(conflict =>
      conflict
        .columns(['section', 'year'])
        .doUpdateSet(eb => ({ lastNumber: eb('invoiceCounters.lastNumber', '+', count) })),
    )
    .returning('lastNumber')
    .executeTakeFirstOrThrow();
  return lastNumber - count + 1;
}

export async function insertInvoices(
  transaction: Transaction,
  invoices: Insertable<Invoices>[],
): Promise<string[]> {
  const rows = await transaction.insertInto('invoices').values(invoices).returning('id').execute();
  return rows.map(row => row.id);
}
