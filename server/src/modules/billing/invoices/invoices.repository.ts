import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import { addDays } from '../../../common/dates.js';
import type { Database, Transaction } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type { DB, Invoices } from '../../../database/schema.generated.js';
import { BILLING_LIMITS } from '../billing.limits.js';
import type { Tax } from '../taxes/taxes.schemas.js';
import type { InvoiceLine, InvoiceTotals } from './invoices.schemas.js';

export type InvoiceRow = Omit<Selectable<Invoices>, 'lines' | 'taxes'> & {
  lines: InvoiceLine[];
  taxes: Tax[] | null;
  billingAccountName: string;
  accountNumber: number;
  className: string | null;
};

const SUMMARY_COLUMNS = [
  'billingAccountId',
  'accountNumber',
  'number',
  'title',
  'amount',
  'amountDue',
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

export type ListedInvoiceRow = InvoiceSummary &
  Pick<InvoiceRow, 'className' | 'lines' | 'taxes' | 'creditedAmount' | 'issueDate'>;

export function selectInvoices(
  db: Database,
): SelectQueryBuilder<DB, 'invoices' | 'billingAccounts', InvoiceRow> {
  return db
    .selectFrom('invoices')
    .innerJoin('billingAccounts', 'billingAccounts.id', 'invoices.billingAccountId')
    .selectAll('invoices')
    .select([
      'billingAccounts.name as billingAccountName',
      'accountNumber',
      sql<string | null>`(select name from classes where id = billing_accounts.class_id)`.as(
        'className',
      ),
    ])
    .$narrowType<{ lines: InvoiceLine[]; taxes: Tax[] | null }>();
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

export function getInvoice(db: Database, invoiceId: string): Promise<InvoiceRow> {
  return selectInvoices(db).where('invoices.id', '=', invoiceId).executeTakeFirstOrThrow();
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

export async function sumOpenInvoices(
  db: Database,
  billingAccountIds: string[],
  today: string,
): Promise<InvoiceTotals> {
  const horizonDate = addDays(today, BILLING_LIMITS.paymentHorizonDayCount);
  // The array is in a subquery, because PostgreSQL would otherwise plan every call for its length.
  const { rows } = await sql<InvoiceTotals>`
    select
      coalesce(sum(amount_due), 0.00) as outstanding_amount,
      count(*)::integer as outstanding_count,
      coalesce(sum(amount_due) filter (where is_overdue), 0.00) as overdue_amount,
      count(*) filter (where is_overdue)::integer as overdue_count,
      coalesce(sum(amount_due) filter (where not is_due_later), 0.00) as due_soon_amount,
      count(*) filter (where not is_due_later)::integer as due_soon_count,
      coalesce(sum(amount_due) filter (where is_due_later), 0.00) as due_later_amount,
      count(*) filter (where is_due_later)::integer as due_later_count,
      count(*) filter (where status = 'pending')::integer as pending_count,
      min(due_date) filter (where not is_overdue) as next_due_date
    from invoices,
      lateral (select due_date < ${today} as is_overdue, due_date > ${horizonDate} as is_due_later) as timing
    where billing_account_id = any((select ${billingAccountIds}::uuid[])::uuid[]) and closed_at is null
  `.execute(db);
  const [totals] = rows;
  if (!totals) {
    throw new Error('The aggregate over open invoices returned no row');
  }
  return totals;
}

/**
 * Every change to an invoice or to one of its payments first locks the invoice's account, in id order
 * as the ledger does. A second statement reads the invoices, because they can change during the wait.
 */
async function lockMatchingInvoices(
  transaction: Transaction,
  condition: RawBuilder<boolean>,
): Promise<InvoiceRow[]> {
  await transaction
    .selectFrom('billingAccounts')
    .select('id')
    .where(
      'id',
      'in',
      transaction.selectFrom('invoices').select('billingAccountId').where(condition),
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return selectInvoices(transaction).where(condition).orderBy('invoices.id').execute();
}

export function lockInvoices(
  transaction: Transaction,
  invoiceIds: string[],
): Promise<InvoiceRow[]> {
  return lockMatchingInvoices(transaction, sql`invoices.id = ${matchAny(invoiceIds)}`);
}

export function lockPaymentInvoices(
  transaction: Transaction,
  paymentId: string,
): Promise<InvoiceRow[]> {
  return lockMatchingInvoices(
    transaction,
    sql`invoices.id in (select invoice_id from checkout_items where payment_id = ${paymentId})`,
  );
}

export async function markReminded(
  transaction: Transaction,
  invoiceIds: string[],
  lastRemindedOn: string,
): Promise<void> {
  await transaction
    .updateTable('invoices')
    .set({ lastRemindedOn })
    .where('id', '=', matchAny(invoiceIds))
    .execute();
}

/** All invoices have one currency, so any row gives it. */
export async function findInvoiceCurrency(db: Database): Promise<string | undefined> {
  const invoice = await db.selectFrom('invoices').select('currency').limit(1).executeTakeFirst();
  return invoice?.currency;
}
