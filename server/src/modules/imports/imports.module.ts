import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';

export type ImportServices = object;

export function createImportServices(
  _dependencies: Dependencies,
  _services: object,
): ImportServices {
  return {};
}

export const importsModule: ApiModule = { routerFactories: [], operations: [] };
