import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { setRateLimitUsage } from '../support/rateLimitUsage.js';
import { fetchSlots, postBooking } from '../support/rooms.js';
import { clock, createAppWith, factories, requestAs } from '../support/testServer.js';

let room;
let tenant;

beforeEach(async () => {
  room = await factories.createRoom();
  tenant = await factories.createOfficeTenant();
});

function postRange(start, end, { roomId = room.id, app = undefined } = {}) {
  return requestAs(tenant, app).post('/bookings').send({ roomId, start, end });
}

describe('POST /bookings', () => {
  it('stores an active booking', async () => {
    const response = await postBooking(tenant, room, '11:00', '12:30');

    expect(response.body).toMatchObject({
      roomId: room.id,
      userId: tenant.id,
      start: '2027-01-09T10:00:00.000Z',
      end: '2027-01-09T11:30:00.000Z',
      status: 'active',
    });
  });

  it.each([
    ['09:00', '09:30'],
    ['16:30', '17:00'],
    ['09:00', '13:00'],
  ])('accepts %s to %s', async (startTime, endTime) => {
    const response = await postBooking(tenant, room, startTime, endTime);

    expect(response.status).toBe(201);
  });

  it.each([
    ['08:30', '09:30', 'start', 'booking_outside_hours'],
    ['16:30', '17:30', 'start', 'booking_outside_hours'],
    ['10:15', '10:45', 'start', 'booking_off_step'],
    ['10:00', '10:45', 'end', 'booking_off_step'],
    ['10:00', '10:00', 'end', 'booking_too_short'],
    ['11:00', '10:00', 'end', 'booking_too_short'],
    ['09:00', '13:30', 'end', 'booking_too_long'],
  ])('rejects %s to %s at field %s with %s', async (startTime, endTime, field, expectedCode) => {
    const response = await postBooking(tenant, room, startTime, endTime);

    expect(response.body.fieldErrors[field].code).toBe(expectedCode);
  });

  it.each([
    ['2027-01-08T08:30:00Z', '2027-01-08T10:00:00Z', 'booking_in_past'],
    ['2028-01-09T10:00:00Z', '2028-01-09T11:00:00Z', 'booking_too_far_ahead'],
    ['2027-01-09T10:00:00.001Z', '2027-01-09T11:00:00.001Z', 'booking_off_step'],
    ['0000-01-01T10:00:00Z', '0000-01-01T11:00:00Z', 'invalid'],
    ['2027-01-09T10:00:00', '2027-01-09T11:00:00', 'invalid'],
  ])('rejects the range %s to %s with %s', async (start, end, expectedCode) => {
    const response = await postRange(start, end);

    expect(response.body.fieldErrors.start.code).toBe(expectedCode);
  });

  it('accepts a booking that ends at midnight in a room that closes at 24:00', async () => {
    const { id: roomId } = await factories.createRoom({ openTo: '24:00' });

    const response = await postRange('2027-01-09T22:00:00Z', '2027-01-09T23:00:00Z', { roomId });

    expect(response.status).toBe(201);
  });

  it.each([
    ['office', 'staff', 403],
    ['office', 'executor', 404],
    ['apartment', 'member', 404],
  ])('returns %i for a user who is %s %s', async (section, role, expectedStatus) => {
    const user = await factories.createMember({ section, role });

    const response = await postBooking(user, room, '11:00', '12:00');

    expect(response.status).toBe(expectedStatus);
  });

  it('returns 404 for an unknown room', async () => {
    const response = await postBooking(tenant, { id: randomUUID() }, '11:00', '12:00');

    expect(response.status).toBe(404);
  });

  it('returns one booking to concurrent requests with one clientId', async () => {
    const responses = await runConcurrently(5, () =>
      postBooking(tenant, room, '11:00', '12:00', { clientId: 'selection-1' }).expect(201),
    );

    expect(new Set(responses.map(response => response.body.id)).size).toBe(1);
  });

  it('returns the original booking to a retry after its start', async () => {
    const original = await postBooking(tenant, room, '11:00', '12:00', { clientId: 'selection-1' });
    clock.setTime('2027-01-09T10:05:00Z');

    const retry = await postBooking(tenant, room, '11:00', '12:00', { clientId: 'selection-1' });

    expect(retry.body).toEqual(original.body);
  });

  it('rejects the 101st upcoming booking of a user', async () => {
    await factories.createBookingSeries({ tenant, count: 100 });

    const response = await postBooking(tenant, room, '11:00', '12:00');

    expect(response.body.code).toBe('too_many_bookings');
  });

  it('is rate limited', async () => {
    await setRateLimitUsage(`bookingWritesPerUser:${tenant.id}`, 300);

    const response = await postBooking(tenant, room, '11:00', '12:00');

    expect(response.status).toBe(429);
  });
});

describe('overlap', () => {
  it.each([
    ['15:00', '15:30', 201],
    ['13:30', '14:00', 201],
    ['14:30', '15:30', 409],
    ['13:00', '16:00', 409],
    ['14:00', '14:30', 409],
  ])(
    'with 14:00 to 15:00 booked, a booking from %s to %s returns %i',
    async (startTime, endTime, expectedStatus) => {
      await factories.createBooking({ roomId: room.id });

      const response = await postBooking(tenant, room, startTime, endTime);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('accepts the same time in another room', async () => {
    await factories.createBooking();

    const response = await postBooking(tenant, room, '14:00', '15:00');

    expect(response.status).toBe(201);
  });

  it('gives one slot to one of ten concurrent users', async () => {
    const tenants = await runConcurrently(10, () => factories.createOfficeTenant());

    const responses = await runConcurrently(10, index =>
      postBooking(tenants[index], room, '14:00', '14:30'),
    );

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 9 });
  });

  it('accepts one of 50 concurrent overlapping ranges, with no deadlock', async () => {
    const tenants = await runConcurrently(50, () => factories.createOfficeTenant());
    const startTimes = ['12:30', '13:00', '13:30', '14:00'];
    const endTimes = ['14:30', '15:00', '15:30'];

    const responses = await runConcurrently(50, index =>
      postBooking(tenants[index], room, startTimes[index % 4], endTimes[index % 3]),
    );

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 49 });
  });
});

describe('time zone', () => {
  it('books 09:00 after the change to summer time at 07:00Z', async () => {
    clock.setTime('2027-03-26T09:00:00Z');
    const [firstSlot] = await fetchSlots(tenant, room, '2027-03-29');

    const response = await postRange(firstSlot.start, firstSlot.end);

    expect(response.body.start).toBe('2027-03-29T07:00:00.000Z');
  });

  it('closes by the offset of the booked date, not that of today', async () => {
    clock.setTime('2027-03-26T09:00:00Z');

    const response = await postRange('2027-03-29T15:00:00Z', '2027-03-29T16:00:00Z');

    expect(response.body.fieldErrors.start.code).toBe('booking_outside_hours');
  });

  it.each([
    ['2027-03-27', 48],
    ['2027-03-28', 46],
    ['2027-10-31', 50],
  ])('divides the whole of %s into %i slots', async (date, expectedCount) => {
    const allDayRoom = await factories.createRoom({ openFrom: '00:00', openTo: '24:00' });

    expect(await fetchSlots(tenant, allDayRoom, date)).toHaveLength(expectedCount);
  });

  it('limits the elapsed time across the change to winter time', async () => {
    const { id: roomId } = await factories.createRoom({ openFrom: '00:00' });

    const response = await postRange('2027-10-31T00:00:00+02:00', '2027-10-31T04:00:00+01:00', {
      roomId,
    });

    expect(response.body.fieldErrors.end.code).toBe('booking_too_long');
  });

  it('aligns steps with local time in a zone whose offset is 5:45', async () => {
    const app = createAppWith({ config: { TIME_ZONE: 'Asia/Kathmandu' } });

    const response = await postRange('2027-01-09T09:00:00+05:45', '2027-01-09T09:30:00+05:45', {
      app,
    });

    expect(response.status).toBe(201);
  });
});
