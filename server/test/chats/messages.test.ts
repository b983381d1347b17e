import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/common/dates.js';
import {
  createOfficeThread,
  fetchItems,
  fetchMessageTexts,
  fetchThread,
  markRead,
  sendMessage,
} from '../support/chats.js';
import { runConcurrently } from '../support/concurrency.js';
import { fetchAllPages } from '../support/pagination.js';
import { capturePushMessage } from '../support/push.js';
import { setRateLimitUsage } from '../support/rateLimitUsage.js';
import { clock, createAppWith, factories, requestAs } from '../support/testServer.js';

describe('POST /threads/:id/messages', () => {
  it('returns the message with its text unchanged', async () => {
    const { parent, threadId } = await createOfficeThread();
    const text = "<b>Hello</b>\n'; -- 你好";

    const response = await sendMessage(parent, threadId, { text }).expect(201);

    expect(response.body).toMatchObject({
      threadId,
      senderId: parent.id,
      text,
      attachmentUrl: null,
      sentAt: clock.now().toISOString(),
      readBy: [],
    });
  });

  it.each([
    ['4,000 characters', 201, 'a'.repeat(4000)],
    ['4,001 characters', 422, 'a'.repeat(4001)],
    ['only white space', 422, ' \n '],
    ['a NUL character', 422, 'a\u0000b'],
    ['a lone surrogate', 422, 'a\ud83d'],
  ])('for a text of %s returns %i', async (_description, expectedStatus, text) => {
    const { parent, threadId } = await createOfficeThread();

    const response = await sendMessage(parent, threadId, { text });

    expect(response.status).toBe(expectedStatus);
  });

  it('returns the original when it is resent to a restarted server a week later', async () => {
    const { parent, threadId } = await createOfficeThread();
    const body = { clientId: 'first', text: 'Hello' };
    const original = await sendMessage(parent, threadId, body);
    clock.advanceTime(7 * DAY_MS);

    const replay = await requestAs(parent, createAppWith({}))
      .post(`/threads/${threadId}/messages`)
      .send(body);

    expect(replay.body).toEqual(original.body);
    expect(await fetchMessageTexts(parent, threadId)).toEqual(['Hello']);
  });

  it('returns a replay before it validates the text', async () => {
    const { parent, threadId } = await createOfficeThread();
    const original = await sendMessage(parent, threadId, { clientId: 'first' });

    const replay = await sendMessage(parent, threadId, { clientId: 'first', text: '' });

    expect(replay.body).toEqual(original.body);
  });

  it('stores concurrent replays once', async () => {
    const { parent, threadId } = await createOfficeThread();

    await runConcurrently(12, () =>
      sendMessage(parent, threadId, { clientId: 'first' }).expect(201),
    );

    expect(await fetchMessageTexts(parent, threadId)).toHaveLength(1);
  });

  it('stores every concurrent message of different senders', async () => {
    const { threadId, parent, otherParent, mentor } = await factories.createClassThread();

    await Promise.all([parent, otherParent, mentor].map(sender => sendMessage(sender, threadId)));

    expect(await fetchMessageTexts(parent, threadId)).toHaveLength(3);
  });

  it("returns 404 for another user's thread", async () => {
    const { threadId } = await createOfficeThread();

    const response = await sendMessage(await factories.createGuest(), threadId);

    expect(response.status).toBe(404);
  });

  it.each([
    [999, 201],
    [1000, 429],
  ])('after %i messages this hour returns %i', async (sentCount, expectedStatus) => {
    const { parent, threadId } = await createOfficeThread();
    await setRateLimitUsage(`messagesPerUser:${parent.id}`, sentCount);

    const response = await sendMessage(parent, threadId);

    expect(response.status).toBe(expectedStatus);
  });
});

describe('GET /threads/:id/messages', () => {
  it('pages newest first', async () => {
    const { parent, threadId } = await createOfficeThread();
    await factories.createMessageHistory({ threadId, senderId: parent.id, messageCount: 3 });

    const pages = await fetchAllPages(parent, `/threads/${threadId}/messages`, { limit: 2 });

    expect(pages).toMatchObject([
      [{ text: 'Message 3' }, { text: 'Message 2' }],
      [{ text: 'Message 1' }],
    ]);
  });

  it('returns 422 for a cursor outside the integer range', async () => {
    const { parent, threadId } = await createOfficeThread();
    const cursor = Buffer.from('{"sequenceNumber":1e12}').toString('base64url');

    const response = await requestAs(parent).get(`/threads/${threadId}/messages`).query({ cursor });

    expect(response.status).toBe(422);
  });
});

describe('photos', () => {
  it('serves a photo without text to the other side', async () => {
    const { parent, staff, threadId } = await createOfficeThread();
    const upload = await factories.createPhotoUpload({ userId: parent.id });
    const { body } = await sendMessage(parent, threadId, { text: '', attachmentUrl: upload.url });

    const response = await requestAs(staff).get(body.attachmentUrl);

    expect(response).toMatchObject({ status: 200, type: 'image/jpeg' });
  });

  it("returns 404 for another thread's photo under the caller's own thread", async () => {
    const { parent, threadId } = await createOfficeThread();
    const other = await createOfficeThread();
    const message = await factories.createMessage({
      threadId,
      senderId: parent.id,
      picture: 'pothole',
    });

    const response = await requestAs(other.parent).get(
      message.attachmentUrl.replace(threadId, other.threadId),
    );

    expect(response.status).toBe(404);
  });

  it("rejects another user's upload", async () => {
    const { parent, staff, threadId } = await createOfficeThread();
    const upload = await factories.createPhotoUpload({ userId: staff.id });

    const response = await sendMessage(parent, threadId, { attachmentUrl: upload.url });

    expect(response.body.code).toBe('upload_expired');
  });
});

describe('a client id', () => {
  it('is not marked as a replay on its first use', async () => {
    const { parent, threadId } = await createOfficeThread();

    const response = await sendMessage(parent, threadId);

    expect(response.headers).not.toHaveProperty('idempotent-replayed');
  });

  it('is marked as a replay on its second use', async () => {
    const { parent, threadId } = await createOfficeThread();
    await sendMessage(parent, threadId, { clientId: 'first' });

    const response = await sendMessage(parent, threadId, { clientId: 'first', text: 'Edited' });

    expect(response.headers['idempotent-replayed']).toBe('true');
  });

  it.each([
    ['first', [{ text: 'Good morning' }]],
    ['second', []],
  ])('"%s" returns %j from GET /messages', async (clientId, expectedItems) => {
    const { parent, threadId } = await createOfficeThread();
    await sendMessage(parent, threadId, { clientId: 'first' });

    expect(await fetchItems(parent, `/messages?clientId=${clientId}`)).toMatchObject(expectedItems);
  });
});

describe('POST /threads/:id/read', () => {
  it('adds the reader to readBy up to messageId', async () => {
    const { threadId, parent, mentor } = await factories.createClassThread();
    const first = await sendMessage(mentor, threadId);
    await sendMessage(mentor, threadId);

    await markRead(parent, threadId, first.body.id);

    expect(await fetchItems(mentor, `/threads/${threadId}/messages`)).toMatchObject([
      { readBy: [] },
      { readBy: [parent.id] },
    ]);
  });

  it('leaves a later message unread in the inbox', async () => {
    const { parent, staff, threadId } = await createOfficeThread();
    const first = await sendMessage(parent, threadId);
    await sendMessage(parent, threadId);

    await markRead(staff, threadId, first.body.id);

    expect(await fetchThread(staff, threadId)).toMatchObject({ unreadCount: 1 });
  });

  it('does not move a read mark backwards', async () => {
    const { parent, staff, threadId } = await createOfficeThread();
    const first = await sendMessage(staff, threadId);
    await sendMessage(staff, threadId);
    await markRead(parent, threadId);

    await markRead(parent, threadId, first.body.id);

    expect(await fetchThread(parent, threadId)).toMatchObject({ unreadCount: 0 });
  });

  it('publishes the topic "threads" to the sender', async () => {
    const { threadId, parent, mentor } = await factories.createClassThread();
    await sendMessage(mentor, threadId);

    const pushMessage = await capturePushMessage(mentor, () => markRead(parent, threadId));

    expect(pushMessage.topics).toEqual(['threads']);
  });
});
