import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import type { BillingServices } from '../billing/billing.module.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { UserServices } from '../users/users.module.js';
import { OfferLifecycleService } from './offerLifecycle.service.js';
import { OfferNotifier } from './offerNotifier.js';
import { OfferPublishingService } from './offerPublishing.service.js';
import { createOfferResponsesRouter } from './offerResponses.routes.js';
import { OfferResponseService } from './offerResponses.service.js';
import { createOffersRouter } from './offers.routes.js';
import { OfferService } from './offers.service.js';

export function createOffersModule(
  dependencies: Dependencies,
  middleware: Middleware,
  services: BillingServices & MembershipServices & NotificationServices & UserServices,
) {
  const notifier = new OfferNotifier(dependencies, services);
  const offerService = new OfferService(dependencies);
  const offerPublishingService = new OfferPublishingService(
    dependencies,
    notifier,
    services.userService,
  );
  const offerResponseService = new OfferResponseService(dependencies, notifier, services);
  const offerLifecycleService = new OfferLifecycleService(dependencies, notifier);

  return {
    services: { offerLifecycleService, offerPublishingService, offerResponseService, offerService },
    routers: [
      createOffersRouter(middleware, offerService, offerPublishingService),
      createOfferResponsesRouter(middleware, offerService, offerResponseService),
    ],
  };
}

export type OfferServices = ReturnType<typeof createOffersModule>['services'];
