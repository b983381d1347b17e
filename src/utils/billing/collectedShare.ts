import { t } from 'i18next';
import type { BillingTotals } from '../../types/billing';
import { calculatePercent, formatAmount, isPositiveAmount, subtractAmount } from '../money';

type Movements = Pick<BillingTotals, 'invoicedAmount' | 'creditedAmount' | 'collectedAmount'>;

/** The share is of what was invoiced less voids and credit notes. `percent` is from 0 to 100. */
export function describeCollectedShare(
  { invoicedAmount, creditedAmount, collectedAmount }: Movements,
  currency: string,
): { percent: number; caption: string } {
  if (!isPositiveAmount(invoicedAmount)) {
    return { percent: 0, caption: t('billing.nothingInvoiced') };
  }
  const netAmount = subtractAmount(invoicedAmount, creditedAmount);
  const percent = calculatePercent(collectedAmount, netAmount);

  // A month can also collect, reverse or credit the amounts of earlier invoices.
  if (!isPositiveAmount(netAmount) || percent < 0 || percent > 100) {
    return {
      percent: percent > 100 ? 100 : 0,
      caption: t('monthEnd.invoicedInPeriod', { amount: formatAmount(invoicedAmount, currency) }),
    };
  }
  const values = { percent, amount: formatAmount(netAmount, currency) };
  return {
    percent,
    caption: isPositiveAmount(creditedAmount)
      ? t('monthEnd.collectedNetShare', values)
      : t('billing.collectedShare', values),
  };
}
