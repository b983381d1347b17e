import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';

export type LifecycleServices = object;

export function createLifecycleServices(
  _dependencies: Dependencies,
  _services: object,
): LifecycleServices {
  return {};
}

export const lifecycleModule: ApiModule = { routerFactories: [], operations: [] };
