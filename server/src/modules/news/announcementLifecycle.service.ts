import type { Transaction } from '../../database/connection.js';
import type { ClassSuccession } from '../memberships/promotions/promotionRules.js';
import type { NotificationService } from '../notifications/notifications.service.js';
import { moveAnnouncementClasses } from './announcementClasses.repository.js';
import { deleteUserReads } from './readership.repository.js';

/** The steps that the lifecycle module runs inside its own transactions. */
export class AnnouncementLifecycleService {
  constructor(private readonly notificationService: NotificationService) {}

  deleteUserData(transaction: Transaction, userId: string): Promise<void> {
    return deleteUserReads(transaction, userId);
  }

  /** Gives each class's announcements to its successor. Only staff read one that has no class left. */
  async applyPromotion(transaction: Transaction, successions: ClassSuccession[]): Promise<void> {
    const refIds = await moveAnnouncementClasses(transaction, successions);
    await this.notificationService.deleteRecordNotifications(transaction, {
      refIds,
      topic: 'news',
    });
  }
}
