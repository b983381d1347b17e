import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';
import { chatOperations } from './chats.openapi.js';

export type ChatServices = object;

export function createChatServices(_dependencies: Dependencies, _services: object): ChatServices {
  return {};
}

export const chatsModule: ApiModule = { routerFactories: [], operations: chatOperations };
