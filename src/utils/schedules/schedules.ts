import { t } from 'i18next';
import type { LabelledValue } from '../../types/forms';
import type { BillingSchedule, ScheduleLine, SchedulePeriod } from '../../types/schedules';
import { getMonth, type DistrictCalendar } from '../dates';
import { getAccountKind } from '../memberships/memberships';
import { formatAmount } from '../money';
import { joinDetails, joinNames } from '../text';

/** More classes or accounts than this are counted instead of named. */
const NAMED_RECIPIENT_MAX_COUNT = 3;

export function isPeriodClosed({ status }: SchedulePeriod): boolean {
  return status === 'issued' || status === 'skipped';
}

export function findNextPeriod({ periods }: BillingSchedule): SchedulePeriod | undefined {
  return periods.find(period => !isPeriodClosed(period));
}

/** "5 of 10 issued" */
export function describeProgress({ periods }: BillingSchedule): string {
  const issuedCount = periods.filter(period => period.status === 'issued').length;
  return periods.length === 0
    ? t('schedules.nothingIssued')
    : t('schedules.progress', { issuedCount, periodCount: periods.length });
}

/** A day that a month lacks becomes that month's last day. */
export function listMonthlyDates(
  firstDate: string,
  monthCount: number,
  calendar: DistrictCalendar,
): string[] {
  return Array.from({ length: monthCount }, (_, index) =>
    calendar.getDate(calendar.parseDate(firstDate).add(index, 'months').toISOString()),
  );
}

/** "February". A month with several periods names the day too. */
export function formatPeriodName(
  { dueDates }: BillingSchedule,
  dueDate: string,
  calendar: DistrictCalendar,
): string {
  const isMonthShared = dueDates.some(
    date => date !== dueDate && getMonth(date) === getMonth(dueDate),
  );
  return isMonthShared ? calendar.formatShortDate(dueDate) : calendar.formatMonthName(dueDate);
}

function hasConsecutiveMonths(dueDates: string[], calendar: DistrictCalendar): boolean {
  const [firstMonth, ...laterMonths] = dueDates.map(getMonth);
  return (
    firstMonth !== undefined &&
    laterMonths.length > 0 &&
    laterMonths.every((month, index) => month === calendar.addMonths(firstMonth, index + 1))
  );
}

/** "€600.00 a month" or "€5,000.00 in total" */
export function describePrice(
  schedule: BillingSchedule,
  currency: string,
  calendar: DistrictCalendar,
): string {
  const amount = formatAmount(schedule.amount, currency);
  if (schedule.isTotalDivided) {
    return t('schedules.price.divided', { amount });
  }
  return hasConsecutiveMonths(schedule.dueDates, calendar)
    ? t('schedules.price.monthly', { amount })
    : t('schedules.price.each', { amount });
}

/** "All students", "2A and 5B" or "16 classes and 4 students" */
export function describeRecipients({
  section,
  isSectionWide,
  classes,
  billingAccounts,
}: BillingSchedule): string {
  const kind = getAccountKind(section);
  if (isSectionWide) {
    return t(`schedules.accounts.${kind}.all`);
  }
  const classNames =
    classes.length > NAMED_RECIPIENT_MAX_COUNT
      ? [t('schedules.classCount', { count: classes.length })]
      : classes.map(({ name }) => name);
  const accountNames =
    billingAccounts.length > NAMED_RECIPIENT_MAX_COUNT
      ? [t(`schedules.accounts.${kind}.count`, { count: billingAccounts.length })]
      : billingAccounts.map(({ name }) => name);
  return joinNames([...classNames, ...accountNames]) || t('schedules.nobody');
}

function describeLine({ title, qty, price, taxRate }: ScheduleLine, currency: string): string {
  return joinDetails(
    title,
    `${qty} × ${formatAmount(price, currency)}`,
    taxRate && t('taxes.included', { rate: taxRate }),
  );
}

export function describeScheduleFields(
  schedule: BillingSchedule,
  currency: string,
  calendar: DistrictCalendar,
): LabelledValue[] {
  const { title, lines, dueDates, leadDayCount, classIds, billingAccountIds } = schedule;
  return [
    { label: t('billing.issue.titleLabel'), value: title },
    {
      label: t('schedules.recipients'),
      value: describeRecipients(schedule),
      id: [...classIds, ...billingAccountIds].join(),
    },
    {
      label: t('schedules.items'),
      value: lines.map(line => describeLine(line, currency)).join('\n'),
    },
    { label: t('schedules.price.label'), value: describePrice(schedule, currency, calendar) },
    {
      label: t('schedules.form.dueDates'),
      value: dueDates.map(date => calendar.formatShortDate(date)).join(', '),
    },
    { label: t('schedules.goesOut'), value: t('schedules.leadDays', { count: leadDayCount }) },
    {
      label: t('discounts.title'),
      value: t(schedule.isDiscountable ? 'schedules.discountsOn' : 'schedules.discountsOff'),
    },
  ];
}
