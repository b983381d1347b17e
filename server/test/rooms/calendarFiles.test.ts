import { beforeEach, expect, it } from 'vitest';
import { listEmails } from '../support/billing.js';
import { parseCalendarEvents } from '../support/calendarFiles.js';
import { cancelBooking, postBooking } from '../support/rooms.js';
import { factories, requestAs } from '../support/testServer.js';

let room;
let tenant;

beforeEach(async () => {
  room = await factories.createRoom({ openFrom: '00:00', openTo: '24:00' });
  tenant = await factories.createOfficeTenant();
});

async function bookRange(start, end, weekCount = 1) {
  const { body } = await requestAs(tenant)
    .post('/bookings')
    .send({ roomId: room.id, start, end, weekCount })
    .expect(201);
  return body;
}

async function fetchCalendarEvents(booking) {
  const response = await requestAs(tenant)
    .get(`/bookings/${booking.id}/calendar`)
    .expect('Content-Type', 'text/calendar; charset=utf-8');
  return parseCalendarEvents(response.text);
}

it('has the same local time in each week across the spring clock change', async () => {
  const booking = await bookRange('2027-03-23T10:00:00+01:00', '2027-03-23T11:30:00+01:00', 2);

  expect(await fetchCalendarEvents(booking)).toMatchObject([
    { start: '2027-03-23 10:00 +01:00', end: '2027-03-23 11:30 +01:00' },
    { start: '2027-03-30 10:00 +02:00', end: '2027-03-30 11:30 +02:00' },
  ]);
});

it('distinguishes the two times 02:30 of the autumn clock change', async () => {
  const booking = await bookRange('2027-10-31T02:30:00+02:00', '2027-10-31T02:30:00+01:00');

  expect(await fetchCalendarEvents(booking)).toMatchObject([
    { start: '2027-10-31 02:30 +02:00', end: '2027-10-31 02:30 +01:00' },
  ]);
});

it('supersedes the entry of a cancelled booking', async () => {
  const { body: booking } = await postBooking(tenant, room, '10:00', '11:00');

  await cancelBooking(tenant, booking);

  expect(await fetchCalendarEvents(booking)).toMatchObject([
    { uid: booking.id, sequence: 1, status: 'CANCELLED' },
  ]);
});

it('is attached to the confirmation email', async () => {
  const { body: booking } = await postBooking(tenant, room, '10:00', '11:00');

  const [{ attachments }] = await listEmails(tenant, 'Room booked');

  expect(parseCalendarEvents(attachments[0].content)).toMatchObject([
    { uid: booking.id, location: room.name, start: '2027-01-09 10:00 +01:00' },
  ]);
});

it('is emailed once for a repeated clientId', async () => {
  await postBooking(tenant, room, '10:00', '11:00', { clientId: 'first' });
  await postBooking(tenant, room, '10:00', '11:00', { clientId: 'first' });

  expect(await listEmails(tenant, 'Room booked')).toHaveLength(1);
});
