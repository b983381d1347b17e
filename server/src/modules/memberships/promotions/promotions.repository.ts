import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Transaction } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type { DB } from '../../../database/schema.generated.js';
import type { ClassMove, ClassSuccession } from './promotionRules.js';
import type { ClassPromotion } from './promotions.schemas.js';

export type PromotionRow = Omit<ClassPromotion, 'createdAt'> & { createdAt: Date };

type PromotionKey = { authorId: string; clientId: string };

function selectPromotions(db: Database): SelectQueryBuilder<DB, 'classPromotions', PromotionRow> {
  return db.selectFrom('classPromotions').select(['id', 'movedCount', 'leaverCount', 'createdAt']);
}

export function findLastPromotion(db: Database): Promise<PromotionRow | undefined> {
  return selectPromotions(db).orderBy('createdAt', 'desc').limit(1).executeTakeFirst();
}

export function getPromotion(db: Database, key: PromotionKey): Promise<PromotionRow> {
  return selectPromotions(db)
    .where(eb => eb.and(key))
    .executeTakeFirstOrThrow();
}

/** Returns false when the author has used `clientId` before. */
export async function insertPromotion(
  transaction: Transaction,
  values: PromotionKey & { createdAt: Date },
): Promise<boolean> {
  const row = await transaction
    .insertInto('classPromotions')
    .values(values)
    .onConflict(conflict => conflict.columns(['authorId', 'clientId']).doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export async function updatePromotionCounts(
  transaction: Transaction,
  key: PromotionKey,
  counts: Pick<ClassPromotion, 'movedCount' | 'leaverCount'>,
): Promise<void> {
  await transaction
    .updateTable('classPromotions')
    .set(counts)
    .where(eb => eb.and(key))
    .execute();
}

/** Maps each of `names` to the id of its class. Names are compared without case. */
export async function findClassIds(db: Database, names: string[]): Promise<Map<string, string>> {
  const { rows } = await sql<{ name: string; id: string }>`
    select requested.name, id from unnest(${names}::text[]) as requested (name)
    join classes on lower(classes.name) = lower(requested.name)
  `.execute(db);
  return new Map(rows.map(({ name, id }) => [name, id]));
}

/** Also moves the former class of archived students, so that a restored one rejoins their classmates. */
export async function moveStudents(transaction: Transaction, moves: ClassMove[]): Promise<void> {
  await sql`
    update billing_accounts
    set class_id = case when not is_archived then coalesce(target_id, class_id) end,
      former_class_id = case when is_archived then target_id end
    from unnest(
      ${moves.map(({ source }) => source.id)}::uuid[],
      ${moves.map(({ target }) => target?.id ?? null)}::uuid[]
    ) as moves (source_id, target_id)
    where coalesce(class_id, former_class_id) = source_id
  `.execute(transaction);
}

/** A class of `successions` that succeeds no other is left without a mentor. */
export async function moveMentors(
  transaction: Transaction,
  successions: ClassSuccession[],
): Promise<void> {
  await sql`
    with successions as (
      select * from json_to_recordset(${JSON.stringify(successions)})
        as succession ("classId" uuid, "successorId" uuid)
    )
    update classes set mentor_id = (
      select predecessor.mentor_id from successions
      join classes as predecessor on predecessor.id = "classId"
      where "successorId" = classes.id
    )
    where id in (select "classId" from successions)
  `.execute(transaction);
}

/** A second promotion that was prepared from the same plan then has a version conflict. */
export async function incrementClassVersions(
  transaction: Transaction,
  classIds: string[],
): Promise<void> {
  await transaction
    .updateTable('classes')
    .set(eb => ({ version: eb('version', '+', 1) }))
    .where('id', '=', matchAny(classIds))
    .execute();
}
