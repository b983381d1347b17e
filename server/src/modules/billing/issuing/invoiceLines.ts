import { ValidationError } from '../../../common/errors.js';
import { MAX_AMOUNT, multiplyAmount, sumAmounts, toCents } from '../../../common/money.js';
import type { InvoiceLine } from '../invoices/invoices.schemas.js';

export type DraftLine = Omit<InvoiceLine, 'total'>;

/** Throws ValidationError when the invoice total is negative or too large to store. */
export function calculateInvoice(draftLines: DraftLine[]): {
  lines: InvoiceLine[];
  amount: string;
} {
  const lines = draftLines.map(line => ({ ...line, total: multiplyAmount(line.price, line.qty) }));
  const amount = sumAmounts(lines.map(line => line.total));

  if (toCents(amount) < 0n) {
    throw new ValidationError({
      lines: { code: 'negative_total', message: `Total ${amount} is negative` },
    });
  }
  if (toCents(amount) > toCents(MAX_AMOUNT)) {
    throw new ValidationError({
      lines: { code: 'total_too_large', message: `Total ${amount} exceeds ${MAX_AMOUNT}` },
    });
  }
  return { lines, amount };
}
