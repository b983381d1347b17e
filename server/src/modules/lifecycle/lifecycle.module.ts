import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';
import { lifecycleOperations } from './lifecycle.openapi.js';
import { createLifecycleRouter } from './lifecycle.routes.js';
import { LifecycleService, type FeatureServices } from './lifecycle.service.js';

export type LifecycleServices = { lifecycleService: LifecycleService };

export function createLifecycleServices(
  dependencies: Dependencies,
  services: FeatureServices,
): LifecycleServices {
  return { lifecycleService: new LifecycleService(dependencies, services) };
}

export const lifecycleModule: ApiModule = {
  routerFactories: [createLifecycleRouter],
  operations: lifecycleOperations,
};
