import type { IncomingHttpHeaders } from 'node:http';

export type FinalCheckoutStatus = 'succeeded' | 'declined' | 'cancelled' | 'expired';

export type CheckoutRequest = {
  /** Identifies the checkout in every later call, and is the idempotency key. */
  paymentId: string;
  amount: string;
  currency: string;
  description: string;
  returnUrl: string;
  expiresAt: Date;
};

export type CheckoutResult = {
  paymentId: string;
  status: 'open' | FinalCheckoutStatus;
  amount: string;
  currency: string;
};

/** An implementation must pass the tests in `test/support/paymentProviderContract.ts`. */
export interface PaymentProvider {
  /** Repeating the call with one `paymentId` returns the same URL. */
  createCheckout(request: CheckoutRequest): Promise<{ checkoutUrl: string }>;

  /** Returns null when the provider has no checkout for `paymentId`. */
  getCheckoutStatus(paymentId: string): Promise<CheckoutResult | null>;

  /** Cancels an open checkout and returns its state, which is unchanged if it was already final. */
  cancelCheckout(paymentId: string): Promise<CheckoutResult | null>;

  /** Throws when the signature, the timestamp or the payload is invalid. */
  parseWebhook(body: Buffer, headers: IncomingHttpHeaders): CheckoutResult;
}
