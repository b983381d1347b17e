import { sql } from 'kysely';
import type { Section } from '../../../common/schemas.js';
import type { Database } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type { PaymentTarget } from '../../billing/accounts/paymentShares.js';
import type { IndexedAccount, IndexedInvoice, KnownIban } from './accountIndex.js';
import type { ManualPayment } from './similarPayments.js';
import type { ComparedTransfer } from './similarTransfers.js';

export type DateRange = { firstDate: string; lastDate: string };

export type StoredTransfer = Omit<ComparedTransfer, 'accountIds'> & {
  id: string;
  section: Section;
  targets: PaymentTarget[];
  similarTransferId: string | null;
};

const INVOICE_COLUMNS = [
  'id',
  'section',
  'billingAccountId',
  'number',
  'title',
  'amountDue',
] as const;

/** Lists the section's accounts, archived ones included, and any others with one of `accountNumbers`. */
export async function listIndexedAccounts(
  db: Database,
  section: Section,
  accountNumbers: number[],
): Promise<IndexedAccount[]> {
  const { rows } = await sql<IndexedAccount>`
    select accounts.id, accounts.section, account_number, name,
      array_remove(array_agg(users.display_name), null) as payer_names
    from billing_accounts as accounts
    left join memberships on billing_account_id = accounts.id and is_payer
    left join users on users.id = user_id
    where accounts.section = ${section} or account_number = ${matchAny(accountNumbers)}
    group by accounts.id
    order by account_number
  `.execute(db);
  return rows;
}

export function listInvoicesBy(
  db: Database,
  column: 'id' | 'number',
  values: string[],
): Promise<IndexedInvoice[]> {
  return db
    .selectFrom('invoices')
    .select(INVOICE_COLUMNS)
    .where(column, '=', matchAny(values))
    .execute();
}

/** Earliest due first. */
export function listOpenInvoices(db: Database, accountIds: string[]): Promise<IndexedInvoice[]> {
  return db
    .selectFrom('invoices')
    .select(INVOICE_COLUMNS)
    .where('billingAccountId', '=', matchAny([...new Set(accountIds)]))
    .where('closedAt', 'is', null)
    .orderBy(sql`due_date, issue_date, length(number), number`)
    .execute();
}

export function listKnownIbans(
  db: Database,
  section: Section,
  ibans: string[],
): Promise<KnownIban[]> {
  return db
    .selectFrom('payerIbans')
    .innerJoin('billingAccounts', 'billingAccounts.id', 'billingAccountId')
    .select(['iban', 'billingAccountId'])
    .where('iban', '=', matchAny(ibans))
    .where('section', '=', section)
    .execute();
}

/** Lists the section's transfers, and those that another section has recorded. */
export function listStoredTransfers(
  db: Database,
  section: Section,
  { firstDate, lastDate }: DateRange,
): Promise<StoredTransfer[]> {
  return db
    .selectFrom('bankTransfers')
    .select(['id', 'section', 'key', 'format', 'bookedOn', 'amount', 'payerName', 'payerIban'])
    .select(['text', 'targets', 'similarTransferId'])
    .where(eb => eb.between('bookedOn', firstDate, lastDate))
    .where(eb => eb.or({ section, status: 'recorded' }))
    .$castTo<StoredTransfer>()
    .execute();
}

/** Lists the payments that managers entered, except those that already explain a transfer. */
export async function listManualPayments(
  db: Database,
  accountIds: string[],
  { firstDate, lastDate }: DateRange,
): Promise<ManualPayment[]> {
  const { rows } = await sql<ManualPayment>`
    select payments.id, payments.amount, paid_on, array_agg(billing_account_id) as account_ids
    from account_entries
    join payments on payments.id = payment_id
    where billing_account_id = ${matchAny([...new Set(accountIds)])} and effective_on >= ${firstDate}
      and kind = 'payment' and method <> 'online' and status = 'succeeded'
      and paid_on between ${firstDate} and ${lastDate}
      and not exists (select from bank_transfers where payment_id = payments.id)
      and not exists (select from bank_transfers where similar_payment_ids @> array[payments.id])
    group by payments.id
  `.execute(db);
  return rows;
}
