import type { AuthenticatedUser } from '../../common/access.js';
import type { Creation } from '../../common/creation.js';
import { getLocalDate, type TimeRange } from '../../common/dates.js';
import { ConflictError, NotFoundError } from '../../common/errors.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { UserServices } from '../users/users.module.js';
import { composeConfirmationEmail, type Reservation } from './bookingMessages.js';
import {
  assertBookableRange,
  listWeeklyDates,
  listWeeklyRanges,
  parseTimeRange,
} from './bookingRules.js';
import { insertSeries } from './bookingSeries.repository.js';
import {
  countUpcomingBookings,
  findBookingByClientId,
  insertBooking,
  listBookingsById,
} from './bookings.repository.js';
import type { Booking, CreateBookingBody } from './bookings.schemas.js';
import { assertRoomsVisible, getTenantMembership, ROOMS_CHANGE } from './rooms.access.js';
import { ROOM_LIMITS } from './rooms.limits.js';
import { lockRoom } from './rooms.repository.js';

type SharedColumns = {
  roomId: string;
  userId: string;
  membershipId: string;
  seriesId: string | null;
};

/** Call it after the insert, because only that shows how many weeks were free. */
async function assertWithinBookingLimit(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const limit = ROOM_LIMITS.upcomingBookingMaxCount;
  if ((await countUpcomingBookings(transaction, userId, now)) > limit) {
    throw new ConflictError(
      'too_many_bookings',
      `User ${userId} would have over ${limit} upcoming bookings`,
      { params: { limit } },
    );
  }
}

/**
 * Skips the occupied `ranges`, and gives `clientId` to the first booking. The ranges are inserted
 * earliest first, so that concurrent series cannot deadlock on the exclusion constraint.
 */
async function insertFreeRanges(
  transaction: Transaction,
  columns: SharedColumns,
  ranges: TimeRange[],
  clientId: string | undefined,
): Promise<Booking[]> {
  const bookingIds: string[] = [];
  for (const { start, end } of ranges) {
    const bookingId = await insertBooking(transaction, {
      ...columns,
      startsAt: start,
      endsAt: end,
      clientId: bookingIds.length === 0 ? clientId : null,
    });
    if (bookingId) {
      bookingIds.push(bookingId);
    }
  }
  return listBookingsById(transaction, bookingIds);
}

export class BookingCreationService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: MembershipServices & NotificationServices & UserServices,
  ) {}

  /** Returns the first booking of a series. A repeated `clientId` returns it before any validation. */
  async createBooking(
    user: AuthenticatedUser,
    body: CreateBookingBody,
  ): Promise<Creation<Booking>> {
    const { db, clock, config } = this.dependencies;
    const { notificationService, pushService, userService } = this.services;
    assertRoomsVisible(user);

    return db.transaction().execute(async transaction => {
      // A concurrent replay waits for this lock, and then finds the original.
      await userService.lockUser(transaction, user.id);
      const original =
        body.clientId && (await findBookingByClientId(transaction, user.id, body.clientId));
      if (original) {
        return { record: original, isReplay: true };
      }

      const reservation = await this.reserveRoom(transaction, user.id, body);
      await assertWithinBookingLimit(transaction, user.id, clock.now());
      await pushService.broadcastChange(transaction, ROOMS_CHANGE);
      const email = composeConfirmationEmail(reservation, clock.now(), config.TIME_ZONE);
      await notificationService.enqueueDraftEmails(transaction, [
        { userId: user.id, category: 'bookings', email },
      ]);
      return { record: reservation.bookings[0], isReplay: false };
    });
  }

  private async reserveRoom(
    transaction: Transaction,
    userId: string,
    body: CreateBookingBody,
  ): Promise<Reservation> {
    const { clock, config } = this.dependencies;
    const { roomId, clientId, weekCount = 1 } = body;
    const range = { ...parseTimeRange(body), weekCount };
    const firstDate = getLocalDate(range.start, config.TIME_ZONE);

    const memberships = await this.services.membershipService.lockActiveMemberships(
      transaction,
      userId,
    );
    const membershipId = getTenantMembership(userId, memberships).id;
    const room = await lockRoom(transaction, roomId);
    if (!room) {
      throw new NotFoundError('Room', roomId);
    }
    assertBookableRange(range, room, clock.now(), config.TIME_ZONE);

    const seriesId =
      weekCount > 1 ? await insertSeries(transaction, { userId, firstDate, weekCount }) : null;
    const [firstBooking, ...laterBookings] = await insertFreeRanges(
      transaction,
      { roomId, userId, membershipId, seriesId },
      listWeeklyRanges(range, room, config.TIME_ZONE),
      clientId,
    );
    if (!firstBooking) {
      throw new ConflictError(
        'booking_conflict',
        `Room ${roomId} has a booking between ${body.start} and ${body.end}`,
      );
    }
    return {
      bookings: [firstBooking, ...laterBookings],
      requestedDates: listWeeklyDates(firstDate, weekCount),
    };
  }
}
