import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createOfficeThread, fetchItems, fetchThread, sendMessage } from '../support/chats.js';
import { runConcurrently } from '../support/concurrency.js';
import { fetchAllPages } from '../support/pagination.js';
import { clock, factories, requestAs, services } from '../support/testServer.js';

describe('POST /threads', () => {
  it('opens one thread for concurrent calls with one target', async () => {
    const parent = await factories.createParent();

    const responses = await runConcurrently(5, () =>
      requestAs(parent).post('/threads').send({ kind: 'admin' }).expect(200),
    );

    expect(new Set(responses.map(response => response.body.id)).size).toBe(1);
  });

  it.each([
    [{ kind: 'support' }, 200],
    [{ kind: 'admin' }, 404],
    [{ kind: 'manager', section: 'apartment' }, 404],
    [{ kind: 'class' }, 422],
  ])('for a guest who opens %j returns %i', async (target, expectedStatus) => {
    const guest = await factories.createGuest();

    const response = await requestAs(guest).post('/threads').send(target);

    expect(response.status).toBe(expectedStatus);
  });

  it('returns 404 for the mentor of another class', async () => {
    const { mentor } = await factories.createClassThread();
    const parent = await factories.createParent();

    const response = await requestAs(parent)
      .post('/threads')
      .send({ kind: 'mentor', mentorId: mentor.id });

    expect(response.status).toBe(404);
  });
});

describe('GET /threads/contacts', () => {
  it("lists a parent's mentor, school office and support, with the ids of started threads", async () => {
    const { parent, mentor } = await factories.createClassThread();
    const thread = await factories.createThread({ userId: parent.id });
    await sendMessage(parent, thread.id);

    expect(await fetchItems(parent, '/threads/contacts')).toMatchObject([
      { target: { mentorId: mentor.id }, contactName: 'Ingrid Larsen', threadId: null },
      { target: { kind: 'admin' }, threadId: thread.id },
      { target: { kind: 'support' }, threadId: null },
    ]);
  });
});

describe('GET /threads', () => {
  it('shows the last message, its time and the unread count', async () => {
    const { threadId, parent, mentor, schoolClass } = await factories.createClassThread();
    await sendMessage(parent, threadId);
    await sendMessage(mentor, threadId);
    await sendMessage(mentor, threadId, { text: 'The bus leaves at nine' });

    expect(await fetchItems(parent, '/threads')).toMatchObject([
      {
        title: schoolClass.name,
        lastMessage: { senderName: 'Ingrid Larsen', text: 'The bus leaves at nine', isOwn: false },
        lastMessageAt: clock.now().toISOString(),
        unreadCount: 2,
      },
    ]);
  });

  it('pages by latest message, with an empty class thread last', async () => {
    const { threadId, parent } = await factories.createClassThread();
    const office = await factories.createThread({ userId: parent.id });
    const support = await factories.createThread({ userId: parent.id, kind: 'support' });
    await sendMessage(parent, office.id);
    clock.advanceTime(1000);
    await sendMessage(parent, support.id);

    const pages = await fetchAllPages(parent, '/threads', { limit: 1 });

    expect(pages).toMatchObject([[{ id: support.id }], [{ id: office.id }], [{ id: threadId }]]);
  });

  it('omits an opened thread without a message', async () => {
    const { parent } = await createOfficeThread();

    expect(await fetchItems(parent, '/threads')).toEqual([]);
  });

  it('filters by section', async () => {
    const { parent } = await factories.createClassThread();

    expect(await fetchItems(parent, '/threads?section=apartment')).toEqual([]);
  });

  it('stops the unread count at 100', async () => {
    const { threadId, parent, mentor } = await factories.createClassThread();
    await factories.createMessageHistory({ threadId, senderId: mentor.id, messageCount: 150 });

    expect(await fetchThread(parent, threadId)).toMatchObject({ unreadCount: 100 });
  });
});

describe('thread access', () => {
  it("hides a parent's office thread from the child's other parent", async () => {
    const { parent, threadId } = await createOfficeThread();
    const otherParent = await factories.createParent({ billingAccountId: parent.billingAccountId });

    const response = await requestAs(otherParent).get(`/threads/${threadId}/messages`);

    expect(response.status).toBe(404);
  });

  it.each(['createManager', 'createAdmin', 'createParent', 'createGuest'])(
    'hides a class thread from a non-participant made by %s',
    async factoryName => {
      const { threadId } = await factories.createClassThread();

      const response = await requestAs(await factories[factoryName]()).get(`/threads/${threadId}`);

      expect(response.status).toBe(404);
    },
  );

  it("shows a mentor only the parent's children in that mentor's class", async () => {
    const { parent, mentor } = await factories.createClassThread();
    await factories.addChild({ parentId: parent.id });
    const { id } = await factories.createThread({
      userId: parent.id,
      kind: 'mentor',
      mentorId: mentor.id,
    });

    expect(await fetchThread(mentor, id)).toMatchObject({
      contactName: 'Elena Novak',
      ownerMemberships: [{ role: 'parent', billingAccountName: 'Mia Novak' }],
    });
  });
});

describe('shared inbox', () => {
  it("pages the section's threads that have one time, each once", async () => {
    const staff = await factories.createMember({ section: 'office', role: 'staff' });
    const target = { kind: 'manager', section: 'office' };
    const tenant = await factories.createTenant({ section: 'office' });
    const otherTenant = await factories.createTenant({ section: 'office' });
    const thread = await factories.createThread({ userId: tenant.id, ...target });
    const otherThread = await factories.createThread({ userId: otherTenant.id, ...target });
    await sendMessage(tenant, thread.id);
    await sendMessage(otherTenant, otherThread.id);

    const pages = await fetchAllPages(staff, '/threads/inbox', { section: 'office', limit: 1 });

    expect(pages.map(([item]) => item.id)).toEqual([thread.id, otherThread.id].sort().reverse());
  });

  it('drops a thread from the unread filter when a colleague reads it', async () => {
    const { parent, staff, threadId } = await createOfficeThread();
    const colleague = await factories.createManager();
    await sendMessage(parent, threadId);

    await requestAs(colleague).post(`/threads/${threadId}/read`).expect(204);

    const threads = await fetchItems(staff, '/threads/inbox?section=school&status=unread');
    expect(threads.map(thread => thread.id)).not.toContain(threadId);
  });

  it('returns 403 to the staff of another section', async () => {
    const staff = await factories.createMember({ section: 'office', role: 'staff' });

    const response = await requestAs(staff).get('/threads/inbox?section=school');

    expect(response.status).toBe(403);
  });
});

describe('unreadMessages of GET /home', () => {
  it('counts own threads and shared inboxes by section', async () => {
    const { threadId, parent, mentor } = await factories.createClassThread();
    await factories.createMembership({ userId: parent.id, section: 'apartment', role: 'staff' });
    const tenant = await factories.createTenant();
    const { id } = await factories.createThread({
      userId: tenant.id,
      kind: 'manager',
      section: 'apartment',
    });
    await sendMessage(mentor, threadId);
    await sendMessage(mentor, threadId);
    await sendMessage(tenant, id);

    const response = await requestAs(parent).get('/home');

    expect(response.body.unreadMessages).toEqual({
      totalCount: 3,
      sections: [
        { section: 'school', ownCount: 2, inboxCount: 0 },
        { section: 'apartment', ownCount: 0, inboxCount: 1 },
      ],
    });
  });
});

describe('openExpertThread', () => {
  async function createListing() {
    const expert = await factories.createMember({ section: 'expert' });
    return { expert, listing: { id: randomUUID(), expertId: expert.id, title: 'Patent advice' } };
  }

  async function openExpertThread(user, listing) {
    const caller = await services.sessionService.authenticateToken(user.accessToken);
    return services.threadContactService.openExpertThread(caller, listing);
  }

  it("lists a user's message for the expert under the listing's title", async () => {
    const { expert, listing } = await createListing();
    const user = await factories.createUser();

    await sendMessage(user, await openExpertThread(user, listing));

    expect(await fetchItems(expert, '/threads')).toMatchObject([
      { kind: 'expert', title: 'Patent advice', contactName: 'Elena Novak', unreadCount: 1 },
    ]);
  });

  it('returns the same thread for the same listing', async () => {
    const { listing } = await createListing();
    const user = await factories.createUser();
    const threadId = await openExpertThread(user, listing);

    expect(await openExpertThread(user, listing)).toBe(threadId);
  });

  it('opens another thread for another listing', async () => {
    const { listing } = await createListing();
    const user = await factories.createUser();
    const threadId = await openExpertThread(user, listing);

    expect(await openExpertThread(user, { ...listing, id: randomUUID() })).not.toBe(threadId);
  });
});
