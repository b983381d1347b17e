import { randomUUID } from 'node:crypto';
import { addDays, getLocalInstant, getToday } from '../../src/common/dates.js';
import { findBooking, insertBooking } from '../../src/modules/rooms/bookings.repository.js';
import { insertRoom } from '../../src/modules/rooms/rooms.repository.js';
import { createUserFactories } from './users.js';

export function createRoomFactories(dependencies) {
  const { db, config } = dependencies;
  const { createTenant } = createUserFactories(dependencies);

  function createOfficeTenant(overrides = {}) {
    return createTenant({
      section: 'office',
      displayName: 'Kenji Mori',
      accountName: 'Brightline Robotics',
      ...overrides,
    });
  }

  function createRoom(overrides = {}) {
    return insertRoom(db, {
      name: `Room ${randomUUID().slice(0, 8)}`,
      capacity: 8,
      openFrom: '09:00',
      openTo: '17:00',
      ...overrides,
    });
  }

  /** By default from 14:00 to 15:00 tomorrow. `tenant` is a result of createOfficeTenant. */
  async function createBooking({
    roomId,
    tenant,
    dayCount = 1,
    startTime = '14:00',
    endTime = '15:00',
  } = {}) {
    const owner = tenant ?? (await createOfficeTenant());
    const date = addDays(getToday(dependencies), dayCount);
    const bookingId = await insertBooking(db, {
      roomId: roomId ?? (await createRoom()).id,
      userId: owner.id,
      membershipId: owner.membershipId,
      startsAt: getLocalInstant(date, startTime, config.TIME_ZONE),
      endsAt: getLocalInstant(date, endTime, config.TIME_ZONE),
    });
    return findBooking(db, bookingId);
  }

  /** Creates one booking a day, from `firstDayCount` days after today. Returns their ids. */
  async function createBookingSeries({ count, firstDayCount = 1, ...overrides }) {
    const room = await createRoom();
    const bookingIds = [];
    for (let index = 0; index < count; index += 1) {
      const booking = await createBooking({
        roomId: room.id,
        dayCount: firstDayCount + index,
        ...overrides,
      });
      bookingIds.push(booking.id);
    }
    return bookingIds;
  }

  return { createOfficeTenant, createRoom, createBooking, createBookingSeries };
}
