import { addDays } from '../../../common/dates.js';
import type { Section } from '../../../common/schemas.js';
import type { Database } from '../../../database/connection.js';
import type { PaymentTarget } from '../../billing/accounts/paymentShares.js';
import type { FileTransfer } from '../readers/statementContent.js';
import type { NewTransfer } from '../transfers/transfers.repository.js';
import type { AccountIndex, TransferFacts } from './accountIndex.js';
import { matchTransfer, type Match } from './matcher.js';
import { listManualPayments, listStoredTransfers, type DateRange } from './matching.repository.js';
import { loadMatchingContext } from './matchingContext.js';
import {
  findSimilarPayments,
  SIMILAR_PAYMENT_DAYS,
  type AccountTransfer,
} from './similarPayments.js';
import { findSimilarTransfers, SIMILAR_TRANSFER_MAX_DAYS } from './similarTransfers.js';

type Classification = Omit<NewTransfer, Exclude<keyof FileTransfer, 'flag'>>;

type Findings = {
  match: Match;
  isRecordedElsewhere: boolean;
  similarTransferId: string | undefined;
  similarPaymentIds: string[] | undefined;
};

/** Returns undefined when `transfers` is empty. */
function findDateRange(
  transfers: { bookedOn: string }[],
  marginDays: { before: number; after: number },
): DateRange | undefined {
  const dates = transfers.map(transfer => transfer.bookedOn).toSorted();
  const [firstDate, lastDate] = [dates.at(0), dates.at(-1)];
  if (!firstDate || !lastDate) {
    return undefined;
  }
  return {
    firstDate: addDays(firstDate, -marginDays.before),
    lastDate: addDays(lastDate, marginDays.after),
  };
}

function listAccountIds(
  transfer: TransferFacts,
  targets: PaymentTarget[],
  index: AccountIndex,
): string[] {
  return targets.length > 0
    ? targets.map(target => target.billingAccountId)
    : [...index.findPayerAccounts(transfer).keys()];
}

/** Returns, by key, the ids of the manually recorded payments that each transfer resembles. */
export async function loadSimilarPayments(
  db: Database,
  transfers: AccountTransfer[],
): Promise<Map<string, string[]>> {
  const dateRange = findDateRange(transfers, SIMILAR_PAYMENT_DAYS);
  const accountIds = transfers.flatMap(transfer => transfer.accountIds);
  const payments = dateRange ? await listManualPayments(db, accountIds, dateRange) : [];
  return findSimilarPayments(transfers, payments);
}

function classifyTransfer(
  { flag }: FileTransfer,
  { match, isRecordedElsewhere, similarTransferId, similarPaymentIds }: Findings,
): Classification {
  const isForOtherSection = !flag && match.namesOtherSection && match.targets.length === 0;
  if (isRecordedElsewhere || isForOtherSection) {
    return { status: 'skipped', flag: 'other_section', targets: [] };
  }
  if (flag) {
    return { status: 'review', flag, targets: [] };
  }
  const targets = match.isComplete ? match.targets : [];
  if (similarTransferId) {
    return { status: 'review', flag: 'similar_transfer', targets, similarTransferId };
  }
  if (similarPaymentIds) {
    return { status: 'review', flag: 'similar_payment', targets, similarPaymentIds };
  }
  return { status: match.isComplete ? 'matched' : 'review', targets };
}

/** Gives a status to each of `fileTransfers` that the section has not stored yet. It writes nothing. */
export async function classifyNewTransfers(
  db: Database,
  section: Section,
  fileTransfers: FileTransfer[],
): Promise<NewTransfer[]> {
  const marginDays = { before: SIMILAR_TRANSFER_MAX_DAYS, after: SIMILAR_TRANSFER_MAX_DAYS };
  const dateRange = findDateRange(fileTransfers, marginDays);
  const stored = dateRange ? await listStoredTransfers(db, section, dateRange) : [];
  const storedKeys = new Set(stored.map(row => row.key));
  const sectionKeys = new Set(stored.filter(row => row.section === section).map(row => row.key));
  const fileKeys = new Set(fileTransfers.map(transfer => transfer.key));
  const newTransfers = fileTransfers.filter(transfer => !sectionKeys.has(transfer.key));

  const context = await loadMatchingContext(db, section, newTransfers, 'matching');
  const transfers = newTransfers.map(transfer => {
    const match = matchTransfer(transfer, context);
    return {
      ...transfer,
      match,
      accountIds: listAccountIds(transfer, match.targets, context.index),
    };
  });
  const similarTransferIds = findSimilarTransfers(
    transfers,
    stored
      .filter(row => !fileKeys.has(row.key) && row.similarTransferId === null)
      .map(row => ({ ...row, accountIds: listAccountIds(row, row.targets, context.index) })),
  );
  const similarPaymentIds = await loadSimilarPayments(
    db,
    transfers.filter(transfer => !transfer.flag && !similarTransferIds.has(transfer.key)),
  );

  return transfers.map(({ match, ...transfer }) => ({
    ...transfer,
    ...classifyTransfer(transfer, {
      match,
      isRecordedElsewhere: storedKeys.has(transfer.key),
      similarTransferId: similarTransferIds.get(transfer.key),
      similarPaymentIds: similarPaymentIds.get(transfer.key),
    }),
  }));
}
