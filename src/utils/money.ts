// Constructing an Intl.NumberFormat is far slower than using one.
const currencyFormats = new Map<string, Intl.NumberFormat>();

/** For display only. An amount has at most 12 digits, which a Number prints exactly. */
export function formatAmount(amount: string, currency: string): string {
  const format =
    currencyFormats.get(currency) ?? new Intl.NumberFormat('en', { style: 'currency', currency });
  currencyFormats.set(currency, format);
  return format.format(Number(amount));
}
