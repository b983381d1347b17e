import { sql, type Selectable } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { NotificationPreferences } from '../../database/schema.generated.js';
import type { NotificationCategory, UpdatePreferenceBody } from './notifications.schemas.js';

export type PreferenceRow = Selectable<NotificationPreferences>;

type EmailRecipient = { id: string; email: string; disabledCategories: string[] };

/** Omits the users who have no email address. */
export async function listEmailRecipients(
  db: Database,
  userIds: string[],
): Promise<EmailRecipient[]> {
  const { rows } = await sql<EmailRecipient>`
    select id, email, array(
      select category from notification_preferences
      where user_id = users.id and not is_email_enabled
    ) as disabled_categories
    from users
    where id = any(${userIds}) and email is not null
  `.execute(db);
  return rows;
}

export function listPreferenceRows(db: Database, userId: string): Promise<PreferenceRow[]> {
  return db
    .selectFrom('notificationPreferences')
    .selectAll()
    .where('userId', '=', userId)
    .execute();
}

export function upsertPreference(
  db: Database,
  values: UpdatePreferenceBody & { userId: string; category: NotificationCategory },
): Promise<PreferenceRow> {
  return db
    .insertInto('notificationPreferences')
    .values(values)
    .onConflict(conflict => conflict.columns(['userId', 'category']).doUpdateSet(values))
    .returningAll()
    .executeTakeFirstOrThrow();
}
