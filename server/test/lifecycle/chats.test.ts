import { describe, expect, it } from 'vitest';
import {
  createOfficeThread,
  fetchItems,
  fetchMessageTexts,
  fetchThread,
  sendMessage,
} from '../support/chats.js';
import { revokeMembership } from '../support/memberships.js';
import { listNotifications } from '../support/notifications.js';
import { capturePushMessage } from '../support/push.js';
import { signInFromGuest } from '../support/signIn.js';
import { clock, db, factories, requestAs, runJob } from '../support/testServer.js';

function listStoredFiles(user) {
  return db.selectFrom('files').select('id').where('uploadedBy', '=', user.id).execute();
}

async function reportClassMessage() {
  const { threadId, parent, mentor } = await factories.createClassThread();
  const message = await factories.createMessage({ threadId, senderId: parent.id });
  await factories.reportMessage({ messageId: message.id, userId: mentor.id });
}

describe('revoking a membership', () => {
  describe.each(['parent', 'mentor'])('of the %s in a class thread', role => {
    async function revokeParticipant() {
      const { threadId, otherParent, [role]: member } = await factories.createClassThread();
      const message = await factories.createMessage({
        threadId,
        senderId: otherParent.id,
        picture: 'pothole',
      });
      await revokeMembership(member);
      return { threadId, member, message };
    }

    it('removes the thread from the list', async () => {
      const { member } = await revokeParticipant();

      expect(await fetchItems(member, '/threads')).toEqual([]);
    });

    it('hides the messages', async () => {
      const { threadId, member } = await revokeParticipant();

      expect((await requestAs(member).get(`/threads/${threadId}/messages`)).status).toBe(404);
    });

    it('hides the photos', async () => {
      const { member, message } = await revokeParticipant();

      expect((await requestAs(member).get(message.attachmentUrl)).status).toBe(404);
    });

    it('rejects a new message', async () => {
      const { threadId, member } = await revokeParticipant();

      expect((await sendMessage(member, threadId)).status).toBe(404);
    });
  });

  it('keeps the notification of a thread that the user can still read', async () => {
    const { parent, staff, threadId } = await createOfficeThread();
    await factories.addChild({ parentId: parent.id });
    await sendMessage(staff, threadId);

    await revokeMembership(parent);

    expect(await listNotifications(parent)).toMatchObject([
      { kind: 'membership_revoked' },
      { refId: threadId },
    ]);
  });

  it('deletes the notification that quotes the class thread', async () => {
    const { threadId, parent, mentor } = await factories.createClassThread();
    await sendMessage(mentor, threadId);

    await revokeMembership(parent);

    expect(await listNotifications(parent)).toMatchObject([{ kind: 'membership_revoked' }]);
  });

  it("keeps an inbox notification when a staff member's parent membership is revoked", async () => {
    const { parent, threadId } = await createOfficeThread();
    const staffParent = await factories.createParent();
    await factories.createMembership({ userId: staffParent.id, role: 'staff' });
    await sendMessage(parent, threadId);

    await revokeMembership(staffParent);

    expect(await listNotifications(staffParent)).toMatchObject([
      { kind: 'membership_revoked' },
      { refId: threadId },
    ]);
  });

  it("deletes an inbox notification when a parent's staff membership is revoked", async () => {
    const { parent, staff, threadId } = await createOfficeThread();
    await factories.addChild({ parentId: staff.id });
    await sendMessage(parent, threadId);

    await revokeMembership(staff);

    expect(await listNotifications(staff)).toMatchObject([{ kind: 'membership_revoked' }]);
  });

  it("keeps a report notification when a manager's parent membership is revoked", async () => {
    const managerParent = await factories.createParent();
    await factories.createMembership({ userId: managerParent.id, role: 'manager' });
    await reportClassMessage();

    await revokeMembership(managerParent);

    expect(await listNotifications(managerParent)).toMatchObject([
      { kind: 'membership_revoked' },
      { kind: 'message_reported' },
    ]);
  });

  it("deletes a report notification when a staff member's manager membership is revoked", async () => {
    const manager = await factories.createMember({ role: 'manager' });
    await factories.createMembership({ userId: manager.id, role: 'staff' });
    await reportClassMessage();

    await revokeMembership(manager);

    expect(await listNotifications(manager)).toMatchObject([{ kind: 'membership_revoked' }]);
  });

  it("reports the member's office thread as read-only to staff", async () => {
    const { parent, staff, threadId } = await createOfficeThread();

    await revokeMembership(parent);

    expect(await fetchThread(staff, threadId)).toMatchObject({ canSend: false });
  });

  it("publishes the closing of the member's office thread to staff", async () => {
    const { parent, staff } = await createOfficeThread();

    const message = await capturePushMessage(staff, () => revokeMembership(parent));

    expect(message.topics).toContain('threads');
  });

  it("rejects a reply in the member's office thread", async () => {
    const { parent, staff, threadId } = await createOfficeThread();

    await revokeMembership(parent);

    expect((await sendMessage(staff, threadId)).body.code).toBe('thread_closed');
  });

  it('keeps the office thread of a parent who has another child', async () => {
    const { parent, threadId } = await createOfficeThread();
    await factories.addChild({ parentId: parent.id });

    await revokeMembership(parent);

    expect(await fetchThread(parent, threadId)).toMatchObject({ canSend: true });
  });
});

describe('deleting an account', () => {
  it('publishes the closing of a thread that the user has not replied to', async () => {
    const { parent, mentor } = await factories.createClassThread();
    await factories.createThread({ userId: parent.id, kind: 'mentor', mentorId: mentor.id });

    const message = await capturePushMessage(parent, () => requestAs(mentor).delete('/me'));

    expect(message.topics).toContain('threads');
  });

  it('erases the threads that the user opened', async () => {
    const { parent, staff, threadId } = await createOfficeThread();
    await sendMessage(parent, threadId);

    await requestAs(parent).delete('/me').expect(204);

    expect((await requestAs(staff).get(`/threads/${threadId}`)).status).toBe(404);
  });

  it("deletes the notifications about the user's threads", async () => {
    const { parent, staff, threadId } = await createOfficeThread();
    await sendMessage(parent, threadId);

    await requestAs(parent).delete('/me').expect(204);

    expect(await listNotifications(staff)).toEqual([]);
  });

  it("erases only the user's own messages from a class thread", async () => {
    const { threadId, parent, mentor } = await factories.createClassThread();
    const { body: remainingMessage } = await sendMessage(mentor, threadId, { text: 'Welcome' });
    clock.advanceTime(1000);
    await sendMessage(parent, threadId);

    await requestAs(parent).delete('/me').expect(204);

    expect(await fetchThread(mentor, threadId)).toMatchObject({
      lastMessage: { text: 'Welcome' },
      lastMessageAt: remainingMessage.sentAt,
      unreadCount: 0,
    });
  });

  it("deletes the notification about a report of the user's message", async () => {
    const { threadId, parent, mentor } = await factories.createClassThread();
    const manager = await factories.createManager();
    const message = await factories.createMessage({ threadId, senderId: parent.id });
    await factories.reportMessage({ messageId: message.id, userId: mentor.id });

    await requestAs(parent).delete('/me').expect(204);

    expect(await listNotifications(manager)).toEqual([]);
  });

  it("purges the photos of the user's messages", async () => {
    const { threadId, parent } = await factories.createClassThread();
    await factories.createMessage({ threadId, senderId: parent.id, picture: 'pothole' });

    await requestAs(parent).delete('/me').expect(204);
    await runJob('purge_files');

    expect(await listStoredFiles(parent)).toEqual([]);
  });
});

describe('signing in with a guest token', () => {
  async function writeToSupport(sender, body) {
    const { id } = await factories.createThread({ userId: sender.id, kind: 'support' });
    clock.advanceTime(1000);
    return (await sendMessage(sender, id, body).expect(201)).body;
  }

  async function createGuestAndUser() {
    return { guest: await factories.createGuest(), user: await factories.createUser() };
  }

  it("gives the guest's support thread to the user", async () => {
    const { guest, user } = await createGuestAndUser();
    const { threadId } = await writeToSupport(guest, { text: 'Hello' });

    await signInFromGuest(guest, user.email);

    expect(await fetchItems(user, '/threads')).toMatchObject([
      { id: threadId, lastMessage: { text: 'Hello', isOwn: true } },
    ]);
  });

  it("merges it by time into the user's own support thread", async () => {
    const { guest, user } = await createGuestAndUser();
    const { threadId } = await writeToSupport(user, { text: 'One' });
    await writeToSupport(guest, { text: 'Two' });
    await writeToSupport(user, { text: 'Three' });

    await signInFromGuest(guest, user.email);
    await writeToSupport(user, { text: 'Four' });

    expect(await fetchMessageTexts(user, threadId)).toEqual(['One', 'Two', 'Three', 'Four']);
  });

  it('keeps only the unread reply unread after a merge', async () => {
    const { guest, user } = await createGuestAndUser();
    const staff = await factories.createManager({ section: 'city' });
    const { threadId: userThreadId } = await writeToSupport(user, {});
    const { threadId } = await writeToSupport(guest, {});
    await sendMessage(staff, threadId);
    await factories.markThreadRead({ threadId, userId: guest.id });
    await sendMessage(staff, threadId);

    await signInFromGuest(guest, user.email);

    expect(await fetchThread(user, userThreadId)).toMatchObject({ unreadCount: 1 });
  });

  it('notifies the user of a reply that the guest has not read', async () => {
    const { guest, user } = await createGuestAndUser();
    const staff = await factories.createManager({ section: 'city' });
    const { threadId: userThreadId } = await writeToSupport(user, {});
    const { threadId } = await writeToSupport(guest, {});
    await sendMessage(staff, threadId, { text: 'It is open' });

    await signInFromGuest(guest, user.email);

    expect(await listNotifications(user)).toMatchObject([
      { refId: userThreadId, subject: 'Hanna Berg: It is open', read: false },
    ]);
  });

  describe("the id of the guest's merged thread", () => {
    async function mergeThreads() {
      const { guest, user } = await createGuestAndUser();
      const staff = await factories.createManager({ section: 'city' });
      const { threadId } = await writeToSupport(user, { text: 'One' });
      const { threadId: mergedId } = await writeToSupport(guest, { text: 'Two' });
      await signInFromGuest(guest, user.email);
      return { user, staff, threadId, mergedId };
    }

    it("delivers a reply to the user's thread", async () => {
      const { user, staff, threadId, mergedId } = await mergeThreads();

      await sendMessage(staff, mergedId, { text: 'Three' });

      expect(await fetchMessageTexts(user, threadId)).toEqual(['One', 'Two', 'Three']);
    });

    it("returns the user's thread", async () => {
      const { staff, threadId, mergedId } = await mergeThreads();

      expect(await fetchThread(staff, mergedId)).toMatchObject({
        id: threadId,
        mergedThreadIds: [mergedId],
      });
    });

    it('returns 404 to another user', async () => {
      const { mergedId } = await mergeThreads();

      const response = await requestAs(await factories.createUser()).get(`/threads/${mergedId}`);

      expect(response.status).toBe(404);
    });
  });

  it("returns the original for the user's replay of a guest's message", async () => {
    const { guest, user } = await createGuestAndUser();
    const original = await writeToSupport(guest, { clientId: 'first' });
    await signInFromGuest(guest, user.email);

    expect(await writeToSupport(user, { clientId: 'first' })).toMatchObject({ id: original.id });
  });

  it('keeps both messages when the guest and the user used one client id', async () => {
    const { guest, user } = await createGuestAndUser();
    const { threadId } = await writeToSupport(user, { clientId: 'first', text: 'One' });
    await writeToSupport(guest, { clientId: 'first', text: 'Two' });

    await signInFromGuest(guest, user.email);

    expect(await fetchMessageTexts(user, threadId)).toEqual(['One', 'Two']);
  });
});

describe('the delete_orphaned_threads job', () => {
  it("purges the photos of a deleted class's thread", async () => {
    const mentor = await factories.createMember();
    const schoolClass = await factories.createClass({ mentorId: mentor.id });
    const [thread] = await fetchItems(mentor, '/threads');
    await factories.createMessage({ threadId: thread.id, senderId: mentor.id, picture: 'pothole' });
    await db.deleteFrom('classes').where('id', '=', schoolClass.id).execute();

    await runJob('delete_orphaned_threads');
    await runJob('purge_files');

    expect(await listStoredFiles(mentor)).toEqual([]);
  });
});
