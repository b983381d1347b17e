import type { AuthenticatedUser } from '../../common/access.js';
import { addDays, getLocalDate, getLocalDayRange, getToday } from '../../common/dates.js';
import { NotFoundError } from '../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../common/pagination.js';
import type { Dependencies } from '../../dependencies.js';
import {
  filterFreeRanges,
  listFreeRoomPage,
  listOccupiedRanges,
} from './availability.repository.js';
import {
  assertBookableRange,
  assertValidRange,
  findFreeRange,
  getOpeningRange,
  listSlots,
  listWeeklyDates,
  listWeeklyRanges,
  parseTimeRange,
  type FreeRange,
} from './bookingRules.js';
import type { SeriesPreview, SeriesPreviewQuery } from './bookings.schemas.js';
import { assertRoomsVisible } from './rooms.access.js';
import { ROOM_LIMITS } from './rooms.limits.js';
import { findRoom, listRoomPage } from './rooms.repository.js';
import {
  freeRoomCursorSchema,
  roomCursorSchema,
  type ListedRoom,
  type ListFreeRoomsQuery,
  type ListRoomsQuery,
  type Room,
} from './rooms.schemas.js';

/** Reads when rooms are free. Only a booking's insert decides, so every result can be outdated. */
export class RoomAvailabilityService {
  constructor(private readonly dependencies: Dependencies) {}

  async listRooms(user: AuthenticatedUser, query: ListRoomsQuery): Promise<Page<ListedRoom>> {
    assertRoomsVisible(user);
    const cursor = decodeCursor(query.cursor, roomCursorSchema);
    const rooms = await listRoomPage(this.dependencies.db, cursor, query.limit + 1);
    const rangesByRoom = await this.findNextFreeRanges(rooms);
    const items = rooms.map(room => ({
      ...room,
      nextFreeRange: rangesByRoom.get(room.id) ?? null,
    }));
    return createPage(items, query.limit, ({ name }) => ({ name }));
  }

  async listFreeRooms(user: AuthenticatedUser, query: ListFreeRoomsQuery): Promise<Page<Room>> {
    const { db, clock, config } = this.dependencies;
    const range = parseTimeRange(query);
    assertRoomsVisible(user);
    assertValidRange(range, clock.now(), config.TIME_ZONE);
    const rooms = await listFreeRoomPage(db, {
      range,
      timeZone: config.TIME_ZONE,
      minCapacity: query.minCapacity,
      cursor: decodeCursor(query.cursor, freeRoomCursorSchema),
      limit: query.limit + 1,
    });
    return createPage(rooms, query.limit, ({ capacity, name }) => ({ capacity, name }));
  }

  async previewSeries(
    user: AuthenticatedUser,
    roomId: string,
    query: SeriesPreviewQuery,
  ): Promise<SeriesPreview> {
    const { db, clock, config } = this.dependencies;
    const timeZone = config.TIME_ZONE;
    const series = { ...parseTimeRange(query), weekCount: query.weekCount };
    assertRoomsVisible(user);
    const room = await findRoom(db, roomId);
    if (!room) {
      throw new NotFoundError('Room', roomId);
    }
    assertBookableRange(series, room, clock.now(), timeZone);

    const freeRanges = await filterFreeRanges(db, roomId, listWeeklyRanges(series, room, timeZone));
    const freeDates = freeRanges.map(({ start }) => getLocalDate(start, timeZone));
    const dates = listWeeklyDates(getLocalDate(series.start, timeZone), series.weekCount);
    return { freeDates, conflictingDates: dates.filter(date => !freeDates.includes(date)) };
  }

  /** Reads one day at a time, because nearly every room is free today or tomorrow. */
  private async findNextFreeRanges(rooms: Room[]): Promise<Map<string, FreeRange | undefined>> {
    const { db, clock, config } = this.dependencies;
    const rangesByRoom = new Map<string, FreeRange | undefined>();

    for (let dayOffset = 0; dayOffset < ROOM_LIMITS.freeTimeSearchDayCount; dayOffset += 1) {
      const remainingRooms = rooms.filter(room => !rangesByRoom.get(room.id));
      if (remainingRooms.length === 0) {
        break;
      }
      const date = addDays(getToday(this.dependencies), dayOffset);
      const bookings = await listOccupiedRanges(db, getLocalDayRange(date, config.TIME_ZONE));
      for (const room of remainingRooms) {
        const opening = getOpeningRange(room, date, config.TIME_ZONE);
        const slots = listSlots(
          opening,
          bookings.filter(({ roomId }) => roomId === room.id),
        );
        rangesByRoom.set(room.id, findFreeRange(slots, clock.now()));
      }
    }
    return rangesByRoom;
  }
}
