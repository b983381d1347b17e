import { t } from 'i18next';
import type { Section } from '../../types/api';
import type { Invoice } from '../../types/billing';
import type { DistrictCalendar } from '../dates';
import { getAccountShortName } from '../memberships/memberships';
import { joinDetails } from '../text';
import { isCredited, isPartPaid } from './invoiceAmounts';

export type DisplayStatus = Invoice['status'] | 'part_paid' | 'credited';

export function isInvoiceOpen({ status }: Invoice): boolean {
  return status !== 'paid' && status !== 'void';
}

/** A cached invoice becomes overdue at midnight without a response from the server. */
export function getCurrentStatus(
  { status, dueDate }: Invoice,
  calendar: DistrictCalendar,
): Invoice['status'] {
  return status === 'unpaid' && dueDate < calendar.getToday() ? 'overdue' : status;
}

/** "Overdue", "Pending" and "Failed" take precedence over "Part paid". */
export function getDisplayStatus(invoice: Invoice, calendar: DistrictCalendar): DisplayStatus {
  const status = getCurrentStatus(invoice, calendar);
  if (status === 'unpaid' && isPartPaid(invoice)) {
    return 'part_paid';
  }
  return isCredited(invoice) ? 'credited' : status;
}

/** "3 days overdue", "today" or "in 7 days" */
export function describeTimeUntilDue(dueDate: string, calendar: DistrictCalendar): string {
  const dayCount = calendar.countDaysUntil(dueDate);
  return dayCount < 0
    ? t('invoices.daysOverdue', { count: -dayCount })
    : t('invoices.dueInDays', { count: dayCount });
}

function describeInvoiceDate(invoice: Invoice, calendar: DistrictCalendar): string {
  if (invoice.paidAt) {
    const date = calendar.formatShortDate(invoice.paidAt);
    return t(isCredited(invoice) ? 'invoices.creditedOn' : 'invoices.paidOn', { date });
  }
  if (invoice.status === 'void') {
    return t('invoices.nothingToPay');
  }
  if (calendar.countDaysUntil(invoice.dueDate) < 0) {
    return describeTimeUntilDue(invoice.dueDate, calendar);
  }
  return t('invoices.dueOn', { date: calendar.formatShortDate(invoice.dueDate) });
}

/** The subtitle of a member's list row: "Mia · due 15 Jan", or "Due 15 Jan" without the account. */
export function describeOwnInvoice(
  invoice: Invoice,
  calendar: DistrictCalendar,
  showsAccount: boolean,
): string {
  const dateText = describeInvoiceDate(invoice, calendar);
  return showsAccount
    ? joinDetails(getAccountShortName(invoice.section, invoice.billingAccountName), dateText)
    : dateText.charAt(0).toUpperCase() + dateText.slice(1);
}

/** Returns the link path of a member's invoices in `section`, or in every section. */
export function getInvoiceListPath(section: Section | undefined): string {
  return section ? `sections/${section}` : 'invoices';
}
