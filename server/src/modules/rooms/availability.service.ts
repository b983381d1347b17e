import type { AuthenticatedUser } from '../../common/access.js';
import { getLocalDate } from '../../common/dates.js';
import { NotFoundError } from '../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../common/pagination.js';
import type { Dependencies } from '../../dependencies.js';
import { filterFreeRanges, listFreeRoomPage, listRoomPage } from './availability.repository.js';
import {
  assertBookableRange,
  assertValidRange,
  listWeeklyDates,
  listWeeklyRanges,
  parseTimeRange,
} from './bookingRules.js';
import type { SeriesPreview, SeriesPreviewQuery } from './bookings.schemas.js';
import { assertRoomsVisible } from './rooms.access.js';
import { findRoom } from './rooms.repository.js';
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
    const { db, clock, config } = this.dependencies;
    assertRoomsVisible(user);
    const rooms = await listRoomPage(db, {
      now: clock.now(),
      timeZone: config.TIME_ZONE,
      cursor: decodeCursor(query.cursor, roomCursorSchema),
      limit: query.limit + 1,
    });
    return createPage(rooms, query.limit, ({ name }) => ({ name }));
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
}
