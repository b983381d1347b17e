import type { IncomingHttpHeaders } from 'node:http';
import { Webhook } from 'standardwebhooks';
import * as z from 'zod';
import { amountSchema, idSchema } from '../common/schemas.js';
import type { CheckoutRequest, CheckoutResult, PaymentProvider } from './paymentProvider.js';

// Shorter than the app's 15 s request timeout, so that the payer receives the error.
const DEFAULT_TIMEOUT_MS = 10_000;

const createdCheckoutSchema = z.object({ checkoutUrl: z.url({ protocol: /^https?$/ }) });

const checkoutResultSchema = z.object({
  paymentId: idSchema,
  status: z.enum(['open', 'succeeded', 'declined', 'cancelled', 'expired']),
  amount: amountSchema,
  currency: z.string(),
});

type HttpPaymentProviderOptions = {
  baseUrl: string;
  apiKey: string;
  webhookSecret: string;
  timeoutMs?: number;
};

/** The client of the protocol in `docs/payments.md`. */
export class HttpPaymentProvider implements PaymentProvider {
  private readonly webhook: Webhook;

  constructor(private readonly options: HttpPaymentProviderOptions) {
    this.webhook = new Webhook(options.webhookSecret);
  }

  async createCheckout({
    paymentId,
    ...checkout
  }: CheckoutRequest): Promise<{ checkoutUrl: string }> {
    return createdCheckoutSchema.parse(
      await this.sendRequest('PUT', `/checkouts/${paymentId}`, checkout),
    );
  }

  async getCheckoutStatus(paymentId: string): Promise<CheckoutResult | null> {
    return checkoutResultSchema
      .nullable()
      .parse(await this.sendRequest('GET', `/checkouts/${paymentId}`));
  }

  async cancelCheckout(paymentId: string): Promise<CheckoutResult | null> {
    return checkoutResultSchema
      .nullable()
      .parse(await this.sendRequest('POST', `/checkouts/${paymentId}/cancel`));
  }

  parseWebhook(body: Buffer, headers: IncomingHttpHeaders): CheckoutResult {
    const payload = this.webhook.verify(body, {
      'webhook-id': String(headers['webhook-id']),
      'webhook-timestamp': String(headers['webhook-timestamp']),
      'webhook-signature': String(headers['webhook-signature']),
    });
    return checkoutResultSchema.parse(payload);
  }

  /** Returns the response's JSON, or null for status 404. */
  private async sendRequest(method: string, path: string, body?: object): Promise<unknown> {
    const { baseUrl, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS } = this.options;
    const response = await fetch(baseUrl.replace(/\/$/, '') + path, {
      method,
      headers: { authorization: `Bearer ${apiKey}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(timeoutMs),
    });
    const responseText = await response.text();
    if (response.status === 404) {
      return null;
    }
    if (!response.ok) {
      throw new Error(
        `The payment provider returned status ${response.status} for ${method} ${path}`,
      );
    }
    return JSON.parse(responseText);
  }
}
