import { groupBy } from '../../../common/collections.js';
import { DAY_MS } from '../../../common/dates.js';
import { sumAmounts } from '../../../common/money.js';
import { listPayerWords, type TransferFacts } from './accountIndex.js';
import { findIdentifiers } from './identifiers.js';

/** One format can give a transfer's booking date, and another its value date. */
export const SIMILAR_TRANSFER_MAX_DAYS = 4;
/** A manager who records a transfer by hand often leaves the date at the day of entry. */
export const SIMILAR_PAYMENT_DAYS = { before: 7, after: 31 };

/** `accountIds` are the accounts that the transfer matches, or else those of its payer. */
export type ComparedTransfer = TransferFacts & {
  key: string;
  format: string;
  bookedOn: string;
  accountIds: string[];
};

export type ManualPayment = { id: string; amount: string; paidOn: string; accountIds: string[] };

/** Two copies of a transfer share a `lookupKey`. A lower `rank` is stronger evidence. */
type Lookup<Transfer> = { lookupKey: string; rank: number; transfer: Transfer; subjects: string[] };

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

function listLookups<Transfer extends ComparedTransfer>(transfer: Transfer): Lookup<Transfer>[] {
  const { amount, payerIban, text, accountIds } = transfer;
  const subjects = findIdentifiers(text).map(identifier => identifier.subject);
  const name = listPayerWords(transfer).toSorted().join(' ');
  const lookups = [subjects, payerIban ? [payerIban] : [], [name], accountIds].flatMap(
    (values, rank) => values.map(value => ({ lookupKey: `${amount} ${rank} ${value}`, rank })),
  );
  return lookups.map(lookup => ({ ...lookup, transfer, subjects }));
}

/**
 * Returns, by key, the id of the stored transfer that each of `transfers` probably repeats. Within
 * one format a bank id or another date proves that two transfers differ.
 */
export function findSimilarTransfers(
  transfers: (ComparedTransfer & { hasBankId: boolean })[],
  storedTransfers: (ComparedTransfer & { id: string })[],
): Map<string, string[]> {
  const storedByKey = groupBy(storedTransfers.flatMap(listLookups), item => item.lookupKey);
  const pairs = transfers.flatMap(listLookups).flatMap(({ lookupKey, rank, transfer, subjects }) =>
    (storedByKey.get(lookupKey) ?? []).flatMap(stored => {
      const dayCount = Math.abs(countDays(transfer.bookedOn, stored.transfer.bookedOn));
      const isClose =
        transfer.format === stored.transfer.format
          ? dayCount === 0 && !transfer.hasBankId
          : dayCount <= SIMILAR_TRANSFER_MAX_DAYS;
      const namesOtherRecords =
        subjects.length > 0 &&
        stored.subjects.length > 0 &&
        !subjects.some(subject => stored.subjects.includes(subject));
      const distance = rank * (SIMILAR_TRANSFER_MAX_DAYS + 1) + dayCount;
      return isClose && !namesOtherRecords
        ? { key: transfer.key, ids: [stored.transfer.id], distance }
        : [];
    }),
  );
  return selectClosestPairs(pairs);
}

/**
 * Returns, by key, the payments that each of `transfers` probably repeats: one of its amount, or
 * those of one day that add up to it, as when a manager records each invoice separately.
 */
export function findSimilarPayments(
  transfers: Pick<ComparedTransfer, 'key' | 'amount' | 'bookedOn' | 'accountIds'>[],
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
