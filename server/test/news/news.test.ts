import { beforeEach, describe, expect, it } from 'vitest';
import { NEWS_TEXT, publishNewsItem } from '../support/news.js';
import { fetchAllPages } from '../support/pagination.js';
import { setRateLimitUsage } from '../support/rateLimitUsage.js';
import { api, clock, db, factories, requestAs } from '../support/testServer.js';

async function listTitles(client, query = {}) {
  const { body } = await client.get('/news').query(query).expect(200);
  return body.items.map(item => item.title);
}

beforeEach(() => db.deleteFrom('newsItems').execute());

describe('feeds', () => {
  beforeEach(async () => {
    await factories.createNewsItems({
      items: [
        { title: 'Fair', section: 'school', publishedAt: '2027-01-01' },
        { title: 'Shuttle', section: 'city', publishedAt: '2027-01-02' },
        { title: 'Water', section: 'apartment', kind: 'announcement', publishedAt: '2027-01-03' },
        { title: 'Workshop', section: 'office', publishedAt: '2027-01-04' },
      ],
    });
  });

  it("merges the caller's sections with city news, newest first", async () => {
    expect(await listTitles(requestAs(await factories.createParent()))).toEqual([
      'Shuttle',
      'Fair',
    ]);
  });

  it.each([
    [{ section: 'apartment' }, ['Water']],
    [{ section: ['city', 'apartment'] }, ['Water', 'Shuttle']],
    [{ section: ['city', 'city'] }, ['Shuttle']],
    [{ kind: 'announcement' }, ['Water']],
  ])('filters by %j', async (query, expectedTitles) => {
    expect(await listTitles(requestAs(await factories.createTenant()), query)).toEqual(
      expectedTitles,
    );
  });

  it('lists every section for an admin', async () => {
    const admin = await factories.createUser({ roles: ['admin'] });

    expect(await listTitles(requestAs(admin))).toEqual(['Workshop', 'Water', 'Shuttle', 'Fair']);
  });

  it('lists only city news without a token', async () => {
    expect(await listTitles(api)).toEqual(['Shuttle']);
  });

  it.each(['school', 'apartment', 'office'])(
    'rejects a guest who reads the %s feed',
    async section => {
      const response = await requestAs(await factories.createGuest())
        .get('/news')
        .query({ section });

      expect(response.status).toBe(403);
    },
  );

  it.each(['pending', 'revoked'])('lists only city news for a %s member', async status => {
    const parent = await factories.createParent();
    await factories.setMembershipStatus({ membershipId: parent.membershipId, status });

    expect(await listTitles(requestAs(parent))).toEqual(['Shuttle']);
  });
});

describe('pagination', () => {
  it('returns each item once when two sections share a publication time', async () => {
    await factories.createNewsSeries({ section: 'school', count: 30 });
    await factories.createNewsSeries({ section: 'city', count: 15 });

    const pages = await fetchAllPages(await factories.createParent(), '/news');

    expect(pages.map(page => page.length)).toEqual([20, 20, 5]);
    expect(new Set(pages.flat().map(item => item.id)).size).toBe(45);
  });

  it.each([{ cursor: 'abc' }, { section: 'expert' }, { kind: 'rumour' }])(
    'returns 422 for %j',
    async query => {
      expect((await api.get('/news').query(query)).status).toBe(422);
    },
  );
});

describe('detail', () => {
  it.each([
    ['city', 200],
    ['school', 404],
  ])('for a request without a token for a %s item, returns %d', async (section, status) => {
    const item = await factories.createNewsItem({ section });

    expect((await api.get(`/news/${item.id}`)).status).toBe(status);
  });

  it.each([
    ['school', 200],
    ['office', 404],
  ])('for a parent who reads a %s item, returns %d', async (section, status) => {
    const item = await factories.createNewsItem({ section });

    const response = await requestAs(await factories.createParent()).get(`/news/${item.id}`);

    expect(response.status).toBe(status);
  });
});

describe('publishing', () => {
  it('returns the item with its text unchanged', async () => {
    const text = { title: '<b>Café</b> & 図書館', body: 'First.\n\n- Second' };

    const response = await publishNewsItem(await factories.createMember({ role: 'staff' }), text);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      ...text,
      publishedAt: '2027-01-08T09:00:00.000Z',
      editedAt: null,
    });
  });

  it.each([{ role: 'member' }, { role: 'executor' }, { role: 'manager', section: 'office' }])(
    'rejects school news from %j',
    async membership => {
      expect((await publishNewsItem(await factories.createMember(membership))).status).toBe(403);
    },
  );

  it.each([
    ['title', 'is blank', '  '],
    ['title', 'has 121 characters', 'a'.repeat(121)],
    ['title', 'has a line break', 'a\nb'],
    ['body', 'has 10,001 characters', 'a'.repeat(10_001)],
    ['body', 'has a NUL character', 'a\0b'],
  ])('returns a field error when the %s %s', async (field, _description, value) => {
    const response = await publishNewsItem(await factories.createManager(), { [field]: value });

    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });

  it.each([
    ['news', 'newsWritesPerUser', 300],
    ['announcement', 'announcementsPerUser', 30],
  ])('returns 429 for kind %s when %s is at %d', async (kind, limitName, requestCount) => {
    const manager = await factories.createManager();
    await setRateLimitUsage(`${limitName}:${manager.id}`, requestCount);

    expect((await publishNewsItem(manager, { kind })).status).toBe(429);
  });
});

describe('editing and removal', () => {
  it('keeps the publication time of an edited item', async () => {
    const item = await factories.createNewsItem({ section: 'city' });
    const manager = await factories.createManager({ section: 'city' });
    clock.setTime('2027-01-08T10:00:00Z');

    await requestAs(manager).put(`/news/${item.id}`).send(NEWS_TEXT).expect(200);

    expect((await api.get(`/news/${item.id}`)).body).toMatchObject({
      ...NEWS_TEXT,
      publishedAt: '2027-01-08T09:00:00.000Z',
      editedAt: '2027-01-08T10:00:00.000Z',
    });
  });

  it('does not mark an item as edited when its text is unchanged', async () => {
    const item = await factories.createNewsItem(NEWS_TEXT);

    const response = await requestAs(await factories.createManager())
      .put(`/news/${item.id}`)
      .send(NEWS_TEXT);

    expect(response.body.editedAt).toBeNull();
  });

  it('omits a removed item from the feed', async () => {
    const item = await factories.createNewsItem();
    const client = requestAs(await factories.createManager());

    await client.delete(`/news/${item.id}`).expect(204);

    expect(await listTitles(client)).toEqual([]);
  });

  it.each([
    ['put', { role: 'member' }, 403],
    ['delete', { role: 'member' }, 403],
    ['put', { role: 'manager', section: 'office' }, 404],
    ['delete', { role: 'manager', section: 'office' }, 404],
  ])('for %s on a school item by %j, returns %d', async (method, membership, status) => {
    const item = await factories.createNewsItem();
    const client = requestAs(await factories.createMember(membership));

    expect((await client[method](`/news/${item.id}`).send(NEWS_TEXT)).status).toBe(status);
  });
});
