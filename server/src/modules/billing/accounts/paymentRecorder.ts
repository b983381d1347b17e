import { groupBy, splitIntoBatches } from '../../../common/collections.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import { insertPaymentEvents } from '../invoices/invoiceEvents.repository.js';
import type { InvoiceNotifier } from '../invoices/invoiceNotifier.js';
import { lockAccounts } from '../ledger/ledger.repository.js';
import { listPaymentItems, type LedgerService } from '../ledger/ledger.service.js';
import { generatePaymentReference } from '../payments/paymentDetails.js';
import { postPaymentShares, type PaymentDivision } from './paymentShares.js';
import {
  discardCachedPlans,
  insertRecordedPayments,
  type NewPaymentRow,
} from './recordedPayments.repository.js';

const PAYMENTS_PER_BATCH = 250;

export type NewPayment = Omit<NewPaymentRow, 'reference'> & PaymentDivision;

type Recording = {
  actorId: string;
  payments: NewPayment[];
  onProgress?: (recordedCount: number) => void;
};

function listAccountIds({ billingAccountId, targets }: PaymentDivision): string[] {
  return [billingAccountId, ...targets.map(target => target.billingAccountId)];
}

/** Stores cash and bank payments, posts them to the ledger, and sends their receipts. */
export class PaymentRecorder {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly ledgerService: LedgerService,
    private readonly notifier: InvoiceNotifier,
  ) {}

  /**
   * Returns the ids of the invoices that `payments` changed.
   * Call it once in `ManagerActionRunner.runAction`. The caller checks access and the dates.
   */
  async recordPayments(
    transaction: Transaction,
    { actorId, payments, onProgress }: Recording,
  ): Promise<string[]> {
    const rows = payments.map(payment => ({
      ...payment,
      reference: generatePaymentReference(),
    }));
    // Locking batch by batch would not keep the id order that prevents deadlocks.
    await lockAccounts(transaction, rows.flatMap(listAccountIds));

    // An account's payments are adjacent, so that its ledger is not loaded for every batch.
    const rowsByAccount = groupBy(
      rows.toSorted((first, second) => first.paidOn.localeCompare(second.paidOn)),
      row => row.billingAccountId,
    );
    const invoiceIds: string[][] = [];
    let recordedCount = 0;
    for (const batch of splitIntoBatches([...rowsByAccount.values()].flat(), PAYMENTS_PER_BATCH)) {
      if (recordedCount > 0) {
        await discardCachedPlans(transaction);
      }
      invoiceIds.push(await this.recordBatch(transaction, actorId, batch));
      recordedCount += batch.length;
      onProgress?.(recordedCount);
    }
    return invoiceIds.flat();
  }

  private async recordBatch(
    transaction: Transaction,
    actorId: string,
    payments: (NewPayment & NewPaymentRow)[],
  ): Promise<string[]> {
    const { clock, config } = this.dependencies;
    const origin = { actorId, createdAt: clock.now() };
    await insertRecordedPayments(transaction, payments, { ...origin, currency: config.CURRENCY });

    const batch = await this.ledgerService.openBatch(transaction, payments.flatMap(listAccountIds));
    const postings = payments.map(payment => ({
      ...batch.addPosting({
        accountIds: listAccountIds(payment),
        effectiveOn: payment.paidOn,
        applyRules: ledgers => postPaymentShares(ledgers, payment),
      }),
      event: { ...payment, kind: 'paid' as const },
    }));
    await batch.save(transaction, actorId);

    const events = postings.flatMap(({ event, ...result }) =>
      listPaymentItems(result, event.id, 'invoice').map(({ invoiceId }) => ({
        invoiceId,
        paymentId: event.id,
        note: result.ledgers.length === 1 ? event.note : null,
      })),
    );
    await insertPaymentEvents(transaction, events, origin);
    await this.notifier.notifyOfPostings(transaction, postings);
    return postings.flatMap(posting => posting.invoiceIds);
  }
}
