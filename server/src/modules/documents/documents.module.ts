import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';

export type DocumentServices = object;

export function createDocumentServices(
  _dependencies: Dependencies,
  _services: object,
): DocumentServices {
  return {};
}

export const documentsModule: ApiModule = { routerFactories: [], operations: [] };
