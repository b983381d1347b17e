import { read, SSF, type CellObject, type WorkBook } from '@e965/xlsx';
import { unzipSync, zipSync, type Unzipped } from 'fflate';
import { MEGABYTE } from '../../../common/limits.js';
import {
  HEADER_SEARCH_ROW_COUNT,
  IMPORT_LIMITS,
  SHEET_MAX_ROW_COUNT,
  WORKBOOK_MAX_CELL_COUNT,
  WORKBOOK_MAX_INFLATED_BYTES,
} from '../imports.limits.js';
import {
  ImportFileError,
  normalizeText,
  TooManyRowsError,
  type Cell,
  type Sheet,
} from './sheet.js';

const ISO_DATE_FORMAT = 'yyyy-mm-dd';
const PERCENT_FORMAT = new Intl.NumberFormat('en', { style: 'percent', maximumFractionDigits: 6 });

/** SheetJS declares SSF as `any`. */
const numberFormats = SSF as {
  format(format: string, value: number, options: { date1904: boolean }): string;
  is_date(format: string): boolean;
};

/** Both levels have holes where the sheet is empty. */
type SparseRows = ((CellObject | undefined)[] | undefined)[];

function assertContentSize(byteCount: number, maxBytes: number): void {
  if (byteCount > maxBytes) {
    throw new ImportFileError(
      'import_workbook_too_large',
      `The workbook's content exceeds ${maxBytes} bytes`,
      { megabytes: maxBytes / MEGABYTE },
    );
  }
}

function countFilledRows(worksheetXml: Uint8Array): number {
  const rows = new TextDecoder().decode(worksheetXml).split('</row>');
  return rows.filter(row => /<[vt]( xml:space="preserve")?>[^<]/.test(row)).length;
}

/** Parsing such sheets takes seconds. A long sheet beside a short one may be unrelated, so it passes. */
function assertImportableRowCount(entries: Unzipped): void {
  const rowCounts = Object.entries(entries)
    .filter(([name]) => name.startsWith('xl/worksheets/'))
    .map(([, xml]) => countFilledRows(xml))
    .filter(rowCount => rowCount > 0);
  const maxRowCount = HEADER_SEARCH_ROW_COUNT + SHEET_MAX_ROW_COUNT;
  if (rowCounts.length > 0 && rowCounts.every(rowCount => rowCount > maxRowCount)) {
    throw new TooManyRowsError();
  }
}

/**
 * Returns the archive uncompressed, because SheetJS inflates without a limit. fflate never writes
 * more than an entry's declared size, so a false declaration is harmless.
 */
function inflateArchive(content: Uint8Array): Uint8Array {
  let inflatedByteCount = 0;
  const entries = unzipSync(content, {
    filter({ name, size, originalSize }) {
      const isXml = /\.(xml|rels)$/.test(name);
      inflatedByteCount += isXml ? Math.max(size, originalSize) : 0;
      assertContentSize(inflatedByteCount, WORKBOOK_MAX_INFLATED_BYTES);
      return isXml;
    },
  });
  assertImportableRowCount(entries);
  return zipSync(entries, { level: 0 });
}

function createInvalidWorkbookError(reason: string): ImportFileError {
  return new ImportFileError('import_invalid_workbook', `Invalid XLSX file: ${reason}`);
}

function parseWorkbook(content: Uint8Array): WorkBook {
  try {
    return read(Buffer.from(inflateArchive(content).buffer), {
      dense: true,
      cellNF: true,
      cellFormula: false,
      cellHTML: false,
      // Replaces the "short date" format, whose display depends on the computer's locale.
      dateNF: ISO_DATE_FORMAT,
    });
  } catch (error) {
    throw error instanceof ImportFileError ? error : createInvalidWorkbookError(String(error));
  }
}

function getSparseRows(workbook: WorkBook, sheetName: string): SparseRows {
  // SheetJS omits a sheet that it cannot parse.
  const sheet = workbook.Sheets[sheetName];
  if (!sheet) {
    throw createInvalidWorkbookError(`sheet "${sheetName}" cannot be parsed`);
  }
  return sheet['!type'] === 'chart' ? [] : (sheet['!data'] ?? []);
}

function getWidth(rows: SparseRows): number {
  return rows.reduce((width, row) => Math.max(width, row?.length ?? 0), 0);
}

function assertCellCount(cellCount: number): void {
  if (cellCount > WORKBOOK_MAX_CELL_COUNT) {
    throw new ImportFileError(
      'import_too_many_cells',
      `The workbook spans ${cellCount} cells; the limit is ${WORKBOOK_MAX_CELL_COUNT}`,
      { limit: WORKBOOK_MAX_CELL_COUNT },
    );
  }
}

function toCell(cell: CellObject, date1904: boolean): Cell {
  const { t: type, v: value, w: displayedText, z: format = 'General' } = cell;
  const text = normalizeText(displayedText ?? String(value ?? ''));
  if (type !== 'n' || typeof value !== 'number' || !Number.isFinite(value)) {
    return text;
  }
  // These formats would display a long ID as 1.23457E+11.
  if (format === 'General' || format === '@') {
    return value;
  }
  if (numberFormats.is_date(String(format))) {
    return { text, value: numberFormats.format(ISO_DATE_FORMAT, value, { date1904 }) };
  }
  // "10%" is stored as 0.1, which must not be read as an amount.
  return { text, value: text.endsWith('%') ? PERCENT_FORMAT.format(value) : value };
}

/** Returns the visible sheets. */
export function readWorkbook(content: Uint8Array): Sheet[] {
  const workbook = parseWorkbook(content);
  const date1904 = workbook.Workbook?.WBProps?.date1904 ?? false;
  const sheets = workbook.SheetNames.filter(
    (_name, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden,
  ).map(name => ({ name, rows: getSparseRows(workbook, name) }));
  assertCellCount(sheets.reduce((count, { rows }) => count + rows.length * getWidth(rows), 0));

  // Many cells can refer to one long shared string, so the archive's size does not bound the text.
  let textLength = 0;
  function readCell(cellObject: CellObject | undefined): Cell {
    const cell = cellObject ? toCell(cellObject, date1904) : '';
    textLength += typeof cell === 'number' ? 0 : (cellObject?.w?.length ?? 0);
    assertContentSize(textLength, IMPORT_LIMITS.importFileMaxBytes);
    return cell;
  }
  return sheets.map(({ name, rows }) => {
    const width = getWidth(rows);
    const readRow = (row: SparseRows[number]): Cell[] =>
      row ? Array.from({ length: width }, (_, index) => readCell(row[index])) : [];
    return { name, rows: Array.from(rows, readRow) };
  });
}
