import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';

export type NewsServices = object;

export function createNewsServices(_dependencies: Dependencies, _services: object): NewsServices {
  return {};
}

export const newsModule: ApiModule = { routerFactories: [], operations: [] };
