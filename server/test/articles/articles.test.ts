import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import { fetchAllPages } from '../support/pagination.js';
import { setRateLimitUsage } from '../support/rateLimitUsage.js';
import { api, db, factories, requestAs } from '../support/testServer.js';

const FIELDS = { topic: 'Health', title: 'Clinic', body: 'Open on weekdays.' };

async function listTitles(query = {}) {
  const { body } = await api.get('/articles').query(query).expect(200);
  return body.items.map(article => article.title);
}

function createEditor() {
  return factories.createMember({ section: 'city', role: 'staff' });
}

function postArticle(user, overrides = {}) {
  return requestAs(user)
    .post('/articles')
    .send({ clientId: randomUUID(), ...FIELDS, ...overrides });
}

beforeEach(() => db.deleteFrom('articles').execute());

describe('browsing without a token', () => {
  beforeEach(async () => {
    await factories.createArticles({
      articles: [
        { topic: 'Transport', title: 'Route 10' },
        { topic: 'Écoles', title: 'Term dates' },
        { topic: 'Transport', title: 'Route 2' },
      ],
    });
  });

  it('sorts by topic and title in natural order', async () => {
    expect(await listTitles()).toEqual(['Term dates', 'Route 2', 'Route 10']);
  });

  it('filters by topic', async () => {
    expect(await listTitles({ topic: 'Écoles' })).toEqual(['Term dates']);
  });

  it('lists each topic once', async () => {
    expect((await api.get('/articles/topics')).body).toEqual({ topics: ['Écoles', 'Transport'] });
  });
});

describe('search', () => {
  it.each([
    ['CAFE', 'Park Café'],
    ['café', 'Park Cafe'],
    ['cafe\u0301', 'Park Café'],
    ['pharm clin', 'Clinic and pharmacy'],
    ['strasse', 'Straße'],
    ['lodz', 'Łódź'],
    ['oeuvre', 'Œuvre'],
    ['istanbul isik', 'İstanbul ışık'],
    ['duong', 'Đường'],
    ['ЕЛК', 'Новогодняя ёлка'],
    ['ΟΔΟΣ', 'οδόστρωμα'],
    ['مدرس', 'مَدْرَسَة'],
    ['שלום', 'שָׁלוֹם'],
    ['पुस्त', 'पुस्तकालय'],
    ['도서', '도서관은 열려 있습니다'],
    ['図書館', '市立図書館は九時に開きます'],
    ['wifi', '免费WiFi服务'],
    ['สมุด', 'ห้องสมุดเปิด'],
    ['wi-fi', 'Free Wi‑Fi'],
    ['office@example', 'Write to office@example.org.'],
    ['23125', 'Call +49 30 23125 100'],
    ["!children's & (floor):* | \\", 'The children’s floor'],
    ['or', 'Paper or glass'],
  ])('finds "%s" in "%s"', async (search, body) => {
    await factories.createArticles({ articles: [{ title: 'Match', body }, { title: 'Control' }] });

    expect(await listTitles({ search })).toEqual(['Match']);
  });

  it.each([
    ['macy', 'Pharmacy'],
    ['clinic | zoo', 'Clinic'],
    ['लय', 'पुस्तकालय'],
    ['館図', '図書館'],
    ['%', 'Save 10%'],
    ["':* & !", 'Clinic'],
  ])('does not find "%s" in "%s"', async (search, body) => {
    await factories.createArticle({ body });

    expect(await listTitles({ search })).toEqual([]);
  });

  it('lists title matches before matches in the topic or the body', async () => {
    await factories.createArticles({
      articles: [
        { topic: 'Health', title: 'Clinic', body: 'Parking is behind it.' },
        { topic: 'Parks', title: 'Heron Pond' },
        { topic: 'Transport', title: 'Visitor parking' },
      ],
    });

    expect(await listTitles({ search: 'park' })).toEqual([
      'Visitor parking',
      'Clinic',
      'Heron Pond',
    ]);
  });

  it.each([{}, { search: 'route' }])('returns each article once when paging %j', async query => {
    await factories.createArticleSeries({ count: 22 });
    await factories.createArticleSeries({
      count: 23,
      topic: 'Health',
      title: 'Clinic',
      body: 'On route 2.',
    });

    const pages = await fetchAllPages(await factories.createGuest(), '/articles', query);

    expect(pages.map(page => page.length)).toEqual([20, 20, 5]);
    expect(new Set(pages.flat().map(article => article.id)).size).toBe(45);
  });

  it.each([{ search: 'a\0' }, { search: 'a'.repeat(101) }, { cursor: 'abc' }])(
    'returns 422 for %j',
    async query => {
      expect((await api.get('/articles').query(query)).status).toBe(422);
    },
  );

  it('indexes text under the empty search_path of pg_restore', async () => {
    const { rows } = await db.transaction().execute(async transaction => {
      await sql`set local search_path = ''`.execute(transaction);
      return sql`select public.create_search_vector('Park Café') as vector`.execute(transaction);
    });

    expect(rows).toEqual([{ vector: "'cafe' 'park'" }]);
  });
});

describe('editing', () => {
  it('makes a new article public', async () => {
    const { body: article } = await postArticle(await createEditor()).expect(201);

    expect((await api.get(`/articles/${article.id}`)).body).toMatchObject(FIELDS);
  });

  it('returns the original article for a repeated clientId', async () => {
    const editor = await createEditor();
    const original = await postArticle(editor, { clientId: 'retry' });

    const replay = await postArticle(editor, { clientId: 'retry' });

    expect(replay.body.id).toBe(original.body.id);
  });

  it('adds an article to the existing topic that differs only in case', async () => {
    await factories.createArticle({ topic: 'Écoles' });

    const response = await postArticle(await createEditor(), { topic: 'écoles' });

    expect(response.body.topic).toBe('Écoles');
  });

  it("changes a topic's case through its only article", async () => {
    const article = await factories.createArticle({ topic: 'health' });

    const response = await requestAs(await createEditor())
      .put(`/articles/${article.id}`)
      .send(FIELDS);

    expect(response.body.topic).toBe('Health');
  });

  it.each(['a', '図', 'ﷺ'])('indexes a body of 10,000 times "%s"', async character => {
    await postArticle(await createEditor(), { body: character.repeat(10_000) }).expect(201);

    expect(await listTitles({ search: character.repeat(100) })).toEqual(['Clinic']);
  });

  it.each([
    ['topic', 41],
    ['title', 121],
    ['body', 10_001],
  ])('rejects a %s of %d characters', async (field, length) => {
    const response = await postArticle(await createEditor(), { [field]: 'a'.repeat(length) });

    expect(response.body.fieldErrors[field].code).toBe('too_long');
  });

  it('finds an edited article by its new text', async () => {
    const article = await factories.createArticle();

    await requestAs(await createEditor())
      .put(`/articles/${article.id}`)
      .send(FIELDS)
      .expect(200);

    expect(await listTitles({ search: 'weekday' })).toEqual(['Clinic']);
  });

  it.each(['get', 'put', 'delete'])('for %s on a removed article, returns 404', async method => {
    const article = await factories.createArticle();
    const client = requestAs(await createEditor());
    await client.delete(`/articles/${article.id}`).expect(204);

    expect((await client[method](`/articles/${article.id}`).send(FIELDS)).status).toBe(404);
  });

  it('rejects a new article from a school manager', async () => {
    expect((await postArticle(await factories.createManager())).status).toBe(403);
  });

  it.each(['put', 'delete'])('rejects %s from a school manager', async method => {
    const article = await factories.createArticle();
    const client = requestAs(await factories.createManager());

    expect((await client[method](`/articles/${article.id}`).send(FIELDS)).status).toBe(403);
  });

  it('returns 429 after 300 writes in an hour', async () => {
    const editor = await createEditor();
    await setRateLimitUsage(`articleWritesPerUser:${editor.id}`, 300);

    expect((await postArticle(editor)).status).toBe(429);
  });
});
