import { sql } from 'kysely';
import { fromCents, toCents } from '../../../common/money.js';
import type { Section } from '../../../common/schemas.js';
import type { Transaction } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type { InvoiceStatus } from '../../../database/schema.generated.js';
import type { AccountLedger } from './accountLedger.js';
import type { AccountRecords, Allocation, Entry, InvoiceState } from './ledger.types.js';

type Stored<Row> = Omit<Row, 'cents'> & { amount: string };
type StoredAccount = Omit<AccountRecords, 'entries' | 'allocations'> & {
  entries: Stored<Entry>[];
  allocations: Stored<Allocation>[];
};

/**
 * Issuing and closing a month take the section's lock exclusively. A posting that can create credit
 * or be backdated shares it. Issuing thus misses no credit, without locking the accounts of payers.
 * Take it before any account's lock.
 */
export async function lockSection(
  transaction: Transaction,
  section: Section,
  mode: 'shared' | 'exclusive',
): Promise<void> {
  const lockFunction = sql.raw(
    mode === 'shared' ? 'pg_advisory_xact_lock_shared' : 'pg_advisory_xact_lock',
  );
  await sql`select ${lockFunction}(hashtext('ledger'), hashtext(${section}))`.execute(transaction);
}

/** Rows are locked in id order so that concurrent postings to several accounts cannot deadlock. */
export async function lockAccounts(transaction: Transaction, accountIds: string[]): Promise<void> {
  await transaction
    .selectFrom('billingAccounts')
    .select('id')
    .where('id', '=', matchAny(accountIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function loadAccounts(
  transaction: Transaction,
  accountIds: string[],
): Promise<AccountRecords[]> {
  const { rows } = await sql<StoredAccount>`
    select id, name, section,
      (select (max(month) + interval '1 month')::date from closed_months where section = accounts.section)
        as first_open_date,
      to_json(array(
        select json_build_object(
          'id', invoices.id, 'amount', invoices.amount::text, 'issueDate', issue_date,
          'hasOpenCheckout', exists(
            select from checkout_items where invoice_id = invoices.id and payment_status = 'open'
          )
        )
        from invoices where billing_account_id = accounts.id
        order by due_date, issue_date, length(number), number
      )) as invoices,
      to_json(array(
        select json_build_object(
          'kind', kind, 'amount', amount::text, 'effectiveOn', effective_on, 'invoiceId', invoice_id,
          'paymentId', payment_id, 'creditNoteId', credit_note_id, 'refundId', refund_id
        )
        from account_entries where billing_account_id = accounts.id order by id
      )) as entries,
      to_json(array(
        select json_build_object(
          'purpose', purpose, 'amount', amount::text, 'effectiveOn', effective_on, 'invoiceId', invoice_id,
          'paymentId', payment_id, 'creditNoteId', credit_note_id, 'refundId', refund_id,
          'isAppliedAtIssue', is_applied_at_issue
        )
        from allocations where billing_account_id = accounts.id order by id
      )) as allocations
    from billing_accounts as accounts
    where id = ${matchAny(accountIds)}
  `.execute(transaction);

  return rows.map(account => ({
    ...account,
    entries: account.entries.map(({ amount, ...entry }) => ({ ...entry, cents: toCents(amount) })),
    allocations: account.allocations.map(({ amount, ...row }) => ({
      ...row,
      cents: toCents(amount),
    })),
  }));
}

function serializeRows(ledgers: AccountLedger[], name: 'newEntries' | 'newAllocations'): string {
  return JSON.stringify(
    ledgers.flatMap(ledger => {
      const { id: accountId, section } = ledger.account;
      return ledger[name].map(({ cents, ...row }) => ({
        ...row,
        accountId,
        section,
        amount: fromCents(cents),
      }));
    }),
  );
}

/** Stores the ledgers' new rows and the resulting invoice states in one statement. */
export async function savePosting(
  transaction: Transaction,
  ledgers: AccountLedger[],
  invoiceStates: InvoiceState[],
  { actorId, createdAt }: { actorId: string | null; createdAt: Date },
): Promise<void> {
  await sql`
    with new_entries as (
      insert into account_entries (billing_account_id, section, kind, amount, effective_on,
        invoice_id, payment_id, credit_note_id, refund_id, actor_id, created_at)
      select *, ${actorId}::uuid, ${createdAt}::timestamptz
      from json_to_recordset(${serializeRows(ledgers, 'newEntries')}) as entry (
        "accountId" uuid, section section, kind account_entry_kind, amount numeric, "effectiveOn" date,
        "invoiceId" uuid, "paymentId" uuid, "creditNoteId" uuid, "refundId" uuid
      )
    ), new_allocations as (
      insert into allocations (billing_account_id, section, purpose, amount, effective_on,
        invoice_id, payment_id, credit_note_id, refund_id, is_applied_at_issue)
      select *
      from json_to_recordset(${serializeRows(ledgers, 'newAllocations')}) as allocation (
        "accountId" uuid, section section, purpose allocation_purpose, amount numeric, "effectiveOn" date,
        "invoiceId" uuid, "paymentId" uuid, "creditNoteId" uuid, "refundId" uuid, "isAppliedAtIssue" boolean
      )
    )
    update invoices
    set status = state.status, amount_due = "amountDue", credited_amount = "creditedAmount",
      closed_at = "closedAt", void_reason = "voidReason",
      payment_reference = (select reference from payments where id = "paymentId")
    from json_to_recordset(${JSON.stringify(invoiceStates)}) as state (
      id uuid, status invoice_status, "amountDue" numeric, "creditedAmount" numeric,
      "closedAt" timestamptz, "voidReason" text, "paymentId" uuid
    )
    where invoices.id = state.id
  `.execute(transaction);
}

export async function insertInvoiceEntries(
  transaction: Transaction,
  invoiceIds: string[],
  { actorId, createdAt }: { actorId: string | null; createdAt: Date },
): Promise<void> {
  await sql`
    insert into account_entries (billing_account_id, section, kind, amount, effective_on, invoice_id, actor_id, created_at)
    select billing_account_id, section, 'invoice', amount, issue_date, id, ${actorId}::uuid, ${createdAt}::timestamptz
    from unnest(${invoiceIds}::uuid[]) with ordinality as issued (id, position) join invoices using (id)
    order by position
  `.execute(transaction);
}

/** Changes only invoices that are open. */
export async function updateOpenStatus(
  transaction: Transaction,
  invoiceIds: string[],
  status: Exclude<InvoiceStatus, 'paid' | 'void'>,
): Promise<void> {
  await transaction
    .updateTable('invoices')
    .set({ status })
    .where('id', '=', matchAny(invoiceIds))
    .where('closedAt', 'is', null)
    .execute();
}
