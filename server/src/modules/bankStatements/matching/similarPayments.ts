import { groupBy } from '../../../common/collections.js';
import { DAY_MS } from '../../../common/dates.js';
import { sumAmounts } from '../../../common/money.js';
import type { ComparedTransfer } from './similarTransfers.js';

/** A manager who records a transfer by hand often leaves the date at the day of entry. */
export const SIMILAR_PAYMENT_DAYS = { before: 7, after: 31 };

export type ManualPayment = { id: string; amount: string; paidOn: string; accountIds: string[] };

export type AccountTransfer = Pick<ComparedTransfer, 'key' | 'amount' | 'bookedOn' | 'accountIds'>;

type Pair = { key: string; ids: string[]; distance: number };

function countDays(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns the ids by key. Each key and each id is used once, by its closest pair. */
function selectClosestPairs(pairs: Pair[]): Map<string, string[]> {
  const idsByKey = new Map<string, string[]>();
  const usedIds = new Set<string>();
  for (const { key, ids } of pairs.toSorted((left, right) => left.distance - right.distance)) {
    if (!idsByKey.has(key) && !ids.some(id => usedIds.has(id))) {
      idsByKey.set(key, ids);
      ids.forEach(id => usedIds.add(id));
    }
  }
  return idsByKey;
}

/**
 * Returns, by key, the payments that each of `transfers` probably repeats: one of its amount, or
 * those of one day that add up to it, as when a manager records each invoice separately.
 */
export function findSimilarPayments(
  transfers: AccountTransfer[],
  payments: ManualPayment[],
): Map<string, string[]> {
  const sharesByAccount = groupBy(
    payments.flatMap(payment => payment.accountIds.map(accountId => ({ accountId, payment }))),
    share => share.accountId,
  );
  const pairs = transfers.flatMap(({ key, amount, bookedOn, accountIds }) => {
    const shares = accountIds.flatMap(accountId => sharesByAccount.get(accountId) ?? []);
    const accountPayments = [...new Set(shares.map(share => share.payment))];
    return [...groupBy(accountPayments, payment => payment.paidOn)].flatMap(([paidOn, group]) => {
      const dayCount = countDays(bookedOn, paidOn);
      if (dayCount < -SIMILAR_PAYMENT_DAYS.before || dayCount > SIMILAR_PAYMENT_DAYS.after) {
        return [];
      }
      return [...group.map(payment => [payment]), group]
        .filter(selection => sumAmounts(selection.map(payment => payment.amount)) === amount)
        .map(selection => ({
          key,
          ids: selection.map(({ id }) => id),
          distance: Math.abs(dayCount),
        }));
    });
  });
  return selectClosestPairs(pairs);
}
