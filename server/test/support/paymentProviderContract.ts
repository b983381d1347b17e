import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { PaymentProvider } from '../../src/adapters/paymentProvider.js';

type ContractSubject = {
  provider: PaymentProvider;
  /** Pays a checkout at the provider, and returns the webhook that the provider sends for it. */
  completeCheckout: (
    paymentId: string,
  ) => Promise<{ body: string; headers: Record<string, string> }>;
};

/** The behaviour that billing needs from every PaymentProvider. */
export function describePaymentProviderContract({ provider, completeCheckout }: ContractSubject) {
  async function createCheckout() {
    const request = {
      paymentId: randomUUID(),
      amount: '1024.10',
      currency: 'EUR',
      description: 'Spring term',
      returnUrl: 'quadra://invoices',
      expiresAt: new Date(Date.now() + 30 * 60_000),
    };
    return { ...request, ...(await provider.createCheckout(request)) };
  }

  describe('PaymentProvider contract', () => {
    it('returns the same URL for a repeated payment id', async () => {
      const { checkoutUrl, ...request } = await createCheckout();

      expect(await provider.createCheckout(request)).toEqual({ checkoutUrl });
    });

    it('reports a new checkout as open, with its exact amount', async () => {
      const { paymentId } = await createCheckout();

      expect(await provider.getCheckoutStatus(paymentId)).toEqual({
        paymentId,
        status: 'open',
        amount: '1024.10',
        currency: 'EUR',
      });
    });

    it.each(['getCheckoutStatus', 'cancelCheckout'])(
      'returns null from %s for an unknown payment',
      async method => {
        expect(await provider[method](randomUUID())).toBeNull();
      },
    );

    it('cancels an open checkout', async () => {
      const { paymentId } = await createCheckout();

      expect(await provider.cancelCheckout(paymentId)).toMatchObject({ status: 'cancelled' });
    });

    it('reports the success when a paid checkout is cancelled', async () => {
      const { paymentId } = await createCheckout();
      await completeCheckout(paymentId);

      expect(await provider.cancelCheckout(paymentId)).toMatchObject({ status: 'succeeded' });
    });

    it('parses the webhook of a paid checkout', async () => {
      const { paymentId } = await createCheckout();
      const { body, headers } = await completeCheckout(paymentId);

      expect(provider.parseWebhook(Buffer.from(body), headers)).toEqual({
        paymentId,
        status: 'succeeded',
        amount: '1024.10',
        currency: 'EUR',
      });
    });

    it('rejects a webhook whose body was changed', async () => {
      const { paymentId } = await createCheckout();
      const { body, headers } = await completeCheckout(paymentId);

      expect(() => provider.parseWebhook(Buffer.from(`${body} `), headers)).toThrow();
    });
  });
}
