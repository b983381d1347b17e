import { stringify } from 'csv-stringify/sync';

/** Makes Excel read the file as UTF-8. */
export const CSV_BYTE_ORDER_MARK = '\uFEFF';

/** A cell that a spreadsheet would run as a formula gets a leading apostrophe. */
export function formatCsvRows(rows: (string | null)[][]): string {
  return stringify(rows, { escape_formulas: true, record_delimiter: 'windows' });
}
