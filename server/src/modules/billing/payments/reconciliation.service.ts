import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../../common/dates.js';
import { Semaphore } from '../../../common/semaphore.js';
import type { Dependencies } from '../../../dependencies.js';
import { listDueCheckouts, updateCheckout, type DueCheckout } from './checkouts.repository.js';
import {
  PROVIDER_CONCURRENCY,
  type CheckoutService,
  type SyncOutcome,
} from './checkouts.service.js';
import type { PaymentReviewService } from './paymentReviews.service.js';
import type { SettlementService } from './settlement.service.js';

// With the provider's timeout of 10 s, a run ends before the next one is due.
const RUN_TIME_LIMIT_MS = 40_000;
const MAX_RETRY_DELAY_MS = 4 * HOUR_MS;
const RETRY_PERIOD_MS = 2 * DAY_MS;

function getRetryDelayMs(failedCheckCount: number): number {
  return failedCheckCount === 0
    ? 0
    : Math.min(MINUTE_MS * 2 ** (failedCheckCount - 1), MAX_RETRY_DELAY_MS);
}

/** Settles the payments whose webhook was lost, and ends those that have expired or are obsolete. */
export class ReconciliationService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly checkoutService: CheckoutService,
    private readonly settlementService: SettlementService,
    private readonly reviewService: PaymentReviewService,
  ) {}

  /** The checkouts that the time budget does not reach are the first ones of the next run. */
  async reconcileCheckouts(): Promise<void> {
    const { db, clock, logger } = this.dependencies;
    const startTime = clock.now();
    const semaphore = new Semaphore(PROVIDER_CONCURRENCY);

    const tasks = (await listDueCheckouts(db, startTime)).map(async checkout => {
      try {
        await semaphore.runTask(() => this.reconcileCheckout(checkout, startTime));
      } catch (error) {
        logger.error({ err: error, paymentId: checkout.paymentId }, 'Reconciliation failed');
      }
    });
    await Promise.all(tasks);
  }

  private async reconcileCheckout(checkout: DueCheckout, startTime: Date): Promise<void> {
    const deadline = addMilliseconds(startTime, RUN_TIME_LIMIT_MS);
    if (this.dependencies.clock.now() < deadline) {
      await this.queryProvider(checkout);
    }

    // An invoice becomes payable again even when the provider cannot be queried.
    if (checkout.status === 'open' && checkout.isObsolete) {
      await this.settlementService.settlePayment(checkout.paymentId, 'cancelled');
    } else if (checkout.status === 'open' && checkout.expiresAt <= startTime) {
      await this.settlementService.settlePayment(checkout.paymentId, 'expired');
    }
  }

  private async queryProvider(checkout: DueCheckout): Promise<void> {
    const outcome =
      checkout.status === 'open' && !checkout.isObsolete
        ? await this.checkoutService.refreshCheckout(checkout)
        : await this.checkoutService.cancelCheckout(checkout);
    if (outcome === 'settled') {
      return;
    }
    if (this.dependencies.clock.now() < addMilliseconds(checkout.expiresAt, RETRY_PERIOD_MS)) {
      await this.scheduleNextCheck(checkout, outcome);
    } else {
      await this.stopChecks(checkout, outcome);
    }
  }

  private scheduleNextCheck(checkout: DueCheckout, outcome: SyncOutcome): Promise<void> {
    const { db, clock } = this.dependencies;
    const isStillPayable = outcome === 'open' && clock.now() < checkout.expiresAt;
    const failedCheckCount = isStillPayable ? 0 : checkout.failedCheckCount + 1;
    const nextCheckAt = addMilliseconds(clock.now(), getRetryDelayMs(failedCheckCount));
    return updateCheckout(db, checkout.paymentId, { failedCheckCount, nextCheckAt });
  }

  private async stopChecks(
    { paymentId, checkoutUrl }: DueCheckout,
    outcome: SyncOutcome,
  ): Promise<void> {
    // A disputed payment already has a review, and one without a URL cannot have been charged.
    if (outcome !== 'disputed' && checkoutUrl !== null) {
      await this.reviewService.requestReview({ paymentId, reason: 'no_result' });
    }
    await updateCheckout(this.dependencies.db, paymentId, { nextCheckAt: null });
  }
}
