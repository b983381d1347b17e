import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import { ListingNotifier } from './listingNotifier.js';
import { createListingReportsRouter } from './listingReports.routes.js';
import { ListingReportService } from './listingReports.service.js';
import { createListingsRouter } from './listings.routes.js';
import { ListingService } from './listings.service.js';
import { ListingWriteService, type FeatureServices } from './listingWrites.service.js';

export function createListingsModule(
  dependencies: Dependencies,
  middleware: Middleware,
  services: FeatureServices & MembershipServices,
) {
  const listingService = new ListingService(dependencies, services.threadContactService);
  const listingWriteService = new ListingWriteService(dependencies, services);
  const listingReportService = new ListingReportService(
    dependencies,
    new ListingNotifier(services),
  );
  return {
    services: { listingReportService, listingService, listingWriteService },
    routers: [
      createListingsRouter(middleware, listingService, listingWriteService),
      createListingReportsRouter(middleware, listingReportService),
    ],
  };
}

export type ListingServices = ReturnType<typeof createListingsModule>['services'];
