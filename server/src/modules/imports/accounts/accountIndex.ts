import { groupBy, mapInBatches } from '../../../common/collections.js';
import type {
  BillingAccount,
  BillingAccountDraft,
} from '../../memberships/billingAccounts/billingAccounts.schemas.js';
import type { BillingAccountService } from '../../memberships/billingAccounts/billingAccounts.service.js';
import { createNameKey, createSimilarityKey } from '../formats/textKeys.js';
import type { ImportContext } from '../importer.js';

type Entry = { account: BillingAccount; idKey: string; nameKey: string };

/** Finds a section's stored accounts by their ID, by a similar ID, or by their name. */
export class AccountIndex {
  private readonly accountsById: Map<string, BillingAccount>;
  private readonly entriesByIdKey: Map<string, Entry[]>;
  private readonly entriesByNameKey: Map<string, Entry[]>;

  constructor(entries: Entry[]) {
    this.accountsById = new Map(entries.map(({ account }) => [account.externalId, account]));
    this.entriesByIdKey = groupBy(entries, entry => entry.idKey);
    this.entriesByNameKey = groupBy(entries, entry => entry.nameKey);
  }

  findById(externalId: string): BillingAccount | undefined {
    return this.accountsById.get(externalId);
  }

  listByIdKey(idKey: string): BillingAccount[] {
    return this.entriesByIdKey.get(idKey)?.map(entry => entry.account) ?? [];
  }

  /** Finds an account with the same name, unless both have a class and the classes differ. */
  findByName({ name, className }: BillingAccountDraft): BillingAccount | undefined {
    const hasSameClass = ({ account }: Entry): boolean =>
      className === null ||
      account.className === null ||
      createSimilarityKey(account.className) === createSimilarityKey(className);
    return this.entriesByNameKey.get(createNameKey(name))?.find(hasSameClass)?.account;
  }
}

/** Loads the whole section only when one of the distinct `externalIds` is unknown. */
export async function loadAccountIndex(
  billingAccountService: BillingAccountService,
  { db, section }: ImportContext,
  externalIds: string[],
): Promise<AccountIndex> {
  const knownAccounts = await billingAccountService.listByExternalIds(db, section, externalIds);
  const accounts =
    knownAccounts.length === externalIds.length
      ? knownAccounts
      : await billingAccountService.listSectionAccounts(db, section);
  const entries = await mapInBatches(accounts, account => ({
    account,
    idKey: createSimilarityKey(account.externalId),
    nameKey: createNameKey(account.name),
  }));
  return new AccountIndex(entries);
}

export function describeAccount({ name, externalId, className }: BillingAccountDraft): {
  name: string;
  details: string[];
} {
  return { name, details: className === null ? [externalId] : [externalId, className] };
}
