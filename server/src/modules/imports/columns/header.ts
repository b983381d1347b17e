import { NumberParser } from '../formats/numbers.js';
import { listWords } from '../formats/textKeys.js';
import { HEADER_SEARCH_ROW_COUNT } from '../imports.limits.js';
import { getCellText, type Cell } from '../spreadsheet/sheet.js';
import { listMissingFields, type ColumnMatch, type Layout } from './layout.js';

const HEADER_MAX_LENGTH = 80;
// As in "Parent's email (optional)", "Price in EUR" and "Due date (DD/MM/YYYY)".
const IGNORED_WORDS = ['s', 'optional', 'required', 'in', 'dd', 'mm', 'yy', 'yyyy'];
// A number, a date, an ID or an email address.
const DATA_PATTERN = /^\d+$|\d[\d.,/-]\d|@|^\p{L}{1,3}-?\d+$/u;

export type Header = {
  /** -1 when the data starts without a header. */
  rowIndex: number;
  texts: string[];
  filledCellCount: number;
  knownFieldCount: number;
  hasRequiredFields: boolean;
};

/** "Student No.", "student_no 1" and "STUDENT #" all become "studentno". */
export function normalizeHeader(text: string, currency: string): string {
  const spelledText = text
    .replace(/#$/, ' no')
    .replace('%', ' percent ')
    // "Price ($)" must not match "Price" in a district that invoices in euros.
    .replace(/\p{Sc}/u, sign =>
      new NumberParser(currency).isCurrencySign(sign) ? ' ' : ' foreign ',
    );
  return listWords(spelledText)
    .filter(word => !/^\d/.test(word))
    .filter(word => word !== currency.toLowerCase() && !IGNORED_WORDS.includes(word))
    .join('');
}

export function matchField<Field extends string>(
  normalizedHeader: string,
  { fields }: Layout<Field>,
): Pick<ColumnMatch<Field>, 'field' | 'questionKind'> {
  const rule = fields.find(({ pattern }) => pattern?.test(normalizedHeader));
  if (rule) {
    return { field: rule.name };
  }
  const weakRule = fields.find(({ weakPattern }) => weakPattern?.test(normalizedHeader));
  return { field: weakRule?.name, questionKind: weakRule && 'weak_match' };
}

function rateRow(cells: Cell[], rowIndex: number, layout: Layout): Header {
  const texts = cells.map(cell => getCellText(cell).slice(0, HEADER_MAX_LENGTH));
  const filledTexts = texts.filter(text => text !== '');
  const fields = filledTexts.flatMap(
    text => matchField(normalizeHeader(text, layout.currency), layout).field ?? [],
  );
  // One known word, such as "Class" above a class list, is as likely to be a title as a header.
  const knownFieldCount = fields.length > 1 ? new Set(fields).size : 0;
  const hasRequiredFields = listMissingFields(layout, fields).length === 0;
  return {
    rowIndex,
    texts,
    filledCellCount: filledTexts.length,
    knownFieldCount,
    hasRequiredFields,
  };
}

/** Sorts the more likely header first. */
export function compareHeaders(left: Header, right: Header): number {
  return (
    Number(right.hasRequiredFields) - Number(left.hasRequiredFields) ||
    right.knownFieldCount - left.knownFieldCount ||
    right.filledCellCount - left.filledCellCount
  );
}

/**
 * Returns the first row with every required column. Otherwise the table starts at the first row
 * that fills most of its width, which a title above it does not.
 */
export function findHeader(rows: Cell[][], layout: Layout): Header {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((cells, rowIndex) => rateRow(cells, rowIndex, layout));
  const width = Math.max(...candidates.map(candidate => candidate.filledCellCount));
  const header =
    candidates.find(candidate => candidate.hasRequiredFields) ??
    candidates.find(candidate => candidate.filledCellCount > width / 2) ??
    rateRow([], 0, layout);

  const dataCellCount = header.texts.filter(text => DATA_PATTERN.test(text)).length;
  const isDataRow = header.knownFieldCount === 0 && dataCellCount >= header.filledCellCount / 4;
  return isDataRow ? { ...header, rowIndex: -1, texts: header.texts.map(() => '') } : header;
}
