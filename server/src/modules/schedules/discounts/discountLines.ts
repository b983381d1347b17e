import { divideRounded, fromCents, toCents } from '../../../common/money.js';
import { calculateInvoice, type DraftLine } from '../../billing/issuing/invoiceLines.js';
import { divideByWeight } from '../amountShares.js';
import type { Discount } from './discounts.schemas.js';

export type DiscountTerms = Pick<Discount, 'title' | 'percent' | 'amount'>;

type RateTotal = { taxRate: string | undefined; cents: bigint };

const BASIS_POINTS_PER_WHOLE = 10_000n;

function getTotalCents(lines: DraftLine[]): bigint {
  return toCents(calculateInvoice(lines).amount);
}

function listPositiveRateTotals(lines: DraftLine[]): RateTotal[] {
  return [...new Set(lines.map(line => line.taxRate))]
    .map(taxRate => ({
      taxRate,
      cents: getTotalCents(lines.filter(line => line.taxRate === taxRate)),
    }))
    .filter(({ cents }) => cents > 0n);
}

function getFullCents({ percent, amount }: DiscountTerms, undiscountedCents: bigint): bigint {
  if (amount !== null) {
    return toCents(amount);
  }
  const basisPoints = BigInt(Math.round(Number(percent) * 100));
  return divideRounded(undiscountedCents * basisPoints, BASIS_POINTS_PER_WHOLE);
}

/**
 * Returns the negative lines that apply `discounts` to `lines`, in order, until the total is zero.
 * A discount has one line for each tax rate, so that it reduces each rate's tax in proportion.
 */
export function createDiscountLines(lines: DraftLine[], discounts: DiscountTerms[]): DraftLine[] {
  const undiscountedCents = getTotalCents(lines);
  const discountLines: DraftLine[] = [];

  for (const discount of discounts) {
    const currentLines = [...lines, ...discountLines];
    const remainingCents = getTotalCents(currentLines);
    const fullCents = getFullCents(discount, undiscountedCents);
    const cents = fullCents < remainingCents ? fullCents : remainingCents;
    const title = discount.percent ? `${discount.title} (${discount.percent}%)` : discount.title;
    const shares = divideByWeight(
      cents,
      listPositiveRateTotals(currentLines),
      total => total.cents,
    );

    for (const { item, shareCents } of shares.filter(share => share.shareCents > 0n)) {
      discountLines.push({ title, qty: 1, price: fromCents(-shareCents), taxRate: item.taxRate });
    }
  }
  return discountLines;
}
