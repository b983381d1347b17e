import { t } from 'i18next';
import type { SavePreview } from '../../types/billing';
import type { DistrictCalendar } from '../dates';
import { formatAmount } from '../money';

export function isPreviewEmpty({ immediateIssues, underbilledMonths = [] }: SavePreview): boolean {
  return immediateIssues.length === 0 && underbilledMonths.length === 0;
}

export function countImmediateInvoices({ immediateIssues }: SavePreview): number {
  return immediateIssues.reduce((sum, { invoiceCount }) => sum + invoiceCount, 0);
}

export function getPreviewTitle(preview: SavePreview): string {
  return preview.immediateIssues.length > 0
    ? t('schedules.immediate.title', { count: countImmediateInvoices(preview) })
    : t('rent.underbilled.title');
}

export function describePreview(
  { immediateIssues, underbilledMonths = [] }: SavePreview,
  currency: string,
  calendar: DistrictCalendar,
): string {
  const issueLines = immediateIssues.map(({ dueDate, invoiceCount, totalAmount }) =>
    t('schedules.immediate.line', {
      count: invoiceCount,
      total: formatAmount(totalAmount, currency),
      date: calendar.formatShortDate(dueDate),
    }),
  );
  const warnings = underbilledMonths.map(({ month, amount }) =>
    t('rent.underbilled.message', {
      month: calendar.formatMonthName(month),
      amount: formatAmount(amount, currency),
    }),
  );
  return [issueLines.join('\n'), ...warnings].filter(Boolean).join('\n\n');
}
