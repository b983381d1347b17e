/** The API's amounts have at most 12 digits. */
export const MAX_AMOUNT = '9999999999.99';

// Constructing an Intl.NumberFormat is far slower than using one.
const currencyFormats = new Map<string, Intl.NumberFormat>();

/** For display only. An amount has at most 12 digits, which a Number prints exactly. */
export function formatAmount(amount: string, currency: string): string {
  const format =
    currencyFormats.get(currency) ?? new Intl.NumberFormat('en', { style: 'currency', currency });
  currencyFormats.set(currency, format);
  return format.format(Number(amount));
}

/** `amount` is a decimal string with two places, as in the API. */
export function toCents(amount: string): bigint {
  return BigInt(amount.replace('.', ''));
}

function fromCents(cents: bigint): string {
  const magnitude = cents < 0n ? -cents : cents;
  const fraction = String(magnitude % 100n).padStart(2, '0');
  return `${cents < 0n ? '-' : ''}${magnitude / 100n}.${fraction}`;
}

export function sumAmounts(amounts: string[]): string {
  return fromCents(amounts.map(toCents).reduce((sum, cents) => sum + cents, 0n));
}

export function subtractAmount(amount: string, subtrahend: string): string {
  return fromCents(toCents(amount) - toCents(subtrahend));
}

export function isPositiveAmount(amount: string): boolean {
  return toCents(amount) > 0n;
}

export function multiplyAmount(amount: string, factor: number): string {
  return fromCents(toCents(amount) * BigInt(factor));
}

/** Returns the product of unsigned decimals as an amount. Half a cent rounds up, as on the server. */
export function multiplyDecimals(left: string, right: string): string {
  const fractionDigits = [left, right].map(decimal => decimal.split('.')[1]).join('');
  const denominator = BigInt(`1${'0'.repeat(fractionDigits.length)}`);
  const numerator = BigInt(left.replace('.', '')) * BigInt(right.replace('.', '')) * 100n;
  return fromCents((numerator + denominator / 2n) / denominator);
}

/** Rounds down, so that 100 means that nothing is missing. Returns 0 when `totalAmount` is zero. */
export function calculatePercent(partialAmount: string, totalAmount: string): number {
  return toCents(totalAmount) === 0n
    ? 0
    : Number((toCents(partialAmount) * 100n) / toCents(totalAmount));
}

/**
 * Reads an unsigned amount with a decimal point or comma. Returns null for any other text, including
 * "1.250", whose separator could be either a decimal or a thousands one.
 */
export function parseTypedAmount(text: string): string | null {
  const [, units = '', fraction = ''] = /^(\d{0,10})(?:[.,](\d{0,2}))?$/.exec(text.trim()) ?? [];
  return units || fraction ? fromCents(BigInt(units + fraction.padEnd(2, '0'))) : null;
}
