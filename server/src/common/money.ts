/** The largest value of a `numeric(12, 2)` column. */
export const MAX_AMOUNT = '9999999999.99';

// Constructing an Intl.NumberFormat is far slower than using one.
const currencyFormats = new Map<string, Intl.NumberFormat>();

export function toCents(amount: string): bigint {
  if (!/^-?\d+\.\d{2}$/.test(amount)) {
    throw new RangeError(`Amount "${amount}" is not a decimal with two places`);
  }
  return BigInt(amount.replace('.', ''));
}

export function fromCents(cents: bigint): string {
  const sign = cents < 0n ? '-' : '';
  const digits = String(cents < 0n ? -cents : cents).padStart(3, '0');
  return `${sign}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function sumAmounts(amounts: string[]): string {
  return fromCents(amounts.reduce((sum, amount) => sum + toCents(amount), 0n));
}

export function multiplyAmount(amount: string, quantity: number): string {
  return fromCents(toCents(amount) * BigInt(quantity));
}

/** `divisor` must be positive. A half rounds away from zero. */
export function divideRounded(dividend: bigint, divisor: bigint): bigint {
  return (2n * dividend + (dividend < 0n ? -divisor : divisor)) / (2n * divisor);
}

/** Returns `decimal` as a fraction whose denominator is a power of ten. */
function toFraction(decimal: string): { numerator: bigint; denominator: bigint } {
  if (!/^-?\d+(\.\d+)?$/.test(decimal)) {
    throw new RangeError(`Value "${decimal}" is not a decimal`);
  }
  const [, fractionDigits = ''] = decimal.split('.');
  return {
    numerator: BigInt(decimal.replace('.', '')),
    denominator: 10n ** BigInt(fractionDigits.length),
  };
}

/** Returns the product of two decimals of any precision as an amount. Half a cent rounds away from zero. */
export function multiplyDecimals(multiplicand: string, multiplier: string): string {
  const left = toFraction(multiplicand);
  const right = toFraction(multiplier);
  const numerator = left.numerator * right.numerator * 100n;
  const denominator = left.denominator * right.denominator;
  const halfCent = (numerator < 0n ? -denominator : denominator) / 2n;
  return fromCents((numerator + halfCent) / denominator);
}

export function formatAmount(amount: string, currency: string): string {
  const format =
    currencyFormats.get(currency) ?? new Intl.NumberFormat('en', { style: 'currency', currency });
  currencyFormats.set(currency, format);
  return format.format(amount as Intl.StringNumericLiteral);
}
