import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { deliverQueuedEmails, listNotifications } from '../support/notifications.js';
import { fetchAllPages } from '../support/pagination.js';
import { api, db, factories, messageLog, requestAs, services } from '../support/testServer.js';

const email = { subject: 'New invoice', text: 'Say "hi", {Ana}\\\n<b>€1,250.50</b>' };

async function getUnreadCounts(user) {
  const { body } = await requestAs(user).get('/home').expect(200);
  return body.unreadCounts;
}

describe('creating notifications', () => {
  it('stores an unread notification for the user', async () => {
    const user = await factories.createUser();
    const refId = randomUUID();

    await factories.createNotification({ userId: user.id, refId });

    expect(await listNotifications(user)).toEqual([
      {
        id: expect.any(String),
        userId: user.id,
        kind: 'invoice_issued',
        section: 'school',
        refId,
        subject: 'Spring term · Mia Novak',
        read: false,
        createdAt: '2027-01-08T09:00:00.000Z',
      },
    ]);
  });

  it("emails the draft's text unchanged to the user's own address", async () => {
    const user = await factories.createUser();

    await factories.createNotification({ userId: user.id, email });
    await deliverQueuedEmails();

    expect(messageLog.listMessages(user.email)).toEqual([{ ...email, to: user.email }]);
  });

  it('notifies a user who has no email address', async () => {
    const user = await factories.createUser({ email: null, phone: '+4915112345678' });

    await factories.createNotification({ userId: user.id, email });

    expect(await listNotifications(user)).toHaveLength(1);
  });

  it('stores 20,000 drafts in one call', async () => {
    const user = await factories.createUser();

    await factories.createNotificationSeries({ userId: user.id, count: 20_000 });

    expect(await getUnreadCounts(user)).toEqual([{ section: 'school', count: 20_000 }]);
  });
});

describe('GET /notifications', () => {
  it('pages the notifications of one transaction newest first, each once', async () => {
    const user = await factories.createUser();
    await factories.createNotificationSeries({ userId: user.id, count: 5 });

    const pages = await fetchAllPages(user, '/notifications', { limit: 2 });

    expect(pages.map(page => page.map(notification => notification.subject))).toEqual([
      ['Lesson 5', 'Lesson 4'],
      ['Lesson 3', 'Lesson 2'],
      ['Lesson 1'],
    ]);
  });

  it("omits another user's notifications", async () => {
    const user = await factories.createUser();
    const otherUser = await factories.createUser();
    await factories.createNotification({ userId: otherUser.id });

    expect(await listNotifications(user)).toEqual([]);
  });

  it('returns 422 for a cursor beyond the range of bigint', async () => {
    const user = await factories.createUser();
    const cursor = Buffer.from(`{"sequenceNumber":"${'9'.repeat(19)}"}`).toString('base64url');

    const response = await requestAs(user).get('/notifications').query({ cursor });

    expect(response.status).toBe(422);
  });

  it('returns 401 without an access token', async () => {
    const response = await api.get('/notifications');

    expect(response.status).toBe(401);
  });
});

describe('marking as read', () => {
  it('marks only the given notification', async () => {
    const user = await factories.createUser();
    await factories.createNotificationSeries({ userId: user.id, count: 2 });
    const [newest] = await listNotifications(user);

    await requestAs(user).post(`/notifications/${newest.id}/read`).expect(204);

    expect(await listNotifications(user)).toMatchObject([{ read: true }, { read: false }]);
  });

  it('accepts a notification that is already read', async () => {
    const user = await factories.createUser();
    await factories.createNotification({ userId: user.id });
    const [notification] = await listNotifications(user);
    await requestAs(user).post(`/notifications/${notification.id}/read`);

    const response = await requestAs(user).post(`/notifications/${notification.id}/read`);

    expect(response.status).toBe(204);
  });

  it("returns 404 for another user's notification", async () => {
    const owner = await factories.createUser();
    const otherUser = await factories.createUser();
    await factories.createNotification({ userId: owner.id });
    const [notification] = await listNotifications(owner);

    const response = await requestAs(otherUser).post(`/notifications/${notification.id}/read`);

    expect(response.status).toBe(404);
  });

  it('marks the notifications about one record', async () => {
    const user = await factories.createUser();
    const refId = randomUUID();
    await factories.createNotification({ userId: user.id });
    await factories.createNotificationSeries({ userId: user.id, refId, count: 2 });

    await requestAs(user).post('/notifications/read').send({ refId }).expect(204);

    expect(await getUnreadCounts(user)).toEqual([{ section: 'school', count: 1 }]);
  });

  it("marks all of the caller's notifications and nobody else's", async () => {
    const user = await factories.createUser();
    const otherUser = await factories.createUser();
    await factories.createNotificationSeries({ userId: user.id, count: 2 });
    await factories.createNotification({ userId: otherUser.id });

    await requestAs(user).post('/notifications/read').expect(204);

    expect(await getUnreadCounts(user)).toEqual([]);
    expect(await getUnreadCounts(otherUser)).toEqual([{ section: 'school', count: 1 }]);
  });
});

describe('GET /home', () => {
  it('counts unread notifications by section', async () => {
    const { id: userId, accessToken } = await factories.createUser();
    await factories.createNotificationSeries({ userId, count: 2 });
    await factories.createNotification({ userId, section: 'apartment' });

    expect(await getUnreadCounts({ accessToken })).toEqual([
      { section: 'school', count: 2 },
      { section: 'apartment', count: 1 },
    ]);
  });
});

describe('deleteUserData', () => {
  it("deletes only that user's notifications", async () => {
    const user = await factories.createUser();
    const otherUser = await factories.createUser();
    await factories.createNotifications({
      drafts: [{ userId: user.id }, { userId: otherUser.id }],
    });

    await db
      .transaction()
      .execute(transaction => services.notificationService.deleteUserData(transaction, user.id));

    expect(await listNotifications(user)).toEqual([]);
    expect(await listNotifications(otherUser)).toHaveLength(1);
  });
});
