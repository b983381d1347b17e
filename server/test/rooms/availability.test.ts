import { beforeEach, describe, expect, it } from 'vitest';
import { fetchAllPages } from '../support/pagination.js';
import { cancelBooking, TOMORROW } from '../support/rooms.js';
import { clock, db, factories, requestAs } from '../support/testServer.js';

let tenant;

beforeEach(async () => {
  await db.updateTable('rooms').set({ removedAt: clock.now() }).execute();
  tenant = await factories.createOfficeTenant();
});

describe('GET /rooms', () => {
  async function fetchNextFreeRange() {
    const { body } = await requestAs(tenant).get('/rooms').expect(200);
    return body.items[0].nextFreeRange;
  }

  it('returns the time from the next slot until the room closes', async () => {
    await factories.createRoom();
    clock.setTime('2027-01-08T10:10:00+01:00');

    expect(await fetchNextFreeRange()).toEqual({
      start: '2027-01-08T09:30:00.000Z',
      end: '2027-01-08T16:00:00.000Z',
    });
  });

  it('returns the gap between two bookings', async () => {
    const { id: roomId } = await factories.createRoom();
    await factories.createBooking({ roomId, dayCount: 0, startTime: '09:00', endTime: '12:00' });
    await factories.createBooking({ roomId, dayCount: 0, startTime: '12:30', endTime: '14:00' });

    expect(await fetchNextFreeRange()).toEqual({
      start: '2027-01-08T11:00:00.000Z',
      end: '2027-01-08T11:30:00.000Z',
    });
  });

  it("returns tomorrow's opening after closing time, across a clock change", async () => {
    await factories.createRoom();
    clock.setTime('2027-03-27T18:00:00+01:00');

    expect(await fetchNextFreeRange()).toEqual({
      start: '2027-03-28T07:00:00.000Z',
      end: '2027-03-28T15:00:00.000Z',
    });
  });

  it('returns null for a room that is full for 14 days', async () => {
    const { id: roomId } = await factories.createRoom({
      name: 'Atrium',
      openFrom: '14:00',
      openTo: '15:00',
    });
    await factories.createBookingSeries({ roomId, tenant, count: 14, firstDayCount: 0 });

    expect(await fetchNextFreeRange()).toBeNull();
  });
});

describe('GET /rooms/free', () => {
  function createQuery(startTime, endTime, fields = {}) {
    return {
      start: `${TOMORROW}T${startTime}:00+01:00`,
      end: `${TOMORROW}T${endTime}:00+01:00`,
      ...fields,
    };
  }

  async function listFreeRoomNames(startTime, endTime, fields = {}) {
    const pages = await fetchAllPages(
      tenant,
      '/rooms/free',
      createQuery(startTime, endTime, fields),
    );
    return pages.flat().map(room => room.name);
  }

  it('pages through the rooms with enough seats, smallest first', async () => {
    await factories.createRoom({ name: 'Atrium', capacity: 40 });
    await factories.createRoom({ name: 'Kepler', capacity: 6 });
    await factories.createRoom({ name: 'Curie', capacity: 6 });
    await factories.createRoom({ name: 'Booth', capacity: 5 });

    const names = await listFreeRoomNames('10:00', '11:00', { minCapacity: 6, limit: 1 });

    expect(names).toEqual(['Curie', 'Kepler', 'Atrium']);
  });

  it.each([
    ['13:00', '14:00', ['Kepler']],
    ['13:30', '14:30', []],
    ['13:00', '16:00', []],
    ['14:30', '15:00', []],
    ['15:00', '17:00', ['Kepler']],
    ['08:30', '09:30', []],
    ['16:30', '17:30', []],
  ])(
    'from %s to %s returns %j of a room open 09:00–17:00 and booked 14:00–15:00',
    async (startTime, endTime, expectedNames) => {
      const room = await factories.createRoom({ name: 'Kepler' });
      await factories.createBooking({ roomId: room.id });

      expect(await listFreeRoomNames(startTime, endTime)).toEqual(expectedNames);
    },
  );

  it('ignores a cancelled booking', async () => {
    const room = await factories.createRoom({ name: 'Kepler' });
    await cancelBooking(tenant, await factories.createBooking({ roomId: room.id, tenant }));

    expect(await listFreeRoomNames('14:00', '15:00')).toEqual(['Kepler']);
  });

  it('returns a room that closes at midnight for its last hour', async () => {
    await factories.createRoom({ name: 'Kepler', openTo: '24:00' });

    const names = await listFreeRoomNames('23:00', '00:00', { end: '2027-01-10T00:00:00+01:00' });

    expect(names).toEqual(['Kepler']);
  });

  it.each([
    [{ start: '2027-01-08T09:00:00+01:00' }, 'start', 'booking_in_past'],
    [{ end: `${TOMORROW}T15:00:00+01:00` }, 'end', 'booking_too_long'],
    [{ minCapacity: 0 }, 'minCapacity', 'too_small'],
  ])('rejects %j', async (fields, fieldName, code) => {
    const response = await requestAs(tenant)
      .get('/rooms/free')
      .query(createQuery('10:00', '11:00', fields));

    expect(response.body.fieldErrors).toMatchObject({ [fieldName]: { code } });
  });
});
