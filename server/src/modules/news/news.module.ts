import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import { AnnouncementLifecycleService } from './announcementLifecycle.service.js';
import { AnnouncementService } from './announcements.service.js';
import { createNewsJobs } from './news.jobs.js';
import { createNewsRouter } from './news.routes.js';
import { NewsService } from './news.service.js';
import { createReadershipRouter } from './readership.routes.js';
import { ReadershipService } from './readership.service.js';

export function createNewsModule(
  dependencies: Dependencies,
  middleware: Middleware,
  services: MembershipServices & NotificationServices,
) {
  const { membershipService, notificationService } = services;
  const announcementService = new AnnouncementService(
    dependencies,
    membershipService,
    notificationService,
  );
  const announcementLifecycleService = new AnnouncementLifecycleService(notificationService);
  const newsService = new NewsService(dependencies, services);
  const readershipService = new ReadershipService(dependencies, announcementService);
  return {
    services: { announcementLifecycleService, announcementService, newsService, readershipService },
    routers: [
      createNewsRouter(middleware, newsService),
      createReadershipRouter(middleware, readershipService),
    ],
    jobs: createNewsJobs(announcementService),
  };
}

export type NewsServices = ReturnType<typeof createNewsModule>['services'];
