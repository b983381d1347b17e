import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import type { FileServices } from '../files/files.module.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { UserServices } from '../users/users.module.js';
import { ChatLifecycleService } from './chatLifecycle.service.js';
import { ChatNotifier } from './chatNotifier.js';
import { createChatJobs } from './chats.jobs.js';
import { MessageReportService } from './messageReports.service.js';
import { createMessagesRouter } from './messages.routes.js';
import { MessageService } from './messages.service.js';
import { ReadMarkService } from './readMarks.service.js';
import { ThreadContactService } from './threadContacts.service.js';
import { createThreadsRouter } from './threads.routes.js';
import { ThreadService } from './threads.service.js';

export function createChatsModule(
  dependencies: Dependencies,
  middleware: Middleware,
  services: FileServices & MembershipServices & NotificationServices & UserServices,
) {
  const { fileService, userService } = services;
  const notifier = new ChatNotifier(services);
  const chatLifecycleService = new ChatLifecycleService(dependencies, services, notifier);
  const messageReportService = new MessageReportService(dependencies, fileService, notifier);
  const messageService = new MessageService(dependencies, services, notifier);
  const readMarkService = new ReadMarkService(dependencies, notifier);
  const threadContactService = new ThreadContactService(dependencies, userService);
  const threadService = new ThreadService(dependencies);
  return {
    services: {
      chatLifecycleService,
      messageReportService,
      messageService,
      readMarkService,
      threadContactService,
      threadService,
    },
    routers: [
      createThreadsRouter(middleware, readMarkService, threadContactService, threadService),
      createMessagesRouter(middleware, messageReportService, messageService),
    ],
    jobs: createChatJobs(chatLifecycleService),
  };
}

export type ChatServices = ReturnType<typeof createChatsModule>['services'];
