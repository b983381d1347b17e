import { describe, expect, it } from 'vitest';
import { createOfficeThread, markRead, sendMessage } from '../support/chats.js';
import { factories, requestAs } from '../support/testServer.js';

async function fetchPage(user, threadId, query = {}) {
  const { body } = await requestAs(user).get(`/threads/${threadId}/messages`).query(query);
  return body;
}

describe('firstUnreadSequenceNumber', () => {
  it('can be on an earlier page', async () => {
    const { parent, staff, threadId } = await createOfficeThread();
    await factories.createMessageHistory({ threadId, senderId: staff.id, messageCount: 10 });
    await markRead(parent, threadId);
    await factories.createMessageHistory({ threadId, senderId: staff.id, messageCount: 130 });

    expect(await fetchPage(parent, threadId)).toMatchObject({ firstUnreadSequenceNumber: 11 });
  });

  it("skips the caller's own message", async () => {
    const { parent, staff, threadId } = await createOfficeThread();
    await sendMessage(parent, threadId);
    await sendMessage(staff, threadId);

    expect(await fetchPage(parent, threadId)).toMatchObject({ firstUnreadSequenceNumber: 2 });
  });

  it('is null when everything is read', async () => {
    const { parent, staff, threadId } = await createOfficeThread();
    await sendMessage(staff, threadId);
    await markRead(parent, threadId);

    expect(await fetchPage(parent, threadId)).toMatchObject({ firstUnreadSequenceNumber: null });
  });

  it('follows what a colleague has read in a shared inbox', async () => {
    const { parent, staff, threadId } = await createOfficeThread();
    const { body: first } = await sendMessage(parent, threadId);
    await sendMessage(parent, threadId);
    await markRead(await factories.createManager(), threadId, first.id);

    expect(await fetchPage(staff, threadId)).toMatchObject({ firstUnreadSequenceNumber: 2 });
  });
});

it('lists the messages before a sequence number', async () => {
  const { parent, staff, threadId } = await createOfficeThread();
  await factories.createMessageHistory({ threadId, senderId: staff.id, messageCount: 10 });

  const page = await fetchPage(parent, threadId, { before: 5, limit: 2 });

  expect(page.items).toMatchObject([{ sequenceNumber: 4 }, { sequenceNumber: 3 }]);
});
