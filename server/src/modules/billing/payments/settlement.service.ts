import type { FinalCheckoutStatus } from '../../../adapters/paymentProvider.js';
import type { Transaction } from '../../../database/connection.js';
import type { PaymentStatus } from '../../../database/schema.generated.js';
import type { Dependencies } from '../../../dependencies.js';
import { insertInvoiceEvents } from '../invoices/invoiceEvents.repository.js';
import type { InvoiceNotifier } from '../invoices/invoiceNotifier.js';
import { lockInvoices, updateInvoices, type InvoiceRow } from '../invoices/invoices.repository.js';
import {
  getPayment,
  listAllocatedInvoiceIds,
  setRefundDue,
  updatePaymentStatus,
  type PaymentRow,
} from './payments.repository.js';

/** A success means that money has moved, so it also replaces a decline, a cancellation or an expiry. */
function canTransition(currentStatus: PaymentStatus, nextStatus: FinalCheckoutStatus): boolean {
  return nextStatus === 'succeeded' ? currentStatus !== 'succeeded' : currentStatus === 'open';
}

function getIds(invoices: InvoiceRow[]): string[] {
  return invoices.map(invoice => invoice.id);
}

export class SettlementService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly notifier: InvoiceNotifier,
  ) {}

  /** The only function that ends an online payment. It is idempotent, and calls can come in any order. */
  async settlePayment(paymentId: string, status: FinalCheckoutStatus): Promise<void> {
    const { db, clock } = this.dependencies;
    await db.transaction().execute(async transaction => {
      const invoiceIds = await listAllocatedInvoiceIds(transaction, paymentId);
      const invoices = await lockInvoices(transaction, invoiceIds);
      const payment = await getPayment(transaction, paymentId);
      if (!canTransition(payment.status, status)) {
        return;
      }

      await updatePaymentStatus(transaction, paymentId, status);
      await insertInvoiceEvents(transaction, invoiceIds, {
        kind: `payment_${status}`,
        paymentId,
        actorId: payment.createdBy,
        createdAt: clock.now(),
      });

      const pendingIds = getIds(invoices.filter(invoice => invoice.status === 'pending'));
      if (status === 'succeeded') {
        await this.applySuccess(transaction, payment, invoices);
      } else if (status === 'declined') {
        await updateInvoices(transaction, pendingIds, { status: 'failed' });
        await this.notifier.notifyPayer(transaction, 'declined', pendingIds, payment.createdBy);
      } else {
        await updateInvoices(transaction, pendingIds, { status: 'unpaid' });
        await this.notifier.publishChange(transaction, invoices);
      }
    });
  }

  private async applySuccess(
    transaction: Transaction,
    payment: PaymentRow,
    invoices: InvoiceRow[],
  ): Promise<void> {
    const openIds = getIds(invoices.filter(invoice => invoice.closedAt === null));
    const closedIds = getIds(invoices.filter(invoice => invoice.closedAt !== null));

    if (openIds.length > 0) {
      await updateInvoices(transaction, openIds, {
        status: 'paid',
        closedAt: this.dependencies.clock.now(),
        paymentReference: payment.reference,
      });
      await this.notifier.notifyMembers(transaction, 'paid', openIds);
    }
    if (closedIds.length > 0) {
      await setRefundDue(transaction, payment.id, closedIds, true);
      await this.notifier.notifyManagers(transaction, 'refund_due', closedIds);
    }
  }
}
