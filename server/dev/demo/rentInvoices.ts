import { addDays } from '../../src/common/dates.js';
import type { Database } from '../../src/database/connection.js';
import type { DraftLine } from '../../src/modules/billing/issuing/invoiceLines.js';
import { DEMO_ACCOUNTS, type DemoAccount } from './accounts.js';
import { createDemoId } from './ids.js';
import { defineLine, type DemoInvoice, type InvoiceOutcome } from './invoiceHistory.js';
import { DEMO_USERS } from './users.js';

export const NEXT_RENT_DUE_IN_DAYS = 17;
const RENT_INTERVAL_DAYS = 30;

/** `outcomes` has one entry for each month, newest first. */
type Tenancy = { account: DemoAccount; lines: DraftLine[]; outcomes: InvoiceOutcome[] };

const { household, company } = DEMO_ACCOUNTS;
const { tenant, office } = DEMO_USERS;
const UNPAID: InvoiceOutcome = {};
const TRANSFERRED: InvoiceOutcome = { isPaidByTransfer: true };

function defineTenancy(
  section: DemoAccount['section'],
  externalId: string,
  name: string,
  rent: string,
  outcomes: InvoiceOutcome[],
): Tenancy {
  const account = { id: createDemoId(externalId), section, externalId, name, classId: null };
  return {
    account,
    lines: [defineLine('Rent', rent), defineLine('Service charge', '118.40')],
    outcomes,
  };
}

const NEIGHBOURS = [
  defineTenancy('apartment', 'A-0502', 'Lindgren household', '760.00', [TRANSFERRED, TRANSFERRED]),
  defineTenancy('apartment', 'A-0505', 'Duarte household', '1240.00', [UNPAID, UNPAID]),
  defineTenancy('apartment', 'A-0508', 'Kowalski household', '1015.00', [TRANSFERRED, TRANSFERRED]),
  defineTenancy('office', 'O-0511', 'Kestrel Optics', '2150.00', [TRANSFERRED, TRANSFERRED]),
  defineTenancy('office', 'O-0514', 'Tidewater Analytics', '1480.00', [UNPAID, UNPAID]),
];

const TENANCIES: Tenancy[] = [
  {
    account: household,
    lines: [defineLine('Rent', '980.00'), defineLine('Heating and water', '156.20')],
    outcomes: [UNPAID, { paidBy: tenant }, { paidBy: tenant }, TRANSFERRED],
  },
  {
    account: company,
    lines: [
      { ...defineLine('Rent, suite 207', '3200.00'), taxRate: '19' },
      { ...defineLine('Parking space', '90.00', 3), taxRate: '19' },
    ],
    outcomes: [UNPAID, { paidBy: office }, TRANSFERRED, TRANSFERRED],
  },
  ...NEIGHBOURS,
];

const EXTRA_INVOICES: DemoInvoice[] = [
  {
    account: household,
    title: 'Electricity',
    dueInDays: -4,
    lines: [defineLine('Electricity, per kWh', '0.32', 212), defineLine('Meter charge', '9.50')],
    isReminded: true,
  },
  {
    account: household,
    title: 'General cleaning',
    dueInDays: 17,
    lines: [defineLine('Cleaning, per hour', '28.00', 3)],
    paidBy: tenant,
  },
  {
    account: household,
    title: 'Heating back payment',
    dueInDays: 12,
    lines: [defineLine('Heating beyond the advance payments', '360.00')],
    transferAmount: '120.00',
  },
  {
    account: company,
    title: 'Access cards',
    dueInDays: 5,
    lines: [defineLine('Access card', '15.00', 6), defineLine('Returned card', '-10.00', 2)],
    declinedFor: office,
  },
  {
    account: company,
    title: 'Fibre internet',
    dueInDays: 17,
    lines: [defineLine('1 Gbit/s line, per month', '149.00', 3)],
    paidBy: office,
  },
];

function formatRentMonth(today: string, monthsAgo: number): string {
  const date = new Date(addDays(today, NEXT_RENT_DUE_IN_DAYS));
  date.setUTCMonth(date.getUTCMonth() - monthsAgo, 1);
  return date.toLocaleString('en', { month: 'long', timeZone: 'UTC' });
}

export function listRentInvoices(today: string): DemoInvoice[] {
  const monthlyInvoices = TENANCIES.flatMap(({ account, lines, outcomes }) =>
    outcomes.map((outcome, monthsAgo) => ({
      ...outcome,
      account,
      title: `${formatRentMonth(today, monthsAgo)} rent`,
      dueInDays: NEXT_RENT_DUE_IN_DAYS - monthsAgo * RENT_INTERVAL_DAYS,
      lines,
    })),
  );
  return [...monthlyInvoices, ...EXTRA_INVOICES];
}

export async function seedNeighbours(db: Database): Promise<void> {
  await db
    .insertInto('billingAccounts')
    .values(NEIGHBOURS.map(({ account }) => account))
    .execute();
}
