import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';

export type NotificationServices = object;

export function createNotificationServices(_dependencies: Dependencies): NotificationServices {
  return {};
}

export const notificationsModule: ApiModule = { routerFactories: [], operations: [] };
