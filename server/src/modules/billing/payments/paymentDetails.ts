import { ValidationError } from '../../../common/errors.js';
import { fromCents, MAX_AMOUNT, sumAmounts, toCents } from '../../../common/money.js';
import { generateAlphanumericCode } from '../../../common/randomCodes.js';
import type { InvoiceRow } from '../invoices/invoices.repository.js';
import type { CheckoutItem, PaymentRow } from './payments.repository.js';

const REFERENCE_LENGTH = 8;

type PaymentDetails = Pick<PaymentRow, 'reference' | 'amount' | 'currency' | 'description'>;

export function generatePaymentReference(): string {
  return `PAY-${generateAlphanumericCode(REFERENCE_LENGTH)}`;
}

/** Without `amount`, the item covers all that is due. */
export function createCheckoutItem(
  { id, amountDue }: InvoiceRow,
  amount: string = amountDue,
): CheckoutItem {
  const remainingCents = toCents(amountDue) - toCents(amount);
  if (remainingCents < 0n) {
    throw new ValidationError({
      amount: {
        code: 'exceeds_amount_due',
        message: `Amount ${amount} exceeds ${amountDue}`,
        limit: Number(amountDue),
      },
    });
  }
  return { invoiceId: id, amount, remainingAmount: fromCents(remainingCents) };
}

/** Throws ValidationError when one payment cannot cover all of `invoices`. */
export function createPaymentDetails(
  invoices: InvoiceRow[],
  items: CheckoutItem[],
): PaymentDetails {
  const [firstInvoice] = invoices;
  if (!firstInvoice) {
    throw new RangeError('invoices must not be empty');
  }
  const { section, currency, title, number, billingAccountName } = firstInvoice;
  if (invoices.some(invoice => invoice.section !== section || invoice.currency !== currency)) {
    throw new ValidationError({
      invoiceIds: {
        code: 'mixed_sections',
        message: 'Expected invoices of one section and one currency',
      },
    });
  }
  const amount = sumAmounts(items.map(item => item.amount));
  if (toCents(amount) > toCents(MAX_AMOUNT)) {
    throw new ValidationError({
      invoiceIds: { code: 'total_too_large', message: `Total ${amount} exceeds ${MAX_AMOUNT}` },
    });
  }

  return {
    reference: generatePaymentReference(),
    amount,
    currency,
    description:
      invoices.length === 1
        ? `${title} for ${billingAccountName} (${number})`
        : `${invoices.length} invoices`,
  };
}
