import { t } from 'i18next';
import type { LineFormValues, MeasuredLine } from '../../types/billing';
import { MAX_AMOUNT, multiplyAmount, multiplyDecimals, sumAmounts, toCents } from '../money';
import { countDecimalPlaces, parseTypedDecimal } from './typedDecimals';

export const EMPTY_LINE: LineFormValues = {
  title: '',
  quantity: '1',
  unit: '',
  unitPrice: '',
  taxRate: '',
  isDiscount: false,
};

/** An invalid number counts as zero, so that an unfinished form has a running total. */
function readNumbers(line: LineFormValues): Pick<MeasuredLine, 'quantity' | 'unitPrice'> {
  return {
    quantity: parseTypedDecimal(line.quantity) ?? '0',
    unitPrice: parseTypedDecimal(line.unitPrice) ?? '0',
  };
}

/** Accepts a decimal comma and a percent sign. Returns undefined for an empty or invalid text. */
export function parseTaxRate(text: string): string | undefined {
  return /^(\d{1,2}(?:\.\d{1,3})?) ?%?$/.exec(text.trim().replace(',', '.'))?.[1];
}

export function toDraftLine(line: LineFormValues): MeasuredLine {
  const { quantity, unitPrice } = readNumbers(line);
  return {
    title: line.title,
    quantity,
    unit: line.unit.trim() || undefined,
    unitPrice: line.isDiscount ? `-${unitPrice}` : unitPrice,
    taxRate: parseTaxRate(line.taxRate),
  };
}

/** True when the invoice will show the line as one item, with the usage in its description. */
export function isMeasuredLine(line: LineFormValues, maxQuantity: number): boolean {
  const { quantity, unitPrice } = readNumbers(line);
  return (
    line.unit !== '' ||
    countDecimalPlaces(quantity) > 0 ||
    countDecimalPlaces(unitPrice) > 2 ||
    Number(quantity) > maxQuantity
  );
}

export function calculateLineAmount(line: LineFormValues): string {
  const { quantity, unitPrice } = readNumbers(line);
  return multiplyAmount(multiplyDecimals(quantity, unitPrice), line.isDiscount ? -1 : 1);
}

export function sumLines(lines: LineFormValues[]): string {
  return sumAmounts(lines.map(calculateLineAmount));
}

/** Returns the error message for a `total` that cannot be invoiced. */
export function validateTotal(total: string): string | undefined {
  if (toCents(total) < 0) {
    return t('billing.lines.discountTooLarge');
  }
  return toCents(total) > toCents(MAX_AMOUNT) ? t('fieldErrors.total_too_large') : undefined;
}
