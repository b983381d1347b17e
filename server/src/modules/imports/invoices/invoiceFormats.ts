import * as z from 'zod';
import { BILLING_LIMITS } from '../../billing/billing.limits.js';
import { quantitySchema, unitPriceSchema } from '../../billing/issuing/measuredLines.js';
import { taxRateSchema } from '../../billing/taxes/taxes.schemas.js';
import {
  createAmountCellSchema,
  createDateCellSchema,
  createValueCellSchema,
  replaceZeroDash,
} from '../formats/cellSchemas.js';
import { selectFileFormats, type FormatSelection } from '../formats/formatSelection.js';
import { parsePercent, type NumberParser } from '../formats/numbers.js';
import type { ImportFormats } from '../imports.schemas.js';
import { listCellValues, type RowReader } from '../spreadsheet/rowReader.js';
import type { CellValue } from '../spreadsheet/sheet.js';
import type { InvoiceField } from './invoiceLayout.js';

export type InvoiceReader = RowReader<InvoiceField>;

/** The schemas of the cells whose meaning depends on the file's formats or on the currency. */
export type InvoiceCellSchemas = Record<
  | 'dueDate'
  | 'amount'
  | 'adjustment'
  | 'unitPrice'
  | 'quantity'
  | 'discountRate'
  | 'taxRate'
  | 'currency',
  z.ZodType<string>
>;

const UNIT_SUFFIX = new RegExp(
  `(?<=\\d) ?(\\p{L}{1,${BILLING_LIMITS.measuredLineUnitMaxLength - 1}}[²³]?|m[23])$`,
  'u',
);

/** Returns "m³" for "7.4 m³", and nothing for "2x". */
export function findUnit(quantityText: string): string | undefined {
  const unit = UNIT_SUFFIX.exec(quantityText)?.[1];
  return unit === 'x' ? undefined : unit;
}

function removeUnit(cell: CellValue): CellValue {
  return typeof cell === 'string' ? cell.replace(UNIT_SUFFIX, '') : cell;
}

/** Returns "7.5" for "7,50 %". Returns null for "0.19", which can mean 19% or 0.19%. */
function parseTaxRate(cell: CellValue): string | null {
  const text = String(cell).replace(',', '.');
  const isAmbiguous = Number(text) > 0 && Number(text) < 1;
  return isAmbiguous ? null : (taxRateSchema.safeParse(text.replace(/ ?%$/, '')).data ?? null);
}

export function selectInvoiceFormats(
  readers: InvoiceReader[],
  answers: ImportFormats,
  numberParser: NumberParser,
): FormatSelection {
  const listCells = (field: InvoiceField): CellValue[] => listCellValues(readers, field);
  const numbers = [
    ...(['price', 'amount', 'discount', 'charges', 'total'] as const).flatMap(listCells),
    ...listCells('quantity').map(removeUnit),
  ];
  return selectFileFormats({ dates: listCells('dueDate'), numbers }, answers, numberParser);
}

export function createInvoiceCellSchemas(
  { dateOrder, decimalSeparator }: Required<ImportFormats>,
  numberParser: NumberParser,
): InvoiceCellSchemas {
  const parseDecimal = (cell: CellValue): string | null =>
    numberParser.parseDecimal(cell, decimalSeparator);
  const amount = createAmountCellSchema(decimalSeparator, numberParser);
  return {
    dueDate: createDateCellSchema(dateOrder),
    amount,
    adjustment: z.preprocess(replaceZeroDash, amount),
    unitPrice: createValueCellSchema(parseDecimal, 'invalid_amount', unitPriceSchema),
    quantity: createValueCellSchema(
      cell => parseDecimal(removeUnit(cell)),
      'invalid_quantity',
      quantitySchema,
    ),
    discountRate: createValueCellSchema(parsePercent, 'invalid_percent'),
    taxRate: createValueCellSchema(parseTaxRate, 'invalid_tax_rate'),
    currency: createValueCellSchema(
      String,
      'wrong_currency',
      z.string().refine(text => numberParser.isCurrencySign(text)),
    ),
  };
}
