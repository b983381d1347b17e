import { t } from 'i18next';
import type { OpenInvoice } from '../../types/collection';
import type { DistrictCalendar } from '../dates';

/** Less than a month, so that a day picked in the wrong month is noticed. */
const MAX_UNCONFIRMED_DAY_COUNT = 14;

/**
 * Returns why `paidOn` needs confirming, or null. It is compared with the issue date of each of
 * `invoices`, or with today for a payment that only becomes credit.
 */
export function describeEarlyPaymentDate(
  paidOn: string,
  invoices: Pick<OpenInvoice, 'title' | 'issueDate'>[],
  calendar: DistrictCalendar,
): string | null {
  const latestExpectedDate = calendar.addDays(paidOn, MAX_UNCONFIRMED_DAY_COUNT);
  const laterInvoice = invoices.find(({ issueDate }) => issueDate > latestExpectedDate);
  if (laterInvoice) {
    return t('collection.earlyDate.beforeInvoice', {
      title: laterInvoice.title,
      date: calendar.formatDate(laterInvoice.issueDate),
    });
  }
  if (invoices.length === 0 && calendar.getToday() > latestExpectedDate) {
    return t('collection.earlyDate.beforeToday', { dayCount: -calendar.countDaysUntil(paidOn) });
  }
  return null;
}
