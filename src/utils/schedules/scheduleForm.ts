import type { BillingSection, LineFormValues } from '../../types/billing';
import type {
  BillingSchedule,
  ScheduleFields,
  ScheduleFormValues,
  ScheduleLine,
} from '../../types/schedules';
import { EMPTY_LINE, toDraftLine } from '../billing/invoiceForm';
import { getMonth, type DistrictCalendar } from '../dates';
import { multiplyAmount } from '../money';
import { isPeriodClosed, listMonthlyDates } from './schedules';

const DEFAULT_MONTH_COUNTS: Record<BillingSection, string> = {
  school: '10',
  apartment: '12',
  office: '12',
};

export function getNextMonthStart(date: string, calendar: DistrictCalendar): string {
  return `${calendar.addMonths(getMonth(date), 1)}-01`;
}

/** Lists the due dates of the periods that an edit cannot change. */
export function listClosedDates({ periods }: BillingSchedule): string[] {
  return periods.filter(isPeriodClosed).map(period => period.dueDate);
}

/** The first due date is far enough ahead that saving issues nothing at once. */
export function createScheduleValues(
  section: BillingSection,
  leadDayCount: number,
  calendar: DistrictCalendar,
): ScheduleFormValues {
  return {
    title: '',
    recipientKind: 'all',
    classes: [],
    billingAccounts: [],
    dateKind: 'monthly',
    firstDueDate: getNextMonthStart(calendar.addDays(calendar.getToday(), leadDayCount), calendar),
    monthCount: DEFAULT_MONTH_COUNTS[section],
    chosenDates: [],
    leadDayCount: String(leadDayCount),
    priceKind: 'each',
    lines: [EMPTY_LINE],
    isDiscountable: true,
  };
}

function toLineValues({ title, qty, price, taxRate = '' }: ScheduleLine): LineFormValues {
  const isDiscount = price.startsWith('-');
  // A discount has no quantity field.
  return isDiscount
    ? { ...EMPTY_LINE, title, taxRate, unitPrice: multiplyAmount(price, -qty), isDiscount }
    : { ...EMPTY_LINE, title, taxRate, unitPrice: price, quantity: String(qty) };
}

export function getScheduleValues(
  schedule: BillingSchedule,
  calendar: DistrictCalendar,
): ScheduleFormValues {
  const closedDates = listClosedDates(schedule);
  const openDates = schedule.dueDates.filter(date => !closedDates.includes(date));
  const [firstDueDate = ''] = openDates;
  const isMonthly =
    openDates.length > 0 &&
    closedDates.every(date => getMonth(date) < getMonth(firstDueDate)) &&
    listMonthlyDates(firstDueDate, openDates.length, calendar).join() === openDates.join();

  return {
    title: schedule.title,
    recipientKind: schedule.isSectionWide ? 'all' : 'chosen',
    classes: schedule.classes,
    billingAccounts: schedule.billingAccounts,
    dateKind: isMonthly ? 'monthly' : 'chosen',
    firstDueDate,
    monthCount: String(openDates.length),
    chosenDates: openDates,
    leadDayCount: String(schedule.leadDayCount),
    priceKind: schedule.isTotalDivided ? 'total' : 'each',
    lines: schedule.lines.map(toLineValues),
    isDiscountable: schedule.isDiscountable,
  };
}

/** `values` must be valid. */
export function toScheduleFields(
  values: ScheduleFormValues,
  closedDates: string[],
  calendar: DistrictCalendar,
): ScheduleFields {
  const isSectionWide = values.recipientKind === 'all';
  const openDates =
    values.dateKind === 'monthly'
      ? listMonthlyDates(values.firstDueDate, Number(values.monthCount), calendar)
      : values.chosenDates;

  return {
    title: values.title,
    lines: values.lines.map(toDraftLine),
    isTotalDivided: values.priceKind === 'total',
    isDiscountable: values.isDiscountable,
    isSectionWide,
    classIds: isSectionWide ? [] : values.classes.map(({ id }) => id).sort(),
    billingAccountIds: isSectionWide ? [] : values.billingAccounts.map(({ id }) => id).sort(),
    dueDates: [...new Set([...closedDates, ...openDates])].sort(),
    leadDayCount: Number(values.leadDayCount),
  };
}

/** Returns the body with which the form would save `schedule` unchanged. */
export function getScheduleFields(
  schedule: BillingSchedule,
  calendar: DistrictCalendar,
): ScheduleFields {
  return toScheduleFields(
    getScheduleValues(schedule, calendar),
    listClosedDates(schedule),
    calendar,
  );
}
