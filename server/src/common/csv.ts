import { stringify } from 'csv-stringify/sync';

/** Makes Excel read the file as UTF-8. */
export const CSV_BYTE_ORDER_MARK = '\uFEFF';

/** A cell that a spreadsheet would run as a formula gets a leading apostrophe. */
export function formatCsvRows(rows: (string | null)[][], delimiter = ','): string {
  // Some locales split cells at a comma, a semicolon or a tab, which could start a formula unless quoted.
  return stringify(rows, {
    delimiter,
    escape_formulas: true,
    quoted_match: /[;\t]|,(?!\d)/,
    record_delimiter: 'windows',
  });
}
