import * as z from 'zod';
import { multiplyDecimals } from '../../../common/money.js';
import { createLineSchema } from '../../../common/schemas.js';
import { BILLING_LIMITS } from '../billing.limits.js';
import { taxRateSchema } from '../taxes/taxes.schemas.js';
import type { DraftLine } from './invoiceLines.js';

const { measuredLineMaxDecimalCount, measuredLineMaxQuantity } = BILLING_LIMITS;
const UNSIGNED_DECIMAL_PATTERN = `(0|[1-9]\\d{0,9})(\\.\\d{1,${measuredLineMaxDecimalCount}})?`;

export const quantitySchema = z
  .string()
  .regex(new RegExp(`^${UNSIGNED_DECIMAL_PATTERN}$`))
  .refine(
    quantity => Number(quantity) > 0 && Number(quantity) <= measuredLineMaxQuantity,
    `Expected more than 0 and at most ${measuredLineMaxQuantity}`,
  )
  .meta({ description: `A positive decimal up to ${measuredLineMaxQuantity}`, example: '7.4' });

export const unitPriceSchema = z
  .string()
  .regex(new RegExp(`^-?${UNSIGNED_DECIMAL_PATTERN}$`))
  .meta({ description: 'A decimal; negative for a discount', example: '0.3142' });

export const measuredLineSchema = z
  .object({
    title: createLineSchema(BILLING_LIMITS.invoiceTitleMaxLength),
    quantity: quantitySchema,
    unit: createLineSchema(BILLING_LIMITS.measuredLineUnitMaxLength).optional(),
    unitPrice: unitPriceSchema,
    taxRate: taxRateSchema.optional(),
  })
  .meta({
    id: 'MeasuredLine',
    description:
      'Stored with qty 1, the product rounded half up as its price, and the usage in its title. A line that has no unit and fits qty and price is stored in those',
  });
export type MeasuredLine = z.infer<typeof measuredLineSchema>;

const quantityFormat = new Intl.NumberFormat('en', {
  maximumFractionDigits: measuredLineMaxDecimalCount,
});
const unitPriceFormat = new Intl.NumberFormat('en', {
  minimumFractionDigits: 2,
  maximumFractionDigits: measuredLineMaxDecimalCount,
});

function isOrdinaryLine({ quantity, unit, unitPrice }: MeasuredLine): boolean {
  const hasFractionOfCent = /\.\d{2}\d*[1-9]/.test(unitPrice);
  return (
    unit === undefined &&
    !hasFractionOfCent &&
    Number.isInteger(Number(quantity)) &&
    Number(quantity) <= BILLING_LIMITS.invoiceLineMaxQuantity
  );
}

function formatUsage({ quantity, unit, unitPrice }: MeasuredLine): string {
  const quantityText = quantityFormat.format(quantity as Intl.StringNumericLiteral);
  const priceText = unitPriceFormat.format(unitPrice as Intl.StringNumericLiteral);
  return unit ? `${quantityText} ${unit} × ${priceText}` : `${quantityText} × ${priceText}`;
}

/**
 * A stored line has an integer quantity and a price in cents. Any other line, such as 12,400 kWh at
 * 0.3142, becomes quantity 1 at 3,896.08, with the usage in its title.
 */
export function createDraftLine(line: MeasuredLine): DraftLine {
  const { title, quantity, unitPrice, taxRate } = line;
  if (isOrdinaryLine(line)) {
    return { title, qty: Number(quantity), price: multiplyDecimals(unitPrice, '1'), taxRate };
  }
  return {
    title: `${title} (${formatUsage(line)})`,
    qty: 1,
    price: multiplyDecimals(unitPrice, quantity),
    taxRate,
  };
}

export function toDraftLines(lines: (DraftLine | MeasuredLine)[]): DraftLine[] {
  return lines.map(line => ('quantity' in line ? createDraftLine(line) : line));
}
