import * as z from 'zod';
import type { DateOrder } from '../imports.schemas.js';
import type { CellValue } from '../spreadsheet/sheet.js';

const DATE_MAX_LENGTH = 60;
const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* /;
const LOCAL_TIME_SUFFIX = /(t|,? )\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?$/;
// Any other time with an offset can fall on another date in the district, and is rejected.
const MIDNIGHT_WITH_OFFSET_SUFFIX = /[t ]00:00(:00(\.0+)?)?(z|[+-]\d\d:?\d\d)$/;

const UNAMBIGUOUS_PATTERNS = [
  /^(?<year>\d{4}) (?<month>\d{1,2}|[a-z]{3,}) (?<day>\d{1,2})$/,
  /^(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d{1,2})(st|nd|rd|th)? (?<month>[a-z]{3,}) (?<year>\d\d|\d{4})$/,
  /^(?<month>[a-z]{3,}) (?<day>\d{1,2})(st|nd|rd|th)? (?<year>\d\d|\d{4})$/,
];
const DATE_PATTERNS: Record<DateOrder, RegExp[]> = {
  day_first: [...UNAMBIGUOUS_PATTERNS, /^(?<day>\d{1,2}) (?<month>\d{1,2}) (?<year>\d\d|\d{4})$/],
  month_first: [...UNAMBIGUOUS_PATTERNS, /^(?<month>\d{1,2}) (?<day>\d{1,2}) (?<year>\d\d|\d{4})$/],
};

/** "Thu, 4-Mar-27 00:00" becomes "4 mar 27". */
function normalizeDateText(text: string): string {
  return text
    .toLowerCase()
    .replace(WEEKDAY_PREFIX, '')
    .replace(MIDNIGHT_WITH_OFFSET_SUFFIX, '')
    .replace(LOCAL_TIME_SUFFIX, '')
    .replace(/[-/., ]+/g, ' ')
    .trim();
}

/** Returns 0 for an unknown name. */
function parseMonth(month: string): number {
  return Number(month) || MONTH_NAMES.findIndex(name => name.startsWith(month)) + 1;
}

/** Returns YYYY-MM-DD, or null when the cell is not an existing date. Year 27 is 2027. */
export function parseDate(cell: CellValue, order: DateOrder): string | null {
  if (typeof cell === 'number' || cell.length > DATE_MAX_LENGTH) {
    return null;
  }
  const text = normalizeDateText(cell);
  const pattern = DATE_PATTERNS[order].find(candidate => candidate.test(text));
  const { year, month, day } = pattern?.exec(text)?.groups ?? {};
  if (!year || !month || !day) {
    return null;
  }
  const date = [
    year.padStart(4, '20'),
    String(parseMonth(month)).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  return z.regexes.date.test(date) ? date : null;
}

/** True for "March 2027", "Mar-27" and "2027-03-01", which a spreadsheet turns into each other. */
export function isDateLike(text: string): boolean {
  return normalizeDateText(text)
    .split(' ')
    .every(word => /^\d+$/.test(word) || (word.length >= 3 && parseMonth(word) > 0));
}
