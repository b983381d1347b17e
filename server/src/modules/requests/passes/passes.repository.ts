import { sql, type Insertable, type Selectable } from 'kysely';
import type { Section } from '../../../common/schemas.js';
import type { Database, Transaction } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type { Passes } from '../../../database/schema.generated.js';
import type { PassCursor } from './passes.schemas.js';

export type PassRow = Selectable<Passes>;

/** Returns false, and inserts nothing, when another pass has the same code. */
export async function insertPass(
  transaction: Transaction,
  pass: Insertable<Passes>,
): Promise<boolean> {
  const insertedPass = await transaction
    .insertInto('passes')
    .values(pass)
    .onConflict(conflict => conflict.column('code').doNothing())
    .returning('id')
    .executeTakeFirst();
  return insertedPass !== undefined;
}

/** Returns those of `requestIds` that had a pass to revoke. */
export async function revokePasses(
  transaction: Transaction,
  requestIds: string[],
  { validAfter = new Date(0) } = {},
): Promise<string[]> {
  const passes = await transaction
    .updateTable('passes')
    .set({ isRevoked: true })
    .where('requestId', '=', matchAny(requestIds))
    .where('isRevoked', 'is', false)
    .where('validTo', '>', validAfter)
    .returning('requestId')
    .execute();
  return passes.map(pass => pass.requestId);
}

export function listUsablePassPage(
  db: Database,
  filter: { userId: string; now: Date; cursor: PassCursor | undefined; limit: number },
): Promise<PassRow[]> {
  const { userId, now, cursor, limit } = filter;
  let query = db
    .selectFrom('passes')
    .selectAll()
    .where('requestId', 'in', db.selectFrom('requests').select('id').where('userId', '=', userId))
    .where('isRevoked', 'is', false)
    .where('validTo', '>', now);
  if (cursor) {
    query = query.where(sql<boolean>`(valid_to, id) > (${new Date(cursor.validTo)}, ${cursor.id})`);
  }
  return query.orderBy('validTo').orderBy('id').limit(limit).execute();
}

/**
 * A plate can have many passes. This prefers a usable one, earliest first, and otherwise returns
 * the revoked or expired one that ends last.
 */
export function findRelevantPass(
  db: Database,
  { codeOrPlate, sections, now }: { codeOrPlate: string; sections: Section[]; now: Date },
): Promise<PassRow | undefined> {
  return db
    .selectFrom('passes')
    .innerJoin('requests', 'requests.id', 'passes.requestId')
    .selectAll('passes')
    .where(eb => eb.or({ code: codeOrPlate, plate: codeOrPlate }))
    .where('requests.section', '=', matchAny(sections))
    .orderBy(sql`case when not is_revoked and valid_to > ${now} then valid_from end`)
    .orderBy('validTo', 'desc')
    .limit(1)
    .executeTakeFirst();
}
