import { sql, type Insertable, type Selectable } from 'kysely';
import type { Section } from '../../common/schemas.js';
import type { Database, Transaction } from '../../database/connection.js';
import { matchAny } from '../../database/expressions.js';
import type { Passes } from '../../database/schema.generated.js';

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

/**
 * A plate can have many passes. This prefers a usable one, earliest first, and otherwise returns
 * the revoked or expired one that ends last.
 */
export function findRelevantPass(
  db: Database,
  { codeOrPlate, sections, now }: { codeOrPlate: string; sections: Section[]; now: Date },
): Promise<Selectable<Passes> | undefined> {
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
