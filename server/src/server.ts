import { createApp } from './app.js';
import { startHttpServer, type RunningServer } from './common/httpServer.js';
import type { Dependencies } from './dependencies.js';
import { createServices } from './services.js';
import { createJobs, startWorker } from './worker.js';

/** Starts the HTTP API, the push listener and the job worker. The caller owns `dependencies.pool`. */
export async function startServer(
  dependencies: Dependencies,
  drainTimeoutMs?: number,
): Promise<RunningServer> {
  const { HOST, PORT } = dependencies.config;
  const services = createServices(dependencies);
  await services.invoiceService.assertCurrencyUnchanged();
  await services.pushListener.start();
  const worker = await startWorker(dependencies, createJobs(services));
  // Listening comes last, so that a health check passes only after a complete start.
  const app = createApp(dependencies, services);
  const httpServer = await startHttpServer(app, HOST, PORT, { drainTimeoutMs });

  return {
    port: httpServer.port,
    async stop() {
      await Promise.all([services.pushListener.stop(), httpServer.stop(), worker.stop()]);
    },
  };
}
