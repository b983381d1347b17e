import { describe, expect, it } from 'vitest';
import { createOfficeThread, fetchItems, fetchMessageTexts } from '../support/chats.js';
import { listNotifications } from '../support/notifications.js';
import { fetchAllPages } from '../support/pagination.js';
import { factories, requestAs } from '../support/testServer.js';

function postAction(user, message, action) {
  return requestAs(user).post(`/messages/${message.id}/${action}`);
}

async function createClassMessage(overrides = {}) {
  const { threadId, parent, otherParent: sender, mentor } = await factories.createClassThread();
  const manager = await factories.createManager();
  const message = await factories.createMessage({
    threadId,
    senderId: sender.id,
    text: 'Buy now',
    ...overrides,
  });
  return { threadId, parent, sender, mentor, manager, message };
}

async function createReportedMessage(overrides = {}) {
  const fixture = await createClassMessage(overrides);
  await postAction(fixture.parent, fixture.message, 'report').expect(204);
  return fixture;
}

async function findReport(manager, message) {
  const pages = await fetchAllPages(manager, '/messages/reported', { section: 'school', limit: 2 });
  return pages.flat().find(report => report.id === message.id);
}

describe('POST /messages/:id/report', () => {
  it('lists the message for a manager, and counts each reporter once', async () => {
    const { parent, mentor, manager, message } = await createReportedMessage();

    await postAction(parent, message, 'report');
    await postAction(mentor, message, 'report');

    expect(await findReport(manager, message)).toMatchObject({
      text: 'Buy now',
      senderName: 'Nadia Sharma',
      reportCount: 2,
    });
  });

  it("notifies the section's managers", async () => {
    const { manager, message } = await createReportedMessage();

    expect(await listNotifications(manager)).toMatchObject([
      { kind: 'message_reported', refId: message.id },
    ]);
  });

  it('does not open the rest of the thread to a manager', async () => {
    const { threadId, manager } = await createReportedMessage();

    const response = await requestAs(manager).get(`/threads/${threadId}/messages`);

    expect(response.status).toBe(404);
  });

  it("opens the message's photo to a manager", async () => {
    const { manager, message } = await createReportedMessage({ picture: 'pothole' });

    const response = await requestAs(manager).get(message.attachmentUrl);

    expect(response.status).toBe(200);
  });
});

describe('an unreported class message', () => {
  it.each([
    ['report', 'sender', 403],
    ['report', 'manager', 404],
    ['remove', 'mentor', 403],
    ['remove', 'manager', 404],
  ])('for %s by the %s returns %i', async (action, role, expectedStatus) => {
    const fixture = await createClassMessage();

    const response = await postAction(fixture[role], fixture.message, action);

    expect(response.status).toBe(expectedStatus);
  });
});

describe('POST /messages/:id/remove', () => {
  it('leaves a placeholder without content', async () => {
    const { threadId, parent, manager, message } = await createReportedMessage({
      picture: 'pothole',
    });

    await postAction(manager, message, 'remove').expect(204);

    expect(await fetchItems(parent, `/threads/${threadId}/messages`)).toMatchObject([
      { isRemoved: true, text: '', attachmentUrl: null },
    ]);
  });

  it('stops serving the photo', async () => {
    const { parent, manager, message } = await createReportedMessage({
      picture: 'pothole',
    });

    await postAction(manager, message, 'remove').expect(204);

    expect((await requestAs(parent).get(message.attachmentUrl)).status).toBe(404);
  });

  it('deletes the notifications that quote the message', async () => {
    const { parent, manager, message } = await createReportedMessage();

    await postAction(manager, message, 'remove');

    expect(await listNotifications(parent)).toEqual([]);
  });

  it('accepts a retry', async () => {
    const { manager, message } = await createReportedMessage();
    await postAction(manager, message, 'remove');

    expect((await postAction(manager, message, 'remove')).status).toBe(204);
  });

  it("needs no report in the manager's own inbox", async () => {
    const { parent, threadId } = await createOfficeThread();
    const message = await factories.createMessage({ threadId, senderId: parent.id });

    await postAction(await factories.createManager(), message, 'remove');

    expect(await fetchMessageTexts(parent, threadId)).toEqual(['']);
  });

  it('returns 403 to a participating manager when a class message has no report', async () => {
    const { parent, message } = await createClassMessage();
    await factories.createMembership({ userId: parent.id, role: 'manager' });

    expect((await postAction(parent, message, 'remove')).status).toBe(403);
  });

  it("returns 404 to another section's manager", async () => {
    const { message } = await createReportedMessage();
    const manager = await factories.createManager({ section: 'office' });

    expect((await postAction(manager, message, 'remove')).status).toBe(404);
  });
});

describe('POST /messages/:id/dismiss', () => {
  it('closes the report', async () => {
    const { manager, message } = await createReportedMessage();

    await postAction(manager, message, 'dismiss').expect(204);

    expect(await findReport(manager, message)).toBeUndefined();
  });

  it('keeps the message', async () => {
    const { threadId, parent, manager, message } = await createReportedMessage();

    await postAction(manager, message, 'dismiss').expect(204);

    expect(await fetchMessageTexts(parent, threadId)).toEqual(['Buy now']);
  });

  it("ends the manager's access to the photo", async () => {
    const { manager, message } = await createReportedMessage({ picture: 'pothole' });

    await postAction(manager, message, 'dismiss');

    expect((await requestAs(manager).get(message.attachmentUrl)).status).toBe(404);
  });

  it("returns 403 for the manager's own message", async () => {
    const { sender, message } = await createReportedMessage();
    await factories.createMembership({ userId: sender.id, role: 'manager' });

    expect((await postAction(sender, message, 'dismiss')).status).toBe(403);
  });
});
