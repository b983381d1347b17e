import express, { Router, type Express } from 'express';
import helmet from 'helmet';
import { LIMITS } from './common/limits.js';
import type { Dependencies } from './dependencies.js';
import { disableCaching } from './middleware/caching.js';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errorHandler.js';
import { createLoadShedder } from './middleware/loadShedder.js';
import { createProxyDetector } from './middleware/proxyDetector.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { createModules } from './modules/index.js';

export function createApp(
  dependencies: Dependencies,
  routers: Router[] = createModules(dependencies).routers,
): Express {
  const { config, logger, pool } = dependencies;

  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT ?? 'loopback');
  app.disable('etag');

  app.use(createRequestLogger(logger));
  app.use(createProxyDetector(dependencies));
  app.use(helmet());
  app.use(disableCaching);
  app.use(createLoadShedder(pool));
  // A webhook's signature covers its exact bytes, so its body is not parsed as JSON.
  app.use('/webhooks', express.raw({ type: '*/*', limit: LIMITS.jsonBodyMaxBytes }));
  app.use(express.json({ limit: LIMITS.jsonBodyMaxBytes }));

  // With one parent, a rejected request skips all the routers in one step.
  app.use(Router().use(routers));

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
