import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import type { FileServices } from '../files/files.module.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { UserServices } from '../users/users.module.js';
import { ContractNotifier } from './contractNotifier.js';
import { createContractsRouter } from './contracts.routes.js';
import { ContractService } from './contracts.service.js';
import { createPropertiesRouter } from './properties.routes.js';
import { PropertyService } from './properties.service.js';

export function createContractsModule(
  dependencies: Dependencies,
  middleware: Middleware,
  services: FileServices & MembershipServices & NotificationServices & UserServices,
) {
  const notifier = new ContractNotifier(services);
  const contractService = new ContractService(dependencies, services, notifier);
  const propertyService = new PropertyService(dependencies, services.userService, notifier);
  return {
    services: { contractService, propertyService },
    routers: [
      createContractsRouter(middleware, contractService),
      createPropertiesRouter(middleware, propertyService),
    ],
  };
}
