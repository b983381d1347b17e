import { t } from 'i18next';
import type { InvoiceDetail, OpenPayment } from '../../types/billing';
import type { DistrictCalendar } from '../dates';
import { formatAmount, isPositiveAmount, parseTypedAmount, toCents } from '../money';
import { joinDetails } from '../text';

/** An invoice that comes from a cached list has no `openPayment`. */
export function describePendingPayment(
  { currency, openPayment }: InvoiceDetail,
  calendar: DistrictCalendar,
  nowMs: number,
): string {
  if (!openPayment) {
    return t('payments.pendingOfflineMessage');
  }
  const { amount, expiresAt, payerName, total } = openPayment;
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

/** Explains why the invoice's `refundDueAmount` goes back. */
export function describeRefundDue({
  amount,
  history,
  refundDueAmount,
  status,
}: InvoiceDetail): string {
  const overpayment = history.find(event => event.refundDue);
  if (!overpayment) {
    return t('payments.refundDueMessage.credit_note');
  }
  const name = overpayment.actorName ?? t('common.someoneElse');
  if (status === 'void') {
    return t('payments.refundDueMessage.void', { name });
  }
  return t(`payments.refundDueMessage.${refundDueAmount === amount ? 'paid' : 'part'}`, { name });
}

/** Returns the error message for a typed amount that cannot be paid towards the invoice. */
export function validatePartAmount(
  text: string,
  { amountDue, currency }: InvoiceDetail,
): string | undefined {
  const amount = parseTypedAmount(text);
  if (amount === null) {
    return t('payments.part.invalidAmount');
  }
  if (!isPositiveAmount(amount)) {
    return t('payments.part.notPositive');
  }
  return toCents(amount) > toCents(amountDue)
    ? t('payments.part.tooLarge', { amount: formatAmount(amountDue, currency) })
    : undefined;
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
