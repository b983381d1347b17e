import { requestAs } from './testServer.js';

// The test clock reads 10:00 on 2027-01-08 in Europe/Berlin.
export const TOMORROW = '2027-01-09';

/** Books `room` tomorrow, between two HH:mm times in Europe/Berlin. */
export function postBooking(user, room, startTime, endTime, overrides = {}) {
  return requestAs(user)
    .post('/bookings')
    .send({
      roomId: room.id,
      start: `${TOMORROW}T${startTime}:00+01:00`,
      end: `${TOMORROW}T${endTime}:00+01:00`,
      ...overrides,
    });
}

export function cancelBooking(user, booking) {
  return requestAs(user).post(`/bookings/${booking.id}/cancel`);
}

export async function fetchBooking(user, booking) {
  const { body } = await requestAs(user).get(`/bookings/${booking.id}`).expect(200);
  return body;
}

export async function fetchSlots(user, room, date = TOMORROW) {
  const { body } = await requestAs(user).get(`/rooms/${room.id}/slots`).query({ date }).expect(200);
  return body.slots;
}
