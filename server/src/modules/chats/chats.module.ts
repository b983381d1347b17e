import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import type { FileServices } from '../files/files.module.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { UserServices } from '../users/users.module.js';
import { createBlocksRouter } from './blocks.routes.js';
import { BlockService } from './blocks.service.js';
import { ChatLifecycleService } from './chatLifecycle.service.js';
import { ChatNotifier } from './chatNotifier.js';
import { createChatJobs } from './chats.jobs.js';
import { MessageReportService } from './messageReports.service.js';
import { createMessagesRouter } from './messages.routes.js';
import { MessageService } from './messages.service.js';
import { ReadMarkService } from './readMarks.service.js';
import { ThreadRecipientService } from './recipients.service.js';
import { ThreadContactService } from './threadContacts.service.js';
import { createThreadsRouter } from './threads.routes.js';
import { ThreadService } from './threads.service.js';
import { UnreadEmailService } from './unreadEmails.service.js';

export function createChatsModule(
  dependencies: Dependencies,
  middleware: Middleware,
  services: FileServices & MembershipServices & NotificationServices & UserServices,
) {
  const { fileService, userService } = services;
  const notifier = new ChatNotifier(services);
  const blockService = new BlockService(dependencies, notifier);
  const chatLifecycleService = new ChatLifecycleService(dependencies, services, notifier);
  const messageReportService = new MessageReportService(dependencies, fileService, notifier);
  const messageService = new MessageService(dependencies, services, notifier);
  const readMarkService = new ReadMarkService(dependencies, notifier);
  const threadContactService = new ThreadContactService(dependencies, userService);
  const threadRecipientService = new ThreadRecipientService(dependencies);
  const threadService = new ThreadService(dependencies);
  const unreadEmailService = new UnreadEmailService(dependencies, services);
  return {
    services: {
      blockService,
      chatLifecycleService,
      messageReportService,
      messageService,
      readMarkService,
      threadContactService,
      threadRecipientService,
      threadService,
      unreadEmailService,
    },
    routers: [
      createThreadsRouter(
        middleware,
        readMarkService,
        threadContactService,
        threadRecipientService,
        threadService,
      ),
      createMessagesRouter(middleware, messageReportService, messageService),
      createBlocksRouter(middleware, blockService),
    ],
    jobs: createChatJobs(chatLifecycleService, unreadEmailService),
  };
}

export type ChatServices = ReturnType<typeof createChatsModule>['services'];
