import {
  addDays,
  addMilliseconds,
  DAY_MS,
  getLocalDate,
  MINUTE_MS,
} from '../../src/common/dates.js';
import type { Dependencies } from '../../src/dependencies.js';
import type { DraftLine } from '../../src/modules/billing/invoiceLines.js';
import { BillingFixtures } from '../billingFixtures.js';
import { FakeClock } from '../fakeClock.js';
import { DEMO_ACCOUNTS, type DemoAccount } from './accounts.js';
import { DEMO_USERS, type DemoUser } from './users.js';

type DemoInvoice = {
  account: DemoAccount;
  title: string;
  dueInDays: number;
  lines: DraftLine[];
  declinedFor?: DemoUser;
  paidBy?: DemoUser;
  voidReason?: string;
};

const PAYMENT_TERM_DAYS = 21;

const { mia, leo, omar, household, company } = DEMO_ACCOUNTS;
const { parent, parent2, student, tenant, office, manager } = DEMO_USERS;

function defineLine(title: string, price: string, qty = 1): DraftLine {
  return { title, qty, price };
}

// In issue order, so that the numbers follow the dates.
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
    paidBy: parent2,
  },
  {
    account: mia,
    title: 'Theatre visit',
    dueInDays: -40,
    lines: [defineLine('Ticket and coach', '24.00')],
    voidReason: 'The performance was called off.',
  },
  {
    account: household,
    title: 'Monthly rent',
    dueInDays: -20,
    lines: [defineLine('Rent', '980.00'), defineLine('Utilities', '142.60')],
    paidBy: tenant,
  },
  {
    account: company,
    title: 'Office rent',
    dueInDays: -18,
    lines: [defineLine('Rent, suite 207', '3200.00')],
    paidBy: office,
  },
  {
    account: mia,
    title: 'Winter camp',
    dueInDays: -9,
    lines: [defineLine('Winter camp, per day', '48.00', 5)],
    declinedFor: parent,
    paidBy: parent,
  },
  {
    account: omar,
    title: 'Spring term',
    dueInDays: -5,
    lines: [defineLine('Tuition, spring term', '1310.00')],
  },
  {
    account: leo,
    title: 'Museum trip',
    dueInDays: -3,
    lines: [defineLine('Entry and workshop', '55.00'), defineLine('Coach', '30.00')],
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
    account: household,
    title: 'Monthly rent',
    dueInDays: 10,
    lines: [defineLine('Rent', '980.00'), defineLine('Utilities', '156.20')],
  },
  {
    account: omar,
    title: 'Chemistry lab kit',
    dueInDays: 11,
    lines: [defineLine('Lab coat and goggles', '38.90')],
    declinedFor: student,
  },
  {
    account: company,
    title: 'Office rent',
    dueInDays: 12,
    lines: [defineLine('Rent, suite 207', '3200.00'), defineLine('Parking space', '90.00', 3)],
  },
  {
    account: leo,
    title: 'Swimming lessons',
    dueInDays: 21,
    lines: [defineLine('Swimming lesson', '12.00', 8)],
  },
];

export async function seedInvoices(dependencies: Dependencies): Promise<void> {
  const now = dependencies.clock.now();
  const today = getLocalDate(now, dependencies.config.TIME_ZONE);
  const clock = new FakeClock();
  const fixtures = new BillingFixtures({ ...dependencies, clock });

  for (const {
    account,
    title,
    dueInDays,
    lines,
    declinedFor,
    paidBy,
    voidReason,
  } of DEMO_INVOICES) {
    clock.setTime(addMilliseconds(now, (dueInDays - PAYMENT_TERM_DAYS) * DAY_MS));
    const draft = {
      billingAccountId: account.id,
      title,
      lines,
      dueDate: addDays(today, dueInDays),
    };
    const invoiceId = await fixtures.issueInvoice(account.section, draft, manager.id);

    clock.advanceTime(3 * DAY_MS + 95 * MINUTE_MS);
    if (declinedFor) {
      await fixtures.payInvoice(declinedFor.id, invoiceId, 'declined');
      clock.advanceTime(2 * MINUTE_MS);
    }
    if (paidBy) {
      await fixtures.payInvoice(paidBy.id, invoiceId, 'succeeded');
    }
    if (voidReason) {
      await fixtures.voidInvoice(manager.id, invoiceId, voidReason);
    }
  }
}
