import { sql, type RawBuilder } from 'kysely';
import type { Section } from '../../../common/schemas.js';
import type { Database } from '../../../database/connection.js';
import { matchSearchText } from '../../../database/textSearch.js';
import type { BillingFilter } from './reports.schemas.js';

/** An invoice matches a search when it has one of these accounts or one of these numbers. */
export type SearchMatches = { accountIds: string[]; numbers: string[] };

export type ReportFilter = Omit<BillingFilter, 'search'> & {
  today: string;
  timeZone: string;
  searchMatches: SearchMatches | undefined;
};

type Condition = RawBuilder<boolean>;

export const HAS_REFUND_DUE: Condition = sql`invoices.id in (select invoice_id from payment_allocations where refund_due)`;

export async function searchAccountIds(
  db: Database,
  section: Section,
  search: string,
): Promise<string[]> {
  const accounts = await db
    .selectFrom('billingAccounts')
    .select('id')
    .where('section', '=', section)
    .where(eb =>
      eb.or([
        matchSearchText({ folded: ['foldedName'] }, search),
        eb(sql`lower(external_id)`, '=', sql`lower(${search})`),
        eb(
          'classId',
          'in',
          db
            .selectFrom('classes')
            .select('id')
            .where(matchSearchText({ folded: ['foldedName'] }, search)),
        ),
      ]),
    )
    .execute();
  return accounts.map(account => account.id);
}

export async function listInvoiceYears(db: Database, section: Section): Promise<number[]> {
  const counters = await db
    .selectFrom('invoiceCounters')
    .select('year')
    .where('section', '=', section)
    .execute();
  return counters.map(counter => counter.year);
}

function matchStatus({ status, today }: ReportFilter): Condition {
  switch (status) {
    case 'overdue':
      return sql`closed_at is null and due_date < ${today}`;
    case 'unpaid':
      return sql`closed_at is null and due_date >= ${today}`;
    case 'paid':
    case 'void':
      return sql`invoices.status = ${status}`;
    case 'refund_due':
      return HAS_REFUND_DUE;
    case undefined:
      return sql`true`;
  }
}

function matchSearch({ searchMatches }: ReportFilter): Condition {
  return searchMatches
    ? sql`(billing_account_id = any(${searchMatches.accountIds}) or number = any(${searchMatches.numbers}))`
    : sql`true`;
}

/** Applies every part of `filter` except its month. */
export function matchFilter(filter: ReportFilter): Condition {
  return sql`invoices.section = ${filter.section} and ${matchStatus(filter)} and ${matchSearch(filter)}`;
}

function getMonthBounds(month: string): Record<'start' | 'end', RawBuilder<unknown>> {
  const start = sql`${`${month}-01`}::timestamp`;
  return { start, end: sql`(${start} + interval '1 month')` };
}

/** An open invoice carries over to every month after its issue, so that no debt is hidden. */
export function matchOpenInPeriod({ month }: ReportFilter): Condition {
  return month
    ? sql`closed_at is null and issue_date < ${getMonthBounds(month).end}::date`
    : sql`closed_at is null`;
}

export function matchClosedInPeriod({ month, timeZone }: ReportFilter): Condition {
  if (!month) {
    return sql`closed_at is not null`;
  }
  const { start, end } = getMonthBounds(month);
  return sql`closed_at >= ${start} at time zone ${timeZone} and closed_at < ${end} at time zone ${timeZone}`;
}
