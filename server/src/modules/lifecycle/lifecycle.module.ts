import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import { createDeletionPageRouter } from './deletionPage.routes.js';
import { DeletionPageService } from './deletionPage.service.js';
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
  const deletionPageService = new DeletionPageService(dependencies, services, lifecycleService);
  return {
    routers: [
      createLifecycleRouter(middleware, guestLifecycleService, lifecycleService),
      createDeletionPageRouter(middleware, dependencies.config, deletionPageService),
    ],
    jobs: createLifecycleJobs(guestLifecycleService),
  };
}
