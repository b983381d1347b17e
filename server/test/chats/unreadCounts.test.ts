import { describe, expect, it } from 'vitest';
import { createOfficeThread, fetchThread, markRead, sendMessage } from '../support/chats.js';
import { listNotifications } from '../support/notifications.js';
import { capturePushMessage } from '../support/push.js';
import { factories, requestAs } from '../support/testServer.js';

/** A parent has written "First" and "Second" to the school office, and nobody has read them. */
async function createUnreadThread() {
  const { parent, staff, threadId } = await createOfficeThread();
  const manager = await factories.createManager();
  const { body: first } = await sendMessage(parent, threadId, { text: 'First' });
  const { body: second } = await sendMessage(parent, threadId, { text: 'Second' });
  return { parent, staff, manager, threadId, first, second };
}

function removeMessage(manager, message) {
  return requestAs(manager).post(`/messages/${message.id}/remove`).expect(204);
}

describe('reading a shared inbox', () => {
  it("marks a colleague's notification read", async () => {
    const { staff, manager, second } = await createUnreadThread();

    await markRead(staff, second.threadId, second.id);

    expect(await listNotifications(manager)).toMatchObject([{ read: true }]);
  });

  it('publishes the topic "notifications" to the colleague', async () => {
    const { staff, manager, second } = await createUnreadThread();

    const message = await capturePushMessage(manager, () =>
      markRead(staff, second.threadId, second.id),
    );

    expect(message.topics).toContain('notifications');
  });

  it("leaves the colleague's notification unread while a later message is", async () => {
    const { staff, manager, first } = await createUnreadThread();

    await markRead(staff, first.threadId, first.id);

    expect(await listNotifications(manager)).toMatchObject([{ read: false }]);
  });

  it("leaves the parent's notification about a reply unread", async () => {
    const { parent, staff, manager, threadId } = await createUnreadThread();
    const { body: reply } = await sendMessage(staff, threadId);

    await markRead(manager, reply.threadId, reply.id);

    expect(await listNotifications(parent)).toMatchObject([{ read: false }]);
  });
});

describe('removing a message from a shared inbox', () => {
  it.each(['first', 'second'])('stops counting the %s unread message', async name => {
    const { staff, manager, threadId, [name]: message } = await createUnreadThread();

    await removeMessage(manager, message);

    expect(await fetchThread(staff, threadId)).toMatchObject({ unreadCount: 1 });
  });

  it('keeps the count when the message was read', async () => {
    const { staff, manager, threadId, first } = await createUnreadThread();
    await markRead(staff, first.threadId, first.id);

    await removeMessage(manager, first);

    expect(await fetchThread(staff, threadId)).toMatchObject({ unreadCount: 1 });
  });

  it('quotes the remaining unread message in the notification', async () => {
    const { staff, manager, second } = await createUnreadThread();

    await removeMessage(manager, second);

    expect(await listNotifications(staff)).toMatchObject([
      { subject: 'Elena Novak: First', read: false },
    ]);
  });

  it('raises no second alert for the remaining message', async () => {
    const { staff, manager, second } = await createUnreadThread();

    const message = await capturePushMessage(staff, () => removeMessage(manager, second));

    expect(message.alerts).toEqual([]);
  });

  it('deletes the notification with the last unread message', async () => {
    const { staff, manager, first, second } = await createUnreadThread();
    await removeMessage(manager, second);

    await removeMessage(manager, first);

    expect(await listNotifications(staff)).toEqual([]);
  });
});

it('quotes the remaining unread class message after its last sender is deleted', async () => {
  const { threadId, mentor, parent, otherParent } = await factories.createClassThread();
  await sendMessage(mentor, threadId, { text: 'Welcome' });
  await sendMessage(otherParent, threadId);

  await requestAs(otherParent).delete('/me').expect(204);

  expect(await listNotifications(parent)).toMatchObject([{ subject: 'Ingrid Larsen: Welcome' }]);
});
