import { t } from 'i18next';
import type { Invoice, InvoiceDetail } from '../../types/billing';
import { formatAmount, isPositiveAmount, subtractAmount } from '../money';

/** The part of the invoice that payments and credit notes cover. */
export function getSettledAmount({ status, amount, amountDue }: Invoice): string {
  return status === 'void' ? '0.00' : subtractAmount(amount, amountDue);
}

function getPaidAmount(invoice: Invoice): string {
  return subtractAmount(getSettledAmount(invoice), invoice.creditedAmount);
}

export function isPartPaid(invoice: Invoice): boolean {
  return isPositiveAmount(invoice.amountDue) && isPositiveAmount(getPaidAmount(invoice));
}

/** True when only credit notes settled the invoice. */
export function isCredited({ amount, creditedAmount }: Invoice): boolean {
  return isPositiveAmount(amount) && creditedAmount === amount;
}

/** True when a payment covers less than the whole invoice, so that no one receipt is the invoice's. */
export function hasPartPayments({ amount, payments }: InvoiceDetail): boolean {
  return payments.some(payment => payment.amount !== amount);
}

/** "€625.25 of €1,250.50 paid" */
export function describeSettledAmount(invoice: Invoice): string {
  const { amount, creditedAmount, currency } = invoice;
  const paidAmount = getPaidAmount(invoice);
  const amounts = {
    total: formatAmount(amount, currency),
    paid: formatAmount(paidAmount, currency),
    credited: formatAmount(creditedAmount, currency),
  };
  if (!isPositiveAmount(creditedAmount)) {
    return t('invoices.paidShare', amounts);
  }
  return isPositiveAmount(paidAmount)
    ? t('invoices.paidAndCreditedShare', amounts)
    : t('invoices.creditedShare', amounts);
}
