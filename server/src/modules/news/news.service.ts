import { assertStaff, type AuthenticatedUser } from '../../common/access.js';
import type { Creation } from '../../common/creation.js';
import { NotFoundError } from '../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../common/pagination.js';
import { RateLimiter } from '../../common/rateLimiter.js';
import { assertCurrentVersion } from '../../common/versions.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { NotificationService } from '../notifications/notifications.service.js';
import type { PushService } from '../notifications/push.service.js';
import { insertDelivery } from './announcements.repository.js';
import {
  assertNewsReader,
  canReadNews,
  getNewsAudience,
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
  type NewsSection,
  type UpdateNewsBody,
} from './news.schemas.js';

function toNewsItem({ authorId, publishedAt, editedAt, ...fields }: NewsRow): NewsItem {
  return {
    ...fields,
    publishedAt: publishedAt.toISOString(),
    editedAt: editedAt?.toISOString() ?? null,
  };
}

async function lockEditableItem(
  transaction: Transaction,
  user: AuthenticatedUser,
  id: string,
): Promise<NewsRow> {
  const row = await lockNewsItem(transaction, id);
  if (!row || !canReadNews(user, row.section)) {
    throw new NotFoundError('News item', id);
  }
  assertStaff(user, row.section);
  return row;
}

export class NewsService {
  private readonly announcementLimiter: RateLimiter;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly notificationService: NotificationService,
    private readonly pushService: PushService,
  ) {
    this.announcementLimiter = new RateLimiter(dependencies.pool, ANNOUNCEMENTS_PER_USER);
  }

  async listItems(user: AuthenticatedUser | null, query: ListNewsQuery): Promise<Page<NewsItem>> {
    const sections = query.section ? [query.section].flat() : listReadableSections(user);
    assertNewsReader(user, sections);
    const rows = await listNewsPage(this.dependencies.db, {
      sections: [...new Set(sections)],
      kind: query.kind,
      cursor: decodeCursor(query.cursor, newsCursorSchema),
      limit: query.limit + 1,
    });
    const items = rows.map(toNewsItem);
    return createPage(items, query.limit, ({ publishedAt, id }) => ({ publishedAt, id }));
  }

  async getItem(user: AuthenticatedUser | null, id: string): Promise<NewsItem> {
    const row = await findNewsItem(this.dependencies.db, id);
    if (!row || !canReadNews(user, row.section)) {
      throw new NotFoundError('News item', id);
    }
    return toNewsItem(row);
  }

  /** Returns the original item when `body.clientId` is replayed. A job notifies the members. */
  async publishItem(user: AuthenticatedUser, body: CreateNewsBody): Promise<Creation<NewsItem>> {
    const { db, clock } = this.dependencies;
    const isAnnouncement = body.kind === 'announcement';
    assertStaff(user, body.section);
    if (isAnnouncement) {
      await this.announcementLimiter.countRequest(user.id);
    }

    return db.transaction().execute(async transaction => {
      const values = { ...body, authorId: user.id, publishedAt: clock.now() };
      const insertedRow = await insertNewsItem(transaction, values);
      if (insertedRow && isAnnouncement) {
        await insertDelivery(transaction, insertedRow.id);
      }
      const row = await getNewsItemByClientId(transaction, user.id, body.clientId);
      await this.broadcastChange(transaction, row.section);
      return { record: toNewsItem(row), isReplay: !insertedRow };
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
      const row = await lockEditableItem(transaction, user, id);
      if (text.title === row.title && text.body === row.body) {
        return toNewsItem(row);
      }
      assertCurrentVersion(row, version);
      const values = { ...text, editedAt: clock.now() };
      const updatedRow = await updateNewsRow(transaction, id, values);
      await this.broadcastChange(transaction, row.section);
      if (text.title !== row.title) {
        await this.notificationService.renameRecordNotifications(transaction, {
          refId: id,
          topic: 'news',
          subject: text.title,
        });
      }
      return toNewsItem({ ...row, ...values, ...updatedRow });
    });
  }

  async deleteItem(user: AuthenticatedUser, id: string): Promise<void> {
    await this.dependencies.db.transaction().execute(async transaction => {
      const row = await lockEditableItem(transaction, user, id);
      await deleteNewsRow(transaction, id);
      await this.broadcastChange(transaction, row.section);
      await this.notificationService.deleteRecordNotifications(transaction, {
        refIds: [id],
        topic: 'news',
      });
    });
  }

  private broadcastChange(transaction: Transaction, section: NewsSection): Promise<void> {
    const audience = getNewsAudience(section);
    return this.pushService.broadcastChange(transaction, { audience, topic: 'news' });
  }
}
