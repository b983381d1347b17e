import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import { AnnouncementService } from './announcements.service.js';
import { createNewsJobs } from './news.jobs.js';
import { createNewsRouter } from './news.routes.js';
import { NewsService } from './news.service.js';

export function createNewsModule(
  dependencies: Dependencies,
  middleware: Middleware,
  services: MembershipServices & NotificationServices,
) {
  const { membershipService, notificationService, pushService } = services;
  const announcementService = new AnnouncementService(
    dependencies,
    membershipService,
    notificationService,
  );
  const newsService = new NewsService(dependencies, notificationService, pushService);
  return {
    services: { announcementService, newsService },
    routers: [createNewsRouter(middleware, newsService)],
    jobs: createNewsJobs(announcementService),
  };
}

export type NewsServices = ReturnType<typeof createNewsModule>['services'];
