import type { AuthenticatedUser } from '../../common/access.js';
import { getToday } from '../../common/dates.js';
import { ConflictError, NotFoundError } from '../../common/errors.js';
import type { Dependencies } from '../../dependencies.js';
import { hasDelivery, insertDelivery } from './announcements.repository.js';
import type { AnnouncementService } from './announcements.service.js';
import { authorizeRead, authorizeWrite } from './news.access.js';
import { findNewsItem, lockNewsItem, type NewsRow } from './news.repository.js';
import type { Readership } from './news.schemas.js';
import {
  countUnreachedStudents,
  findLastReminderDate,
  insertRead,
  insertReminder,
} from './readership.repository.js';

function assertAnnouncement({ id, kind }: NewsRow): void {
  if (kind !== 'announcement') {
    throw new NotFoundError('Announcement', id);
  }
}

/** Counts who has opened an announcement, and reminds the rest. */
export class ReadershipService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly announcementService: AnnouncementService,
  ) {}

  async markRead(user: AuthenticatedUser, id: string): Promise<void> {
    const { db } = this.dependencies;
    assertAnnouncement(await authorizeRead(db, user, id, await findNewsItem(db, id)));
    await insertRead(db, id, user.id);
  }

  async getReadership(user: AuthenticatedUser, id: string): Promise<Readership> {
    const { db } = this.dependencies;
    const row = await authorizeWrite(db, user, id, await findNewsItem(db, id));
    assertAnnouncement(row);
    const { recipientIds, unreadIds } = await this.announcementService.listRecipients(row);
    return {
      recipientCount: recipientIds.length,
      readCount: recipientIds.length - unreadIds.length,
      unreachedStudentCount: row.section === 'school' ? await countUnreachedStudents(db, row) : 0,
      lastRemindedOn: await findLastReminderDate(db, id),
    };
  }

  /** A job notifies those who have not read it. A second call on the same day sends nothing. */
  async sendReminder(user: AuthenticatedUser, id: string): Promise<void> {
    const today = getToday(this.dependencies);
    await this.dependencies.db.transaction().execute(async transaction => {
      const row = await authorizeWrite(transaction, user, id, await lockNewsItem(transaction, id));
      assertAnnouncement(row);
      if ((await findLastReminderDate(transaction, id)) === today) {
        return;
      }
      if (await hasDelivery(transaction, id)) {
        throw new ConflictError('delivery_in_progress', `Announcement ${id} is being delivered`);
      }
      await insertReminder(transaction, id, today);
      await insertDelivery(transaction, { newsItemId: id, isReminder: true });
    });
  }
}
