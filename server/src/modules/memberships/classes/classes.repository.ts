import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Transaction } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type { DB } from '../../../database/schema.generated.js';
import { matchSearch } from '../../../database/textSearch.js';
import { getNameSortKey, matchAfterName, type NameCursor } from '../listExpressions.js';
import type { ClassFields, SchoolClass } from './classes.schemas.js';

type ClassPageFilter = {
  mentorId?: string;
  search?: string;
  cursor: NameCursor | undefined;
  limit: number;
};

function selectClasses(db: Database): SelectQueryBuilder<DB, 'classes', SchoolClass> {
  return db
    .selectFrom('classes')
    .select(['id', 'name', 'mentorId', 'version'])
    .select([
      sql<string | null>`(select display_name from users where id = mentor_id)`.as('mentorName'),
      sql<number>`(select count(*)::integer from billing_accounts where class_id = classes.id)`.as(
        'studentCount',
      ),
    ]);
}

export function listClassPage(
  db: Database,
  { mentorId, search, cursor, limit }: ClassPageFilter,
): Promise<SchoolClass[]> {
  let query = selectClasses(db).where(matchAfterName('classes', cursor));
  if (mentorId) {
    query = query.where('mentorId', '=', mentorId);
  }
  if (search) {
    query = query.where(matchSearch('nameVector', search));
  }
  return query.orderBy(getNameSortKey('classes')).limit(limit).execute();
}

export function findClass(db: Database, classId: string): Promise<SchoolClass | undefined> {
  return selectClasses(db).where('id', '=', classId).executeTakeFirst();
}

/** Lists by name, and omits unknown ids. */
export function listClassesById(db: Database, classIds: string[]): Promise<SchoolClass[]> {
  return selectClasses(db)
    .where('id', '=', matchAny(classIds))
    .orderBy(getNameSortKey('classes'))
    .execute();
}

/** Returns the number of classes found. A lock to "reference" a class excludes only one to "change" it. */
export async function lockClasses(
  transaction: Transaction,
  classIds: string[],
  purpose: 'reference' | 'change',
): Promise<number> {
  const query = transaction
    .selectFrom('classes')
    .select('id')
    .where('id', '=', matchAny(classIds))
    .orderBy('id');
  const rows = await (purpose === 'change' ? query.forUpdate() : query.forKeyShare()).execute();
  return rows.length;
}

export function getClassByClientId(
  db: Database,
  authorId: string,
  clientId: string,
): Promise<SchoolClass> {
  return selectClasses(db)
    .where('authorId', '=', authorId)
    .where('clientId', '=', clientId)
    .executeTakeFirstOrThrow();
}

/** Returns false when the author has used `clientId` before. */
export async function insertClass(
  transaction: Transaction,
  values: ClassFields & { authorId: string; clientId: string },
): Promise<boolean> {
  const row = await transaction
    .insertInto('classes')
    .values(values)
    .onConflict(conflict => conflict.columns(['authorId', 'clientId']).doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export async function updateClassRow(
  transaction: Transaction,
  classId: string,
  fields: ClassFields,
): Promise<void> {
  await transaction.updateTable('classes').set(fields).where('id', '=', classId).execute();
}

/** Names are compared without case, and the first spelling in `names` is stored. */
export async function insertMissingClasses(
  transaction: Transaction,
  names: string[],
): Promise<void> {
  await sql`
    insert into classes (name)
    select name from unnest(${names}::text[]) with ordinality as class (name, position)
    order by lower(name), position
    on conflict do nothing
  `.execute(transaction);
}

export async function deleteClassRow(transaction: Transaction, classId: string): Promise<void> {
  await transaction.deleteFrom('classes').where('id', '=', classId).execute();
}

/** Returns the classes that lost their mentor. */
export function clearClassMentor(
  transaction: Transaction,
  mentorId: string,
): Promise<{ id: string }[]> {
  return transaction
    .updateTable('classes')
    .set({ mentorId: null })
    .where('mentorId', '=', mentorId)
    .returning('id')
    .execute();
}
