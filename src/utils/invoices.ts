import { t } from 'i18next';
import type { Invoice } from '../types/invoices';
import type { DistrictCalendar } from './dates';

export function isInvoiceOpen({ status }: Invoice): boolean {
  return status !== 'paid' && status !== 'void';
}

/** "3 days overdue", "today" or "in 7 days" */
export function describeTimeUntilDue(dueDate: string, calendar: DistrictCalendar): string {
  const dayCount = calendar.countDaysUntil(dueDate);
  return dayCount < 0
    ? t('invoices.daysOverdue', { count: -dayCount })
    : t('invoices.dueInDays', { count: dayCount });
}

/** The date text of a list row, such as "due 15 Jan" or "paid 12 Dec". */
export function describeInvoiceDate(invoice: Invoice, calendar: DistrictCalendar): string {
  if (invoice.paidAt) {
    return t('invoices.paidOn', { date: calendar.formatShortDate(invoice.paidAt) });
  }
  if (invoice.status === 'void') {
    return t('invoices.nothingToPay');
  }
  if (calendar.countDaysUntil(invoice.dueDate) < 0) {
    return describeTimeUntilDue(invoice.dueDate, calendar);
  }
  return t('invoices.dueOn', { date: calendar.formatShortDate(invoice.dueDate) });
}
