import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';

export type MembershipServices = object;

export function createMembershipServices(
  _dependencies: Dependencies,
  _services: object,
): MembershipServices {
  return {};
}

export const membershipsModule: ApiModule = { routerFactories: [], operations: [] };
