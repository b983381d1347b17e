import { beforeEach, describe, expect, it } from 'vitest';
import { listWeeklyDates } from '../../src/modules/rooms/bookingRules.js';
import { listEmails } from '../support/billing.js';
import { runConcurrently } from '../support/concurrency.js';
import { listNotifications } from '../support/notifications.js';
import { fetchAllPages } from '../support/pagination.js';
import { cancelBooking, postBooking, TOMORROW } from '../support/rooms.js';
import { db, factories, requestAs, services } from '../support/testServer.js';

let room;
let tenant;

beforeEach(async () => {
  room = await factories.createRoom();
  tenant = await factories.createOfficeTenant();
});

/** Books Saturdays from 14:00 to 15:00, from 9 January. */
function postSeries(weekCount, fields = {}) {
  return postBooking(tenant, room, '14:00', '15:00', { weekCount, ...fields });
}

function occupyWeek(weekIndex) {
  return factories.createBooking({ roomId: room.id, dayCount: 1 + 7 * weekIndex });
}

async function listUpcomingBookings(user = tenant) {
  return (await fetchAllPages(user, '/bookings')).flat();
}

async function listWeekStatuses(booking) {
  const { body } = await requestAs(tenant).get(`/bookings/${booking.id}/series`).expect(200);
  return body.weeks.map(week => week.status);
}

it('previews the free and the conflicting dates', async () => {
  await occupyWeek(1);

  const { body } = await requestAs(tenant)
    .get(`/rooms/${room.id}/series-preview`)
    .query({
      start: `${TOMORROW}T14:30:00+01:00`,
      end: `${TOMORROW}T15:30:00+01:00`,
      weekCount: 3,
    });

  expect(body).toEqual({
    freeDates: ['2027-01-09', '2027-01-23'],
    conflictingDates: ['2027-01-16'],
  });
});

describe('POST /bookings with weekCount', () => {
  it('skips an occupied week', async () => {
    await occupyWeek(1);

    const { body: booking } = await postSeries(3);

    expect(await listWeekStatuses(booking)).toEqual(['active', 'skipped', 'active']);
  });

  it('returns the second week when the first is occupied', async () => {
    await occupyWeek(0);

    const { body: booking } = await postSeries(3);

    expect(booking.start).toBe('2027-01-16T13:00:00.000Z');
  });

  it('returns 409 when every week is occupied', async () => {
    await occupyWeek(0);
    await occupyWeek(1);

    const response = await postSeries(2);

    expect(response.body.code).toBe('booking_conflict');
  });

  it('keeps the local time across a clock change', async () => {
    await postSeries(2, { start: '2027-03-27T14:00:00+01:00', end: '2027-03-27T15:00:00+01:00' });

    expect(await listUpcomingBookings()).toMatchObject([
      { start: '2027-03-27T13:00:00.000Z', end: '2027-03-27T14:00:00.000Z' },
      { start: '2027-04-03T12:00:00.000Z', end: '2027-04-03T13:00:00.000Z' },
    ]);
  });

  it('books nothing more for a repeated clientId', async () => {
    await occupyWeek(0);
    await postSeries(3, { clientId: 'series' });

    await postSeries(5, { clientId: 'series' });

    expect(await listUpcomingBookings()).toHaveLength(2);
  });

  it('gives each week to exactly one of several concurrent series', async () => {
    const tenants = await runConcurrently(6, () => factories.createOfficeTenant());
    const firstDates = ['01-09', '01-16', '01-23', '01-23', '01-16', '01-09'];
    const startTimes = ['13:30', '14:00', '14:30', '13:30', '14:00', '14:30'];

    await runConcurrently(6, index =>
      requestAs(tenants[index])
        .post('/bookings')
        .send({
          roomId: room.id,
          start: `2027-${firstDates[index]}T${startTimes[index]}:00+01:00`,
          end: `2027-${firstDates[index]}T15:00:00+01:00`,
          weekCount: 8,
        }),
    );

    const bookings = (await Promise.all(tenants.map(user => listUpcomingBookings(user)))).flat();
    expect(bookings.map(({ start }) => start.slice(0, 10)).sort()).toEqual(
      listWeeklyDates('2027-01-09', 10),
    );
  });

  it('books no week when the series would exceed 100 upcoming bookings', async () => {
    await postSeries(52);

    const response = await postBooking(tenant, room, '10:00', '11:00', { weekCount: 49 });

    expect(response.body.code).toBe('too_many_bookings');
    expect(await listUpcomingBookings()).toHaveLength(52);
  });

  it.each([
    [0, {}, 'too_small'],
    [53, {}, 'too_large'],
    [
      52,
      { start: '2027-02-01T14:00:00+01:00', end: '2027-02-01T15:00:00+01:00' },
      'booking_too_far_ahead',
    ],
  ])('rejects %i weeks with %j', async (weekCount, fields, code) => {
    const response = await postSeries(weekCount, fields);

    expect(response.body.fieldErrors).toMatchObject({ weekCount: { code } });
  });

  it('names the skipped dates in the confirmation email', async () => {
    await occupyWeek(1);

    await postSeries(3);

    expect(await listEmails(tenant, 'Room booked')).toMatchObject([
      { text: expect.stringContaining('the room was not free:\n16 January 2027') },
    ]);
  });
});

describe('POST /bookings/:id/cancel in a series', () => {
  async function cancelSecondWeek(user, query) {
    await postSeries(4);
    const [, booking] = await listUpcomingBookings();
    await cancelBooking(user, booking).query(query).expect(200);
    return booking;
  }

  it('cancels one week by default', async () => {
    const booking = await cancelSecondWeek(tenant, {});

    expect(await listWeekStatuses(booking)).toEqual(['active', 'cancelled', 'active', 'active']);
  });

  it('cancels the later weeks with scope=following', async () => {
    const booking = await cancelSecondWeek(tenant, { scope: 'following' });

    expect(await listWeekStatuses(booking)).toEqual([
      'active',
      'cancelled',
      'cancelled',
      'cancelled',
    ]);
  });

  it('notifies the owner once when staff cancel several weeks', async () => {
    await cancelSecondWeek(await factories.createStaff({ section: 'office' }), {
      scope: 'following',
    });

    expect(await listNotifications(tenant)).toMatchObject([
      { subject: `${room.name} · 16 January 2027, 14:00–15:00, and 2 later weeks` },
    ]);
  });

  it('cancels no other booking with scope=following outside a series', async () => {
    const { body: booking } = await postBooking(tenant, room, '10:00', '11:00');
    const { body: laterBooking } = await postBooking(tenant, room, '12:00', '13:00');

    await cancelBooking(tenant, booking).query({ scope: 'following' });

    expect(await listUpcomingBookings()).toEqual([laterBooking]);
  });
});

it("erases a deleted user's series", async () => {
  await postSeries(2);

  await db
    .transaction()
    .execute(transaction =>
      services.bookingCancellationService.deleteUserData(transaction, tenant.id),
    );

  expect(
    await db.selectFrom('bookingSeries').select('id').where('userId', '=', tenant.id).execute(),
  ).toEqual([]);
});
