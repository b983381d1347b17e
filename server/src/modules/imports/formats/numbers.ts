import { fromCents, toCents } from '../../../common/money.js';
import type { DecimalSeparator } from '../imports.schemas.js';
import type { CellValue } from '../spreadsheet/sheet.js';

const NUMBER_MAX_LENGTH = 30;
// Drops the binary rounding error of a formula such as =0.1+0.2, and keeps a price such as 0.314159.
const TYPED_NUMBER_FORMAT = new Intl.NumberFormat('en', {
  useGrouping: false,
  maximumFractionDigits: 8,
});

// Thousands are grouped by the other separator, a space or an apostrophe; India also groups by two.
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  point: /^(-?)(\d+|[1-9]\d{0,2}(?:[, '\u2019]\d{2,3})*[, '\u2019]\d{3}|(?=\.))(?:\.(\d+))?$/,
  comma: /^(-?)(\d+|[1-9]\d{0,2}(?:[. '\u2019]\d{3})+|(?=,))(?:,(\d+))?$/,
};

/** Reads numbers as spreadsheets display them, with or without the signs of one currency. */
export class NumberParser {
  private readonly currencySigns: string[];

  constructor(currency: string) {
    this.currencySigns = (['code', 'symbol', 'narrowSymbol'] as const).flatMap(currencyDisplay =>
      new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay })
        .formatToParts(0)
        .filter(part => part.type === 'currency')
        .map(part => part.value.toUpperCase()),
    );
  }

  isCurrencySign(text: string): boolean {
    return this.currencySigns.includes(text.toUpperCase());
  }

  /** Returns a decimal such as "-1250.5", with no trailing zeros, or null for any other text. */
  parseDecimal(cell: CellValue, separator: DecimalSeparator): string | null {
    if (typeof cell === 'number') {
      return this.parseDecimal(TYPED_NUMBER_FORMAT.format(cell), 'point');
    }
    const match =
      cell.length <= NUMBER_MAX_LENGTH &&
      NUMBER_PATTERNS[separator].exec(this.normalizeSigns(cell));
    if (!match) {
      return null;
    }
    const [, sign, groupedDigits = '', fractionDigits = ''] = match;
    const integer = BigInt(groupedDigits.replace(/\D/g, ''));
    const fraction = fractionDigits.replace(/0+$/, '');
    return fraction ? `${sign}${integer}.${fraction}` : `${sign}${integer}`;
  }

  /** Returns an amount such as "-1250.50". A fraction of a cent gives null: nothing is rounded. */
  parseAmount(cell: CellValue, separator: DecimalSeparator): string | null {
    const [integer, fraction = ''] = this.parseDecimal(cell, separator)?.split('.') ?? [];
    if (integer === undefined || fraction.length > 2) {
      return null;
    }
    return fromCents(toCents(`${integer}.${fraction.padEnd(2, '0')}`));
  }

  /** Removes the currency sign, and rewrites "(5)", "5-" and "− 5" as "-5". */
  private normalizeSigns(text: string): string {
    const upperCaseText = text.toUpperCase();
    const currencySign = this.currencySigns.find(sign => upperCaseText.includes(sign));
    // Two spaces are not a thousands separator, so "12€50" and "1€500" stay invalid.
    return (currencySign ? upperCaseText.replace(currencySign, '  ') : upperCaseText)
      .trim()
      .replace(/[\u2212\u2013]/, '-')
      .replace(/^\((.*?) *\)$/, '-$1')
      .replace(/^(.*\d) ?-$/, '-$1')
      .replace(/^- +/, '-')
      .replace(/^\+ *(?=\d)/, '');
  }
}

/** Returns "0.125" for "12.5" and "12,5 %", or null unless the cell is from 0 to 100. */
export function parsePercent(cell: CellValue): string | null {
  const [, integer, fraction = ''] = /^(\d{1,3})(?:[.,](\d{1,6}))? ?%?$/.exec(String(cell)) ?? [];
  if (integer === undefined || Number(`${integer}.${fraction}`) > 100) {
    return null;
  }
  const digits = integer.padStart(3, '0');
  return `${digits.slice(0, 1)}.${digits.slice(1)}${fraction}`;
}
