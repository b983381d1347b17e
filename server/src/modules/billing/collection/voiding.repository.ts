import { sql } from 'kysely';

/** The rules of `findVoidConflict` for the invoice of the enclosing query. The ledger checks them again. */
export const IS_VOIDABLE = sql<boolean>`((
  invoices.closed_at is null or invoices.amount > 0 and invoices.amount = (
    select coalesce(sum(allocations.amount), 0) from allocations
    where invoice_id = invoices.id and is_applied_at_issue
  )
) and not exists (select from credit_notes where invoice_id = invoices.id))`;
