import * as z from 'zod';
import { MAX_AMOUNT } from '../../../common/money.js';
import { dateSchema } from '../../../common/schemas.js';
import type { DateOrder, DecimalSeparator } from '../imports.schemas.js';
import { getCellText, getCellValue, type Cell, type CellValue } from '../spreadsheet/sheet.js';
import { parseDate } from './dates.js';
import type { NumberParser } from './numbers.js';

/** Parses the cell's value, and fails with `errorCode` unless `schema` accepts the result. */
export function createValueCellSchema(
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

export function createDateCellSchema(order: DateOrder): z.ZodType<string> {
  return createValueCellSchema(cell => parseDate(cell, order), 'invalid_date', dateSchema);
}

export function createAmountCellSchema(
  separator: DecimalSeparator,
  numberParser: NumberParser,
): z.ZodType<string> {
  return createValueCellSchema(
    cell => numberParser.parseAmount(cell, separator),
    'invalid_amount',
  ).refine(amount => amount.replace('-', '').length <= MAX_AMOUNT.length, {
    params: { code: 'total_too_large' },
  });
}

/** Accounting formats display zero as a dash. */
export function replaceZeroDash(cell: Cell): Cell {
  return /^[-\u2013]$/.test(getCellText(cell)) ? 0 : cell;
}
