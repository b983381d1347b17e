import { sql, type Insertable } from 'kysely';
import type { Database, Transaction } from '../../../database/connection.js';
import type { InvoiceEvents } from '../../../database/schema.generated.js';
import type { InvoiceEvent } from './invoices.schemas.js';

export type NewInvoiceEvent = Omit<Insertable<InvoiceEvents>, 'id' | 'invoiceId'>;

/** Appends `event` to the history of each invoice in `invoiceIds`. */
export async function insertInvoiceEvents(
  transaction: Transaction,
  invoiceIds: string[],
  event: NewInvoiceEvent,
): Promise<void> {
  await transaction
    .insertInto('invoiceEvents')
    .values({ ...event, invoiceId: sql`unnest(${invoiceIds}::uuid[])` })
    .execute();
}

export async function listInvoiceEvents(db: Database, invoiceId: string): Promise<InvoiceEvent[]> {
  const events = await db
    .selectFrom('invoiceEvents as events')
    .leftJoin('users', 'users.id', 'events.actorId')
    .leftJoin('payments', 'payments.id', 'events.paymentId')
    .select([
      'events.id',
      'events.kind',
      'events.note',
      'events.paymentId',
      'events.createdAt',
      'users.displayName as actorName',
      'payments.reference as paymentRef',
      'payments.method as paymentMethod',
      sql<boolean | null>`(
        select sum(amount) > 0 from allocations
        where invoice_id = events.invoice_id and payment_id = events.payment_id and purpose = 'refund_due'
      )`.as('refundDue'),
    ])
    .where('events.invoiceId', '=', invoiceId)
    .orderBy('events.id', 'desc')
    .execute();

  return events.map(event => ({
    ...event,
    refundDue: event.kind === 'payment_succeeded' && event.refundDue === true,
    createdAt: event.createdAt.toISOString(),
  }));
}
