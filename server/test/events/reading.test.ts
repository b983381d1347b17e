import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, it } from 'vitest';
import { fetchAllPages } from '../support/pagination.js';
import { api, db, factories, requestAs } from '../support/testServer.js';

async function listTitles(client, query = {}) {
  const { body } = await client.get('/events').query(query).expect(200);
  return body.items.map(event => event.title);
}

async function createSectionEvents() {
  await factories.createEvent({ section: 'all', title: 'Market', dayCount: 1 });
  await factories.createEvent({ section: 'school', title: 'Play', dayCount: 2 });
  await factories.createEvent({ section: 'office', title: 'Demo day', dayCount: 3 });
}

afterEach(() => db.deleteFrom('events').execute());

describe('access', () => {
  it('lists only public events without a token', async () => {
    await createSectionEvents();

    expect(await listTitles(api)).toEqual(['Market']);
  });

  it.each([
    ['a guest', 'createGuest', {}, ['Market']],
    ['a user without memberships', 'createUser', {}, ['Market']],
    ['a parent', 'createParent', {}, ['Market', 'Play']],
    ['an admin', 'createUser', { roles: ['admin'] }, ['Market', 'Play', 'Demo day']],
  ])(
    'lists the readable events of %s by start',
    async (_name, factoryName, overrides, expectedTitles) => {
      const user = await factories[factoryName](overrides);
      await createSectionEvents();

      expect(await listTitles(requestAs(user))).toEqual(expectedTitles);
    },
  );

  it.each([
    ['school', ['Play']],
    ['all', ['Market']],
  ])('filters by section "%s"', async (section, expectedTitles) => {
    const parent = await factories.createParent();
    await createSectionEvents();

    expect(await listTitles(requestAs(parent), { section })).toEqual(expectedTitles);
  });

  it("returns 404 when a guest asks for a section's list", async () => {
    const guest = await factories.createGuest();

    const response = await requestAs(guest).get('/events?section=school');

    expect(response.status).toBe(404);
  });

  it('returns a public event without a token', async () => {
    const event = await factories.createEvent();

    const response = await api.get(`/events/${event.id}`);

    expect(response.body).toEqual(event);
  });

  it("returns 404 for a section's event after a revocation", async () => {
    const parent = await factories.createParent();
    const event = await factories.createEvent({ section: 'school' });
    await factories.setMembershipStatus({ membershipId: parent.membershipId, status: 'revoked' });

    const response = await requestAs(parent).get(`/events/${event.id}`);

    expect(response.status).toBe(404);
  });

  it('omits missing and unreadable events from a batch', async () => {
    const publicEvent = await factories.createEvent();
    const schoolEvent = await factories.createEvent({ section: 'school' });

    const response = await api.get(
      `/events/batch?ids=${publicEvent.id},${schoolEvent.id},${randomUUID()}`,
    );

    expect(response.body.items).toEqual([publicEvent]);
  });
});

describe('date ranges in Europe/Berlin', () => {
  it.each([
    ['spans the whole month', '2027-01-20T10:00:00Z', '2027-03-05T10:00:00Z', 1],
    [
      'lasts 92 days and ends in its first minute',
      '2026-10-31T23:01:00Z',
      '2027-01-31T23:01:00Z',
      1,
    ],
    ['ends at its first midnight', '2027-01-31T20:00:00Z', '2027-01-31T23:00:00Z', 0],
    ['starts in its last minute', '2027-02-28T22:59:00Z', '2027-03-01T02:00:00Z', 1],
    ['starts at the midnight after it', '2027-02-28T23:00:00Z', '2027-03-01T02:00:00Z', 0],
  ])(
    'for February, an event that %s (%s to %s) is listed %i times',
    async (_name, start, end, expectedCount) => {
      await factories.createEvent({ start, end });

      expect(await listTitles(api, { from: '2027-02-01', to: '2027-02-28' })).toHaveLength(
        expectedCount,
      );
    },
  );

  it('includes the last hour of a 25-hour day', async () => {
    await factories.createEvent({ title: 'Night walk', start: '2027-10-31T22:30:00Z' });

    expect(await listTitles(api, { from: '2027-10-31', to: '2027-10-31' })).toEqual(['Night walk']);
  });

  it('lists the events that have not ended when "from" is omitted', async () => {
    await factories.createEvent({ title: 'Ended', start: '2027-01-08T07:00:00Z' });
    await factories.createEvent({ title: 'In progress', start: '2027-01-08T08:00:00Z' });

    expect(await listTitles(api)).toEqual(['In progress']);
  });
});

it('pages events of two sections with one start, each id once', async () => {
  const parent = await factories.createParent();
  const publicIds = await factories.createEventSeries({ count: 25, countPerDay: 25 });
  const schoolIds = await factories.createEventSeries({
    count: 20,
    countPerDay: 20,
    section: 'school',
  });

  const pages = await fetchAllPages(parent, '/events');

  expect(pages.map(page => page.length)).toEqual([20, 20, 5]);
  expect(pages.flat().map(event => event.id)).toEqual([...publicIds, ...schoolIds].sort());
});

it('returns 422 for a cursor in year 0', async () => {
  const position = { start: '0000-01-01T00:00:00Z', id: randomUUID() };
  const cursor = Buffer.from(JSON.stringify(position)).toString('base64url');

  expect((await api.get('/events').query({ cursor })).status).toBe(422);
});

it.each([
  '/events?from=2027-02-30',
  '/events?from=0000-01-01',
  '/events?from=2027-02-02&to=2027-02-01',
  '/events?section=city',
  '/events?cursor=abc',
  '/events/abc',
  '/events/batch',
  '/events/batch?ids=abc',
])('returns 422 for %s', async path => {
  const response = await api.get(path);

  expect(response.status).toBe(422);
});
