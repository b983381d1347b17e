import type { ApiModule } from '../../apiModule.js';
import { RateLimiter } from '../../common/rateLimiter.js';
import type { Dependencies } from '../../dependencies.js';
import type { FileServices } from '../files/files.module.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { UserServices } from '../users/users.module.js';
import { ChatLifecycleService } from './chatLifecycle.service.js';
import { ChatNotifier } from './chatNotifier.js';
import { createChatJobs } from './chats.jobs.js';
import { THREAD_ACTIONS_PER_USER } from './chats.limits.js';
import { chatOperations } from './chats.openapi.js';
import { MessageReportService } from './messageReports.service.js';
import { createMessagesRouter } from './messages.routes.js';
import { MessageService } from './messages.service.js';
import { ReadMarkService } from './readMarks.service.js';
import { ThreadContactService } from './threadContacts.service.js';
import { createThreadsRouter } from './threads.routes.js';
import { ThreadService } from './threads.service.js';

export type ChatServices = {
  chatLifecycleService: ChatLifecycleService;
  messageReportService: MessageReportService;
  messageService: MessageService;
  readMarkService: ReadMarkService;
  threadContactService: ThreadContactService;
  threadService: ThreadService;
};

export function createChatServices(
  dependencies: Dependencies,
  services: FileServices & MembershipServices & NotificationServices & UserServices,
): ChatServices {
  const { fileService, userService } = services;
  const notifier = new ChatNotifier(services);
  const limiter = new RateLimiter(dependencies.pool, THREAD_ACTIONS_PER_USER);
  return {
    chatLifecycleService: new ChatLifecycleService(dependencies, services, notifier),
    messageReportService: new MessageReportService(dependencies, fileService, notifier, limiter),
    messageService: new MessageService(dependencies, services, notifier),
    readMarkService: new ReadMarkService(dependencies, notifier, limiter),
    threadContactService: new ThreadContactService(dependencies, userService, limiter),
    threadService: new ThreadService(dependencies),
  };
}

export const chatsModule: ApiModule = {
  routerFactories: [createThreadsRouter, createMessagesRouter],
  operations: chatOperations,
  createJobs: createChatJobs,
};
