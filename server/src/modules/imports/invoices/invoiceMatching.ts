import { groupBy } from '../../../common/collections.js';
import { addDays, DAY_MS } from '../../../common/dates.js';
import type { IssuedInvoice } from '../../billing/issuing/invoiceCreation.service.js';
import { isDateLike } from '../formats/dates.js';
import { createSimilarityKey } from '../formats/textKeys.js';
import type { DecisionKind } from '../imports.schemas.js';

/** Less than the shortest interval of monthly invoices, so that next month's sheet needs no decision. */
const CORRECTION_MAX_DAY_COUNT = 20;
const MONTH_MAX_DAY_COUNT = 31;

type Invoice = Pick<IssuedInvoice, 'billingAccountId' | 'title' | 'dueDate' | 'amount'>;

function formatExactKey({ billingAccountId, dueDate, title }: Invoice): string {
  return `${billingAccountId} ${dueDate} ${title.toLowerCase()}`;
}

function formatTitleKey({ billingAccountId, title }: Invoice): string {
  return `${billingAccountId} ${createSimilarityKey(title)}`;
}

function formatAmountKey({ billingAccountId, dueDate, amount }: Invoice): string {
  return `${billingAccountId} ${dueDate} ${amount}`;
}

function isCorrectedDate(leftDate: string, rightDate: string): boolean {
  const isSameMonth = leftDate.slice(0, 7) === rightDate.slice(0, 7);
  const dayCount = Math.abs(Date.parse(leftDate) - Date.parse(rightDate)) / DAY_MS;
  return isSameMonth || dayCount <= CORRECTION_MAX_DAY_COUNT;
}

/** Returns the due dates within which an issued invoice can resemble one of `invoices`. */
export function getSimilarDateRange(invoices: Invoice[]): { firstDate: string; lastDate: string } {
  const dueDates = invoices.map(invoice => invoice.dueDate);
  const earliestDate = dueDates.reduce((left, right) => (left < right ? left : right));
  const latestDate = dueDates.reduce((left, right) => (left > right ? left : right));
  return {
    firstDate: addDays(earliestDate, -MONTH_MAX_DAY_COUNT),
    lastDate: addDays(latestDate, MONTH_MAX_DAY_COUNT),
  };
}

/** Compares a file's invoices with the issued invoices of the same accounts. */
export class InvoiceMatcher {
  private readonly invoicesByExactKey: Map<string, IssuedInvoice[]>;
  private readonly candidatesByTitle: Map<string, IssuedInvoice[]>;
  private readonly dateTitledCandidates: Map<string, IssuedInvoice[]>;

  constructor(issuedInvoices: IssuedInvoice[], fileInvoices: Invoice[]) {
    const validInvoices = issuedInvoices.filter(invoice => invoice.voidReason === null);
    const fileKeys = new Set(fileInvoices.map(formatExactKey));
    // When the file also lists an issued invoice as it is, a similar row is no correction of it.
    const candidates = [
      ...validInvoices.filter(invoice => !fileKeys.has(formatExactKey(invoice))),
      ...issuedInvoices.filter(invoice => invoice.voidReason !== null),
    ];
    this.invoicesByExactKey = groupBy(validInvoices, formatExactKey);
    this.candidatesByTitle = groupBy(candidates, formatTitleKey);
    this.dateTitledCandidates = groupBy(
      candidates.filter(invoice => isDateLike(invoice.title)),
      formatAmountKey,
    );
  }

  findDuplicate(invoice: Invoice): IssuedInvoice | undefined {
    return this.invoicesByExactKey.get(formatExactKey(invoice))?.[0];
  }

  findSimilarInvoice(invoice: Invoice): { kind: DecisionKind; invoice: IssuedInvoice } | undefined {
    const candidates = this.candidatesByTitle.get(formatTitleKey(invoice)) ?? [];
    const similarInvoice =
      candidates.find(({ dueDate }) => dueDate === invoice.dueDate) ??
      candidates.find(({ dueDate }) => isCorrectedDate(dueDate, invoice.dueDate)) ??
      this.findByDateTitle(invoice);
    if (!similarInvoice) {
      return undefined;
    }
    if (similarInvoice.voidReason !== null) {
      return { kind: 'voided', invoice: similarInvoice };
    }
    const kind = similarInvoice.dueDate === invoice.dueDate ? 'similar_title' : 'other_due_date';
    return { kind, invoice: similarInvoice };
  }

  /** A spreadsheet rewrites a title such as "March 2027" when it saves the file. */
  private findByDateTitle(invoice: Invoice): IssuedInvoice | undefined {
    const [candidate] = this.dateTitledCandidates.get(formatAmountKey(invoice)) ?? [];
    return candidate && isDateLike(invoice.title) ? candidate : undefined;
  }
}
