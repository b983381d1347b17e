import { sql } from 'kysely';
import type { Database } from '../../../database/connection.js';
import type { PaymentMethod } from '../../../database/schema.generated.js';
import type { Tax } from '../taxes/taxes.schemas.js';

/** `amount` is the share of one account or of one invoice, never the whole of a shared payment. */
export type PaymentShare = {
  id: string;
  reference: string;
  method: PaymentMethod;
  paidOn: string;
  payerName: string | null;
  amount: string;
};

/** With `isSurplus`, the amount exceeded what was due on the invoice. */
export type ReceiptItem = { number: string; title: string; amount: string; isSurplus: boolean };

export type CreditNoteRow = {
  number: string;
  invoiceId: string;
  amount: string;
  taxes: Tax[] | null;
  reason: string;
  issueDate: string;
};

export function findCreditNote(db: Database, id: string): Promise<CreditNoteRow | undefined> {
  return db
    .selectFrom('creditNotes')
    .select(['number', 'invoiceId', 'amount', 'taxes', 'reason', 'issueDate'])
    .where('id', '=', id)
    .$narrowType<{ taxes: Tax[] | null }>()
    .executeTakeFirst();
}

export async function findAccountPayment(
  db: Database,
  accountId: string,
  paymentId: string,
): Promise<(PaymentShare & { isReversed: boolean }) | undefined> {
  const { rows } = await sql<PaymentShare & { isReversed: boolean }>`
    select payments.id, reference, method, paid_on, payer_name, -entries.amount as amount,
      status = 'reversed' as is_reversed
    from account_entries as entries join payments on payments.id = payment_id
    where payment_id = ${paymentId} and billing_account_id = ${accountId} and kind = 'payment'
  `.execute(db);
  return rows[0];
}

/** Lists the payments that now pay the invoice, in the order in which they were applied. */
export async function listPaymentShares(db: Database, invoiceId: string): Promise<PaymentShare[]> {
  const { rows } = await sql<PaymentShare>`
    select payments.id, reference, method, paid_on, payer_name, sum(allocations.amount) as amount
    from allocations join payments on payments.id = payment_id
    where invoice_id = ${invoiceId} and purpose = 'invoice'
    group by payments.id
    having sum(allocations.amount) > 0
    order by max(allocations.id)
  `.execute(db);
  return rows;
}

/** Lists where the account's share of a payment had gone by `lastAllocationId`. The rest was credit. */
export async function listReceiptItems(
  db: Database,
  filter: { accountId: string; paymentId: string; lastAllocationId: string },
): Promise<ReceiptItem[]> {
  const { rows } = await sql<ReceiptItem>`
    select number, title, sum(allocations.amount) as amount, purpose <> 'invoice' as is_surplus
    from allocations join invoices on invoices.id = invoice_id
    where allocations.billing_account_id = ${filter.accountId} and payment_id = ${filter.paymentId}
      and allocations.id <= ${filter.lastAllocationId}
    group by invoices.id, is_surplus
    having sum(allocations.amount) > 0
    order by min(allocations.id)
  `.execute(db);
  return rows;
}

export async function getBalanceBefore(
  db: Database,
  accountId: string,
  date: string,
): Promise<string> {
  const { balance } = await db
    .selectFrom('accountEntries')
    .select(sql<string>`coalesce(sum(amount), 0.00)`.as('balance'))
    .where('billingAccountId', '=', accountId)
    .where('effectiveOn', '<', date)
    .executeTakeFirstOrThrow();
  return balance;
}
