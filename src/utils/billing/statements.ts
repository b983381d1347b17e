import { t } from 'i18next';
import type { ListFilter } from '../../types/cache';
import type { AccountEntry, StatementPeriod } from '../../types/statements';
import { getMonth, type DistrictCalendar } from '../dates';
import { compareDates } from '../listFilters/conditions';
import { joinDetails } from '../text';

const RECENT_MONTH_COUNT = 12;

/** `id` is the YYYY-MM month. */
export type StatementMonth = { id: string; entries: AccountEntry[] };

/** Without `year`, the period is the current month and the eleven before it. */
export function getStatementPeriod(
  year: string | undefined,
  calendar: DistrictCalendar,
): StatementPeriod {
  if (year) {
    return { from: `${year}-01-01`, to: `${year}-12-31` };
  }
  const firstMonth = calendar.addMonths(getMonth(calendar.getToday()), 1 - RECENT_MONTH_COUNT);
  return { from: `${firstMonth}-01` };
}

export function createEntryFilter({ from, to }: StatementPeriod): ListFilter<AccountEntry> {
  return {
    isListed: ({ effectiveOn }) => effectiveOn >= from && (to === undefined || effectiveOn <= to),
    compareItems: (left, right) =>
      compareDates(right.effectiveOn, left.effectiveOn) || Number(right.id) - Number(left.id),
  };
}

export function groupEntriesByMonth(entries: AccountEntry[]): StatementMonth[] {
  const months = new Set(entries.map(entry => getMonth(entry.effectiveOn)));
  return [...months].map(month => ({
    id: month,
    entries: entries.filter(entry => getMonth(entry.effectiveOn) === month),
  }));
}

export function getEntryTitle({ kind, invoiceTitle }: AccountEntry): string {
  return kind === 'invoice' && invoiceTitle ? invoiceTitle : t(`statement.kinds.${kind}`);
}

function getEntryDetail(entry: AccountEntry): string | null {
  const methodName = entry.method && t(`statement.methods.${entry.method}`);
  switch (entry.kind) {
    case 'invoice':
      return entry.invoiceNumber;
    case 'void':
      return entry.invoiceTitle;
    case 'payment':
      return entry.payerName ?? methodName;
    case 'refund':
      return methodName;
    default:
      return entry.note;
  }
}

/** "6 Jan · Daniel Weber" */
export function describeEntry(entry: AccountEntry, calendar: DistrictCalendar): string {
  return joinDetails(
    calendar.formatDayAndMonth(entry.effectiveOn),
    getEntryDetail(entry),
    entry.isReversed ? t('statement.reversed') : null,
  );
}
