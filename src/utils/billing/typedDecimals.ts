/** One separator before exactly three digits: "12,400" is 12400 to some users and 12.4 to others. */
const AMBIGUOUS_DECIMAL_PATTERN = /^([1-9]\d{0,2})[.,](\d{3})$/;

/**
 * Reads an unsigned number with a decimal point or comma, and returns it without trailing zeros.
 * Returns null for an ambiguous number and for any other text.
 */
export function parseTypedDecimal(text: string): string | null {
  const [, units = '', fraction = ''] = /^(\d{0,10})(?:[.,](\d{0,20}))?$/.exec(text.trim()) ?? [];
  if ((!units && !fraction) || AMBIGUOUS_DECIMAL_PATTERN.test(text.trim())) {
    return null;
  }
  const significantFraction = fraction.replace(/0+$/, '');
  return significantFraction ? `${Number(units)}.${significantFraction}` : String(Number(units));
}

/** Returns the two readings of an ambiguous number, each written so that it is not ambiguous. */
export function listDecimalReadings(text: string): string[] {
  const [, units, digits] = AMBIGUOUS_DECIMAL_PATTERN.exec(text.trim()) ?? [];
  if (!digits) {
    return [];
  }
  // A fraction of two or four digits cannot be a group of thousands.
  const fraction = digits.endsWith('0') ? digits.slice(0, 2) : `${digits}0`;
  return [`${units}${digits}`, `${units}.${fraction}`];
}

export function countDecimalPlaces(decimal: string): number {
  return decimal.split('.')[1]?.length ?? 0;
}
