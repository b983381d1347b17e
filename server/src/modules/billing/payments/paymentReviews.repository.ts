import type { Insertable } from 'kysely';
import type { Database, Transaction } from '../../../database/connection.js';
import type { PaymentReviews } from '../../../database/schema.generated.js';
import type { PaymentReview } from './payments.schemas.js';

export type NewPaymentReview = Omit<Insertable<PaymentReviews>, 'createdAt' | 'checkedBy'>;

/** Returns false when the payment already has a review with this reason. */
export async function insertPaymentReview(
  transaction: Transaction,
  review: NewPaymentReview,
  createdAt: Date,
): Promise<boolean> {
  const insertedRow = await transaction
    .insertInto('paymentReviews')
    .values({ ...review, createdAt })
    .onConflict(conflict => conflict.doNothing())
    .returning('paymentId')
    .executeTakeFirst();
  return insertedRow !== undefined;
}

/** A later result from the provider closes a review, unless it is about another amount. */
export function listOpenReviews(db: Database, invoiceId: string): Promise<PaymentReview[]> {
  return db
    .selectFrom('paymentReviews')
    .innerJoin('payments', 'payments.id', 'paymentReviews.paymentId')
    .innerJoin('checkouts', 'checkouts.paymentId', 'payments.id')
    .innerJoin('checkoutItems', 'checkoutItems.paymentId', 'payments.id')
    .innerJoin('users', 'users.id', 'payments.createdBy')
    .select([
      'payments.id as paymentId',
      'payments.amount',
      'users.displayName as payerName',
      'paymentReviews.reason',
      'reportedAmount',
      'reportedCurrency',
    ])
    .where('invoiceId', '=', invoiceId)
    .where('checkedBy', 'is', null)
    .where(eb => eb('paymentReviews.reason', '=', 'amount_mismatch').or('isReconciled', '=', false))
    .orderBy('paymentReviews.createdAt')
    .execute();
}

export async function markReviewsChecked(
  transaction: Transaction,
  paymentId: string,
  checkedBy: string,
): Promise<void> {
  await transaction
    .updateTable('paymentReviews')
    .set({ checkedBy })
    .where('paymentId', '=', paymentId)
    .where('checkedBy', 'is', null)
    .execute();
}
