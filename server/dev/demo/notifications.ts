import { addMilliseconds, DAY_MS } from '../../src/common/dates.js';
import type { Dependencies } from '../../src/dependencies.js';

const UNREAD_MAX_AGE_MS = 15 * DAY_MS;

/** The other demo records create the notifications. Only the recent ones stay unread. */
export async function markOldNotificationsRead({ db, clock }: Dependencies): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ read: true })
    .where('createdAt', '<', addMilliseconds(clock.now(), -UNREAD_MAX_AGE_MS))
    .execute();
}
