import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../database/connection.js';
import type { AccountEntryKind } from '../../../database/schema.generated.js';
import type { MonthReport, ReportPeriod } from './monthEnd.schemas.js';

type Movements = Pick<
  MonthReport,
  'invoicedAmount' | 'creditedAmount' | 'receivedAmount' | 'refundedAmount'
> & { netAmount: string };

export function matchPeriod({ section, firstDate, lastDate }: ReportPeriod): RawBuilder<boolean> {
  return sql`entries.section = ${section} and effective_on between ${firstDate} and ${lastDate}`;
}

function sumKinds(...kinds: AccountEntryKind[]): RawBuilder<string> {
  return sql`coalesce(sum(amount) filter (where kind in (${sql.join(kinds)})), 0.00)`;
}

export function sumMovements(db: Database, period: ReportPeriod): Promise<Movements> {
  return db
    .selectFrom('accountEntries as entries')
    .select([
      sumKinds('invoice').as('invoicedAmount'),
      sql<string>`-${sumKinds('credit_note', 'void')}`.as('creditedAmount'),
      sql<string>`-${sumKinds('payment', 'payment_reversal')}`.as('receivedAmount'),
      sumKinds('refund', 'refund_reversal').as('refundedAmount'),
      sql<string>`coalesce(sum(amount), 0.00)`.as('netAmount'),
    ])
    .where(matchPeriod(period))
    .executeTakeFirstOrThrow();
}

export async function sumOpeningBalance(
  db: Database,
  { section, firstDate }: ReportPeriod,
): Promise<string> {
  const { amount } = await db
    .selectFrom('accountEntries')
    .select(sql<string>`coalesce(sum(amount), 0.00)`.as('amount'))
    .where('section', '=', section)
    .where('effectiveOn', '<', firstDate)
    .executeTakeFirstOrThrow();
  return amount;
}

export function sumReceivedByMethod(
  db: Database,
  period: ReportPeriod,
): Promise<MonthReport['receivedByMethod']> {
  return db
    .selectFrom('accountEntries as entries')
    .innerJoin('payments', 'payments.id', 'entries.paymentId')
    .select(['method', sql<string>`-sum(entries.amount)`.as('amount')])
    .where(matchPeriod(period))
    .groupBy('method')
    .having(sql<boolean>`sum(entries.amount) <> 0`)
    .orderBy(sql`sum(entries.amount)`)
    .orderBy('method')
    .execute();
}

export async function sumTaxes(db: Database, period: ReportPeriod): Promise<MonthReport['taxes']> {
  const sign = sql`case when kind = 'invoice' then 1 else -1 end`;
  const { rows } = await sql<MonthReport['taxes'][number]>`
    select rate, sum(${sign} * "netAmount") as net_amount, sum(${sign} * "taxAmount") as tax_amount
    from account_entries as entries
    join invoices on invoices.id = entries.invoice_id
    left join credit_notes on credit_notes.id = credit_note_id,
      jsonb_to_recordset(case when kind = 'credit_note' then credit_notes.taxes else invoices.taxes end)
        as tax (rate text, "netAmount" numeric, "taxAmount" numeric)
    where ${matchPeriod(period)} and invoices.taxes is not null
    group by rate
    order by rate::numeric desc
  `.execute(db);
  return rows;
}

export async function sumRefundDue(
  db: Database,
  { section, lastDate }: ReportPeriod,
): Promise<string> {
  const { amount } = await db
    .selectFrom('allocations')
    .select(sql<string>`coalesce(sum(amount), 0.00)`.as('amount'))
    .where(eb => eb.and({ section, purpose: 'refund_due' }))
    .where('effectiveOn', '<=', lastDate)
    .executeTakeFirstOrThrow();
  return amount;
}
