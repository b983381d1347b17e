import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';
import type { FileServices } from '../files/files.module.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { UserServices } from '../users/users.module.js';
import { ContractNotifier } from './contractNotifier.js';
import { contractOperations } from './contracts.openapi.js';
import { createContractsRouter } from './contracts.routes.js';
import { ContractService } from './contracts.service.js';
import { propertyOperations } from './properties.openapi.js';
import { createPropertiesRouter } from './properties.routes.js';
import { PropertyService } from './properties.service.js';

export type ContractServices = {
  contractService: ContractService;
  propertyService: PropertyService;
};

export function createContractServices(
  dependencies: Dependencies,
  services: FileServices & MembershipServices & NotificationServices & UserServices,
): ContractServices {
  const notifier = new ContractNotifier(services);
  return {
    contractService: new ContractService(dependencies, services, notifier),
    propertyService: new PropertyService(dependencies, services.userService, notifier),
  };
}

export const contractsModule: ApiModule = {
  routerFactories: [createContractsRouter, createPropertiesRouter],
  operations: [...contractOperations, ...propertyOperations],
};
