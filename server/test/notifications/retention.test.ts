import { describe, expect, it } from 'vitest';
import { addMilliseconds, DAY_MS } from '../../src/common/dates.js';
import { NOTIFICATION_DELETION_BATCH_SIZE } from '../../src/modules/notifications/notifications.limits.js';
import { listNotifications } from '../support/notifications.js';
import { clock, db, factories, runJob } from '../support/testServer.js';

async function createUserWithNotifications({ count, ageInDays }) {
  const user = await factories.createUser();
  await factories.createNotificationSeries({ userId: user.id, count });
  const createdAt = addMilliseconds(clock.now(), -ageInDays * DAY_MS);
  await db.updateTable('notifications').set({ createdAt }).where('userId', '=', user.id).execute();
  return user;
}

describe('the delete_expired_notifications job', () => {
  it.each([
    [1, 180],
    [0, 181],
  ])('leaves %d of a notification that is %d days old', async (expectedCount, ageInDays) => {
    const user = await createUserWithNotifications({ count: 1, ageInDays });

    await runJob('delete_expired_notifications');

    expect(await listNotifications(user)).toHaveLength(expectedCount);
  });

  it('continues after a full batch', async () => {
    const count = NOTIFICATION_DELETION_BATCH_SIZE + 1;
    const user = await createUserWithNotifications({ count, ageInDays: 181 });

    await runJob('delete_expired_notifications');

    expect(await listNotifications(user)).toEqual([]);
  });
});
