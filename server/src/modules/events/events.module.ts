import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import { eventOperations } from './events.openapi.js';
import { createEventsRouter } from './events.routes.js';
import { EventService } from './events.service.js';

export type EventServices = { eventService: EventService };

export function createEventServices(
  dependencies: Dependencies,
  { pushService }: NotificationServices,
): EventServices {
  return { eventService: new EventService(dependencies, pushService) };
}

export const eventsModule: ApiModule = {
  routerFactories: [createEventsRouter],
  operations: eventOperations,
};
