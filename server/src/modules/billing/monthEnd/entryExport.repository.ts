import { sql } from 'kysely';
import type { Database } from '../../../database/connection.js';
import type { AccountEntryKind, PaymentMethod } from '../../../database/schema.generated.js';
import { ENTRY_NOTE } from '../ledger/balances.repository.js';
import type { ReportPeriod } from './monthEnd.schemas.js';
import { matchPeriod } from './movements.repository.js';

export type EntryExportRow = Record<
  'id' | 'effectiveOn' | 'amount' | 'externalId' | 'accountName',
  string
> &
  Record<
    'invoiceNumber' | 'title' | 'reference' | 'paidOn' | 'payerName' | 'note' | 'actorName',
    string | null
  > & {
    kind: AccountEntryKind;
    method: PaymentMethod | null;
    createdAt: Date;
  };

export async function listEntryExportRows(
  db: Database,
  period: ReportPeriod,
  lastRow: EntryExportRow | undefined,
  limit: number,
): Promise<EntryExportRow[]> {
  const { effectiveOn, id } = lastRow ?? { effectiveOn: period.firstDate, id: '0' };
  const { rows } = await sql<EntryExportRow>`
    select entries.id, kind, effective_on, entries.amount, entries.created_at, external_id, accounts.name as account_name,
      invoices.number as invoice_number, title, coalesce(payments.reference, credit_notes.number) as reference,
      coalesce(payments.method, refunds.method) as method, paid_on, payer_name, ${ENTRY_NOTE} as note,
      users.display_name as actor_name
    from account_entries as entries
    join billing_accounts as accounts on accounts.id = entries.billing_account_id
    left join users on users.id = actor_id
    left join invoices on invoices.id = entries.invoice_id
    left join payments on payments.id = payment_id
    left join credit_notes on credit_notes.id = credit_note_id
    left join refunds on refunds.id = refund_id
    where ${matchPeriod(period)} and (effective_on, entries.id) > (${effectiveOn}, ${id})
    order by effective_on, entries.id
    limit ${limit}
  `.execute(db);
  return rows;
}
