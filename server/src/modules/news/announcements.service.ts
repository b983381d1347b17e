import { sectionSchema } from '../../common/schemas.js';
import type { MembershipRole } from '../../database/schema.generated.js';
import type { Dependencies } from '../../dependencies.js';
import type { MembershipService } from '../memberships/members/memberships.service.js';
import type { NotificationService } from '../notifications/notifications.service.js';
import { listClassReaderIds } from './announcementClasses.repository.js';
import { composeNotifications } from './announcementMessages.js';
import {
  advanceDelivery,
  deleteDelivery,
  findDelivery,
  listDeliveries,
  type Delivery,
} from './announcements.repository.js';
import { findNewsItem, lockNewsItem, type NewsRow } from './news.repository.js';
import { listReadUserIds } from './readership.repository.js';

// An edit or a removal waits for at most one batch.
const BATCH_SIZE = 1000;

const RECIPIENT_ROLES: MembershipRole[] = ['member', 'parent', 'executor', 'staff', 'manager'];

export class AnnouncementService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly membershipService: MembershipService,
    private readonly notificationService: NotificationService,
  ) {}

  /** Notifies each recipient once, also when runs overlap or one is interrupted. */
  async deliverAnnouncements(): Promise<void> {
    for (const delivery of await listDeliveries(this.dependencies.db)) {
      await this.deliverAnnouncement(delivery);
    }
  }

  /** Returns the sorted ids of the current audience without the author, and of those yet to read it. */
  async listRecipients(
    announcement: NewsRow,
  ): Promise<{ recipientIds: string[]; unreadIds: string[] }> {
    const [audienceIds, readUserIds] = await Promise.all([
      this.listAudienceIds(announcement),
      listReadUserIds(this.dependencies.db, announcement.id),
    ]);
    const readIds = new Set(readUserIds);
    const recipientIds = audienceIds.filter(userId => userId !== announcement.authorId).sort();
    return { recipientIds, unreadIds: recipientIds.filter(userId => !readIds.has(userId)) };
  }

  /** A city announcement goes to the members of every section. */
  private async listAudienceIds({ id, section, classNames }: NewsRow): Promise<string[]> {
    const { db } = this.dependencies;
    if (classNames.length > 0) {
      return listClassReaderIds(db, id);
    }
    const sections = section === 'city' ? sectionSchema.options : [section];
    const idsBySection = await Promise.all(
      sections.map(name => this.membershipService.listSectionUserIds(db, name, RECIPIENT_ROLES)),
    );
    return [...new Set(idsBySection.flat())];
  }

  private async deliverAnnouncement(delivery: Delivery): Promise<void> {
    const announcement = await findNewsItem(this.dependencies.db, delivery.newsItemId);
    if (!announcement) {
      return;
    }
    const { recipientIds, unreadIds } = await this.listRecipients(announcement);
    const userIds = delivery.isReminder ? unreadIds : recipientIds;
    let isFinished = false;
    while (!isFinished) {
      ({ isFinished } = await this.deliverNextBatch(delivery, userIds));
    }
  }

  private deliverNextBatch(
    delivery: Delivery,
    recipientIds: string[],
  ): Promise<{ isFinished: boolean }> {
    const { newsItemId } = delivery;
    return this.dependencies.db.transaction().execute(async transaction => {
      // The lock serializes this batch with other runs, and with an edit or a removal.
      const announcement = await lockNewsItem(transaction, newsItemId);
      const progress = await findDelivery(transaction, delivery);
      if (!announcement || !progress) {
        return { isFinished: true };
      }

      const userIds = recipientIds
        .filter(userId => progress.lastUserId === null || userId > progress.lastUserId)
        .slice(0, BATCH_SIZE);
      const lastUserId = userIds.at(-1);
      if (lastUserId === undefined) {
        await deleteDelivery(transaction, newsItemId);
        return { isFinished: true };
      }

      const drafts = composeNotifications(announcement, userIds, delivery);
      await this.notificationService.createNotifications(transaction, drafts);
      await advanceDelivery(transaction, newsItemId, lastUserId);
      return { isFinished: false };
    });
  }
}
