import { DAY_MS } from '../../../common/dates.js';
import type { TransferFacts } from './accountIndex.js';
import { findIdentifiers } from './identifiers.js';
import { listNameWords } from './names.js';

/** One format can give a transfer's booking date, and another its value date. */
export const SIMILAR_TRANSFER_MAX_DAYS = 4;

/** `accountIds` are the accounts that the transfer matches, or else those of its payer. */
export type ComparedTransfer = TransferFacts & {
  key: string;
  format: string;
  bookedOn: string;
  accountIds: string[];
};

type NewTransfer = ComparedTransfer & { hasBankId: boolean };
type OldTransfer = ComparedTransfer & { id: string };

/** What two copies of a transfer can share, the strongest evidence first. */
const FEATURE_NAMES = ['subjects', 'ibans', 'names', 'accountIds'] as const;
type FeatureName = (typeof FEATURE_NAMES)[number];
type Features = Record<FeatureName, string[]> & { dayNumber: number };

function addFeatures<Transfer extends ComparedTransfer>(transfer: Transfer): Transfer & Features {
  const { bookedOn, payerIban, payerName, text } = transfer;
  return {
    ...transfer,
    dayNumber: Date.parse(bookedOn) / DAY_MS,
    subjects: findIdentifiers(text).flatMap(identifier => identifier.subjects),
    ibans: payerIban ? [payerIban] : [],
    names: [payerName ? listNameWords(payerName).toSorted().join(' ') : text],
  };
}

function listLookupKeys(
  transfer: ComparedTransfer & Features,
  featureName: FeatureName,
  dayOffset: number,
): string[] {
  const { amount, dayNumber } = transfer;
  return transfer[featureName].map(
    value => `${amount} ${dayNumber + dayOffset} ${featureName} ${value}`,
  );
}

/** Other references prove that two transfers differ. Within one format, so does a bank id or a date. */
function canBeCopy(transfer: NewTransfer & Features, stored: OldTransfer & Features): boolean {
  const namesOtherRecords =
    transfer.subjects.length > 0 &&
    stored.subjects.length > 0 &&
    !transfer.subjects.some(subject => stored.subjects.includes(subject));
  const differsInOneFormat =
    transfer.format === stored.format &&
    (transfer.hasBankId || transfer.bookedOn !== stored.bookedOn);
  return !namesOtherRecords && !differsInOneFormat;
}

/** The stored transfers that no new transfer has been found to repeat. */
class UnpairedTransfers {
  private readonly transfersByKey = new Map<string, Set<OldTransfer & Features>>();

  constructor(transfers: OldTransfer[]) {
    for (const transfer of transfers.map(addFeatures)) {
      for (const key of this.listKeys(transfer)) {
        this.transfersByKey.set(key, (this.transfersByKey.get(key) ?? new Set()).add(transfer));
      }
    }
  }

  /** Removes and returns one that shares `featureName` with `transfer`, and is `dayCount` days from it. */
  takeSimilar(
    transfer: NewTransfer & Features,
    featureName: FeatureName,
    dayCount: number,
  ): OldTransfer | undefined {
    for (const key of [-dayCount, dayCount].flatMap(offset =>
      listLookupKeys(transfer, featureName, offset),
    )) {
      for (const stored of this.transfersByKey.get(key) ?? []) {
        if (canBeCopy(transfer, stored)) {
          this.listKeys(stored).forEach(storedKey =>
            this.transfersByKey.get(storedKey)?.delete(stored),
          );
          return stored;
        }
      }
    }
    return undefined;
  }

  private listKeys(transfer: OldTransfer & Features): string[] {
    return FEATURE_NAMES.flatMap(featureName => listLookupKeys(transfer, featureName, 0));
  }
}

/** Returns, by key, the id of the stored transfer that each of `transfers` probably repeats. */
export function findSimilarTransfers(
  transfers: NewTransfer[],
  storedTransfers: OldTransfer[],
): Map<string, string> {
  const idsByKey = new Map<string, string>();
  if (storedTransfers.length === 0) {
    return idsByKey;
  }
  const unpairedTransfers = new UnpairedTransfers(storedTransfers);
  const newTransfers = transfers.map(addFeatures);
  for (const featureName of FEATURE_NAMES) {
    for (let dayCount = 0; dayCount <= SIMILAR_TRANSFER_MAX_DAYS; dayCount += 1) {
      for (const transfer of newTransfers.filter(({ key }) => !idsByKey.has(key))) {
        const similar = unpairedTransfers.takeSimilar(transfer, featureName, dayCount);
        if (similar) {
          idsByKey.set(transfer.key, similar.id);
        }
      }
    }
  }
  return idsByKey;
}
