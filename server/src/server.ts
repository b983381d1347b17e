import { createApp } from './app.js';
import { startHttpServer, type RunningServer } from './common/httpServer.js';
import type { Dependencies } from './dependencies.js';
import { createModules } from './modules/index.js';
import { startWorker } from './worker.js';

/** Starts the HTTP API, the push listener and the job worker. The caller owns `dependencies.pool`. */
export async function startServer(
  dependencies: Dependencies,
  drainTimeoutMs?: number,
): Promise<RunningServer> {
  const { HOST, PORT } = dependencies.config;
  const { services, routers, jobs } = createModules(dependencies);
  await services.invoiceService.assertCurrencyUnchanged();
  await services.issuerService.applyEnvironment();
  await services.pushListener.start();
  const worker = await startWorker(dependencies, jobs);
  // Listening comes last, so that a health check passes only after a complete start.
  const app = createApp(dependencies, routers);
  const httpServer = await startHttpServer(app, HOST, PORT, { drainTimeoutMs });

  return {
    port: httpServer.port,
    async stop() {
      await Promise.all([services.pushListener.stop(), httpServer.stop(), worker.stop()]);
    },
  };
}
