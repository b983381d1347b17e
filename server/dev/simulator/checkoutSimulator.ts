import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import { Webhook } from 'standardwebhooks';
import type { Clock } from '../../src/adapters/clock.js';
import type {
  CheckoutRequest,
  CheckoutResult,
  FinalCheckoutStatus,
} from '../../src/adapters/paymentProvider.js';

export const SIMULATOR_CREDENTIALS = {
  apiKey: 'simulator-api-key',
  webhookSecret: `whsec_${Buffer.from('simulator-webhook-signing-secret').toString('base64')}`,
};

export type SimulatedCheckout = CheckoutRequest & CheckoutResult;

type SignedWebhook = { body: string; headers: Record<string, string> };

/** The simulator's checkout URL ends with the payment id. */
export function getPaymentId(checkoutUrl: string): string {
  return checkoutUrl.slice(checkoutUrl.lastIndexOf('/') + 1);
}

export function toCheckoutResult({
  paymentId,
  status,
  amount,
  currency,
}: CheckoutResult): CheckoutResult {
  return { paymentId, status, amount, currency };
}

export function signWebhook(
  result: CheckoutResult,
  { secret = SIMULATOR_CREDENTIALS.webhookSecret, sentAt = new Date() } = {},
): SignedWebhook {
  const webhookId = randomUUID();
  const body = JSON.stringify(toCheckoutResult(result));
  const headers = {
    'content-type': 'application/json',
    'webhook-id': webhookId,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(webhookId, sentAt, body),
  };
  return { body, headers };
}

/** The provider's side of the payment protocol. Checkouts are kept in memory. */
export class CheckoutSimulator {
  private readonly checkouts = new Map<string, SimulatedCheckout>();
  private webhookUrl: string | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly logger: Logger,
  ) {}

  registerWebhook(webhookUrl: string): void {
    this.webhookUrl = webhookUrl;
  }

  createCheckout(request: CheckoutRequest): void {
    if (!this.checkouts.has(request.paymentId)) {
      this.checkouts.set(request.paymentId, { ...request, status: 'open' });
    }
  }

  findCheckout(paymentId: string): SimulatedCheckout | undefined {
    const checkout = this.checkouts.get(paymentId);
    if (checkout?.status === 'open' && checkout.expiresAt <= this.clock.now()) {
      checkout.status = 'expired';
    }
    return checkout;
  }

  listCharges(): SimulatedCheckout[] {
    return [...this.checkouts.values()].filter(checkout => checkout.status === 'succeeded');
  }

  /** Leaves a checkout that has already ended unchanged. Sends no webhook. */
  endCheckout(paymentId: string, status: FinalCheckoutStatus): SimulatedCheckout | undefined {
    const checkout = this.findCheckout(paymentId);
    if (checkout?.status === 'open') {
      checkout.status = status;
    }
    return checkout;
  }

  async sendWebhook(checkout: SimulatedCheckout): Promise<void> {
    if (!this.webhookUrl) {
      return;
    }
    try {
      await fetch(this.webhookUrl, { method: 'POST', ...signWebhook(checkout) });
    } catch (error) {
      this.logger.warn({ err: error }, 'Simulator webhook delivery failed');
    }
  }
}
