import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';

export type ContractServices = object;

export function createContractServices(
  _dependencies: Dependencies,
  _services: object,
): ContractServices {
  return {};
}

export const contractsModule: ApiModule = { routerFactories: [], operations: [] };
