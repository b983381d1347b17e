import { sql, type Insertable, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database, Transaction } from '../../database/connection.js';
import type { DB, NewsItems, NewsKind } from '../../database/schema.generated.js';
import type { NewsCursor, NewsItem, NewsSection, NewsText } from './news.schemas.js';

export type NewsRow = Omit<NewsItem, 'isAuthor' | 'publishedAt' | 'editedAt'> & {
  authorId: string;
  publishedAt: Date;
  editedAt: Date | null;
};

export type NewsFilter = {
  sections: NewsSection[];
  /** Which announcements to classes are listed: all, none, or those to one user's classes. */
  classScope: 'all' | 'none' | { userId: string };
  kind?: NewsKind;
  cursor?: NewsCursor;
  limit: number;
};

const NEWS_COLUMNS = [
  'id',
  'section',
  'kind',
  'title',
  'body',
  'classNames',
  'authorId',
  'publishedAt',
  'editedAt',
  'version',
] as const;

const COLUMN_LIST = sql.join(NEWS_COLUMNS.map(column => sql.ref(column)));

function selectNews(db: Database): SelectQueryBuilder<DB, 'newsItems', NewsRow> {
  return db.selectFrom('newsItems').select(NEWS_COLUMNS).$narrowType<{ section: NewsSection }>();
}

function matchAfterCursor(idColumn: string, cursor: NewsCursor | undefined): RawBuilder<boolean> {
  return cursor
    ? sql`(published_at, ${sql.ref(idColumn)}) < (${cursor.publishedAt}, ${cursor.id})`
    : sql`true`;
}

/** One index scan per section, because `section = any(...)` would sort all of their rows. */
function selectSectionPages({
  sections,
  classScope,
  kind,
  cursor,
  limit,
}: NewsFilter): RawBuilder<NewsRow> {
  return sql`
    select page.* from unnest(${sections}::section[]) as feed_section, lateral (
      select * from news_items
      where section = feed_section and ${matchAfterCursor('id', cursor)}
        and ${kind ? sql`kind = ${kind}` : sql`true`}
        and ${classScope === 'all' ? sql`true` : sql`class_names = '{}'`}
      order by published_at desc, id desc
      limit ${limit}
    ) as page
  `;
}

/** One index scan per class of `userId`. */
function selectClassPages(userId: string, { cursor, limit }: NewsFilter): RawBuilder<NewsRow> {
  return sql`
    select * from news_items where id = any(array(
      select news_item_id from class_participants, lateral (
        select news_item_id from announcement_classes
        where class_id = class_participants.class_id and ${matchAfterCursor('newsItemId', cursor)}
        order by published_at desc, news_item_id desc
        limit ${limit}
      ) as page
      where user_id = ${userId}
    ))
  `;
}

export async function listNewsPage(db: Database, filter: NewsFilter): Promise<NewsRow[]> {
  const { sections, classScope, kind, limit } = filter;
  const pages = [selectSectionPages(filter)];
  if (typeof classScope === 'object' && sections.includes('school') && kind !== 'news') {
    pages.push(selectClassPages(classScope.userId, filter));
  }
  const { rows } = await sql<NewsRow>`
    select ${COLUMN_LIST} from (${sql.join(pages, sql`union all`)}) as items
    order by published_at desc, id desc
    limit ${limit}
  `.execute(db);
  return rows;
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
  return selectNews(transaction).where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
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
