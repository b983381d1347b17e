import { sql, type Insertable, type SelectQueryBuilder } from 'kysely';
import type { Database, Transaction } from '../../database/connection.js';
import type { DB, NewsItems, NewsKind } from '../../database/schema.generated.js';
import type { NewsCursor, NewsItem, NewsSection, NewsText } from './news.schemas.js';

export type NewsRow = Omit<NewsItem, 'publishedAt' | 'editedAt'> & {
  authorId: string;
  publishedAt: Date;
  editedAt: Date | null;
};

type NewsFilter = { sections: NewsSection[]; kind?: NewsKind; cursor?: NewsCursor; limit: number };

function selectNews(db: Database): SelectQueryBuilder<DB, 'newsItems', NewsRow> {
  return db
    .selectFrom('newsItems')
    .select([
      'id',
      'section',
      'kind',
      'title',
      'body',
      'authorId',
      'publishedAt',
      'editedAt',
      'version',
    ])
    .$narrowType<{ section: NewsSection }>();
}

/** Merges one index scan per section, because `section = any(...)` would sort all of their rows. */
export function listNewsPage(
  db: Database,
  { sections, kind, cursor, limit }: NewsFilter,
): Promise<NewsRow[]> {
  let sectionPage = selectNews(db)
    .where(sql<boolean>`section = feed_section`)
    .orderBy('publishedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit);
  if (kind) {
    sectionPage = sectionPage.where('kind', '=', kind);
  }
  if (cursor) {
    sectionPage = sectionPage.where(
      sql<boolean>`(published_at, id) < (${cursor.publishedAt}, ${cursor.id})`,
    );
  }
  return db
    .selectFrom(sql`unnest(${sections}::section[])`.as('feedSection'))
    .crossJoinLateral(sectionPage.as('items'))
    .selectAll('items')
    .orderBy('items.publishedAt', 'desc')
    .orderBy('items.id', 'desc')
    .limit(limit)
    .execute();
}

export function findNewsItem(db: Database, id: string): Promise<NewsRow | undefined> {
  return selectNews(db).where('id', '=', id).executeTakeFirst();
}

export function getNewsItemByClientId(
  db: Database,
  authorId: string,
  clientId: string,
): Promise<NewsRow> {
  return selectNews(db)
    .where('authorId', '=', authorId)
    .where('clientId', '=', clientId)
    .executeTakeFirstOrThrow();
}

export function lockNewsItem(transaction: Transaction, id: string): Promise<NewsRow | undefined> {
  return selectNews(transaction).where('id', '=', id).forUpdate().executeTakeFirst();
}

/** Returns undefined when the author already has an item with `values.clientId`. */
export function insertNewsItem(
  transaction: Transaction,
  values: Insertable<NewsItems>,
): Promise<{ id: string } | undefined> {
  return transaction
    .insertInto('newsItems')
    .values(values)
    .onConflict(conflict => conflict.columns(['authorId', 'clientId']).doNothing())
    .returning('id')
    .executeTakeFirst();
}

export function updateNewsRow(
  transaction: Transaction,
  id: string,
  values: NewsText & { editedAt: Date },
): Promise<{ version: number }> {
  return transaction
    .updateTable('newsItems')
    .set(values)
    .where('id', '=', id)
    .returning('version')
    .executeTakeFirstOrThrow();
}

export async function deleteNewsRow(transaction: Transaction, id: string): Promise<void> {
  await transaction.deleteFrom('newsItems').where('id', '=', id).execute();
}
