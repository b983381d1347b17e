import type { AuthenticatedUser } from '../../common/access.js';
import { groupBy } from '../../common/collections.js';
import type { BillingServices } from '../billing/billing.module.js';
import type { ChatServices } from '../chats/chats.module.js';
import type { NewsServices } from '../news/news.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type {
  CategoryUnreadCount,
  NotificationCategory,
  UnreadCount,
} from '../notifications/notifications.schemas.js';
import type { OfferServices } from '../offers/offers.module.js';
import type { UserServices } from '../users/users.module.js';
import type { Home } from './home.schemas.js';

const LATEST_NEWS_COUNT = 3;

/** A tile counts a thread's unread messages and not its notification, and no hub shows memberships. */
const BELL_ONLY_CATEGORIES: NotificationCategory[] = ['messages', 'memberships'];

export type FeatureServices = BillingServices &
  ChatServices &
  NewsServices &
  NotificationServices &
  OfferServices &
  UserServices;

function sumBySection(counts: UnreadCount[]): UnreadCount[] {
  return [...groupBy(counts, ({ section }) => section)].map(([section, group]) => ({
    section,
    count: group.reduce((sum, { count }) => sum + count, 0),
  }));
}

export class HomeService {
  constructor(private readonly services: FeatureServices) {}

  async getHome(caller: AuthenticatedUser): Promise<Home> {
    const {
      invoiceService,
      newsService,
      notificationService,
      offerService,
      threadService,
      userService,
    } = this.services;
    const [user, invoiceTotals, notificationCounts, unreadMessages, newsPage, openOffers] =
      await Promise.all([
        userService.getUser(caller.id),
        invoiceService.getTotals(caller, {}),
        notificationService.countUnread(caller.id),
        threadService.countUnreadMessages(caller),
        newsService.listItems(caller, { limit: LATEST_NEWS_COUNT }),
        offerService.listOpenOffers(caller),
      ]);

    const categoryCounts: CategoryUnreadCount[] = [
      ...notificationCounts.filter(({ category }) => !BELL_ONLY_CATEGORIES.includes(category)),
      ...unreadMessages.sections
        .filter(({ ownCount }) => ownCount > 0)
        .map(
          ({ section, ownCount }) => ({ section, category: 'messages', count: ownCount }) as const,
        ),
    ];
    return {
      user,
      invoiceTotals,
      unreadCounts: sumBySection(notificationCounts),
      unreadMessages,
      tileCounts: sumBySection(categoryCounts),
      categoryCounts,
      latestNews: newsPage.items,
      openOffers: openOffers.length > 0 ? openOffers : undefined,
    };
  }
}
