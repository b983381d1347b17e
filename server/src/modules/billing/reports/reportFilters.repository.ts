import { sql, type RawBuilder } from 'kysely';
import type { Section } from '../../../common/schemas.js';
import type { Database } from '../../../database/connection.js';
import { matchSearch } from '../../../database/textSearch.js';
import type { BillingFilter } from './reports.schemas.js';

/** The accounts and the invoice titles that a text finds. */
export type TextMatches = { accountIds: string[]; titles: string[] };

/** An invoice is found by its number, by the whole search, or by each of the search's terms. */
export type SearchMatches = { numbers: string[]; phrase: TextMatches; terms: TextMatches[] };

export type ReportFilter = Omit<BillingFilter, 'search'> & {
  today: string;
  timeZone: string;
  searchMatches: SearchMatches | undefined;
};

type Condition = RawBuilder<boolean>;

export const HAS_REFUND_DUE: Condition = sql`invoices.id in (
  select invoice_id from allocations where purpose = 'refund_due' group by invoice_id having sum(amount) > 0
)`;

/** Finds an account by its name, its class or its whole `externalId`. */
async function searchAccountIds(db: Database, section: Section, text: string): Promise<string[]> {
  const classIds = db.selectFrom('classes').select('id').where(matchSearch('nameVector', text));
  const accounts = await db
    .selectFrom('billingAccounts')
    .select('id')
    .where('section', '=', section)
    .where(eb =>
      eb.or([
        matchSearch('nameVector', text),
        sql<boolean>`class_id = any(array${classIds})`,
        eb.and([
          matchSearch('externalIdVector', text),
          sql<boolean>`lower(remove_punctuation(external_id)) = lower(remove_punctuation(${text}))`,
        ]),
      ]),
    )
    .execute();
  return accounts.map(account => account.id);
}

export async function findTextMatches(
  db: Database,
  section: Section,
  text: string,
): Promise<TextMatches> {
  const titleRows = await db
    .selectFrom('invoiceTitles')
    .select('title')
    .where('section', '=', section)
    .where(matchSearch('titleVector', text))
    .execute();
  return {
    accountIds: await searchAccountIds(db, section, text),
    titles: titleRows.map(row => row.title),
  };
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

function matchText({ accountIds, titles }: TextMatches): Condition {
  return sql`(billing_account_id = any(${accountIds}) or title = any(${titles}))`;
}

function matchFoundInvoices({ searchMatches }: ReportFilter): Condition {
  if (!searchMatches) {
    return sql`true`;
  }
  const { numbers, phrase, terms } = searchMatches;
  const hasEveryTerm = terms.length > 0 ? sql.join(terms.map(matchText), sql` and `) : sql`false`;
  return sql`(number = any(${numbers}) or ${matchText(phrase)} or (${hasEveryTerm}))`;
}

function matchAccount({ billingAccountId }: ReportFilter): Condition {
  return billingAccountId ? sql`billing_account_id = ${billingAccountId}` : sql`true`;
}

function matchBatch({ batchId }: ReportFilter): Condition {
  return batchId ? sql`batch_id = ${batchId}` : sql`true`;
}

/** Applies every part of `filter` except its month. */
export function matchFilter(filter: ReportFilter): Condition {
  return sql`invoices.section = ${filter.section} and ${matchAccount(filter)} and ${matchBatch(filter)}
    and ${matchStatus(filter)} and ${matchFoundInvoices(filter)}`;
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
