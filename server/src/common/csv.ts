import { stringify } from 'csv-stringify/sync';
import type { Response } from 'express';
import { streamBody } from './streams.js';

export type CsvFile = { name: string; chunks: AsyncIterable<string> };

/** Makes Excel read the file as UTF-8. */
export const CSV_BYTE_ORDER_MARK = '\uFEFF';

/** A cell that a spreadsheet would run as a formula gets a leading apostrophe. */
export function formatCsvRows(rows: (string | null)[][]): string {
  // Some locales split cells at a semicolon or a tab, which could start a formula unless quoted.
  return stringify(rows, {
    escape_formulas: true,
    quoted_match: /[;\t]/,
    record_delimiter: 'windows',
  });
}

export function streamCsvFile(res: Response, file: CsvFile): Promise<void> {
  return streamBody(res.attachment(file.name), file.chunks);
}
