import type { AuthenticatedUser } from '../../common/access.js';
import type { Creation } from '../../common/creation.js';
import { createPage, decodeCursor, type Page } from '../../common/pagination.js';
import { RateLimiter } from '../../common/rateLimiter.js';
import { assertCurrentVersion } from '../../common/versions.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import { insertAnnouncementClasses, listClassReaderIds } from './announcementClasses.repository.js';
import { insertDelivery } from './announcements.repository.js';
import {
  assertClassesReachable,
  assertNewsReader,
  assertPublisher,
  authorizeRead,
  authorizeWrite,
  getClassScope,
  listReadableSections,
} from './news.access.js';
import { ANNOUNCEMENTS_PER_USER } from './news.limits.js';
import {
  deleteNewsRow,
  findNewsItem,
  getNewsItemByClientId,
  insertNewsItem,
  listNewsPage,
  lockNewsItem,
  updateNewsRow,
  type NewsRow,
} from './news.repository.js';
import {
  newsCursorSchema,
  type CreateNewsBody,
  type ListNewsQuery,
  type NewsItem,
  type UpdateNewsBody,
} from './news.schemas.js';

function toNewsItem(
  { authorId, publishedAt, editedAt, ...fields }: NewsRow,
  user: AuthenticatedUser | null,
): NewsItem {
  return {
    ...fields,
    isAuthor: authorId === user?.id,
    publishedAt: publishedAt.toISOString(),
    editedAt: editedAt?.toISOString() ?? null,
  };
}

export class NewsService {
  private readonly announcementLimiter: RateLimiter;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: MembershipServices & NotificationServices,
  ) {
    this.announcementLimiter = new RateLimiter(dependencies.pool, ANNOUNCEMENTS_PER_USER);
  }

  async listItems(user: AuthenticatedUser | null, query: ListNewsQuery): Promise<Page<NewsItem>> {
    const sections = query.section ? [query.section].flat() : listReadableSections(user);
    assertNewsReader(user, sections);
    const rows = await listNewsPage(this.dependencies.db, {
      sections: [...new Set(sections)],
      classScope: getClassScope(user),
      kind: query.kind,
      cursor: decodeCursor(query.cursor, newsCursorSchema),
      limit: query.limit + 1,
    });
    const items = rows.map(row => toNewsItem(row, user));
    return createPage(items, query.limit, ({ publishedAt, id }) => ({ publishedAt, id }));
  }

  async getItem(user: AuthenticatedUser | null, id: string): Promise<NewsItem> {
    const { db } = this.dependencies;
    return toNewsItem(await authorizeRead(db, user, id, await findNewsItem(db, id)), user);
  }

  /** Returns the original item when `body.clientId` is replayed. A job notifies the members. */
  async publishItem(user: AuthenticatedUser, body: CreateNewsBody): Promise<Creation<NewsItem>> {
    const { db, clock } = this.dependencies;
    const { classIds = [], ...fields } = body;
    const isAnnouncement = body.kind === 'announcement';
    assertPublisher(user, body);
    if (isAnnouncement) {
      await this.announcementLimiter.countRequest(user.id);
    }

    return db.transaction().execute(async transaction => {
      const classes = await this.services.classService.lockReferencedClasses(transaction, classIds);
      assertClassesReachable(user, classIds, classes);
      const insertedRow = await insertNewsItem(transaction, {
        ...fields,
        classNames: classes.map(({ name }) => name),
        authorId: user.id,
        publishedAt: clock.now(),
      });
      const row = await getNewsItemByClientId(transaction, user.id, body.clientId);
      if (insertedRow && isAnnouncement) {
        await insertAnnouncementClasses(transaction, row, classIds);
        await insertDelivery(transaction, { newsItemId: row.id, isReminder: false });
      }
      await this.publishChange(transaction, row);
      return { record: toNewsItem(row, user), isReplay: !insertedRow };
    });
  }

  /** An edited announcement updates its notifications, and alerts nobody again. */
  async updateItem(
    user: AuthenticatedUser,
    id: string,
    { version, ...text }: UpdateNewsBody,
  ): Promise<NewsItem> {
    const { db, clock } = this.dependencies;

    return db.transaction().execute(async transaction => {
      const row = await authorizeWrite(transaction, user, id, await lockNewsItem(transaction, id));
      if (text.title === row.title && text.body === row.body) {
        return toNewsItem(row, user);
      }
      assertCurrentVersion(row, version);
      const values = { ...text, editedAt: clock.now() };
      const updatedRow = await updateNewsRow(transaction, id, values);
      await this.publishChange(transaction, row);
      if (text.title !== row.title) {
        await this.services.notificationService.renameRecordNotifications(transaction, {
          refId: id,
          topic: 'news',
          subject: text.title,
        });
      }
      return toNewsItem({ ...row, ...values, ...updatedRow }, user);
    });
  }

  async deleteItem(user: AuthenticatedUser, id: string): Promise<void> {
    await this.dependencies.db.transaction().execute(async transaction => {
      const row = await authorizeWrite(transaction, user, id, await lockNewsItem(transaction, id));
      await this.publishChange(transaction, row);
      await deleteNewsRow(transaction, id);
      await this.services.notificationService.deleteRecordNotifications(transaction, {
        refIds: [id],
        topic: 'news',
      });
    });
  }

  private async publishChange(
    transaction: Transaction,
    { id, section, classNames }: NewsRow,
  ): Promise<void> {
    const { pushService } = this.services;
    const topic = 'news';
    if (classNames.length > 0) {
      const userIds = await listClassReaderIds(transaction, id);
      await pushService.publishChange(transaction, { userIds, topic });
      await pushService.broadcastChange(transaction, { audience: 'staff:school', topic });
    } else {
      const audience = section === 'city' ? 'everyone' : (`section:${section}` as const);
      await pushService.broadcastChange(transaction, { audience, topic });
    }
  }
}
