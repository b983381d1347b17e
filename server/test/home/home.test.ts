import { expect, it } from 'vitest';
import { factories, requestAs } from '../support/testServer.js';

async function getHome(user) {
  const { body } = await requestAs(user).get('/home').expect(200);
  return body;
}

it('returns the three newest items that the caller can read', async () => {
  await factories.createNewsItems({
    items: [
      { title: 'Menu', section: 'school', publishedAt: '2027-01-01' },
      { title: 'Robotics', section: 'school', publishedAt: '2027-01-02' },
      { title: 'Shuttle', section: 'city', publishedAt: '2027-01-03' },
      { title: 'Fair', section: 'school', publishedAt: '2027-01-04' },
      { title: 'Workshop', section: 'office', publishedAt: '2027-01-05' },
    ],
  });

  const { latestNews } = await getHome(await factories.createParent());

  expect(latestNews.map(item => item.title)).toEqual(['Fair', 'Shuttle', 'Robotics']);
});

it('counts two unread messages and one invoice notification as three on the tile', async () => {
  const { threadId, mentor, parent } = await factories.createClassThread();
  await factories.createMessage({ threadId, senderId: mentor.id });
  await factories.createMessage({ threadId, senderId: mentor.id });
  await factories.createNotification({ userId: parent.id });

  const { tileCounts } = await getHome(parent);

  expect(tileCounts).toEqual([{ section: 'school', count: 3 }]);
});

it('counts a shared inbox apart from the tiles', async () => {
  const manager = await factories.createManager();
  const parent = await factories.createParent();
  const thread = await factories.createThread({ userId: parent.id });
  await factories.createMessage({ threadId: thread.id, senderId: parent.id });

  expect(await getHome(manager)).toMatchObject({
    tileCounts: [],
    unreadMessages: { sections: [{ section: 'school', ownCount: 0, inboxCount: 1 }] },
  });
});

it("splits the tile's count by category", async () => {
  const { threadId, mentor, parent } = await factories.createClassThread();
  await factories.createMessage({ threadId, senderId: mentor.id });
  await factories.createMessage({ threadId, senderId: mentor.id });
  await factories.createNotification({ userId: parent.id });

  const { categoryCounts } = await getHome(parent);

  expect(categoryCounts).toEqual([
    { section: 'school', category: 'billing', count: 1 },
    { section: 'school', category: 'messages', count: 2 },
  ]);
});

it('counts a membership notification only under the bell', async () => {
  const parent = await factories.createParent();
  await factories.createNotification({ userId: parent.id, category: 'memberships' });

  expect(await getHome(parent)).toMatchObject({
    tileCounts: [],
    unreadCounts: [{ section: 'school', count: 1 }],
  });
});
