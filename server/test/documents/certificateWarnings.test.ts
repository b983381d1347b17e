import { beforeEach, expect, it } from 'vitest';
import { deliverQueuedEmails, listNotifications } from '../support/notifications.js';
import { capturePushMessage } from '../support/push.js';
import { clock, db, factories, messageLog, runJob } from '../support/testServer.js';

// The test certificate expires at 2049-01-01T00:00:00Z.

function runWarningJob() {
  return runJob('warn_of_certificate_expiry');
}

function createAdminAt(time) {
  clock.setTime(time);
  return factories.createAdmin();
}

beforeEach(() => db.deleteFrom('certificateWarnings').execute());

it.each([
  ['2048-12-01T23:00:00Z', []],
  ['2048-12-02T00:00:00Z', [{ kind: 'certificate_expiring' }]],
  ['2049-01-01T00:05:00Z', [{ kind: 'certificate_expired' }]],
])('at %s notifies an admin of %j', async (time, expectedNotifications) => {
  const admin = await createAdminAt(time);

  await runWarningJob();

  expect(await listNotifications(admin)).toMatchObject(expectedNotifications);
});

it('emails the local time of the expiry', async () => {
  const admin = await createAdminAt('2048-12-10T09:00:00Z');

  await runWarningJob();
  await deliverQueuedEmails();

  expect(messageLog.listMessages(admin.email)).toMatchObject([
    { subject: 'The signing certificate expires on 1 January 2049 at 01:00' },
  ]);
});

it('warns once across concurrent runs', async () => {
  const admin = await createAdminAt('2048-12-10T09:00:00Z');

  await Promise.all([runWarningJob(), runWarningJob()]);

  expect(await listNotifications(admin)).toHaveLength(1);
});

it('warns again 7 days before the expiry', async () => {
  const admin = await createAdminAt('2048-12-24T09:00:00Z');
  await runWarningJob();
  clock.setTime('2048-12-25T09:00:00Z');

  await runWarningJob();

  expect(await listNotifications(admin)).toHaveLength(2);
});

it('publishes the expiry to an expert, without a notification', async () => {
  clock.setTime('2049-01-01T00:05:00Z');
  const expert = await factories.createMember({ section: 'expert' });

  const message = await capturePushMessage(expert, runWarningJob);

  expect(message).toMatchObject({ topics: ['documents'], alerts: [] });
});
