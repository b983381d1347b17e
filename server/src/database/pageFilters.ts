import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';

/**
 * Narrows the sorted and limited `pageQuery` to the rows that match any of `conditions`. It merges
 * one page per condition, because an OR over several tables cannot use their indexes.
 */
export function filterPageByAny<Schema, Table extends keyof Schema, Row>(
  pageQuery: SelectQueryBuilder<Schema, Table, Row>,
  idColumn: string,
  conditions: RawBuilder<boolean>[],
): SelectQueryBuilder<Schema, Table, Row> {
  const id = sql.ref(idColumn);
  const idQuery = pageQuery.clearSelect().select(id.as('id'));
  const pages = conditions.map(condition => idQuery.where(condition));
  return pageQuery.where(sql<boolean>`${id} in (${sql.join(pages, sql` union all `)})`);
}
