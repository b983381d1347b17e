import { describe, expect, it } from 'vitest';
import { createOfficeThread, markRead, sendMessage } from '../support/chats.js';
import { listNotifications } from '../support/notifications.js';
import { capturePushMessage } from '../support/push.js';
import { factories, requestAs } from '../support/testServer.js';

describe('message notifications', () => {
  it('keeps one for a thread, which quotes its last message', async () => {
    const { parent, staff, threadId } = await createOfficeThread();

    await sendMessage(staff, threadId);
    await sendMessage(staff, threadId, { text: 'It is\nready' });

    expect(await listNotifications(parent)).toMatchObject([
      {
        kind: 'message_received',
        refId: threadId,
        subject: 'Hanna Berg: It is ready',
        read: false,
      },
    ]);
  });

  it('marks it read with the thread', async () => {
    const { parent, staff, threadId } = await createOfficeThread();
    await sendMessage(staff, threadId);

    await markRead(parent, threadId);

    expect(await listNotifications(parent)).toMatchObject([{ read: true }]);
  });

  it("alerts city staff to a guest's support message", async () => {
    const staff = await factories.createMember({ section: 'city', role: 'staff' });
    const guest = await factories.createGuest();
    const { id } = await factories.createThread({ userId: guest.id, kind: 'support' });

    const pushMessage = await capturePushMessage(staff, () => sendMessage(guest, id));

    expect(pushMessage.topics).toContain('threads');
    expect(pushMessage.alerts).toMatchObject([
      { subject: expect.stringMatching(/^Guest \d+: Good morning$/) },
    ]);
  });

  it('publishes the topic "listings" to an expert with the first message of an enquiry', async () => {
    const { expert, listing } = await factories.createExpertWithListing();
    const user = await factories.createUser();
    const { body } = await requestAs(user).post(`/listings/${listing.id}/contact`);

    const pushMessage = await capturePushMessage(expert, () => sendMessage(user, body.threadId));

    expect(pushMessage.topics).toContain('listings');
  });

  it("withdraws a colleague's notification when one of the staff replies", async () => {
    const { parent, staff, threadId } = await createOfficeThread();
    const colleague = await factories.createManager();
    await sendMessage(parent, threadId);

    await sendMessage(staff, threadId);

    expect(await listNotifications(colleague)).toEqual([]);
  });
});
