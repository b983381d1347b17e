import { describe, expect, it } from 'vitest';
import { createOfficeThread, fetchItems, fetchThread, sendMessage } from '../support/chats.js';
import { fetchAllPages } from '../support/pagination.js';
import { factories, requestAs } from '../support/testServer.js';

const AS_MENTOR = { senderRole: 'mentor' };

function startThread(sender, recipient, body = {}) {
  return requestAs(sender)
    .post('/threads/start')
    .send({ section: 'school', userId: recipient.id, ...body });
}

function listRecipients(sender, query) {
  const params = new URLSearchParams({ section: 'school', ...query });
  return fetchItems(sender, `/threads/recipients?${params}`);
}

function searchInbox(staff, section, search) {
  return fetchItems(staff, `/threads/inbox?${new URLSearchParams({ section, search })}`);
}

describe('staff', () => {
  it("start a thread that the parent sees as the school office's", async () => {
    const [staff, parent] = [await factories.createManager(), await factories.createParent()];

    const { body: thread } = await startThread(staff, parent);
    await sendMessage(staff, thread.id);

    expect(await fetchItems(parent, '/threads')).toMatchObject([
      { id: thread.id, target: { kind: 'admin' }, unreadCount: 1 },
    ]);
  });

  it('get the thread that the parent already has', async () => {
    const { staff, parent, threadId } = await createOfficeThread();

    expect((await startThread(staff, parent)).body.id).toBe(threadId);
  });

  it('get one thread from concurrent calls', async () => {
    const [staff, parent] = [await factories.createManager(), await factories.createParent()];

    const [first, second] = await Promise.all([
      startThread(staff, parent).expect(200),
      startThread(staff, parent).expect(200),
    ]);

    expect(second.body.id).toBe(first.body.id);
  });

  it('show the parent nothing before the first message', async () => {
    const parent = await factories.createParent();

    await startThread(await factories.createManager(), parent).expect(200);

    expect(await fetchItems(parent, '/threads')).toEqual([]);
  });

  it.each([
    ['a tenant', factories.createTenant],
    ['a pending member', factories.createPendingMember],
    ['a user without a membership', factories.createUser],
  ])('of the school get 404 for %s', async (_description, createRecipient) => {
    const response = await startThread(await factories.createManager(), await createRecipient());

    expect(response.status).toBe(404);
  });

  it('of the city reach a guest who has sent a report', async () => {
    const guest = await factories.createGuest();
    const { staff } = await factories.createRequest({ type: 'city_problem', author: guest });

    const response = await startThread(staff, guest, { section: 'city' });

    expect(response.body).toMatchObject({ kind: 'support', memberIds: [guest.id], canSend: true });
  });

  it('of the city get 404 for a user without a report', async () => {
    const staff = await factories.createStaff({ section: 'city' });

    const response = await startThread(staff, await factories.createUser(), { section: 'city' });

    expect(response.status).toBe(404);
  });
});

describe('a mentor', () => {
  /** The first parent also has "Leo Novak", who is not in the mentor's class. */
  async function createClassWithSibling() {
    const records = await factories.createClassThread();
    await factories.addChild({ parentId: records.parent.id });
    return records;
  }

  it("starts a thread that the parent sees as the mentor's", async () => {
    const { mentor, parent } = await factories.createClassThread();

    const { body: thread } = await startThread(mentor, parent, AS_MENTOR);

    expect(await fetchThread(parent, thread.id)).toMatchObject({
      target: { kind: 'mentor', mentorId: mentor.id },
      canSend: true,
    });
  });

  it('gets 404 for a parent of another class', async () => {
    const { mentor } = await factories.createClassThread();
    const { parent } = await factories.createClassThread();

    expect((await startThread(mentor, parent, AS_MENTOR)).status).toBe(404);
  });

  it('gets 404 for a parent of a former class', async () => {
    const { mentor, parent, schoolClass } = await factories.createClassThread();
    await factories.replaceMentor(schoolClass);

    expect((await startThread(mentor, parent, AS_MENTOR)).status).toBe(404);
  });

  it('lists only the own class, by name and across pages', async () => {
    const { mentor, parent, otherParent } = await factories.createClassThread();
    await factories.createClassThread();
    const query = { section: 'school', ...AS_MENTOR, limit: 1 };

    const pages = await fetchAllPages(mentor, '/threads/recipients', query);

    expect(pages).toMatchObject([[{ id: parent.id }], [{ id: otherParent.id }]]);
  });

  it('lists nobody for a student of another class', async () => {
    const { mentor } = await factories.createClassThread();
    const { billingAccountId } = (await factories.createClassThread()).parent;

    expect(await listRecipients(mentor, { ...AS_MENTOR, billingAccountId })).toEqual([]);
  });

  it("does not see a parent's child in another class", async () => {
    const { mentor } = await createClassWithSibling();

    expect(await listRecipients(mentor, { ...AS_MENTOR, search: 'elena' })).toMatchObject([
      { memberships: [{ billingAccountName: 'Mia Novak' }] },
    ]);
  });

  it.each([
    ['a child in another class', 'leo'],
    ['a part of an email address', 'example'],
  ])('finds nobody by %s', async (_description, search) => {
    const { mentor } = await createClassWithSibling();

    expect(await listRecipients(mentor, { ...AS_MENTOR, search })).toEqual([]);
  });
});

describe('a search', async () => {
  const SEARCHES = ['zoe', 'JIRI', '9q', 'novotny zoë'];
  const staff = await factories.createManager();
  const { id: classId } = await factories.createClass({ name: '9Q' });
  const student = await factories.createBillingAccount({ name: 'Jiří Novotný', classId });
  const parent = await factories.createParent({
    displayName: 'Zoë Dvořák',
    billingAccountId: student.id,
  });
  await factories.addChild({ parentId: parent.id, name: 'Zoë Novotný' });
  const thread = await factories.createThread({ userId: parent.id });
  await factories.createMessage({ threadId: thread.id, senderId: parent.id });

  it.each(SEARCHES)('for "%s" lists the recipient once', async search => {
    expect(await listRecipients(staff, { search })).toMatchObject([{ id: parent.id }]);
  });

  it.each(SEARCHES)('for "%s" finds the thread in the inbox', async search => {
    expect(await searchInbox(staff, 'school', search)).toMatchObject([{ id: thread.id }]);
  });

  it.each(['zoe miller', '%'])('for "%s" finds nothing in the inbox', async search => {
    expect(await searchInbox(staff, 'school', search)).toEqual([]);
  });
});

describe('guests in the city inbox', () => {
  async function createGuestThread(staff) {
    const guest = await factories.createGuest();
    const { id } = await factories.createThread({ userId: guest.id, kind: 'support' });
    await sendMessage(guest, id);
    return fetchThread(staff, id);
  }

  it('have different numbers', async () => {
    const staff = await factories.createStaff({ section: 'city' });

    const [first, second] = [await createGuestThread(staff), await createGuestThread(staff)];

    expect(second.guestNumber).toBeGreaterThan(first.guestNumber);
  });

  it('are found by their number', async () => {
    const staff = await factories.createStaff({ section: 'city' });
    await createGuestThread(staff);
    const { id, guestNumber } = await createGuestThread(staff);

    expect(await searchInbox(staff, 'city', `Guest ${guestNumber}`)).toMatchObject([{ id }]);
  });
});
