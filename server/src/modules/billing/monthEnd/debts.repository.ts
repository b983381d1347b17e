import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../database/connection.js';
import type { Debtor, DebtorCursor, Debts, ReportPeriod } from './monthEnd.schemas.js';

const DEBTS_BY_AGE = sql<Debts>`json_build_object(
  'notYetDue', coalesce(sum(amount) filter (where late_day_count <= 0), 0.00)::text,
  'upTo30DaysLate', coalesce(sum(amount) filter (where late_day_count between 1 and 30), 0.00)::text,
  'upTo60DaysLate', coalesce(sum(amount) filter (where late_day_count between 31 and 60), 0.00)::text,
  'over60DaysLate', coalesce(sum(amount) filter (where late_day_count > 60), 0.00)::text
)`;

/**
 * Selects rows whose amounts add up to each invoice's debt on `lastDate`: what is due today, and what
 * has been paid or voided since. A later extension of a due date does not count.
 */
function selectDebts({ section, lastDate }: ReportPeriod): RawBuilder<unknown> {
  return sql`(
    select billing_account_id, parts.amount, ${lastDate}::date - case
        when original_due_date is null then due_date
        else coalesce((
          select due_date from due_date_extensions
          where invoice_id = invoices.id and extended_on <= ${lastDate}
          order by id desc limit 1
        ), original_due_date)
      end as late_day_count
    from (
      select id as invoice_id, amount_due as amount from invoices
      where section = ${section} and closed_at is null
      union all
      select invoice_id, amount from allocations
      where section = ${section} and purpose = 'invoice' and effective_on > ${lastDate}
      union all
      select invoice_id, -amount from account_entries
      where section = ${section} and kind = 'void' and effective_on > ${lastDate}
    ) as parts
    join invoices on invoices.id = invoice_id
    where invoices.section = ${section} and issue_date <= ${lastDate}
  )`;
}

export async function sumDebts(db: Database, period: ReportPeriod): Promise<Debts> {
  const { debts } = await db
    .selectFrom(selectDebts(period).as('rows'))
    .select(DEBTS_BY_AGE.as('debts'))
    .executeTakeFirstOrThrow();
  return debts;
}

/** Largest debt first. */
export async function listDebtorPage(
  db: Database,
  period: ReportPeriod,
  cursor: DebtorCursor | undefined,
  limit: number,
): Promise<Debtor[]> {
  const isAfterCursor = cursor
    ? sql`(sum(amount), billing_account_id) < (${cursor.amount}, ${cursor.id})`
    : sql`true`;
  const { rows } = await sql<Debtor>`
    select debtors.*, accounts.name, classes.name as class_name, array(
        select display_name from memberships join users on users.id = user_id
        where billing_account_id = accounts.id and is_payer and display_name <> accounts.name
        order by display_name
      ) as payer_names
    from (
      select billing_account_id as id, sum(amount) as amount, ${DEBTS_BY_AGE} as debts
      from ${selectDebts(period)} as rows
      group by billing_account_id
      having sum(amount) > 0 and ${isAfterCursor}
      order by sum(amount) desc, billing_account_id desc
      limit ${limit}
    ) as debtors
    join billing_accounts as accounts using (id)
    left join classes on classes.id = class_id
    order by amount desc, accounts.id desc
  `.execute(db);
  return rows;
}
