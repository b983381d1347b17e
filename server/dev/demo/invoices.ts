import { DateTime } from 'luxon';
import { getToday } from '../../src/common/dates.js';
import { billingSectionSchema } from '../../src/common/schemas.js';
import type { Dependencies } from '../../src/dependencies.js';
import { BillingFixtures } from '../billingFixtures.js';
import { DEMO_ACCOUNTS } from './accounts.js';
import { CLASSMATE_INVOICES, seedClassmates } from './classmates.js';
import { defineLine, replayInvoiceHistory, type DemoInvoice } from './invoiceHistory.js';
import { listRentInvoices, seedNeighbours } from './rentInvoices.js';
import { DEMO_USERS } from './users.js';

const { mia, leo, omar } = DEMO_ACCOUNTS;
const { parent, parent2, student } = DEMO_USERS;

const DEMO_INVOICES: DemoInvoice[] = [
  {
    account: leo,
    title: 'Autumn term',
    dueInDays: -110,
    lines: [
      defineLine('Tuition, autumn term', '1400.00'),
      defineLine('Sibling discount', '-280.00'),
    ],
    paidBy: parent,
  },
  {
    account: mia,
    title: 'Autumn term',
    dueInDays: -110,
    lines: [defineLine('Tuition, autumn term', '1400.00')],
    partPayments: [
      { payer: parent2, amount: '700.00' },
      { payer: parent, amount: '700.00' },
    ],
  },
  {
    account: mia,
    title: 'Theatre visit',
    dueInDays: -40,
    lines: [defineLine('Ticket and coach', '24.00')],
    voidReason: 'The performance was called off.',
  },
  {
    account: mia,
    title: 'Winter camp',
    dueInDays: -9,
    lines: [defineLine('Winter camp, per day', '48.00', 5)],
    declinedFor: parent,
    paidBy: parent,
    refundedCreditNote: { amount: '40.00', reason: 'Camp was a day shorter' },
  },
  {
    account: omar,
    title: 'Spring term',
    dueInDays: -5,
    lines: [defineLine('Tuition, spring term', '1310.00')],
    transferAmount: '500.00',
    isReminded: true,
  },
  {
    account: leo,
    title: 'Museum trip',
    dueInDays: -3,
    lines: [defineLine('Entry and workshop', '55.00'), defineLine('Coach', '30.00')],
    isReminded: true,
  },
  {
    account: mia,
    title: 'Spring term',
    dueInDays: 7,
    lines: [
      defineLine('Tuition, spring term', '1050.00'),
      defineLine('School lunches', '4.30', 35),
      defineLine('Robotics club', '25.00', 2),
    ],
  },
  {
    account: omar,
    title: 'Chemistry lab kit',
    dueInDays: 11,
    lines: [defineLine('Lab coat and goggles', '38.90')],
    declinedFor: student,
  },
  {
    account: leo,
    title: 'Swimming lessons',
    dueInDays: 21,
    lines: [defineLine('Swimming lesson', '12.00', 8)],
  },
];

/** Last month stays open, so that the demo manager has one to close. */
async function closeMonthBeforeLast(dependencies: Dependencies): Promise<void> {
  const fixtures = new BillingFixtures(dependencies);
  const month = DateTime.fromISO(getToday(dependencies)).minus({ months: 2 }).toFormat('yyyy-MM');
  for (const section of billingSectionSchema.options) {
    await fixtures.closeMonth(DEMO_USERS.manager.id, section, month);
  }
}

export async function seedInvoices(dependencies: Dependencies): Promise<void> {
  await seedClassmates(dependencies.db);
  await seedNeighbours(dependencies.db);
  await replayInvoiceHistory(dependencies, [
    ...DEMO_INVOICES,
    ...CLASSMATE_INVOICES,
    ...listRentInvoices(getToday(dependencies)),
  ]);
  await closeMonthBeforeLast(dependencies);
}
