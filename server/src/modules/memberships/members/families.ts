import { groupBy, mapInBatches } from '../../../common/collections.js';
import type { AccountMember } from './memberships.repository.js';

/**
 * Groups `items` by family: the accounts that share a member, directly or through other accounts.
 * Families are in the order of their first item.
 */
export async function groupByFamily<Item extends { billingAccountId: string }>(
  items: Item[],
  members: AccountMember[],
): Promise<Item[][]> {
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

  /** Returns no items for an account that an earlier family has taken. */
  function takeFamilyItems(firstAccountId: string): Item[] {
    const accountIds = ungroupedItems.has(firstAccountId)
      ? listFamilyAccountIds(firstAccountId)
      : [];
    const familyItems = accountIds.flatMap(accountId => ungroupedItems.get(accountId) ?? []);
    accountIds.forEach(accountId => ungroupedItems.delete(accountId));
    return familyItems;
  }

  const families = await mapInBatches([...ungroupedItems.keys()], takeFamilyItems);
  return families.filter(familyItems => familyItems.length > 0);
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
