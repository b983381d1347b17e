import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';

export type Balance = Record<'balance' | 'amountDue' | 'creditAmount' | 'refundDueAmount', string>;

/** The refund due for the invoice of the enclosing query. */
export const INVOICE_REFUND_DUE = sql<string>`(
  select coalesce(sum(amount), 0.00) from allocations
  where invoice_id = invoices.id and purpose = 'refund_due'
)`;

/** The note or the reason of an entry, in a query that joins all four kinds of record. */
export const ENTRY_NOTE = sql<string | null>`case kind
  when 'void' then void_reason
  when 'credit_note' then credit_notes.reason
  when 'payment' then payments.note
  when 'payment_reversal' then payments.reversal_reason
  when 'refund' then refunds.note
  when 'refund_reversal' then refunds.reversal_reason
end`;

/** Each figure comes from its own rows, so that their agreement checks the ledger. */
export function selectBalances(
  accountCondition: RawBuilder<boolean>,
): RawBuilder<Balance & { id: string }> {
  return sql`
    select accounts.id, entries.balance, invoices.amount_due,
      entries.received_amount - allocations.allocated_amount as credit_amount,
      allocations.refund_due_amount
    from billing_accounts as accounts, lateral (
      select coalesce(sum(amount), 0.00) as balance,
        coalesce(-sum(amount) filter (where kind in ('payment', 'payment_reversal', 'credit_note')), 0.00)
          as received_amount
      from account_entries where billing_account_id = accounts.id
    ) as entries, lateral (
      select coalesce(sum(amount), 0.00) as allocated_amount,
        coalesce(sum(amount) filter (where purpose = 'refund_due'), 0.00) as refund_due_amount
      from allocations where billing_account_id = accounts.id
    ) as allocations, lateral (
      select coalesce(sum(amount_due), 0.00) as amount_due
      from invoices where billing_account_id = accounts.id and closed_at is null
    ) as invoices
    where ${accountCondition}
  `;
}

export async function findBalance(db: Database, accountId: string): Promise<Balance | undefined> {
  const { rows } = await selectBalances(sql`accounts.id = ${accountId}`).execute(db);
  return rows.map(({ id, ...balance }) => balance)[0];
}

export async function listAccountsWithCredit(
  db: Database,
  accountIds: string[],
): Promise<string[]> {
  const balances = selectBalances(sql`accounts.id = ${matchAny(accountIds)}`);
  const { rows } = await sql<{
    id: string;
  }>`select id from (${balances}) as balances where credit_amount > 0`.execute(db);
  return rows.map(row => row.id);
}

export async function listPaymentAccountIds(db: Database, paymentId: string): Promise<string[]> {
  const entries = await db
    .selectFrom('accountEntries')
    .select('billingAccountId')
    .where('paymentId', '=', paymentId)
    .where('kind', '=', 'payment')
    .execute();
  return entries.map(entry => entry.billingAccountId);
}

/** Returns what the payment overpaid on the invoice, less what has been refunded or used since. */
export async function sumSurplus(
  db: Database,
  paymentId: string,
  invoiceId: string,
): Promise<string> {
  const { amount } = await db
    .selectFrom('allocations')
    .select(sql<string>`coalesce(sum(amount), 0.00)`.as('amount'))
    .where(eb => eb.and({ paymentId, invoiceId, purpose: 'refund_due' }))
    .executeTakeFirstOrThrow();
  return amount;
}
