import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';
import { listingOperations } from './listings.openapi.js';
import { createListingsRouter } from './listings.routes.js';
import { ListingService } from './listings.service.js';
import { ListingWriteService, type FeatureServices } from './listingWrites.service.js';

export type ListingServices = {
  listingService: ListingService;
  listingWriteService: ListingWriteService;
};

export function createListingServices(
  dependencies: Dependencies,
  services: FeatureServices,
): ListingServices {
  return {
    listingService: new ListingService(dependencies, services.threadContactService),
    listingWriteService: new ListingWriteService(dependencies, services),
  };
}

export const listingsModule: ApiModule = {
  routerFactories: [createListingsRouter],
  operations: listingOperations,
};
