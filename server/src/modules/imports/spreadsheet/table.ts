import { extname } from 'node:path';
import type { UploadedFile } from '../../../middleware/fileUpload.js';
import { IMPORT_LIMITS } from '../imports.limits.js';
import type { Omissions } from '../imports.schemas.js';
import {
  findHeader,
  selectBestHeader,
  type Column,
  type Field,
  type Header,
  type Layout,
} from './header.js';
import { ImportFileError, TooManyRowsError, type Cell, type Sheet } from './sheet.js';

const UNSUPPORTED_EXTENSIONS = ['.xls', '.xlsb', '.numbers', '.ods', '.pdf'];
const ZIP_SIGNATURE = 'PK\x03\x04';
const TOTALS_LABEL = /^(sub-? ?|grand )?(totals?|sum) ?:?$/i;
const NUMERIC_FIELDS: Field[] = ['quantity', 'price', 'amount'];

export type Row = {
  number: number;
  /** One cell for each of the table's columns. */
  cells: Cell[];
  /** The row is longer than the header, as when a CSV value has an unquoted delimiter. */
  hasExtraCells: boolean;
};

export type Table = { columns: Column[]; rows: Row[] };

async function readSheets({ name, content }: UploadedFile, layout: Layout): Promise<Sheet[]> {
  const extension = extname(name).toLowerCase();
  if (UNSUPPORTED_EXTENSIONS.includes(extension)) {
    throw new ImportFileError('import_unsupported_format', `Cannot import a ${extension} file`, {
      extension,
    });
  }
  // The readers are loaded at first use, so that an idle server does not hold their libraries.
  if (extension === '.xlsx' || content.toString('latin1', 0, 4) === ZIP_SIGNATURE) {
    const { readWorkbook } = await import('./workbookReader.js');
    return readWorkbook(content);
  }
  const { readCsv } = await import('./csvReader.js');
  return [readCsv(content, layout)];
}

/** Only emails may be spread over several columns. */
function assertDistinctColumns(columns: Column[]): void {
  const repeatedColumn = columns.find(
    ({ field }, index) =>
      field !== 'emails' && columns.findIndex(column => column.field === field) < index,
  );
  if (repeatedColumn) {
    const { header, field } = repeatedColumn;
    throw new ImportFileError('import_repeated_column', `Two columns hold the field "${field}"`, {
      header,
    });
  }
}

function listNonEmptyRows(sheet: Sheet, header: Header): Row[] {
  return sheet.rows.flatMap((cells, rowIndex) => {
    if (rowIndex <= header.rowIndex || cells.every(cell => cell === '')) {
      return [];
    }
    return {
      number: rowIndex + 1,
      cells: header.columns.map(column => cells[column.index] ?? ''),
      hasExtraCells: cells.slice(header.texts.length).some(cell => cell !== ''),
    };
  });
}

/** A totals row has only numbers and a label such as "Total". The last row needs no label. */
function isTotalsRow(row: Row, columns: Column[], isLastRow: boolean): boolean {
  const labels = columns
    .map(({ field }, index) => (NUMERIC_FIELDS.includes(field) ? '' : String(row.cells[index])))
    .filter(text => text !== '');
  return labels.length === 0 ? isLastRow : TOTALS_LABEL.test(labels.join(' '));
}

function isRepeatedHeader(row: Row, columns: Column[]): boolean {
  return columns.every((column, index) => row.cells[index] === column.header);
}

/** Returns the data of the first sheet that has the layout's required columns. */
export async function readTable(
  file: UploadedFile,
  layout: Layout,
): Promise<{ table: Table; omissions: Omissions }> {
  const sheets = (await readSheets(file, layout)).map(sheet => ({
    ...sheet,
    header: findHeader(sheet.rows, layout),
  }));
  const [sheet, ...otherSheets] = sheets.filter(({ header }) => header.missingHeaders.length === 0);
  if (!sheet) {
    const partialHeaders = sheets.map(({ header }) => header);
    const headers = selectBestHeader(partialHeaders, layout).missingHeaders.join(', ');
    throw new ImportFileError('import_missing_columns', `Missing columns: ${headers}`, { headers });
  }
  const { columns, texts } = sheet.header;
  assertDistinctColumns(columns);

  const nonEmptyRows = listNonEmptyRows(sheet, sheet.header);
  const isOmitted = (row: Row): boolean =>
    isRepeatedHeader(row, columns) || isTotalsRow(row, columns, row === nonEmptyRows.at(-1));
  const rows = nonEmptyRows.filter(row => !isOmitted(row));
  if (rows.length === 0) {
    throw new ImportFileError('import_no_rows', 'The file has no rows below its header');
  }
  if (rows.length > IMPORT_LIMITS.importMaxRowCount) {
    throw new TooManyRowsError();
  }

  return {
    table: { columns, rows },
    omissions: {
      sheetNames: otherSheets.map(({ name }) => name),
      headers: texts.filter(
        (text, index) => text && !columns.some(column => column.index === index),
      ),
      rowNumbers: nonEmptyRows.filter(isOmitted).map(row => row.number),
    },
  };
}
