import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import { AnnouncementService } from './announcements.service.js';
import { createNewsJobs } from './news.jobs.js';
import { newsOperations } from './news.openapi.js';
import { createNewsRouter } from './news.routes.js';
import { NewsService } from './news.service.js';

export type NewsServices = { announcementService: AnnouncementService; newsService: NewsService };

export function createNewsServices(
  dependencies: Dependencies,
  {
    membershipService,
    notificationService,
    pushService,
  }: MembershipServices & NotificationServices,
): NewsServices {
  return {
    announcementService: new AnnouncementService(
      dependencies,
      membershipService,
      notificationService,
    ),
    newsService: new NewsService(dependencies, notificationService, pushService),
  };
}

export const newsModule: ApiModule = {
  routerFactories: [createNewsRouter],
  operations: newsOperations,
  createJobs: createNewsJobs,
};
