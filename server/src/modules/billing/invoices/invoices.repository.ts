import { sql, type Selectable, type SelectQueryBuilder, type Updateable } from 'kysely';
import type { Database, Transaction } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type { DB, Invoices } from '../../../database/schema.generated.js';
import type { InvoiceLine, InvoiceTotals } from './invoices.schemas.js';

export type InvoiceRow = Omit<Selectable<Invoices>, 'lines'> & {
  lines: InvoiceLine[];
  billingAccountName: string;
  className: string | null;
};

const SUMMARY_COLUMNS = [
  'billingAccountId',
  'number',
  'title',
  'amount',
  'currency',
  'dueDate',
  'status',
  'closedAt',
  'paymentReference',
  'voidReason',
] as const;

/** For bulk reads. It omits the lines, which are most of a row's size. */
export type InvoiceSummary = Pick<
  InvoiceRow,
  'id' | 'section' | 'billingAccountName' | (typeof SUMMARY_COLUMNS)[number]
>;

type InvoiceState = Pick<
  Updateable<Invoices>,
  'status' | 'closedAt' | 'paymentReference' | 'voidReason' | 'lastRemindedOn'
>;

export function selectInvoices(
  db: Database,
): SelectQueryBuilder<DB, 'invoices' | 'billingAccounts', InvoiceRow> {
  return db
    .selectFrom('invoices')
    .innerJoin('billingAccounts', 'billingAccounts.id', 'invoices.billingAccountId')
    .selectAll('invoices')
    .select([
      'billingAccounts.name as billingAccountName',
      sql<string | null>`(select name from classes where id = billing_accounts.class_id)`.as(
        'className',
      ),
    ])
    .$narrowType<{ lines: InvoiceLine[] }>();
}

export function selectInvoiceSummaries(
  db: Database,
): SelectQueryBuilder<DB, 'invoices' | 'billingAccounts', InvoiceSummary> {
  return selectInvoices(db)
    .clearSelect()
    .select(['invoices.id', 'invoices.section', 'billingAccounts.name as billingAccountName'])
    .select(SUMMARY_COLUMNS);
}

export function findInvoice(db: Database, invoiceId: string): Promise<InvoiceRow | undefined> {
  return selectInvoices(db).where('invoices.id', '=', invoiceId).executeTakeFirst();
}

export function listInvoicesById(db: Database, invoiceIds: string[]): Promise<InvoiceRow[]> {
  return selectInvoices(db).where('invoices.id', '=', matchAny(invoiceIds)).execute();
}

export function listInvoiceSummaries(
  db: Database,
  invoiceIds: string[],
): Promise<InvoiceSummary[]> {
  return selectInvoiceSummaries(db)
    .where(sql<boolean>`invoices.id in (select unnest(${invoiceIds}::uuid[]))`)
    .orderBy('dueDate')
    .orderBy('number')
    .execute();
}

export function sumOpenInvoices(
  db: Database,
  billingAccountIds: string[],
  today: string,
): Promise<InvoiceTotals> {
  return db
    .selectFrom('invoices')
    .select([
      sql<string>`coalesce(sum(amount), 0.00)`.as('outstandingAmount'),
      sql<number>`count(*)::integer`.as('outstandingCount'),
      sql<string>`coalesce(sum(amount) filter (where due_date < ${today}), 0.00)`.as(
        'overdueAmount',
      ),
      sql<number>`count(*) filter (where due_date < ${today})::integer`.as('overdueCount'),
      sql<number>`count(*) filter (where status = 'pending')::integer`.as('pendingCount'),
      sql<string | null>`min(due_date) filter (where due_date >= ${today})`.as('nextDueDate'),
    ])
    .where('billingAccountId', '=', matchAny(billingAccountIds))
    .where('closedAt', 'is', null)
    .executeTakeFirstOrThrow();
}

/**
 * Every change to an invoice or to one of its payments takes this lock first.
 * Rows are locked in id order so that concurrent multi-invoice payments cannot deadlock.
 */
function selectLockedInvoices(transaction: Transaction): ReturnType<typeof selectInvoices> {
  return selectInvoices(transaction).orderBy('invoices.id').forNoKeyUpdate('invoices');
}

export function lockInvoices(
  transaction: Transaction,
  invoiceIds: string[],
): Promise<InvoiceRow[]> {
  return selectLockedInvoices(transaction)
    .where('invoices.id', '=', matchAny(invoiceIds))
    .execute();
}

export function lockPaymentInvoices(
  transaction: Transaction,
  paymentId: string,
): Promise<InvoiceRow[]> {
  return selectLockedInvoices(transaction)
    .innerJoin('paymentAllocations', 'paymentAllocations.invoiceId', 'invoices.id')
    .where('paymentAllocations.paymentId', '=', paymentId)
    .execute();
}

export async function updateInvoices(
  transaction: Transaction,
  invoiceIds: string[],
  state: InvoiceState,
): Promise<void> {
  await transaction
    .updateTable('invoices')
    .set(state)
    .where('id', '=', matchAny(invoiceIds))
    .execute();
}

/** All invoices have one currency, so any row gives it. */
export async function findInvoiceCurrency(db: Database): Promise<string | undefined> {
  const invoice = await db.selectFrom('invoices').select('currency').limit(1).executeTakeFirst();
  return invoice?.currency;
}
