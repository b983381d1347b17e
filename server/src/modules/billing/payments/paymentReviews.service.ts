import { assertManager, type AuthenticatedUser } from '../../../common/access.js';
import { NotFoundError } from '../../../common/errors.js';
import type { Dependencies } from '../../../dependencies.js';
import type { InvoiceNotifier } from '../invoices/invoiceNotifier.js';
import { isInvoiceVisible } from '../invoices/invoices.access.js';
import { lockPaymentInvoices } from '../invoices/invoices.repository.js';
import {
  insertPaymentReview,
  markReviewsChecked,
  type NewPaymentReview,
} from './paymentReviews.repository.js';

/** Passes the payments that the provider's responses cannot settle to the managers. */
export class PaymentReviewService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly notifier: InvoiceNotifier,
  ) {}

  /** Notifies the managers once for each payment and reason. */
  requestReview(review: NewPaymentReview): Promise<void> {
    const { db, clock } = this.dependencies;
    return db.transaction().execute(async transaction => {
      const invoices = await lockPaymentInvoices(transaction, review.paymentId);
      if (await insertPaymentReview(transaction, review, clock.now())) {
        const invoiceIds = invoices.map(invoice => invoice.id);
        await this.notifier.notifyManagers(transaction, 'payment_review', invoiceIds);
      }
    });
  }

  /** Does nothing when the payment has no open review. */
  async markChecked(user: AuthenticatedUser, paymentId: string): Promise<void> {
    await this.dependencies.db.transaction().execute(async transaction => {
      const invoices = await lockPaymentInvoices(transaction, paymentId);
      const visibleInvoice = invoices.find(invoice => isInvoiceVisible(user, invoice));
      if (!visibleInvoice) {
        throw new NotFoundError('Payment', paymentId);
      }
      assertManager(user, visibleInvoice.section);
      await markReviewsChecked(transaction, paymentId, user.id);
      await this.notifier.publishChange(transaction, invoices);
    });
  }
}
