import { sectionSchema } from '../../common/schemas.js';
import type { MembershipRole } from '../../database/schema.generated.js';
import type { Dependencies } from '../../dependencies.js';
import type { MembershipService } from '../memberships/members/memberships.service.js';
import type { NotificationService } from '../notifications/notifications.service.js';
import { composeNotifications } from './announcementMessages.js';
import {
  advanceDelivery,
  deleteDelivery,
  findDelivery,
  listUndeliveredIds,
} from './announcements.repository.js';
import { findNewsItem, lockNewsItem, type NewsRow } from './news.repository.js';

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
    for (const newsItemId of await listUndeliveredIds(this.dependencies.db)) {
      await this.deliverAnnouncement(newsItemId);
    }
  }

  private async deliverAnnouncement(newsItemId: string): Promise<void> {
    const announcement = await findNewsItem(this.dependencies.db, newsItemId);
    if (!announcement) {
      return;
    }
    const recipientIds = await this.listRecipientIds(announcement);
    let isFinished = false;
    while (!isFinished) {
      ({ isFinished } = await this.deliverNextBatch(newsItemId, recipientIds));
    }
  }

  /** Returns sorted ids. A city announcement goes to the members of every section. */
  private async listRecipientIds({ section, authorId }: NewsRow): Promise<string[]> {
    const sections = section === 'city' ? sectionSchema.options : [section];
    const idsBySection = await Promise.all(
      sections.map(name =>
        this.membershipService.listSectionUserIds(this.dependencies.db, name, RECIPIENT_ROLES),
      ),
    );
    return [...new Set(idsBySection.flat())].filter(userId => userId !== authorId).sort();
  }

  private deliverNextBatch(
    newsItemId: string,
    recipientIds: string[],
  ): Promise<{ isFinished: boolean }> {
    return this.dependencies.db.transaction().execute(async transaction => {
      // The lock serializes this batch with other runs, and with an edit or a removal.
      const announcement = await lockNewsItem(transaction, newsItemId);
      const delivery = await findDelivery(transaction, newsItemId);
      if (!announcement || !delivery) {
        return { isFinished: true };
      }

      const userIds = recipientIds
        .filter(userId => delivery.lastUserId === null || userId > delivery.lastUserId)
        .slice(0, BATCH_SIZE);
      const lastUserId = userIds.at(-1);
      if (lastUserId === undefined) {
        await deleteDelivery(transaction, newsItemId);
        return { isFinished: true };
      }

      const drafts = composeNotifications(announcement, userIds);
      await this.notificationService.createNotifications(transaction, drafts);
      await advanceDelivery(transaction, newsItemId, lastUserId);
      return { isFinished: false };
    });
  }
}
