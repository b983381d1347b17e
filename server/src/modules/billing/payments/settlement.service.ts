import type { FinalCheckoutStatus } from '../../../adapters/paymentProvider.js';
import { getToday } from '../../../common/dates.js';
import { sumAmounts } from '../../../common/money.js';
import type { Transaction } from '../../../database/connection.js';
import type { PaymentStatus } from '../../../database/schema.generated.js';
import type { Dependencies } from '../../../dependencies.js';
import { insertInvoiceEvents } from '../invoices/invoiceEvents.repository.js';
import type { InvoiceNotifier } from '../invoices/invoiceNotifier.js';
import { lockPaymentInvoices, type InvoiceRow } from '../invoices/invoices.repository.js';
import { updateOpenStatus } from '../ledger/ledger.repository.js';
import { listPaymentItems, type LedgerService } from '../ledger/ledger.service.js';
import { postPayment } from '../ledger/postingRules.js';
import { markReconciled } from './checkouts.repository.js';
import { listCheckoutItems, transitionPayment, type PaymentRow } from './payments.repository.js';

export type SettlementOptions = {
  /** The provider reported the status, so reconciliation of the checkout ends. */
  isProviderResult?: boolean;
  /** The payer's own request ends the payment, so a cancellation needs no notification. */
  isPayerRequest?: boolean;
};

/** A success means that money has moved, so it also replaces a decline, a cancellation or an expiry. */
function listReplaceableStatuses(status: FinalCheckoutStatus): PaymentStatus[] {
  return status === 'succeeded' ? ['open', 'declined', 'cancelled', 'expired'] : ['open'];
}

function getIds(invoices: InvoiceRow[]): string[] {
  return invoices.map(invoice => invoice.id);
}

export class SettlementService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly ledgerService: LedgerService,
    private readonly notifier: InvoiceNotifier,
  ) {}

  /** The only function that ends an online payment. It is idempotent, and calls can come in any order. */
  async settlePayment(
    paymentId: string,
    status: FinalCheckoutStatus,
    { isProviderResult = false, isPayerRequest = false }: SettlementOptions = {},
  ): Promise<void> {
    const { db, clock } = this.dependencies;
    await db.transaction().execute(async transaction => {
      const invoices = await lockPaymentInvoices(transaction, paymentId);
      const isNewlyReconciled = isProviderResult && (await markReconciled(transaction, paymentId));
      const payment = await transitionPayment(
        transaction,
        paymentId,
        listReplaceableStatuses(status),
        { status, paidOn: status === 'succeeded' ? getToday(this.dependencies) : null },
      );
      if (!payment) {
        if (isNewlyReconciled) {
          await this.notifier.publishChange(transaction, invoices);
        }
        return;
      }

      await insertInvoiceEvents(transaction, getIds(invoices), {
        kind: `payment_${status}`,
        paymentId,
        actorId: payment.createdBy,
        createdAt: clock.now(),
      });

      const pendingIds = getIds(invoices.filter(invoice => invoice.status === 'pending'));
      if (status === 'succeeded') {
        await this.applySuccess(transaction, payment, invoices);
      } else if (status === 'declined') {
        await updateOpenStatus(transaction, pendingIds, 'failed');
        await this.notifier.notifyPayer(transaction, 'declined', pendingIds, payment.createdBy);
      } else if (isPayerRequest) {
        await updateOpenStatus(transaction, pendingIds, 'unpaid');
        await this.notifier.publishChange(transaction, invoices);
      } else {
        await updateOpenStatus(transaction, pendingIds, 'unpaid');
        await this.notifier.notifyPayer(
          transaction,
          `payment_${status}`,
          getIds(invoices),
          payment.createdBy,
        );
      }
    });
  }

  private async applySuccess(
    transaction: Transaction,
    payment: PaymentRow,
    invoices: InvoiceRow[],
  ): Promise<void> {
    const checkoutItems = await listCheckoutItems(transaction, payment.id);
    const posting = {
      accountIds: invoices.map(invoice => invoice.billingAccountId),
      actorId: payment.createdBy,
    };
    const result = await this.ledgerService.postEntries(transaction, posting, ledger => {
      const items = checkoutItems.filter(item => ledger.hasInvoice(item.invoiceId));
      const amount = sumAmounts(items.map(item => item.amount));
      postPayment(ledger, { paymentId: payment.id, amount, items });
    });

    if (listPaymentItems(result, payment.id, 'invoice').length > 0) {
      await this.notifier.notifyOfPosting(transaction, result, { ...payment, kind: 'paid' });
    }
    const surpluses = listPaymentItems(result, payment.id, 'refund_due');
    if (surpluses.length > 0) {
      await this.notifier.notifyOfOverpayment(transaction, surpluses, payment.createdBy);
    }
  }
}
