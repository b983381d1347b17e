import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';

export type RoomServices = object;

export function createRoomServices(_dependencies: Dependencies, _services: object): RoomServices {
  return {};
}

export const roomsModule: ApiModule = { routerFactories: [], operations: [] };
