import express, { type Express } from 'express';
import type { Logger } from 'pino';
import * as z from 'zod';
import type { Clock } from '../src/adapters/clock.js';
import { HttpPaymentProvider } from '../src/adapters/httpPaymentProvider.js';
import { startHttpServer } from '../src/common/httpServer.js';
import type { Adapters } from '../src/dependencies.js';
import { DEMO_USERS } from './demo/users.js';
import { renderIndexPage } from './indexPage.js';
import { inlineTaskRunner } from './inlineTaskRunner.js';
import { createLegalPageRouter } from './legalPages.js';
import { MessageLog } from './messageLog.js';
import { CheckoutSimulator, SIMULATOR_CREDENTIALS } from './simulator/checkoutSimulator.js';
import { createCheckoutPageRouter, createProviderApiRouter } from './simulator/routes.js';

export type DevTools = {
  app: Express;
  url: string;
  messageLog: MessageLog;
  simulator: CheckoutSimulator;
  /** Adapters that connect a server to these tools. */
  adapters: Omit<Adapters, 'documentSigner' | 'fileStorage'>;
  stop: () => Promise<void>;
};

const messagesQuerySchema = z.object({ to: z.string().toLowerCase().optional() });

/** Serves the checkout simulator and the message log. It shows one-time codes, so it binds to loopback. */
export async function startDevTools(port: number, clock: Clock, logger: Logger): Promise<DevTools> {
  const messageLog = new MessageLog(logger);
  const simulator = new CheckoutSimulator(clock, logger);

  const app = express();
  app.use(express.json());
  app.use('/provider', createProviderApiRouter(simulator));
  app.use('/checkout', createCheckoutPageRouter(simulator));
  app.use(createLegalPageRouter());
  app.get('/messages', (req, res) => {
    res.json(messageLog.listMessages(messagesQuerySchema.parse(req.query).to));
  });
  app.get('/demo-users', (_req, res) => {
    res.json(Object.values(DEMO_USERS));
  });
  app.get('/', (_req, res) => {
    res.send(renderIndexPage(messageLog));
  });

  const drainTimeoutMs = 0;
  const server = await startHttpServer(app, '127.0.0.1', port, { drainTimeoutMs });
  const url = `http://localhost:${server.port}`;
  const paymentProvider = new HttpPaymentProvider({
    baseUrl: `${url}/provider`,
    ...SIMULATOR_CREDENTIALS,
  });
  return {
    app,
    url,
    messageLog,
    simulator,
    adapters: {
      mailer: messageLog,
      smsSender: messageLog,
      paymentProvider,
      taskRunner: inlineTaskRunner,
    },
    stop: server.stop,
  };
}
