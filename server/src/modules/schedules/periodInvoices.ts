import { mapInBatches } from '../../common/collections.js';
import { formatDate, formatMonth, getMonth } from '../../common/dates.js';
import { fromCents, sumAmounts, toCents } from '../../common/money.js';
import type { Database } from '../../database/connection.js';
import { calculateInvoice, type DraftLine } from '../billing/issuing/invoiceLines.js';
import { divideByWeight } from './amountShares.js';
import { createDiscountLines } from './discounts/discountLines.js';
import type { PlannedPeriod } from './periods.repository.js';
import { listRecipients, type RecipientSelection } from './recipients.repository.js';
import type { BillingSchedule, PeriodPreview } from './schedules.schemas.js';

export type PeriodInvoice = PeriodPreview['invoices'][number];

export type InvoiceTotals = { invoiceCount: number; totalAmount: string };

/** What decides a period's invoices, whether the schedule is stored or only previewed. */
type ScheduleTerms = RecipientSelection &
  Pick<BillingSchedule, 'title' | 'lines' | 'isTotalDivided' | 'isDiscountable' | 'dueDates'>;

/** "Tuition, February 2027". A month with several periods names the day too. */
export function formatPeriodTitle({ title, dueDates }: ScheduleTerms, dueDate: string): string {
  const month = getMonth(dueDate);
  const isMonthShared = dueDates.some(date => date !== dueDate && getMonth(date) === month);
  return `${title}, ${isMonthShared ? formatDate(dueDate) : formatMonth(month)}`;
}

/** Scales `lines` so that they add up to `amount`. */
function scaleLines(lines: DraftLine[], amount: string): DraftLine[] {
  return divideByWeight(toCents(amount), lines, line => toCents(line.price) * BigInt(line.qty)).map(
    ({ item: line, shareCents }) => ({ ...line, qty: 1, price: fromCents(shareCents) }),
  );
}

/** Lists the invoices that `period` would issue with today's accounts and discounts, by name. */
export async function listPeriodInvoices(
  db: Database,
  schedule: ScheduleTerms,
  { dueDate, amount }: PlannedPeriod,
): Promise<PeriodInvoice[]> {
  const title = formatPeriodTitle(schedule, dueDate);
  const lines = schedule.isTotalDivided ? scaleLines(schedule.lines, amount) : schedule.lines;
  const recipients = await listRecipients(db, schedule, dueDate);

  return mapInBatches(
    recipients,
    ({ billingAccountId, billingAccountName, className, discounts }) => {
      const invoice = {
        billingAccountId,
        billingAccountName,
        className,
        title,
        dueDate,
        lines,
        amount,
      };
      if (!schedule.isDiscountable || !discounts) {
        return invoice;
      }
      const discountedLines = [...lines, ...createDiscountLines(lines, discounts)];
      return {
        ...invoice,
        lines: discountedLines,
        amount: calculateInvoice(discountedLines).amount,
      };
    },
  );
}

export function sumInvoices(invoices: { amount: string }[]): InvoiceTotals {
  return {
    invoiceCount: invoices.length,
    totalAmount: sumAmounts(invoices.map(invoice => invoice.amount)),
  };
}
