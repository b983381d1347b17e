import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import { createEventsRouter } from './events.routes.js';
import { EventService } from './events.service.js';

export function createEventsModule(
  dependencies: Dependencies,
  middleware: Middleware,
  { pushService }: NotificationServices,
) {
  const eventService = new EventService(dependencies, pushService);
  return { services: { eventService }, routers: [createEventsRouter(middleware, eventService)] };
}
