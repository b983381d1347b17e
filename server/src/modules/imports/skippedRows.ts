import type { RowReader } from './spreadsheet/rowReader.js';
import { getCellText } from './spreadsheet/sheet.js';
import type { Column, Row } from './spreadsheet/table.js';
import { EXAMPLE_ID } from './templates.js';

// As in "Total", "Subtotal 5B", "Total students:" and "Total: 2", but not the ID "TOTAL-1".
const TOTALS_LABEL = /^(sub-? ?|grand |gesamt|zwischen)?(totals?|sum|summe|gesamt)($|[ :])/i;
const STARTS_WITH_NUMBER = /^([A-Z]{3} |\P{L}*)\d/u;

export function isRepeatedHeader(row: Row, columns: Column[]): boolean {
  return columns.every((column, index) => getCellText(row.cells[index]) === column.header);
}

export function isExampleRow(reader: RowReader): boolean {
  return reader.getText('externalId').toUpperCase() === EXAMPLE_ID;
}

/**
 * A totals row has only numbers and a label such as "Total", and no ID. The last row needs no label,
 * and its ID column can hold the number of rows above it.
 */
export function isTotalsRow(reader: RowReader, index: number, readers: RowReader[]): boolean {
  const id = reader.getText('externalId');
  const isLastRow = index === readers.length - 1;
  if (id !== '' && !TOTALS_LABEL.test(id) && !(isLastRow && id === String(index))) {
    return false;
  }
  const [label, ...otherTexts] = reader.listTexts().filter(text => !STARTS_WITH_NUMBER.test(text));
  if (label === undefined) {
    return isLastRow && id === '' && reader.isEmpty('dueDate');
  }
  return TOTALS_LABEL.test(label) && otherTexts.length === 0;
}
