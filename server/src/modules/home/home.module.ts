import type { ApiModule } from '../../apiModule.js';
import type { BillingServices } from '../billing/billing.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { UserServices } from '../users/users.module.js';
import { homeOperations } from './home.openapi.js';
import { createHomeRouter } from './home.routes.js';
import { HomeService } from './home.service.js';

export type HomeServices = { homeService: HomeService };

export function createHomeServices({
  userService,
  invoiceService,
  notificationService,
}: UserServices & BillingServices & NotificationServices): HomeServices {
  return { homeService: new HomeService(userService, invoiceService, notificationService) };
}

export const homeModule: ApiModule = {
  routerFactories: [createHomeRouter],
  operations: homeOperations,
};
