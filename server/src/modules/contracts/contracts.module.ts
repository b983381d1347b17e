import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import type { FileServices } from '../files/files.module.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { UserServices } from '../users/users.module.js';
import { ContractNotifier } from './contractNotifier.js';
import { createContractJobs } from './contracts.jobs.js';
import { createContractsRouter } from './contracts.routes.js';
import { ContractService } from './contracts.service.js';
import { ContractReminderService } from './endReminders.service.js';
import { createPropertiesRouter } from './properties.routes.js';
import { PropertyService } from './properties.service.js';
import { createRentRouter } from './rent/rent.routes.js';
import { RentService } from './rent/rent.service.js';
import { RentIssuingService } from './rent/rentIssuing.service.js';
import { RentPreviewService } from './rent/rentPreviews.service.js';

export function createContractsModule(
  dependencies: Dependencies,
  middleware: Middleware,
  services: FileServices & MembershipServices & NotificationServices & UserServices,
) {
  const notifier = new ContractNotifier(dependencies, services);
  const contractService = new ContractService(dependencies, services, notifier);
  const propertyService = new PropertyService(dependencies, services.userService, notifier);
  const rentService = new RentService(dependencies, notifier);
  const contractReminderService = new ContractReminderService(dependencies, notifier);
  return {
    services: {
      contractReminderService,
      contractService,
      propertyService,
      rentIssuingService: new RentIssuingService(),
      rentService,
    },
    routers: [
      createContractsRouter(middleware, contractService),
      createPropertiesRouter(middleware, propertyService),
      createRentRouter(middleware, rentService, new RentPreviewService(dependencies)),
    ],
    jobs: createContractJobs(contractReminderService),
  };
}

export type ContractServices = ReturnType<typeof createContractsModule>['services'];
