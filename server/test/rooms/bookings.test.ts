import { beforeEach, describe, expect, it } from 'vitest';
import { revokeMembership } from '../support/memberships.js';
import { listNotifications } from '../support/notifications.js';
import { fetchAllPages } from '../support/pagination.js';
import {
  cancelBooking,
  fetchBooking,
  fetchSlots,
  postBooking,
  TOMORROW,
} from '../support/rooms.js';
import { clock, factories, requestAs } from '../support/testServer.js';

let room;
let tenant;
let staff;
let booking;

beforeEach(async () => {
  room = await factories.createRoom();
  tenant = await factories.createOfficeTenant();
  staff = await factories.createMember({ section: 'office', role: 'staff' });
  booking = await factories.createBooking({ roomId: room.id, tenant });
});

async function listOwnIds(filter) {
  const pages = await fetchAllPages(tenant, '/bookings', { filter, limit: 2 });
  return pages.flat().map(item => item.id);
}

function requestDayList(user) {
  return requestAs(user).get(`/rooms/${room.id}/bookings`).query({ date: TOMORROW });
}

describe('GET /rooms/:id/slots', () => {
  it("shows another user's booking only as occupied slots", async () => {
    const slots = await fetchSlots(await factories.createOfficeTenant(), room);

    expect(slots.filter(slot => slot.status !== 'free')).toEqual([
      { start: '2027-01-09T13:00:00.000Z', end: '2027-01-09T13:30:00.000Z', status: 'occupied' },
      { start: '2027-01-09T13:30:00.000Z', end: '2027-01-09T14:00:00.000Z', status: 'occupied' },
    ]);
  });

  it("marks the caller's own slots", async () => {
    const slots = await fetchSlots(tenant, room);

    expect(slots.filter(slot => slot.status === 'own')).toHaveLength(2);
  });

  it.each(['2027-02-30', '0000-01-01', 'tomorrow', undefined])('rejects date %s', async date => {
    const response = await requestAs(tenant).get(`/rooms/${room.id}/slots`).query({ date });

    expect(response.status).toBe(422);
  });
});

describe('GET /bookings', () => {
  it('pages upcoming bookings from the earliest', async () => {
    const laterIds = await factories.createBookingSeries({ tenant, count: 4, firstDayCount: 2 });

    expect(await listOwnIds('upcoming')).toEqual([booking.id, ...laterIds]);
  });

  it('pages past bookings from the latest', async () => {
    const pastIds = await factories.createBookingSeries({ tenant, count: 5, firstDayCount: -5 });

    expect(await listOwnIds('past')).toEqual(pastIds.toReversed());
  });

  it('lists a booking in progress as upcoming', async () => {
    clock.setTime('2027-01-09T13:59:00Z');

    expect(await listOwnIds('upcoming')).toEqual([booking.id]);
  });

  it.each([
    ['upcoming', 0],
    ['cancelled', 1],
  ])('after a cancellation, filter %s has %i bookings', async (filter, expectedCount) => {
    await cancelBooking(tenant, booking);

    expect(await listOwnIds(filter)).toHaveLength(expectedCount);
  });

  it("omits other users' bookings", async () => {
    await factories.createBooking();

    expect(await listOwnIds('upcoming')).toEqual([booking.id]);
  });

  it('rejects a malformed cursor', async () => {
    const response = await requestAs(tenant).get('/bookings').query({ cursor: 'abc' });

    expect(response.status).toBe(422);
  });
});

describe("other users' bookings", () => {
  it('lists the day for staff, with the owner and the company', async () => {
    await factories.createBooking({ roomId: room.id, dayCount: 2 });

    const response = await requestDayList(staff);

    expect(response.body.items).toMatchObject([
      { id: booking.id, userName: 'Kenji Mori', companyName: 'Brightline Robotics' },
    ]);
  });

  it('rejects the day list to a tenant', async () => {
    const response = await requestDayList(tenant);

    expect(response.status).toBe(403);
  });

  it.each([
    ['office', 'member'],
    ['office', 'executor'],
    ['school', 'manager'],
  ])('hides a booking from another %s %s', async (section, role) => {
    const user = await factories.createMember({ section, role });

    const response = await requestAs(user).get(`/bookings/${booking.id}`);

    expect(response.status).toBe(404);
  });
});

describe('POST /bookings/:id/cancel', () => {
  it.each([
    ['2027-01-09T12:59:59Z', 200],
    ['2027-01-09T13:00:00Z', 409],
  ])('at %s, for a start at 13:00Z, returns %i', async (time, expectedStatus) => {
    clock.setTime(time);

    const response = await cancelBooking(tenant, booking);

    expect(response.status).toBe(expectedStatus);
  });

  it('frees the slots', async () => {
    await cancelBooking(tenant, booking);

    const response = await postBooking(tenant, room, '14:00', '15:00');

    expect(response.status).toBe(201);
  });

  it('returns 404 to another tenant', async () => {
    const response = await cancelBooking(await factories.createOfficeTenant(), booking);

    expect(response.status).toBe(404);
  });

  it('does not notify an owner who cancels', async () => {
    await cancelBooking(tenant, booking).expect(200);

    expect(await listNotifications(tenant)).toEqual([]);
  });

  it('notifies the owner once when staff cancel twice', async () => {
    await Promise.all([
      cancelBooking(staff, booking).expect(200),
      cancelBooking(staff, booking).expect(200),
    ]);

    expect(await listNotifications(tenant)).toMatchObject([
      {
        kind: 'booking_cancelled',
        refId: booking.id,
        subject: `${room.name} · 9 January 2027, 14:00–15:00`,
      },
    ]);
  });
});

describe('lifecycle', () => {
  it('cancels a future booking on revocation', async () => {
    await revokeMembership(tenant);

    expect(await fetchBooking(staff, booking)).toMatchObject({
      status: 'cancelled',
      cancellationReason: 'membership_revoked',
    });
  });

  it('keeps a past booking on revocation', async () => {
    clock.setTime('2027-01-10T09:00:00Z');

    await revokeMembership(tenant);

    expect(await fetchBooking(staff, booking)).toMatchObject({ status: 'active' });
  });

  it('keeps a booking when a membership of another section is revoked', async () => {
    const membership = await factories.createMembership({ userId: tenant.id, role: 'member' });

    await revokeMembership({ membershipId: membership.id });

    expect(await fetchBooking(staff, booking)).toMatchObject({ status: 'active' });
  });

  it('leaves no active booking when a booking races with the revocation', async () => {
    await Promise.all([
      revokeMembership(tenant),
      postBooking(tenant, room, '09:00', '10:00'),
      postBooking(tenant, room, '10:00', '11:00'),
    ]);

    expect((await requestDayList(staff)).body.items).toEqual([]);
  });

  it('frees the slots of a deleted account', async () => {
    await requestAs(tenant).delete('/me').expect(204);

    const response = await postBooking(
      await factories.createOfficeTenant(),
      room,
      '14:00',
      '15:00',
    );

    expect(response.status).toBe(201);
  });
});
