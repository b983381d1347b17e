import { expect, it } from 'vitest';
import { deliverQueuedEmails, listNotifications } from '../support/notifications.js';
import { capturePushMessage } from '../support/push.js';
import { db, factories, messageLog, requestAs } from '../support/testServer.js';

function updatePreference(user, body, category = 'billing') {
  return requestAs(user).patch(`/notification-preferences/${category}`).send(body);
}

async function getBillingPreference(user) {
  const { body } = await requestAs(user).get('/notification-preferences').expect(200);
  return body.find(preference => preference.category === 'billing');
}

async function createUserWithPreference(body) {
  const user = await factories.createUser();
  await updatePreference(user, body).expect(200);
  return user;
}

it('enables alerts and email by default', async () => {
  const user = await factories.createUser();

  const preference = await getBillingPreference(user);

  expect(preference).toMatchObject({ isAlertEnabled: true, isEmailEnabled: true });
});

it.each([
  [{}, { isAlertEnabled: true, isEmailEnabled: false }],
  [{ isAlertEnabled: false }, { isAlertEnabled: false, isEmailEnabled: false }],
])('keeps the toggles that the update %j omits', async (body, expectedPreference) => {
  const user = await createUserWithPreference({ isEmailEnabled: false });

  await updatePreference(user, body).expect(200);

  expect(await getBillingPreference(user)).toMatchObject(expectedPreference);
});

it('stops the emails of the disabled category only', async () => {
  const user = await createUserWithPreference({ isEmailEnabled: false });

  await factories.createNotifications({
    drafts: [
      { userId: user.id, category: 'billing', email: { subject: 'Invoice', text: 'Hello' } },
      { userId: user.id, category: 'memberships', email: { subject: 'Approved', text: 'Hello' } },
    ],
  });
  await deliverQueuedEmails();

  expect(messageLog.listMessages(user.email)).toMatchObject([{ subject: 'Approved' }]);
});

it('still publishes the topic when alerts are disabled', async () => {
  const user = await createUserWithPreference({ isAlertEnabled: false });

  const message = await capturePushMessage(user, () =>
    factories.createNotification({ userId: user.id }),
  );

  expect(message).toEqual({ topics: ['invoices', 'notifications'], alerts: [] });
});

it('still lists the notification when both toggles are off', async () => {
  const user = await createUserWithPreference({ isAlertEnabled: false, isEmailEnabled: false });

  await factories.createNotification({ userId: user.id });

  expect(await listNotifications(user)).toHaveLength(1);
});

it.each([
  ['weather', { isEmailEnabled: false }],
  ['billing', { isEmailEnabled: 'no' }],
])('returns 422 for category "%s" with %j', async (category, body) => {
  const user = await factories.createUser();

  const response = await updatePreference(user, body, category);

  expect(response.status).toBe(422);
});

it.each([
  [299, 200],
  [300, 429],
])('after %i updates in an hour, another one returns %i', async (updateCount, expectedStatus) => {
  const user = await createUserWithPreference({});
  await db
    .updateTable('rateLimits')
    .set({ points: updateCount })
    .where('key', '=', `preferenceUpdatesPerUser:${user.id}`)
    .execute();

  const response = await updatePreference(user, {});

  expect(response.status).toBe(expectedStatus);
});

it("publishes a changed toggle to the user's other phones", async () => {
  const user = await factories.createUser();

  const message = await capturePushMessage(user, () =>
    requestAs(user).patch('/notification-preferences/billing').send({ isAlertEnabled: false }),
  );

  expect(message.topics).toEqual(['notificationPreferences']);
});
