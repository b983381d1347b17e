import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { revokeMembership } from '../support/memberships.js';
import { fetchAllPages } from '../support/pagination.js';
import { setRateLimitUsage } from '../support/rateLimitUsage.js';
import { db, factories, requestAs } from '../support/testServer.js';

const CONTENT = { title: 'Tax returns', field: 'Finance', description: 'For freelancers.' };

let expert;
let listing;
let reader;

async function listTitles(query = {}, user = reader, path = '/listings') {
  const { body } = await requestAs(user).get(path).query(query).expect(200);
  return body.items.map(item => item.title);
}

function postListing(overrides = {}, user = expert) {
  return requestAs(user)
    .post('/listings')
    .send({ clientId: randomUUID(), ...CONTENT, ...overrides });
}

function postAction(action, user = expert) {
  return requestAs(user).post(`/listings/${listing.id}/${action}`);
}

beforeEach(async () => {
  await db.deleteFrom('listings').execute();
  ({ expert, listing } = await factories.createExpertWithListing({
    createdAt: '2020-01-01T00:00:00Z',
  }));
  reader = await factories.createUser();
});

describe('the public list', () => {
  beforeEach(async () => {
    await factories.createExpertWithListing({ ...CONTENT, displayName: 'José Müller' });
  });

  it('sorts the newest first', async () => {
    expect(await listTitles()).toEqual(['Tax returns', 'Patent advice']);
  });

  it.each([
    [{ field: 'Law' }, ['Patent advice']],
    [{ search: 'PAT' }, ['Patent advice']],
    [{ search: 'freelance' }, ['Tax returns']],
    [{ search: 'finance' }, ['Tax returns']],
    [{ search: 'jose muller tax' }, ['Tax returns']],
    [{ search: 'okafor tax' }, []],
    [{ search: 'tax', field: 'Law' }, []],
    [{ search: "%' & !" }, []],
  ])('filters by %j', async (query, expectedTitles) => {
    expect(await listTitles(query)).toEqual(expectedTitles);
  });

  it('finds an expert by a changed name', async () => {
    await requestAs(expert).patch('/me').send({ displayName: 'Amara Lind' }).expect(200);

    expect(await listTitles({ search: 'lind' })).toEqual(['Patent advice']);
  });

  it('hides an archived listing', async () => {
    await postAction('archive');

    expect(await listTitles()).toEqual(['Tax returns']);
  });

  it('shows a restored listing in its original position', async () => {
    await postAction('archive');

    await postAction('restore');

    expect(await listTitles()).toEqual(['Tax returns', 'Patent advice']);
  });

  it('hides an active listing whose expert has no active membership', async () => {
    await factories.setMembershipStatus({ membershipId: expert.membershipId, status: 'revoked' });

    expect(await listTitles()).toEqual(['Tax returns']);
  });

  it('lists each public field once', async () => {
    await factories.createListing({ expertId: expert.id, field: 'Law' });
    await factories.createListing({ expertId: expert.id, field: 'Art', status: 'archived' });

    const response = await requestAs(reader).get('/listings/fields');

    expect(response.body.fields).toEqual(['Finance', 'Law']);
  });

  it('pages listings with one creation time without repeats', async () => {
    await factories.createListingSeries({
      expertId: expert.id,
      count: 5,
      createdAt: listing.createdAt,
    });

    const items = (await fetchAllPages(reader, '/listings', { limit: 3 })).flat();

    expect(items.map(item => item.title)).toEqual(await listTitles());
  });

  it.each([{ cursor: 'abc' }, { search: 'a\0b' }, { field: 'a\0b' }])(
    'returns 422 for %j',
    async query => {
      expect((await requestAs(reader).get('/listings').query(query)).status).toBe(422);
    },
  );

  it('rejects a guest', async () => {
    expect((await requestAs(await factories.createGuest()).get('/listings')).status).toBe(403);
  });
});

describe('creating', () => {
  it.each([
    [4, 422],
    [5, 201],
    [100, 201],
    [101, 422],
  ])('returns %i for a title of %i characters', async (length, expectedStatus) => {
    expect((await postListing({ title: ` ${'a'.repeat(length)} ` })).status).toBe(expectedStatus);
  });

  it.each([
    ['field', ' '],
    ['title', 'Two\nlines'],
    ['description', ''],
    ['description', 'a\0b'],
  ])('rejects the %s %j', async (name, value) => {
    const response = await postListing({ [name]: value });

    expect(Object.keys(response.body.fieldErrors)).toEqual([name]);
  });

  it('returns the original listing for a repeated clientId', async () => {
    const { body: original } = await postListing({ clientId: 'first' }).expect(201);

    expect((await postListing({ clientId: 'first' })).body).toEqual(original);
  });

  it('adopts the case of a field in use', async () => {
    expect((await postListing({ field: 'LAW' })).body.field).toBe('Law');
  });

  it("rejects the expert section's manager", async () => {
    const manager = await factories.createManager({ section: 'expert' });

    expect((await postListing({}, manager)).status).toBe(403);
  });

  it('allows 20 active listings under concurrent calls', async () => {
    await factories.createListingSeries({ expertId: expert.id, count: 18 });

    const responses = await runConcurrently(5, () => postListing());

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 4 });
  });

  it('returns 429 after 120 writes in an hour', async () => {
    await setRateLimitUsage(`listingWritesPerUser:${expert.id}`, 120);

    expect((await postListing()).status).toBe(429);
  });
});

describe('changing', () => {
  it('shows an edit to readers', async () => {
    await requestAs(expert).put(`/listings/${listing.id}`).send(CONTENT);

    expect((await requestAs(reader).get(`/listings/${listing.id}`)).body).toMatchObject(CONTENT);
  });

  it.each([
    ['put', ''],
    ['post', '/archive'],
    ['post', '/restore'],
  ])('rejects %s /listings/:id%s from another expert', async (method, suffix) => {
    const client = requestAs(await factories.createMember({ section: 'expert' }));

    const response = await client[method](`/listings/${listing.id}${suffix}`).send(CONTENT);

    expect(response.status).toBe(403);
  });
});

describe('an archived listing', () => {
  beforeEach(async () => {
    await postAction('archive').expect(200);
  });

  it('returns 404 to a reader', async () => {
    expect((await requestAs(reader).get(`/listings/${listing.id}`)).status).toBe(404);
  });

  it("is in its expert's archived list", async () => {
    await postListing();
    await factories.createExpertWithListing({ title: 'Wills', status: 'archived' });

    expect(await listTitles({ status: 'archived' }, expert, '/listings/own')).toEqual([
      'Patent advice',
    ]);
  });

  it('can be archived again by a retry', async () => {
    expect((await postAction('archive')).body.status).toBe('archived');
  });

  it('cannot be restored beside 20 active ones', async () => {
    await factories.createListingSeries({ expertId: expert.id, count: 20 });

    expect((await postAction('restore')).body.code).toBe('listing_limit_reached');
  });
});

describe('lifecycle', () => {
  it('keeps the listings hidden when a revoked expert joins again', async () => {
    await revokeMembership(expert);

    await factories.createMembership({ userId: expert.id, section: 'expert', role: 'member' });

    expect(await listTitles()).toEqual([]);
  });

  it('rejects a restore from a revoked expert', async () => {
    await revokeMembership(expert);

    expect((await postAction('restore')).status).toBe(403);
  });

  it("keeps the listings when the expert's school membership is revoked", async () => {
    const membership = await factories.createMembership({ userId: expert.id, role: 'member' });

    await revokeMembership({ membershipId: membership.id });

    expect(await listTitles()).toEqual(['Patent advice']);
  });

  it('erases the listings of a deleted account', async () => {
    await requestAs(expert).delete('/me').expect(204);

    expect(await db.selectFrom('listings').select('id').execute()).toEqual([]);
  });
});
