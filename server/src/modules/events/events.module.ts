import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';

export type EventServices = object;

export function createEventServices(_dependencies: Dependencies, _services: object): EventServices {
  return {};
}

export const eventsModule: ApiModule = { routerFactories: [], operations: [] };
