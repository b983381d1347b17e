import { sql, type Selectable } from 'kysely';
import type { Database, Transaction } from '../../database/connection.js';
import { matchAny } from '../../database/expressions.js';
import type { Notifications } from '../../database/schema.generated.js';
import type {
  NotificationCursor,
  NotificationDraft,
  CategoryUnreadCount,
} from './notifications.schemas.js';

export type NotificationRow = Selectable<Notifications>;

export type NotificationFilter = { userId: string; id?: string; refId?: string };

export type NotificationScope = Pick<NotificationDraft, 'userId' | 'section' | 'category'>;

export async function insertNotifications(
  transaction: Transaction,
  rows: (NotificationDraft & { id: string })[],
  createdAt: Date,
): Promise<void> {
  await sql`
    insert into notifications (id, user_id, kind, category, section, ref_id, subject, billing_account_ids, created_at)
    select id, user_id, kind, category, section, ref_id, subject, string_to_array(account_ids, ',')::uuid[], ${createdAt}
    from unnest(
      ${rows.map(row => row.id)}::uuid[],
      ${rows.map(row => row.userId)}::uuid[],
      ${rows.map(row => row.kind)}::text[],
      ${rows.map(row => row.category)}::text[],
      ${rows.map(row => row.section)}::section[],
      ${rows.map(row => row.refId)}::uuid[],
      ${rows.map(row => row.subject)}::text[],
      ${rows.map(row => row.billingAccountIds?.join(',') ?? null)}::text[]
    ) as draft (id, user_id, kind, category, section, ref_id, subject, account_ids)
  `.execute(transaction);
}

/** Changes only the subject of an existing notification. Only the category "messages" has this key. */
export async function upsertMessageNotifications(
  transaction: Transaction,
  drafts: NotificationDraft[],
  createdAt: Date,
): Promise<void> {
  await sql`
    insert into notifications (id, user_id, kind, section, ref_id, subject, category, created_at)
    select gen_random_uuid(), *, 'messages', ${createdAt} from unnest(
      ${drafts.map(draft => draft.userId)}::uuid[],
      ${drafts.map(draft => draft.kind)}::text[],
      ${drafts.map(draft => draft.section)}::section[],
      ${drafts.map(draft => draft.refId)}::uuid[],
      ${drafts.map(draft => draft.subject)}::text[]
    )
    on conflict (ref_id, user_id) where category = 'messages' do update set subject = excluded.subject
  `.execute(transaction);
}

export function listNotificationPage(
  db: Database,
  userId: string,
  cursor: NotificationCursor | undefined,
  limit: number,
): Promise<NotificationRow[]> {
  let query = db.selectFrom('notifications').selectAll().where('userId', '=', userId);
  if (cursor) {
    query = query.where('sequenceNumber', '<', cursor.sequenceNumber);
  }
  return query.orderBy('sequenceNumber', 'desc').limit(limit).execute();
}

/** Lists the newest of `notificationIds` that are unread and whose category has alerts enabled. */
export function listAlerts(
  db: Database,
  notificationIds: string[],
  limit: number,
): Promise<NotificationRow[]> {
  return db
    .selectFrom('notifications')
    .leftJoin('notificationPreferences as preferences', join =>
      join
        .onRef('preferences.userId', '=', 'notifications.userId')
        .onRef('preferences.category', '=', 'notifications.category'),
    )
    .selectAll('notifications')
    .where('id', '=', matchAny(notificationIds))
    .where('read', 'is', false)
    .where('preferences.isAlertEnabled', 'is not', false)
    .orderBy('sequenceNumber', 'desc')
    .limit(limit)
    .execute();
}

export async function countUnreadByCategory(
  db: Database,
  userId: string,
): Promise<CategoryUnreadCount[]> {
  const { rows } = await sql<CategoryUnreadCount>`
    select section, category, count(*)::integer as count
    from notifications
    where user_id = ${userId} and not read
    group by section, category
    order by section
  `.execute(db);
  return rows;
}

export function findNotification(
  db: Database,
  key: { userId: string; id: string },
): Promise<NotificationRow | undefined> {
  return db
    .selectFrom('notifications')
    .selectAll()
    .where(eb => eb.and(key))
    .executeTakeFirst();
}

/** Returns the number of notifications that were unread. */
export async function markNotificationsRead(
  transaction: Transaction,
  filter: NotificationFilter,
): Promise<number> {
  const { numUpdatedRows } = await transaction
    .updateTable('notifications')
    .set({ read: true })
    .where(eb => eb.and(filter))
    .where(eb => eb.not(eb.ref('read')))
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

/** Returns the user id of each notification that was unread. */
export async function markReadByRefId(
  transaction: Transaction,
  refId: string,
  userIds: string[],
): Promise<string[]> {
  const rows = await transaction
    .updateTable('notifications')
    .set({ read: true })
    .where('refId', '=', refId)
    .where('userId', '=', matchAny(userIds))
    .where(eb => eb.not(eb.ref('read')))
    .returning('userId')
    .execute();
  return rows.map(row => row.userId);
}

/** Returns the user id of each updated notification. */
export async function updateSubjectByRefId(
  transaction: Transaction,
  refId: string,
  subject: string,
): Promise<string[]> {
  const rows = await transaction
    .updateTable('notifications')
    .set({ subject })
    .where('refId', '=', refId)
    .returning('userId')
    .execute();
  return rows.map(row => row.userId);
}

/** Returns the user id of each deleted notification. */
export async function deleteByRefIds(
  transaction: Transaction,
  refIds: string[],
  retainedUserIds: string[] = [],
): Promise<string[]> {
  const rows = await transaction
    .deleteFrom('notifications')
    .where('refId', '=', matchAny(refIds))
    .where(eb => eb.not(eb('userId', '=', matchAny(retainedUserIds))))
    .returning('userId')
    .execute();
  return rows.map(row => row.userId);
}

export async function deleteByScope(
  transaction: Transaction,
  scope: NotificationScope,
  retainedRefIds: string[],
): Promise<void> {
  await transaction
    .deleteFrom('notifications')
    .where(eb => eb.and(scope))
    .where(eb => eb.not(eb('refId', '=', matchAny(retainedRefIds))))
    .execute();
}

/** Returns the user id of each deleted notification. */
export async function deleteFormerClassRows(
  transaction: Transaction,
  classIds: string[],
): Promise<string[]> {
  const { rows: threadRows } = await sql<{ userId: string }>`
    delete from notifications
    where category = 'messages' and ref_id = any(array(select id from threads where class_id = any(${classIds})))
      and user_id <> all(array(select user_id from thread_participants where thread_id = ref_id))
    returning user_id
  `.execute(transaction);
  const { rows: announcementRows } = await sql<{ userId: string }>`
    delete from notifications
    where ref_id = any(array(select news_item_id from announcement_classes where class_id = any(${classIds})))
      and not array(select class_id from announcement_classes where news_item_id = ref_id)
        && array(select class_id from class_participants where user_id = notifications.user_id)
    returning user_id
  `.execute(transaction);
  return [...threadRows, ...announcementRows].map(row => row.userId);
}

export async function deleteInaccessibleRows(
  transaction: Transaction,
  { userId, section }: Omit<NotificationScope, 'category'>,
): Promise<void> {
  await sql`
    delete from notifications where id in (
      select id from inaccessible_notifications where user_id = ${userId} and section = ${section}
    )
  `.execute(transaction);
}

/** Deletes at most `limit` rows, without waiting for a locked one, and returns their number. */
export async function deleteCreatedBefore(
  db: Database,
  instant: Date,
  limit: number,
): Promise<number> {
  const { numAffectedRows } = await sql`
    delete from notifications where id = any(array(
      select id from notifications where created_at < ${instant}
      order by created_at limit ${limit} for update skip locked
    ))
  `.execute(db);
  return Number(numAffectedRows);
}

export async function deleteUserRows(transaction: Transaction, userId: string): Promise<void> {
  for (const table of ['notifications', 'notificationPreferences', 'pushEvents'] as const) {
    await transaction.deleteFrom(table).where('userId', '=', userId).execute();
  }
}
