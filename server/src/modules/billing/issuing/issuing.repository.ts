import { sql } from 'kysely';
import type { Section } from '../../../common/schemas.js';
import type { Database, Transaction } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type { InvoiceRow } from '../invoices/invoices.repository.js';
import { ISSUED_DUE_DATE } from './invoiceCreation.repository.js';

export type InvoiceContent = Pick<InvoiceRow, 'title' | 'dueDate' | 'amount'>;

/** Makes a request wait for a concurrent one, so that it sees that request's invoices. */
export async function lockSectionIssuing(
  transaction: Transaction,
  section: Section,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${`issuing:${section}`}))`.execute(transaction);
}

/** Omits void invoices. Titles are compared without case, accents and punctuation. */
export function listEqualInvoices(
  db: Database,
  billingAccountIds: string[],
  { title, dueDate, amount }: InvoiceContent,
): Promise<Pick<InvoiceRow, 'billingAccountId' | 'number'>[]> {
  return db
    .selectFrom('invoices')
    .select(['billingAccountId', 'number'])
    .where('billingAccountId', '=', matchAny(billingAccountIds))
    .where('dueDate', '>=', dueDate)
    .where(eb => eb('dueDate', '=', dueDate).or(ISSUED_DUE_DATE, '=', dueDate))
    .where('status', '<>', sql.lit('void'))
    .where('amount', '=', amount)
    .where(sql`split_search_words(title)`, '=', sql`split_search_words(${title})`)
    .execute();
}
