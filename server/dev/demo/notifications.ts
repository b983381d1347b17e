import { sql } from 'kysely';
import { addMilliseconds, DAY_MS } from '../../src/common/dates.js';
import type { Dependencies } from '../../src/dependencies.js';

const UNREAD_MAX_AGE_MS = 15 * DAY_MS;

export async function discardQueuedJobs({ db }: Dependencies): Promise<void> {
  await sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`.execute(
    db,
  );
}

/** The list is ordered by insertion, and each feature seeds its own history. This interleaves them by time. */
export async function sortNotifications({ db }: Dependencies): Promise<void> {
  const columns = sql`id, user_id, kind, category, section, ref_id, billing_account_ids, subject, read, created_at`;
  await sql`
    with deleted as (delete from notifications returning *)
    insert into notifications (${columns})
    select ${columns} from deleted order by created_at, sequence_number
  `.execute(db);
}

/** The other demo records create the notifications. Only the recent ones stay unread. */
export async function markOldNotificationsRead({ db, clock }: Dependencies): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ read: true })
    .where('createdAt', '<', addMilliseconds(clock.now(), -UNREAD_MAX_AGE_MS))
    .execute();
}
