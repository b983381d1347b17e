import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import { createDeletionPageRouter } from './deletionPage.routes.js';
import { DeletionPageService } from './deletionPage.service.js';
import { createEmailChangeRouter } from './emailChange.routes.js';
import { EmailChangeService } from './emailChange.service.js';
import { GuestLifecycleService, type GuestFeatureServices } from './guestLifecycle.service.js';
import { createLeaverJobs } from './leavers.jobs.js';
import { createLeaversRouter } from './leavers.routes.js';
import { LeaverService } from './leavers.service.js';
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
  const emailChangeService = new EmailChangeService(dependencies, services);
  const leaverService = new LeaverService(dependencies, services, lifecycleService);
  return {
    services: { leaverService },
    routers: [
      createLifecycleRouter(middleware, guestLifecycleService, lifecycleService),
      createDeletionPageRouter(middleware, dependencies.config, deletionPageService),
      createEmailChangeRouter(middleware, emailChangeService),
      createLeaversRouter(middleware, services, leaverService),
    ],
    jobs: [...createLifecycleJobs(guestLifecycleService), ...createLeaverJobs(leaverService)],
  };
}
