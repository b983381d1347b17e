import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { capturePushMessage } from '../support/push.js';
import { setRateLimitUsage } from '../support/rateLimitUsage.js';
import { api, factories, requestAs } from '../support/testServer.js';

const fields = {
  title: 'School play',
  description: 'Doors open at 17:30.\n<b>Free</b> entry.',
  place: 'Main hall',
  start: '2027-02-01T17:00:00.000Z',
  end: '2027-02-01T19:00:00.000Z',
};

function createStaff(section = 'school') {
  return factories.createMember({ section, role: 'staff' });
}

function postEvent(user, overrides = {}) {
  return requestAs(user)
    .post('/events')
    .send({ ...fields, section: 'school', clientId: randomUUID(), ...overrides });
}

describe('POST /events', () => {
  it('stores the fields', async () => {
    const response = await postEvent(await createStaff());

    expect(response.body).toEqual({
      ...fields,
      id: expect.any(String),
      section: 'school',
      version: 1,
    });
  });

  it.each([
    ['city', 'staff', 'all', 201],
    ['office', 'manager', 'office', 201],
    ['school', 'staff', 'all', 403],
    ['city', 'staff', 'school', 403],
    ['school', 'member', 'school', 403],
    ['school', 'executor', 'school', 403],
  ])(
    'for a %s %s who writes to "%s", returns %i',
    async (ownSection, role, section, expectedStatus) => {
      const user = await factories.createMember({ section: ownSection, role });

      const response = await postEvent(user, { section });

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('applies a retry to the original event', async () => {
    const staff = await createStaff();
    const original = await postEvent(staff, { clientId: 'form-1' });

    const retry = await postEvent(staff, { clientId: 'form-1', place: 'Gym' });

    expect(retry.body).toEqual({ ...original.body, place: 'Gym', version: 2 });
  });

  it('returns an edited event unchanged to a retry, marked as a replay', async () => {
    const staff = await createStaff();
    const { body: event } = await postEvent(staff, { clientId: 'form-1' });
    await requestAs(await createStaff())
      .put(`/events/${event.id}`)
      .send({ ...event, place: 'Library' });

    const retry = await postEvent(staff, { clientId: 'form-1', place: 'Gym' });

    expect(retry.body.place).toBe('Library');
    expect(retry.headers['idempotent-replayed']).toBe('true');
  });

  it('accepts a duration of exactly 92 days', async () => {
    const response = await postEvent(await createStaff(), { end: '2027-05-04T17:00:00Z' });

    expect(response.status).toBe(201);
  });

  it.each([
    ['title', 'required', '  '],
    ['title', 'too_long', 'a'.repeat(121)],
    ['place', 'invalid', 'Hall\u0000'],
    ['description', 'too_long', 'a'.repeat(4001)],
    ['start', 'invalid', '0000-01-01T00:00:00Z'],
    ['end', 'event_end_not_after_start', fields.start],
    ['end', 'event_too_long', '2027-05-04T17:01:00Z'],
  ])('rejects %s with code %s', async (name, code, value) => {
    const response = await postEvent(await createStaff(), { [name]: value });

    expect(response.body).toMatchObject({ status: 422, fieldErrors: { [name]: { code } } });
  });

  it('returns 429 after 300 writes in an hour', async () => {
    const staff = await createStaff();
    await setRateLimitUsage(`eventWritesPerUser:${staff.id}`, 300);

    const response = await postEvent(staff);

    expect(response.status).toBe(429);
  });
});

it("lets staff edit a colleague's event", async () => {
  const staff = await createStaff('city');
  const event = await factories.createEvent();

  await requestAs(staff).put(`/events/${event.id}`).send(fields).expect(200);

  expect((await api.get(`/events/${event.id}`)).body).toMatchObject(fields);
});

it('rejects an edit that puts the end before the start', async () => {
  const staff = await createStaff('city');
  const event = await factories.createEvent();

  const response = await requestAs(staff)
    .put(`/events/${event.id}`)
    .send({ ...fields, end: '2027-01-01T00:00:00Z' });

  expect(response.status).toBe(422);
});

it('deletes an event', async () => {
  const staff = await createStaff('city');
  const event = await factories.createEvent();

  await requestAs(staff).delete(`/events/${event.id}`).expect(204);

  expect((await api.get(`/events/${event.id}`)).status).toBe(404);
});

it("keeps an event after its author's account is deleted", async () => {
  const staff = await createStaff('city');
  const event = await factories.createEvent({ authorId: staff.id });

  await requestAs(staff).delete('/me').expect(204);

  expect((await api.get(`/events/${event.id}`)).body).toEqual(event);
});

it.each([
  ['put', 'all', 403],
  ['put', 'office', 404],
  ['delete', 'all', 403],
  ['delete', 'office', 404],
])(
  'for school staff who %s an event of "%s", returns %i',
  async (method, section, expectedStatus) => {
    const client = requestAs(await createStaff());
    const event = await factories.createEvent({ section });

    const response = await client[method](`/events/${event.id}`).send(fields);

    expect(response.status).toBe(expectedStatus);
  },
);

describe('version', () => {
  it('returns 409 for an edit that would move an event back', async () => {
    const staff = await createStaff('city');
    const event = await factories.createEvent();
    await requestAs(staff)
      .put(`/events/${event.id}`)
      .send({ ...event, start: fields.start, end: fields.end });

    const response = await requestAs(staff)
      .put(`/events/${event.id}`)
      .send({ ...event, place: 'Gym' });

    expect(response.body).toMatchObject({ status: 409, code: 'version_conflict' });
  });

  it('accepts one of 10 concurrent edits', async () => {
    const staff = await createStaff('city');
    const event = await factories.createEvent();

    const responses = await runConcurrently(10, () =>
      requestAs(staff)
        .put(`/events/${event.id}`)
        .send({ ...event, place: 'Gym' }),
    );

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 9 });
  });
});

describe('push', () => {
  it.each([
    ['school', ['events']],
    ['office', undefined],
  ])(
    'gives a member of %s the topics %j for a new school event',
    async (section, expectedTopics) => {
      const staff = await createStaff();
      const member = await factories.createMember({ section });

      const message = await capturePushMessage(member, () => postEvent(staff));

      expect(message?.topics).toEqual(expectedTopics);
    },
  );

  it.each(['put', 'delete'])('reaches a guest after a %s of a public event', async method => {
    const client = requestAs(await createStaff('city'));
    const event = await factories.createEvent();

    const message = await capturePushMessage(await factories.createGuest(), () =>
      client[method](`/events/${event.id}`).send(fields),
    );

    expect(message.topics).toEqual(['events']);
  });
});
