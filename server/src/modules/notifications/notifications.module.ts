import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import { EmailRejectionService } from './emailRejections.service.js';
import { EmailService } from './emails.service.js';
import { createNotificationJobs } from './notifications.jobs.js';
import { createNotificationsRouter } from './notifications.routes.js';
import { NotificationService } from './notifications.service.js';
import { PollRegistry } from './pollRegistry.js';
import { NotificationPreferenceService } from './preferences.service.js';
import { PushService } from './push.service.js';
import { PushListener } from './pushListener.js';

export function createNotificationsModule(dependencies: Dependencies, middleware: Middleware) {
  const pollRegistry = new PollRegistry(dependencies.pool);
  const pushService = new PushService(dependencies, pollRegistry);
  const emailRejectionService = new EmailRejectionService(dependencies, pushService);
  const emailService = new EmailService(dependencies, emailRejectionService);
  const notificationPreferenceService = new NotificationPreferenceService(
    dependencies,
    pushService,
  );
  const notificationService = new NotificationService(dependencies, pushService, emailService);
  return {
    services: {
      emailService,
      notificationService,
      pollRegistry,
      pushListener: new PushListener(dependencies, pollRegistry),
      pushService,
    },
    routers: [
      createNotificationsRouter(
        middleware,
        notificationPreferenceService,
        notificationService,
        pushService,
      ),
    ],
    jobs: createNotificationJobs(
      emailRejectionService,
      emailService,
      notificationService,
      pushService,
    ),
  };
}

export type NotificationServices = ReturnType<typeof createNotificationsModule>['services'];
