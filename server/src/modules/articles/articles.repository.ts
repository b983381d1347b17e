import { sql, type Insertable } from 'kysely';
import type { Database, Transaction } from '../../database/connection.js';
import type { Articles } from '../../database/schema.generated.js';
import { matchSearch } from '../../database/textSearch.js';
import type {
  Article,
  ArticleCursor,
  ArticleFields,
  ListArticlesQuery,
} from './articles.schemas.js';

export type ArticleRow = Omit<Article, 'updatedAt'> & { updatedAt: Date };

type ArticleFilter = Omit<ListArticlesQuery, 'cursor'> & { cursor: ArticleCursor | undefined };

const ARTICLE_COLUMNS = ['id', 'topic', 'title', 'body', 'updatedAt', 'version'] as const;

/** Sorts by rank, topic and title. The rank is 1 when `search` does not match the title, else 0. */
export function listArticlePage(
  db: Database,
  { topic, search, cursor, limit }: ArticleFilter,
): Promise<(ArticleRow & { rank: number })[]> {
  const rank = search
    ? sql<number>`case when ${matchSearch('titleVector', search)} then 0 else 1 end`
    : sql<number>`0`;

  let query = db.selectFrom('articles').select(ARTICLE_COLUMNS).select(rank.as('rank'));
  if (topic) {
    query = query.where('topic', '=', topic);
  }
  if (search) {
    query = query.where(matchSearch('searchVector', search));
  }
  if (cursor) {
    const position = sql.join([cursor.topic, cursor.title, cursor.id]);
    // Without a search the rank is omitted, so that the comparison can use the topic index.
    query = query.where(
      search
        ? sql<boolean>`(${rank}, topic, title, id) > (${cursor.rank}, ${position})`
        : sql<boolean>`(topic, title, id) > (${position})`,
    );
  }
  return query
    .orderBy('rank')
    .orderBy('topic')
    .orderBy('title')
    .orderBy('id')
    .limit(limit)
    .execute();
}

export async function listTopicNames(db: Database, limit: number): Promise<string[]> {
  const rows = await db
    .selectFrom('articles')
    .select('topic')
    .distinct()
    .orderBy('topic')
    .limit(limit)
    .execute();
  return rows.map(row => row.topic);
}

/** Finds the topic that equals `topic` ignoring case, among the articles other than `excludedId`. */
export async function findEqualTopic(
  db: Database,
  topic: string,
  excludedId: string | null,
): Promise<string | undefined> {
  const row = await db
    .selectFrom('articles')
    .select('topic')
    .where(sql<boolean>`lower(topic) = lower(${topic} collate natural_order)`)
    .where('id', 'is distinct from', excludedId)
    .limit(1)
    .executeTakeFirst();
  return row?.topic;
}

export function findArticle(db: Database, id: string): Promise<ArticleRow | undefined> {
  return db.selectFrom('articles').select(ARTICLE_COLUMNS).where('id', '=', id).executeTakeFirst();
}

export function getArticleByClientId(
  db: Database,
  authorId: string,
  clientId: string,
): Promise<ArticleRow> {
  return db
    .selectFrom('articles')
    .select(ARTICLE_COLUMNS)
    .where('authorId', '=', authorId)
    .where('clientId', '=', clientId)
    .executeTakeFirstOrThrow();
}

export function lockArticle(transaction: Transaction, id: string): Promise<ArticleRow | undefined> {
  return transaction
    .selectFrom('articles')
    .select(ARTICLE_COLUMNS)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
}

/** Returns undefined when the author already has an article with `values.clientId`. */
export function insertArticle(
  db: Database,
  values: Insertable<Articles>,
): Promise<ArticleRow | undefined> {
  return db
    .insertInto('articles')
    .values(values)
    .onConflict(conflict => conflict.columns(['authorId', 'clientId']).doNothing())
    .returning(ARTICLE_COLUMNS)
    .executeTakeFirst();
}

export function updateArticleRow(
  db: Database,
  id: string,
  values: ArticleFields & { updatedAt: Date },
): Promise<ArticleRow> {
  return db
    .updateTable('articles')
    .set(values)
    .where('id', '=', id)
    .returning(ARTICLE_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Returns whether the article existed. */
export async function deleteArticleRow(db: Database, id: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('articles')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
