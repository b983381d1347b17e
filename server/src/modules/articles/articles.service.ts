import { assertStaff, type AuthenticatedUser } from '../../common/access.js';
import { NotFoundError } from '../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../common/pagination.js';
import { RateLimiter } from '../../common/rateLimiter.js';
import type { Dependencies } from '../../dependencies.js';
import { ARTICLE_WRITES_PER_USER, LISTED_TOPICS_MAX_COUNT } from './articles.limits.js';
import {
  deleteArticleRow,
  findArticle,
  findEqualTopic,
  insertArticle,
  listArticlePage,
  listTopicNames,
  updateArticleRow,
  type ArticleRow,
} from './articles.repository.js';
import {
  articleCursorSchema,
  type Article,
  type ArticleCursor,
  type ArticleFields,
  type CreateArticleBody,
  type ListArticlesQuery,
} from './articles.schemas.js';

function toArticle({ id, topic, title, body, updatedAt }: ArticleRow): Article {
  return { id, topic, title, body, updatedAt: updatedAt.toISOString() };
}

function toCursor({ rank, topic, title, id }: ArticleCursor): ArticleCursor {
  return { rank, topic, title, id };
}

/** Everyone reads articles, and city staff write them. */
export class ArticleService {
  private readonly writeLimiter: RateLimiter;

  constructor(private readonly dependencies: Dependencies) {
    this.writeLimiter = new RateLimiter(dependencies.pool, ARTICLE_WRITES_PER_USER);
  }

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
  async createArticle(user: AuthenticatedUser, body: CreateArticleBody): Promise<Article> {
    const { db, clock } = this.dependencies;
    await this.authorizeWrite(user);
    const topic = await this.resolveTopic(body.topic, null);
    const values = { ...body, topic, authorId: user.id, updatedAt: clock.now() };
    return toArticle(await insertArticle(db, values));
  }

  async updateArticle(
    user: AuthenticatedUser,
    id: string,
    fields: ArticleFields,
  ): Promise<Article> {
    const { db, clock } = this.dependencies;
    await this.authorizeWrite(user);
    const topic = await this.resolveTopic(fields.topic, id);
    const row = await updateArticleRow(db, id, { ...fields, topic, updatedAt: clock.now() });
    if (!row) {
      throw new NotFoundError('Article', id);
    }
    return toArticle(row);
  }

  async deleteArticle(user: AuthenticatedUser, id: string): Promise<void> {
    await this.authorizeWrite(user);
    if (!(await deleteArticleRow(this.dependencies.db, id))) {
      throw new NotFoundError('Article', id);
    }
  }

  private async authorizeWrite(user: AuthenticatedUser): Promise<void> {
    assertStaff(user, 'city');
    await this.writeLimiter.countRequest(user.id);
  }

  /** Adopts the case of an existing topic, so that "transport" joins the group "Transport". */
  private async resolveTopic(topic: string, articleId: string | null): Promise<string> {
    return (await findEqualTopic(this.dependencies.db, topic, articleId)) ?? topic;
  }
}
