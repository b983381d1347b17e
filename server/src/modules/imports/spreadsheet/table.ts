import { extname } from 'node:path';
import { compareHeaders, findHeader, type Header } from '../columns/header.js';
import type { Layout } from '../columns/layout.js';
import { SHEET_MAX_ROW_COUNT } from '../imports.limits.js';
import {
  formatColumnLetter,
  ImportFileError,
  TooManyRowsError,
  type Cell,
  type Sheet,
} from './sheet.js';
import { decodeText } from './textEncoding.js';

const UNSUPPORTED_EXTENSIONS = ['.xls', '.xlsb', '.numbers', '.ods', '.pdf'];
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

/** `encoding` applies to a CSV file, and is UTF-8 by default. */
export type SpreadsheetFile = { name: string; content: Uint8Array; encoding?: string };

export type ColumnHeader = { letter: string; header: string };

/** `index` is the column's position in the sheet. */
export type Column = { index: number; header: string };

export type Row = {
  number: number;
  /** One cell for each of the table's columns. */
  cells: Cell[];
  /** The row is longer than the header, as when a CSV value has an unquoted delimiter. */
  hasExtraCells: boolean;
};

/** The columns that have a header or a value, and the rows below the header that have a value. */
export type Table = Pick<Sheet, 'isLastRowIncomplete'> & { columns: Column[]; rows: Row[] };

/** Throws ImportFileError for a binary format that has no reader. */
export function getFileKind({ name, content }: SpreadsheetFile): 'workbook' | 'text' {
  const extension = extname(name).toLowerCase();
  if (UNSUPPORTED_EXTENSIONS.includes(extension)) {
    throw new ImportFileError('import_unsupported_format', `Cannot import a ${extension} file`, {
      extension,
    });
  }
  const isArchive = ZIP_SIGNATURE.equals(content.subarray(0, ZIP_SIGNATURE.length));
  return extension === '.xlsx' || isArchive ? 'workbook' : 'text';
}

async function readSheets(file: SpreadsheetFile, layout: Layout): Promise<Sheet[]> {
  // The readers are loaded at first use, so that only their own threads hold their libraries.
  if (getFileKind(file) === 'workbook') {
    const { readWorkbook } = await import('./workbookReader.js');
    return readWorkbook(file.content);
  }
  const { readCsv } = await import('./csvReader.js');
  return [readCsv(decodeText(file.content, file.encoding), layout)];
}

export function listColumnHeaders({ columns }: Table): ColumnHeader[] {
  return columns.map(({ index, header }) => ({ letter: formatColumnLetter(index + 1), header }));
}

function hasValue(cells: Cell[]): boolean {
  return cells.some(cell => cell !== '');
}

function hasDataRow({ rows, header }: Sheet & { header: Header }): boolean {
  return rows.findLastIndex(hasValue) > header.rowIndex;
}

function createTable(sheet: Sheet, header: Header): Table {
  const rows = sheet.rows.flatMap((cells, rowIndex) =>
    rowIndex > header.rowIndex && hasValue(cells) ? { number: rowIndex + 1, cells } : [],
  );
  if (rows.length > SHEET_MAX_ROW_COUNT) {
    throw new TooManyRowsError();
  }
  const columns = header.texts
    .map((text, index) => ({ index, header: text }))
    .filter(column => column.header || hasValue(rows.map(row => row.cells[column.index] ?? '')));
  return {
    columns,
    isLastRowIncomplete: sheet.isLastRowIncomplete,
    rows: rows.map(({ number, cells }) => ({
      number,
      cells: columns.map(column => cells[column.index] ?? ''),
      hasExtraCells: hasValue(cells.slice(header.texts.length)),
    })),
  };
}

/**
 * Reads the first sheet that has the layout's required columns, or else the most likely one.
 * `otherSheetNames` are the sheets that were equally eligible.
 */
export async function readTable(
  file: SpreadsheetFile,
  layout: Layout,
): Promise<{ table: Table; otherSheetNames: string[] }> {
  const sheets = (await readSheets(file, layout))
    .map(sheet => ({ ...sheet, header: findHeader(sheet.rows, layout) }))
    .filter(hasDataRow);
  const completeSheets = sheets.filter(({ header }) => header.hasRequiredFields);
  const [sheet, ...otherSheets] =
    completeSheets.length > 0
      ? completeSheets
      : sheets.toSorted((left, right) => compareHeaders(left.header, right.header));
  if (!sheet) {
    throw new ImportFileError('import_no_rows', 'The file is empty, or has only a header');
  }
  return {
    table: createTable(sheet, sheet.header),
    otherSheetNames: otherSheets.map(({ name }) => name),
  };
}
