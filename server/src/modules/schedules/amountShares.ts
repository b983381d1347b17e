import { divideRounded } from '../../common/money.js';

/**
 * Divides `cents` in proportion to the items' weights, whose sum must be positive. Only running
 * totals are rounded, so the shares add up to `cents`.
 */
export function divideByWeight<Item>(
  cents: bigint,
  items: Item[],
  getWeight: (item: Item) => bigint,
): { item: Item; shareCents: bigint }[] {
  const totalWeight = items.reduce((sum, item) => sum + getWeight(item), 0n);
  let coveredWeight = 0n;
  let dividedCents = 0n;

  return items.map(item => {
    coveredWeight += getWeight(item);
    const shareCents = divideRounded(cents * coveredWeight, totalWeight) - dividedCents;
    dividedCents += shareCents;
    return { item, shareCents };
  });
}

/** Returns share `index` of `shareCount` equal shares of `cents`. The first gets the remainder. */
export function getEqualShare(cents: bigint, shareCount: number, index: number): bigint {
  const remainder = index === 0 ? cents % BigInt(shareCount) : 0n;
  return cents / BigInt(shareCount) + remainder;
}
