import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import {
  getPaymentId,
  signWebhook,
  type CheckoutSimulator,
} from '../../dev/simulator/checkoutSimulator.js';
import type { CheckoutResult } from '../../src/adapters/paymentProvider.js';
import {
  callApi,
  fetchResponse,
  parseJsonBody,
  type ApiRequest,
  type ApiResponse,
} from '../support/apiClient.js';
import type { Payer } from '../support/payers.js';

// The app's queue doubles its delay from 1 s to 5 minutes. Shorter delays keep the run short.
const RETRY_MIN_DELAY_MS = 100;
const RETRY_MAX_DELAY_MS = 2000;
const DUPLICATE_WEBHOOK_PROBABILITY = 0.2;

export type FailedCall = { kind: 'payment' | 'message' | 'webhook'; startTime: number };

function isRetryable({ status }: ApiResponse): boolean {
  return status === 'no response' || status === 408 || status === 429 || status >= 500;
}

/** Acts as the apps and the provider, behind a round-robin load balancer with no health checks. */
export class LoadClient {
  completedOperationCount = 0;
  readonly failedCalls: FailedCall[] = [];
  private serverIndex: 0 | 1 = 0;

  constructor(
    private readonly serverUrls: [string, string],
    private readonly simulator: CheckoutSimulator,
  ) {}

  /** A failed webhook is never sent again, so only the server's reconciliation can settle it. */
  async payInvoice({ accessToken }: Payer, invoiceId: string): Promise<void> {
    const request = { path: `/invoices/${invoiceId}/pay`, accessToken, body: {} };
    const { checkoutUrl } = await this.callWithRetries<{ checkoutUrl: string }>('payment', request);
    const checkout = this.simulator.endCheckout(getPaymentId(checkoutUrl), 'succeeded');
    if (checkout?.status !== 'succeeded') {
      throw new Error(`Checkout ${checkoutUrl} has status "${checkout?.status}"`);
    }

    const webhookCount = Math.random() < DUPLICATE_WEBHOOK_PROBABILITY ? 2 : 1;
    await Promise.all(Array.from({ length: webhookCount }, () => this.sendWebhook(checkout)));
    this.completedOperationCount += 1;
  }

  async sendMessage({ accessToken, classThreadId }: Payer, text: string): Promise<void> {
    await this.callWithRetries('message', {
      path: `/threads/${classThreadId}/messages`,
      accessToken,
      body: { clientId: randomUUID(), text },
    });
    this.completedOperationCount += 1;
  }

  private sendWebhook(checkout: CheckoutResult): Promise<ApiResponse> {
    return this.callNextServer('webhook', url =>
      fetchResponse(`${url}/webhooks/payments`, { method: 'POST', ...signWebhook(checkout) }),
    );
  }

  private async callWithRetries<Body>(
    kind: FailedCall['kind'],
    request: ApiRequest,
    retryDelayMs = RETRY_MIN_DELAY_MS,
  ): Promise<Body> {
    const response = await this.callNextServer(kind, url => callApi(url, request));
    if (!isRetryable(response)) {
      return parseJsonBody<Body>(response);
    }
    await setTimeout(retryDelayMs);
    return this.callWithRetries(kind, request, Math.min(retryDelayMs * 2, RETRY_MAX_DELAY_MS));
  }

  private async callNextServer(
    kind: FailedCall['kind'],
    sendRequest: (serverUrl: string) => Promise<ApiResponse>,
  ): Promise<ApiResponse> {
    this.serverIndex = this.serverIndex === 0 ? 1 : 0;
    const startTime = performance.now();
    const response = await sendRequest(this.serverUrls[this.serverIndex]);
    if (isRetryable(response)) {
      this.failedCalls.push({ kind, startTime });
    }
    return response;
  }
}
