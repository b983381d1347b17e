import { assertStaff, type AuthenticatedUser } from '../../common/access.js';
import type { CalendarFile } from '../../common/calendarFiles.js';
import { getLocalDate, getLocalDayRange } from '../../common/dates.js';
import { ConflictError, NotFoundError } from '../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../common/pagination.js';
import type { Dependencies } from '../../dependencies.js';
import type { BookingCancellationService } from './bookingCancellation.service.js';
import { createBookingCalendar } from './bookingMessages.js';
import { listWeeklyDates } from './bookingRules.js';
import { getSeriesRow } from './bookingSeries.repository.js';
import {
  findBooking,
  listRoomBookingPage,
  listSeriesBookings,
  listUserBookingPage,
  lockFutureBookings,
} from './bookings.repository.js';
import {
  bookingCursorSchema,
  type Booking,
  type BookingCursor,
  type BookingSeries,
  type CancelBookingQuery,
  type ListBookingsQuery,
  type ListRoomBookingsQuery,
} from './bookings.schemas.js';
import { assertRoomsVisible, canReadBooking } from './rooms.access.js';
import { findRoom } from './rooms.repository.js';

function getCursor({ start, id }: Booking): BookingCursor {
  return { start, id };
}

export class BookingService {
  constructor(
    private readonly dependencies: Dependencies,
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

  async getSeries(user: AuthenticatedUser, bookingId: string): Promise<BookingSeries> {
    const { db, config } = this.dependencies;
    const { seriesId } = await this.getBooking(user, bookingId);
    if (!seriesId) {
      throw new NotFoundError('Series of booking', bookingId);
    }
    const { firstDate, weekCount } = await getSeriesRow(db, seriesId);
    const bookings = await listSeriesBookings(db, seriesId);
    const statusesByDate = new Map(
      bookings.map(({ start, status }) => [
        getLocalDate(new Date(start), config.TIME_ZONE),
        status,
      ]),
    );
    const dates = listWeeklyDates(firstDate, weekCount);
    return { weeks: dates.map(date => ({ date, status: statusesByDate.get(date) ?? 'skipped' })) };
  }

  /** The file also has the later bookings of the booking's series. */
  async exportCalendar(user: AuthenticatedUser, bookingId: string): Promise<CalendarFile> {
    const { db, clock } = this.dependencies;
    const booking = await this.getBooking(user, bookingId);
    const bookings = booking.seriesId ? await listSeriesBookings(db, booking.seriesId) : [booking];
    return createBookingCalendar(
      bookings.filter(({ start }) => start >= booking.start),
      clock.now(),
    );
  }

  /** Cancelling a cancelled booking changes nothing, so the call is safe to retry. */
  async cancelBooking(
    user: AuthenticatedUser,
    bookingId: string,
    { scope }: CancelBookingQuery,
  ): Promise<Booking> {
    const { db, clock } = this.dependencies;
    const now = clock.now();
    const { userId, seriesId, start, status } = await this.getBooking(user, bookingId);
    if (status === 'active' && new Date(start) <= now) {
      throw new ConflictError('booking_started', `Booking ${bookingId} started at ${start}`);
    }

    await db.transaction().execute(async transaction => {
      const key = scope === 'following' && seriesId ? { seriesId } : { id: bookingId };
      const bookings = await lockFutureBookings(transaction, key, now);
      await this.cancellationService.cancelBookings(
        transaction,
        bookings.filter(booking => booking.start >= start),
        userId === user.id ? 'owner' : 'staff',
      );
    });
    return this.getBooking(user, bookingId);
  }
}
