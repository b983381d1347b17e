import { sql, type RawBuilder } from 'kysely';
import { getLocalDate, type TimeRange } from '../../common/dates.js';
import type { Database } from '../../database/connection.js';
import { selectRooms, toRoom } from './rooms.repository.js';
import type { FreeRoomCursor, Room } from './rooms.schemas.js';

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

/** Lists the active bookings of every room that overlap `range`. */
export function listOccupiedRanges(
  db: Database,
  range: TimeRange,
): Promise<(TimeRange & { roomId: string })[]> {
  return db
    .selectFrom('bookings')
    .select(['roomId', 'startsAt as start', 'endsAt as end'])
    .where(matchActiveOverlap(sql`tstzrange(${range.start}, ${range.end})`))
    .execute();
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
