import { groupBy } from '../../../common/collections.js';
import { divideRounded, fromCents, sumAmounts, toCents } from '../../../common/money.js';
import type { Tax } from './taxes.schemas.js';

/** An invoice or a credit note. The part of `amount` that `taxes` do not cover is untaxed. */
export type TaxedAmount = { amount: string; taxes: Tax[] };

/** Makes a rate with three decimal places an integer. */
const RATE_SCALE = 1000;

function calculateTaxCents(grossCents: bigint, rate: string): bigint {
  const scaledRate = BigInt(Math.round(Number(rate) * RATE_SCALE));
  return divideRounded(grossCents * scaledRate, BigInt(100 * RATE_SCALE) + scaledRate);
}

function createTax(rate: string, grossCents: bigint, taxCents: bigint): Tax {
  return { rate, netAmount: fromCents(grossCents - taxCents), taxAmount: fromCents(taxCents) };
}

function sumGrossCents(documents: TaxedAmount[], rate: string): bigint {
  const taxes = documents.flatMap(document => document.taxes).filter(tax => tax.rate === rate);
  return toCents(sumAmounts(taxes.flatMap(tax => [tax.netAmount, tax.taxAmount])));
}

/** Computes the included tax once per rate, lowest first. Returns null when no line has a rate. */
export function calculateTaxes(lines: { total: string; taxRate?: string }[]): Tax[] | null {
  const taxedLines = lines.flatMap(({ total, taxRate }) => (taxRate ? { total, taxRate } : []));
  const taxes = [...groupBy(taxedLines, line => line.taxRate)].map(([rate, group]) => {
    const grossCents = toCents(sumAmounts(group.map(line => line.total)));
    return createTax(rate, grossCents, calculateTaxCents(grossCents, rate));
  });
  return taxes.length > 0 ? taxes.sort((a, b) => Number(a.rate) - Number(b.rate)) : null;
}

/**
 * Divides a credit note's `amount` in proportion to what `earlierNotes` have left of each rate.
 * Only running totals are rounded, so credit notes for a whole invoice return exactly its tax.
 */
export function divideCreditNote(
  amount: string,
  invoice: TaxedAmount,
  earlierNotes: TaxedAmount[],
): Tax[] {
  const creditableCents =
    toCents(invoice.amount) - toCents(sumAmounts(earlierNotes.map(note => note.amount)));
  let coveredCents = 0n;
  let dividedCents = 0n;

  return invoice.taxes.map(({ rate }) => {
    const earlierCents = sumGrossCents(earlierNotes, rate);
    coveredCents += sumGrossCents([invoice], rate) - earlierCents;
    const grossCents =
      divideRounded(toCents(amount) * coveredCents, creditableCents) - dividedCents;
    dividedCents += grossCents;
    const taxCents =
      calculateTaxCents(earlierCents + grossCents, rate) - calculateTaxCents(earlierCents, rate);
    return createTax(rate, grossCents, taxCents);
  });
}
