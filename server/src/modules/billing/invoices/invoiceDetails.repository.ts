import { sql } from 'kysely';
import type { Database } from '../../../database/connection.js';
import { IS_VOIDABLE } from '../collection/voiding.repository.js';
import { INVOICE_REFUND_DUE } from '../ledger/balances.repository.js';
import { HAS_UNCONFIRMED_PAYMENT } from '../payments/checkouts.repository.js';
import { INVOICE_HISTORY } from './invoiceEvents.repository.js';
import { selectInvoices, type InvoiceRow } from './invoices.repository.js';
import type { InvoiceDetail } from './invoices.schemas.js';

export type InvoiceDetailRow = InvoiceRow &
  Pick<
    InvoiceDetail,
    'payments' | 'creditNotes' | 'refundDueAmount' | 'allowsPartPayments' | 'isVoidable' | 'history'
  > & {
    hasUnconfirmedPayment: boolean;
    /** What the open checkout intends to pay of this invoice. Null without one. */
    pendingAmount: string | null;
  };

// Amounts are cast to text, because JSON would make them binary floats.
const PAYMENTS = sql<InvoiceDetail['payments']>`(
  select coalesce(json_agg(json_build_object(
    'id', payments.id, 'amount', shares.amount::text, 'method', method, 'paidOn', paid_on,
    'payerName', payer_name, 'reference', reference
  ) order by paid_on, first_allocation_id), '[]')
  from (
    select payment_id, sum(amount) as amount, min(id) as first_allocation_id from allocations
    where invoice_id = invoices.id and purpose = 'invoice'
    group by payment_id having sum(amount) > 0
  ) as shares
  join payments on payments.id = shares.payment_id
)`;

const CREDIT_NOTES = sql<InvoiceDetail['creditNotes']>`(
  select coalesce(json_agg(json_build_object(
    'id', notes.id, 'number', notes.number, 'invoiceId', notes.invoice_id, 'amount', notes.amount::text,
    'appliedAmount', shares.amount::text, 'reason', reason, 'issueDate', notes.issue_date
  ) order by notes.issue_date, notes.number), '[]')
  from (
    select credit_note_id, sum(amount) as amount
    from (
      select credit_note_id, amount from allocations where invoice_id = invoices.id and purpose = 'invoice'
      union all
      select id, 0.00 from credit_notes where invoice_id = invoices.id
    ) as movements
    group by credit_note_id
  ) as shares
  join credit_notes as notes on notes.id = shares.credit_note_id
  where notes.invoice_id = invoices.id or shares.amount > 0
)`;

const PENDING_AMOUNT = sql<string | null>`(
  select amount from checkout_items where invoice_id = invoices.id and payment_status = 'open'
)`;

export function findInvoiceDetail(
  db: Database,
  invoiceId: string,
): Promise<InvoiceDetailRow | undefined> {
  return selectInvoices(db)
    .select([
      'billingAccounts.allowsPartPayments',
      PAYMENTS.as('payments'),
      CREDIT_NOTES.as('creditNotes'),
      IS_VOIDABLE.as('isVoidable'),
      INVOICE_REFUND_DUE.as('refundDueAmount'),
      PENDING_AMOUNT.as('pendingAmount'),
      HAS_UNCONFIRMED_PAYMENT.as('hasUnconfirmedPayment'),
      INVOICE_HISTORY.as('history'),
    ])
    .where('invoices.id', '=', invoiceId)
    .executeTakeFirst();
}
