import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/common/dates.js';
import { listEmails, listNotificationKinds } from '../support/billing.js';
import { fetchItems } from '../support/chats.js';
import { archiveAccount, fetchAccount, revokeMembership } from '../support/memberships.js';
import { NEWS_TEXT, publishNewsItem } from '../support/news.js';
import { fetchAllPages } from '../support/pagination.js';
import { capturePushMessage } from '../support/push.js';
import { clock, factories, requestAs } from '../support/testServer.js';

const manager = await factories.createManager();

function publishToClasses(user, classIds, overrides = {}) {
  return publishNewsItem(user, { kind: 'announcement', classIds, ...overrides });
}

/** A class whose mentor has published `announcement`. */
async function createAnnouncedClass() {
  const group = await factories.createClassThread();
  const draft = { authorId: group.mentor.id, classIds: [group.schoolClass.id] };
  return { ...group, announcement: await factories.createClassAnnouncement(draft) };
}

async function listNewsIds(user, query = '') {
  return (await fetchItems(user, `/news?limit=100${query}`)).map(item => item.id);
}

describe('an announcement to a class', async () => {
  const { announcement, schoolClass, ...group } = await createAnnouncedClass();
  const otherGroup = await factories.createClassThread();
  const executor = await factories.createExecutor({ section: 'school' });

  it.each([
    ['a parent of the class', true, group.parent],
    ['its mentor', true, group.mentor],
    ['staff', true, manager],
    ['a parent of another class', false, otherGroup.parent],
    ['the mentor of another class', false, otherGroup.mentor],
    ['an executor', false, executor],
  ])('is in the feed of %s: %s', async (_name, isListed, user) => {
    expect((await listNewsIds(user)).includes(announcement.id)).toBe(isListed);
  });

  it.each([
    ['a parent of the class', ['announcement_published'], group.parent],
    ['a parent of another class', [], otherGroup.parent],
    ['its author', [], group.mentor],
    ['staff', [], manager],
  ])('gives %s the notifications %j', async (_name, expectedKinds, user) => {
    expect(await listNotificationKinds(user)).toEqual(expectedKinds);
  });

  it('names the class in its email', async () => {
    const emails = await listEmails(group.parent, 'Announcement');

    expect(emails).toMatchObject([{ subject: `Announcement for ${schoolClass.name}: Forest day` }]);
  });

  it.each(['&kind=news', '&section=city'])('is not listed with %s', async query => {
    expect(await listNewsIds(group.parent, query)).not.toContain(announcement.id);
  });

  it('returns 404 to the mentor of another class', async () => {
    const response = await requestAs(otherGroup.mentor).get(`/news/${announcement.id}`);

    expect(response.status).toBe(404);
  });
});

it("is on a parent's Home", async () => {
  clock.setTime('2027-01-20T09:00:00Z');
  const { announcement, parent } = await createAnnouncedClass();

  const response = await requestAs(parent).get('/home');

  expect(response.body.latestNews[0].id).toBe(announcement.id);
});

it("sends no push message to another class's parent", async () => {
  const { parent } = await factories.createClassThread();

  expect(await capturePushMessage(parent, createAnnouncedClass)).toBeUndefined();
});

it('pages the announcements of two classes and of the school in order, each once', async () => {
  const [first, second] = [
    await factories.createClassThread(),
    await factories.createClassThread(),
  ];
  const { billingAccountId } = second.parent;
  await factories.createMembership({ userId: first.parent.id, billingAccountId });
  await publishToClasses(manager, [first.schoolClass.id, second.schoolClass.id], { title: 'Both' });
  clock.advanceTime(MINUTE_MS);
  await factories.createNewsItem({ kind: 'announcement', title: 'School' });
  clock.advanceTime(MINUTE_MS);
  await publishToClasses(manager, [second.schoolClass.id], { title: 'Second' });

  const pages = await fetchAllPages(first.parent, '/news', { limit: 1 });

  expect(pages.flat().map(item => item.title)).toEqual(['Second', 'School', 'Both']);
});

it.each([{ kind: 'news' }, { section: 'office' }, { classIds: [] }, { classIds: [randomUUID()] }])(
  'rejects %j at classIds',
  async overrides => {
    const { id } = await factories.createClass();

    const response = await publishToClasses(manager, [id], overrides);

    expect(Object.keys(response.body.fieldErrors)).toEqual(['classIds']);
  },
);

it.each([
  ['is archived', archiveAccount],
  ['is revoked', revokeMembership],
  [
    'leaves the class',
    async parent =>
      requestAs(manager)
        .put(`/billing-accounts/${parent.billingAccountId}`)
        .send({ ...(await fetchAccount(parent)), classId: null }),
  ],
])('deletes the notification of a parent of two when one student %s', async (_name, action) => {
  const { parent } = await createAnnouncedClass();
  await factories.addChild({ parentId: parent.id });

  await action(parent);

  expect(await listNotificationKinds(parent)).not.toContain('announcement_published');
});

describe('a mentor', () => {
  it('lists only their own classes', async () => {
    const { mentor, schoolClass } = await factories.createClassThread();

    expect(await fetchItems(mentor, '/classes')).toMatchObject([{ id: schoolClass.id }]);
  });

  it('cannot add another class to an announcement to their own', async () => {
    const { mentor, schoolClass } = await factories.createClassThread();
    const otherGroup = await factories.createClassThread();

    const response = await publishToClasses(mentor, [schoolClass.id, otherGroup.schoolClass.id]);

    expect(response.body.fieldErrors.classIds.code).toBe('class_unknown');
  });

  it('cannot publish to the whole school', async () => {
    const { mentor } = await factories.createClassThread();

    const response = await publishToClasses(mentor, undefined);

    expect(response.status).toBe(403);
  });

  it('edits their own announcement', async () => {
    const { announcement, mentor } = await createAnnouncedClass();

    const response = await requestAs(mentor).put(`/news/${announcement.id}`).send(NEWS_TEXT);

    expect(response.body).toMatchObject({ ...NEWS_TEXT, isAuthor: true });
  });

  it("cannot remove the staff's announcement to their class", async () => {
    const { mentor, schoolClass } = await factories.createClassThread();
    const { body: announcement } = await publishToClasses(manager, [schoolClass.id]);

    const response = await requestAs(mentor).delete(`/news/${announcement.id}`);

    expect(response.status).toBe(403);
  });

  it('loses their announcement with the class', async () => {
    const { announcement, mentor, schoolClass } = await createAnnouncedClass();
    await factories.replaceMentor(schoolClass);

    const response = await requestAs(mentor).post(`/news/${announcement.id}/remind`);

    expect(response.status).toBe(404);
  });

  it('cannot remind two classes after losing one of them', async () => {
    const { mentor, schoolClass } = await factories.createClassThread();
    const otherClass = await factories.createClass({ mentorId: mentor.id });
    const classIds = [schoolClass.id, otherClass.id];
    const { id } = await factories.createClassAnnouncement({ authorId: mentor.id, classIds });
    await factories.replaceMentor(otherClass);

    const response = await requestAs(mentor).post(`/news/${id}/remind`);

    expect(response.status).toBe(403);
  });
});
