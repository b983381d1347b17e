import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';
import { EmailService } from './emails.service.js';
import { createNotificationJobs } from './notifications.jobs.js';
import { notificationOperations } from './notifications.openapi.js';
import { createNotificationsRouter } from './notifications.routes.js';
import { NotificationService } from './notifications.service.js';
import { PollRegistry } from './pollRegistry.js';
import { NotificationPreferenceService } from './preferences.service.js';
import { PushService } from './push.service.js';
import { PushListener } from './pushListener.js';

export type NotificationServices = {
  emailService: EmailService;
  notificationPreferenceService: NotificationPreferenceService;
  notificationService: NotificationService;
  pollRegistry: PollRegistry;
  pushListener: PushListener;
  pushService: PushService;
};

export function createNotificationServices(dependencies: Dependencies): NotificationServices {
  const emailService = new EmailService(dependencies);
  const pollRegistry = new PollRegistry();
  const pushService = new PushService(dependencies, pollRegistry);
  return {
    emailService,
    notificationPreferenceService: new NotificationPreferenceService(dependencies, pushService),
    notificationService: new NotificationService(dependencies, pushService, emailService),
    pollRegistry,
    pushListener: new PushListener(dependencies, pollRegistry),
    pushService,
  };
}

export const notificationsModule: ApiModule = {
  routerFactories: [createNotificationsRouter],
  operations: notificationOperations,
  createJobs: createNotificationJobs,
};
