import { describe, expect, it } from 'vitest';
import { fetchItems, fetchMessageTexts, fetchThread, sendMessage } from '../support/chats.js';
import { revokeMembership } from '../support/memberships.js';
import { listNotifications } from '../support/notifications.js';
import { capturePushMessage } from '../support/push.js';
import { factories, requestAs } from '../support/testServer.js';

function blockUser(blocker, blocked) {
  return requestAs(blocker).post('/blocked-users').send({ userId: blocked.id }).expect(204);
}

function unblockUser(blocker, blocked) {
  return requestAs(blocker).delete(`/blocked-users/${blocked.id}`).expect(204);
}

/** The mentor wrote "Welcome" and the other parent "Buy now", whom the parent then blocked. */
async function createClassBlock() {
  const records = await factories.createClassThread();
  const { threadId, mentor, parent, otherParent } = records;
  await sendMessage(mentor, threadId, { text: 'Welcome' });
  await sendMessage(otherParent, threadId, { text: 'Buy now' });
  await blockUser(parent, otherParent);
  return records;
}

async function createPrivateMessage() {
  const records = await factories.createMentorThread();
  await sendMessage(records.parent, records.threadId, { text: 'First' });
  return records;
}

/** The mentor has blocked the parent. */
async function createPrivateBlock() {
  const records = await createPrivateMessage();
  await blockUser(records.mentor, records.parent);
  return records;
}

describe('a block in a class thread', () => {
  it("hides the blocked user's messages from the blocker", async () => {
    const { threadId, parent } = await createClassBlock();

    expect(await fetchMessageTexts(parent, threadId)).toEqual(['Welcome']);
  });

  it('hides nothing from other participants', async () => {
    const { threadId, mentor } = await createClassBlock();

    expect(await fetchMessageTexts(mentor, threadId)).toEqual(['Welcome', 'Buy now']);
  });

  it("omits them from the thread's preview and unread count", async () => {
    const { parent } = await createClassBlock();

    expect(await fetchItems(parent, '/threads')).toMatchObject([
      { lastMessage: { text: 'Welcome' }, unreadCount: 1, canSend: true },
    ]);
  });

  it("omits them from Home's count", async () => {
    const { parent } = await createClassBlock();

    const { body } = await requestAs(parent).get('/home');

    expect(body.unreadMessages.totalCount).toBe(1);
  });

  it('keeps the notification about the last visible message', async () => {
    const { threadId, parent, otherParent } = await createClassBlock();

    await sendMessage(otherParent, threadId);

    expect(await listNotifications(parent)).toMatchObject([{ subject: 'Ingrid Larsen: Welcome' }]);
  });

  it('ends with an unblock', async () => {
    const { threadId, parent, otherParent } = await createClassBlock();

    await unblockUser(parent, otherParent);

    expect(await fetchMessageTexts(parent, threadId)).toEqual(['Welcome', 'Buy now']);
  });

  it("does not end with another user's unblock", async () => {
    const { threadId, mentor, parent, otherParent } = await createClassBlock();

    await unblockUser(mentor, otherParent);

    expect(await fetchMessageTexts(parent, threadId)).toEqual(['Welcome']);
  });

  it('can name a sender who has left the class', async () => {
    const { threadId, parent, otherParent } = await factories.createClassThread();
    await sendMessage(otherParent, threadId);
    await revokeMembership(otherParent);

    await blockUser(parent, otherParent);

    expect(await fetchMessageTexts(parent, threadId)).toEqual([]);
  });
});

describe('a block in a private thread', () => {
  it("removes the thread from the blocker's list", async () => {
    const { mentor } = await createPrivateBlock();

    expect(await fetchItems(mentor, '/threads')).toMatchObject([{ kind: 'class' }]);
  });

  it('closes the thread for the blocker', async () => {
    const { threadId, mentor, parent } = await createPrivateBlock();

    expect(await fetchThread(mentor, threadId)).toMatchObject({
      contactId: parent.id,
      isContactBlocked: true,
      canSend: false,
    });
  });

  it("rejects the blocker's message", async () => {
    const { threadId, mentor } = await createPrivateBlock();

    const response = await sendMessage(mentor, threadId);

    expect(response.body).toMatchObject({ status: 409, code: 'contact_blocked' });
  });

  it('sends the blocker no push message about a new message', async () => {
    const { threadId, mentor, parent } = await createPrivateBlock();

    expect(await capturePushMessage(mentor, () => sendMessage(parent, threadId))).toBeUndefined();
  });
});

describe('a blocked user', () => {
  it('receives no push message about the block', async () => {
    const { threadId, mentor, parent } = await createPrivateMessage();
    await sendMessage(mentor, threadId);

    expect(await capturePushMessage(parent, () => blockUser(mentor, parent))).toBeUndefined();
  });

  it.each(['/threads', '/threads/contacts', '/notifications', '/blocked-users', '/home'])(
    'gets the same response from %s as before',
    async path => {
      const { threadId, mentor, parent } = await createPrivateMessage();
      await sendMessage(mentor, threadId);
      const { body: expectedBody } = await requestAs(parent).get(path).expect(200);

      await blockUser(mentor, parent);

      expect((await requestAs(parent).get(path)).body).toEqual(expectedBody);
    },
  );

  it('can still send, and sees the message in the thread', async () => {
    const { threadId, parent } = await createPrivateBlock();

    await sendMessage(parent, threadId, { text: 'Second' }).expect(201);

    expect(await fetchMessageTexts(parent, threadId)).toEqual(['First', 'Second']);
  });

  it('still reaches the blocker from the school office', async () => {
    const { parent, otherParent } = await createClassBlock();
    await factories.createMembership({ userId: otherParent.id, role: 'staff' });
    const thread = await factories.createThread({ userId: parent.id });

    await sendMessage(otherParent, thread.id, { text: 'Mia is unwell' });

    expect(await fetchMessageTexts(parent, thread.id)).toEqual(['Mia is unwell']);
  });
});

describe('GET /blocked-users', () => {
  it('lists a user once after a repeated block', async () => {
    const { parent, otherParent } = await createClassBlock();

    await blockUser(parent, otherParent);

    expect(await fetchItems(parent, '/blocked-users')).toMatchObject([
      { id: otherParent.id, name: 'Nadia Sharma' },
    ]);
  });

  it('omits a deleted user', async () => {
    const { parent, otherParent } = await createClassBlock();

    await requestAs(otherParent).delete('/me').expect(204);

    expect(await fetchItems(parent, '/blocked-users')).toEqual([]);
  });
});
