import type { AuthenticatedUser } from '../../common/access.js';
import type { BillingServices } from '../billing/billing.module.js';
import type { NewsServices } from '../news/news.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { UserServices } from '../users/users.module.js';
import type { Home } from './home.schemas.js';

const LATEST_NEWS_COUNT = 3;

export type FeatureServices = BillingServices & NewsServices & NotificationServices & UserServices;

export class HomeService {
  constructor(private readonly services: FeatureServices) {}

  async getHome(caller: AuthenticatedUser): Promise<Home> {
    const { invoiceService, newsService, notificationService, userService } = this.services;
    const [user, invoiceTotals, unreadCounts, newsPage] = await Promise.all([
      userService.getUser(caller.id),
      invoiceService.getTotals(caller, {}),
      notificationService.countUnread(caller.id),
      newsService.listItems(caller, { limit: LATEST_NEWS_COUNT }),
    ]);
    return { user, invoiceTotals, unreadCounts, latestNews: newsPage.items };
  }
}
