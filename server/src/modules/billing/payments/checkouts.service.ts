import type { IncomingHttpHeaders } from 'node:http';
import type {
  CheckoutRequest,
  CheckoutResult,
  PaymentProvider,
} from '../../../adapters/paymentProvider.js';
import { BadRequestError, ConflictError, ServiceUnavailableError } from '../../../common/errors.js';
import type { Dependencies } from '../../../dependencies.js';
import {
  getCheckout,
  listObsoleteCheckouts,
  listOutdatedCheckouts,
  updateCheckout,
  type CheckoutRow,
} from './checkouts.repository.js';
import type { PaymentReviewService } from './paymentReviews.service.js';
import { listCheckoutInvoiceIds } from './payments.repository.js';
import type { CheckoutLink } from './payments.schemas.js';
import type { SettlementOptions, SettlementService } from './settlement.service.js';

/** The number of concurrent provider calls of one request or one reconciliation run. */
export const PROVIDER_CONCURRENCY = 20;

/** "disputed" is an unknown checkout or another amount, and "failed" is a call without a result. */
export type SyncOutcome = 'settled' | 'open' | 'disputed' | 'failed';

/** `checkoutUrl` is null until the provider has created the checkout. */
export type PayableCheckout = CheckoutRequest & Pick<CheckoutRow, 'checkoutUrl'>;

/** Calls the payment provider. No method may be called inside a transaction. */
export class CheckoutService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly settlementService: SettlementService,
    private readonly reviewService: PaymentReviewService,
  ) {}

  requireProvider(): PaymentProvider {
    const { paymentProvider } = this.dependencies;
    if (!paymentProvider) {
      throw new ConflictError('online_payment_disabled', 'No payment provider is configured');
    }
    return paymentProvider;
  }

  /** Creates the checkout at the provider unless it has a URL. A failure cancels the payment. */
  async openCheckout(checkout: PayableCheckout): Promise<CheckoutLink> {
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
      await this.settlementService.settlePayment(paymentId, 'cancelled', { isPayerRequest: true });
      throw new ServiceUnavailableError(
        'checkout_unavailable',
        `The provider did not create a checkout for payment ${paymentId}`,
      );
    }
  }

  /** Applies the provider's current state of `checkout`. */
  refreshCheckout(checkout: CheckoutRow): Promise<SyncOutcome> {
    return this.syncWithProvider(checkout, 'getCheckoutStatus');
  }

  /** Queries the provider first, because the charge may have succeeded. Cancels even if it is unreachable. */
  async cancelCheckout(checkout: CheckoutRow, options?: SettlementOptions): Promise<SyncOutcome> {
    const outcome = await this.syncWithProvider(checkout, 'cancelCheckout', options);
    if (outcome !== 'settled' && checkout.status === 'open') {
      await this.settlementService.settlePayment(checkout.paymentId, 'cancelled', options);
    }
    return outcome;
  }

  /** Call it after the amount due of `invoiceIds` has changed. */
  async cancelOutdatedCheckouts(invoiceIds: string[]): Promise<void> {
    await this.cancelObsoleteCheckouts(
      await listOutdatedCheckouts(this.dependencies.db, invoiceIds),
    );
  }

  /** Call it after `payerId` lost a membership. Checkouts for their other accounts stay open. */
  async cancelFormerMemberCheckouts(payerId: string): Promise<void> {
    await this.cancelObsoleteCheckouts(await listObsoleteCheckouts(this.dependencies.db, payerId));
  }

  async handleWebhook(body: Buffer, headers: IncomingHttpHeaders): Promise<void> {
    try {
      const result = this.parseWebhook(body, headers);
      const checkout = await getCheckout(this.dependencies.db, result.paymentId);
      if ((await this.applyResult(checkout, result)) === 'disputed') {
        throw new BadRequestError(
          'payment_amount_mismatch',
          `Payment ${checkout.paymentId} is for ${checkout.amount} ${checkout.currency}, but the provider reported ${result.amount} ${result.currency}`,
        );
      }
    } catch (error) {
      this.dependencies.logger.warn({ err: error }, 'Payment webhook was rejected');
      throw error;
    }
  }

  /** Takes one provider timeout at most. Reconciliation cancels the rest, as it does after a crash. */
  private async cancelObsoleteCheckouts(checkouts: CheckoutRow[]): Promise<void> {
    await Promise.all(
      checkouts.slice(0, PROVIDER_CONCURRENCY).map(checkout => this.cancelCheckout(checkout)),
    );
  }

  /** Applies the result of `providerMethod`. A failure is only logged: reconciliation retries it. */
  private async syncWithProvider(
    checkout: CheckoutRow,
    providerMethod: 'getCheckoutStatus' | 'cancelCheckout',
    options?: SettlementOptions,
  ): Promise<SyncOutcome> {
    const { paymentId } = checkout;
    try {
      const result = await this.requireProvider()[providerMethod](paymentId);
      return result
        ? await this.applyResult(checkout, result, options)
        : await this.applyUnknownCheckout(checkout);
    } catch (error) {
      this.dependencies.logger.error({ err: error, paymentId }, 'Checkout synchronization failed');
      return 'failed';
    }
  }

  private async applyResult(
    checkout: CheckoutRow,
    { status, amount, currency }: CheckoutResult,
    options?: SettlementOptions,
  ): Promise<SyncOutcome> {
    const { paymentId } = checkout;
    if (amount !== checkout.amount || currency !== checkout.currency) {
      await this.reviewService.requestReview({
        paymentId,
        reason: 'amount_mismatch',
        reportedAmount: amount,
        reportedCurrency: currency,
      });
      return 'disputed';
    }
    if (status === 'open') {
      return 'open';
    }

    await this.settlementService.settlePayment(paymentId, status, {
      ...options,
      isProviderResult: true,
    });
    // An invoice has one open payment at most, so only a late success can make another one obsolete.
    if (status === 'succeeded' && checkout.status !== 'open') {
      await this.cancelOutdatedCheckouts(
        await listCheckoutInvoiceIds(this.dependencies.db, paymentId),
      );
    }
    return 'settled';
  }

  private async applyUnknownCheckout({
    paymentId,
    checkoutUrl,
    expiresAt,
  }: CheckoutRow): Promise<SyncOutcome> {
    if (checkoutUrl !== null) {
      await this.reviewService.requestReview({ paymentId, reason: 'unknown_checkout' });
      return 'disputed';
    }
    if (expiresAt > this.dependencies.clock.now()) {
      return 'failed';
    }
    // The provider never created this checkout, and it can no longer be paid.
    await this.settlementService.settlePayment(paymentId, 'expired', { isProviderResult: true });
    return 'settled';
  }

  private parseWebhook(body: Buffer, headers: IncomingHttpHeaders): CheckoutResult {
    const provider = this.requireProvider();
    try {
      return provider.parseWebhook(body, headers);
    } catch (error) {
      throw new BadRequestError('invalid_webhook', `Webhook verification failed: ${String(error)}`);
    }
  }
}
