import { t } from 'i18next';
import type { Contract, Rent, RentFields, RentFormValues } from '../../types/contracts';
import type { LabelledValue } from '../../types/forms';
import { parseTaxRate } from '../billing/invoiceForm';
import { readTypedAmount } from '../billing/paymentPlan';
import { getMonth, type DistrictCalendar } from '../dates';
import { formatAmount } from '../money';

export const LAST_DUE_DAY = 31;

/** The form offers the months this far before and after the current one. */
const SELECTABLE_MONTH_COUNTS = { past: 3, future: 120 };

export function getMonthlyAmount({ amount, changes }: Rent, month: string): string {
  return changes.filter(change => change.month <= month).at(-1)?.amount ?? amount;
}

/** Returns this month, or the last month of a rent that has stopped. */
export function getCurrentRentMonth(lastRentDate: string, calendar: DistrictCalendar): string {
  const today = calendar.getToday();
  return getMonth(lastRentDate < today ? lastRentDate : today);
}

/** "Due on the 3rd" */
export function describeDueDay({ dueDay }: Rent): string {
  return dueDay === LAST_DUE_DAY
    ? t('rent.dueOnLastDay')
    : t('rent.dueOnDay', { count: dueDay, ordinal: true });
}

function clampToTerm(month: string, { startDate, endDate }: Contract): string {
  if (month < getMonth(startDate)) {
    return getMonth(startDate);
  }
  return month > getMonth(endDate) ? getMonth(endDate) : month;
}

/** Lists the term's months around today, and those that the rent already names. */
export function listSelectableMonths(contract: Contract, calendar: DistrictCalendar): string[] {
  const { past, future } = SELECTABLE_MONTH_COUNTS;
  const { rent, endDate } = contract;
  const firstMonth = clampToTerm(
    calendar.addMonths(getMonth(calendar.getToday()), -past),
    contract,
  );
  const termMonths = Array.from({ length: past + future }, (_, index) =>
    calendar.addMonths(firstMonth, index),
  ).filter(month => month <= getMonth(endDate));
  const savedMonths = rent ? [rent.firstMonth, ...rent.changes.map(change => change.month)] : [];
  return [...new Set([...savedMonths, ...termMonths])].sort();
}

export function getRentValues(contract: Contract, calendar: DistrictCalendar): RentFormValues {
  if (contract.rent) {
    const { taxRate = '', dueDay, ...values } = contract.rent;
    return { ...values, taxRate, dueDay: String(dueDay) };
  }
  const firstMonth = clampToTerm(calendar.addMonths(getMonth(calendar.getToday()), 1), contract);
  return { amount: '', dueDay: '1', firstMonth, taxRate: '', changes: [] };
}

export function toRentFields(values: RentFormValues): RentFields {
  return {
    amount: readTypedAmount(values.amount),
    dueDay: Number(values.dueDay),
    firstMonth: values.firstMonth,
    taxRate: parseTaxRate(values.taxRate),
    changes: values.changes.map(({ month, amount }) => ({
      month,
      amount: readTypedAmount(amount),
    })),
  };
}

export function describeRentFields(
  { rent }: Contract,
  currency: string,
  calendar: DistrictCalendar,
): LabelledValue[] {
  const changes = rent?.changes.map(
    ({ month, amount }) => `${calendar.formatMonth(month)}: ${formatAmount(amount, currency)}`,
  );
  return [
    { label: t('rent.title'), value: rent && formatAmount(rent.amount, currency) },
    { label: t('rent.form.dueDay'), value: rent && String(rent.dueDay) },
    { label: t('rent.form.firstMonth'), value: rent && calendar.formatMonth(rent.firstMonth) },
    { label: t('taxes.rate'), value: rent?.taxRate ?? null },
    { label: t('rent.form.changes'), value: changes?.join('\n') || null },
  ];
}
