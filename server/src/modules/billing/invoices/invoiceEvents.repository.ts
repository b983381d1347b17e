import { sql, type Insertable } from 'kysely';
import type { Transaction } from '../../../database/connection.js';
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

export async function insertPaymentEvents(
  transaction: Transaction,
  events: Pick<Insertable<InvoiceEvents>, 'invoiceId' | 'paymentId' | 'note'>[],
  { actorId, createdAt }: { actorId: string; createdAt: Date },
): Promise<void> {
  await sql`
    insert into invoice_events (invoice_id, payment_id, note, kind, actor_id, created_at)
    select *, 'payment_recorded', ${actorId}::uuid, ${createdAt}::timestamptz
    from json_to_recordset(${JSON.stringify(events)}) as event ("invoiceId" uuid, "paymentId" uuid, note text)
  `.execute(transaction);
}

/** The events of a row of `invoices`, newest first. */
export const INVOICE_HISTORY = sql<InvoiceEvent[]>`(
  select coalesce(json_agg(json_build_object(
    'id', events.id::text, 'kind', events.kind, 'note', events.note, 'paymentId', events.payment_id,
    'createdAt', to_char(events.created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    'actorName', users.display_name, 'paymentRef', payments.reference, 'paymentMethod', payments.method,
    'refundDue', events.kind = 'payment_succeeded' and (
      select coalesce(sum(amount), 0) > 0 from allocations
      where invoice_id = events.invoice_id and payment_id = events.payment_id and purpose = 'refund_due'
    )
  ) order by events.id desc), '[]')
  from invoice_events as events
  left join users on users.id = events.actor_id
  left join payments on payments.id = events.payment_id
  where events.invoice_id = invoices.id
)`;
