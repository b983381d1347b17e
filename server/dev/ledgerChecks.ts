import { sql } from 'kysely';
import type { Database } from '../src/database/connection.js';
import { selectBalances } from '../src/modules/billing/ledger/balances.repository.js';

/** Describes each account, invoice or source that breaks a rule of the ledger. For tests and the fault script. */
export async function listLedgerViolations(db: Database): Promise<string[]> {
  const { rows } = await sql<{ violation: string }>`
    select 'Balance ' || to_json(balances) as violation from (${selectBalances(sql`true`)}) as balances
    where balance <> amount_due - credit_amount - refund_due_amount
      or least(amount_due, credit_amount, refund_due_amount) < 0
      or (amount_due > 0 and credit_amount > 0)
    union all
    select 'Amount due of ' || number from invoices
    where amount_due <> case when status = 'void' then 0 else amount end - (
      select coalesce(sum(amount), 0) from allocations where invoice_id = invoices.id and purpose = 'invoice'
    )
    union all
    select 'Debt of ' || number || ' on ' || effective_on from invoices join (
      select invoice_id, effective_on, sum(amount) over (partition by invoice_id order by effective_on) as paid_amount
      from allocations where purpose = 'invoice'
    ) as history on invoice_id = invoices.id
    where paid_amount not between 0 and amount or effective_on < issue_date
    union all
    select 'Credit of ' || source_id || ' on ' || effective_on from (
      select source_id, effective_on,
        -sum(amount) over (partition by billing_account_id, source_id order by effective_on) as credit_amount
      from (
        select billing_account_id, coalesce(payment_id, credit_note_id) as source_id, amount, effective_on
        from account_entries where kind in ('payment', 'payment_reversal', 'credit_note')
        union all
        select billing_account_id, coalesce(payment_id, credit_note_id), amount, effective_on from allocations
      ) as movements
    ) as history
    where credit_amount < 0
  `.execute(db);
  return rows.map(row => row.violation);
}
