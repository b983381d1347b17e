import { randomUUID } from 'node:crypto';
import { groupBy } from '../../../common/collections.js';
import { getToday } from '../../../common/dates.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import type { PaymentRecorder } from '../../billing/accounts/paymentRecorder.js';
import type { PaymentTarget } from '../../billing/accounts/paymentShares.js';
import { listOpenInvoices } from '../matching/matching.repository.js';
import { markTransfersRecorded, type LockedTransfer } from './transfers.repository.js';
import type { RecordTransferBody } from './transfers.schemas.js';

type AssignedTransfer = LockedTransfer & RecordTransferBody;

type Recording = {
  actorId: string;
  transfers: AssignedTransfer[];
  onProgress?: (recordedCount: number) => void;
};

/** Lists the accounts that share a transfer whose parts nobody has fixed. Empty for one account. */
function listSharingAccountIds({ targets }: AssignedTransfer): string[] {
  const accountIds = [...new Set(targets.map(target => target.billingAccountId))];
  return accountIds.length > 1 && targets.every(target => !target.amount) ? accountIds : [];
}

/** Turns transfers into payments. */
export class TransferRecorder {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly paymentRecorder: PaymentRecorder,
  ) {}

  /** Returns the ids of the changed invoices. Call it once in `ManagerActionRunner.runAction`. */
  async recordTransfers(
    transaction: Transaction,
    { actorId, transfers, onProgress }: Recording,
  ): Promise<string[]> {
    const today = getToday(this.dependencies);
    const invoices = await listOpenInvoices(transaction, transfers.flatMap(listSharingAccountIds));
    const invoicesByAccount = groupBy(
      invoices.map(({ id, billingAccountId }, rank) => ({ invoiceId: id, billingAccountId, rank })),
      invoice => invoice.billingAccountId,
    );

    /** The named invoices come first, and then those of all named accounts, earliest due first. */
    function listPaymentTargets(transfer: AssignedTransfer): PaymentTarget[] {
      const otherInvoices = listSharingAccountIds(transfer)
        .flatMap(accountId => invoicesByAccount.get(accountId) ?? [])
        .toSorted((left, right) => left.rank - right.rank);
      return otherInvoices.length > 0
        ? [...transfer.targets.filter(target => target.invoiceId), ...otherInvoices]
        : transfer.targets;
    }

    const recordings = transfers.map(transfer => ({ ...transfer, paymentId: randomUUID() }));
    // The payment has no note, because its members would see it, and a bank's text can hold an IBAN.
    const payments = recordings.map(transfer => ({
      id: transfer.paymentId,
      method: 'bank_transfer' as const,
      amount: transfer.amount,
      // Banks book a weekend's instant transfers with the next working day's date.
      paidOn: transfer.bookedOn < today ? transfer.bookedOn : today,
      payerName: transfer.payerName,
      billingAccountId: transfer.billingAccountId,
      targets: listPaymentTargets(transfer),
    }));
    const invoiceIds = await this.paymentRecorder.recordPayments(transaction, {
      actorId,
      payments,
      onProgress,
    });
    await markTransfersRecorded(
      transaction,
      recordings.map(({ id, paymentId, billingAccountId, targets }) => ({
        id,
        paymentId,
        targets: targets.some(target => target.billingAccountId === billingAccountId)
          ? targets
          : [...targets, { billingAccountId }],
      })),
    );
    return invoiceIds;
  }
}
