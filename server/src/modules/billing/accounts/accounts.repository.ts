import { sql } from 'kysely';
import type { BillingSection } from '../../../common/schemas.js';
import type { Database } from '../../../database/connection.js';
import { ENTRY_NOTE } from '../ledger/balances.repository.js';
import type { AccountEntry, EntryCursor } from './accounts.schemas.js';

export type AccountRow = {
  id: string;
  section: BillingSection;
  name: string;
  allowsPartPayments: boolean;
};

export type EntryRow = Omit<AccountEntry, 'createdAt'> & {
  createdAt: Date;
  isSharedPayment: boolean;
};

type EntryFilter = {
  accountId: string;
  from?: string;
  to?: string;
  cursor?: EntryCursor;
  limit: number;
};

export function findAccount(db: Database, accountId: string): Promise<AccountRow | undefined> {
  return db
    .selectFrom('billingAccounts')
    .select(['id', 'section', 'name', 'allowsPartPayments'])
    .where('id', '=', accountId)
    .$narrowType<{ section: BillingSection }>()
    .executeTakeFirst();
}

/** Lists the other accounts of the section that share an active parent or a contact address. */
export async function listSiblingIds(db: Database, accountId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select siblings.id
    from billing_accounts as account
    join billing_accounts as siblings on siblings.section = account.section and siblings.id <> account.id
    where account.id = ${accountId} and (
      siblings.contact_emails && account.contact_emails or siblings.id = any(array(
        select other.billing_account_id
        from memberships as own join memberships as other using (user_id, role)
        where own.billing_account_id = ${accountId} and role = 'parent'
          and own.status in ('active', 'archived') and other.status in ('active', 'archived')
      ))
    )
  `.execute(db);
  return rows.map(row => row.id);
}

/** Newest first. */
export async function listEntryPage(
  db: Database,
  { accountId, from = '-infinity', to = 'infinity', cursor, limit }: EntryFilter,
): Promise<EntryRow[]> {
  const { effectiveOn, id } = cursor ?? { effectiveOn: 'infinity', id: '0' };
  const { rows } = await sql<EntryRow>`
    select entries.id, kind, entries.amount, effective_on, entries.created_at, users.display_name as actor_name,
      entries.invoice_id, invoices.number as invoice_number, invoices.title as invoice_title,
      payment_id, payments.reference as payment_ref, payer_name,
      credit_note_id, credit_notes.number as credit_note_number,
      refund_id, coalesce(payments.method, refunds.method) as method,
      ${ENTRY_NOTE} as note,
      kind in ('payment', 'refund') and coalesce(payments.reversal_reason, refunds.reversal_reason) is not null
        as is_reversed,
      coalesce(payments.amount <> abs(entries.amount), false) as is_shared_payment
    from (
      select * from account_entries
      where billing_account_id = ${accountId} and effective_on between ${from} and ${to}
        and (effective_on, id) < (${effectiveOn}, ${id})
      order by effective_on desc, id desc
      limit ${limit}
    ) as entries
    left join users on users.id = actor_id
    left join invoices on invoices.id = entries.invoice_id
    left join payments on payments.id = payment_id
    left join credit_notes on credit_notes.id = credit_note_id
    left join refunds on refunds.id = refund_id
    order by effective_on desc, entries.id desc
  `.execute(db);
  return rows;
}
