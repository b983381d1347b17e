import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import { createListingsRouter } from './listings.routes.js';
import { ListingService } from './listings.service.js';
import { ListingWriteService, type FeatureServices } from './listingWrites.service.js';

export function createListingsModule(
  dependencies: Dependencies,
  middleware: Middleware,
  services: FeatureServices,
) {
  const listingService = new ListingService(dependencies, services.threadContactService);
  const listingWriteService = new ListingWriteService(dependencies, services);
  return {
    services: { listingService, listingWriteService },
    routers: [createListingsRouter(middleware, listingService, listingWriteService)],
  };
}

export type ListingServices = ReturnType<typeof createListingsModule>['services'];
