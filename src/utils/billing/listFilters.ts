import type { BillingFilter, Invoice, InvoiceFilter } from '../../types/billing';
import type { ListFilter } from '../../types/cache';
import type { DistrictCalendar } from '../dates';
import { compareDates, matchesValue } from '../listFilters/conditions';
import { matchesSearch } from '../listFilters/search';
import { isInvoiceOpen } from './invoices';

type StatusFilter = InvoiceFilter['status'] | BillingFilter['status'];

function matchesStatus(invoice: Invoice, status: StatusFilter, today: string): boolean {
  switch (status) {
    case 'unpaid':
      return isInvoiceOpen(invoice) && invoice.dueDate >= today;
    case 'overdue':
      return isInvoiceOpen(invoice) && invoice.dueDate < today;
    default:
      return matchesValue<string>(invoice.status, status);
  }
}

/** A row has no date of voiding, so a void invoice counts as closed when it was issued. */
function getClosingDate({ paidAt, issueDate }: Invoice): string {
  return paidAt ?? issueDate;
}

function compareInvoices(left: Invoice, right: Invoice): number {
  if (isInvoiceOpen(left) !== isInvoiceOpen(right)) {
    return isInvoiceOpen(left) ? -1 : 1;
  }
  return isInvoiceOpen(left)
    ? compareDates(left.dueDate, right.dueDate)
    : compareDates(getClosingDate(right), getClosingDate(left));
}

function compareNumbers({ number: left }: Invoice, { number: right }: Invoice): number {
  return left.length - right.length || left.localeCompare(right);
}

export function createInvoiceFilter(
  { section, billingAccountId, status }: InvoiceFilter,
  calendar: DistrictCalendar,
): ListFilter<Invoice> {
  const today = calendar.getToday();
  return {
    isListed: invoice =>
      matchesValue(invoice.section, section) &&
      matchesValue(invoice.billingAccountId, billingAccountId) &&
      matchesStatus(invoice, status, today),
    compareItems: compareInvoices,
  };
}

/** Returns undefined for "refund_due" and for a batch, which a row does not show. */
export function createBillingFilter(
  { section, billingAccountId, batchId, month, status, search }: BillingFilter,
  calendar: DistrictCalendar,
): ListFilter<Invoice> | undefined {
  if (status === 'refund_due' || batchId) {
    return undefined;
  }
  const today = calendar.getToday();

  function isInMonth(invoice: Invoice): boolean {
    if (month === undefined) {
      return true;
    }
    return isInvoiceOpen(invoice)
      ? invoice.issueDate.slice(0, month.length) <= month
      : calendar.getDate(getClosingDate(invoice)).startsWith(month);
  }

  return {
    isListed: invoice =>
      invoice.section === section &&
      matchesValue(invoice.billingAccountId, billingAccountId) &&
      matchesStatus(invoice, status, today) &&
      isInMonth(invoice) &&
      matchesSearch(
        [invoice.billingAccountName, invoice.className, invoice.number, invoice.title],
        search,
      ),
    compareItems: (left, right) => compareInvoices(left, right) || compareNumbers(left, right),
  };
}
