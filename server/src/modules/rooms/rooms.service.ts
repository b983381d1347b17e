import { randomUUID } from 'node:crypto';
import { assertManager, type AuthenticatedUser } from '../../common/access.js';
import type { Creation } from '../../common/creation.js';
import { applyRetry } from '../../common/creationRetry.js';
import { getLocalDayRange } from '../../common/dates.js';
import { ConflictError, NotFoundError, ValidationError } from '../../common/errors.js';
import { assertCurrentVersion } from '../../common/versions.js';
import type { Transaction } from '../../database/connection.js';
import { mapConstraintViolation } from '../../database/constraintViolation.js';
import type { Dependencies } from '../../dependencies.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { UserServices } from '../users/users.module.js';
import type { BookingCancellationService } from './bookingCancellation.service.js';
import {
  getOpeningRange,
  isWithinOpeningHours,
  listSlots,
  parseTimeRange,
} from './bookingRules.js';
import { lockFutureBookings } from './bookings.repository.js';
import { assertRoomsVisible, ROOMS_CHANGE } from './rooms.access.js';
import {
  findRoom,
  findRoomOccupancy,
  insertRoom,
  lockCreatedRoom,
  lockRoomForUpdate,
  updateRoomRow,
} from './rooms.repository.js';
import type {
  CreateRoomBody,
  Room,
  RoomChangeQuery,
  RoomDay,
  RoomFields,
  UpdateRoomBody,
} from './rooms.schemas.js';

/** Awaits a `statement` that writes `name`, and reports a duplicate at its field. */
function mapNameViolation<Result>(statement: Promise<Result>, name: string): Promise<Result> {
  return mapConstraintViolation(statement, {
    rooms_name_key: new ValidationError({
      name: { code: 'room_name_taken', message: `Another room has the name "${name}"` },
    }),
  });
}

function assertCancellationAllowed(
  roomId: string,
  bookingCount: number,
  { onConflict }: RoomChangeQuery,
): void {
  if (bookingCount > 0 && onConflict === 'refuse') {
    throw new ConflictError(
      'room_has_bookings',
      `The change would cancel ${bookingCount} bookings of room ${roomId}; it needs onConflict=cancel_bookings`,
      { params: { bookingCount } },
    );
  }
}

async function lockExistingRoom(transaction: Transaction, roomId: string): Promise<Room> {
  const room = await lockRoomForUpdate(transaction, roomId);
  if (!room) {
    throw new NotFoundError('Room', roomId);
  }
  return room;
}

export class RoomService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: NotificationServices & UserServices,
    private readonly cancellationService: BookingCancellationService,
  ) {}

  async getRoom(user: AuthenticatedUser, roomId: string): Promise<Room> {
    assertRoomsVisible(user);
    const room = await findRoom(this.dependencies.db, roomId);
    if (!room) {
      throw new NotFoundError('Room', roomId);
    }
    return room;
  }

  async getRoomDay(user: AuthenticatedUser, roomId: string, date: string): Promise<RoomDay> {
    const { db, config } = this.dependencies;
    assertRoomsVisible(user);
    const day = getLocalDayRange(date, config.TIME_ZONE);
    const occupancy = await findRoomOccupancy(db, { roomId, userId: user.id, day });
    if (!occupancy) {
      throw new NotFoundError('Room', roomId);
    }
    const opening = getOpeningRange(occupancy.room, date, config.TIME_ZONE);
    return { date, slots: listSlots(opening, occupancy.occupiedRanges) };
  }

  createRoom(
    user: AuthenticatedUser,
    { clientId = randomUUID(), ...fields }: CreateRoomBody,
  ): Promise<Creation<Room>> {
    return this.runManagerChange(user, async transaction => {
      // Concurrent requests that have the same clientId would otherwise conflict on the name.
      await this.services.userService.lockUser(transaction, user.id);
      const room = await mapNameViolation(
        insertRoom(transaction, { ...fields, clientId }),
        fields.name,
      );
      if (room) {
        return { record: room, isReplay: false };
      }
      const original = await lockCreatedRoom(transaction, clientId);
      return applyRetry(original, fields, () =>
        this.applyFields(transaction, original.id, fields, { onConflict: 'refuse' }),
      );
    });
  }

  async updateRoom(
    user: AuthenticatedUser,
    roomId: string,
    { version, ...fields }: UpdateRoomBody,
    query: RoomChangeQuery,
  ): Promise<Room> {
    assertRoomsVisible(user);
    return this.runManagerChange(user, async transaction => {
      assertCurrentVersion(await lockExistingRoom(transaction, roomId), version);
      return this.applyFields(transaction, roomId, fields, query);
    });
  }

  async removeRoom(user: AuthenticatedUser, roomId: string, query: RoomChangeQuery): Promise<void> {
    assertRoomsVisible(user);
    await this.runManagerChange(user, async transaction => {
      const now = this.dependencies.clock.now();
      await lockExistingRoom(transaction, roomId);
      await updateRoomRow(transaction, roomId, { removedAt: now });
      const bookings = await lockFutureBookings(transaction, { roomId }, now);
      assertCancellationAllowed(roomId, bookings.length, query);
      await this.cancellationService.cancelBookings(transaction, bookings, 'room_removed');
    });
  }

  /** Updates a locked room, and cancels the bookings outside its new opening hours. */
  private async applyFields(
    transaction: Transaction,
    roomId: string,
    fields: RoomFields,
    query: RoomChangeQuery,
  ): Promise<Room> {
    const { clock, config } = this.dependencies;
    const room = await mapNameViolation(updateRoomRow(transaction, roomId, fields), fields.name);
    const bookings = await lockFutureBookings(transaction, { roomId }, clock.now());
    const conflictingBookings = bookings.filter(
      booking => !isWithinOpeningHours(parseTimeRange(booking), room, config.TIME_ZONE),
    );
    assertCancellationAllowed(roomId, conflictingBookings.length, query);
    await this.cancellationService.cancelBookings(
      transaction,
      conflictingBookings,
      'hours_changed',
    );
    return room;
  }

  /** Runs `change` in a transaction, after which the apps of the section refetch the rooms. */
  private async runManagerChange<Result>(
    user: AuthenticatedUser,
    change: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    assertManager(user, 'office');
    return this.dependencies.db.transaction().execute(async transaction => {
      const result = await change(transaction);
      await this.services.pushService.broadcastChange(transaction, ROOMS_CHANGE);
      return result;
    });
  }
}
