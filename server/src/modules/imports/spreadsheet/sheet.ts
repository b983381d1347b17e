import { HttpError } from '../../../common/errors.js';
import type { Problem } from '../../../common/schemas.js';
import { IMPORT_LIMITS } from '../imports.limits.js';

/** A number is a typed XLSX cell. A typed XLSX date becomes YYYY-MM-DD, and an empty cell "". */
export type CellValue = string | number;

/** An object is an XLSX cell whose number format displays `value` as `text`. */
export type Cell = CellValue | { text: string; value: CellValue };

/** `rows[0]` is the spreadsheet's row 1, even when it is empty. */
export type Sheet = {
  name: string;
  rows: Cell[][];
  /** A CSV file ends without a line break, in a row that is shorter than the one before it. */
  isLastRowIncomplete?: boolean;
};

/** The file as a whole cannot be imported. */
export class ImportFileError extends HttpError {
  constructor(code: string, message: string, params?: Problem['params']) {
    super(422, code, message, { params });
  }
}

export class TooManyRowsError extends ImportFileError {
  constructor() {
    const limit = IMPORT_LIMITS.importMaxRowCount;
    super('import_too_many_rows', `The file has more than ${limit} rows`, { limit });
  }
}

/** A file within the size limits can still have more cells than the heap of its thread holds. */
export function rethrowReadError(error: unknown): never {
  if (error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY') {
    throw new ImportFileError('import_out_of_memory', 'Reading the file exceeded the heap limit');
  }
  throw error;
}

export function getCellText(cell: Cell | undefined): string {
  return typeof cell === 'object' ? cell.text : String(cell ?? '');
}

export function getCellValue(cell: Cell | undefined): CellValue {
  return typeof cell === 'object' ? cell.value : (cell ?? '');
}

/** Makes texts that look the same in a spreadsheet equal. */
export function normalizeText(text: string): string {
  return text
    .normalize()
    .replace(/[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

const LETTER_COUNT = 26;
const FIRST_LETTER_CODE = 'A'.charCodeAt(0);

/** Column 1 is "A", and column 27 is "AA". */
export function formatColumnLetter(columnNumber: number): string {
  if (columnNumber === 0) {
    return '';
  }
  const index = columnNumber - 1;
  const lastLetter = String.fromCharCode(FIRST_LETTER_CODE + (index % LETTER_COUNT));
  return formatColumnLetter(Math.floor(index / LETTER_COUNT)) + lastLetter;
}
