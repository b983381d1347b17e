import { t } from 'i18next';
import type { InvoiceDraft, LineFormValues } from '../../types/billing';
import type { Invoice } from '../../types/invoices';
import { MAX_AMOUNT, multiplyAmount, parseTypedAmount, sumAmounts, toCents } from '../money';

export const EMPTY_LINE: LineFormValues = { title: '', qty: '1', price: '', isDiscount: false };

/** Returns null unless `text` is a positive whole number. */
export function parseQuantity(text: string): number | null {
  return /^0*[1-9]\d{0,8}$/.test(text.trim()) ? Number(text) : null;
}

/** An invalid quantity or price counts as zero, so that an unfinished form has a running total. */
export function toDraftLines(lines: LineFormValues[]): InvoiceDraft['lines'] {
  return lines.map(({ title, qty, price, isDiscount }) => ({
    title,
    qty: parseQuantity(qty) ?? 0,
    price: multiplyAmount(parseTypedAmount(price) ?? '0.00', isDiscount ? -1 : 1),
  }));
}

export function sumDraftLines(lines: InvoiceDraft['lines']): string {
  return sumAmounts(lines.map(({ price, qty }) => multiplyAmount(price, qty)));
}

export function matchesDraft({ title, dueDate, amount }: Invoice, draft: InvoiceDraft): boolean {
  return (
    title === draft.title.trim() &&
    dueDate === draft.dueDate &&
    amount === sumDraftLines(draft.lines)
  );
}

/** Returns the error message for a `total` that cannot be invoiced. */
export function validateTotal(total: string): string | undefined {
  if (toCents(total) < 0) {
    return t('billing.lines.discountTooLarge');
  }
  return toCents(total) > toCents(MAX_AMOUNT) ? t('fieldErrors.total_too_large') : undefined;
}
