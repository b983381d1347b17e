import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import { userOperations } from './users.openapi.js';
import { createUsersRouter } from './users.routes.js';
import { UserService } from './users.service.js';

export type UserServices = { userService: UserService };

export function createUserServices(
  dependencies: Dependencies,
  { pushService }: NotificationServices,
): UserServices {
  return { userService: new UserService(dependencies, pushService) };
}

export const usersModule: ApiModule = {
  routerFactories: [createUsersRouter],
  operations: userOperations,
};
