import { sql } from 'kysely';
import { loadCaller } from '../../dev/callers.js';
import type { FakeClock } from '../../dev/fakeClock.js';
import { listLedgerViolations } from '../../dev/ledgerChecks.js';
import { groupBy } from '../../src/common/collections.js';
import { addDays } from '../../src/common/dates.js';
import type { Database } from '../../src/database/connection.js';
import type { Dependencies } from '../../src/dependencies.js';
import { createModules } from '../../src/modules/index.js';
import { DOWNTIME_DATES, FIRST_DATE, LAST_DATE, type District } from './district.js';
import { DistrictFixtures } from './districtFixtures.js';
import {
  countExpectedFamilyMessages,
  listExpectedInvoices,
  type InvoiceFacts,
} from './expectedInvoices.js';

export type YearResult = {
  invoiceCount: number;
  totalCents: number;
  /** The expected invoices that were not issued exactly once, with their amount. */
  mismatchedInvoices: string[];
  numberGapCount: number;
  familyMessageCount: number;
  ledgerViolations: string[];
};

/** Calls `runBillingJobs` on each day of the year that has no downtime. The database must have no invoice. */
export async function simulateYear(
  dependencies: Dependencies & { clock: FakeClock },
  district: District,
  runBillingJobs: (time: string) => Promise<unknown>,
): Promise<void> {
  const { db, clock } = dependencies;
  clock.setTime(`${FIRST_DATE}T08:00:00Z`);
  const { id: adminId } = await db
    .insertInto('users')
    .values({ email: 'bursar@example.org', displayName: 'Bursar', roles: ['admin'] })
    .returning('id')
    .executeTakeFirstOrThrow();
  const { services } = createModules(dependencies);
  const fixtures = new DistrictFixtures(db, services, await loadCaller(db, adminId));
  const actionsByDate = await fixtures.setUpYear(district);

  for (let date = FIRST_DATE; date <= LAST_DATE; date = addDays(date, 1)) {
    const time = `${date}T09:00:00Z`;
    clock.setTime(time);
    await actionsByDate[date]?.();
    if (!DOWNTIME_DATES.includes(date)) {
      await runBillingJobs(time);
    }
  }
}

function sumCents(invoices: InvoiceFacts[]): number {
  return invoices.reduce((sum, invoice) => sum + invoice.cents, 0);
}

function formatInvoice({ accountId, dueDate, cents }: InvoiceFacts): string {
  return `${accountId} ${dueDate} ${cents}`;
}

export function calculateExpectedResult(district: District): YearResult {
  const invoices = listExpectedInvoices(district);
  return {
    invoiceCount: invoices.length,
    totalCents: sumCents(invoices),
    mismatchedInvoices: [],
    numberGapCount: 0,
    familyMessageCount: countExpectedFamilyMessages(district),
    ledgerViolations: [],
  };
}

export async function readActualResult(db: Database, district: District): Promise<YearResult> {
  const { rows: invoices } = await sql<InvoiceFacts>`
    select billing_account_id as account_id, due_date, (amount * 100)::integer as cents from invoices
  `.execute(db);
  const { rows: numberSeries } = await sql<{ gapCount: number }>`
    select (max(split_part(number, '-', 3)::integer) - count(*))::integer as gap_count
    from invoices group by section, split_part(number, '-', 2)
  `.execute(db);
  const { rows: familyMessages } = await sql`
    select from notifications where section = 'school' and kind in ('invoice_issued', 'invoices_issued')
  `.execute(db);
  const issuedCopies = groupBy(invoices, formatInvoice);

  return {
    invoiceCount: invoices.length,
    totalCents: sumCents(invoices),
    mismatchedInvoices: listExpectedInvoices(district)
      .map(formatInvoice)
      .filter(invoice => issuedCopies.get(invoice)?.length !== 1),
    numberGapCount: numberSeries.reduce((sum, series) => sum + series.gapCount, 0),
    familyMessageCount: familyMessages.length,
    ledgerViolations: await listLedgerViolations(db),
  };
}
