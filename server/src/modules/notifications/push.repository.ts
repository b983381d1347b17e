import { sql } from 'kysely';
import type { Database, Transaction } from '../../database/connection.js';
import type { PushTopic } from './notifications.schemas.js';
import type { PushEvent, PushRecipient } from './push.schemas.js';
import type { PushAudience } from './pushAudiences.js';

/** Its payload is an audience, or a comma-separated list of user ids. */
export const PUSH_CHANNEL = 'push_events';

// A NOTIFY payload must be shorter than 8000 bytes.
const USER_IDS_PER_PAYLOAD = 200;

export type EventSummary = { snapshot: string; topics: string[]; notificationIds: string[] };

export async function insertPushEvents(
  transaction: Transaction,
  events: PushEvent[],
  createdAt: Date,
): Promise<void> {
  await sql`
    with inserted as (
      insert into push_events (user_id, topic, notification_id, created_at)
      select *, ${createdAt} from unnest(
        ${events.map(event => event.userId)}::uuid[],
        ${events.map(event => event.topic)}::text[],
        ${events.map(event => event.notificationId)}::uuid[]
      )
      returning user_id
    ), recipients as (
      select user_id, row_number() over () / ${USER_IDS_PER_PAYLOAD} as payload_index
      from inserted
      group by user_id
    )
    select pg_notify(${PUSH_CHANNEL}, string_agg(user_id::text, ','))
    from recipients
    group by payload_index
  `.execute(transaction);
}

export async function insertAudienceEvents(
  transaction: Transaction,
  { audiences, topic }: { audiences: PushAudience[]; topic: PushTopic },
  createdAt: Date,
): Promise<void> {
  await sql`
    with inserted as (
      insert into push_events (audience, topic, created_at)
      values (unnest(${audiences}::text[]), ${topic}, ${createdAt})
      returning audience
    )
    select pg_notify(${PUSH_CHANNEL}, audience) from inserted
  `.execute(transaction);
}

export async function getCurrentSnapshot(db: Database): Promise<string> {
  const { snapshot } = await db
    .selectNoFrom(sql<string>`pg_current_snapshot()::text`.as('snapshot'))
    .executeTakeFirstOrThrow();
  return snapshot;
}

/**
 * Summarizes the events that were committed after `snapshot`, and returns the snapshot of this read.
 * A sequence number could not serve as the cursor, because transactions commit out of order.
 */
export function summarizeEventsSince(
  db: Database,
  { userId, audiences }: PushRecipient,
  snapshot: string,
): Promise<EventSummary> {
  const [, firstUnfinishedId, inProgressIds] = snapshot.split(':');
  return (
    db
      .selectFrom('pushEvents')
      .select([
        sql<string>`pg_current_snapshot()::text`.as('snapshot'),
        sql<string[]>`coalesce(array_agg(distinct topic), '{}')`.as('topics'),
        sql<string[]>`coalesce(array_remove(array_agg(notification_id), null), '{}')`.as(
          'notificationIds',
        ),
      ])
      .where(sql<boolean>`(user_id = ${userId} or audience = any(${audiences}))`)
      .where(
        sql<boolean>`(
          transaction_id >= ${firstUnfinishedId}::xid8
          or transaction_id = any(string_to_array(${inProgressIds}, ',')::xid8[])
        )`,
      )
      // Rows restored from another cluster's dump can have higher ids, and would match every poll.
      .where(sql<boolean>`transaction_id < pg_snapshot_xmax(pg_current_snapshot())`)
      .executeTakeFirstOrThrow()
  );
}

export async function deleteEventsBefore(db: Database, instant: Date): Promise<void> {
  await db.deleteFrom('pushEvents').where('createdAt', '<', instant).execute();
}
