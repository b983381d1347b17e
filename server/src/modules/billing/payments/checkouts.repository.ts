import {
  sql,
  type Insertable,
  type Selectable,
  type SelectQueryBuilder,
  type Updateable,
} from 'kysely';
import { NotFoundError } from '../../../common/errors.js';
import type { Database, Transaction } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type { Checkouts, DB } from '../../../database/schema.generated.js';
import { selectOpenPaymentIds, type PaymentRow } from './payments.repository.js';

export type CheckoutRow = Selectable<Checkouts> &
  Pick<PaymentRow, 'status' | 'amount' | 'currency' | 'description'> & { payerId: string };

export type DueCheckout = CheckoutRow & { isObsolete: boolean };

/** An invoice's amount due has changed since the payment began, or its user is no longer a payer of its account. */
const IS_OBSOLETE = sql<boolean>`exists(
  select from checkout_items join invoices on invoices.id = invoice_id
  where payment_id = payments.id and (amount_due <> checkout_items.amount + remaining_amount or not exists(
    select from memberships
    where user_id = payments.created_by and is_payer
      and billing_account_id = invoices.billing_account_id
  ))
)`;

function selectCheckouts(
  db: Database,
): SelectQueryBuilder<DB, 'checkouts' | 'payments', CheckoutRow> {
  return db
    .selectFrom('checkouts')
    .innerJoin('payments', 'payments.id', 'checkouts.paymentId')
    .selectAll('checkouts')
    .select(['status', 'amount', 'currency', 'description', 'createdBy as payerId']);
}

function selectUnreconciledCheckouts(db: Database): ReturnType<typeof selectCheckouts> {
  return selectCheckouts(db).where('isReconciled', '=', sql.lit(false));
}

export async function insertCheckout(
  transaction: Transaction,
  checkout: Insertable<Checkouts>,
): Promise<void> {
  await transaction.insertInto('checkouts').values(checkout).execute();
}

export function getCheckout(db: Database, paymentId: string): Promise<CheckoutRow> {
  return selectCheckouts(db)
    .where('paymentId', '=', paymentId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Payment', paymentId));
}

/** Lists the checkouts to query or to end at `now`. The one that has waited longest is first. */
export function listDueCheckouts(db: Database, now: Date): Promise<DueCheckout[]> {
  const mustEnd = sql<boolean>`payments.status = 'open' and (expires_at <= ${now} or ${IS_OBSOLETE})`;
  return selectUnreconciledCheckouts(db)
    .select(IS_OBSOLETE.as('isObsolete'))
    .where(eb => eb.or([eb('nextCheckAt', '<=', now), mustEnd]))
    .orderBy('nextCheckAt')
    .execute();
}

export function listObsoleteCheckouts(db: Database, payerId: string): Promise<CheckoutRow[]> {
  return selectUnreconciledCheckouts(db)
    .where('status', '=', 'open')
    .where('createdBy', '=', payerId)
    .where(IS_OBSOLETE)
    .execute();
}

/** Lists the obsolete open checkouts that cover at least one of `invoiceIds`. */
export function listOutdatedCheckouts(db: Database, invoiceIds: string[]): Promise<CheckoutRow[]> {
  return selectCheckouts(db)
    .where('paymentId', 'in', selectOpenPaymentIds(db, invoiceIds))
    .where(IS_OBSOLETE)
    .execute();
}

/**
 * The items of the payments that may have been charged: they were cancelled or expired here, and
 * neither the provider nor a manager has confirmed that.
 */
const UNCONFIRMED_ITEMS = sql`(
  select invoice_id, payment_id
  from checkout_items join checkouts using (payment_id)
  where payment_status in ('cancelled', 'expired') and not is_reconciled and checkout_url is not null
    and not exists(
      select from payment_reviews where payment_id = checkouts.payment_id and checked_by is not null
    )
) as unconfirmed_items`;

/** For a row of `invoices`. A closed invoice has none. */
export const HAS_UNCONFIRMED_PAYMENT = sql<boolean>`(
  invoices.closed_at is null and exists(select from ${UNCONFIRMED_ITEMS} where invoice_id = invoices.id)
)`;

export async function listUnconfirmedItems(
  db: Database,
  invoiceIds: string[],
): Promise<{ invoiceId: string; paymentId: string }[]> {
  const { rows } = await sql<{ invoiceId: string; paymentId: string }>`
    select invoice_id, payment_id from ${UNCONFIRMED_ITEMS} where invoice_id = ${matchAny(invoiceIds)}
  `.execute(db);
  return rows;
}

export async function updateCheckout(
  db: Database,
  paymentId: string,
  changes: Pick<Updateable<Checkouts>, 'checkoutUrl' | 'nextCheckAt' | 'failedCheckCount'>,
): Promise<void> {
  await db.updateTable('checkouts').set(changes).where('paymentId', '=', paymentId).execute();
}

/** Returns false when the checkout was already reconciled. */
export async function markReconciled(db: Database, paymentId: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('checkouts')
    .set({ isReconciled: true })
    .where('paymentId', '=', paymentId)
    .where('isReconciled', '=', false)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
