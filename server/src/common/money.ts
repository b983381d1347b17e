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

export function formatAmount(amount: string, currency: string): string {
  const format =
    currencyFormats.get(currency) ?? new Intl.NumberFormat('en', { style: 'currency', currency });
  currencyFormats.set(currency, format);
  return format.format(amount as Intl.StringNumericLiteral);
}
