import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { startDevTools } from '../../dev/devTools.js';
import { signWebhook, SIMULATOR_CREDENTIALS } from '../../dev/simulator/checkoutSimulator.js';
import { systemClock } from '../../src/adapters/clock.js';
import { HttpPaymentProvider } from '../../src/adapters/httpPaymentProvider.js';
import { startHttpServer } from '../../src/common/httpServer.js';
import { describePaymentProviderContract } from '../support/paymentProviderContract.js';

const devTools = await startDevTools(0, systemClock, pino({ level: 'silent' }));
const options = { ...SIMULATOR_CREDENTIALS, baseUrl: `${devTools.url}/provider` };
afterAll(devTools.stop);

describePaymentProviderContract({
  provider: new HttpPaymentProvider(options),
  completeCheckout: async paymentId =>
    signWebhook(devTools.simulator.endCheckout(paymentId, 'succeeded')),
});

it('reports the status of a rejected call', async () => {
  const provider = new HttpPaymentProvider({ ...options, apiKey: 'incorrect' });

  await expect(provider.getCheckoutStatus(randomUUID())).rejects.toThrow('status 401');
});

it('times out when the provider does not respond', async () => {
  const unresponsiveServer = await startHttpServer(() => undefined, '127.0.0.1', 0, {
    drainTimeoutMs: 0,
  });
  onTestFinished(unresponsiveServer.stop);
  const provider = new HttpPaymentProvider({
    ...options,
    baseUrl: `http://127.0.0.1:${unresponsiveServer.port}`,
    timeoutMs: 50,
  });

  await expect(provider.getCheckoutStatus(randomUUID())).rejects.toThrow('timeout');
});
