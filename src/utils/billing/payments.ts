import { t } from 'i18next';
import type { InvoiceDetail, OpenPayment } from '../../types/billing';
import type { DistrictCalendar } from '../dates';
import { formatAmount } from '../money';
import { joinDetails } from '../text';

/** An invoice that comes from a cached list has no `openPayment`. */
export function describePendingPayment(
  { amount, currency, openPayment }: InvoiceDetail,
  calendar: DistrictCalendar,
  nowMs: number,
): string {
  if (!openPayment) {
    return t('payments.pendingOfflineMessage', { amount: formatAmount(amount, currency) });
  }
  const { expiresAt, payerName, total } = openPayment;
  const time = calendar.formatTime(expiresAt);
  if (Date.parse(expiresAt) <= nowMs) {
    return t('payments.pendingExpiredMessage', { time });
  }
  if (!total) {
    return t('payments.pendingByOtherMessage', {
      amount: formatAmount(amount, currency),
      name: payerName ?? t('common.someoneElse'),
      time,
    });
  }
  return t('payments.pendingMessage', {
    amount: formatAmount(total.amount, currency),
    count: total.invoiceCount,
    time,
  });
}

export function describeCancellation({ otherInvoices }: OpenPayment, currency: string): string {
  if (otherInvoices.length === 0) {
    return t('payments.cancelDialog.message');
  }
  const invoiceLines = otherInvoices.map(({ title, billingAccountName, amount }) =>
    joinDetails(title, billingAccountName, formatAmount(amount, currency)),
  );
  return [
    t('payments.cancelDialog.otherInvoices', { count: otherInvoices.length }),
    invoiceLines.join('\n'),
    t('payments.cancelDialog.message'),
  ].join('\n\n');
}
