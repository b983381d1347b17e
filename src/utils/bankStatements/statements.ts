import { t } from 'i18next';
import type { BankStatement, BankStatementSummary } from '../../types/bankStatements';
import { getMonth, type DistrictCalendar } from '../dates';

/** "1–31 December", or "28 Dec – 8 Jan". Undefined for a statement without dates. */
export function formatPeriod(
  { firstDate, lastDate }: BankStatement,
  calendar: DistrictCalendar,
): string | undefined {
  if (!firstDate || !lastDate) {
    return undefined;
  }
  if (getMonth(firstDate) !== getMonth(lastDate)) {
    return t('bankStatements.period', {
      firstDate: calendar.formatShortDate(firstDate),
      lastDate: calendar.formatShortDate(lastDate),
    });
  }
  const days = new Set([firstDate, lastDate].map(date => Number(date.slice('YYYY-MM-'.length))));
  return t('bankStatements.periodInMonth', {
    days: [...days].join('–'),
    month: calendar.formatMonthName(lastDate),
  });
}

/** Transfers wait until they are recorded or skipped, whether they are matched or not. */
export function countWaitingTransfers(
  counts: Pick<BankStatementSummary, 'matchedCount' | 'reviewCount'> | undefined,
): number {
  return counts ? counts.matchedCount + counts.reviewCount : 0;
}
