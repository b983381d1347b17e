import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';

export type RequestServices = object;

export function createRequestServices(
  _dependencies: Dependencies,
  _services: object,
): RequestServices {
  return {};
}

export const requestsModule: ApiModule = { routerFactories: [], operations: [] };
