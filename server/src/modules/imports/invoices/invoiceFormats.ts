import * as z from 'zod';
import { MAX_AMOUNT } from '../../../common/money.js';
import { dateSchema } from '../../../common/schemas.js';
import { BILLING_LIMITS } from '../../billing/billing.limits.js';
import { parseDate } from '../formats/dates.js';
import { selectFormat } from '../formats/formatSelection.js';
import type { NumberParser } from '../formats/numbers.js';
import type { FormatQuestion, ImportFormats } from '../imports.schemas.js';
import type { Field } from '../spreadsheet/header.js';
import type { RowReader } from '../spreadsheet/rowReader.js';
import type { Cell } from '../spreadsheet/sheet.js';

/** The schemas of the cells whose meaning depends on the file's formats or on the currency. */
export type InvoiceCellSchemas = {
  dueDate: z.ZodType<string>;
  amount: z.ZodType<string>;
  quantity: z.ZodType<number>;
  currency: z.ZodType<string>;
};

/** `formats` is undefined while a question has no answer. */
export function selectInvoiceFormats(
  readers: RowReader[],
  answers: ImportFormats,
  numberParser: NumberParser,
): { formats: Required<ImportFormats> | undefined; questions: FormatQuestion[] } {
  const listCells = (field: Field): Cell[] => readers.map(reader => reader.getCell(field));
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
    cells: [...listCells('price'), ...listCells('amount'), ...listCells('quantity')],
    parseCell: (cell, separator) => numberParser.parseDecimal(cell, separator),
    parseExample: (cell, separator) => numberParser.parseAmount(cell, separator),
    answer: answers.decimalSeparator,
  });
  return {
    formats: dateOrder && decimalSeparator && { dateOrder, decimalSeparator },
    questions: [dateQuestion, numberQuestion].filter(question => question !== undefined),
  };
}

/** Fails with `errorCode` when `parseCell` returns null. */
function createParsedCellSchema(
  parseCell: (cell: Cell) => string | null,
  errorCode: string,
): z.ZodType<string> {
  return z
    .custom<Cell>()
    .transform(parseCell)
    .pipe(z.custom<string>(value => value !== null, { params: { code: errorCode } }));
}

export function createInvoiceCellSchemas(
  { dateOrder, decimalSeparator }: Required<ImportFormats>,
  numberParser: NumberParser,
): InvoiceCellSchemas {
  return {
    dueDate: createParsedCellSchema(
      cell => dateSchema.safeParse(parseDate(cell, dateOrder)).data ?? null,
      'invalid_date',
    ),
    amount: createParsedCellSchema(
      cell => numberParser.parseAmount(cell, decimalSeparator),
      'invalid_amount',
    ).refine(amount => amount.replace('-', '').length <= MAX_AMOUNT.length, {
      params: { code: 'total_too_large' },
    }),
    quantity: createParsedCellSchema(
      cell => numberParser.parseDecimal(cell, decimalSeparator),
      'invalid_quantity',
    )
      .transform(Number)
      .refine(Number.isInteger, { params: { code: 'invalid_quantity' } })
      .pipe(z.number().min(1).max(BILLING_LIMITS.invoiceLineMaxQuantity)),
    currency: z.coerce.string().refine(text => numberParser.isCurrencySign(text), {
      params: { code: 'wrong_currency' },
    }),
  };
}
