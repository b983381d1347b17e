import { assertStaff, type AuthenticatedUser } from '../../common/access.js';
import type { Creation } from '../../common/creation.js';
import { NotFoundError } from '../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../common/pagination.js';
import { assertCurrentVersion } from '../../common/versions.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { PushService } from '../notifications/push.service.js';
import { LISTED_TOPICS_MAX_COUNT } from './articles.limits.js';
import {
  deleteArticleRow,
  findArticle,
  findEqualTopic,
  getArticleByClientId,
  insertArticle,
  listArticlePage,
  listTopicNames,
  lockArticle,
  updateArticleRow,
  type ArticleRow,
} from './articles.repository.js';
import {
  articleCursorSchema,
  type Article,
  type ArticleCursor,
  type CreateArticleBody,
  type ListArticlesQuery,
  type UpdateArticleBody,
} from './articles.schemas.js';

function toArticle({ id, topic, title, body, updatedAt, version }: ArticleRow): Article {
  return { id, topic, title, body, updatedAt: updatedAt.toISOString(), version };
}

function toCursor({ rank, topic, title, id }: ArticleCursor): ArticleCursor {
  return { rank, topic, title, id };
}

/** Everyone reads articles, and city staff write them. */
export class ArticleService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly pushService: PushService,
  ) {}

  async listArticles(query: ListArticlesQuery): Promise<Page<Article>> {
    const rows = await listArticlePage(this.dependencies.db, {
      ...query,
      cursor: decodeCursor(query.cursor, articleCursorSchema),
      limit: query.limit + 1,
    });
    const page = createPage(rows, query.limit, toCursor);
    return { ...page, items: page.items.map(toArticle) };
  }

  listTopics(): Promise<string[]> {
    return listTopicNames(this.dependencies.db, LISTED_TOPICS_MAX_COUNT);
  }

  async getArticle(id: string): Promise<Article> {
    const row = await findArticle(this.dependencies.db, id);
    if (!row) {
      throw new NotFoundError('Article', id);
    }
    return toArticle(row);
  }

  /** Returns the original article when `body.clientId` is replayed. */
  async createArticle(
    user: AuthenticatedUser,
    body: CreateArticleBody,
  ): Promise<Creation<Article>> {
    const { db, clock } = this.dependencies;
    assertStaff(user, 'city');
    const topic = await this.resolveTopic(body.topic, null);
    const values = { ...body, topic, authorId: user.id, updatedAt: clock.now() };

    return db.transaction().execute(async transaction => {
      const insertedRow = await insertArticle(transaction, values);
      const row = insertedRow ?? (await getArticleByClientId(transaction, user.id, body.clientId));
      await this.broadcastChange(transaction);
      return { record: toArticle(row), isReplay: !insertedRow };
    });
  }

  async updateArticle(
    user: AuthenticatedUser,
    id: string,
    { version, ...fields }: UpdateArticleBody,
  ): Promise<Article> {
    const { db, clock } = this.dependencies;
    assertStaff(user, 'city');
    const topic = await this.resolveTopic(fields.topic, id);
    const values = { ...fields, topic, updatedAt: clock.now() };

    return db.transaction().execute(async transaction => {
      const row = await lockArticle(transaction, id);
      if (!row) {
        throw new NotFoundError('Article', id);
      }
      assertCurrentVersion(row, version);
      await this.broadcastChange(transaction);
      return toArticle(await updateArticleRow(transaction, id, values));
    });
  }

  async deleteArticle(user: AuthenticatedUser, id: string): Promise<void> {
    assertStaff(user, 'city');
    await this.dependencies.db.transaction().execute(async transaction => {
      if (!(await deleteArticleRow(transaction, id))) {
        throw new NotFoundError('Article', id);
      }
      await this.broadcastChange(transaction);
    });
  }

  private broadcastChange(transaction: Transaction): Promise<void> {
    return this.pushService.broadcastChange(transaction, {
      audience: 'everyone',
      topic: 'articles',
    });
  }

  /** Adopts the case of an existing topic, so that "transport" joins the group "Transport". */
  private async resolveTopic(topic: string, articleId: string | null): Promise<string> {
    return (await findEqualTopic(this.dependencies.db, topic, articleId)) ?? topic;
  }
}
