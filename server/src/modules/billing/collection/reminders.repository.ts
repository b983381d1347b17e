import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Section } from '../../../common/schemas.js';
import type { Database } from '../../../database/connection.js';
import type { DB } from '../../../database/schema.generated.js';

export type RemindableInvoice = { id: string; billingAccountId: string };

/** Selects the invoices that match `condition`, await a payment, and have an active member. */
function selectRemindable(
  db: Database,
  condition: RawBuilder<boolean>,
): SelectQueryBuilder<DB, 'invoices', RemindableInvoice> {
  return db
    .selectFrom('invoices')
    .select(['id', 'billingAccountId'])
    .where('closedAt', 'is', null)
    .where('status', '<>', 'pending')
    .where(condition)
    .where(
      'billingAccountId',
      'in',
      db.selectFrom('memberships').select('billingAccountId').where('isPayer', 'is', true),
    );
}

export async function hasReminderRecipient(db: Database, invoiceId: string): Promise<boolean> {
  const invoice = await selectRemindable(db, sql`id = ${invoiceId}`).executeTakeFirst();
  return invoice !== undefined;
}

/** Matches the invoices that were overdue on `date` and have had no reminder since it began. */
function matchOverdue(section: Section, date: string): RawBuilder<boolean> {
  return sql`section = ${section} and due_date < ${date}
    and (last_reminded_on is null or last_reminded_on < ${date})`;
}

export function listOverdueInvoices(
  db: Database,
  section: Section,
  date: string,
): Promise<RemindableInvoice[]> {
  return selectRemindable(db, matchOverdue(section, date)).execute();
}

export async function countOverdueInvoices(
  db: Database,
  section: Section,
  date: string,
): Promise<number> {
  const { invoiceCount } = await selectRemindable(db, matchOverdue(section, date))
    .clearSelect()
    .select(sql<number>`count(*)::integer`.as('invoiceCount'))
    .executeTakeFirstOrThrow();
  return invoiceCount;
}

/**
 * Lists the invoices that have had no reminder since their latest scheduled reminder date, so a
 * missed run is made up by the next. An invoice is not reminded on the day of its issue.
 */
export function listScheduledInvoices(
  db: Database,
  today: string,
  leadDayCount: number,
): Promise<RemindableInvoice[]> {
  const reminderDate = sql`case when due_date < ${today} then due_date + 1 else due_date - ${leadDayCount}::integer end`;
  return selectRemindable(
    db,
    sql`issue_date < ${today} and ${reminderDate} <= ${today}
      and (last_reminded_on is null or last_reminded_on < ${reminderDate})`,
  ).execute();
}
