import type { IncomingHttpHeaders } from 'node:http';
import type { CheckoutResult, PaymentProvider } from '../../../adapters/paymentProvider.js';
import { splitIntoBatches } from '../../../common/collections.js';
import {
  BadRequestError,
  ConflictError,
  NotFoundError,
  ServiceUnavailableError,
} from '../../../common/errors.js';
import type { Dependencies } from '../../../dependencies.js';
import {
  findCheckout,
  listUnreconciledCheckouts,
  updateCheckout,
  type CheckoutRow,
  type UnreconciledCheckout,
} from './checkouts.repository.js';
import { listAllocatedInvoiceIds, listOpenPayments } from './payments.repository.js';
import type { CheckoutLink } from './payments.schemas.js';
import type { SettlementService } from './settlement.service.js';

const RECONCILIATION_BATCH_SIZE = 20;

/** Talks to the payment provider. No method may be called inside a transaction. */
export class CheckoutService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly settlementService: SettlementService,
  ) {}

  requireProvider(): PaymentProvider {
    const { paymentProvider } = this.dependencies;
    if (!paymentProvider) {
      throw new ConflictError('online_payment_disabled', 'No payment provider is configured');
    }
    return paymentProvider;
  }

  async getCheckout(paymentId: string): Promise<CheckoutRow> {
    const checkout = await findCheckout(this.dependencies.db, paymentId);
    if (!checkout) {
      throw new NotFoundError('Payment', paymentId);
    }
    return checkout;
  }

  /** Creates the checkout at the provider unless it has a URL. A failure cancels the payment. */
  async openCheckout(checkout: CheckoutRow): Promise<CheckoutLink> {
    if (checkout.checkoutUrl) {
      return { checkoutUrl: checkout.checkoutUrl };
    }

    const { db, logger } = this.dependencies;
    const { paymentId, amount, currency, description, returnUrl, expiresAt } = checkout;
    try {
      const request = { paymentId, amount, currency, description, returnUrl, expiresAt };
      const { checkoutUrl } = await this.requireProvider().createCheckout(request);
      await updateCheckout(db, paymentId, { checkoutUrl });
      return { checkoutUrl };
    } catch (error) {
      logger.error({ err: error, paymentId }, 'Checkout creation failed');
      await this.settlementService.settlePayment(paymentId, 'cancelled');
      throw new ServiceUnavailableError(
        'checkout_unavailable',
        `The provider did not create a checkout for payment ${paymentId}`,
      );
    }
  }

  /** Asks the provider first, because the charge may have succeeded. Cancels even if it is unreachable. */
  async cancelCheckout(checkout: CheckoutRow): Promise<void> {
    await this.syncWithProvider(checkout, provider => provider.cancelCheckout(checkout.paymentId));
    await this.settlementService.settlePayment(checkout.paymentId, 'cancelled');
  }

  /** Call it after `invoiceIds` became paid or void. Reconciliation repeats it after a crash. */
  async cancelOpenCheckouts(invoiceIds: string[]): Promise<void> {
    for (const payment of await listOpenPayments(this.dependencies.db, invoiceIds)) {
      await this.cancelCheckout(await this.getCheckout(payment.id));
    }
  }

  async handleWebhook(body: Buffer, headers: IncomingHttpHeaders): Promise<void> {
    try {
      await this.applyResult(this.parseWebhook(body, headers));
    } catch (error) {
      this.dependencies.logger.warn({ err: error }, 'Payment webhook was rejected');
      throw error;
    }
  }

  /** Queries the provider about every checkout for which it has not reported a final state. */
  async reconcileCheckouts(): Promise<void> {
    const checkouts = await listUnreconciledCheckouts(this.dependencies.db);
    for (const batch of splitIntoBatches(checkouts, RECONCILIATION_BATCH_SIZE)) {
      await Promise.all(batch.map(checkout => this.reconcileCheckout(checkout)));
    }
  }

  private async reconcileCheckout(checkout: UnreconciledCheckout): Promise<void> {
    if (checkout.status !== 'open' || checkout.hasClosedInvoice) {
      await this.cancelCheckout(checkout);
      return;
    }
    await this.syncWithProvider(checkout, provider =>
      provider.getCheckoutStatus(checkout.paymentId),
    );
    if (this.isExpired(checkout)) {
      await this.settlementService.settlePayment(checkout.paymentId, 'expired');
    }
  }

  /** Applies the result of `callProvider`. A failure is only logged: reconciliation retries it. */
  private async syncWithProvider(
    checkout: CheckoutRow,
    callProvider: (provider: PaymentProvider) => Promise<CheckoutResult | null>,
  ): Promise<void> {
    const { db, logger } = this.dependencies;
    try {
      const result = await callProvider(this.requireProvider());
      if (result) {
        await this.applyResult(result);
      } else if (checkout.checkoutUrl === null && this.isExpired(checkout)) {
        // The provider never created this checkout, and it can no longer be paid.
        await updateCheckout(db, checkout.paymentId, { isReconciled: true });
      }
    } catch (error) {
      logger.error(
        { err: error, paymentId: checkout.paymentId },
        'Checkout synchronization failed',
      );
    }
  }

  private async applyResult({
    paymentId,
    status,
    amount,
    currency,
  }: CheckoutResult): Promise<void> {
    const { db } = this.dependencies;
    const checkout = await this.getCheckout(paymentId);
    if (amount !== checkout.amount || currency !== checkout.currency) {
      throw new BadRequestError(
        'payment_amount_mismatch',
        `Payment ${paymentId} is for ${checkout.amount} ${checkout.currency}, but the provider reported ${amount} ${currency}`,
      );
    }
    if (status === 'open') {
      return;
    }

    await this.settlementService.settlePayment(paymentId, status);
    await updateCheckout(db, paymentId, { isReconciled: true });
    if (status === 'succeeded') {
      await this.cancelOpenCheckouts(await listAllocatedInvoiceIds(db, paymentId));
    }
  }

  private parseWebhook(body: Buffer, headers: IncomingHttpHeaders): CheckoutResult {
    const provider = this.requireProvider();
    try {
      return provider.parseWebhook(body, headers);
    } catch (error) {
      throw new BadRequestError('invalid_webhook', `Webhook verification failed: ${String(error)}`);
    }
  }

  private isExpired(checkout: CheckoutRow): boolean {
    return checkout.expiresAt <= this.dependencies.clock.now();
  }
}
