import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database, Transaction } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type { Payments, PaymentStatus } from '../../../database/schema.generated.js';

export type PaymentRow = Selectable<Payments>;

/** A payment, with the state of its allocation to one invoice. */
export type InvoicePayment = PaymentRow & { refundDue: boolean };

export type OpenPayment = {
  id: string;
  amount: string;
  payerId: string;
  payerName: string | null;
  invoiceIds: string[];
};

/** Inserts the payment with one allocation for each of `invoices`, and returns its id. */
export async function insertPayment(
  transaction: Transaction,
  payment: Insertable<Payments>,
  invoices: { id: string; amount: string }[],
): Promise<string> {
  const { id } = await transaction
    .insertInto('payments')
    .values(payment)
    .returning('id')
    .executeTakeFirstOrThrow();
  const allocations = invoices.map(invoice => ({
    paymentId: id,
    paymentStatus: payment.status,
    invoiceId: invoice.id,
    amount: invoice.amount,
  }));
  await transaction.insertInto('paymentAllocations').values(allocations).execute();
  return id;
}

export function getPayment(db: Database, paymentId: string): Promise<PaymentRow> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow();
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

/** Lists the open payments that cover at least one of `invoiceIds`. */
export function listOpenPayments(db: Database, invoiceIds: string[]): Promise<OpenPayment[]> {
  const openPaymentIds = db
    .selectFrom('paymentAllocations')
    .select('paymentId')
    .where('invoiceId', '=', matchAny(invoiceIds))
    .where('paymentStatus', '=', 'open');

  return db
    .selectFrom('payments')
    .innerJoin('users', 'users.id', 'payments.createdBy')
    .select([
      'payments.id',
      'payments.amount',
      'users.id as payerId',
      'users.displayName as payerName',
      sql<
        string[]
      >`array(select invoice_id from payment_allocations where payment_id = payments.id)`.as(
        'invoiceIds',
      ),
    ])
    .where('payments.id', 'in', openPaymentIds)
    .execute();
}

export async function updatePaymentStatus(
  transaction: Transaction,
  paymentId: string,
  status: PaymentStatus,
): Promise<void> {
  await transaction.updateTable('payments').set({ status }).where('id', '=', paymentId).execute();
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
