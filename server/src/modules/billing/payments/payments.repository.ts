import { randomUUID } from 'node:crypto';
import { sql, type Insertable, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Database, Transaction } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type { DB, Payments, PaymentStatus } from '../../../database/schema.generated.js';

export type PaymentRow = Selectable<Payments>;

/** A payment, with the state of its allocation to one invoice. */
export type InvoicePayment = PaymentRow & { refundDue: boolean };

export type OpenPayment = {
  id: string;
  amount: string;
  payerId: string;
  payerName: string | null;
  invoiceIds: string[];
  expiresAt: Date;
};

/** Inserts the payment with one allocation for each of `invoices`, and returns its id. */
export async function insertPayment(
  transaction: Transaction,
  payment: Insertable<Payments>,
  invoices: { id: string; amount: string }[],
): Promise<string> {
  const paymentId = randomUUID();
  const allocations = invoices.map(invoice => ({
    paymentId,
    paymentStatus: payment.status,
    invoiceId: invoice.id,
    amount: invoice.amount,
  }));
  await transaction
    .with('payment', db => db.insertInto('payments').values({ ...payment, id: paymentId }))
    .insertInto('paymentAllocations')
    .values(allocations)
    .execute();
  return paymentId;
}

export function listInvoicePayments(db: Database, invoiceId: string): Promise<InvoicePayment[]> {
  return db
    .selectFrom('paymentAllocations')
    .innerJoin('payments', 'payments.id', 'paymentId')
    .selectAll('payments')
    .select('refundDue')
    .where('invoiceId', '=', invoiceId)
    .orderBy('createdAt')
    .execute();
}

export async function listAllocatedInvoiceIds(db: Database, paymentId: string): Promise<string[]> {
  const allocations = await db
    .selectFrom('paymentAllocations')
    .select('invoiceId')
    .where('paymentId', '=', paymentId)
    .execute();
  return allocations.map(allocation => allocation.invoiceId);
}

export function selectOpenPaymentIds(
  db: Database,
  invoiceIds: string[],
): SelectQueryBuilder<DB, 'paymentAllocations', { paymentId: string }> {
  return db
    .selectFrom('paymentAllocations')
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
      sql<
        string[]
      >`array(select invoice_id from payment_allocations where payment_id = payments.id)`.as(
        'invoiceIds',
      ),
    ])
    .where('payments.id', 'in', selectOpenPaymentIds(db, invoiceIds))
    .execute();
}

export async function updatePaymentStatus(
  transaction: Transaction,
  paymentId: string,
  status: PaymentStatus,
): Promise<void> {
  await transaction.updateTable('payments').set({ status }).where('id', '=', paymentId).execute();
}

/** Returns undefined, and changes nothing, unless the payment has one of `currentStatuses`. */
export function transitionPayment(
  transaction: Transaction,
  paymentId: string,
  currentStatuses: PaymentStatus[],
  status: PaymentStatus,
): Promise<PaymentRow | undefined> {
  return transaction
    .updateTable('payments')
    .set({ status })
    .where('id', '=', paymentId)
    .where('status', 'in', currentStatuses)
    .returningAll()
    .executeTakeFirst();
}

export async function setRefundDue(
  transaction: Transaction,
  paymentId: string,
  invoiceIds: string[],
  refundDue: boolean,
): Promise<void> {
  await transaction
    .updateTable('paymentAllocations')
    .set({ refundDue })
    .where('paymentId', '=', paymentId)
    .where('invoiceId', '=', matchAny(invoiceIds))
    .execute();
}
