import type { Insertable } from 'kysely';
import type { Database, Transaction } from '../../../database/connection.js';
import type { Payments } from '../../../database/schema.generated.js';
import type { RecordedPayment } from './accounts.schemas.js';
import type { PaymentDetail } from './receivables.schemas.js';

const PAYMENT_COLUMNS = [
  'id',
  'reference',
  'method',
  'amount',
  'paidOn',
  'payerName',
  'note',
] as const;

export function findPaymentByClientId(
  db: Database,
  createdBy: string,
  clientId: string,
): Promise<RecordedPayment | undefined> {
  return db
    .selectFrom('payments')
    .select(PAYMENT_COLUMNS)
    .where(eb => eb.and({ createdBy, clientId }))
    .$narrowType<{ paidOn: string }>()
    .executeTakeFirst();
}

/** The payment must have an entry, which means that its money has arrived. */
export function getReceivedPayment(db: Database, id: string): Promise<RecordedPayment> {
  return db
    .selectFrom('payments')
    .select(PAYMENT_COLUMNS)
    .where('id', '=', id)
    .$narrowType<{ paidOn: string }>()
    .executeTakeFirstOrThrow();
}

export function listPaymentShares(
  db: Database,
  paymentId: string,
): Promise<PaymentDetail['shares']> {
  return db
    .selectFrom('accountEntries')
    .innerJoin('billingAccounts', 'billingAccounts.id', 'billingAccountId')
    .select(eb => ['billingAccountId', 'name as billingAccountName', eb.neg('amount').as('amount')])
    .where(eb => eb.and({ paymentId, kind: 'payment' }))
    .orderBy('name')
    .execute();
}

export function insertRecordedPayment(
  transaction: Transaction,
  payment: Omit<Insertable<Payments>, 'status'> & { paidOn: string },
): Promise<RecordedPayment> {
  return transaction
    .insertInto('payments')
    .values({ ...payment, status: 'succeeded' })
    .returning(PAYMENT_COLUMNS)
    .$narrowType<{ paidOn: string }>()
    .executeTakeFirstOrThrow();
}

/** Returns undefined, and changes nothing, unless the payment has status "succeeded". */
export function markPaymentReversed(
  transaction: Transaction,
  id: string,
  reversalReason: string,
): Promise<RecordedPayment | undefined> {
  return transaction
    .updateTable('payments')
    .set({ status: 'reversed', reversalReason })
    .where(eb => eb.and({ id, status: 'succeeded' }))
    .returning(PAYMENT_COLUMNS)
    .$narrowType<{ paidOn: string }>()
    .executeTakeFirst();
}
