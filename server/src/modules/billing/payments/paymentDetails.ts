import { ValidationError } from '../../../common/errors.js';
import { MAX_AMOUNT, sumAmounts, toCents } from '../../../common/money.js';
import { generateAlphanumericCode } from '../../../common/randomCodes.js';
import type { InvoiceRow } from '../invoices/invoices.repository.js';
import type { PaymentRow } from './payments.repository.js';

const REFERENCE_LENGTH = 8;

type PaymentDetails = Pick<PaymentRow, 'reference' | 'amount' | 'currency' | 'description'>;

/** Throws ValidationError when one payment cannot cover all of `invoices`. */
export function createPaymentDetails(invoices: InvoiceRow[]): PaymentDetails {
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
  const amount = sumAmounts(invoices.map(invoice => invoice.amount));
  if (toCents(amount) > toCents(MAX_AMOUNT)) {
    throw new ValidationError({
      invoiceIds: { code: 'total_too_large', message: `Total ${amount} exceeds ${MAX_AMOUNT}` },
    });
  }

  return {
    reference: `PAY-${generateAlphanumericCode(REFERENCE_LENGTH)}`,
    amount,
    currency,
    description:
      invoices.length === 1
        ? `${title} for ${billingAccountName} (${number})`
        : `${invoices.length} invoices`,
  };
}
