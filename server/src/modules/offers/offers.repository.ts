import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Transaction } from '../../database/connection.js';
import { matchAny } from '../../database/expressions.js';
import type { DB } from '../../database/schema.generated.js';
import { getNameSortKey } from '../memberships/listExpressions.js';
import { matchOpenOffer, selectOwnStudents, selectTotals } from './offerStudents.repository.js';
import type { Offer, OfferCursor, OfferFields } from './offers.schemas.js';

/** `accountIds` select `ownStudents`. */
export type OfferView = { today: string; accountIds: string[]; hasTotals: boolean };

type OfferColumns = Omit<OfferFields, 'classIds'>;

function selectOffers(
  db: Database,
  { today, accountIds, hasTotals }: OfferView,
): SelectQueryBuilder<DB, 'offers', Offer> {
  return db
    .selectFrom('offers')
    .select(['id', 'title', 'description', 'price', 'deadline', 'capacity'])
    .select(['cancellationReason', 'lastRemindedOn', 'version'])
    .select([
      sql<Offer['status']>`case
        when cancellation_reason is not null then 'cancelled'
        when ${matchOpenOffer(today)} then 'open'
        else 'closed'
      end`.as('status'),
      sql<number | null>`capacity - (
        select count(*)::integer from offer_responses join invoices on invoices.id = invoice_id
        where capacity is not null and offer_id = offers.id
          and offer_responses.status = 'accepted' and invoices.status <> 'void'
      )`.as('remainingCapacity'),
      sql<Offer['classes']>`to_json(array(
        select json_build_object('id', id, 'name', name)
        from offer_classes join classes on classes.id = class_id
        where offer_id = offers.id
        order by ${getNameSortKey('classes')}
      ))`.as('classes'),
      selectOwnStudents(today, accountIds).as('ownStudents'),
    ])
    .$if(hasTotals, query => query.select(selectTotals(today).as('totals')));
}

/** Lists the latest deadline first. */
export function listOfferPage(
  db: Database,
  view: OfferView,
  cursor: OfferCursor | undefined,
  limit: number,
): Promise<Offer[]> {
  let query = selectOffers(db, view).orderBy('deadline', 'desc').orderBy('id', 'desc').limit(limit);
  if (cursor) {
    query = query.where(sql<boolean>`(deadline, id) < (${cursor.deadline}, ${cursor.id})`);
  }
  return query.execute();
}

export function findOffer(
  db: Database,
  offerId: string,
  view: OfferView,
): Promise<Offer | undefined> {
  return selectOffers(db, view).where('id', '=', offerId).executeTakeFirst();
}

/** Serializes every write to an offer and its responses. Take it before the ledger's locks. */
export async function lockOfferRow(transaction: Transaction, offerId: string): Promise<void> {
  await transaction
    .selectFrom('offers')
    .select('id')
    .where('id', '=', offerId)
    .forNoKeyUpdate()
    .execute();
}

export async function findOfferIdByClientId(
  db: Database,
  authorId: string,
  clientId: string,
): Promise<string | undefined> {
  const row = await db
    .selectFrom('offers')
    .select('id')
    .where(eb => eb.and({ authorId, clientId }))
    .executeTakeFirst();
  return row?.id;
}

export async function insertOffer(
  transaction: Transaction,
  values: OfferColumns & { authorId: string; clientId: string },
): Promise<string> {
  const { id } = await transaction
    .insertInto('offers')
    .values(values)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateOfferRow(
  transaction: Transaction,
  offerId: string,
  changes: OfferColumns | { lastRemindedOn: string } | { cancellationReason: string },
): Promise<void> {
  await transaction.updateTable('offers').set(changes).where('id', '=', offerId).execute();
}

/** Ignores the ids of no class. Returns the numbers of stored classes and of their students. */
export async function replaceOfferClasses(
  transaction: Transaction,
  offerId: string,
  classIds: string[],
): Promise<{ classCount: number; studentCount: number }> {
  await transaction.deleteFrom('offerClasses').where('offerId', '=', offerId).execute();
  const { rows } = await sql<{ studentCount: number }>`
    insert into offer_classes (offer_id, class_id)
    select ${offerId}, id from classes where id = ${matchAny(classIds)} order by id for key share
    returning (select count(*)::integer from billing_accounts where class_id = offer_classes.class_id) as student_count
  `.execute(transaction);
  return {
    classCount: rows.length,
    studentCount: rows.reduce((sum, row) => sum + row.studentCount, 0),
  };
}
