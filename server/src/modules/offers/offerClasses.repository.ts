import { sql } from 'kysely';
import type { Transaction } from '../../database/connection.js';
import { matchAny } from '../../database/expressions.js';
import type { ClassMove } from '../memberships/promotions/promotionRules.js';
import { matchOpenOffer } from './offerStudents.repository.js';

export async function listClassAccountIds(
  transaction: Transaction,
  offerId: string,
  limit: number,
): Promise<string[]> {
  const rows = await transaction
    .selectFrom('offerClasses')
    .innerJoin('billingAccounts', 'billingAccounts.classId', 'offerClasses.classId')
    .select('id')
    .where('offerId', '=', offerId)
    .limit(limit)
    .execute();
  return rows.map(row => row.id);
}

export async function lockOpenOfferRows(transaction: Transaction, today: string): Promise<void> {
  await transaction
    .selectFrom('offers')
    .select('id')
    .where(matchOpenOffer(today))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** In every open offer, replaces each move's source with its target, if it has one. */
export async function moveOfferClasses(
  transaction: Transaction,
  moves: ClassMove[],
  today: string,
): Promise<void> {
  const targetIds = new Map(moves.map(({ source, target }) => [source.id, target?.id]));
  const deletedRows = await transaction
    .deleteFrom('offerClasses')
    .where('classId', '=', matchAny([...targetIds.keys()]))
    .where('offerId', 'in', sql<string>`(select id from offers where ${matchOpenOffer(today)})`)
    .returningAll()
    .execute();
  const offerIds = deletedRows.map(row => row.offerId);

  await sql`
    insert into offer_classes (offer_id, class_id)
    select * from unnest(
      ${offerIds}::uuid[],
      ${deletedRows.map(row => targetIds.get(row.classId) ?? null)}::uuid[]
    ) as moved (offer_id, class_id)
    where class_id is not null
    on conflict do nothing
  `.execute(transaction);

  // An edit that was prepared with the former classes then has a version conflict.
  await transaction
    .updateTable('offers')
    .set(eb => ({ version: eb('version', '+', 1) }))
    .where('id', '=', matchAny(offerIds))
    .execute();
}
