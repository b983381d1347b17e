import {
  sql,
  type Insertable,
  type Selectable,
  type SelectQueryBuilder,
  type Updateable,
} from 'kysely';
import type { Database, Transaction } from '../../../database/connection.js';
import type { Checkouts, DB } from '../../../database/schema.generated.js';
import type { PaymentRow } from './payments.repository.js';

export type CheckoutRow = Selectable<Checkouts> &
  Pick<PaymentRow, 'status' | 'amount' | 'currency' | 'description'> & { payerId: string };

export type UnreconciledCheckout = CheckoutRow & { hasClosedInvoice: boolean };

function selectCheckouts(
  db: Database,
): SelectQueryBuilder<DB, 'checkouts' | 'payments', CheckoutRow> {
  return db
    .selectFrom('checkouts')
    .innerJoin('payments', 'payments.id', 'checkouts.paymentId')
    .selectAll('checkouts')
    .select(['status', 'amount', 'currency', 'description', 'createdBy as payerId']);
}

export async function insertCheckout(
  transaction: Transaction,
  checkout: Insertable<Checkouts>,
): Promise<void> {
  await transaction.insertInto('checkouts').values(checkout).execute();
}

export function findCheckout(db: Database, paymentId: string): Promise<CheckoutRow | undefined> {
  return selectCheckouts(db).where('paymentId', '=', paymentId).executeTakeFirst();
}

export function listUnreconciledCheckouts(db: Database): Promise<UnreconciledCheckout[]> {
  const hasClosedInvoice = sql<boolean>`exists(
    select from payment_allocations join invoices on invoices.id = invoice_id
    where payment_id = payments.id and closed_at is not null
  )`;
  return selectCheckouts(db)
    .select(hasClosedInvoice.as('hasClosedInvoice'))
    .where('isReconciled', '=', sql.lit(false))
    .orderBy('expiresAt')
    .execute();
}

export async function updateCheckout(
  db: Database,
  paymentId: string,
  changes: Pick<Updateable<Checkouts>, 'checkoutUrl' | 'isReconciled'>,
): Promise<void> {
  await db.updateTable('checkouts').set(changes).where('paymentId', '=', paymentId).execute();
}
