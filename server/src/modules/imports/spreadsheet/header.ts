import { HEADER_SEARCH_ROW_COUNT } from '../imports.limits.js';
import type { Cell } from './sheet.js';

const HEADER_MAX_LENGTH = 80;
// As in "Parent's email (optional)", "Price in EUR" and "Due date (DD/MM/YYYY)".
const IGNORED_WORDS = ['s', 'optional', 'required', 'in', 'dd', 'mm', 'yy', 'yyyy'];

export type Field =
  | 'externalId'
  | 'name'
  | 'firstName'
  | 'lastName'
  | 'className'
  | 'emails'
  | 'title'
  | 'dueDate'
  | 'item'
  | 'quantity'
  | 'price'
  | 'amount'
  | 'currency';

/** The columns of one kind of import. */
export type Layout = {
  /** Patterns match normalised headers. A field takes the columns of its first matching pattern. */
  fields: { field: Field; patterns: RegExp[] }[];
  /** A file needs one of `fields` for each entry. `header` is the template's name for it. */
  requiredColumns: { header: string; fields: Field[] }[];
  currency: string;
};

export type Column = { field: Field; index: number; header: string };

export type Header = {
  rowIndex: number;
  texts: string[];
  columns: Column[];
  missingHeaders: string[];
};

/** "Student No.", "student_no" and "STUDENT #" all become "studentno". */
function normalizeHeader(text: string, currency: string): string {
  return text
    .toLowerCase()
    .replace(/#$/, 'no')
    .split(/\P{L}+/u)
    .filter(word => word !== currency.toLowerCase() && !IGNORED_WORDS.includes(word))
    .join('');
}

function matchHeader(cells: Cell[], rowIndex: number, layout: Layout): Header {
  const texts = cells.map(cell => String(cell).slice(0, HEADER_MAX_LENGTH));
  const candidates = texts.map((header, index) => ({
    header,
    index,
    name: normalizeHeader(header, layout.currency),
  }));

  const columns = layout.fields.flatMap(({ field, patterns }) => {
    const bestPattern = patterns.find(pattern => candidates.some(({ name }) => pattern.test(name)));
    return candidates
      .filter(({ name }) => bestPattern?.test(name))
      .map(({ header, index }) => ({ field, index, header }));
  });
  const missingHeaders = layout.requiredColumns
    .filter(({ fields }) => !columns.some(column => fields.includes(column.field)))
    .map(({ header }) => header);
  return { rowIndex, texts, columns, missingHeaders };
}

/** Returns the first row with every required column, or else the row with the most known columns. */
export function findHeader(rows: Cell[][], layout: Layout): Header {
  const headers = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((cells, rowIndex) => matchHeader(cells, rowIndex, layout));
  return selectBestHeader(headers, layout);
}

export function selectBestHeader(headers: Header[], layout: Layout): Header {
  return (
    headers.find(header => header.missingHeaders.length === 0) ??
    headers.toSorted((left, right) => right.columns.length - left.columns.length)[0] ??
    matchHeader([], 0, layout)
  );
}
