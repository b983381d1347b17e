import { sql, type Insertable, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { addMilliseconds, MINUTE_MS, type TimeRange } from '../../common/dates.js';
import type { Database, Transaction } from '../../database/connection.js';
import { matchAny } from '../../database/expressions.js';
import type { DB } from '../../database/schema.generated.js';
import type {
  Booking,
  BookingCursor,
  CancellationReason,
  ListBookingsQuery,
} from './bookings.schemas.js';
import { ROOM_LIMITS } from './rooms.limits.js';

type BookingRow = Omit<Booking, 'start' | 'end'> & { startsAt: Date; endsAt: Date };
type BookingQuery = SelectQueryBuilder<
  DB,
  'bookings' | 'rooms' | 'users' | 'memberships',
  BookingRow
>;
type BookingKey = Partial<Record<'id' | 'roomId' | 'userId' | 'membershipId' | 'seriesId', string>>;

type PageOptions = { cursor: BookingCursor | undefined; limit: number };

function toBooking({ startsAt, endsAt, ...row }: BookingRow): Booking {
  return { ...row, start: startsAt.toISOString(), end: endsAt.toISOString() };
}

function selectBookings(db: Database): BookingQuery {
  return db
    .selectFrom('bookings')
    .innerJoin('rooms', 'rooms.id', 'bookings.roomId')
    .innerJoin('users', 'users.id', 'bookings.userId')
    .innerJoin('memberships', 'memberships.id', 'bookings.membershipId')
    .select(builder => [
      'bookings.id',
      'bookings.roomId',
      'rooms.name as roomName',
      'rooms.capacity as roomCapacity',
      'bookings.userId',
      'users.displayName as userName',
      builder
        .selectFrom('billingAccounts')
        .select('billingAccounts.name')
        .whereRef('billingAccounts.id', '=', 'memberships.billingAccountId')
        .as('companyName'),
      'bookings.startsAt',
      'bookings.endsAt',
      'bookings.status',
      'bookings.cancellationReason',
      'bookings.seriesId',
    ]);
}

export function matchActiveEndingAfter(instant: Date): RawBuilder<boolean> {
  // This bound keeps the index scan independent of the number of past bookings.
  const earliestStart = addMilliseconds(instant, -ROOM_LIMITS.bookingMaxMinutes * MINUTE_MS);
  return sql<boolean>`bookings.status = 'active' and starts_at > ${earliestStart} and ends_at > ${instant}`;
}

async function listPage(
  query: BookingQuery,
  direction: 'asc' | 'desc',
  { cursor, limit }: PageOptions,
): Promise<Booking[]> {
  let pageQuery = query
    .orderBy('startsAt', direction)
    .orderBy('bookings.id', direction)
    .limit(limit);
  if (cursor) {
    pageQuery = pageQuery.where(
      sql`(starts_at, bookings.id)`,
      direction === 'asc' ? '>' : '<',
      sql`(${new Date(cursor.start)}, ${cursor.id})`,
    );
  }
  return (await pageQuery.execute()).map(toBooking);
}

export function listUserBookingPage(
  db: Database,
  { userId, filter, now }: { userId: string; filter: ListBookingsQuery['filter']; now: Date },
  page: PageOptions,
): Promise<Booking[]> {
  const query = selectBookings(db).where('bookings.userId', '=', userId);
  switch (filter) {
    case 'upcoming':
      return listPage(query.where(matchActiveEndingAfter(now)), 'asc', page);
    case 'past':
      return listPage(
        query.where('bookings.status', '=', 'active').where('endsAt', '<=', now),
        'desc',
        page,
      );
    case 'cancelled':
      return listPage(query.where('bookings.status', '=', 'cancelled'), 'desc', page);
  }
}

export function listRoomBookingPage(
  db: Database,
  { roomId, day }: { roomId: string; day: TimeRange },
  page: PageOptions,
): Promise<Booking[]> {
  const query = selectBookings(db)
    .where('roomId', '=', roomId)
    .where(matchActiveEndingAfter(day.start))
    .where('startsAt', '<', day.end);
  return listPage(query, 'asc', page);
}

export async function findBooking(db: Database, bookingId: string): Promise<Booking | undefined> {
  const row = await selectBookings(db).where('bookings.id', '=', bookingId).executeTakeFirst();
  return row && toBooking(row);
}

/** Lists by start, and includes the cancelled ones. */
export async function listSeriesBookings(db: Database, seriesId: string): Promise<Booking[]> {
  const rows = await selectBookings(db)
    .where('seriesId', '=', seriesId)
    .orderBy('startsAt')
    .execute();
  return rows.map(toBooking);
}

/** Lists by start. */
export async function listBookingsById(db: Database, bookingIds: string[]): Promise<Booking[]> {
  const rows = await selectBookings(db)
    .where('bookings.id', '=', matchAny(bookingIds))
    .orderBy('startsAt')
    .execute();
  return rows.map(toBooking);
}

export async function findBookingByClientId(
  db: Database,
  userId: string,
  clientId: string,
): Promise<Booking | undefined> {
  const row = await selectBookings(db)
    .where('bookings.userId', '=', userId)
    .where('bookings.clientId', '=', clientId)
    .executeTakeFirst();
  return row && toBooking(row);
}

export async function countUpcomingBookings(
  db: Database,
  userId: string,
  now: Date,
): Promise<number> {
  const { bookingCount } = await db
    .selectFrom('bookings')
    .select(sql<number>`count(*)::integer`.as('bookingCount'))
    .where('userId', '=', userId)
    .where(matchActiveEndingAfter(now))
    .executeTakeFirstOrThrow();
  return bookingCount;
}

/** Returns the new id, or undefined when the booking overlaps an active one. */
export async function insertBooking(
  db: Database,
  booking: Insertable<DB['bookings']>,
): Promise<string | undefined> {
  const row = await db
    .insertInto('bookings')
    .values(booking)
    // Without this clause, concurrent overlapping inserts deadlock on the exclusion constraint.
    .onConflict(conflict => conflict.constraint('bookings_no_overlap').doNothing())
    .returning('id')
    .executeTakeFirst();
  return row?.id;
}

/** Locks the active bookings that start after `now`, in id order, so that two callers cannot deadlock. */
export async function lockFutureBookings(
  transaction: Transaction,
  { id, userId, ...key }: BookingKey,
  now: Date,
): Promise<Booking[]> {
  const rows = await selectBookings(transaction)
    .where(builder => builder.and({ ...key, 'bookings.id': id, 'bookings.userId': userId }))
    .where('bookings.status', '=', 'active')
    .where('startsAt', '>', now)
    .orderBy('bookings.id')
    .forUpdate('bookings')
    .execute();
  return rows.map(toBooking);
}

export async function markBookingsCancelled(
  transaction: Transaction,
  bookingIds: string[],
  cancellationReason: CancellationReason,
): Promise<void> {
  await transaction
    .updateTable('bookings')
    .set({ status: 'cancelled', cancellationReason })
    .where('id', '=', matchAny(bookingIds))
    .execute();
}

/** Returns the number of deleted bookings. */
export async function deleteUserBookings(
  transaction: Transaction,
  userId: string,
): Promise<number> {
  const { numDeletedRows } = await transaction
    .deleteFrom('bookings')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return Number(numDeletedRows);
}
