import { addDays, getLocalInstant, getToday } from '../../src/common/dates.js';
import type { Database } from '../../src/database/connection.js';
import type { Dependencies } from '../../src/dependencies.js';
import { insertSeries } from '../../src/modules/rooms/bookingSeries.repository.js';
import { insertBooking } from '../../src/modules/rooms/bookings.repository.js';
import type { CancellationReason } from '../../src/modules/rooms/bookings.schemas.js';
import { createDemoId } from './ids.js';
import { DEMO_USERS } from './users.js';

const DEMO_ROOMS = [
  { name: 'Curie', capacity: 4, openFrom: '08:00', openTo: '20:00' },
  { name: 'Faraday Hall', capacity: 40, openFrom: '09:00', openTo: '21:00' },
  { name: 'Kepler', capacity: 8, openFrom: '09:00', openTo: '17:00' },
  { name: 'Lovelace', capacity: 14, openFrom: '08:00', openTo: '18:00' },
  { name: 'Phone booth', capacity: 1, openFrom: '07:00', openTo: '21:00' },
] as const;

const OTHER_TENANTS = {
  priya: {
    id: createDemoId('office:priya'),
    name: 'Priya Raman',
    company: 'Northwind Analytics',
    externalId: 'O-0311',
  },
  lucas: {
    id: createDemoId('office:lucas'),
    name: 'Lucas Ferreira',
    company: 'Helio Materials',
    externalId: 'O-0418',
  },
};

type DemoBooking = {
  roomName: (typeof DEMO_ROOMS)[number]['name'];
  owner: { id: string };
  /** One booking on each of these days, counted from today. */
  dayCounts: number[];
  times: [start: string, end: string];
  /** Makes the bookings one series, which starts on the first day. */
  weekCount?: number;
  cancellationReason?: CancellationReason;
};

const { priya, lucas } = OTHER_TENANTS;
const { office } = DEMO_USERS;
const NEXT_TWO_WEEKS = Array.from({ length: 14 }, (_, dayCount) => dayCount);

const DEMO_BOOKINGS: DemoBooking[] = [
  { roomName: 'Kepler', owner: lucas, dayCounts: NEXT_TWO_WEEKS, times: ['09:00', '09:30'] },
  { roomName: 'Kepler', owner: priya, dayCounts: NEXT_TWO_WEEKS, times: ['14:00', '15:00'] },
  {
    roomName: 'Kepler',
    owner: office,
    dayCounts: [-11, -4, 3, 10],
    times: ['10:00', '11:30'],
    weekCount: 4,
  },
  { roomName: 'Curie', owner: priya, dayCounts: [0, 1, 3, 6], times: ['11:00', '12:30'] },
  { roomName: 'Curie', owner: office, dayCounts: [-2, 1], times: ['16:00', '16:30'] },
  { roomName: 'Lovelace', owner: lucas, dayCounts: [1, 2, 5], times: ['13:00', '16:00'] },
  { roomName: 'Faraday Hall', owner: office, dayCounts: [12], times: ['15:00', '19:00'] },
  {
    roomName: 'Lovelace',
    owner: office,
    dayCounts: [4],
    times: ['09:00', '11:00'],
    cancellationReason: 'owner',
  },
];

function getRoomId(name: string): string {
  return createDemoId(`room:${name}`);
}

async function seedOtherTenants(db: Database): Promise<void> {
  for (const [login, { id, name, company, externalId }] of Object.entries(OTHER_TENANTS)) {
    const billingAccountId = createDemoId(`company:${externalId}`);
    await db
      .insertInto('billingAccounts')
      .values({ id: billingAccountId, section: 'office', externalId, name: company })
      .execute();
    await db
      .insertInto('users')
      .values({ id, email: `${login}@technopark.example.org`, displayName: name })
      .execute();
    await db
      .insertInto('memberships')
      .values({ userId: id, section: 'office', role: 'member', status: 'active', billingAccountId })
      .execute();
  }
}

async function seedBookings(dependencies: Dependencies, booking: DemoBooking): Promise<void> {
  const { db, config } = dependencies;
  const { roomName, owner, dayCounts, times, weekCount, cancellationReason } = booking;
  const [startTime, endTime] = times;
  const membership = await db
    .selectFrom('memberships')
    .select('id')
    .where('userId', '=', owner.id)
    .where('section', '=', 'office')
    .executeTakeFirstOrThrow();

  const firstDate = addDays(getToday(dependencies), Math.min(...dayCounts));
  const seriesId = weekCount
    ? await insertSeries(db, { userId: owner.id, firstDate, weekCount })
    : null;

  for (const dayCount of dayCounts) {
    const date = addDays(getToday(dependencies), dayCount);
    await insertBooking(db, {
      roomId: getRoomId(roomName),
      userId: owner.id,
      membershipId: membership.id,
      seriesId,
      startsAt: getLocalInstant(date, startTime, config.TIME_ZONE),
      endsAt: getLocalInstant(date, endTime, config.TIME_ZONE),
      status: cancellationReason ? 'cancelled' : 'active',
      cancellationReason,
    });
  }
}

export async function seedRooms(dependencies: Dependencies): Promise<void> {
  const { db } = dependencies;
  await db
    .insertInto('rooms')
    .values(DEMO_ROOMS.map(room => ({ ...room, id: getRoomId(room.name) })))
    .execute();
  await seedOtherTenants(db);
  for (const booking of DEMO_BOOKINGS) {
    await seedBookings(dependencies, booking);
  }
}
