import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';

export type FileServices = object;

export function createFileServices(_dependencies: Dependencies): FileServices {
  return {};
}

export const filesModule: ApiModule = { routerFactories: [], operations: [] };
