import { groupBy } from '../../../common/collections.js';
import type { AccountMember } from './memberships.repository.js';

/**
 * Groups `items` by family: the accounts that share a member, directly or through other accounts.
 * Families are in the order of their first item.
 */
export function groupByFamily<Item extends { billingAccountId: string }>(
  items: Item[],
  members: AccountMember[],
): Item[][] {
  const ungroupedItems = groupBy(items, item => item.billingAccountId);
  const membersByAccount = groupBy(members, member => member.billingAccountId);
  const membersByUser = groupBy(members, member => member.userId);

  function listFamilyAccountIds(firstAccountId: string): string[] {
    const accountIds = new Set([firstAccountId]);
    // A Set's iterator also visits the values that the loop adds.
    for (const accountId of accountIds) {
      for (const { userId } of membersByAccount.get(accountId) ?? []) {
        membersByUser.get(userId)?.forEach(member => accountIds.add(member.billingAccountId));
      }
    }
    return [...accountIds];
  }

  const families: Item[][] = [];
  for (const firstAccountId of ungroupedItems.keys()) {
    const accountIds = listFamilyAccountIds(firstAccountId);
    families.push(accountIds.flatMap(accountId => ungroupedItems.get(accountId) ?? []));
    accountIds.forEach(accountId => ungroupedItems.delete(accountId));
  }
  return families;
}

/** Joins whole `groups` into batches of at most `batchSize` items. A larger group is its own batch. */
export function joinIntoBatches<Item>(groups: Item[][], batchSize: number): Item[][] {
  const batches: Item[][] = [];
  for (const group of groups) {
    const batch = batches.at(-1);
    if (batch && batch.length + group.length <= batchSize) {
      batch.push(...group);
    } else {
      batches.push([...group]);
    }
  }
  return batches;
}
