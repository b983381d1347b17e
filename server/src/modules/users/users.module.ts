import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import { createUsersRouter } from './users.routes.js';
import { UserService } from './users.service.js';

export function createUsersModule(
  dependencies: Dependencies,
  middleware: Middleware,
  { pushService }: NotificationServices,
) {
  const userService = new UserService(dependencies, pushService);
  return { services: { userService }, routers: [createUsersRouter(middleware, userService)] };
}

export type UserServices = ReturnType<typeof createUsersModule>['services'];
