import express, { type Express } from 'express';
import helmet from 'helmet';
import { LIMITS } from './common/limits.js';
import type { Dependencies } from './dependencies.js';
import {
  createAllowAnonymous,
  createRequireUser,
  createRequireUserOrGuest,
} from './middleware/authentication.js';
import { disableCaching } from './middleware/caching.js';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errorHandler.js';
import { createLoadShedder } from './middleware/loadShedder.js';
import { createProxyDetector } from './middleware/proxyDetector.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { createModuleDispatcher } from './moduleDispatcher.js';
import { API_MODULES } from './modules/index.js';
import type { RouterContext } from './routerContext.js';
import { createServices, type Services } from './services.js';

export function createApp(
  dependencies: Dependencies,
  services: Services = createServices(dependencies),
): Express {
  const { config, logger, pool } = dependencies;
  const context: RouterContext = {
    ...services,
    requireUser: createRequireUser(services.sessionService),
    requireUserOrGuest: createRequireUserOrGuest(services.sessionService),
    allowAnonymous: createAllowAnonymous(services.sessionService),
  };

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

  app.use(createModuleDispatcher(API_MODULES, context));

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
