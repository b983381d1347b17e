import type { Selectable, SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { TimeRange } from '../../common/dates.js';
import type { Database, Transaction } from '../../database/connection.js';
import type { DB } from '../../database/schema.generated.js';
import { parseTimeRange, type OccupiedRange } from './bookingRules.js';
import { matchActiveEndingAfter } from './bookings.repository.js';
import type { CreateRoomBody, Room, RoomFields } from './rooms.schemas.js';

type RoomRow = Selectable<DB['rooms']>;

/** PostgreSQL returns a time as HH:mm:ss. */
function removeSeconds(time: string): string {
  return time.slice(0, 'HH:mm'.length);
}

export function toRoom({ id, name, capacity, openFrom, openTo, version }: RoomRow): Room {
  return {
    id,
    name,
    capacity,
    openFrom: removeSeconds(openFrom),
    openTo: removeSeconds(openTo),
    version,
  };
}

export function selectRooms(db: Database): SelectQueryBuilder<DB, 'rooms', RoomRow> {
  return db.selectFrom('rooms').selectAll().where('removedAt', 'is', null);
}

export async function findRoom(db: Database, roomId: string): Promise<Room | undefined> {
  const row = await selectRooms(db).where('id', '=', roomId).executeTakeFirst();
  return row && toRoom(row);
}

/** The lock delays a change of hours or a removal, but not another booking. */
export async function lockRoom(
  transaction: Transaction,
  roomId: string,
): Promise<Room | undefined> {
  const row = await selectRooms(transaction).where('id', '=', roomId).forShare().executeTakeFirst();
  return row && toRoom(row);
}

/** Waits for the transactions that hold `lockRoom`, so their bookings are visible afterwards. */
export async function lockRoomForUpdate(
  transaction: Transaction,
  roomId: string,
): Promise<Room | undefined> {
  const row = await selectRooms(transaction)
    .where('id', '=', roomId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return row && toRoom(row);
}

/** Locks the room that has `clientId`, which may have been removed since. */
export async function lockCreatedRoom(transaction: Transaction, clientId: string): Promise<Room> {
  const row = await transaction
    .selectFrom('rooms')
    .selectAll()
    .where('clientId', '=', clientId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  return toRoom(row);
}

/** Loads the room and its active bookings that overlap `day` in one round trip. */
export async function findRoomOccupancy(
  db: Database,
  { roomId, userId, day }: { roomId: string; userId: string; day: TimeRange },
): Promise<{ room: Room; occupiedRanges: OccupiedRange[] } | undefined> {
  const bookings = db
    .selectFrom('bookings')
    .select(['startsAt as start', 'endsAt as end', 'userId as owner'])
    .where('roomId', '=', roomId)
    .where(matchActiveEndingAfter(day.start))
    .where('startsAt', '<', day.end);
  const row = await selectRooms(db)
    .select(jsonArrayFrom(bookings).as('bookings'))
    .where('id', '=', roomId)
    .executeTakeFirst();
  if (!row) {
    return undefined;
  }
  return {
    room: toRoom(row),
    occupiedRanges: row.bookings.map(booking => ({
      ...parseTimeRange(booking),
      isOwn: booking.owner === userId,
    })),
  };
}

/** Returns undefined when a room has `room.clientId`. */
export async function insertRoom(db: Database, room: CreateRoomBody): Promise<Room | undefined> {
  const row = await db
    .insertInto('rooms')
    .values(room)
    .onConflict(conflict => conflict.column('clientId').doNothing())
    .returningAll()
    .executeTakeFirst();
  return row && toRoom(row);
}

export async function updateRoomRow(
  transaction: Transaction,
  roomId: string,
  changes: RoomFields | { removedAt: Date },
): Promise<Room> {
  const row = await transaction
    .updateTable('rooms')
    .set(changes)
    .where('id', '=', roomId)
    .returningAll()
    .executeTakeFirstOrThrow();
  return toRoom(row);
}
