import {
  sql,
  type Insertable,
  type Selectable,
  type SelectQueryBuilder,
  type Updateable,
} from 'kysely';
import type { Section } from '../../../common/schemas.js';
import type { Database, Transaction } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type { DB, Requests } from '../../../database/schema.generated.js';
import type { RequestType } from '../creation/requestCatalog.js';
import type { Coordinates, RequestContent } from '../creation/requestFields.schemas.js';
import type { Pass } from '../passes/passes.schemas.js';
import {
  requestStatusSchema,
  type RequestStatus,
  type ServiceRequest,
} from './requests.schemas.js';

export type RequestRow = Omit<
  ServiceRequest,
  'type' | 'fields' | 'photos' | 'dueAt' | 'fulfilledAt' | 'createdAt' | 'updatedAt'
> &
  Pick<
    Selectable<Requests>,
    'photoIds' | 'priorityRank' | 'dueAt' | 'fulfilledAt' | 'createdAt' | 'updatedAt'
  > & { content: RequestContent };

export type RequestChange = Pick<
  Updateable<Requests>,
  'status' | 'assigneeId' | 'photoIds' | 'fulfilledAt' | 'isUrgent' | 'duplicateOfId' | 'updatedAt'
>;

type RequestKey =
  | { id: string }
  | { userId: string; membershipId?: string }
  | { assigneeId: string; section?: Section }
  | { section: Section; type: RequestType };

export const contentObject = sql<RequestContent>`json_build_object('type', type, 'fields', fields)`;

const passObject = sql<Pass | null>`(
  select json_build_object(
    'id', id, 'requestId', request_id, 'kind', kind, 'plate', plate, 'guestName', guest_name,
    'validFrom', valid_from, 'validTo', valid_to, 'code', code, 'isRevoked', is_revoked,
    'checkedInAt', checked_in_at
  )
  from passes where request_id = requests.id
)`;

/** The account's property or, without one, the only property that it rented at the request's time. */
const propertyLabel = sql<string | null>`(
  select label from properties where id = coalesce(
    (select property_id from billing_accounts where id = memberships.billing_account_id),
    (
      select (array_agg(property_id))[1] from contracts
      where billing_account_id = memberships.billing_account_id and property_id is not null
        and requests.created_at::date between start_date and last_active_date
      having count(distinct property_id) = 1
    )
  )
)`;

export function selectRequests(db: Database): SelectQueryBuilder<DB, 'requests', RequestRow> {
  return db
    .selectFrom('requests')
    .leftJoin('memberships', 'memberships.id', 'requests.membershipId')
    .select([
      'requests.id',
      'requests.number',
      'requests.userId',
      'requests.clientId',
      'requests.section',
      'requests.photoIds',
      'requests.status',
      'requests.assigneeId',
      'requests.dueAt',
      'requests.fulfilledAt',
      'requests.isUrgent',
      'requests.priorityRank',
      'requests.createdAt',
      'requests.updatedAt',
      'memberships.billingAccountId',
      sql<Coordinates | null>`location`.as('location'),
      contentObject.as('content'),
      sql<boolean>`duplicate_of_id is not null`.as('isDuplicate'),
      sql<boolean>`follow_up_of_id is not null`.as('isFollowUp'),
      passObject.as('pass'),
      propertyLabel.as('propertyLabel'),
    ])
    .select(eb => [
      eb
        .selectFrom('users')
        .select('displayName')
        .whereRef('users.id', '=', 'requests.userId')
        .as('authorName'),
      eb
        .selectFrom('users')
        .select('displayName')
        .whereRef('users.id', '=', 'requests.assigneeId')
        .as('assigneeName'),
      eb
        .selectFrom('billingAccounts')
        .select('name')
        .whereRef('billingAccounts.id', '=', 'memberships.billingAccountId')
        .as('billingAccountName'),
    ]);
}

export function findRequest(db: Database, requestId: string): Promise<RequestRow | undefined> {
  return selectRequests(db).where('requests.id', '=', requestId).executeTakeFirst();
}

export function listRequestsById(db: Database, requestIds: string[]): Promise<RequestRow[]> {
  return selectRequests(db).where('requests.id', '=', matchAny(requestIds)).execute();
}

export async function findRequestId(
  db: Database,
  key: { userId: string; clientId: string },
): Promise<string | undefined> {
  const request = await db
    .selectFrom('requests')
    .select('id')
    .where(eb => eb.and(key))
    .executeTakeFirst();
  return request?.id;
}

/** Returns the request's id. */
export async function insertRequest(
  transaction: Transaction,
  request: Insertable<Requests>,
): Promise<string> {
  const { id } = await transaction
    .insertInto('requests')
    .values(request)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Every change to a request, its events, pass or position takes this lock first. Returns the ids. */
export async function lockRequests(
  transaction: Transaction,
  key: RequestKey,
  statuses: RequestStatus[] = requestStatusSchema.options,
): Promise<string[]> {
  const rows = await transaction
    .selectFrom('requests')
    .select('id')
    .where(eb => eb.and(key))
    .where('status', '=', matchAny(statuses))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return rows.map(row => row.id);
}

export async function updateRequests(
  transaction: Transaction,
  requestIds: string[],
  change: RequestChange,
): Promise<void> {
  await transaction
    .updateTable('requests')
    .set(change)
    .where('id', '=', matchAny(requestIds))
    .execute();
}

/** A client id is kept unless `userId` already has a request with it. */
export async function updateRequestAuthor(
  transaction: Transaction,
  requestIds: string[],
  userId: string,
): Promise<void> {
  await sql`
    update requests set user_id = ${userId}, client_id = case
      when client_id in (select client_id from requests where user_id = ${userId}) then id::text
      else client_id
    end
    where id = any(${requestIds})
  `.execute(transaction);
}

export async function deleteRequests(
  transaction: Transaction,
  requestIds: string[],
): Promise<void> {
  await transaction.deleteFrom('requests').where('id', '=', matchAny(requestIds)).execute();
}
