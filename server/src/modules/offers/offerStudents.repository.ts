import { sql, type RawBuilder } from 'kysely';
import type { Database, Transaction } from '../../database/connection.js';
import { matchAny } from '../../database/expressions.js';
import type { OfferResponseStatus } from '../../database/schema.generated.js';
import { matchSearch } from '../../database/textSearch.js';
import { getNameSortKey, matchAfterName, type NameCursor } from '../memberships/listExpressions.js';
import { OPEN_OFFER_MAX_COUNT } from './offers.limits.js';
import {
  GOING_STATUSES,
  type NamedStudent,
  type OfferStudent,
  type OfferStudentStatus,
  type OfferTotals,
  type OpenOffer,
} from './offers.schemas.js';

export type StudentRow = OfferStudent & {
  externalId: string;
  invoiceNumber: string | null;
  amountDue: string | null;
};

type StudentFilter = {
  offerId: string;
  today: string;
  statuses?: OfferStudentStatus[];
  search?: string;
  cursor?: NameCursor;
  /** Every student by default. */
  limit?: number;
};

export type StoredResponse = {
  offerId: string;
  billingAccountId: string;
  status: OfferResponseStatus;
  invoiceId: string | null;
  responderId: string;
  respondedOn: string;
};

/** Follows `offers` and `billing_accounts` in a FROM clause. */
const RESPONSE_JOINS = sql`
  left join offer_responses as responses
    on responses.offer_id = offers.id and responses.billing_account_id = billing_accounts.id
  left join invoices on invoices.id = responses.invoice_id
`;

/** An acceptance follows its invoice, so a void or a payment in Billing needs no write here. */
const STUDENT_STATUS = sql`
  case
    when responses.status is distinct from 'accepted' then coalesce(responses.status::text, 'unanswered')
    when invoices.status = 'void' then 'withdrawn'
    when invoices.status <> 'paid' then 'unpaid'
    when invoices.credited_amount = invoices.amount then 'credited'
    else 'paid'
  end
`;

export function matchOpenOffer(today: string | RawBuilder<string>): RawBuilder<boolean> {
  return sql`(offers.cancellation_reason is null and offers.deadline >= ${today})`;
}

/**
 * The students of the enclosing query's offer. While it is open, those without a response are the
 * classes' current students. Afterwards they are those who were asked, whatever the classes become.
 */
function selectStudents(today: string): RawBuilder<StudentRow> {
  const isOpen = matchOpenOffer(today);
  return sql`(
    select roster.id, offers.id || ':' || roster.id as key,
      billing_accounts.name, billing_accounts.name_vector, external_id,
      (select name from classes where id = billing_accounts.class_id) as class_name,
      exists(select from memberships where billing_account_id = roster.id and is_payer) as has_payer,
      ${STUDENT_STATUS} as status,
      responses.invoice_id, invoices.number as invoice_number, invoices.amount_due, responded_on,
      (select display_name from users where id = responder_id) as responder_name
    from (
      select billing_account_id as id from offer_responses
      where offer_id = offers.id and (status <> 'unanswered' or not ${isOpen})
      union
      select id from offer_classes join billing_accounts using (class_id)
      where offer_id = offers.id and ${isOpen}
    ) as roster
    join billing_accounts on billing_accounts.id = roster.id
    ${RESPONSE_JOINS}
  )`;
}

/** Those of `accountIds` that the enclosing query's offer concerns. */
export function selectOwnStudents(today: string, accountIds: string[]): RawBuilder<OfferStudent[]> {
  return sql`to_json(array(
    select json_build_object(
      'id', key, 'billingAccountId', id, 'name', name, 'className', class_name,
      'hasPayer', has_payer, 'status', status, 'invoiceId', invoice_id,
      'responderName', responder_name, 'respondedOn', responded_on
    )
    from ${selectStudents(today)} as students
    where id = ${matchAny(accountIds)}
    order by name, id
  ))`;
}

export function selectTotals(today: string): RawBuilder<OfferTotals> {
  return sql`(
    select json_build_object(
      'goingCount', count(*) filter (where status = ${matchAny(GOING_STATUSES)}),
      'paidCount', count(*) filter (where status = 'paid'),
      'unpaidCount', count(*) filter (where status = 'unpaid'),
      'declinedCount', count(*) filter (where status in ('declined', 'withdrawn')),
      'unansweredCount', count(*) filter (where status = 'unanswered'),
      'amountDue', coalesce(sum(amount_due) filter (where status = 'unpaid'), 0.00)::text
    )
    from ${selectStudents(today)} as students
  )`;
}

/** Lists by name. */
export async function listStudents(
  db: Database,
  { offerId, today, statuses, search, cursor, limit }: StudentFilter,
): Promise<StudentRow[]> {
  const { rows } = await sql<StudentRow>`
    select key as id, billing_accounts.id as billing_account_id, name, external_id, class_name,
      has_payer, status, invoice_id, invoice_number, amount_due, responder_name, responded_on
    from offers, lateral ${selectStudents(today)} as billing_accounts
    where offers.id = ${offerId}
      and ${statuses ? sql`status = ${matchAny(statuses)}` : sql`true`}
      and ${search ? matchSearch('nameVector', search) : sql`true`}
      and ${matchAfterName('billingAccounts', cursor)}
    order by ${getNameSortKey('billingAccounts')}
    limit ${limit ?? null}
  `.execute(db);
  return rows;
}

/**
 * Lists one row for each open offer and student of the payer, the earliest deadline first.
 * Planning takes ten times as long as execution. PostgreSQL reuses the plan only because no
 * parameter changes its estimates: hence a user id instead of an array, and `today` in a subquery.
 */
export async function listOpenOfferRows(
  db: Database,
  payerId: string,
  today: string,
): Promise<OpenOffer[]> {
  const { rows } = await sql<OpenOffer>`
    select offers.id as offer_id, offers.title, price, deadline, ${STUDENT_STATUS} as status,
      billing_accounts.id as billing_account_id, billing_accounts.name as billing_account_name
    from memberships
    join billing_accounts on billing_accounts.id = memberships.billing_account_id
    join offer_classes on offer_classes.class_id = billing_accounts.class_id
    join offers on offers.id = offer_id
    ${RESPONSE_JOINS}
    where memberships.user_id = ${payerId} and is_payer
      and ${matchOpenOffer(sql`(select ${today}::date)`)}
    order by deadline, offers.id, billing_accounts.name
    limit ${sql.lit(OPEN_OFFER_MAX_COUNT)}
  `.execute(db);
  return rows;
}

/** Records that the classes' students were asked, and returns those who had not been before. */
export async function insertMissingResponses(
  transaction: Transaction,
  offerId: string,
): Promise<NamedStudent[]> {
  const { rows } = await sql<NamedStudent>`
    with inserted as (
      insert into offer_responses (offer_id, billing_account_id)
      select offer_id, id from offer_classes join billing_accounts using (class_id)
      where offer_id = ${offerId}
      order by id
      on conflict do nothing
      returning billing_account_id as id
    )
    select id as billing_account_id, name from inserted join billing_accounts using (id)
  `.execute(transaction);
  return rows;
}

/** Deletes the unanswered rows of the students who are in no class of the offer. */
export async function deleteObsoleteResponses(
  transaction: Transaction,
  offerId: string,
): Promise<void> {
  await sql`
    delete from offer_responses
    where offer_id = ${offerId} and status = 'unanswered' and billing_account_id not in (
      select id from offer_classes join billing_accounts using (class_id) where offer_id = ${offerId}
    )
  `.execute(transaction);
}

export async function upsertResponse(
  transaction: Transaction,
  response: StoredResponse,
): Promise<void> {
  await transaction
    .insertInto('offerResponses')
    .values(response)
    .onConflict(conflict => conflict.columns(['offerId', 'billingAccountId']).doUpdateSet(response))
    .execute();
}

/** Keeps who had signed each student up. */
export async function withdrawAcceptances(
  transaction: Transaction,
  offerId: string,
): Promise<void> {
  await transaction
    .updateTable('offerResponses')
    .set({ status: 'withdrawn' })
    .where('offerId', '=', offerId)
    .where('status', '=', 'accepted')
    .execute();
}

/** False for an archived account too, because that has no class. */
export async function isInOfferClass(
  db: Database,
  offerId: string,
  accountId: string,
): Promise<boolean> {
  const row = await db
    .selectFrom('offerClasses')
    .innerJoin('billingAccounts', 'billingAccounts.classId', 'offerClasses.classId')
    .select('id')
    .where('offerId', '=', offerId)
    .where('id', '=', accountId)
    .executeTakeFirst();
  return row !== undefined;
}
