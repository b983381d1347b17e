import { randomUUID } from 'node:crypto';
import { sql, type Insertable, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Database, Transaction } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type { DB, Payments, PaymentStatus } from '../../../database/schema.generated.js';

export type PaymentRow = Selectable<Payments>;

/** What a checkout intends to pay of an invoice, and what it leaves due. */
export type CheckoutItem = { invoiceId: string; amount: string; remainingAmount: string };

export type OpenPayment = {
  id: string;
  amount: string;
  payerId: string;
  payerName: string | null;
  invoiceIds: string[];
  expiresAt: Date;
};

/** Inserts an open online payment with its items, and returns its id. */
export async function insertOpenPayment(
  transaction: Transaction,
  payment: Omit<Insertable<Payments>, 'method' | 'status'>,
  items: CheckoutItem[],
): Promise<string> {
  const paymentId = randomUUID();
  const payerName = transaction
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', payment.createdBy);
  await transaction
    .with('payment', db =>
      db
        .insertInto('payments')
        .values({ ...payment, id: paymentId, method: 'online', status: 'open', payerName }),
    )
    .insertInto('checkoutItems')
    .values(items.map(item => ({ ...item, paymentId, paymentStatus: 'open' })))
    .execute();
  return paymentId;
}

export function getPayment(db: Database, paymentId: string): Promise<PaymentRow> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow();
}

/** True when the payment has ever paid the invoice, or was started for it. */
export async function isInvoicePayment(
  db: Database,
  paymentId: string,
  invoiceId: string,
): Promise<boolean> {
  const { rows } = await sql`
    select from allocations where payment_id = ${paymentId} and invoice_id = ${invoiceId}
    union all
    select from checkout_items where payment_id = ${paymentId} and invoice_id = ${invoiceId}
  `.execute(db);
  return rows.length > 0;
}

export function listCheckoutItems(db: Database, paymentId: string): Promise<CheckoutItem[]> {
  return db
    .selectFrom('checkoutItems')
    .select(['invoiceId', 'amount', 'remainingAmount'])
    .where('paymentId', '=', paymentId)
    .execute();
}

export async function listCheckoutInvoiceIds(db: Database, paymentId: string): Promise<string[]> {
  return (await listCheckoutItems(db, paymentId)).map(item => item.invoiceId);
}

export function selectOpenPaymentIds(
  db: Database,
  invoiceIds: string[],
): SelectQueryBuilder<DB, 'checkoutItems', { paymentId: string }> {
  return db
    .selectFrom('checkoutItems')
    .select('paymentId')
    .where('invoiceId', '=', matchAny(invoiceIds))
    .where('paymentStatus', '=', 'open');
}

/** Lists the open payments that cover at least one of `invoiceIds`. */
export function listOpenPayments(db: Database, invoiceIds: string[]): Promise<OpenPayment[]> {
  return db
    .selectFrom('payments')
    .innerJoin('users', 'users.id', 'payments.createdBy')
    .innerJoin('checkouts', 'checkouts.paymentId', 'payments.id')
    .select([
      'payments.id',
      'payments.amount',
      'checkouts.expiresAt',
      'users.id as payerId',
      'users.displayName as payerName',
      sql<string[]>`array(select invoice_id from checkout_items where payment_id = payments.id)`.as(
        'invoiceIds',
      ),
    ])
    .where('payments.id', 'in', selectOpenPaymentIds(db, invoiceIds))
    .execute();
}

/** Returns undefined, and changes nothing, unless the payment has one of `currentStatuses`. */
export function transitionPayment(
  transaction: Transaction,
  paymentId: string,
  currentStatuses: PaymentStatus[],
  changes: Pick<PaymentRow, 'status' | 'paidOn'>,
): Promise<PaymentRow | undefined> {
  return transaction
    .updateTable('payments')
    .set(changes)
    .where('id', '=', paymentId)
    .where('status', 'in', currentStatuses)
    .returningAll()
    .executeTakeFirst();
}
