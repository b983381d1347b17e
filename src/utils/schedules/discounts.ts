import { t } from 'i18next';
import type { Discount, DiscountFields, DiscountFormValues } from '../../types/schedules';
import type { DistrictCalendar } from '../dates';
import { formatAmount, parseTypedAmount } from '../money';

/** Accepts a decimal comma and a percent sign. Returns null unless it is above 0 and at most 100. */
export function parseTypedPercent(text: string): string | null {
  const percent = Number(parseTypedAmount(text.replace(/%\s*$/, '')));
  return percent > 0 && percent <= 100 ? String(percent) : null;
}

/** "10%" or "€150.00" */
export function formatDiscount({ percent, amount }: Discount, currency: string): string {
  return amount === null
    ? t('discounts.percentValue', { percent })
    : formatAmount(amount, currency);
}

export function describeDiscountDates(
  { startDate, endDate }: Discount,
  calendar: DistrictCalendar,
): string {
  const from = startDate && calendar.formatShortDate(startDate);
  const to = endDate && calendar.formatShortDate(endDate);
  if (endDate && endDate < calendar.getToday()) {
    return t('discounts.dates.ended', { to });
  }
  if (from) {
    return to ? t('discounts.dates.between', { from, to }) : t('discounts.dates.from', { from });
  }
  return to ? t('discounts.dates.until', { to }) : t('discounts.dates.always');
}

export function getDiscountValues(discount: Discount | undefined): DiscountFormValues {
  return {
    title: discount?.title ?? '',
    kind: discount?.amount ? 'amount' : 'percent',
    percent: discount?.percent ?? '',
    amount: discount?.amount ?? '',
    startDate: discount?.startDate ?? '',
    endDate: discount?.endDate ?? '',
  };
}

export function toDiscountFields({ kind, ...values }: DiscountFormValues): DiscountFields {
  return {
    title: values.title,
    percent: kind === 'percent' ? parseTypedPercent(values.percent) : null,
    amount: kind === 'amount' ? parseTypedAmount(values.amount) : null,
    startDate: values.startDate || null,
    endDate: values.endDate || null,
  };
}
