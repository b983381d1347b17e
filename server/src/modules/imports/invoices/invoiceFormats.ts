import * as z from 'zod';
import { MAX_AMOUNT } from '../../../common/money.js';
import { dateSchema } from '../../../common/schemas.js';
import { BILLING_LIMITS } from '../../billing/billing.limits.js';
import { quantitySchema, unitPriceSchema } from '../../billing/issuing/measuredLines.js';
import { taxRateSchema } from '../../billing/taxes/taxes.schemas.js';
import { parseDate } from '../formats/dates.js';
import { selectFormat } from '../formats/formatSelection.js';
import { parsePercent, type NumberParser } from '../formats/numbers.js';
import type { DecimalSeparator, FormatQuestion, ImportFormats } from '../imports.schemas.js';
import type { RowReader } from '../spreadsheet/rowReader.js';
import { getCellText, getCellValue, type Cell, type CellValue } from '../spreadsheet/sheet.js';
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
// Accounting formats display zero as a dash.
const ZERO_DASH = /^[-\u2013]$/;
// With this separator as the decimal one, "1.250" is 1.25, where most people mean 1,250.
const THREE_DECIMALS: Record<DecimalSeparator, RegExp> = {
  point: /\.\d{3}(?!\d)/,
  comma: /,\d{3}(?!\d)/,
};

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

/** `formats` is undefined while a question has no answer. */
export function selectInvoiceFormats(
  readers: InvoiceReader[],
  answers: ImportFormats,
  numberParser: NumberParser,
): { formats: Required<ImportFormats> | undefined; questions: FormatQuestion[] } {
  const listCells = (field: InvoiceField): CellValue[] =>
    readers.flatMap(reader => reader.listCells(field)).map(getCellValue);
  const { format: dateOrder, question: dateQuestion } = selectFormat({
    name: 'dateOrder',
    formats: ['day_first', 'month_first'],
    cells: listCells('dueDate'),
    parseCell: parseDate,
    answer: answers.dateOrder,
  });
  const { format: decimalSeparator, question: numberQuestion } = selectFormat({
    name: 'decimalSeparator',
    formats: ['point', 'comma'],
    cells: [
      ...(['price', 'amount', 'discount', 'charges', 'total'] as const).flatMap(listCells),
      ...listCells('quantity').map(removeUnit),
    ],
    parseCell: (cell, separator) => numberParser.parseDecimal(cell, separator),
    parseExample: (cell, separator) => numberParser.parseAmount(cell, separator),
    isUnusualReading: (text, separator) => THREE_DECIMALS[separator].test(text),
    answer: answers.decimalSeparator,
  });
  return {
    formats: dateOrder && decimalSeparator && { dateOrder, decimalSeparator },
    questions: [dateQuestion, numberQuestion].filter(question => question !== undefined),
  };
}

/** Parses the cell's value, and fails with `errorCode` unless `schema` accepts the result. */
function createValueCellSchema(
  parseCell: (cell: CellValue) => string | null,
  errorCode: string,
  schema: z.ZodType<string> = z.string(),
): z.ZodType<string> {
  return z
    .custom<Cell>()
    .transform(cell => parseCell(getCellValue(cell)))
    .pipe(
      z.custom<string>(text => schema.safeParse(text).success, { params: { code: errorCode } }),
    );
}

export function createInvoiceCellSchemas(
  { dateOrder, decimalSeparator }: Required<ImportFormats>,
  numberParser: NumberParser,
): InvoiceCellSchemas {
  const parseDecimal = (cell: CellValue): string | null =>
    numberParser.parseDecimal(cell, decimalSeparator);
  const amount = createValueCellSchema(
    cell => numberParser.parseAmount(cell, decimalSeparator),
    'invalid_amount',
  ).refine(amount => amount.replace('-', '').length <= MAX_AMOUNT.length, {
    params: { code: 'total_too_large' },
  });
  return {
    dueDate: createValueCellSchema(cell => parseDate(cell, dateOrder), 'invalid_date', dateSchema),
    amount,
    adjustment: z.preprocess(
      (cell: Cell) => (ZERO_DASH.test(getCellText(cell)) ? 0 : cell),
      amount,
    ),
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
