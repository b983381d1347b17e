import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import { GuestLifecycleService, type GuestFeatureServices } from './guestLifecycle.service.js';
import { createLifecycleJobs } from './lifecycle.jobs.js';
import { createLifecycleRouter } from './lifecycle.routes.js';
import { LifecycleService } from './lifecycle.service.js';

export function createLifecycleModule(
  dependencies: Dependencies,
  middleware: Middleware,
  services: GuestFeatureServices,
) {
  const lifecycleService = new LifecycleService(dependencies, services);
  const guestLifecycleService = new GuestLifecycleService(services, lifecycleService);
  return {
    routers: [createLifecycleRouter(middleware, guestLifecycleService, lifecycleService)],
    jobs: createLifecycleJobs(guestLifecycleService),
  };
}
