import { sql, type RawBuilder } from 'kysely';
import { addDays, getLocalDate, getLocalInstant, type TimeRange } from '../../common/dates.js';
import type { Database } from '../../database/connection.js';
import { ROOM_LIMITS } from './rooms.limits.js';
import { selectRooms, toRoom } from './rooms.repository.js';
import type { FreeRoomCursor, ListedRoom, Room, RoomCursor } from './rooms.schemas.js';

type RoomFilter = { now: Date; timeZone: string; cursor: RoomCursor | undefined; limit: number };

type FreeRoomFilter = {
  range: TimeRange;
  timeZone: string;
  minCapacity: number;
  cursor: FreeRoomCursor | undefined;
  limit: number;
};

/** Repeats the expression of the bookings_no_overlap index, which then finds the bookings. */
function matchActiveOverlap(range: RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`bookings.status = 'active' and tstzrange(starts_at, ends_at, '[)') && ${range}`;
}

/** The first free slot after `now` of the enclosing query's room, until a booking or closing time. */
function selectNextFreeRange(now: Date, timeZone: string): RawBuilder<ListedRoom['nextFreeRange']> {
  const { bookingMaxMinutes, bookingStepMinutes, freeTimeSearchDayCount } = ROOM_LIMITS;
  const today = getLocalDate(now, timeZone);
  const searchStart = getLocalInstant(today, '00:00', timeZone);
  const searchEnd = getLocalInstant(addDays(today, freeTimeSearchDayCount), '00:00', timeZone);
  const localStart = sql`(slot_start at time zone ${timeZone})`;
  // Ordering by ordinality needs no sort, so the scan ends at the first free slot.
  return sql`(
    select json_build_object('start', slot_start, 'end', least(
      (${localStart}::date + open_to) at time zone ${timeZone},
      (select min(starts_at) from bookings
        where room_id = rooms.id and status = 'active' and starts_at > slot_start)
    ))
    from generate_series(
      ${searchStart}::timestamptz, ${searchEnd}, make_interval(mins => ${bookingStepMinutes})
    ) with ordinality as slots (slot_start)
    where slot_start > ${now} and ${localStart}::time >= open_from and ${localStart}::time < open_to
      and slot_start >= all(
        select ends_at from bookings
        where room_id = rooms.id and status = 'active' and starts_at <= slot_start
          and starts_at > slot_start - make_interval(mins => ${bookingMaxMinutes})
      )
    order by ordinality
    limit 1
  )`;
}

/** Lists by name, which is unique and therefore a complete cursor. */
export async function listRoomPage(
  db: Database,
  { now, timeZone, cursor, limit }: RoomFilter,
): Promise<ListedRoom[]> {
  let query = selectRooms(db)
    .select(selectNextFreeRange(now, timeZone).as('range'))
    .orderBy(sql`lower(name)`)
    .limit(limit);
  if (cursor) {
    query = query.where(sql<boolean>`lower(name) > lower(${cursor.name})`);
  }
  return (await query.execute()).map(({ range, ...row }) => ({
    ...toRoom(row),
    nextFreeRange: range && {
      start: new Date(range.start).toISOString(),
      end: new Date(range.end).toISOString(),
    },
  }));
}

/** Lists the rooms that are open and have no booking throughout `range`, smallest first. */
export async function listFreeRoomPage(
  db: Database,
  { range, timeZone, minCapacity, cursor, limit }: FreeRoomFilter,
): Promise<Room[]> {
  const date = getLocalDate(range.start, timeZone);
  const occupiedRoomIds = db
    .selectFrom('bookings')
    .select('roomId')
    .where(matchActiveOverlap(sql`tstzrange(${range.start}, ${range.end})`));
  let query = selectRooms(db)
    .where('capacity', '>=', minCapacity)
    .where(sql`(${date}::date + open_from) at time zone ${timeZone}`, '<=', range.start)
    .where(sql`(${date}::date + open_to) at time zone ${timeZone}`, '>=', range.end)
    .where('id', 'not in', occupiedRoomIds)
    .orderBy('capacity')
    .orderBy(sql`lower(name)`)
    .limit(limit);
  if (cursor) {
    query = query.where(
      sql<boolean>`(capacity, lower(name)) > (${cursor.capacity}, lower(${cursor.name}))`,
    );
  }
  return (await query.execute()).map(toRoom);
}

/** Returns those of `ranges` that overlap no active booking of the room, by start. */
export async function filterFreeRanges(
  db: Database,
  roomId: string,
  ranges: TimeRange[],
): Promise<TimeRange[]> {
  const { rows } = await sql<TimeRange>`
    select * from json_to_recordset(${JSON.stringify(ranges)}) as ranges (start timestamptz, "end" timestamptz)
    where not exists (
      select from bookings where room_id = ${roomId} and ${matchActiveOverlap(sql`tstzrange(start, "end")`)}
    )
    order by start
  `.execute(db);
  return rows;
}
