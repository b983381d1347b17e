import { assertStaff, type AuthenticatedUser } from '../../common/access.js';
import type { Creation } from '../../common/creation.js';
import { getLocalDayRange } from '../../common/dates.js';
import { ConflictError, NotFoundError } from '../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../common/pagination.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { UserServices } from '../users/users.module.js';
import type { BookingCancellationService } from './bookingCancellation.service.js';
import { assertBookableRange, parseTimeRange } from './bookingRules.js';
import {
  countUpcomingBookings,
  findBooking,
  findBookingId,
  insertBooking,
  listRoomBookingPage,
  listUserBookingPage,
  lockBooking,
} from './bookings.repository.js';
import {
  bookingCursorSchema,
  type Booking,
  type BookingCursor,
  type CreateBookingBody,
  type ListBookingsQuery,
  type ListRoomBookingsQuery,
} from './bookings.schemas.js';
import {
  assertRoomsVisible,
  canReadBooking,
  getTenantMembership,
  ROOMS_CHANGE,
} from './rooms.access.js';
import { ROOM_LIMITS } from './rooms.limits.js';
import { findRoom, lockRoom } from './rooms.repository.js';

function getCursor({ start, id }: Booking): BookingCursor {
  return { start, id };
}

async function assertBelowBookingLimit(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const limit = ROOM_LIMITS.upcomingBookingMaxCount;
  if ((await countUpcomingBookings(transaction, userId, now)) >= limit) {
    throw new ConflictError('too_many_bookings', `User ${userId} has ${limit} upcoming bookings`, {
      params: { limit },
    });
  }
}

export class BookingService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: MembershipServices & NotificationServices & UserServices,
    private readonly cancellationService: BookingCancellationService,
  ) {}

  async listOwnBookings(
    user: AuthenticatedUser,
    { filter, cursor, limit }: ListBookingsQuery,
  ): Promise<Page<Booking>> {
    const { db, clock } = this.dependencies;
    assertRoomsVisible(user);
    const bookings = await listUserBookingPage(
      db,
      { userId: user.id, filter, now: clock.now() },
      { cursor: decodeCursor(cursor, bookingCursorSchema), limit: limit + 1 },
    );
    return createPage(bookings, limit, getCursor);
  }

  async listRoomBookings(
    user: AuthenticatedUser,
    roomId: string,
    { date, cursor, limit }: ListRoomBookingsQuery,
  ): Promise<Page<Booking>> {
    const { db, config } = this.dependencies;
    assertRoomsVisible(user);
    assertStaff(user, 'office');
    if (!(await findRoom(db, roomId))) {
      throw new NotFoundError('Room', roomId);
    }
    const bookings = await listRoomBookingPage(
      db,
      { roomId, day: getLocalDayRange(date, config.TIME_ZONE) },
      { cursor: decodeCursor(cursor, bookingCursorSchema), limit: limit + 1 },
    );
    return createPage(bookings, limit, getCursor);
  }

  async getBooking(user: AuthenticatedUser, bookingId: string): Promise<Booking> {
    const booking = await findBooking(this.dependencies.db, bookingId);
    if (!booking || !canReadBooking(user, booking)) {
      throw new NotFoundError('Booking', bookingId);
    }
    return booking;
  }

  /** A repeated `clientId` returns the original booking before any validation. */
  async createBooking(
    user: AuthenticatedUser,
    body: CreateBookingBody,
  ): Promise<Creation<Booking>> {
    assertRoomsVisible(user);
    const { bookingId, isReplay } = await this.dependencies.db
      .transaction()
      .execute(async transaction => {
        // A concurrent replay waits for this lock, and then finds the original.
        await this.services.userService.lockUser(transaction, user.id);
        const originalId = body.clientId
          ? await findBookingId(transaction, user.id, body.clientId)
          : undefined;
        return originalId
          ? { bookingId: originalId, isReplay: true }
          : { bookingId: await this.reserveRoom(transaction, user.id, body), isReplay: false };
      });
    return { record: await this.getBooking(user, bookingId), isReplay };
  }

  /** Cancelling a cancelled booking changes nothing, so the call is safe to retry. */
  async cancelBooking(user: AuthenticatedUser, bookingId: string): Promise<Booking> {
    const { db, clock } = this.dependencies;
    return db.transaction().execute(async (transaction): Promise<Booking> => {
      const booking = await lockBooking(transaction, bookingId);
      if (!booking || !canReadBooking(user, booking)) {
        throw new NotFoundError('Booking', bookingId);
      }
      if (booking.status === 'cancelled') {
        return booking;
      }
      if (new Date(booking.start) <= clock.now()) {
        throw new ConflictError(
          'booking_started',
          `Booking ${bookingId} started at ${booking.start}`,
        );
      }
      const cancellationReason = booking.userId === user.id ? 'owner' : 'staff';
      await this.cancellationService.cancelBookings(transaction, [booking], cancellationReason);
      return { ...booking, status: 'cancelled', cancellationReason };
    });
  }

  /** Returns the id of the new booking. */
  private async reserveRoom(
    transaction: Transaction,
    userId: string,
    body: CreateBookingBody,
  ): Promise<string> {
    const { clock, config } = this.dependencies;
    const { membershipService, pushService } = this.services;
    const { roomId, clientId } = body;
    const range = parseTimeRange(body);

    const memberships = await membershipService.lockActiveMemberships(transaction, userId);
    const membership = getTenantMembership(userId, memberships);
    const room = await lockRoom(transaction, roomId);
    if (!room) {
      throw new NotFoundError('Room', roomId);
    }
    assertBookableRange(range, room, clock.now(), config.TIME_ZONE);
    await assertBelowBookingLimit(transaction, userId, clock.now());

    const bookingId = await insertBooking(transaction, {
      roomId,
      userId,
      membershipId: membership.id,
      startsAt: range.start,
      endsAt: range.end,
      clientId,
    });
    if (!bookingId) {
      throw new ConflictError(
        'booking_conflict',
        `Room ${roomId} has a booking between ${body.start} and ${body.end}`,
      );
    }
    await pushService.broadcastChange(transaction, ROOMS_CHANGE);
    return bookingId;
  }
}
