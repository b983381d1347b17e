import { addDays, addMilliseconds, DAY_MS, getToday, MINUTE_MS } from '../../src/common/dates.js';
import type { Dependencies } from '../../src/dependencies.js';
import type { BatchSource } from '../../src/modules/billing/issuing/invoiceCreation.service.js';
import type { DraftLine } from '../../src/modules/billing/issuing/invoiceLines.js';
import { BillingFixtures } from '../billingFixtures.js';
import { FakeClock } from '../fakeClock.js';
import type { DemoAccount } from './accounts.js';
import { DEMO_USERS } from './users.js';

type Payer = { id: string };

export type InvoiceOutcome = {
  declinedFor?: Payer;
  paidBy?: Payer;
  paidTwiceBy?: Payer;
  pendingFor?: Payer;
  /** Online payments, one a day. */
  partPayments?: { payer: Payer; amount: string }[];
  isPaidByTransfer?: boolean;
  /** A transfer of less or more than the invoice's amount. */
  transferAmount?: string;
  refundedCreditNote?: { amount: string; reason: string };
  isReminded?: boolean;
  voidReason?: string;
};

export type DemoInvoice = InvoiceOutcome & {
  account: DemoAccount;
  title: string;
  dueInDays: number;
  lines: DraftLine[];
  batch?: BatchSource;
};

/** `offsetMs` is relative to now, and is negative in the past. */
type Step = { offsetMs: number; run: () => Promise<unknown> };

const PAYMENT_TERM_DAYS = 21;
const PAYMENT_DELAY_MS = 3 * DAY_MS + 95 * MINUTE_MS;
const CREDIT_NOTE_DELAY_MS = 9 * DAY_MS;

export function defineLine(title: string, price: string, qty = 1): DraftLine {
  return { title, qty, price };
}

function listSteps(fixtures: BillingFixtures, invoice: DemoInvoice, today: string): Step[] {
  const { account, title, lines, dueInDays, batch } = invoice;
  const { declinedFor, paidBy, paidTwiceBy, pendingFor, voidReason } = invoice;
  const { partPayments = [], transferAmount, refundedCreditNote } = invoice;
  const managerId = DEMO_USERS.manager.id;
  const draft = { billingAccountId: account.id, title, lines, dueDate: addDays(today, dueInDays) };
  const issueOffsetMs = (dueInDays - PAYMENT_TERM_DAYS) * DAY_MS;
  const paymentOffsetMs = issueOffsetMs + PAYMENT_DELAY_MS;

  let invoiceId = '';
  const steps: Step[] = [];
  const addStep = (offsetMs: number, run: Step['run']): number => steps.push({ offsetMs, run });

  addStep(issueOffsetMs, async () => {
    invoiceId = await fixtures.issueInvoice(account.section, draft, { issuerId: managerId, batch });
  });
  if (declinedFor) {
    addStep(paymentOffsetMs - 2 * MINUTE_MS, () =>
      fixtures.payInvoice(declinedFor.id, invoiceId, 'declined'),
    );
  }
  if (paidBy) {
    addStep(paymentOffsetMs, () => fixtures.payInvoice(paidBy.id, invoiceId, 'succeeded'));
  }
  if (paidTwiceBy) {
    addStep(paymentOffsetMs, () => fixtures.payInvoiceTwice(managerId, paidTwiceBy.id, invoiceId));
  }
  for (const [index, { payer, amount }] of partPayments.entries()) {
    addStep(paymentOffsetMs + index * DAY_MS, () =>
      fixtures.payInvoice(payer.id, invoiceId, 'succeeded', amount),
    );
  }
  if (invoice.isPaidByTransfer || transferAmount) {
    addStep(paymentOffsetMs, () => fixtures.recordTransfer(managerId, invoiceId, transferAmount));
  }
  if (refundedCreditNote) {
    const noteOffsetMs = issueOffsetMs + CREDIT_NOTE_DELAY_MS;
    addStep(noteOffsetMs, () => fixtures.issueCreditNote(managerId, invoiceId, refundedCreditNote));
    addStep(noteOffsetMs + DAY_MS, () =>
      fixtures.recordRefund(managerId, account.id, refundedCreditNote.amount),
    );
  }
  if (voidReason) {
    addStep(paymentOffsetMs, () => fixtures.voidInvoice(managerId, invoiceId, voidReason));
  }
  if (invoice.isReminded) {
    addStep((dueInDays + 1) * DAY_MS, () => fixtures.sendReminder(managerId, invoiceId));
  }
  if (pendingFor) {
    addStep(0, () => fixtures.payInvoice(pendingFor.id, invoiceId, 'open'));
  }
  return steps;
}

/** Runs every step in time order, so that invoice numbers and notifications follow the dates. */
export async function replayInvoiceHistory(
  dependencies: Dependencies,
  invoices: DemoInvoice[],
): Promise<void> {
  const now = dependencies.clock.now();
  const clock = new FakeClock();
  const fixtures = new BillingFixtures({ ...dependencies, clock });
  const steps = invoices.flatMap(invoice => listSteps(fixtures, invoice, getToday(dependencies)));

  for (const { offsetMs, run } of steps.toSorted((left, right) => left.offsetMs - right.offsetMs)) {
    clock.setTime(addMilliseconds(now, offsetMs));
    await run();
  }
}
