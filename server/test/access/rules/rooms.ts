import { randomUUID } from 'node:crypto';
import { postBooking, TOMORROW } from '../../support/rooms.js';
import { factories } from '../../support/testServer.js';
import { createSectionUsers } from '../callers.js';
import { ALLOWED, FILTERED, createOutsiderOutcomes } from '../outcomes.js';
import { targetRecord } from '../requestBuilders.js';

const RANGE = { start: `${TOMORROW}T10:00:00+01:00`, end: `${TOMORROW}T11:00:00+01:00` };

async function createRoomScenario() {
  return { ...(await createSectionUsers('office')), record: await factories.createRoom() };
}

async function createBookingScenario() {
  const users = await createSectionUsers('office');
  return { ...users, record: await factories.createBooking({ tenant: users.member }) };
}

function createRoomFields() {
  return { name: randomUUID(), capacity: 8, openFrom: '09:00', openTo: '17:00' };
}

async function createSeriesScenario() {
  const users = await createSectionUsers('office');
  const room = await factories.createRoom();
  const { body } = await postBooking(users.member, room, '10:00', '11:00', { weekCount: 2 });
  return { ...users, record: body };
}

async function createBookingRequest() {
  const room = await factories.createRoom();
  return { body: { ...RANGE, roomId: room.id, clientId: randomUUID() } };
}

const READ_ROOMS = {
  createScenario: createRoomScenario,
  permitted: 'member',
  expected: createOutsiderOutcomes(404, { otherFamily: ALLOWED, executor: 404, staff: ALLOWED }),
};
const WRITE_ROOM = {
  createScenario: createRoomScenario,
  permitted: 'manager',
  expected: createOutsiderOutcomes(404, { otherFamily: 403, executor: 404, staff: 403 }),
};
const USE_BOOKING = {
  createScenario: createBookingScenario,
  permitted: 'member',
  createRequest: targetRecord(),
  expected: createOutsiderOutcomes(404, { executor: 404 }),
};

const READ_BOOKING = {
  ...USE_BOOKING,
  expected: createOutsiderOutcomes(404, { executor: 404, staff: ALLOWED }),
};

export const ROOM_RULES = {
  listRooms: READ_ROOMS,
  listFreeRooms: {
    ...READ_ROOMS,
    createRequest: () => ({ query: RANGE }),
    containsRecord: response => response.body.items.length > 0,
  },
  previewBookingSeries: {
    ...READ_ROOMS,
    createRequest: targetRecord({ query: { ...RANGE, weekCount: 4 } }),
  },
  getRoom: { ...READ_ROOMS, createRequest: targetRecord() },
  getRoomDay: { ...READ_ROOMS, createRequest: targetRecord({ query: { date: TOMORROW } }) },
  createRoom: {
    ...WRITE_ROOM,
    createRequest: () => ({ body: { ...createRoomFields(), clientId: randomUUID() } }),
    expected: createOutsiderOutcomes(403, { executor: 403, staff: 403 }),
  },
  updateRoom: {
    ...WRITE_ROOM,
    createRequest: ({ record }) => ({ params: { id: record.id }, body: createRoomFields() }),
  },
  removeRoom: { ...WRITE_ROOM, createRequest: targetRecord() },

  createBooking: {
    ...READ_ROOMS,
    createRequest: createBookingRequest,
    expected: createOutsiderOutcomes(404, { otherFamily: ALLOWED, executor: 404, staff: 403 }),
  },
  listBookings: {
    createScenario: createBookingScenario,
    permitted: 'member',
    expected: createOutsiderOutcomes(404, { otherFamily: FILTERED, executor: 404 }),
  },
  getBooking: READ_BOOKING,
  getBookingSeries: { ...READ_BOOKING, createScenario: createSeriesScenario },
  exportBookingCalendar: READ_BOOKING,
  cancelBooking: USE_BOOKING,
  listRoomBookings: {
    createScenario: createBookingScenario,
    permitted: 'staff',
    createRequest: ({ record }) => ({ params: { id: record.roomId }, query: { date: TOMORROW } }),
    expected: createOutsiderOutcomes(404, { otherFamily: 403, executor: 404 }),
  },
};
