import { t } from 'i18next';
import type { SavePreview } from '../../types/billing';
import type { DistrictCalendar } from '../dates';
import { formatAmount } from '../money';

export function countImmediateInvoices({ immediateIssues }: SavePreview): number {
  return immediateIssues.reduce((sum, { invoiceCount }) => sum + invoiceCount, 0);
}

/** Returns one line for each issue, such as "1 invoice for €600.00, due 5 Feb". */
export function describeImmediateIssues(
  { immediateIssues }: SavePreview,
  currency: string,
  calendar: DistrictCalendar,
): string {
  const lines = immediateIssues.map(({ dueDate, invoiceCount, totalAmount }) =>
    t('schedules.immediate.line', {
      count: invoiceCount,
      total: formatAmount(totalAmount, currency),
      date: calendar.formatShortDate(dueDate),
    }),
  );
  return lines.join('\n');
}
