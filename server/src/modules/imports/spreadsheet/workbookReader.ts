import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { MEGABYTE } from '../../../common/limits.js';
import {
  IMPORT_LIMITS,
  WORKBOOK_MAX_CELL_COUNT,
  WORKBOOK_MAX_INFLATED_BYTES,
} from '../imports.limits.js';
import {
  ImportFileError,
  normalizeText,
  parseColumnLetter,
  type Cell,
  type Sheet,
} from './sheet.js';

// Matches r="12" of a row and r="C12" of a cell. The last group matches only for an empty cell.
const REFERENCE_ATTRIBUTE = /\sr\s*=\s*["']([A-Z]*)([^"']*)["']((?: [st]="\w+"){0,2} ?\/>)?/g;

function assertContentSize(byteCount: number, maxBytes: number): void {
  if (byteCount > maxBytes) {
    throw new ImportFileError(
      'import_workbook_too_large',
      `The workbook's content exceeds ${maxBytes} bytes`,
      { megabytes: maxBytes / MEGABYTE },
    );
  }
}

/** fflate never writes more than an entry's declared size, so a false declaration is harmless. */
function inflateXmlEntries(content: Buffer): Unzipped {
  let inflatedByteCount = 0;
  return unzipSync(content, {
    filter({ name, size, originalSize }) {
      const isXml = /\.(xml|rels)$/.test(name);
      inflatedByteCount += isXml ? Math.max(size, originalSize) : 0;
      assertContentSize(inflatedByteCount, WORKBOOK_MAX_INFLATED_BYTES);
      return isXml;
    },
  });
}

/** read-excel-file allocates every row, and every cell from A1 to the sheet's last value. */
function countAllocatedCells(sheetXml: string): number {
  let lastRow = 0;
  let lastValueRow = 0;
  let lastValueColumn = 0;
  for (const [, letters, digits, emptyCellEnd] of sheetXml.matchAll(REFERENCE_ATTRIBUTE)) {
    const rowNumber = Number(digits);
    if (!Number.isInteger(rowNumber)) {
      throw new RangeError(`Reference "${letters}${digits}" has no row number`);
    }
    lastRow = Math.max(lastRow, rowNumber);
    if (letters && !emptyCellEnd) {
      lastValueRow = Math.max(lastValueRow, rowNumber);
      lastValueColumn = Math.max(lastValueColumn, parseColumnLetter(letters));
    }
  }
  return Math.max(lastRow, lastValueRow * lastValueColumn);
}

/** Returns an archive that read-excel-file, which has no size limits of its own, can safely read. */
function prepareArchive(content: Buffer): Buffer {
  const entries = inflateXmlEntries(content);
  let cellCount = 0;
  for (const [name, bytes] of Object.entries(entries)) {
    const xml = strFromU8(bytes);
    if (xml.includes('sheetData')) {
      cellCount += countAllocatedCells(xml);
      // read-excel-file returns an error cell such as #REF! as empty. As text, it gets a row error.
      entries[name] = strToU8(xml.replaceAll(' t="e"', ' t="str"'));
    }
  }
  if (cellCount > WORKBOOK_MAX_CELL_COUNT) {
    throw new ImportFileError(
      'import_too_many_cells',
      `The workbook spans ${cellCount} cells; the limit is ${WORKBOOK_MAX_CELL_COUNT}`,
      { limit: WORKBOOK_MAX_CELL_COUNT },
    );
  }
  return Buffer.from(zipSync(entries, { level: 0 }).buffer);
}

function toCell(value: unknown): Cell {
  if (value instanceof Date) {
    return Number.isNaN(value.getTime()) ? String(value) : value.toISOString().slice(0, 10);
  }
  if (typeof value === 'string' || typeof value === 'boolean') {
    return normalizeText(String(value));
  }
  return typeof value === 'number' ? value : '';
}

async function readSheets(content: Buffer): Promise<Sheet[]> {
  const sheets = await readXlsxFile(prepareArchive(content));

  // Many cells can refer to one long shared string, so the archive's size does not bound the text.
  let textLength = 0;
  function readCell(value: unknown): Cell {
    textLength += typeof value === 'string' ? value.length : 0;
    assertContentSize(textLength, IMPORT_LIMITS.importFileMaxBytes);
    return toCell(value);
  }
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map(row => row.map(readCell)),
  }));
}

export async function readWorkbook(content: Buffer): Promise<Sheet[]> {
  try {
    return await readSheets(content);
  } catch (error) {
    if (error instanceof ImportFileError) {
      throw error;
    }
    throw new ImportFileError('import_invalid_workbook', `Invalid XLSX file: ${String(error)}`);
  }
}
