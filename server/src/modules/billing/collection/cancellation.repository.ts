import { sql } from 'kysely';
import type { Database } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type { InvoiceRow } from '../invoices/invoices.repository.js';

type CancellableInvoice = Pick<InvoiceRow, 'id' | 'billingAccountId'> & {
  /** The amount less the invoice's own credit notes. */
  creditableAmount: string;
  /** It has no credit note, and nothing but credit applied at issue has reduced it. */
  isUnsettled: boolean;
};

/** Omits the invoices that are void or credited in full. */
export async function listCancellableInvoices(
  db: Database,
  invoiceIds: string[],
): Promise<CancellableInvoice[]> {
  const { rows } = await sql<CancellableInvoice>`
    select id, billing_account_id, amount - noted_amount as creditable_amount,
      noted_amount = 0 and amount_due = amount - at_issue_amount as is_unsettled
    from invoices,
      lateral (select coalesce(sum(amount), 0) as noted_amount from credit_notes where invoice_id = invoices.id) as notes,
      lateral (
        select coalesce(sum(amount), 0) as at_issue_amount
        from allocations where invoice_id = invoices.id and is_applied_at_issue
      ) as credit
    where id = ${matchAny(invoiceIds)} and status <> 'void' and noted_amount < amount
    order by length(number), number
  `.execute(db);
  return rows;
}
