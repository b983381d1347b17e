import { sql } from 'kysely';
import type { Section } from '../../../common/schemas.js';
import type { Database, Transaction } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type { InvoiceRow } from '../invoices/invoices.repository.js';

export type InvoiceKey = Pick<InvoiceRow, 'billingAccountId' | 'title' | 'dueDate'>;
export type IssuedInvoice = InvoiceKey & Pick<InvoiceRow, 'number' | 'amount' | 'voidReason'>;
export type DueDateFilter = { billingAccountIds: string[]; firstDate: string; lastDate: string };

type SharedColumns = Pick<InvoiceRow, 'section' | 'currency' | 'issueDate'>;
type NewInvoice = InvoiceKey &
  Pick<
    InvoiceRow,
    'id' | 'number' | 'lines' | 'taxes' | 'amount' | 'status' | 'closedAt' | 'batchId'
  >;

/** An invoice whose due date was extended is still a duplicate of the same draft. */
export const ISSUED_DUE_DATE = sql<string>`coalesce(original_due_date, due_date)`;

/** Reserves `count` numbers and returns the first. The counter stays locked until the commit. */
export async function reserveNumbers(
  transaction: Transaction,
  table: 'invoiceCounters' | 'creditNoteCounters',
  { section, year, count }: { section: Section; year: number; count: number },
): Promise<number> {
  const { lastNumber } = await transaction
    .insertInto(table)
    .values({ section, year, lastNumber: count })
    .onConflict(conflict =>
      conflict
        .columns(['section', 'year'])
        .doUpdateSet({ lastNumber: sql`${sql.ref(`${table}.lastNumber`)} + ${count}` }),
    )
    .returning('lastNumber')
    .executeTakeFirstOrThrow();
  return lastNumber - count + 1;
}

/** `invoices` is sent as one JSON value, because a statement has at most 65,535 parameters. */
export async function insertInvoices(
  transaction: Transaction,
  { section, currency, issueDate }: SharedColumns,
  invoices: NewInvoice[],
): Promise<void> {
  await sql`
    insert into invoices (section, currency, issue_date, batch_id,
      id, billing_account_id, number, title, lines, taxes, amount, due_date, status, closed_at, amount_due)
    select ${section}::section, ${currency}, ${issueDate}::date, invoice.*, invoice.amount
    from json_to_recordset(${JSON.stringify(invoices)}) as invoice (
      "batchId" uuid, id uuid, "billingAccountId" uuid, number text, title text, lines jsonb, taxes jsonb,
      amount numeric, "dueDate" date, status invoice_status, "closedAt" timestamptz
    )
  `.execute(transaction);
}

/** Matches the due date at issue. An extension only moves `dueDate` later, so its index applies. */
export function listInvoicesByDueDate(
  db: Database,
  { billingAccountIds, firstDate, lastDate }: DueDateFilter,
): Promise<IssuedInvoice[]> {
  return db
    .selectFrom('invoices')
    .select(['billingAccountId', 'title', 'number', 'amount', 'voidReason'])
    .select(ISSUED_DUE_DATE.as('dueDate'))
    .where('billingAccountId', '=', matchAny(billingAccountIds))
    .where('dueDate', '>=', firstDate)
    .where(eb => eb.between(ISSUED_DUE_DATE, firstDate, lastDate))
    .execute();
}
