import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';
import { eventOperations } from './events.openapi.js';
import { createEventsRouter } from './events.routes.js';
import { EventService } from './events.service.js';

export type EventServices = { eventService: EventService };

export function createEventServices(dependencies: Dependencies): EventServices {
  return { eventService: new EventService(dependencies) };
}

export const eventsModule: ApiModule = {
  routerFactories: [createEventsRouter],
  operations: eventOperations,
};
