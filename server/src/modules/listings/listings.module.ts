import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';

export type ListingServices = object;

export function createListingServices(
  _dependencies: Dependencies,
  _services: object,
): ListingServices {
  return {};
}

export const listingsModule: ApiModule = { routerFactories: [], operations: [] };
