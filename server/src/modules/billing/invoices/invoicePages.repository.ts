import { sql } from 'kysely';
import type { Database } from '../../../database/connection.js';
import type { ListedInvoiceRow } from './invoices.repository.js';
import type { InvoiceCursor, ListInvoicesQuery } from './invoices.schemas.js';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const OPEN_GROUP_START = { dueDate: '-infinity', id: NIL_UUID };
const CLOSED_GROUP_START = { closedAt: 'infinity', id: NIL_UUID };

type InvoicePageFilter = {
  billingAccountIds: string[];
  status: ListInvoicesQuery['status'];
  today: string;
  cursor: InvoiceCursor | undefined;
  limit: number;
};

/**
 * Lists open invoices, earliest due date first, then closed ones, most recently closed first.
 * This is the most frequent list, so it is one constant statement with one index scan per group.
 * Its aliases are in camel case, which saves CamelCasePlugin's copy of every row.
 */
export async function listInvoicePage(
  db: Database,
  { billingAccountIds, status, today, cursor, limit }: InvoicePageFilter,
): Promise<ListedInvoiceRow[]> {
  const includesOpen = status !== 'paid' && cursor?.group !== 'closed';
  const includesClosed = status === undefined || status === 'paid';
  const includesVoid = status === undefined;
  const dueFrom = status === 'unpaid' ? today : '-infinity';
  const dueBefore = status === 'overdue' ? today : 'infinity';
  const lastOpen = cursor?.group === 'open' ? cursor : OPEN_GROUP_START;
  const lastClosed = cursor?.group === 'closed' ? cursor : CLOSED_GROUP_START;
  // Subqueries hide these values from the planner, which would otherwise plan every execution.
  const accountIds = sql`(select ${billingAccountIds}::uuid[])::uuid[]`;
  const rowLimit = sql`(select ${limit}::integer)`;

  const { rows } = await sql<ListedInvoiceRow>`
    select page.id, billing_account_id as "billingAccountId", page.section, number, title, lines, taxes,
      amount, amount_due as "amountDue", credited_amount as "creditedAmount", currency,
      issue_date as "issueDate", due_date as "dueDate", status, closed_at as "closedAt",
      payment_reference as "paymentReference", void_reason as "voidReason",
      billing_accounts.name as "billingAccountName", account_number as "accountNumber",
      (select name from classes where id = billing_accounts.class_id) as "className"
    from billing_accounts, lateral (
      (
        select * from invoices
        where ${includesOpen} and billing_account_id = billing_accounts.id and closed_at is null
          and due_date >= ${dueFrom} and due_date < ${dueBefore}
          and (due_date, id) > (${lastOpen.dueDate}, ${lastOpen.id})
        order by due_date, id
        limit ${rowLimit}
      ) union all (
        select * from invoices
        where ${includesClosed} and billing_account_id = billing_accounts.id
          and closed_at is not null and (status = 'paid' or ${includesVoid})
          and (closed_at, id) < (${lastClosed.closedAt}, ${lastClosed.id})
        order by closed_at desc, id desc
        limit ${rowLimit}
      )
    ) as page
    where billing_accounts.id = any(${accountIds})
    order by closed_at desc nulls first,
      case when closed_at is null then (due_date, page.id) end,
      page.id desc
    limit ${rowLimit}
  `.execute(db.withoutPlugins());
  return rows;
}
