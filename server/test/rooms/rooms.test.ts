import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { listNotifications } from '../support/notifications.js';
import { fetchAllPages } from '../support/pagination.js';
import { fetchBooking, postBooking } from '../support/rooms.js';
import { factories, requestAs } from '../support/testServer.js';

const CANCEL_BOOKINGS = { onConflict: 'cancel_bookings' };

let room;
let manager;
let tenant;

beforeEach(async () => {
  room = await factories.createRoom();
  manager = await factories.createManager({ section: 'office' });
  tenant = await factories.createOfficeTenant();
});

function postRoom(overrides = {}, user = manager) {
  return requestAs(user)
    .post('/rooms')
    .send({ name: randomUUID(), capacity: 6, openFrom: '08:30', openTo: '18:00', ...overrides });
}

function putRoom(changes, user = manager) {
  return requestAs(user)
    .put(`/rooms/${room.id}`)
    .send({ ...room, ...changes });
}

function deleteRoom(user = manager) {
  return requestAs(user).delete(`/rooms/${room.id}`);
}

describe('GET /rooms', () => {
  it('pages by name, whatever the case', async () => {
    await factories.createRoom({ name: 'Zeta c' });
    await factories.createRoom({ name: 'zeta A' });
    await factories.createRoom({ name: 'Zeta B' });

    const rooms = (await fetchAllPages(tenant, '/rooms', { limit: 2 })).flat();

    expect(rooms.slice(-3).map(item => item.name)).toEqual(['zeta A', 'Zeta B', 'Zeta c']);
  });

  it.each([
    ['office', 'member', 200],
    ['office', 'staff', 200],
    ['office', 'executor', 404],
    ['apartment', 'manager', 404],
  ])('returns %i for a user who is %s %s', async (section, role, expectedStatus) => {
    const user = await factories.createMember({ section, role });

    const response = await requestAs(user).get('/rooms');

    expect(response.status).toBe(expectedStatus);
  });
});

describe('POST /rooms', () => {
  it('stores the fields', async () => {
    const response = await postRoom({ name: ' <b>Kepler</b> ' });

    expect(response.body).toEqual({
      id: expect.any(String),
      version: 1,
      name: '<b>Kepler</b>',
      capacity: 6,
      openFrom: '08:30',
      openTo: '18:00',
    });
  });

  it('applies a retry to the original room', async () => {
    const original = await postRoom({ name: 'Curie', clientId: 'form-1' }).expect(201);

    const retry = await postRoom({ name: 'Curie', clientId: 'form-1', capacity: 4 });

    expect(retry.body).toEqual({ ...original.body, capacity: 4, version: 2 });
  });

  it('rejects the name of another room', async () => {
    const response = await postRoom({ name: room.name.toUpperCase() });

    expect(response.body.fieldErrors.name.code).toBe('room_name_taken');
  });

  it.each([
    ['name', ' ', 'required'],
    ['name', 'a\u0000b', 'invalid'],
    ['capacity', 0, 'too_small'],
    ['capacity', 1e12, 'too_large'],
    ['capacity', 2.5, 'invalid'],
    ['openFrom', '09:15', 'invalid'],
    ['openTo', '24:30', 'invalid'],
    ['openTo', '08:30', 'room_closes_before_opening'],
  ])('rejects %s %j with %s', async (field, value, expectedCode) => {
    const response = await postRoom({ [field]: value });

    expect(response.body.fieldErrors[field].code).toBe(expectedCode);
  });
});

it.each([
  ['create', user => postRoom({}, user)],
  ['update', user => putRoom({}, user)],
  ['remove', user => deleteRoom(user)],
])('does not let staff %s a room', async (_action, sendRequest) => {
  const staff = await factories.createMember({ section: 'office', role: 'staff' });

  const response = await sendRequest(staff);

  expect(response.status).toBe(403);
});

describe('with 14:00 to 15:00 booked tomorrow', () => {
  let booking;

  beforeEach(async () => {
    booking = await factories.createBooking({ roomId: room.id, tenant });
  });

  it('accepts hours that still contain the booking', async () => {
    const response = await putRoom({ openTo: '15:00' });

    expect(response.body).toEqual({ ...room, openTo: '15:00', version: 2 });
  });

  it.each([
    ['shorter hours', () => putRoom({ openTo: '14:30' })],
    ['a removal', () => deleteRoom()],
  ])('rejects %s with the number of affected bookings', async (_change, sendRequest) => {
    const response = await sendRequest();

    expect(response.body).toMatchObject({
      status: 409,
      code: 'room_has_bookings',
      params: { bookingCount: 1 },
    });
  });

  it('keeps the hours after a rejection', async () => {
    await putRoom({ openTo: '14:30' }).expect(409);

    const response = await requestAs(tenant).get(`/rooms/${room.id}`);

    expect(response.body).toEqual(room);
  });

  it('cancels only the bookings outside the new hours', async () => {
    const morning = await postBooking(tenant, room, '09:00', '10:00');

    await putRoom({ openTo: '14:30' }).query(CANCEL_BOOKINGS).expect(200);

    expect((await requestAs(tenant).get('/bookings')).body.items).toEqual([morning.body]);
  });

  it('cancels the booking when the room is removed', async () => {
    await deleteRoom().query(CANCEL_BOOKINGS).expect(204);

    expect(await fetchBooking(tenant, booking)).toMatchObject({
      status: 'cancelled',
      cancellationReason: 'room_removed',
    });
  });

  it('notifies the owner when the room is removed', async () => {
    await deleteRoom().query(CANCEL_BOOKINGS).expect(204);

    expect(await listNotifications(tenant)).toMatchObject([
      { kind: 'booking_cancelled', refId: booking.id },
    ]);
  });
});

describe('DELETE /rooms/:id', () => {
  it('keeps past bookings', async () => {
    const booking = await factories.createBooking({ roomId: room.id, tenant, dayCount: -1 });

    await deleteRoom().expect(204);

    expect(await fetchBooking(tenant, booking)).toEqual(booking);
  });

  it('rejects later bookings', async () => {
    await deleteRoom().expect(204);

    const response = await postBooking(tenant, room, '09:00', '10:00');

    expect(response.status).toBe(404);
  });

  it('frees the name', async () => {
    await deleteRoom().expect(204);

    const response = await postRoom({ name: room.name });

    expect(response.status).toBe(201);
  });

  it('leaves no active booking when a booking races with the removal', async () => {
    await Promise.all([
      postBooking(tenant, room, '09:00', '10:00'),
      deleteRoom().query(CANCEL_BOOKINGS).expect(204),
    ]);

    expect((await requestAs(tenant).get('/bookings')).body.items).toEqual([]);
  });
});
