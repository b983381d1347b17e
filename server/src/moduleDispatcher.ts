import { Router, type RequestHandler } from 'express';
import type { ApiModule } from './apiModule.js';
import type { RouterContext } from './routerContext.js';

function getFirstSegment(path: string): string {
  return path.split('/', 2)[1] ?? '';
}

/**
 * Passes a request only to the modules with an OpenAPI operation under its first path segment.
 * Express would otherwise try every router in turn, at one event loop iteration each.
 */
export function createModuleDispatcher(
  apiModules: ApiModule[],
  context: RouterContext,
): RequestHandler {
  const routersBySegment = new Map<string, Router>();
  for (const { operations, routerFactories } of apiModules) {
    const moduleRouters = routerFactories.map(createRouter => createRouter(context));
    for (const segment of new Set(operations.map(({ path }) => getFirstSegment(path)))) {
      const segmentRouter = routersBySegment.get(segment) ?? Router();
      routersBySegment.set(segment, segmentRouter.use(moduleRouters));
    }
  }

  return (req, res, next) => {
    const router = routersBySegment.get(getFirstSegment(req.path));
    if (router) {
      router(req, res, next);
    } else {
      next();
    }
  };
}
