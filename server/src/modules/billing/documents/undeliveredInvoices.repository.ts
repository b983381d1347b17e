import { sql, type RawBuilder } from 'kysely';
import type { BillingSection } from '../../../common/schemas.js';
import { HAS_NO_PAYER } from '../../../common/unjoinedAccounts.js';
import type { Database } from '../../../database/connection.js';
import { COMBINED_PDF_LIMITS } from '../billing.limits.js';
import { selectInvoices, type InvoiceRow } from '../invoices/invoices.repository.js';
import type { UndeliveredPdfQuery, UndeliveredTotals } from './undeliveredInvoices.schemas.js';

const PART_NUMBER = sql`ceil(print_position / ${COMBINED_PDF_LIMITS.invoiceCount})`;

/** Orders the invoices for handing out: by class, account and due date. */
function selectUndelivered(section: BillingSection): RawBuilder<{ id: string }> {
  return sql`(
    select invoices.id, amount_due as undelivered_amount,
      sum(ceil(jsonb_array_length(lines)::numeric / ${COMBINED_PDF_LIMITS.lineCount})) over (
        order by classes.name collate natural_order, billing_accounts.name collate natural_order,
          billing_accounts.id, due_date, number
      ) as print_position
    from billing_accounts
    join invoices on invoices.billing_account_id = billing_accounts.id and closed_at is null
    left join classes on classes.id = billing_accounts.class_id
    where billing_accounts.section = ${section} and ${HAS_NO_PAYER}
  )`;
}

export function sumUndeliveredInvoices(
  db: Database,
  section: BillingSection,
): Promise<UndeliveredTotals> {
  return db
    .selectFrom(selectUndelivered(section).as('undelivered'))
    .select([
      sql<number>`count(*)::integer`.as('invoiceCount'),
      sql<string>`coalesce(sum(undelivered_amount), 0.00)`.as('amountDue'),
      sql<number>`coalesce(max(${PART_NUMBER}), 0)::integer`.as('partCount'),
    ])
    .executeTakeFirstOrThrow();
}

export function listUndeliveredInvoices(
  db: Database,
  { section, part }: UndeliveredPdfQuery,
): Promise<InvoiceRow[]> {
  return selectInvoices(db)
    .innerJoin(selectUndelivered(section).as('undelivered'), 'undelivered.id', 'invoices.id')
    .where(PART_NUMBER, '=', part)
    .orderBy(sql`print_position`)
    .execute();
}
