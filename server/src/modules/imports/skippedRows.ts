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

/** Matches "Number of pupils, 2" and "2, Total" below two rows. */
function isCountRow(reader: RowReader, rowCount: number): boolean {
  const texts = reader.listTexts();
  const label = texts.find(text => !/\d/.test(text));
  return (
    texts.length === 2 &&
    texts.includes(String(rowCount)) &&
    label !== undefined &&
    (TOTALS_LABEL.test(label) || label === reader.getText('externalId'))
  );
}

/** A totals row has only numbers and a label such as "Total". The last row needs no label. */
export function isTotalsRow(reader: RowReader, index: number, readers: RowReader[]): boolean {
  const id = reader.getText('externalId');
  const isLastRow = index === readers.length - 1;
  const isRecord = id === '' ? !reader.isEmpty('dueDate') : !TOTALS_LABEL.test(id);
  if (isRecord) {
    return isLastRow && isCountRow(reader, index);
  }
  const [label, ...otherTexts] = reader.listTexts().filter(text => !STARTS_WITH_NUMBER.test(text));
  return label === undefined ? isLastRow : TOTALS_LABEL.test(label) && otherTexts.length === 0;
}
