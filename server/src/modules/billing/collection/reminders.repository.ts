import { sql, type RawBuilder } from 'kysely';
import type { Section } from '../../../common/schemas.js';
import type { Database } from '../../../database/connection.js';

/**
 * Lists the open invoices that match `condition` and whose account has an active member.
 * One account's invoices are adjacent, so that they are reminded in one message.
 */
async function listRemindableIds(db: Database, condition: RawBuilder<boolean>): Promise<string[]> {
  const invoices = await db
    .selectFrom('invoices')
    .select('id')
    .where('closedAt', 'is', null)
    .where(condition)
    .where(
      'billingAccountId',
      'in',
      db.selectFrom('memberships').select('billingAccountId').where('status', '=', 'active'),
    )
    .orderBy('billingAccountId')
    .execute();
  return invoices.map(invoice => invoice.id);
}

export async function hasReminderRecipient(db: Database, invoiceId: string): Promise<boolean> {
  const invoiceIds = await listRemindableIds(db, sql`id = ${invoiceId}`);
  return invoiceIds.length > 0;
}

export function listOverdueInvoiceIds(
  db: Database,
  section: Section,
  today: string,
): Promise<string[]> {
  return listRemindableIds(db, sql`section = ${section} and due_date < ${today}`);
}

/**
 * Lists the invoices that have had no reminder since their latest scheduled reminder date, so a
 * missed run is made up by the next. An invoice is not reminded on the day of its issue.
 */
export function listScheduledInvoiceIds(
  db: Database,
  today: string,
  leadDayCount: number,
): Promise<string[]> {
  const reminderDate = sql`case when due_date < ${today} then due_date + 1 else due_date - ${leadDayCount}::integer end`;
  return listRemindableIds(
    db,
    sql`issue_date < ${today} and ${reminderDate} <= ${today}
      and (last_reminded_on is null or last_reminded_on < ${reminderDate})`,
  );
}
