import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';
import { GuestLifecycleService, type GuestFeatureServices } from './guestLifecycle.service.js';
import { createLifecycleJobs } from './lifecycle.jobs.js';
import { lifecycleOperations } from './lifecycle.openapi.js';
import { createLifecycleRouter } from './lifecycle.routes.js';
import { LifecycleService } from './lifecycle.service.js';

export type LifecycleServices = {
  guestLifecycleService: GuestLifecycleService;
  lifecycleService: LifecycleService;
};

export function createLifecycleServices(
  dependencies: Dependencies,
  services: GuestFeatureServices,
): LifecycleServices {
  const lifecycleService = new LifecycleService(dependencies, services);
  const guestLifecycleService = new GuestLifecycleService(services, lifecycleService);
  return { guestLifecycleService, lifecycleService };
}

export const lifecycleModule: ApiModule = {
  routerFactories: [createLifecycleRouter],
  operations: lifecycleOperations,
  createJobs: createLifecycleJobs,
};
